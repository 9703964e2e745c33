import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '@/hooks/use-compact-layout';
import { applyOpacity, type Tone } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const RING_SCALES = [1, 0.75, 0.5];

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills a screen that has no content: empty, failed or not permitted. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactNode {
  const color = useTheme().colors[tone];
  const size = useCompactLayout().isShort ? 128 : 176;
  const ringColors = {
    backgroundColor: applyOpacity(color, 0.05),
    borderColor: applyOpacity(color, 0.2),
  };
  return (
    <View style={styles.container}>
      <View style={[styles.illustration, { width: size, height: size }]}>
        {RING_SCALES.map((scale) => (
          <View
            key={scale}
            style={[styles.ring, ringColors, { width: size * scale, height: size * scale }]}
          />
        ))}
        <Icon name={icon} size={Math.round(size * 0.31)} color={tone} />
      </View>
      <AppText variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  illustration: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.xs },
  ring: { position: 'absolute', borderRadius: radii.pill, borderWidth: 1 },
  title: { fontSize: 34, lineHeight: 40 },
  message: { maxWidth: 290 },
  actions: { minWidth: 240, gap: spacing.sm, paddingTop: spacing.md },
});
