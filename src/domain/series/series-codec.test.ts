import fc from 'fast-check';

import { createSampleSessionInput } from '@dev/sample-data/sample-session';
import { fixStreamArbitrary, PROPERTY_OPTIONS } from '@tests/support/fix-arbitraries';
import { createFixes, filterFixes, START_TIME } from '@tests/support/test-data';

import { decodeSeries, encodeSeries, UnreadableSeriesError } from './series-codec';

const createSeries = (series) => ({ points: [], cadence: [], heartRate: [], ...series });

describe('the series codec', () => {
  it('round-trips any filtered track with its samples', () => {
    const t = fc.integer({ min: 0, max: 4e12 });
    const spm = fc.nat(1500).map((tenths) => tenths / 10);
    const seriesArbitrary = fc.record({
      points: fixStreamArbitrary.map(filterFixes),
      cadence: fc.array(fc.record({ t, spm, strokesTotal: fc.nat() })),
      heartRate: fc.array(fc.record({ t, bpm: fc.nat(255) })),
    });
    fc.assert(
      fc.property(seriesArbitrary, (series) => {
        expect(decodeSeries(encodeSeries(series))).toEqual(series);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('splits a track of 7,201 points into two chunks that decode whole', () => {
    const series = createSeries({ points: filterFixes(createFixes({ durationSec: 7200 })) });
    const chunks = encodeSeries(series);
    expect(chunks).toHaveLength(2);
    expect(decodeSeries(chunks)).toEqual(series);
  });

  it.each([1, 20])(
    'stores a point in at most 25 bytes with %d s between fixes',
    (sampleIntervalSec) => {
      const options = {
        seed: 1,
        type: 'crew',
        source: 'phone',
        routeKind: 'river',
        startTime: START_TIME,
      };
      const { series } = createSampleSessionInput({
        ...options,
        durationSec: 7200,
        sampleIntervalSec,
      });
      expect(encodeSeries(series).join('').length / series.points.length).toBeLessThanOrEqual(25);
    },
  );

  it.each([
    ['truncated JSON', '{"version":1,"kind":"heartRate","t":[1'],
    ['an unknown version', '{"version":2,"kind":"heartRate","t":[1],"bpm":[90]}'],
    ['columns of unequal length', '{"version":1,"kind":"heartRate","t":[1,1],"bpm":[90]}'],
    ['a value that is not an integer', '{"version":1,"kind":"heartRate","t":[1],"bpm":[null]}'],
  ])('rejects a chunk with %s', (_, chunk) => {
    expect(() => decodeSeries([chunk])).toThrow(UnreadableSeriesError);
  });
});
