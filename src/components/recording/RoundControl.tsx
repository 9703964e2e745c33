import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing, touchTargets } from '@/themes/tokens';

interface RoundControlProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  iconColor?: ColorName;
  fillColor?: ColorName;
  size?: number;
  isBusy?: boolean;
}

export function RoundControl({
  label,
  icon,
  onPress,
  iconColor = 'textPrimary',
  fillColor = 'control',
  size = touchTargets.onWater,
  isBusy = false,
}: RoundControlProps): ReactNode {
  const { colors } = useTheme();
  const circleStyle = {
    width: size,
    height: size,
    backgroundColor: colors[fillColor],
    borderColor: colors.border,
  };
  return (
    <Touchable onPress={onPress} disabled={isBusy} style={styles.control}>
      <View style={[styles.circle, circleStyle]}>
        {isBusy ? (
          <ActivityIndicator color={colors[iconColor]} />
        ) : (
          <Icon name={icon} size={size / 2} color={iconColor} />
        )}
      </View>
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
