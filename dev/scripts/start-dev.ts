import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { EmulatorSuite, LOG_PATH } from '../emulators/emulator-suite';
import { seedTestLogin } from '../emulators/seed-test-login';
import { TEST_LOGIN } from '../sample-data/test-login';

/** Returns false, after printing why, when the app has to run without the emulators. */
async function prepareEmulators(suite: EmulatorSuite, signal: AbortSignal): Promise<boolean> {
  console.log('Starting the Firebase emulators. This takes about half a minute.');
  try {
    await suite.startEmulators(signal);
    await seedTestLogin();
    console.log(`The emulators are running. Their log is ${LOG_PATH}.`);
    return true;
  } catch (error) {
    await suite.stopEmulators();
    if (signal.aborted) return false;
    const reason = error instanceof Error ? error.message : String(error);
    console.warn(`The emulators could not start. ${reason}`);
    console.warn('The app will use in-memory fakes for accounts and sync.');
    return false;
  }
}

/** Resolves when Expo exits. In a terminal, Expo reads Ctrl-C as a key and no signal is sent. */
async function runExpo(hasEmulators: boolean, signal: AbortSignal): Promise<void> {
  console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}\n`);
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)],
    { stdio: 'inherit', env: { ...process.env, EXPO_PUBLIC_USE_EMULATORS: String(hasEmulators) } },
  );
  signal.addEventListener('abort', () => expo.kill('SIGTERM'));
  await once(expo, 'exit');
  process.exitCode = expo.exitCode ?? 0;
}

/** Runs the emulators and Expo. Arguments are passed to `expo start`. */
async function main(): Promise<void> {
  const shutdown = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => shutdown.abort());
  }
  const suite = new EmulatorSuite();
  try {
    const hasEmulators = await prepareEmulators(suite, shutdown.signal);
    if (!shutdown.signal.aborted) await runExpo(hasEmulators, shutdown.signal);
  } finally {
    await suite.stopEmulators();
  }
}

void main();
