import { incrementUsage } from './rate-limit';

const LIMIT = { maxCallCount: 2, windowMs: 1000 };

describe('incrementUsage', () => {
  it('counts calls within a window', () => {
    const usage = incrementUsage(undefined, LIMIT, 5100);

    expect(incrementUsage(usage, LIMIT, 5900)).toEqual({ windowStart: 5000, callCount: 2 });
  });

  it('fails with resource-exhausted when the window is full', () => {
    expect(() => incrementUsage({ windowStart: 5000, callCount: 2 }, LIMIT, 5999)).toThrow(
      expect.objectContaining({ code: 'resource-exhausted' }),
    );
  });

  it('starts again in the next window', () => {
    const usage = incrementUsage({ windowStart: 5000, callCount: 2 }, LIMIT, 6000);

    expect(usage).toEqual({ windowStart: 6000, callCount: 1 });
  });

  it('counts a late call from the previous window in the stored one', () => {
    const usage = incrementUsage({ windowStart: 6000, callCount: 1 }, LIMIT, 5999);

    expect(usage).toEqual({ windowStart: 6000, callCount: 2 });
  });
});
