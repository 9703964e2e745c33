import type { ScreenWakeLock } from './screen-wake-lock';

export const expoScreenWakeLock: ScreenWakeLock = {};
