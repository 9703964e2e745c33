import type { ReactNode } from 'react';

import type { TrackPoint } from '@/domain/series/series';
import type { Wind } from '@/domain/session/session';

export function SessionWind(_props: { wind: Wind; points: readonly TrackPoint[] }): ReactNode {
  return null;
}
