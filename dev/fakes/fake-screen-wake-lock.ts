import type { ScreenWakeLock } from '@/services/screen-wake-lock/screen-wake-lock';

export interface FakeScreenWakeLock extends ScreenWakeLock {}

export function createFakeScreenWakeLock(): FakeScreenWakeLock {
  return {};
}
