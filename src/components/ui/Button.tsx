import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, type ColorName } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing, touchTargets } from '@/themes/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonColors {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { text: 'textOnAccent', fill: 'accent' },
  secondary: { text: 'textPrimary', fill: 'control', border: 'border' },
  danger: { text: 'textOnAccent', fill: 'danger' },
  text: { text: 'accent' },
  dangerText: { text: 'danger' },
};
const DISABLED_COLORS: ButtonColors = { text: 'textSecondary', fill: 'divider' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` is the size for use on the water. */
  size?: 'regular' | 'large';
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { text, fill, border } = disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        fill === 'accent' && { boxShadow: `0 4px 18px ${applyOpacity(colors.accent, 0.28)}` },
        border && { borderWidth: 1, borderColor: colors[border] },
        isLarge && styles.large,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {!isBusy && icon && <Icon name={icon} color={text} />}
      <AppText
        variant="subheading"
        color={text}
        align="center"
        style={[styles.label, isLarge && styles.largeLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTargets.standard,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  filled: { minHeight: 54 },
  large: { minHeight: touchTargets.onWater },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 19, lineHeight: 26 },
});
