import { readGpxDocument } from '@tests/support/gpx-document';
import { createFlag, START_TIME } from '@tests/support/test-data';
import { createPoint, createTrack } from '@tests/support/test-tracks';

import { formatGpxFileName, writeGpx } from './write-gpx';

const SESSION = {
  type: 'kayak',
  startedAt: '2026-06-13T07:00:00.000Z',
  utcOffsetMin: 0,
  flags: [],
  notes: '',
};
const SERIES = {
  points: [createPoint(0, 0, 0), createPoint(30, 0, 60)],
  cadence: [],
  heartRate: [],
};

function exportDocument(session = {}, series = {}) {
  return readGpxDocument(writeGpx({ ...SESSION, ...session }, { ...SERIES, ...series }));
}

/** Exports one sample at the first point and returns the extension of each point. */
function exportExtensions({ bpm, spm, type = 'kayak' }) {
  const series = {
    heartRate: [{ t: START_TIME, bpm }],
    cadence: [{ t: START_TIME, spm, strokesTotal: 0 }],
  };
  const { trkpt } = exportDocument({ type }, series).trk.trkseg[0];
  return trkpt.map((point) => point.extensions?.['gpxtpx:TrackPointExtension']);
}

describe('writeGpx', () => {
  it('orders the elements as GPX 1.1 requires', () => {
    const document = exportDocument({ flags: [createFlag(5, 10, 'Heron')] });

    expect(Object.keys(document).slice(0, 3)).toEqual(['metadata', 'wpt', 'trk']);
  });

  it('writes the position and UTC time of a point', () => {
    expect(exportDocument().trk.trkseg[0].trkpt[0]).toEqual({
      lat: '54.0000000',
      lon: '-3.0000000',
      time: '2026-06-13T07:00:00.000Z',
    });
  });

  it('writes one trkseg a segment, with auto-paused points', () => {
    const points = createTrack(
      { durationSec: 4, speedMps: 0 },
      { pauseSec: 60 },
      { durationSec: 2, speedMps: 2 },
    );

    expect(exportDocument({}, { points }).trk.trkseg.map(({ trkpt }) => trkpt.length)).toEqual([
      5, 3,
    ]);
  });

  it.each([
    ['markup and emoji', 'A & B <3 "🦆"', 'A & B <3 "🦆"'],
    ['a closing tag', '</name>]]>&amp;', '</name>]]>&amp;'],
    ['control characters', 'He\u0000r\u001Bon\uFFFF', 'Heron'],
    ['a lone surrogate', 'Duck\uD83E', 'Duck'],
    ['no text', '', undefined],
  ])('writes a label with %s', (_description, label, expectedName) => {
    expect(exportDocument({ flags: [createFlag(5, 10, label)] }).wpt[0].name).toBe(expectedName);
  });

  it('writes the notes as the description', () => {
    expect(exportDocument({ notes: 'Wind <10 kn & sun' }).trk.desc).toBe('Wind <10 kn & sun');
  });

  it.each([
    [-0.0000002, '-0.0000002'],
    [180, '-180.0000000'],
    [179.99999999, '-180.0000000'],
  ])('writes longitude %d as %s', (lon, expectedText) => {
    expect(exportDocument({ flags: [{ ...createFlag(0, 0), lon }] }).wpt[0].lon).toBe(expectedText);
  });

  it('writes heart rate and whole cadence in TrackPointExtension', () => {
    expect(exportExtensions({ bpm: 141, spm: 57.6 })[0]).toEqual({
      'gpxtpx:hr': '141',
      'gpxtpx:cad': '58',
    });
  });

  it('omits a sample that is 30 s older than the point', () => {
    expect(exportExtensions({ bpm: 141, spm: 58 })[1]).toBeUndefined();
  });

  it('omits cadence for SUP', () => {
    expect(exportExtensions({ bpm: 141, spm: 58, type: 'sup' })[0]).toEqual({ 'gpxtpx:hr': '141' });
  });

  it('keeps values within the ranges of the extension schema', () => {
    expect(exportExtensions({ bpm: 0, spm: 300 })[0]).toEqual({ 'gpxtpx:cad': '254' });
  });
});

describe('formatGpxFileName', () => {
  it('joins the paddle type and the date', () => {
    expect(formatGpxFileName(SESSION)).toBe('kayak-2026-06-13.gpx');
  });

  it('uses the date where the session was paddled', () => {
    expect(formatGpxFileName({ ...SESSION, type: 'sup', utcOffsetMin: -600 })).toBe(
      'sup-2026-06-12.gpx',
    );
  });
});
