import { SessionSaver } from '@/workflows/session-saver';

import { createSessionInput } from './test-data';
import { createTestServices, startTestRuntime } from './test-runtime';

export const FIRST_USER = { uid: 'first-user', email: 'first@example.com' };
export const SECOND_USER = { uid: 'second-user', email: 'second@example.com' };

/** Runs pending promises, and the fake timers that are due within `durationMs`. */
export function runBackgroundWork(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Signs `user` in, or signs out when it is null. */
export async function switchUser({ auth, fitnessNetwork }, user) {
  fitnessNetwork.getCallerUid = () => user?.uid;
  auth.setUser(user);
  await runBackgroundWork();
}

/** Enables Jest's fake timers and returns a runtime on which FIRST_USER is signed in. */
export async function startSignedInRuntime(services = createTestServices()) {
  jest.useFakeTimers();
  const runtime = await startTestRuntime(services);
  await switchUser(services, FIRST_USER);
  return runtime;
}

export async function startConnectedRuntime({ autoUpload = true } = {}) {
  const runtime = await startSignedInRuntime();
  await runtime.networkConnection.connectNetwork();
  await runtime.settingsStore.updateSetting('autoUpload', autoUpload);
  return runtime;
}

/** Saves a session as the recorder does, and returns its id. */
export async function saveRecordedSession(runtime, inputOverrides = {}) {
  const input = createSessionInput(inputOverrides);
  await new SessionSaver(runtime, runtime.weather).saveRecordedSession(input);
  await runBackgroundWork();
  return input.id;
}
