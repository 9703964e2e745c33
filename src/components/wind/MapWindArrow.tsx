import type { ReactNode } from 'react';

import type { Wind } from '@/domain/session/session';

export function MapWindArrow(_props: { wind: Wind }): ReactNode {
  return null;
}
