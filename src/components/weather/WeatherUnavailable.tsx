import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import type { WeatherProblem } from '@/hooks/use-weather';

const EXPLANATIONS: Record<WeatherProblem, ComponentProps<typeof EmptyState>> = {
  offline: {
    icon: 'cloud-off-outline',
    tone: 'warning',
    title: 'You’re offline',
    message: 'The forecast will load as soon as you have a connection.',
  },
  failed: {
    icon: 'cloud-alert-outline',
    tone: 'warning',
    title: 'No forecast yet',
    message: 'The weather service didn’t answer. Try again in a moment.',
  },
  noPosition: {
    icon: 'crosshairs-question',
    tone: 'warning',
    title: 'No position yet',
    message: 'Your phone can’t tell where you are. Try again outside or by a window.',
  },
  notConfigured: {
    icon: 'weather-windy',
    tone: 'textSecondary',
    title: 'Weather isn’t set up',
    message:
      'This version of Wakeline has no weather service. Check a local forecast before you launch.',
  },
};

/** Fills the Weather tab when it has no report to show. */
export function WeatherUnavailable({ problem }: { problem: WeatherProblem }): ReactNode {
  const { weather } = useRuntime();
  const [refreshWeather, isRefreshing] = useAsyncAction(
    () => weather.refreshWeather(),
    'Couldn’t get the forecast. Try again.',
  );
  return (
    <EmptyState {...EXPLANATIONS[problem]}>
      {(problem === 'failed' || problem === 'noPosition') && (
        <Button icon="refresh" label="Try again" isBusy={isRefreshing} onPress={refreshWeather} />
      )}
    </EmptyState>
  );
}
