import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/themes/theme';
import { spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Surface } from './Surface';

export interface NoticeCardProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Explains a problem inside a screen that still has other content. */
export function NoticeCard({
  icon,
  title,
  message,
  tone = 'warning',
  children,
}: NoticeCardProps): ReactNode {
  return (
    <Surface tone={tone} aria-live="polite" style={styles.card}>
      <View style={styles.titleRow}>
        <IconBadge icon={icon} tone={tone} size={40} />
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, fontSize: 24, lineHeight: 28 },
});
