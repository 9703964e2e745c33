import { createFix, createFixes, START_TIME } from '@tests/support/test-data';
import { deliverFixes, restartRuntime, startTestRuntime } from '@tests/support/test-runtime';
import { finishRecording, getRecorderState, startRecording } from '@tests/support/test-recorder';

describe('recording', () => {
  it('saves distance and times with no screen mounted', async () => {
    const session = await finishRecording(await startRecording(400));
    expect(session).toMatchObject({
      distanceM: expect.closeTo(1000, 1),
      movingSec: 400,
      elapsedSec: 400,
      pointCount: 401,
    });
  });

  it('stops location updates on Finish', async () => {
    const runtime = await startRecording(100);
    await finishRecording(runtime);
    expect(runtime.services.location.isTracking).toBe(false);
  });

  it('ignores a second Start', async () => {
    const runtime = await startRecording(100);
    await runtime.recorder.startRecording('sup');
    expect(getRecorderState(runtime).recording).toMatchObject({ type: 'kayak', pointCount: 101 });
  });

  it('creates no recording when location updates cannot start', async () => {
    const runtime = await startTestRuntime();
    runtime.services.location.access = 'denied';
    await expect(runtime.recorder.startRecording('kayak')).rejects.toThrow('denied');
    expect(getRecorderState(runtime).recording).toBeNull();
  });

  it('sorts a batch that arrives out of order', async () => {
    const runtime = await startRecording();
    await runtime.services.location.emitFixes(createFixes({ durationSec: 10 }).reverse());
    expect(getRecorderState(runtime).recording.pointCount).toBe(11);
  });

  it('drops one fix whose timestamp is a day ahead, and keeps the fixes after it', async () => {
    const runtime = await startRecording(100);
    await runtime.services.location.emitFixes([createFix(86_500, 250)]);
    await deliverFixes(runtime.services, createFixes({ durationSec: 400 }));
    expect(await finishRecording(runtime)).toMatchObject({ pointCount: 401, elapsedSec: 400 });
  });

  it('records from the second fix when the device clock is 5 minutes behind', async () => {
    const runtime = await startRecording();
    for (const fix of createFixes({ startSec: 300, durationSec: 100 })) {
      runtime.services.clock.setTime(fix.t - 300_000);
      await runtime.services.location.emitFixes([fix]);
    }
    expect((await finishRecording(runtime)).movingSec).toBe(99);
  });

  it('leaves nothing in storage after Discard', async () => {
    const runtime = await startRecording(300);
    await runtime.recorder.discardRecording();
    expect([...runtime.services.storage.entries.keys()]).toEqual([]);
  });

  it('writes one value of at most 8 KB for a fix in hour 12', async () => {
    const { services } = await startRecording(43_198);
    const writtenSizes = [];
    services.storage.onWrite = (key) => writtenSizes.push(services.storage.entries.get(key).length);
    await deliverFixes(services, [createFix(43_199, 43_199 * 2.5)]);
    expect(writtenSizes).toHaveLength(1);
    expect(writtenSizes[0]).toBeLessThanOrEqual(8192);
  });
});

describe('pausing', () => {
  it('excludes a portage from distance and moving time, but not from elapsed time', async () => {
    const runtime = await startRecording(200);
    await runtime.recorder.pauseRecording();
    await deliverFixes(
      runtime.services,
      createFixes({ startSec: 201, startM: 500, durationSec: 399, speedMps: 1.25 }),
    );
    await runtime.recorder.resumeRecording();
    await deliverFixes(
      runtime.services,
      createFixes({ startSec: 600, startM: 1000, durationSec: 200 }),
    );
    expect(await finishRecording(runtime)).toMatchObject({
      distanceM: expect.closeTo(1000, 1),
      movingSec: 400,
      elapsedSec: 800,
    });
  });

  it('counts the pause as elapsed time when the paddle finishes while paused', async () => {
    const runtime = await startRecording(400);
    await runtime.recorder.pauseRecording();
    runtime.services.clock.setTime(START_TIME + 1_000_000);
    expect(await finishRecording(runtime)).toMatchObject({ movingSec: 400, elapsedSec: 1000 });
  });

  it('keeps the fixes of a late batch that precede Pause', async () => {
    const runtime = await startRecording();
    runtime.services.clock.setTime(START_TIME + 60_000);
    await runtime.recorder.pauseRecording();
    await deliverFixes(runtime.services, createFixes({ durationSec: 100 }));
    expect(getRecorderState(runtime).recording.movingMs).toBe(60_000);
  });
});

describe('a delayed start', () => {
  async function startCountdown() {
    const runtime = await startTestRuntime();
    await runtime.recorder.startRecording('kayak', 60);
    return runtime;
  }

  it('records from the end of the delay with no timer and no screen', async () => {
    const runtime = await startCountdown();
    await deliverFixes(runtime.services, createFixes({ durationSec: 160 }));
    expect(await finishRecording(runtime)).toMatchObject({
      startedAt: '2026-06-13T07:01:00.000Z',
      movingSec: 100,
      elapsedSec: 100,
    });
  });

  it('can start early', async () => {
    const runtime = await startCountdown();
    runtime.services.clock.setTime(START_TIME + 10_000);
    await runtime.recorder.resumeRecording();
    await deliverFixes(runtime.services, createFixes({ durationSec: 160 }));
    expect(await finishRecording(runtime)).toMatchObject({ movingSec: 150, elapsedSec: 150 });
  });
});

describe('flags', () => {
  it('take the position at the tap, not at the end of typing', async () => {
    const runtime = await startRecording(100);
    const { id } = await runtime.recorder.dropFlag();
    await deliverFixes(
      runtime.services,
      createFixes({ startSec: 100, startM: 250, durationSec: 30 }),
    );
    await runtime.recorder.labelFlag(id, ' Heron ');
    const { t, lat } = createFix(100, 250);
    expect((await finishRecording(runtime)).flags).toMatchObject([
      { t, lat: expect.closeTo(lat, 6), label: 'Heron' },
    ]);
  });

  it('take the current position while paused', async () => {
    const runtime = await startRecording(100);
    await runtime.recorder.pauseRecording();
    await deliverFixes(runtime.services, [createFix(200, 400)]);
    expect((await runtime.recorder.dropFlag()).position.lat).toBeCloseTo(
      createFix(200, 400).lat,
      6,
    );
  });

  it('ignore a position spike', async () => {
    const runtime = await startRecording(100);
    await deliverFixes(runtime.services, [createFix(101, 900)]);
    expect((await runtime.recorder.dropFlag()).position.lat).toBeCloseTo(
      createFix(100, 250).lat,
      6,
    );
  });

  it('take the first fix when they are dropped before it', async () => {
    const runtime = await startRecording();
    await runtime.recorder.dropFlag();
    await deliverFixes(runtime.services, createFixes({ startSec: 5, durationSec: 100 }));
    expect((await finishRecording(runtime)).flags).toMatchObject([{ lat: 54, lon: -3 }]);
  });

  it('take the next fix when they are dropped without signal', async () => {
    const runtime = await startRecording(100);
    runtime.services.clock.setTime(START_TIME + 990_000);
    await runtime.recorder.dropFlag();
    await deliverFixes(runtime.services, [createFix(1000, 2500)]);
    expect((await finishRecording(runtime)).flags[0].lat).toBeCloseTo(createFix(1000, 2500).lat, 6);
  });

  it('take the last point when the signal never returns', async () => {
    const runtime = await startRecording(100);
    runtime.services.clock.setTime(START_TIME + 990_000);
    await runtime.recorder.dropFlag();
    expect((await finishRecording(runtime)).flags[0].lat).toBeCloseTo(createFix(100, 250).lat, 6);
  });

  it('keep their label in the notes when there is never a position', async () => {
    const runtime = await startRecording();
    await runtime.recorder.labelFlag((await runtime.recorder.dropFlag()).id, 'Heron');
    expect((await finishRecording(runtime)).notes).toBe('Flag: Heron');
  });

  it('are cut to 60 characters without splitting an emoji', async () => {
    const runtime = await startRecording(100);
    await runtime.recorder.labelFlag((await runtime.recorder.dropFlag()).id, `${'a'.repeat(59)}🦆`);
    expect((await finishRecording(runtime)).flags[0].label).toBe('a'.repeat(59));
  });
});

describe('when storage is full', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function recordOnFullStorage() {
    const runtime = await startRecording(100);
    runtime.services.storage.isFull = true;
    await deliverFixes(runtime.services, createFixes({ durationSec: 400 }));
    return runtime;
  }

  it('reports the failure and keeps recording in memory', async () => {
    expect(getRecorderState(await recordOnFullStorage())).toMatchObject({
      hasWriteFailed: true,
      recording: { pointCount: 401 },
    });
  });

  it('writes the backlog once space is free, with no further fix', async () => {
    const runtime = await recordOnFullStorage();
    runtime.services.storage.isFull = false;
    await jest.advanceTimersByTimeAsync(5000);
    expect(getRecorderState(runtime).hasWriteFailed).toBe(false);
    expect(getRecorderState(await restartRuntime(runtime)).recording.pointCount).toBe(401);
  });

  it('saves the whole paddle on a second Finish after the first one failed', async () => {
    const runtime = await recordOnFullStorage();
    await expect(runtime.recorder.finishRecording()).rejects.toThrow('No space left');
    runtime.services.storage.isFull = false;
    expect((await finishRecording(runtime)).pointCount).toBe(401);
  });
});
