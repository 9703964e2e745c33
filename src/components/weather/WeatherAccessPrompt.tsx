import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LocationAccess } from '@/services/location/location-service';

type MissingAccess = Exclude<LocationAccess, 'granted' | 'approximate'>;

const PROMPTS: Record<MissingAccess, ComponentProps<typeof EmptyState>> = {
  undetermined: {
    icon: 'weather-windy',
    tone: 'wind',
    title: 'Know the wind',
    message:
      'Allow location to see the wind and daylight where you are. Your position is rounded before it is sent.',
  },
  denied: {
    icon: 'map-marker-off-outline',
    tone: 'warning',
    title: 'Location is off',
    message: 'Allow location for Wakeline to see your local forecast. Approximate is enough.',
  },
  servicesOff: {
    icon: 'crosshairs-off',
    tone: 'warning',
    title: 'Location is off',
    message: 'Turn on location services in your phone’s settings to see your local forecast.',
  },
};

interface WeatherAccessPromptProps {
  access: MissingAccess;
  onRequest: () => void;
  onOpenSettings: () => void;
}

export function WeatherAccessPrompt({
  access,
  onRequest,
  onOpenSettings,
}: WeatherAccessPromptProps): ReactNode {
  return (
    <EmptyState {...PROMPTS[access]}>
      {access === 'undetermined' ? (
        <Button icon="crosshairs-gps" label="Allow location" onPress={onRequest} />
      ) : (
        <Button icon="open-in-new" label="Open settings" onPress={onOpenSettings} />
      )}
    </EmptyState>
  );
}
