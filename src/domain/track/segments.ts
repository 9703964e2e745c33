import type { TrackPoint } from '../series/series';

/** Returns whether the interval between two consecutive points adds distance and moving time. */
export function isMovingInterval(from: TrackPoint, to: TrackPoint): boolean {
  return from.segmentIndex === to.segmentIndex && !to.paused;
}

export function splitIntoSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= points.length; index++) {
    if (index === points.length || points[index].segmentIndex !== points[startIndex].segmentIndex) {
      segments.push(points.slice(startIndex, index));
      startIndex = index;
    }
  }
  return segments;
}

function hasSegmentNeighbor(
  { segmentIndex }: TrackPoint,
  index: number,
  points: readonly TrackPoint[],
): boolean {
  return (
    points[index + 1]?.segmentIndex === segmentIndex ||
    points[index - 1]?.segmentIndex === segmentIndex
  );
}

/** Returns whether `dropSinglePointSegments` would keep a point. */
export function hasRoute(points: readonly TrackPoint[]): boolean {
  return points.some(hasSegmentNeighbor);
}

/** A segment of one point is a position error or a fix from a vehicle. */
export function dropSinglePointSegments(points: readonly TrackPoint[]): TrackPoint[] {
  return points.filter(hasSegmentNeighbor);
}
