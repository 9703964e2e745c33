import { runBackgroundWork, saveRecordedSession } from '@tests/support/connections';
import { START_TIME } from '@tests/support/test-data';
import { restartRuntime, startTestRuntime } from '@tests/support/test-runtime';

let runtime;
let writer;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await startTestRuntime();
  writer = runtime.services.health;
});

async function denyInSystemSettings() {
  runtime.services.appLifecycle.setForeground(false);
  writer.state.setState({ permission: 'denied' });
  runtime.services.appLifecycle.setForeground(true);
  await runBackgroundWork();
}

describe('HealthExporter before opting in', () => {
  it('writes nothing', async () => {
    await saveRecordedSession(runtime);

    expect(writer.workouts.size).toBe(0);
  });

  it.each(['denied', 'unavailable'])('stays off when permission is %s', async (permission) => {
    writer.state.setState({ permission });

    await runtime.health.enableHealth();

    expect(runtime.settingsStore.getSettings().healthEnabled).toBe(false);
    expect(runtime.health.state.getState().permissionProblem).toBe(permission);
  });
});

describe('HealthExporter after opting in', () => {
  beforeEach(() => runtime.health.enableHealth());

  it('writes the type, times and distance, and no energy that was not measured', async () => {
    await saveRecordedSession(runtime, { type: 'crew' });

    expect([...writer.workouts.values()]).toEqual([
      {
        type: 'crew',
        start: new Date(START_TIME),
        end: new Date(START_TIME + 400_000),
        distanceM: expect.closeTo(1000, 0),
      },
    ]);
  });

  it('writes measured energy', async () => {
    await saveRecordedSession(runtime, { source: 'watch', energyKcal: 64 });

    expect([...writer.workouts.values()]).toMatchObject([{ energyKcal: 64 }]);
  });

  it('sets healthSaved without changing updatedAt', async () => {
    const sessionId = await saveRecordedSession(runtime);

    expect(runtime.sessionStore.findSession(sessionId)).toMatchObject({
      healthSaved: true,
      healthPending: false,
      updatedAt: '2026-06-13T07:06:40.000Z',
    });
  });

  it('gives a session of no duration one second', async () => {
    await saveRecordedSession(runtime, { points: [] });

    expect([...writer.workouts.values()]).toMatchObject([{ end: new Date(START_TIME + 1000) }]);
  });

  it('skips a session that the watch has saved', async () => {
    await saveRecordedSession(runtime, { source: 'watch', healthSaved: true });

    expect(writer.workouts.size).toBe(0);
  });

  it('keeps the session, queued, when the write fails', async () => {
    writer.state.setState({ isFailing: true });

    const sessionId = await saveRecordedSession(runtime);

    expect(runtime.sessionStore.findSession(sessionId)).toMatchObject({
      healthSaved: false,
      healthPending: true,
    });
  });

  it('repeats a failed write after 10 s, 20 s and 40 s', async () => {
    writer.state.setState({ isFailing: true });
    const saveWorkout = jest.spyOn(writer, 'saveWorkout');
    await saveRecordedSession(runtime);

    await runBackgroundWork(70_000);

    expect(saveWorkout).toHaveBeenCalledTimes(4);
  });

  it('turns the setting off after a denial in the system settings', async () => {
    await denyInSystemSettings();

    expect(runtime.settingsStore.getSettings().healthEnabled).toBe(false);
  });

  it('turns the setting off when a write finds permission denied', async () => {
    writer.state.setState({ permission: 'denied' });

    await saveRecordedSession(runtime);

    expect(runtime.settingsStore.getSettings().healthEnabled).toBe(false);
  });

  it('leaves the setting on when the permission check fails', async () => {
    jest.spyOn(writer, 'getPermission').mockRejectedValue(new Error('The service is not bound'));

    await saveRecordedSession(runtime);

    expect(runtime.settingsStore.getSettings().healthEnabled).toBe(true);
  });

  it('still reports a denial after a restart', async () => {
    await denyInSystemSettings();

    const restartedRuntime = await restartRuntime(runtime);
    await runBackgroundWork();

    expect(restartedRuntime.health.state.getState().permissionProblem).toBe('denied');
  });

  it('writes the queued session once permission is granted again', async () => {
    writer.state.setState({ permission: 'denied' });
    await saveRecordedSession(runtime);

    writer.state.setState({ permission: 'granted' });
    await runtime.health.enableHealth();
    await runBackgroundWork();

    expect(writer.workouts.size).toBe(1);
  });
});
