import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/themes/tokens';

import { AppText } from './AppText';

/** The large title of a tab. */
export function ScreenTitle({
  title,
  accessory,
}: {
  title: string;
  accessory?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="title" role="heading" maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.md,
  },
});
