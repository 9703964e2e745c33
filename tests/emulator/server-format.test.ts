import fixture from '@tests/fixtures/server-documents-v1.json';
import { editNotes, getRecord, listSessionIds, syncDevices } from '@tests/support/sync-devices';

import { startAnotherDevice, startDeviceWithNewAccount } from './emulator-devices';
import { writeDocuments } from './server-documents';

// Servers hold documents in this format. Add a fixture for a new format, and never edit this one.

const SESSION_ID = '11111111-1111-4111-8111-111111111111';
const TOMBSTONE_ID = '22222222-2222-4222-8222-222222222222';
const START_TIME = Date.UTC(2026, 5, 13, 7);

describe('server documents in format version 1', () => {
  let device;
  let credentials;

  beforeEach(async () => {
    const account = await startDeviceWithNewAccount();
    ({ device, credentials } = account);
    const documents = Object.entries(fixture).map(([path, data]) => [
      path.replace('{uid}', account.uid),
      // The fixture holds Firestore bytes as base64.
      data.gzip ? { gzip: Buffer.from(data.gzip, 'base64') } : data,
    ]);
    await writeDocuments(Object.fromEntries(documents));
    await syncDevices(device);
  });

  it('restore the summary', () => {
    expect(getRecord(device, SESSION_ID)).toMatchObject({
      type: 'crew',
      source: 'watch',
      startedAt: '2026-06-13T07:00:00.000Z',
      distanceM: expect.closeTo(10, 1),
      strokeCount: 2,
      notes: 'Flat water 🚣',
      flags: [{ label: 'Heron' }],
      remoteActivityId: '42',
    });
  });

  it('restore the series', async () => {
    const series = await device.sessionStore.readSeries(getRecord(device, SESSION_ID));

    expect(series.points).toHaveLength(5);
    expect(series.points[0]).toMatchObject({ t: START_TIME, lat: 54, lon: -3, speedMps: 2.5 });
    expect(series.cadence).toEqual([{ t: START_TIME + 4000, spm: 22.5, strokesTotal: 2 }]);
    expect(series.heartRate).toEqual([{ t: START_TIME + 2000, bpm: 131 }]);
  });

  it('restore the tombstone', () => {
    expect(getRecord(device, TOMBSTONE_ID).deleted).toBe(true);
    expect(listSessionIds(device)).toEqual([SESSION_ID]);
  });

  it('accept an edit', async () => {
    await editNotes(device, SESSION_ID, 'Edited');
    await syncDevices(device);

    expect(getRecord(await startAnotherDevice(credentials), SESSION_ID).notes).toBe('Edited');
  });
});
