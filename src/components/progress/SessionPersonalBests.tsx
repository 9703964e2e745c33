import { useMemo, type ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { describeSessionBests } from '@/domain/progress/personal-best-labels';
import type { Session } from '@/domain/session/session';
import { useSessions } from '@/hooks/use-sessions';
import { useSettings } from '@/hooks/use-settings';

/** Marks the personal bests that `session` holds. */
export function SessionPersonalBests({ session }: { session: Session }): ReactNode {
  const sessions = useSessions();
  const { distanceUnit } = useSettings();
  const descriptions = useMemo(
    () => describeSessionBests(sessions, session, distanceUnit),
    [sessions, session, distanceUnit],
  );
  if (descriptions.length === 0) return null;
  return (
    <ListGroup>
      {descriptions.map((description) => (
        <ListItem key={description.title} icon="trophy" tone="personalBest" {...description} />
      ))}
    </ListGroup>
  );
}
