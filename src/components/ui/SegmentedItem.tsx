import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCompactLayout } from '@/hooks/use-compact-layout';
import { spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

/** A list row with a label and a segmented control, stacked when the window is narrow. */
export function SegmentedItem<Value>(
  props: Omit<SegmentedControlProps<Value>, 'style'>,
): ReactNode {
  const { isNarrow } = useCompactLayout();
  return (
    <ListRow style={isNarrow && styles.stackedRow}>
      <AppText variant="bodyStrong" style={styles.label}>
        {props.label}
      </AppText>
      <SegmentedControl {...props} style={!isNarrow && styles.inlineControl} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stackedRow: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  label: { minWidth: 96 },
  inlineControl: { flex: 1 },
});
