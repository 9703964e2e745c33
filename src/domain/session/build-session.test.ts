import fc from 'fast-check';

import { fixStreamArbitrary, PROPERTY_OPTIONS } from '@tests/support/fix-arbitraries';
import {
  createFix,
  createFixes,
  createTestSession,
  filterFixes,
  START_TIME,
} from '@tests/support/test-data';

import { sessionRecordSchema } from './session';

const CADENCE = [
  { t: START_TIME, spm: 0, strokesTotal: 0 },
  { t: START_TIME + 60_000, spm: 50, strokesTotal: 50 },
  { t: START_TIME + 120_000, spm: 70, strokesTotal: 120 },
];

describe('buildSession', () => {
  it('computes the best efforts that the distance covers', () => {
    const { session } = createTestSession({
      points: filterFixes(createFixes({ durationSec: 500 })),
    });
    expect(session.bestEfforts).toEqual([
      { distanceM: 500, durationSec: expect.closeTo(200, 1) },
      { distanceM: 1000, durationSec: expect.closeTo(400, 1) },
    ]);
  });

  it('drops a segment of one point', () => {
    const points = filterFixes([
      createFix(0, -1000),
      ...createFixes({ startSec: 1, durationSec: 10 }),
    ]);
    expect(createTestSession({ points }).session).toMatchObject({
      pointCount: 7,
      firstPoint: { t: START_TIME + 5000 },
    });
  });

  it('takes the stroke count and the mean non-zero cadence from a watch', () => {
    expect(createTestSession({ source: 'watch', cadence: CADENCE }).session).toMatchObject({
      strokeCount: 120,
      avgSpm: 60,
    });
  });

  it.each([{ source: 'watch', type: 'sup' }, { source: 'phone' }, { source: 'import' }])(
    'has no strokes for %o',
    (kind) => {
      expect(createTestSession({ ...kind, cadence: CADENCE }).session).toMatchObject({
        strokeCount: null,
        avgSpm: null,
      });
    },
  );

  describe('for any fix stream', () => {
    const checkSessions = (assertSession) =>
      fc.assert(
        fc.property(fixStreamArbitrary, (fixes) =>
          assertSession(createTestSession({ points: filterFixes(fixes) }).session),
        ),
        PROPERTY_OPTIONS,
      );

    it('yields a summary that reads back from JSON unchanged', () => {
      checkSessions((session) =>
        expect(sessionRecordSchema.parse(JSON.parse(JSON.stringify(session)))).toEqual(session),
      );
    });

    it('yields a moving time that does not exceed the elapsed time', () => {
      checkSessions((session) => expect(session.movingSec).toBeLessThanOrEqual(session.elapsedSec));
    });

    it('yields a best pace no faster than 8 m/s', () => {
      checkSessions((session) =>
        expect(session.bestPaceSecPerKm ?? 125).toBeGreaterThanOrEqual(125),
      );
    });
  });
});
