import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { useServices } from '@/hooks/use-runtime';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it scales down while pressed and plays a haptic. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactNode {
  const { haptics } = useServices();
  const handlePress = (): void => {
    haptics.playPattern('tap');
    onPress?.();
  };
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.97 }] },
});
