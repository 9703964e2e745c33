import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity, type Tone } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

const HIGHLIGHT_COLORS = ['rgba(255,255,255,0.06)', 'rgba(255,255,255,0)'] as const;

interface SurfaceProps extends ViewProps {
  /** Colours the border. */
  tone?: Tone;
  isPadded?: boolean;
}

/** The translucent card that groups content on every screen. */
export function Surface({
  tone,
  isPadded = true,
  style,
  children,
  ...viewProps
}: SurfaceProps): ReactNode {
  const { colors, scheme } = useTheme();
  const borderColor = tone ? applyOpacity(colors[tone], 0.55) : colors.border;
  return (
    <View
      style={[
        styles.surface,
        { backgroundColor: colors.card, borderColor },
        isPadded && styles.padded,
        style,
      ]}
      {...viewProps}
    >
      {scheme === 'dark' && <LinearGradient colors={HIGHLIGHT_COLORS} style={styles.highlight} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.lg, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.lg },
  highlight: { position: 'absolute', top: 0, left: 0, right: 0, height: 40, pointerEvents: 'none' },
});
