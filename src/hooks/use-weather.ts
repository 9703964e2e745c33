import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Coordinate } from '@/domain/geo';
import { findLocalReport } from '@/domain/weather/report-cache';
import type { WeatherReport } from '@/domain/weather/weather-report';
import type { WeatherState } from '@/workflows/weather/weather-monitor';

import { useCurrentTime } from './use-current-time';
import { useIsOnline } from './use-is-online';
import { useRuntime } from './use-runtime';

const CLOCK_INTERVAL_MS = 30_000;

/** The reason why the report cannot be updated. */
export type WeatherProblem = 'notConfigured' | 'offline' | 'noPosition' | 'failed';

export interface Weather {
  now: number;
  position: Coordinate | null;
  /** The newest report that covers `position` and `now`. */
  localReport: WeatherReport | undefined;
  latestReport: WeatherReport | undefined;
}

/** Returns the cached weather, and keeps it up to date while the screen is focused. */
export function useWeather(): Weather {
  const { weather } = useRuntime();
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const position = useStore(weather.state, (state) => state.position);
  const reports = useStore(weather.state, (state) => state.reports);
  useFocusEffect(useCallback(() => weather.watchWeather(), [weather]));
  return {
    now,
    position,
    localReport: findLocalReport(reports, position, now),
    latestReport: reports.at(0),
  };
}

function selectProblem(state: WeatherState, isOnline: boolean): WeatherProblem | null {
  if (state.requestFailure === 'notConfigured') return 'notConfigured';
  if (!isOnline) return 'offline';
  return state.hasPositionFailed ? 'noPosition' : state.requestFailure;
}

export function useWeatherProblem(): WeatherProblem | null {
  const { weather } = useRuntime();
  const isOnline = useIsOnline();
  return useStore(weather.state, (state) => selectProblem(state, isOnline));
}
