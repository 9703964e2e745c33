import type { ReactNode } from 'react';

import type { Session } from '@/domain/session/session';

export function SessionConnections(_props: { session: Session }): ReactNode {
  return null;
}
