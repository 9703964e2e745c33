import { execFileSync } from 'node:child_process';
import path from 'node:path';

function resolveLinkedModule(platform) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: path.resolve(__dirname, '../..'), encoding: 'utf8' },
  );
  return JSON.parse(output).modules.find(({ packageName }) => packageName === 'watch-link');
}

describe('autolinking of modules/watch-link', () => {
  it('finds the iOS module and its app delegate subscriber', () => {
    expect(resolveLinkedModule('apple')).toMatchObject({
      pods: [{ podName: 'WatchLink' }],
      modules: [{ class: 'WatchLinkModule' }],
      appDelegateSubscribers: ['WatchLinkAppDelegateSubscriber'],
    });
  });

  it('finds the Android module', () => {
    expect(resolveLinkedModule('android')).toMatchObject({
      projects: [{ modules: [{ classifier: 'app.wakeline.watchlink.WatchLinkModule' }] }],
    });
  });
});
