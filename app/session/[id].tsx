import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SessionScreen } from '@/components/session/SessionScreen';
import { navigateBack } from '@/components/ui/NavigationHeader';

export default function SessionDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SessionScreen key={id} sessionId={id} onDeleted={navigateBack} />;
}
