import { createTestSession } from './test-data';

/** Returns a summary from `day` of June 2026. `efforts` maps a distance in metres to seconds. */
export function createSummary(day, efforts, overrides = {}) {
  const startTime = Date.UTC(2026, 5, day, 6);
  const bestEfforts = Object.entries(efforts).map(([distanceM, durationSec]) => ({
    distanceM: Number(distanceM),
    durationSec,
  }));
  return createTestSession(
    { points: [], startTime, endTime: startTime + 1_800_000 },
    { bestEfforts, distanceM: 3000, movingSec: 1800, ...overrides },
  ).session;
}
