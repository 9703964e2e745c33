import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintColor, type Tone } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'textSecondary' }: BadgeProps): ReactNode {
  const backgroundColor = getTintColor(useTheme(), tone);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="small" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
