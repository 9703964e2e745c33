import type { ReactNode } from 'react';

import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { WeatherAccessPrompt } from '@/components/weather/WeatherAccessPrompt';
import { WeatherUnavailable } from '@/components/weather/WeatherUnavailable';
import { WeatherView } from '@/components/weather/WeatherView';
import { useLocationAccess } from '@/hooks/use-location-access';
import { useServices } from '@/hooks/use-runtime';
import { hasWeatherAccess } from '@/workflows/weather/weather-monitor';

export default function WeatherRoute(): ReactNode {
  const isConfigured = useServices().weather !== null;
  const { access, requestAccess, openSettings } = useLocationAccess();
  if (isConfigured && access !== null && hasWeatherAccess(access)) return <WeatherView />;

  return (
    <ScrollScreen>
      <ScreenTitle title="Weather" />
      {!isConfigured && <WeatherUnavailable problem="notConfigured" />}
      {isConfigured && access !== null && !hasWeatherAccess(access) && (
        <WeatherAccessPrompt
          access={access}
          onRequest={requestAccess}
          onOpenSettings={openSettings}
        />
      )}
    </ScrollScreen>
  );
}
