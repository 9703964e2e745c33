import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticPattern, Haptics } from './haptics';

const PATTERN_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const expoHaptics: Haptics = {
  playPattern(pattern) {
    // A device without a vibrator rejects. Every haptic accompanies a visible change.
    PATTERN_PLAYERS[pattern]().catch(() => undefined);
  },
};
