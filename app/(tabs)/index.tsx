import type { ReactNode } from 'react';

import { EmptyHistory } from '@/components/history/EmptyHistory';
import { SessionList } from '@/components/history/SessionList';
import { Screen } from '@/components/ui/Screen';
import { useSessions } from '@/hooks/use-sessions';

export default function HistoryRoute(): ReactNode {
  const sessions = useSessions();
  if (sessions.length === 0) return <EmptyHistory />;
  return (
    <Screen>
      <SessionList sessions={sessions} />
    </Screen>
  );
}
