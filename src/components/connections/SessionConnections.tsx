import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import type { Session } from '@/domain/session/session';

import { SessionHealthItem } from './SessionHealthItem';
import { SessionUploadItem } from './SessionUploadItem';

export function SessionConnections({ session }: { session: Session }): ReactNode {
  return (
    <ListGroup>
      <SessionUploadItem session={session} />
      <SessionHealthItem session={session} />
    </ListGroup>
  );
}
