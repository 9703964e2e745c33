import { UnreadableSeriesError } from '@/domain/series/series-codec';
import { AppRuntime } from '@/workflows/app-runtime';
import { createFixes, createTestSession } from '@tests/support/test-data';
import { finishRecording, getRecorderState, startRecording } from '@tests/support/test-recorder';
import {
  createTestServices,
  deliverFixes,
  restartRuntime,
  startTestRuntime,
} from '@tests/support/test-runtime';

const CORRUPT_TEXT = '{"truncated';

function restartWithCorruptValue(runtime, keySuffix) {
  const { entries } = runtime.services.storage;
  const key = [...entries.keys()].find((storedKey) => storedKey.endsWith(keySuffix));
  return restartRuntime(runtime, new Map(entries).set(key, CORRUPT_TEXT));
}

const listStoredValues = (runtime) => [...runtime.services.storage.entries.values()];

async function startWithTwoSessions() {
  const runtime = await startTestRuntime();
  const encodedSessions = [createTestSession(), createTestSession()];
  for (const encodedSession of encodedSessions)
    await runtime.sessionStore.addSession(encodedSession);
  return [runtime, ...encodedSessions.map(({ session }) => session)];
}

describe('a corrupt summary', () => {
  it('is reported and hides no other session', async () => {
    const [runtime, corrupt, intact] = await startWithTwoSessions();
    const { sessionStore } = await restartWithCorruptValue(runtime, `sessions/${corrupt.id}`);
    expect(sessionStore.state.getState()).toMatchObject({
      sessions: [{ id: intact.id }],
      unreadableIds: [corrupt.id],
    });
  });

  it('stays in storage with its series when another session is deleted', async () => {
    const [runtime, corrupt, intact] = await startWithTwoSessions();
    const restarted = await restartWithCorruptValue(runtime, `sessions/${corrupt.id}`);
    await restarted.sessionStore.deleteSession(intact.id);
    expect(listStoredValues(restarted)).toContain(CORRUPT_TEXT);
    expect((await restarted.sessionStore.readSeries(corrupt)).points).toHaveLength(401);
  });
});

describe('a corrupt series chunk', () => {
  it('affects only the series of its own session', async () => {
    const [runtime, corrupt, intact] = await startWithTwoSessions();
    const { sessionStore } = await restartWithCorruptValue(runtime, `series/${corrupt.id}/0`);
    await expect(sessionStore.readSeries(corrupt)).rejects.toThrow(UnreadableSeriesError);
    expect((await sessionStore.readSeries(intact)).points).toHaveLength(401);
    expect(sessionStore.state.getState().sessions).toHaveLength(2);
  });
});

describe('a corrupt setting', () => {
  it('is reported, reads as its default and affects no other setting', async () => {
    const runtime = await startTestRuntime();
    await runtime.settingsStore.updateSetting('distanceUnit', 'mi');
    await runtime.settingsStore.updateSetting('paceUnit', 'per500m');
    const { settingsStore } = await restartWithCorruptValue(runtime, 'settings/paceUnit');
    expect(settingsStore.state.getState()).toMatchObject({
      settings: { distanceUnit: 'mi', paceUnit: 'perKm' },
      unreadableNames: ['paceUnit'],
    });
  });
});

describe('a corrupt journal chunk', () => {
  it('costs only its own 120 points, and stays in storage after the save', async () => {
    const restarted = await restartWithCorruptValue(await startRecording(400), '/1');
    expect(await finishRecording(restarted)).toMatchObject({
      pointCount: 281,
      distanceM: expect.closeTo(1000, 1),
    });
    expect(listStoredValues(restarted)).toContain(CORRUPT_TEXT);
  });
});

describe('a corrupt recording header', () => {
  it('is reported and kept, and does not prevent a new recording', async () => {
    const runtime = await startRecording(100);
    const restarted = await restartWithCorruptValue(
      runtime,
      `recordings/${getRecorderState(runtime).recording.id}`,
    );
    await restarted.recorder.startRecording('sup');
    await deliverFixes(restarted.services, createFixes({ startSec: 100, durationSec: 100 }));
    expect((await finishRecording(restarted)).pointCount).toBe(101);
    expect(getRecorderState(restarted).hasUnreadableData).toBe(true);
    expect(listStoredValues(restarted)).toContain(CORRUPT_TEXT);
  });
});

describe('a storage read that fails at launch', () => {
  it('can be retried', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.storage, 'getAllKeys')
      .mockRejectedValueOnce(new Error('Database is locked'));
    const runtime = new AppRuntime(services);
    const statuses = [];
    runtime.loadStatus.subscribe((status) => statuses.push(status));
    await runtime.startRuntime();
    await runtime.startRuntime();
    runtime.stopRuntime();
    expect(statuses).toEqual(['failed', 'ready']);
  });
});
