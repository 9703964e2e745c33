import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useTheme } from '@/themes/theme-context';
import { spacing } from '@/themes/tokens';

import type { StatusAppearance } from './status-appearance';

/** A solid block of colour with large text, readable from a metre away. */
export function StatusBanner({ title, message, icon, tone }: StatusAppearance): ReactNode {
  const { colors } = useTheme();
  const { isShort } = useCompactLayout();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View
      accessible
      role="alert"
      style={[styles.banner, { backgroundColor: colors[tone] }, !isShort && styles.tallBanner]}
    >
      <Icon name={icon} size={isShort ? 30 : 40} color="textOnAccent" />
      <View style={styles.text}>
        <AppText
          variant="heading"
          color="textOnAccent"
          maxFontSizeMultiplier={1.1}
          style={[styles.title, !isShort && styles.largeTitle]}
        >
          {title}
        </AppText>
        <AppText variant="captionStrong" color="textOnAccent" maxFontSizeMultiplier={1.1}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  tallBanner: { paddingVertical: spacing.sm },
  text: { flex: 1 },
  title: { lineHeight: 30, textTransform: 'uppercase' },
  largeTitle: { fontSize: 36, lineHeight: 40 },
});
