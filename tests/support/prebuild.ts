import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const EXCLUDED_PATHS =
  /^(android|ios|dist|screenshots|test-results|\.git)$|(^|[\\/])(node_modules|\.?build|\.expo)$/;

let prebuildDirectory;

afterAll(() => {
  if (prebuildDirectory) rmSync(prebuildDirectory, { recursive: true });
});

/** Runs `expo prebuild` in a temporary copy of the project, once for each test file. */
export function getPrebuildDirectory() {
  if (prebuildDirectory) return prebuildDirectory;
  prebuildDirectory = mkdtempSync(path.join(tmpdir(), 'wakeline-prebuild-'));
  cpSync(PROJECT_DIRECTORY, prebuildDirectory, {
    recursive: true,
    filter: (source) => !EXCLUDED_PATHS.test(path.relative(PROJECT_DIRECTORY, source)),
  });
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(prebuildDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: prebuildDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_GIT_STATUS: '1' },
    stdio: 'pipe',
  });
  return prebuildDirectory;
}

/** Returns a generated file, such as `ios/Wakeline/Info.plist`. */
export function readNativeFile(relativePath) {
  return readFileSync(path.join(getPrebuildDirectory(), relativePath), 'utf8');
}
