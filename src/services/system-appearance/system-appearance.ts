import type { Settings } from '@/domain/settings';

export interface SystemAppearance {
  /** Sets the theme of what the platform draws, such as share sheets and pickers. */
  setAppearance: (appearance: Settings['appearance']) => void;
}
