import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Section } from '@/components/ui/Section';
import { offsetCoordinate } from '@/domain/geo';
import { HOUR_MS, type WeatherReport } from '@/domain/weather/weather-report';
import { useRuntime } from '@/hooks/use-runtime';
import type { AppRuntime } from '@/workflows/app-runtime';

import { FORECAST_MODES, SUN_MODES, type FakeWeatherSource } from '../fakes/fake-weather-source';
import { DevAction } from '../panel/DevAction';
import { DevChoice } from '../panel/DevChoice';
import type { ScenarioFactory } from './scenario';

/** Changes the cached reports in memory. A working source replaces them at the next check. */
function updateReports(
  { weather }: AppRuntime,
  createChanges: (report: WeatherReport) => Partial<WeatherReport>,
): void {
  weather.state.setState(({ reports }) => ({
    reports: reports.map((report) => ({ ...report, ...createChanges(report) })),
  }));
}

function ageWeatherReports(runtime: AppRuntime, hourCount: number): void {
  const ageMs = hourCount * HOUR_MS;
  updateReports(runtime, ({ fetchedAt, hourly }) => ({
    fetchedAt: fetchedAt - ageMs,
    hourly: hourly.map((hour) => ({ ...hour, time: hour.time - ageMs })),
  }));
}

function moveWeatherReports(runtime: AppRuntime, distanceM: number): void {
  updateReports(runtime, (report) => offsetCoordinate(report, 0, distanceM));
}

function WeatherPanel({ modes }: Pick<FakeWeatherSource, 'modes'>): ReactNode {
  const runtime = useRuntime();
  const selectedModes = useStore(modes);
  return (
    <Section title="Weather">
      <DevChoice
        label="Forecast response"
        values={FORECAST_MODES}
        value={selectedModes.forecast}
        onChange={(forecast) => modes.setState({ forecast })}
      />
      <DevChoice
        label="Sun times response"
        values={SUN_MODES}
        value={selectedModes.sun}
        onChange={(sun) => modes.setState({ sun })}
      />
      <DevAction label="Refresh weather" action={() => void runtime.weather.refreshWeather()} />
      <DevAction label="Age reports by 18 hours" action={() => ageWeatherReports(runtime, 18)} />
      <DevAction label="Move reports by 42 km" action={() => moveWeatherReports(runtime, 42_000)} />
      <DevAction
        label="Clear reports"
        action={() => runtime.weather.state.setState({ reports: [] })}
      />
    </Section>
  );
}

export const createWeatherScenarios: ScenarioFactory = ({ weather }) => ({
  panel: <WeatherPanel modes={weather.modes} />,
  testControls: { ageWeatherReports, moveWeatherReports },
});
