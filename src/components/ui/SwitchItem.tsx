import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { applyOpacity } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { durationsMs, radii } from '@/themes/tokens';

import { ListItem, type ListItemProps } from './ListItem';

const THUMB_TRAVEL = 20;

interface SwitchItemProps extends Pick<
  ListItemProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is easy to hit with wet hands. */
export function SwitchItem({ value, onChange, ...itemProps }: SwitchItemProps): ReactNode {
  const { colors } = useTheme();
  const trackColor = value ? colors.accent : applyOpacity(colors.textSecondary, 0.5);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) },
    ],
  }));
  return (
    <ListItem
      {...itemProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View
          style={[
            styles.track,
            { backgroundColor: trackColor },
            itemProps.disabled && styles.disabled,
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 2, borderRadius: radii.pill },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: '#FFFFFF' },
  disabled: { opacity: 0.4 },
});
