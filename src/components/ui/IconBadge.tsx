import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintColor, type Tone } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii } from '@/themes/tokens';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'accent', size = 36 }: IconBadgeProps): ReactNode {
  const backgroundColor = getTintColor(useTheme(), tone);
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
