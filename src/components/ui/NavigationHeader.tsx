import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, touchTargets } from '@/themes/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface NavigationHeaderProps {
  title: string;
  subtitle?: string;
  /** One IconButton. */
  action?: ReactNode;
}

/** Opens History when a deep link has left nothing to go back to. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The header of a screen that is pushed over the tabs. */
export function NavigationHeader({ title, subtitle, action }: NavigationHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={navigateBack} />
      <View style={styles.titles}>
        <AppText variant="subheading" role="heading" align="center" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" align="center">
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  titles: { flex: 1 },
  action: { width: touchTargets.standard },
});
