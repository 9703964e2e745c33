import type { PaddleType } from '@/domain/session/session';

/**
 * Whether the app may write workouts. `unavailable`: the phone has no health store, or one that
 * needs an update.
 */
export type HealthPermission = 'granted' | 'denied' | 'unavailable';

/** Writes to the platform's health store. It never reads health data. */
export interface HealthWriter {
  /** Shows no prompt. */
  getPermission: () => Promise<HealthPermission>;
  requestPermission: () => Promise<HealthPermission>;
  /**
   * Idempotent: `start` and `end` identify the workout. Distance and energy have permissions of
   * their own, and a sample that the user has not allowed is omitted.
   */
  saveWorkout: (
    type: PaddleType,
    start: Date,
    end: Date,
    distanceM: number,
    energyKcal?: number,
  ) => Promise<void>;
  /** Opens the system screen where the user can grant permission or install the health store. */
  openSettings: () => Promise<void>;
}

/** Returns the identifier by which the health store recognises a repeated write. */
export function buildWorkoutId(start: Date, end: Date): string {
  return `wakeline-${start.getTime()}-${end.getTime()}`;
}
