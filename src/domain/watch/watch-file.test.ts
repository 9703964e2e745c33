import { createFlag } from '@tests/support/test-data';
import { editWatchFile, WATCH_FILE_TEXT, WATCH_SESSION_ID } from '@tests/support/watch-fixture';

import { parseWatchFile } from './watch-file';

describe('parseWatchFile', () => {
  it('converts the integer rows to their units', () => {
    const { series } = parseWatchFile(WATCH_FILE_TEXT, WATCH_SESSION_ID).input;

    expect(series.points[0]).toEqual({
      t: 1781420400200,
      lat: 47.35,
      lon: 8.545,
      accuracyM: 4,
      speedMps: 2.8,
      paused: false,
      segmentIndex: 0,
    });
    expect(series.cadence.at(-1)).toEqual({ t: 1781420527400, spm: 75, strokesTotal: 111 });
    expect(series.heartRate[0]).toEqual({ t: 1781420407600, bpm: 107 });
  });

  it.each([
    ['no energyKcal', { energyKcal: undefined }],
    ['no rows', { points: [], cadence: [], heartRate: [] }],
    ['an unknown field', { batteryLevel: 80 }],
  ])('accepts a file with %s', (_, changes) => {
    expect(parseWatchFile(editWatchFile(changes), WATCH_SESSION_ID)).toHaveProperty(
      'input.id',
      WATCH_SESSION_ID,
    );
  });

  it('truncates a flag label to 60 characters', () => {
    const text = editWatchFile({ flags: [createFlag(0, 0, 'a'.repeat(61))] });

    expect(parseWatchFile(text, WATCH_SESSION_ID).input.flags[0].label).toHaveLength(60);
  });

  it.each([
    ['truncated JSON', WATCH_FILE_TEXT.slice(0, 500)],
    ['the id of another session', editWatchFile({ id: '7c1f0a52-3b6e-4d89-9a41-5e2d8c7b6f30' })],
    ['an unknown type', editWatchFile({ type: 'canoe' })],
    ['a time in microseconds', editWatchFile({ endTime: 1781420527400000 })],
    ['a latitude above 90°', editWatchFile({ points: [[1, 900000001, 0, 5, 20, 0, 0]] })],
    ['a short row', editWatchFile({ cadence: [[1, 600]] })],
    ['a fractional value', editWatchFile({ heartRate: [[1, 99.5]] })],
    ['descending times', editWatchFile({ heartRate: [2, 1].map((t) => [t, 100]) })],
  ])('rejects a file with %s', (_, text) => {
    expect(parseWatchFile(text, WATCH_SESSION_ID)).toEqual({ fault: 'invalid' });
  });

  it('reports a newer version', () => {
    expect(parseWatchFile('{"version":2}', WATCH_SESSION_ID)).toEqual({ fault: 'newerVersion' });
  });
});
