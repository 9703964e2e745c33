export interface ScreenWakeLock {}
