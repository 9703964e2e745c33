import { createFakeStorage } from '@dev/fakes/fake-storage';
import {
  FIRST_USER,
  runBackgroundWork,
  saveRecordedSession,
  SECOND_USER,
  startConnectedRuntime,
  startSignedInRuntime,
  switchUser,
} from '@tests/support/connections';
import {
  captureCrashStates,
  createTestServices,
  restartRuntime,
} from '@tests/support/test-runtime';

/** Returns the sessions and settings that a restart from each of `crashStates` ends with. */
async function recoverFromStates(runtime, crashStates) {
  const outcomes = [];
  for (const crashState of crashStates) {
    const restartedRuntime = await restartRuntime(runtime, crashState);
    await runBackgroundWork(60_000);
    restartedRuntime.stopRuntime();
    const { sessions } = restartedRuntime.sessionStore.state.getState();
    outcomes.push({ sessions, settings: restartedRuntime.settingsStore.getSettings() });
  }
  return outcomes;
}

/** Saves a session, and returns the crash states from the moment that its summary is stored. */
async function captureSavedStates(runtime) {
  let sessionId;
  const crashStates = await captureCrashStates(runtime.services.storage, async () => {
    sessionId = await saveRecordedSession(runtime);
    await runBackgroundWork(60_000);
  });
  const savedStates = crashStates.filter((entries) =>
    entries.has(`wakeline/v1/sessions/${sessionId}`),
  );
  expect(savedStates.length).toBeGreaterThan(1);
  return savedStates;
}

describe('a crash at any write', () => {
  it('of the health export leaves exactly one workout', async () => {
    const runtime = await startSignedInRuntime();
    await runtime.health.enableHealth();

    const outcomes = await recoverFromStates(runtime, await captureSavedStates(runtime));

    for (const { sessions } of outcomes) expect(sessions).toMatchObject([{ healthSaved: true }]);
    expect(runtime.services.health.workouts.size).toBe(1);
  });

  it('of an upload sends the file exactly once', async () => {
    const runtime = await startConnectedRuntime();

    const outcomes = await recoverFromStates(runtime, await captureSavedStates(runtime));

    for (const { sessions } of outcomes) {
      expect(sessions).toMatchObject([{ uploadState: 'uploaded', remoteActivityId: '1001' }]);
    }
    expect(runtime.services.fitnessNetwork.uploadRequests).toHaveLength(1);
  });

  it('of an upload that never reached the server sends it after the restart', async () => {
    const [pendingState, uploadingState] = await captureSavedStates(await startConnectedRuntime());

    for (const crashState of [pendingState, uploadingState]) {
      const services = createTestServices({ storage: createFakeStorage(crashState) });
      services.fitnessNetwork.state.setState({ statusByUid: { [FIRST_USER.uid]: 'connected' } });
      await startSignedInRuntime(services);

      expect(services.fitnessNetwork.uploadRequests).toHaveLength(1);
    }
  });

  it('of a failing upload still ends after three counted attempts', async () => {
    const runtime = await startConnectedRuntime();
    runtime.services.fitnessNetwork.state.setState({ uploadBehavior: 'fail' });

    const outcomes = await recoverFromStates(runtime, await captureSavedStates(runtime));

    for (const { sessions } of outcomes) {
      expect(sessions).toMatchObject([{ uploadState: 'failed', uploadAttemptCount: 3 }]);
    }
  });

  it('of disconnecting leaves nothing queued', async () => {
    const runtime = await startConnectedRuntime();
    runtime.services.fitnessNetwork.state.setState({ uploadBehavior: 'rateLimit' });
    await saveRecordedSession(runtime);
    const crashStates = await captureCrashStates(runtime.services.storage, () =>
      runtime.networkConnection.disconnectNetwork(),
    );

    for (const outcome of await recoverFromStates(runtime, crashStates)) {
      expect(outcome).toMatchObject({
        sessions: [{ uploadState: 'none' }],
        settings: { networkConnected: false, autoUpload: false },
      });
    }
  });

  it('of an offline account change gives the new account no connection', async () => {
    const runtime = await startConnectedRuntime();
    runtime.services.connectivity.setOnline(false);
    const crashStates = await captureCrashStates(runtime.services.storage, () =>
      switchUser(runtime.services, SECOND_USER),
    );

    for (const { settings } of await recoverFromStates(runtime, crashStates)) {
      expect(settings).toMatchObject({ networkConnected: false, autoUpload: false });
    }
  });
});
