import { useMemo, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { formatCount } from '@/domain/units';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { spacing } from '@/themes/tokens';
import type { ImportResult } from '@/workflows/transfer/gpx-importer';

import { ImportResultRow } from './ImportResultRow';

/** In display order. Failures come first, so that a long batch does not hide them. */
const SECTION_TITLES: Record<ImportResult['status'], string> = {
  failed: 'Couldn’t be imported',
  imported: 'Added to History',
  duplicate: 'Already in History',
  skipped: 'No paddle type chosen',
  cancelled: 'Cancelled',
};

interface ImportResultsScreenProps {
  header: ReactNode;
  results: readonly ImportResult[];
  footer: ReactNode;
  /** Scrolls above the results. */
  children: ReactNode;
}

/** The list is virtualised, because a batch can have thousands of files. */
export function ImportResultsScreen({
  header,
  results,
  footer,
  children,
}: ImportResultsScreenProps): ReactNode {
  const sections = useMemo(
    () =>
      Object.entries(SECTION_TITLES)
        .map(([key, title]) => ({
          key,
          title,
          data: results.filter(({ status }) => status === key),
        }))
        .filter(({ data }) => data.length > 0),
    [results],
  );
  return (
    <Screen>
      {header}
      <SectionList
        sections={sections}
        ListHeaderComponent={<View>{children}</View>}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <Section title={section.title} detail={formatCount(section.data.length, 'file')} />
          </View>
        )}
        renderItem={({ item }) => <ImportResultRow result={item} />}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
      <View style={[styles.footer, { paddingBottom: useBottomInset() }]}>{footer}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  sectionHeader: { paddingTop: spacing.lg },
  footer: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
