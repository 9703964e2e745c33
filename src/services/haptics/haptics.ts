export type HapticPattern = 'tap' | 'success' | 'warning';

export interface Haptics {
  playPattern: (pattern: HapticPattern) => void;
}
