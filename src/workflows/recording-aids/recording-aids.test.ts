import { range } from 'd3-array';

import { createFix, createFixes, START_TIME } from '@tests/support/test-data';
import { deliverFixes, restartRuntime, startTestRuntime } from '@tests/support/test-runtime';

/** At ORIGIN on the day of START_TIME, the sun sets at about 20:44 UTC. */
const SUNSET_ELAPSED_MIN = 13 * 60 + 44;

async function startRecording(settings = {}) {
  const runtime = await startTestRuntime();
  for (const [name, value] of Object.entries(settings))
    await runtime.settingsStore.updateSetting(name, value);
  await runtime.recorder.startRecording('kayak');
  return runtime;
}

const getAlert = (runtime) => runtime.recordingAids.state.getState().alert;

describe('notification permission', () => {
  it('is requested once for a recording', async () => {
    const { services } = await startRecording();

    await deliverFixes(services, createFixes({ durationSec: 10 }));

    expect(services.notifications.permissionRequestCount).toBe(1);
  });
});

describe('spoken splits', () => {
  it('are off by default', async () => {
    const { services } = await startRecording();
    await deliverFixes(services, createFixes({ durationSec: 410 }));
    expect(services.speech.spokenTexts).toEqual([]);
  });

  it.each([
    ['perKm', 410, '1 kilometre in 6 minutes 40 seconds.'],
    ['perMi', 650, '1 mile in 10 minutes 44 seconds.'],
    ['per500m', 210, '500 metres in 3 minutes 20 seconds.'],
  ])('announce the first split once in %s', async (paceUnit, durationSec, expectedText) => {
    const { services } = await startRecording({ spokenSplitsEnabled: true, paceUnit });
    for (const fix of createFixes({ durationSec })) await deliverFixes(services, [fix]);
    expect(services.speech.spokenTexts).toEqual([expectedText]);
  });

  it('announce only the newest split of a late batch', async () => {
    const { services } = await startRecording({ spokenSplitsEnabled: true });
    await deliverFixes(services, [
      ...createFixes({ durationSec: 800 }),
      ...createFixes({ startSec: 800, startM: 2000, durationSec: 300, speedMps: 4 }),
    ]);
    expect(services.speech.spokenTexts).toEqual([
      '3 kilometres in 17 minutes 30 seconds. Last kilometre, 4 minutes 10 seconds.',
    ]);
  });

  it('do not repeat a split after a crash', async () => {
    const runtime = await startRecording({ spokenSplitsEnabled: true });
    await deliverFixes(runtime.services, createFixes({ durationSec: 410 }));
    const { recorder, services } = await restartRuntime(runtime);
    await recorder.recoverRecording();
    await deliverFixes(services, createFixes({ startSec: 420, startM: 1050, durationSec: 10 }));
    expect(services.speech.spokenTexts).toHaveLength(1);
  });
});

describe('the reminder while paused', () => {
  async function pauseAndMove(distanceM) {
    const runtime = await startRecording();
    await deliverFixes(runtime.services, [createFix(0, 0)]);
    await runtime.recorder.pauseRecording();
    for (const fix of createFixes({ durationSec: distanceM / 2.5 }))
      await deliverFixes(runtime.services, [fix]);
    return runtime;
  }

  it('does not fire within 200 m', async () => {
    expect(getAlert(await pauseAndMove(195))).toBeNull();
  });

  it('fires once, however far the boat moves', async () => {
    const runtime = await pauseAndMove(700);
    expect(getAlert(runtime).kind).toBe('movingWhilePaused');
    expect(runtime.services.haptics.playedPatterns).toEqual(['warning']);
  });

  it('clears on Resume', async () => {
    const runtime = await pauseAndMove(205);
    await runtime.recorder.resumeRecording();
    expect(getAlert(runtime)).toBeNull();
  });
});

describe('the sunset alert', () => {
  const deliverFixBeforeSunset = (services, leadMin) =>
    deliverFixes(services, [createFix((SUNSET_ELAPSED_MIN - leadMin) * 60, 0)]);

  afterEach(() => jest.useRealTimers());

  it('notifies at 60 and 30 minutes while the app is in the background', async () => {
    const { services } = await startRecording();
    services.appLifecycle.setForeground(false);
    for (const leadMin of range(90, -10, -0.25)) await deliverFixBeforeSunset(services, leadMin);
    expect(services.notifications.shownTitles).toEqual(['Sunset in 1 h', 'Sunset in 30 min']);
  });

  it('plays one haptic when the first fix is already within 30 minutes', async () => {
    const { services } = await startRecording();
    for (const leadMin of [20, 19, 18]) await deliverFixBeforeSunset(services, leadMin);
    expect(services.haptics.playedPatterns).toEqual(['warning']);
  });

  it('fires again on the second evening', async () => {
    const { services } = await startRecording();
    for (const leadMin of [20, -60, 20 - 1440]) await deliverFixBeforeSunset(services, leadMin);
    expect(services.haptics.playedPatterns).toHaveLength(2);
  });

  it('clears after 3 minutes', async () => {
    const runtime = await startRecording();
    for (const leadMin of [50, 46]) await deliverFixBeforeSunset(runtime.services, leadMin);
    expect(getAlert(runtime)).toBeNull();
  });

  it('fires while the signal is lost', async () => {
    jest.useFakeTimers();
    const runtime = await startRecording();
    await deliverFixBeforeSunset(runtime.services, 90);
    runtime.services.clock.setTime(START_TIME + (SUNSET_ELAPSED_MIN - 50) * 60_000);
    jest.advanceTimersByTime(30_000);
    expect(getAlert(runtime).kind).toBe('sunset');
  });
});

describe('a failed write', () => {
  it('notifies once while the app is in the background', async () => {
    jest.useFakeTimers();
    const { services } = await startRecording();
    services.appLifecycle.setForeground(false);
    services.storage.isFull = true;
    for (const fix of createFixes({ durationSec: 5 })) await deliverFixes(services, [fix]);
    expect(services.notifications.shownTitles).toEqual(['Storage full']);
  });
});
