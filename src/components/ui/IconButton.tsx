import type { ReactNode } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';

import { getTintColor, type Tone } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii, touchTargets } from '@/themes/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Pick<
  PressableProps,
  'aria-valuetext' | 'hitSlop' | 'onLongPress' | 'onPressOut'
> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  isTinted?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'textPrimary',
  isTinted = false,
  disabled = false,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const backgroundColor = getTintColor(useTheme(), tone);
  return (
    <Touchable
      {...pressableProps}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isTinted && { backgroundColor }, disabled && styles.disabled]}
    >
      <Icon name={icon} size={26} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTargets.standard,
    height: touchTargets.standard,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
