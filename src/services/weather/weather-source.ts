import type { Coordinate } from '@/domain/geo';
import type { SunTimes } from '@/domain/sun-times';
import type { Forecast } from '@/domain/weather/weather-report';

/** The deployment has no forecast provider. */
export class WeatherNotConfiguredError extends Error {}

export interface WeatherSource {
  /** @throws WeatherNotConfiguredError, or any other error when the request fails. */
  fetchForecast: (coordinate: Coordinate) => Promise<Forecast>;
  /** Returns the sun times of the calendar day that contains `time` at `utcOffsetMin`. */
  fetchSunTimes: (coordinate: Coordinate, time: number, utcOffsetMin: number) => Promise<SunTimes>;
}
