import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PADDLE_TYPE_ICONS } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Section } from '@/components/ui/Section';
import { formatSessionStart } from '@/domain/session/session-labels';
import type { RefusalReason } from '@/domain/sync/protocol';
import { useRuntime } from '@/hooks/use-runtime';
import { useSessions } from '@/hooks/use-sessions';

const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  invalid: 'Part of it is damaged, so it can’t be backed up.',
  tooLarge: 'Too long to back up. Export it as GPX to keep a copy.',
};

export function RefusedSessions(): ReactNode {
  const refusals = useStore(useRuntime().sync.state, (state) => state.refusedSessions);
  const sessions = useSessions();
  const rows = refusals.flatMap(({ sessionId, reason }) => {
    const session = sessions.find(({ id }) => id === sessionId);
    return session ? [{ session, reason }] : [];
  });
  if (rows.length === 0) return null;
  return (
    <Section title="Only on this phone">
      <ListGroup>
        {rows.map(({ session, reason }) => (
          <ListItem
            key={session.id}
            icon={PADDLE_TYPE_ICONS[session.type]}
            tone="warning"
            title={formatSessionStart(session)}
            subtitle={REFUSAL_MESSAGES[reason]}
            onPress={() => router.navigate(`/session/${session.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
