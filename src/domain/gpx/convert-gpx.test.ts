import { createFix, createFixes, START_TIME } from '@tests/support/test-data';
import { createGpx, formatSegment, readGpx } from '@tests/support/test-gpx';

import { buildSession } from '../session/build-session';

const FIXES = createFixes({ durationSec: 40 });
const LATER_FIXES = createFixes({ durationSec: 40, startSec: 600, startM: 1000 });

async function readSession(gpx) {
  return buildSession({ ...(await readGpx(gpx)), type: 'kayak' }).session;
}

function createTrackGpx(fixes, pointContent = '') {
  return createGpx({ segments: formatSegment(fixes, pointContent) });
}

function convertTrackToRoute(gpx) {
  return gpx.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte');
}

describe('convertGpx: track', () => {
  it('runs from the first point to the last', async () => {
    expect(await readSession(createGpx())).toMatchObject({
      source: 'import',
      startedAt: '2026-06-13T07:00:00.000Z',
      elapsedSec: 40,
      distanceM: expect.closeTo(100, 1),
    });
  });

  it('joins several tracks in order of time and measures nothing between them', async () => {
    const segments = `${formatSegment(LATER_FIXES)}</trk><trk>${formatSegment(FIXES)}`;

    expect(await readSession(createGpx({ segments }))).toMatchObject({
      elapsedSec: 640,
      distanceM: expect.closeTo(200, 1),
    });
  });

  it.each([
    ['reversed points', createTrackGpx([...FIXES].reverse())],
    ['a repeated track', createGpx({ segments: formatSegment().repeat(2) })],
    [
      'a trkseg for each point',
      createGpx({ segments: FIXES.map((fix) => formatSegment([fix])).join('') }),
    ],
    [
      'points at 0°, 0°',
      createTrackGpx(
        [-2, -1].map((second) => createFix(second, 0, { lat: 0, lon: 0 })).concat(FIXES),
      ),
    ],
    [
      'a cached first point from 3 days earlier',
      createTrackGpx([createFix(-3 * 86_400, 0), ...FIXES]),
    ],
    [
      'a first segment from 1970',
      createGpx({
        segments: formatSegment([0, 1000].map((t) => ({ ...FIXES[0], t }))) + formatSegment(),
      }),
    ],
    [
      'a trkseg for almost every point',
      createGpx({
        segments: [FIXES.slice(0, 2), ...FIXES.slice(2).map((fix) => [fix])]
          .map((fixes) => formatSegment(fixes))
          .join(''),
      }),
    ],
    ['a point from 1970', createTrackGpx([{ ...FIXES[0], t: 0 }, ...FIXES])],
    [
      'a point without a time',
      createGpx().replace('<trkseg>', '<trkseg><trkpt lat="54" lon="-3"/>'),
    ],
    [
      'a blank latitude',
      createGpx().replace(
        '<trkseg>',
        '<trkseg><trkpt lat="" lon="-3"><time>2026-06-13T06:59:00Z</time></trkpt>',
      ),
    ],
    ['timed route points', convertTrackToRoute(createGpx())],
  ])('gives the result of the clean file for a file with %s', async (_, gpx) => {
    expect(await readGpx(gpx)).toEqual(await readGpx(createGpx()));
  });

  it('drops a position spike', async () => {
    const fixes = FIXES.map((fix, index) => (index === 20 ? createFix(20, 500) : fix));

    expect(await readSession(createTrackGpx(fixes))).toMatchObject({
      pointCount: 40,
      distanceM: expect.closeTo(100, 1),
    });
  });

  it.each([
    [31, 40],
    [30, 41],
    [-1, 41],
  ])('with one hAcc of %d keeps %d points', async (accuracyM, expectedCount) => {
    const gpx = createGpx().replace(
      '</time>',
      `</time><extensions><hAcc>${accuracyM}</hAcc></extensions>`,
    );

    expect((await readSession(gpx)).pointCount).toBe(expectedCount);
  });

  it('takes utcOffsetMin from local times', async () => {
    expect(await readSession(createGpx().replaceAll('Z<', '+02:00<'))).toMatchObject({
      startedAt: '2026-06-13T05:00:00.000Z',
      utcOffsetMin: 120,
    });
  });
});

describe('convertGpx: sensors', () => {
  it.each([
    '<ns3:TrackPointExtension><ns3:hr>131</ns3:hr><ns3:cad>28</ns3:cad></ns3:TrackPointExtension>',
    '<gpxdata:hr>131</gpxdata:hr><gpxdata:cadence>28</gpxdata:cadence>',
    '<heartrate>131.0</heartrate><cadence>28</cadence>',
  ])('reads heart rate and cadence from %s', async (extensions) => {
    const { series } = await readGpx(
      createTrackGpx(FIXES, `<extensions>${extensions}</extensions>`),
    );

    expect(series.heartRate).toEqual(FIXES.map(({ t }) => ({ t, bpm: 131 })));
    expect(series.cadence).toMatchObject(FIXES.map(({ t }) => ({ t, spm: 28 })));
  });

  it.each(['0', '255', 'NaN', ''])('ignores the heart rate "%s"', async (bpm) => {
    const gpx = createTrackGpx(FIXES, `<extensions><hr>${bpm}</hr></extensions>`);

    expect((await readSession(gpx)).avgHr).toBeNull();
  });
});

describe('convertGpx: waypoints', () => {
  async function readFlags(content, waypointCount = 1) {
    const header = `<wpt lat="${FIXES[20].lat}" lon="-3">${content}</wpt>`.repeat(waypointCount);
    return (await readGpx(createGpx({ header }))).flags;
  }

  it.each([
    ['its own time', '<time>2026-06-13T07:00:05Z</time>', 5],
    ['the time of the nearest point when it has none', '', 20],
    [
      'the time of the nearest point when it is from another day',
      '<time>2020-01-01T00:00:00Z</time>',
      20,
    ],
  ])('gives a flag %s', async (_, content, expectedSec) => {
    expect(await readFlags(content)).toMatchObject([{ t: START_TIME + expectedSec * 1000 }]);
  });

  it('labels a flag with its description when it has no name', async () => {
    expect(await readFlags('<name/><desc>Slipway</desc>')).toMatchObject([{ label: 'Slipway' }]);
  });

  it('truncates a label to 60 characters', async () => {
    expect(await readFlags(`<name>${'a'.repeat(70)}</name>`)).toMatchObject([
      { label: 'a'.repeat(60) },
    ]);
  });

  it('keeps 1,000 flags, each with its own id', async () => {
    const flags = await readFlags('', 1001);

    expect(new Set(flags.map(({ id }) => id)).size).toBe(1000);
  });
});

describe('convertGpx: rejection', () => {
  const untimedGpx = createGpx().replace(/<time>.*?<\/time>/g, '');

  it.each([
    ['only waypoints', '<gpx><wpt lat="54" lon="-3"/></gpx>', { code: 'noTrack' }],
    ['a track without times', untimedGpx, { code: 'noTimes' }],
    ['a route without times', convertTrackToRoute(untimedGpx), { code: 'noTimes' }],
    [
      'one time for all points',
      createTrackGpx(FIXES.map((fix) => ({ ...fix, t: 0 }))),
      { code: 'noTimes' },
    ],
    [
      'ambiguous dates',
      createGpx().replace(/2026-06-13T(.{8}).000Z/g, '06/07/2026 $1'),
      { code: 'invalidTime', timeText: '06/07/2026 07:00:00' },
    ],
    ['no coordinates', createGpx().replace(/ lat=".*?" lon=".*?"/g, ''), { code: 'noPositions' }],
    ['one point', createTrackGpx([FIXES[0]]), { code: 'tooFewPoints' }],
    [
      'a drive',
      createTrackGpx(createFixes({ durationSec: 40, speedMps: 25 })),
      { code: 'filteredOut' },
    ],
  ])('names the cause for a file with %s', async (_, gpx, fault) => {
    await expect(readGpx(gpx)).rejects.toMatchObject({ fault });
  });
});
