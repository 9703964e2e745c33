import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Coordinate } from '@/domain/geo';
import type { Session, Wind } from '@/domain/session/session';
import { getDeviceUtcOffsetMin } from '@/domain/utc-offset';
import { addReport, findLocalReport, isFresh, isNearby } from '@/domain/weather/report-cache';
import {
  roundCoordinate,
  weatherReportSchema,
  type WeatherReport,
} from '@/domain/weather/weather-report';
import { computeSessionWind } from '@/domain/wind/session-wind';
import type { LocationAccess } from '@/services/location/location-service';
import type { Services } from '@/services/services';
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe';
import { WeatherNotConfiguredError, type WeatherSource } from '@/services/weather/weather-source';
import { StoredValue } from '@/storage/stored-value';

import type { WindLookup } from '../session-saver';
import { applyTimeout } from '../timeout';
import type { BackgroundWorkflow, WorkflowContext } from '../workflow';

const CHECK_INTERVAL_MS = 10_000;
const RETRY_DELAY_MS = 60_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;
const POSITION_TIMEOUT_MS = 15_000;
const FORECAST_TIMEOUT_MS = 20_000;
/** Counted from the arrival of the forecast. */
const SUN_TIMES_TIMEOUT_MS = 3000;

export interface WeatherState {
  /** The cached reports, newest first. */
  reports: readonly WeatherReport[];
  /** The phone's position, rounded to about 1 km. Null while it is unknown. */
  position: Coordinate | null;
  hasPositionFailed: boolean;
  /** The outcome of the last request. Null after a success. */
  requestFailure: 'failed' | 'notConfigured' | null;
}

/** A forecast covers about 1 km at best, so approximate location is enough. */
export function hasWeatherAccess(access: LocationAccess): access is 'granted' | 'approximate' {
  return access === 'granted' || access === 'approximate';
}

async function fetchReport(
  source: WeatherSource,
  position: Coordinate,
  now: number,
): Promise<WeatherReport> {
  // A report is complete without sun times, so their failure or delay only sets `sun` to null.
  const sunRequest = source
    .fetchSunTimes(position, now, getDeviceUtcOffsetMin(now))
    .catch(() => null);
  const forecast = await applyTimeout(source.fetchForecast(position), FORECAST_TIMEOUT_MS);
  const sun = await applyTimeout(sunRequest, SUN_TIMES_TIMEOUT_MS).catch(() => null);
  return { ...forecast, sun };
}

/** Caches weather reports. It reads and sends the position only while a screen shows weather. */
export class WeatherMonitor implements BackgroundWorkflow, WindLookup {
  readonly state = createStore<WeatherState>(() => ({
    reports: [],
    position: null,
    hasPositionFailed: false,
    requestFailure: null,
  }));
  private readonly services: Services;
  private readonly storedReports: StoredValue<WeatherReport[]>;
  private readonly updateMutex = new Mutex();
  private watcherCount = 0;
  private positionTime = 0;
  private lastRequest: { time: number; position: Coordinate } | null = null;

  constructor({ services }: WorkflowContext) {
    this.services = services;
    this.storedReports = new StoredValue(
      services.storage,
      'weatherReports',
      weatherReportSchema.array(),
    );
  }

  startWorkflow(): Unsubscribe {
    const checkWithoutDelay = (): void => {
      this.lastRequest = null;
      this.checkWeather();
    };
    return combineSubscriptions([
      this.services.connectivity.addListener(checkWithoutDelay),
      this.services.appLifecycle.addListener(checkWithoutDelay),
    ]);
  }

  /** Keeps the position and its report up to date until the result is called. */
  watchWeather(): Unsubscribe {
    this.watcherCount += 1;
    this.checkWeather();
    const timer = setInterval(() => this.checkWeather(), CHECK_INTERVAL_MS);
    return () => {
      this.watcherCount -= 1;
      clearInterval(timer);
    };
  }

  /** Requests a report even when the cached one is fresh. A failure is published in `state`. */
  refreshWeather(): Promise<void> {
    return this.updateWeather({ isForced: true });
  }

  findSessionWind(session: Session): Wind | null {
    return computeSessionWind(this.state.getState().reports, session);
  }

  async loadReports(): Promise<void> {
    // An unreadable cache is equivalent to an empty one.
    const reports = await this.storedReports.readValue().catch(() => null);
    if (reports) this.state.setState({ reports });
  }

  private checkWeather(): void {
    const isVisible = this.watcherCount > 0 && this.services.appLifecycle.isForeground();
    if (isVisible && !this.updateMutex.isLocked()) void this.updateWeather({ isForced: false });
  }

  private updateWeather({ isForced }: { isForced: boolean }): Promise<void> {
    const { connectivity, weather: source } = this.services;
    return this.updateMutex.runExclusive(async () => {
      await this.updatePosition();
      const { position } = this.state.getState();
      if (!source || !position || !connectivity.isOnline()) return;
      if (isForced || this.isRequestDue(position)) await this.requestReport(source, position);
    });
  }

  private async updatePosition(): Promise<void> {
    const { clock } = this.services;
    // A stale position must not count as current while a fix is pending.
    if (clock.getTime() - this.positionTime > MAX_POSITION_AGE_MS) {
      this.state.setState({ position: null, hasPositionFailed: false });
    }
    const position = await applyTimeout(this.readPosition(), POSITION_TIMEOUT_MS).catch(() => null);
    this.positionTime = clock.getTime();
    this.state.setState((previous) => ({
      position: shallow(position, previous.position) ? previous.position : position,
      hasPositionFailed: position === null,
    }));
  }

  /** Returns null without location access, for which only the user's own tap may ask. */
  private async readPosition(): Promise<Coordinate | null> {
    const { location } = this.services;
    if (!hasWeatherAccess(await location.getAccess())) return null;
    return roundCoordinate(await location.getCurrentFix());
  }

  private isRequestDue(position: Coordinate): boolean {
    const now = this.services.clock.getTime();
    const { lastRequest } = this;
    const isThrottled =
      lastRequest !== null &&
      now - lastRequest.time < RETRY_DELAY_MS &&
      isNearby(lastRequest.position, position);
    if (isThrottled) return false;

    const { reports, requestFailure } = this.state.getState();
    const report = findLocalReport(reports, position, now);
    return requestFailure !== null || !report || !isFresh(report, now);
  }

  private async requestReport(source: WeatherSource, position: Coordinate): Promise<void> {
    const now = this.services.clock.getTime();
    this.lastRequest = { time: now, position };
    try {
      const report = await fetchReport(source, position, now);
      const reports = addReport(this.state.getState().reports, report);
      this.state.setState({ reports, requestFailure: null });
      // When storage is full, the report stays usable in memory.
      await this.storedReports.writeValue(reports).catch(() => undefined);
    } catch (error) {
      const requestFailure =
        error instanceof WeatherNotConfiguredError ? 'notConfigured' : 'failed';
      this.state.setState({ requestFailure });
    }
  }
}
