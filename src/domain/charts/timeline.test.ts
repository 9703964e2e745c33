import { START_TIME } from '@tests/support/test-data';
import { createTrack } from '@tests/support/test-tracks';

import { buildTrackProfile } from '../track/track-profile';
import { buildTimeline, formatTimelinePosition } from './timeline';

function createTimeline(elapsedSec, points = []) {
  const startedAt = new Date(START_TIME).toISOString();
  return buildTimeline({ startedAt, elapsedSec }, points, buildTrackProfile(points));
}

describe('buildTimeline', () => {
  it('lets the cursor select every second of a short session', () => {
    expect(createTimeline(3).cursorTimes.map((time) => time - START_TIME)).toEqual([
      0, 1000, 2000, 3000,
    ]);
  });

  it('spans 48 hours with 401 cursor times', () => {
    const { cursorTimes } = createTimeline(172_800);

    expect(cursorTimes).toHaveLength(401);
    expect(cursorTimes.at(-1)).toBe(START_TIME + 172_800_000);
  });

  it('gives a session of 0 s an axis of 1 s', () => {
    expect(createTimeline(0).durationSec).toBe(1);
  });
});

describe('formatTimelinePosition', () => {
  const moving = { durationSec: 400, speedMps: 2.5 };
  const timeline = createTimeline(1000, createTrack(moving, { pauseSec: 100 }, moving));

  it.each([
    ['before the first point', -5, '0:00 · 0.00 km'],
    ['while moving', 200, '3:20 · 0.50 km'],
    ['in a pause', 450, '7:30 · 1.00 km'],
    ['after the last point', 1000, '16:40 · 2.00 km'],
  ])('formats a time %s', (_description, elapsedSec, expected) => {
    expect(formatTimelinePosition(timeline, START_TIME + elapsedSec * 1000, 'km')).toBe(expected);
  });

  it('shows a distance of 0 without points', () => {
    expect(formatTimelinePosition(createTimeline(60), START_TIME + 30_000, 'mi')).toBe(
      '0:30 · 0.00 mi',
    );
  });
});
