import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { LocationAccess } from '@/services/location/location-service';

import { useAsyncAction } from './use-async-action';
import { useServices } from './use-runtime';

// Android's quick settings switch location off without sending the app any event.
const POLL_INTERVAL_MS = 1500;

interface LocationAccessControls {
  /** Null until the first check completes. */
  access: LocationAccess | null;
  requestAccess: () => void;
  openSettings: () => void;
}

/** Follows the location permission while the screen is focused. */
export function useLocationAccess(): LocationAccessControls {
  const { appLifecycle, location } = useServices();
  const [systemAccess, setSystemAccess] = useState<LocationAccess | null>(null);
  const [hasRequested, setHasRequested] = useState(false);
  // Android still reports "undetermined" after the user's first refusal.
  const access = hasRequested && systemAccess === 'undetermined' ? 'denied' : systemAccess;

  useFocusEffect(
    useCallback(() => {
      const refreshAccess = (): void => {
        if (!appLifecycle.isForeground()) return;
        location.getAccess().then(setSystemAccess, () => setSystemAccess('undetermined'));
      };
      refreshAccess();
      const timer = setInterval(refreshAccess, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [appLifecycle, location]),
  );

  const [requestAccess] = useAsyncAction(async () => {
    setSystemAccess(await location.requestAccess());
    setHasRequested(true);
  }, 'Couldn’t ask for your location. Allow it in your phone’s settings.');

  const [openSettings] = useAsyncAction(
    () => location.openSettings(access ?? 'denied'),
    'Couldn’t open settings. Open them from your home screen and choose Wakeline.',
  );

  return { access, requestAccess, openSettings };
}
