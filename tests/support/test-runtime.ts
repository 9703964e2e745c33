import { AppRuntime } from '@/workflows/app-runtime';
import { createFakeClock } from '@dev/fakes/fake-clock';
import { createFakeServices } from '@dev/fakes/fake-services';
import { createFakeStorage } from '@dev/fakes/fake-storage';

import { START_TIME } from './test-data';

const startedRuntimes = [];

afterEach(() => {
  for (const runtime of startedRuntimes.splice(0)) runtime.stopRuntime();
});

/** Returns fakes whose clock stays at START_TIME until a test calls `clock.setTime`. */
export function createTestServices(overrides = {}) {
  return { ...createFakeServices(overrides.clock ?? createFakeClock(START_TIME)), ...overrides };
}

export async function startTestRuntime(services = createTestServices()) {
  const runtime = new AppRuntime(services);
  startedRuntimes.push(runtime);
  await runtime.startRuntime();
  return runtime;
}

/** Simulates the end of the process: starts a new runtime on a copy of `storageEntries`. */
export function restartRuntime(runtime, storageEntries = runtime.services.storage.entries) {
  runtime.stopRuntime();
  return startTestRuntime({ ...runtime.services, storage: createFakeStorage(storageEntries) });
}

/** Returns the storage entries before `action` and after each of its writes: every state that a crash can leave. */
export async function captureCrashStates(storage, action) {
  const states = [new Map(storage.entries)];
  storage.onWrite = () => states.push(new Map(storage.entries));
  await action();
  storage.onWrite = undefined;
  return states;
}

/** Advances the clock to the last of `fixes` and delivers them as one batch. */
export function deliverFixes({ clock, location }, fixes) {
  clock.setTime(Math.max(clock.getTime(), fixes.at(-1).t));
  return location.emitFixes(fixes);
}
