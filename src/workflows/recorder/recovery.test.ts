import fc from 'fast-check';

import { fixStreamArbitrary, PROPERTY_OPTIONS } from '@tests/support/fix-arbitraries';
import { createFix, createFixes, START_TIME } from '@tests/support/test-data';
import { finishRecording, getRecorderState, startRecording } from '@tests/support/test-recorder';
import { deliverFixes, restartRuntime } from '@tests/support/test-runtime';

describe('after a crash', () => {
  it('restores the same totals for any fix stream', async () => {
    await fc.assert(
      fc.asyncProperty(fixStreamArbitrary, async (fixes) => {
        const runtime = await startRecording();
        await runtime.services.location.emitFixes(fixes);
        const { distanceM, movingMs, points } = getRecorderState(runtime).recording;
        expect(getRecorderState(await restartRuntime(runtime)).recording).toMatchObject({
          distanceM,
          movingMs,
          points,
        });
      }),
      { ...PROPERTY_OPTIONS, numRuns: 50 },
    );
  });

  it('saves a recording that has a flag but no point', async () => {
    const runtime = await startRecording();
    await deliverFixes(runtime.services, [createFix(5, 0, { accuracyM: 80 })]);
    await runtime.recorder.labelFlag((await runtime.recorder.dropFlag()).id, 'Car');
    expect(await finishRecording(await restartRuntime(runtime))).toMatchObject({
      pointCount: 0,
      flags: [{ label: 'Car' }],
    });
  });

  it('ends a saved recording at its last event', async () => {
    const runtime = await restartRuntime(await startRecording(400));
    runtime.services.clock.setTime(START_TIME + 86_400_000);
    expect((await finishRecording(runtime)).elapsedSec).toBe(400);
  });

  it('keeps a paused recording paused', async () => {
    const runtime = await startRecording(100);
    await runtime.recorder.pauseRecording();
    const restartedRuntime = await restartRuntime(runtime);
    await restartedRuntime.recorder.recoverRecording();
    expect(getRecorderState(restartedRuntime)).toMatchObject({
      isInterrupted: false,
      recording: { state: 'paused' },
    });
  });

  it('restarts location updates on Resume', async () => {
    const runtime = await restartRuntime(await startRecording(100));
    runtime.services.location.isTracking = false;
    await runtime.recorder.recoverRecording();
    expect(runtime.services.location.isTracking).toBe(true);
  });

  it('measures nothing between the crash and Resume', async () => {
    const runtime = await restartRuntime(await startRecording(200));
    runtime.services.clock.setTime(START_TIME + 3_800_000);
    await runtime.recorder.recoverRecording();
    await deliverFixes(
      runtime.services,
      createFixes({ startSec: 3800, startM: 20_000, durationSec: 200 }),
    );
    expect(await finishRecording(runtime)).toMatchObject({
      distanceM: expect.closeTo(1000, 1),
      movingSec: 400,
    });
  });

  it('keeps recording when the system restarts the process during the paddle', async () => {
    const runtime = await restartRuntime(await startRecording(100));
    await deliverFixes(
      runtime.services,
      createFixes({ startSec: 160, startM: 400, durationSec: 100 }),
    );
    expect(getRecorderState(runtime)).toMatchObject({
      isInterrupted: true,
      recording: { movingMs: 200_000 },
    });
  });

  it('keeps recording through a long signal gap that follows such a restart', async () => {
    const runtime = await restartRuntime(await startRecording(100));
    await deliverFixes(
      runtime.services,
      createFixes({ startSec: 160, startM: 400, durationSec: 100 }),
    );
    await deliverFixes(
      runtime.services,
      createFixes({ startSec: 4000, startM: 650, durationSec: 100 }),
    );
    expect(getRecorderState(runtime).recording.movingMs).toBe(300_000);
  });

  it('stops location updates that arrive hours later, and records none of them', async () => {
    const runtime = await restartRuntime(await startRecording(100));
    await deliverFixes(
      runtime.services,
      createFixes({ startSec: 7200, startM: 30_000, durationSec: 10 }),
    );
    expect(getRecorderState(runtime).recording.pointCount).toBe(101);
    expect(runtime.services.location.isTracking).toBe(false);
  });
});
