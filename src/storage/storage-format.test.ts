import { createFakeStorage } from '@dev/fakes/fake-storage';
import storageSnapshot from '@tests/fixtures/storage-v1.json';
import { START_TIME } from '@tests/support/test-data';
import { finishRecording } from '@tests/support/test-recorder';
import { createTestServices, startTestRuntime } from '@tests/support/test-runtime';

const SESSION_ID = '11111111-1111-4111-8111-111111111111';
const DELETED_SESSION_ID = '22222222-2222-4222-8222-222222222222';

// Every later release must pass these tests on the unchanged snapshot.
describe('storage format version 1', () => {
  let runtime;

  beforeEach(async () => {
    const storage = createFakeStorage(Object.entries(storageSnapshot));
    runtime = await startTestRuntime(createTestServices({ storage }));
  });

  it('opens the settings', () => {
    expect(runtime.settingsStore.getSettings()).toMatchObject({
      appearance: 'light',
      distanceUnit: 'mi',
      paceUnit: 'per500m',
      minCadenceSpm: 22,
      spokenSplitsEnabled: true,
    });
  });

  it('opens the summary of a synced session', () => {
    expect(runtime.sessionStore.findSession(SESSION_ID)).toMatchObject({
      type: 'kayak',
      source: 'watch',
      startedAt: '2026-06-13T07:00:00.000Z',
      utcOffsetMin: 60,
      distanceM: expect.closeTo(500, 1),
      movingSec: 200,
      strokeCount: 200,
      avgHr: 140,
      notes: 'Glassy 🦆',
      flags: [{ label: 'Heron', t: START_TIME + 100_000 }],
      wind: { windMps: 4, windDirDeg: 225, gustMps: 7 },
      ownerUid: 'test-paddler',
      syncState: 'synced',
    });
  });

  it('opens the series', async () => {
    const { sessionStore } = runtime;
    const { points, cadence, heartRate } = await sessionStore.readSeries(
      sessionStore.findSession(SESSION_ID),
    );
    const t = START_TIME + 200_000;
    expect(points).toHaveLength(21);
    expect(points.at(-1)).toEqual({
      t,
      lat: 54.0044966,
      lon: -3,
      accuracyM: 5,
      speedMps: 2.5,
      paused: false,
      segmentIndex: 0,
    });
    expect(cadence.at(-1)).toEqual({ t, spm: 61.5, strokesTotal: 200 });
    expect(heartRate.at(-1)).toEqual({ t, bpm: 150 });
  });

  it('opens an unsent deletion', () => {
    const { records } = runtime.sessionStore.state.getState();
    expect(records.get(DELETED_SESSION_ID)).toMatchObject({ deleted: true, syncState: 'local' });
  });

  it('saves an unfinished recording', async () => {
    expect(await finishRecording(runtime)).toMatchObject({
      type: 'crew',
      pointCount: 131,
      distanceM: expect.closeTo(325, 1),
      flags: [{ label: 'Low bridge' }],
    });
  });
});
