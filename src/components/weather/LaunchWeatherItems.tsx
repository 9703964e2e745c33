import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListItem } from '@/components/ui/ListItem';
import { getWindTone } from '@/components/wind/wind-tone';
import { getDeviceUtcOffsetMin } from '@/domain/utc-offset';
import { describeDaylight } from '@/domain/weather/daylight-outlook';
import { describeWindOutlook } from '@/domain/weather/wind-outlook';
import { useSettings } from '@/hooks/use-settings';
import { useWeather } from '@/hooks/use-weather';

function openWeather(): void {
  router.navigate('/weather');
}

/** The wind and sunset rows of Record setup. Sunset is computed on the phone, so it works offline. */
export function LaunchWeatherItems(): ReactNode {
  const { windUnit } = useSettings();
  const { now, position, localReport } = useWeather();
  const windOutlook = localReport && describeWindOutlook(localReport, now, windUnit);
  return (
    <>
      {windOutlook && (
        <ListItem
          icon="weather-windy"
          tone={getWindTone(windOutlook.wind)}
          title={windOutlook.title}
          subtitle={windOutlook.subtitle}
          onPress={openWeather}
        />
      )}
      {position && (
        <ListItem
          icon="weather-sunset"
          tone="warning"
          {...describeDaylight(position, now, getDeviceUtcOffsetMin(now))}
          onPress={openWeather}
        />
      )}
    </>
  );
}
