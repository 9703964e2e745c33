import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

const ACTION_WIDTH = 84;
export const SWIPE_OPEN_OFFSET = -(ACTION_WIDTH + spacing.sm);

interface SwipeDeleteActionProps {
  onDelete: () => void;
  /** The row's horizontal offset. SwipeListView injects this prop. */
  swipeAnimatedValue?: Animated.Value;
}

/** Screen readers skip this control and use the row's accessibility action. */
export function SwipeDeleteAction({
  onDelete,
  swipeAnimatedValue,
}: SwipeDeleteActionProps): ReactNode {
  const { colors } = useTheme();
  // The row is translucent, so the action must be invisible while the row covers it.
  const opacity = swipeAnimatedValue?.interpolate({
    inputRange: [SWIPE_OPEN_OFFSET, SWIPE_OPEN_OFFSET / 2],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View aria-hidden style={[styles.container, { opacity }]}>
      <Touchable onPress={onDelete} style={[styles.action, { backgroundColor: colors.danger }]}>
        <Icon name="trash-can-outline" color="textOnAccent" />
        <AppText variant="captionStrong" color="textOnAccent">
          Delete
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
});
