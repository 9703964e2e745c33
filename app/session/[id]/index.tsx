import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SessionScreen } from '@/components/session/SessionScreen';

export default function SessionDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SessionScreen sessionId={id} />;
}
