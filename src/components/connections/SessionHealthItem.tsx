import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { ListItem, type ListItemProps } from '@/components/ui/ListItem';
import type { Session } from '@/domain/session/session';
import { useRuntime } from '@/hooks/use-runtime';
import { useSettings } from '@/hooks/use-settings';

import { BusyIndicator } from './BusyIndicator';

function HealthItem(itemProps: ListItemProps): ReactNode {
  return <ListItem icon="heart-pulse" tone="heartRate" {...itemProps} />;
}

/** Renders nothing for a session that was never meant for the health store. */
export function SessionHealthItem({ session }: { session: Session }): ReactNode {
  const { health } = useRuntime();
  const { healthEnabled } = useSettings();
  const { permissionProblem, hasWriteFailed } = useStore(health.state);

  if (session.healthSaved) {
    return <HealthItem title="Saved to Health" accessory={<Icon name="check" color="success" />} />;
  }
  const isBlocked = permissionProblem !== null && session.source !== 'import';
  if (!session.healthPending && !isBlocked) return null;
  if (!healthEnabled) {
    return (
      <HealthItem
        title="Not saved to Health"
        subtitle={permissionProblem === 'denied' ? 'Permission denied' : 'Health is turned off'}
        onPress={() => router.push('/connections')}
      />
    );
  }
  if (hasWriteFailed) {
    return (
      <HealthItem
        title="Not saved to Health yet"
        subtitle="Wakeline will keep trying"
        actionLabel="Try again"
        onPress={() => health.retryWrites()}
      />
    );
  }
  return <HealthItem title="Saving to Health…" accessory={<BusyIndicator />} />;
}
