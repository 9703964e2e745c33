import { execSync, spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import which from 'which';

import firebaseConfig from '../../firebase.json';
import { EMULATOR_OPTIONS } from './emulator-connection';

export const LOG_PATH = path.join('.expo', 'emulators.log');
/** Accounts and synced sessions survive a restart, as the app's own storage does. */
const DATA_DIRECTORY = path.join('.expo', 'emulator-data');
/** In the project root, because the CLI resolves paths from the directory of its configuration. */
const LAN_CONFIG_PATH = '.firebase-dev.json';
const FIREBASE_ARGUMENTS = [
  'emulators:start',
  `--config=${LAN_CONFIG_PATH}`,
  '--only=auth,firestore,functions',
  `--project=${EMULATOR_OPTIONS.projectId}`,
  `--import=${DATA_DIRECTORY}`,
  '--export-on-exit',
];

// Text in the Firebase CLI's output.
const READY_MARKER = 'All emulators ready';
const SHUTDOWN_MARKER = 'Starting a clean shutdown';
const ERROR_LINE = /^Error: .*|Port \d+ is not open.*|Failed to load function.*/m;

/** The first start downloads the Firestore emulator. */
const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;
const SIGNAL_DELIVERY_MS = 1000;

function checkPrerequisites(): void {
  const missingNames = [
    !which.sync('firebase', { nothrow: true }) &&
      'the Firebase CLI (npm install --global firebase-tools@14)',
    // macOS has a `java` command even when no Java runtime is installed.
    spawnSync('java', ['-version']).status !== 0 && 'Java 17 or later',
  ].filter(Boolean);
  if (missingNames.length > 0) throw new Error(`Install ${missingNames.join(' and ')}.`);
}

/** Opens Auth and Functions to the local network, so that a phone can reach them. */
function writeLanConfig(): void {
  const config = structuredClone(firebaseConfig);
  config.emulators.auth.host = '0.0.0.0';
  config.emulators.functions.host = '0.0.0.0';
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify(config));
}

function readLog(): string {
  return readFileSync(LOG_PATH, 'utf8');
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function waitUntilReady(cli: ChildProcess, signal: AbortSignal): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning(cli) && Date.now() < deadline) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
    const log = readLog();
    const errorLine = ERROR_LINE.exec(log)?.[0];
    if (errorLine) throw new Error(`${errorLine} See ${LOG_PATH}.`);
    if (log.includes(READY_MARKER)) return;
  }
  throw new Error(`The Firebase CLI exited or timed out. See ${LOG_PATH}.`);
}

/** The Auth, Firestore and Functions emulators, in one Firebase CLI process. */
export class EmulatorSuite {
  private cli: ChildProcess | null = null;

  /** Rejects with a message that names what is missing or what failed. */
  async startEmulators(signal: AbortSignal): Promise<void> {
    checkPrerequisites();
    writeLanConfig();
    execSync('npm run --silent build:functions', { stdio: 'inherit' });
    mkdirSync(path.dirname(LOG_PATH), { recursive: true });
    // With a file in place of a pipe, the CLI can finish its shutdown even if this process dies.
    const logFile = openSync(LOG_PATH, 'w');
    const cli = spawn('firebase', FIREBASE_ARGUMENTS, { stdio: ['ignore', logFile, logFile] });
    closeSync(logFile);
    await once(cli, 'spawn');
    this.cli = cli;
    await waitUntilReady(cli, signal);
  }

  /** Resolves when the CLI has exported the data, stopped Java and exited. */
  async stopEmulators(): Promise<void> {
    const { cli } = this;
    if (!cli || !isRunning(cli)) return;
    console.log('Stopping the emulators.');
    const exit = once(cli, 'exit');
    // The terminal may have sent Ctrl-C to the CLI too. A second signal would interrupt its shutdown.
    await sleep(SIGNAL_DELIVERY_MS);
    if (!readLog().includes(SHUTDOWN_MARKER)) cli.kill('SIGTERM');
    await exit;
  }
}
