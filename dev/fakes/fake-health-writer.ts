import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PaddleType } from '@/domain/session/session';
import {
  buildWorkoutId,
  type HealthPermission,
  type HealthWriter,
} from '@/services/health/health-writer';

interface FakeWorkout {
  type: PaddleType;
  start: Date;
  end: Date;
  distanceM: number;
  energyKcal?: number;
}

interface FakeHealthState {
  permission: HealthPermission;
  isFailing: boolean;
}

export interface FakeHealthWriter extends HealthWriter {
  state: StoreApi<FakeHealthState>;
  /** Keyed by workout id, as in the platforms' health stores. */
  workouts: Map<string, FakeWorkout>;
  openSettingsCount: number;
}

export function createFakeHealthWriter(): FakeHealthWriter {
  const state = createStore<FakeHealthState>(() => ({ permission: 'granted', isFailing: false }));
  const getPermission = (): Promise<HealthPermission> =>
    Promise.resolve(state.getState().permission);
  const writer: FakeHealthWriter = {
    state,
    workouts: new Map(),
    openSettingsCount: 0,
    getPermission,
    requestPermission: getPermission,
    saveWorkout(type, start, end, distanceM, energyKcal) {
      const { permission, isFailing } = state.getState();
      if (isFailing || permission !== 'granted') {
        return Promise.reject(new Error('The health store rejected the workout'));
      }
      writer.workouts.set(buildWorkoutId(start, end), { type, start, end, distanceM, energyKcal });
      return Promise.resolve();
    },
    openSettings() {
      writer.openSettingsCount += 1;
      return Promise.resolve();
    },
  };
  return writer;
}
