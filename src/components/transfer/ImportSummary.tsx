import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { Metric } from '@/components/ui/Metric';
import { Surface } from '@/components/ui/Surface';
import { formatCount, formatInteger } from '@/domain/units';
import { spacing } from '@/themes/tokens';
import type { ImportResult } from '@/workflows/transfer/gpx-importer';

export function ImportSummary({ results }: { results: readonly ImportResult[] }): ReactNode {
  const importedCount = results.filter(({ status }) => status === 'imported').length;
  const failedCount = results.filter(({ status }) => status === 'failed').length;
  const countsByLabel = {
    Added: importedCount,
    Skipped: results.length - importedCount - failedCount,
    Failed: failedCount,
  };
  const hasImports = importedCount > 0;
  return (
    <Surface style={styles.card}>
      <View aria-live="polite" style={styles.row}>
        <IconBadge
          icon={hasImports ? 'check' : 'information-outline'}
          tone={hasImports ? 'success' : 'accent'}
          size={40}
        />
        <AppText variant="heading" role="heading" style={styles.column}>
          {hasImports ? `${formatCount(importedCount, 'paddle')} added` : 'No new paddles'}
        </AppText>
      </View>
      <View style={styles.row}>
        {Object.entries(countsByLabel).map(([label, count]) => (
          <Metric
            key={label}
            label={label}
            value={formatInteger(count)}
            color={count === 0 ? 'textSecondary' : 'textPrimary'}
            fontSize={40}
            style={styles.column}
          />
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
});
