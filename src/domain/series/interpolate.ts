import { bisector } from 'd3-array';

interface TimedSample {
  t: number;
  segmentIndex?: number;
}

const timeBisector = bisector((sample: TimedSample) => sample.t);

/**
 * Interpolates `getValue` linearly at `time`. Outside `samples` and between two segments, the value
 * stays at that of the adjacent earlier sample, or of the first. `samples` must not be empty.
 */
export function interpolateAtTime(
  samples: readonly TimedSample[],
  time: number,
  getValue: (sampleIndex: number) => number,
): number {
  const fromIndex = timeBisector.right(samples, time) - 1;
  if (fromIndex < 0) return getValue(0);
  const from = samples[fromIndex];
  const to = samples.at(fromIndex + 1);
  const fromValue = getValue(fromIndex);
  if (!to || to.segmentIndex !== from.segmentIndex) return fromValue;
  return fromValue + ((time - from.t) / (to.t - from.t)) * (getValue(fromIndex + 1) - fromValue);
}
