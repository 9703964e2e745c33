import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { openHistory } from '@/components/session/open-history';
import { SessionScreen } from '@/components/session/SessionScreen';
import { Button } from '@/components/ui/Button';

export default function SummaryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SessionScreen
      key={id}
      sessionId={id}
      footer={<Button icon="check" label="Done" onPress={openHistory} />}
      onDeleted={openHistory}
    />
  );
}
