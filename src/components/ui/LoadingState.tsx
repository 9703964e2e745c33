import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/themes/theme-context';
import { spacing } from '@/themes/tokens';

import { AppText } from './AppText';

export function LoadingState({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} />
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
