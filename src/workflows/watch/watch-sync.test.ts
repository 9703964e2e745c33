import { setImmediate as flushPromises } from 'node:timers/promises';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createTestServices, startTestRuntime } from '@tests/support/test-runtime';
import { editWatchFile, WATCH_FILE_TEXT, WATCH_SESSION_ID } from '@tests/support/watch-fixture';

const OTHER_SESSION_ID = '11111111-1111-4111-8111-111111111111';

let runtime;
let link;

beforeEach(async () => {
  runtime = await startTestRuntime();
  link = runtime.services.watchLink;
  await flushPromises();
});

function deliverFile(text = WATCH_FILE_TEXT, sessionId = WATCH_SESSION_ID) {
  link.saveWatchFile(sessionId, text);
  return flushPromises();
}

function findWatchSession() {
  return runtime.sessionStore.findSession(WATCH_SESSION_ID);
}

describe('WatchSync: sessions', () => {
  it('stores the session of a delivered file', async () => {
    await deliverFile();

    expect(findWatchSession()).toMatchObject({
      source: 'watch',
      type: 'kayak',
      startedAt: '2026-06-14T07:00:00.000Z',
      utcOffsetMin: 120,
      elapsedSec: 127,
      strokeCount: 111,
      energyKcal: 14.5,
      syncState: 'local',
    });
  });

  it('acknowledges a stored session', async () => {
    await deliverFile();

    expect(link.watchFiles.size).toBe(0);
  });

  it('stores a file that arrived while JavaScript was not running', async () => {
    const services = createTestServices();
    services.watchLink.saveWatchFile(WATCH_SESSION_ID, WATCH_FILE_TEXT);

    runtime = await startTestRuntime(services);
    await flushPromises();

    expect(findWatchSession()).toBeDefined();
  });

  it('queues the upload and the health write with the session', async () => {
    const settings = {
      ...DEFAULT_SETTINGS,
      autoUpload: true,
      networkConnected: true,
      healthEnabled: true,
    };
    // Stops the workflows that would take the queued work at once.
    runtime.stopRuntime();
    runtime.settingsStore.state.setState({ settings });
    await deliverFile();

    await runtime.watch.syncWatch();

    expect(findWatchSession()).toMatchObject({ uploadState: 'pending', healthPending: true });
  });

  it('keeps healthSaved from a watch that wrote the workout itself', async () => {
    await runtime.settingsStore.updateSetting('healthEnabled', true);

    await deliverFile(editWatchFile({ healthSaved: true }));

    expect(findWatchSession()).toMatchObject({ healthSaved: true, healthPending: false });
  });

  it('acknowledges a second delivery and keeps the edits made since the first', async () => {
    await deliverFile();
    await runtime.sessionStore.editSession(WATCH_SESSION_ID, () => ({ notes: 'Calm' }));

    await deliverFile();

    expect(findWatchSession().notes).toBe('Calm');
    expect(link.watchFiles.size).toBe(0);
  });

  it('acknowledges a deleted session and does not restore it', async () => {
    await deliverFile();
    await runtime.sessionStore.deleteSession(WATCH_SESSION_ID);

    await deliverFile();

    expect(findWatchSession()).toBeUndefined();
    expect(link.watchFiles.size).toBe(0);
  });

  it('keeps and reports an unreadable file', async () => {
    await deliverFile('{', OTHER_SESSION_ID);

    await deliverFile();

    expect(runtime.watch.state.getState().failedFiles).toEqual([
      { sessionId: OTHER_SESSION_ID, fault: 'invalid' },
    ]);
    expect([...link.inboxFiles.keys()]).toEqual([OTHER_SESSION_ID]);
  });

  it('stores a file that follows an unreadable one', async () => {
    await deliverFile('{', OTHER_SESSION_ID);
    await deliverFile();

    expect(findWatchSession()).toBeDefined();
  });

  it('does not acknowledge while storage is full', async () => {
    runtime.services.storage.isFull = true;

    await deliverFile();

    expect(runtime.watch.state.getState().failedFiles).toMatchObject([{ fault: 'saveFailed' }]);
    expect(link.watchFiles.size).toBe(1);
  });

  it('repeats a failed save when the app returns to the foreground', async () => {
    const { storage, appLifecycle } = runtime.services;
    storage.isFull = true;
    appLifecycle.setForeground(false);
    await deliverFile();

    storage.isFull = false;
    appLifecycle.setForeground(true);
    await flushPromises();

    expect(findWatchSession()).toBeDefined();
    expect(runtime.watch.state.getState().failedFiles).toEqual([]);
  });

  it('repeats a failed acknowledgement', async () => {
    link.isFailing = true;
    await deliverFile();

    link.isFailing = false;
    await runtime.watch.syncWatch();

    expect(link.watchFiles.size).toBe(0);
  });
});

describe('WatchSync: settings', () => {
  it('sends the settings at start-up', () => {
    expect(JSON.parse(link.sentSettings)).toEqual({
      version: 1,
      distanceUnit: 'km',
      paceUnit: 'perKm',
      healthEnabled: false,
      minCadenceEnabled: false,
      minCadenceSpm: 40,
      alertGraceSec: 20,
    });
  });

  it('sends the last of several quick changes', async () => {
    for (const spm of [39, 38, 37]) await runtime.settingsStore.updateSetting('minCadenceSpm', spm);
    await flushPromises();

    expect(JSON.parse(link.sentSettings).minCadenceSpm).toBe(37);
  });

  it('repeats a failed send when the link changes', async () => {
    link.isFailing = true;
    await runtime.settingsStore.updateSetting('distanceUnit', 'mi');
    await flushPromises();

    link.isFailing = false;
    link.setStatus('unreachable');
    await flushPromises();

    expect(JSON.parse(link.sentSettings).distanceUnit).toBe('mi');
  });
});
