import { offsetCoordinate } from '@/domain/geo';

import { ORIGIN, START_TIME } from './test-data';

export function createPoint(elapsedSec, eastM, northM, { origin = ORIGIN, ...overrides } = {}) {
  return {
    t: START_TIME + elapsedSec * 1000,
    ...offsetCoordinate(origin, eastM, northM),
    accuracyM: 5,
    speedMps: 2.5,
    paused: false,
    segmentIndex: 0,
    ...overrides,
  };
}

/**
 * Returns one point a second, heading north. Each interval is `{ durationSec, speedMps }`. A speed
 * of 0 is auto-paused, and `{ pauseSec }` is a manual pause, which starts a new segment.
 */
export function createTrack(...intervals) {
  const points = [createPoint(0, 0, 0)];
  let elapsedSec = 0;
  let northM = 0;
  let segmentIndex = 0;
  for (const { durationSec = 0, speedMps, pauseSec } of intervals) {
    if (pauseSec) {
      elapsedSec += pauseSec;
      segmentIndex += 1;
      points.push(createPoint(elapsedSec, 0, northM, { segmentIndex }));
    }
    for (let second = 0; second < durationSec; second++) {
      elapsedSec += 1;
      northM += speedMps;
      points.push(createPoint(elapsedSec, 0, northM, { segmentIndex, paused: speedMps === 0 }));
    }
  }
  return points;
}
