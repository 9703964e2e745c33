import type { LocationFix } from '@/domain/series/series';
import type { LocationService } from '@/services/location/location-service';

import type { FakeLocationService } from '../fakes/fake-location-service';
import { computeEffort, createRoute } from '../sample-data/sample-routes';
import { CRUISING_SPEEDS_MPS } from '../sample-data/sample-session';
import { simulationClock, simulationState } from './simulation-state';

const ROUTE_SEED = 3;
const ROUTE_LENGTH_M = 8000;
const ACCURACIES_M = { good: 4, weak: 48 };
const getPosition = createRoute('lake', ROUTE_LENGTH_M, ROUTE_SEED);

/** Emits one fix for each of the `durationSec` seconds that end now. */
async function emitElapsedFixes(location: FakeLocationService, durationSec: number): Promise<void> {
  const { signal, isBoatMoving } = simulationState.getState();
  let { routeDistanceM } = simulationState.getState();
  const now = simulationClock.getTime();
  const fixes: LocationFix[] = [];
  for (let ageSec = durationSec - 1; ageSec >= 0; ageSec--) {
    const effort = computeEffort(routeDistanceM / CRUISING_SPEEDS_MPS.kayak, ROUTE_SEED);
    const speedMps = location.isTracking && isBoatMoving ? CRUISING_SPEEDS_MPS.kayak * effort : 0;
    routeDistanceM += speedMps;
    if (signal === 'none') continue;
    fixes.push({
      t: now - ageSec * 1000,
      ...getPosition(routeDistanceM),
      accuracyM: ACCURACIES_M[signal],
      speedMps,
    });
  }
  if (location.isTracking) simulationState.setState({ routeDistanceM });
  await location.emitFixes(fixes);
}

export function advanceClock(durationSec: number): void {
  simulationState.setState(({ clockOffsetMs }) => ({
    clockOffsetMs: clockOffsetMs + durationSec * 1000,
  }));
}

/** Moves the clock and the boat forward at once. */
export function advanceSimulation(
  location: FakeLocationService,
  durationSec: number,
): Promise<void> {
  advanceClock(durationSec);
  return emitElapsedFixes(location, durationSec);
}

/** Drives `location` from the simulation state, once a second. */
export function startGpsSimulator(location: FakeLocationService): void {
  location.access = simulationState.getState().access;
  simulationState.subscribe(({ access }) => {
    location.access = access;
  });
  void emitElapsedFixes(location, 1);
  setInterval(() => {
    const stepSec = location.isTracking ? simulationState.getState().speedFactor : 1;
    if (stepSec > 1) advanceClock(stepSec - 1);
    void emitElapsedFixes(location, stepSec);
  }, 1000);
}

/** Returns a service that forwards each call to the source that the dev panel selects. */
export function createSwitchableLocation(
  simulated: LocationService,
  real: LocationService,
): LocationService {
  const selectSource = (): LocationService =>
    simulationState.getState().gpsSource === 'real' ? real : simulated;
  return {
    getAccess: () => selectSource().getAccess(),
    async requestAccess() {
      const access = await selectSource().requestAccess();
      simulationState.setState({ access });
      return access;
    },
    openSettings: (access) => selectSource().openSettings(access),
    getCurrentFix: () => selectSource().getCurrentFix(),
    watchFixes: (listener) => selectSource().watchFixes(listener),
    setTrackingHandler(handler) {
      simulated.setTrackingHandler(handler);
      real.setTrackingHandler(handler);
    },
    startTracking: () => selectSource().startTracking(),
    async stopTracking() {
      // The source may have changed since tracking started.
      await Promise.all([simulated.stopTracking(), real.stopTracking()]);
    },
  };
}
