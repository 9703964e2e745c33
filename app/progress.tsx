import type { ReactNode } from 'react';

import { NoProgress } from '@/components/progress/NoProgress';
import { ProgressView } from '@/components/progress/ProgressView';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useSessions } from '@/hooks/use-sessions';

export default function ProgressRoute(): ReactNode {
  const sessions = useSessions();
  return (
    <ScrollScreen header={<NavigationHeader title="Progress" />}>
      {sessions.length === 0 ? <NoProgress /> : <ProgressView sessions={sessions} />}
    </ScrollScreen>
  );
}
