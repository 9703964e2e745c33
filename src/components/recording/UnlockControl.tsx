import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/hooks/use-runtime';
import { applyOpacity } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { durationsMs, radii, spacing } from '@/themes/tokens';

const HOLD_DURATION_MS = 1200;
/** The fill shows how long to hold, so Reduce Motion must not skip it. */
const HOLD_TIMING = { duration: HOLD_DURATION_MS, reduceMotion: ReduceMotion.Never };

/** Replaces the controls while touches are locked. It also blocks Android's back button. */
export function UnlockControl({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  usePreventRemove(true, () => haptics.playPattern('warning'));

  const handleUnlock = (): void => {
    haptics.playPattern('success');
    onUnlock();
  };

  return (
    <Pressable
      role="button"
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={handleUnlock}
      onAccessibilityTap={handleUnlock}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={handleUnlock}
      onPressIn={() => progress.set(withTiming(1, HOLD_TIMING))}
      onPressOut={() => progress.set(withTiming(0, { duration: durationsMs.short }))}
      style={[styles.control, { backgroundColor: colors.control, borderColor: colors.accent }]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: applyOpacity(colors.accent, 0.35) }, fillStyle]}
      />
      <Icon name="lock" size={30} color="accent" />
      <AppText variant="heading" maxFontSizeMultiplier={1.2} selectable={false}>
        Hold to unlock
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: {
    height: 84,
    marginVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
