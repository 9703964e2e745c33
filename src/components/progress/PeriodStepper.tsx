import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { formatPeriodDates, formatRelativePeriod } from '@/domain/progress/period-labels';
import type { Period } from '@/domain/progress/period-totals';

interface PeriodStepperProps {
  period: Period;
  maxOffset: number;
  onChange: (offset: number) => void;
}

export function PeriodStepper({ period, maxOffset, onChange }: PeriodStepperProps): ReactNode {
  const { unit, offset } = period;
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        tone="accent"
        isTinted
        disabled={offset >= maxOffset}
        onPress={() => onChange(offset + 1)}
      />
      <View accessible aria-live="polite" style={styles.titles}>
        <AppText variant="subheading" align="center">
          {formatRelativePeriod(period)}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {formatPeriodDates(period)}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        tone="accent"
        isTinted
        disabled={offset === 0}
        onPress={() => onChange(offset - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
