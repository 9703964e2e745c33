import { applyTimeout } from './timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('applyTimeout', () => {
  it('resolves with the value of the promise', async () => {
    await expect(applyTimeout(Promise.resolve(7), 1000)).resolves.toBe(7);
  });

  it('rejects with the error of the promise', async () => {
    await expect(applyTimeout(Promise.reject(new Error('503')), 1000)).rejects.toThrow('503');
  });

  it('rejects when the promise is still pending after timeoutMs', async () => {
    const result = applyTimeout(new Promise(() => undefined), 1000);

    jest.advanceTimersByTime(1000);

    await expect(result).rejects.toThrow('Timed out after 1000 ms');
  });

  it('leaves no timer once the promise has settled', async () => {
    await applyTimeout(Promise.resolve(), 1000);

    expect(jest.getTimerCount()).toBe(0);
  });
});
