import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/themes/theme-context';
import { spacing } from '@/themes/tokens';

import { Touchable } from './Touchable';

export interface ListRowProps extends ViewProps {
  onPress?: () => void;
  disabled?: boolean;
}

/** The padding and divider of one row in a ListGroup. */
export function ListRow({ onPress, disabled, style, ...viewProps }: ListRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.divider, { borderTopColor: colors.divider }]}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={disabled}
          style={[styles.row, style]}
          {...viewProps}
        />
      ) : (
        <View style={[styles.row, style]} {...viewProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: 1 },
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
