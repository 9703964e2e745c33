import type { ScreenWakeLock } from '@/services/screen-wake-lock/screen-wake-lock';

export interface FakeScreenWakeLock extends ScreenWakeLock {
  isHeld: boolean;
}

export function createFakeScreenWakeLock(): FakeScreenWakeLock {
  const fake: FakeScreenWakeLock = {
    isHeld: false,
    acquireLock() {
      fake.isHeld = true;
      return () => {
        fake.isHeld = false;
      };
    },
  };
  return fake;
}
