import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { spacing } from '@/themes/tokens';

interface FormIntroductionProps {
  /** Left out on a short screen, where the fields need the room. */
  illustration: ReactNode;
  title: string;
  message: string;
}

export function FormIntroduction({
  illustration,
  title,
  message,
}: FormIntroductionProps): ReactNode {
  const { isShort } = useCompactLayout();
  return (
    <View style={styles.container}>
      {!isShort && <View style={styles.illustration}>{illustration}</View>}
      <AppText
        variant={isShort ? 'heading' : 'title'}
        role="heading"
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={!isShort && styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  illustration: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  message: { maxWidth: 310, paddingBottom: spacing.md },
});
