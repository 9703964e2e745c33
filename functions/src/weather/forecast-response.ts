import { z } from 'zod';

import {
  FORECAST_HOUR_COUNT,
  forecastSchema,
  HOUR_MS,
  type WeatherCondition,
  type WeatherReading,
} from '@/domain/weather/weather-report';
import { WIND_UNIT_MPS } from '@/domain/weather/weather-units';

const WMO_CODE_RANGES: readonly { min: number; max: number; condition: WeatherCondition }[] = [
  { min: 0, max: 1, condition: 'clear' },
  { min: 2, max: 2, condition: 'partlyCloudy' },
  { min: 3, max: 3, condition: 'overcast' },
  { min: 45, max: 48, condition: 'fog' },
  { min: 51, max: 57, condition: 'drizzle' },
  { min: 61, max: 67, condition: 'rain' },
  { min: 71, max: 77, condition: 'snow' },
  { min: 80, max: 82, condition: 'showers' },
  { min: 85, max: 86, condition: 'snowShowers' },
  { min: 95, max: 99, condition: 'thunderstorm' },
];

const speedUnitSchema = z.enum(['m/s', 'km/h', 'mp/h', 'kn', 'undefined']).default('m/s');

type SpeedUnit = z.infer<typeof speedUnitSchema>;

const SPEED_UNIT_MPS: Record<Exclude<SpeedUnit, 'undefined'>, number> = {
  'm/s': WIND_UNIT_MPS.mps,
  'km/h': WIND_UNIT_MPS.kmh,
  'mp/h': WIND_UNIT_MPS.mph,
  kn: WIND_UNIT_MPS.knots,
};

/** The unit is the text "undefined" for a variable that the weather model lacks. */
const unitsSchema = z
  .object({
    temperature_2m: z.enum(['°C', 'undefined']).optional(),
    wind_speed_10m: speedUnitSchema,
    wind_gusts_10m: speedUnitSchema,
  })
  .prefault({});

/** Epoch seconds, or a wall-clock time at `utc_offset_seconds`. */
const timeSchema = z.union([z.int(), z.iso.datetime({ local: true })]);
const valueSchema = z.number().nullish();
const columnSchema = z.array(valueSchema).default([]);

const valuesSchema = z.object({
  temperature_2m: valueSchema,
  wind_speed_10m: valueSchema,
  wind_direction_10m: valueSchema,
  wind_gusts_10m: valueSchema,
  weather_code: valueSchema,
});

const responseSchema = z.object({
  utc_offset_seconds: z.int().default(0),
  current_units: unitsSchema,
  current: valuesSchema.extend({ time: timeSchema }),
  hourly_units: unitsSchema,
  hourly: z.object({
    time: z.array(timeSchema),
    temperature_2m: columnSchema,
    wind_speed_10m: columnSchema,
    wind_direction_10m: columnSchema,
    wind_gusts_10m: columnSchema,
    weather_code: columnSchema,
  }),
});

const readingsSchema = forecastSchema.pick({ current: true, hourly: true });

type ForecastResponse = z.infer<typeof responseSchema>;
type Values = z.infer<typeof valuesSchema>;

export const FORECAST_VARIABLES = valuesSchema.keyof().options;

function convertTime(time: number | string, utcOffsetSec: number): number {
  return typeof time === 'number' ? time * 1000 : Date.parse(`${time}Z`) - utcOffsetSec * 1000;
}

function convertSpeed(speed: number | null, unit: SpeedUnit): number | null {
  return speed === null || unit === 'undefined' ? null : speed * SPEED_UNIT_MPS[unit];
}

function convertWeatherCode(code: number | null): WeatherCondition | null {
  if (code === null) return null;
  return WMO_CODE_RANGES.find(({ min, max }) => code >= min && code <= max)?.condition ?? null;
}

function convertValues(values: Values, units: z.infer<typeof unitsSchema>): WeatherReading {
  return {
    tempC: values.temperature_2m ?? null,
    windMps: convertSpeed(values.wind_speed_10m ?? null, units.wind_speed_10m),
    windDirDeg: values.wind_direction_10m ?? null,
    gustMps: convertSpeed(values.wind_gusts_10m ?? null, units.wind_gusts_10m),
    condition: convertWeatherCode(values.weather_code ?? null),
  };
}

function getHourValues({ hourly }: ForecastResponse, hourIndex: number): Values {
  return Object.fromEntries(FORECAST_VARIABLES.map((name) => [name, hourly[name].at(hourIndex)]));
}

/**
 * Converts a forecast response from the units that it declares. An absent value becomes null.
 * @throws ZodError when `body` is malformed, has a value out of range, or has only past hours.
 */
export function parseForecastResponse(body: unknown): z.infer<typeof readingsSchema> {
  const response = responseSchema.parse(body);
  const currentTime = convertTime(response.current.time, response.utc_offset_seconds);
  const hourly = response.hourly.time.map((time, hourIndex) => ({
    time: convertTime(time, response.utc_offset_seconds),
    ...convertValues(getHourValues(response, hourIndex), response.hourly_units),
  }));
  return readingsSchema.parse({
    current: convertValues(response.current, response.current_units),
    hourly: hourly.filter(({ time }) => time > currentTime - HOUR_MS).slice(0, FORECAST_HOUR_COUNT),
  });
}
