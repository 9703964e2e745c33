import { randomUUID } from 'node:crypto';

import { buildSession } from '@/domain/session/build-session';
import { TrackFilter } from '@/domain/track/track-filter';

/** Saturday 13 June 2026, 07:00 UTC. */
export const START_TIME = Date.UTC(2026, 5, 13, 7);
export const ORIGIN = { lat: 54, lon: -3 };
/** One degree of latitude on a sphere with a radius of 6,371 km. */
export const METERS_PER_DEGREE = 111_194.9266;

/** Returns a fix `elapsedSec` after START_TIME and `northM` north of ORIGIN. */
export function createFix(elapsedSec, northM, overrides = {}) {
  return {
    t: START_TIME + elapsedSec * 1000,
    lat: ORIGIN.lat + northM / METERS_PER_DEGREE,
    lon: ORIGIN.lon,
    accuracyM: 5,
    speedMps: null,
    ...overrides,
  };
}

/** Returns one fix a second, both ends included, heading north at `speedMps`. */
export function createFixes({
  durationSec,
  speedMps = 2.5,
  startSec = 0,
  startM = 0,
  overrides = {},
}) {
  return Array.from({ length: durationSec + 1 }, (_, second) =>
    createFix(startSec + second, startM + second * speedMps, { speedMps, ...overrides }),
  );
}

export function filterFixes(fixes) {
  const filter = new TrackFilter(START_TIME);
  return fixes.flatMap((fix) => filter.processFix(fix) ?? []);
}

export function createFlag(elapsedSec, northM, label = '') {
  const { t, lat, lon } = createFix(elapsedSec, northM);
  return { id: randomUUID(), t, lat, lon, label };
}

/** Returns a SessionInput. The default is a phone kayak session of 1 km in 400 s. */
export function createSessionInput({
  points = filterFixes(createFixes({ durationSec: 400 })),
  cadence = [],
  heartRate = [],
  ...overrides
} = {}) {
  return {
    id: randomUUID(),
    type: 'kayak',
    source: 'phone',
    startTime: points.at(0)?.t ?? START_TIME,
    endTime: points.at(-1)?.t ?? START_TIME,
    utcOffsetMin: 0,
    flags: [],
    series: { points, cadence, heartRate },
    ...overrides,
  };
}

/** Returns `{ session, chunks }`. `sessionOverrides` replaces fields of the computed summary. */
export function createTestSession(inputOverrides = {}, sessionOverrides = {}) {
  const { session, chunks } = buildSession(createSessionInput(inputOverrides));
  return { session: { ...session, ...sessionOverrides }, chunks };
}
