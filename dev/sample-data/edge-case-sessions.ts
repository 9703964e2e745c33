import type { SessionInput } from '@/domain/session/build-session';

import { createSampleSessionInput, type SampleSessionOptions } from './sample-session';

const HOUR_MS = 3_600_000;

function createInput(
  endTime: number,
  options: Omit<SampleSessionOptions, 'startTime'>,
): SessionInput {
  return createSampleSessionInput({ ...options, startTime: endTime - options.durationSec * 1000 });
}

/** Removes the samples between the two times and starts a new segment, as Pause does. */
function insertPause(input: SessionInput, pauseTime: number, resumeTime: number): SessionInput {
  const isRecorded = ({ t }: { t: number }): boolean => t <= pauseTime || t >= resumeTime;
  const { points, cadence, heartRate } = input.series;
  const series = {
    points: points.filter(isRecorded).map((point) => ({
      ...point,
      segmentIndex: point.segmentIndex + (point.t >= resumeTime ? 1 : 0),
    })),
    cadence: cadence.filter(isRecorded),
    heartRate: heartRate.filter(isRecorded),
  };
  return { ...input, series };
}

function createVeryShortInput(endTime: number): SessionInput {
  return createInput(endTime, {
    seed: 101,
    type: 'kayak',
    source: 'phone',
    routeKind: 'lake',
    durationSec: 15,
  });
}

function createTwelveHourInput(endTime: number): SessionInput {
  const input = createInput(endTime, {
    seed: 102,
    type: 'kayak',
    source: 'watch',
    routeKind: 'coast',
    durationSec: 12 * 3600 + 295,
    flagLabels: [
      'Seals',
      'Tide race off the headland, stay well inside the orange buoy',
      '',
      'Portage',
      'Water tap',
      'Lighthouse',
      '',
      'Sea cave',
      'Camp',
    ],
  });
  return insertPause(input, input.startTime + 5 * HOUR_MS, input.startTime + 5.5 * HOUR_MS);
}

function createInputWithoutGps(endTime: number): SessionInput {
  const input = createInput(endTime, {
    seed: 103,
    type: 'crew',
    source: 'watch',
    routeKind: 'river',
    durationSec: 1800,
  });
  return { ...input, series: { ...input.series, points: [] } };
}

/** Each function returns a session that ends at its `endTime` argument. */
export const EDGE_CASE_SESSIONS = {
  veryShort: createVeryShortInput,
  twelveHours: createTwelveHourInput,
  withoutGps: createInputWithoutGps,
};

export type EdgeCaseName = keyof typeof EDGE_CASE_SESSIONS;
