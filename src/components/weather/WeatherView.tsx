import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useRuntime } from '@/hooks/use-runtime';
import { useWeather, useWeatherProblem } from '@/hooks/use-weather';

import { CurrentWeatherCard } from './CurrentWeatherCard';
import { HourlyForecast } from './HourlyForecast';
import { ReportStatusBadge } from './ReportStatusBadge';
import { ReportWarnings } from './ReportWarnings';
import { SunTimesCard } from './SunTimesCard';
import { WeatherUnavailable } from './WeatherUnavailable';

/** The Weather tab once it has location access. */
export function WeatherView(): ReactNode {
  const { weather } = useRuntime();
  const { now, position, localReport, latestReport } = useWeather();
  const problem = useWeatherProblem();
  const refreshControl = <RefreshControl {...usePullToRefresh(() => weather.refreshWeather())} />;
  const report = localReport ?? latestReport;

  if (!report || problem === 'notConfigured') {
    return (
      <ScrollScreen refreshControl={refreshControl}>
        <ScreenTitle title="Weather" />
        {problem ? (
          <WeatherUnavailable problem={problem} />
        ) : (
          <LoadingState message="Getting the forecast…" />
        )}
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen refreshControl={refreshControl}>
      <ScreenTitle
        title="Weather"
        accessory={<ReportStatusBadge report={report} problem={problem} now={now} />}
      />
      <ReportWarnings report={report} position={position} now={now} />
      <CurrentWeatherCard report={report} />
      {report.sun && <SunTimesCard sunTimes={report.sun} />}
      <HourlyForecast report={report} now={now} />
      <AppText variant="caption" color="textSecondary" align="center">
        {report.attribution}
      </AppText>
    </ScrollScreen>
  );
}
