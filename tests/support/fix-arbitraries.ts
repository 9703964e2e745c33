import fc from 'fast-check';

import { createFix } from './test-data';

export const PROPERTY_OPTIONS = { seed: 20_260_613, numRuns: 200 };

const createDecimalArbitrary = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const mixOutliers = (common, outlier) =>
  fc.oneof({ weight: 8, arbitrary: common }, { weight: 1, arbitrary: outlier });

const stepArbitrary = fc.record({
  stepSec: mixOutliers(fc.constant(1), createDecimalArbitrary(-5, 40)),
  stepM: mixOutliers(createDecimalArbitrary(0, 6), createDecimalArbitrary(-300, 300)),
  accuracyM: mixOutliers(createDecimalArbitrary(1, 30), fc.constantFrom(-1, 31, 500, null, NaN)),
  speedMps: mixOutliers(createDecimalArbitrary(0, 6), fc.constantFrom(-1, 0, null, NaN)),
});

/** Fix streams with spikes, gaps, old timestamps, poor accuracy and unknown speeds. */
export const fixStreamArbitrary = fc
  .array(stepArbitrary, { maxLength: 300, size: 'max' })
  .map((steps) => {
    let elapsedSec = 0;
    let northM = 0;
    return steps.map(({ stepSec, stepM, ...overrides }) => {
      elapsedSec += stepSec;
      northM += stepM;
      return createFix(elapsedSec, northM, overrides);
    });
  });
