import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { ReceivedFix } from '@/domain/recording/gps-signal';

import { useServices } from './use-runtime';

/** Watches the GPS while the screen is focused. Location access must be granted. */
export function useLatestFix(): ReceivedFix | null {
  const { clock, location } = useServices();
  const [latestFix, setLatestFix] = useState<ReceivedFix | null>(null);

  useFocusEffect(
    useCallback(() => {
      const subscription = location
        .watchFixes((fix) => setLatestFix({ ...fix, receivedTime: clock.getTime() }))
        // With no fix, the status stays "searching", and Start reports its own failure.
        .catch(() => undefined);
      return () => void subscription.then((unsubscribe) => unsubscribe?.());
    }, [clock, location]),
  );

  return latestFix;
}
