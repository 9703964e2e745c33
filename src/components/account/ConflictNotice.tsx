import type { ReactNode } from 'react';

import type { Session } from '@/domain/session/session';

export function ConflictNotice(_props: { session: Session }): ReactNode {
  return null;
}
