import type { ReactNode } from 'react';

import type { Session } from '@/domain/session/session';

export function SessionPersonalBests(_props: { session: Session }): ReactNode {
  return null;
}
