import type { WeatherSource } from '@/services/weather/weather-source';

import type { FakeEnvironment } from './fake-environment';

export interface FakeWeatherSource extends WeatherSource {}

export function createFakeWeatherSource(_environment: FakeEnvironment): FakeWeatherSource {
  return {};
}
