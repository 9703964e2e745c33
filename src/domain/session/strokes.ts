import { mean } from 'd3-array';

import type { CadenceSample } from '../series/series';
import type { Session } from './session';

type SessionKind = Pick<Session, 'type' | 'source'>;

/** Strokes and cadence are shown only for kayak and crew sessions recorded on a watch. */
export function supportsStrokes({ type, source }: SessionKind): boolean {
  return source === 'watch' && type !== 'sup';
}

/** `avgSpm` excludes samples of 0 spm, so that rests do not lower it. */
export function computeStrokeStats(
  kind: SessionKind,
  cadence: readonly CadenceSample[],
): Pick<Session, 'strokeCount' | 'avgSpm'> {
  const lastSample = cadence.at(-1);
  if (!supportsStrokes(kind) || !lastSample) return { strokeCount: null, avgSpm: null };
  const activeSamples = cadence.filter(({ spm }) => spm > 0);
  return {
    strokeCount: lastSample.strokesTotal,
    avgSpm: mean(activeSamples, ({ spm }) => spm) ?? null,
  };
}
