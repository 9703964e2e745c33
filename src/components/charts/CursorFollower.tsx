import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { PlanarPoint } from '@/domain/geo';

import type { Cursor } from './cursor';

interface CursorFollowerProps {
  cursor: Cursor;
  /** The offset in pixels for each cursor index. Null hides the view. */
  positions: readonly (PlanarPoint | null)[];
  style: StyleProp<ViewStyle>;
  testID?: string;
}

/** A view that moves with the cursor on the UI thread, without a render. */
export function CursorFollower({
  cursor,
  positions,
  style,
  testID,
}: CursorFollowerProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const index = cursor.get();
    const position = index === null ? null : positions[index];
    return {
      opacity: position ? 1 : 0,
      transform: [{ translateX: position?.x ?? 0 }, { translateY: position?.y ?? 0 }],
    };
  });
  return <Animated.View testID={testID} style={[styles.follower, style, positionStyle]} />;
}

const styles = StyleSheet.create({
  follower: { position: 'absolute', pointerEvents: 'none' },
});
