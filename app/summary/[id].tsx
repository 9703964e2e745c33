import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SessionScreen } from '@/components/session/SessionScreen';
import { Button } from '@/components/ui/Button';

export default function SummaryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SessionScreen
      sessionId={id}
      footer={<Button icon="check" label="Done" onPress={() => router.dismissTo('/')} />}
    />
  );
}
