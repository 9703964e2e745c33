import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/services/clock/clock';
import type { LocationAccess } from '@/services/location/location-service';

export interface SimulationState {
  gpsSource: 'simulated' | 'real';
  access: LocationAccess;
  signal: 'good' | 'weak' | 'none';
  isBoatMoving: boolean;
  /** Simulated seconds per real second while a recording is active. */
  speedFactor: number;
  clockOffsetMs: number;
  routeDistanceM: number;
}

const INITIAL_STATE: SimulationState = {
  gpsSource: 'simulated',
  access: 'undetermined',
  signal: 'good',
  isBoatMoving: true,
  speedFactor: 1,
  clockOffsetMs: 0,
  routeDistanceM: 0,
};

/** Persisted, so that a reload behaves like a crash: the clock and position are kept. */
export const simulationState = createStore<SimulationState>()(
  persist(() => INITIAL_STATE, {
    name: 'dev/simulation',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const simulationClock: Clock = {
  getTime: () => Date.now() + simulationState.getState().clockOffsetMs,
};
