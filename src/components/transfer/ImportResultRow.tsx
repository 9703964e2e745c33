import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoutePreview } from '@/components/history/RoutePreview';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { ListRow } from '@/components/ui/ListRow';
import { MAX_FLAG_COUNT, type Session } from '@/domain/session/session';
import { getLocalStart, PADDLE_TYPE_LABELS } from '@/domain/session/session-labels';
import { formatDistance, formatInteger, joinQuantity } from '@/domain/units';
import { useSettings } from '@/hooks/use-settings';
import { spacing } from '@/themes/tokens';
import type { ImportResult } from '@/workflows/transfer/gpx-importer';

function SessionItem({ session, fileName }: { session: Session; fileName: string }): ReactNode {
  const distance = joinQuantity(formatDistance(session.distanceM, useSettings().distanceUnit));
  const date = getLocalStart(session).format('D\u00A0MMM\u00A0YYYY');
  return (
    <ListRow onPress={() => router.navigate(`/session/${session.id}`)} style={styles.sessionRow}>
      <RoutePreview path={session.routePreview} size={44} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {[PADDLE_TYPE_LABELS[session.type], distance, date].join(' · ')}
        </AppText>
        {session.flags.length === MAX_FLAG_COUNT && (
          <AppText variant="caption" color="warning">
            {`Only the first ${formatInteger(MAX_FLAG_COUNT)} waypoints are kept`}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </ListRow>
  );
}

function ResultItem({ result }: { result: ImportResult }): ReactNode {
  if ('session' in result) return <SessionItem {...result} />;
  if (result.status !== 'failed') {
    return <ListItem icon="file-outline" tone="textSecondary" title={result.fileName} />;
  }
  return (
    <ListItem
      accessible
      icon="file-alert-outline"
      tone="warning"
      title={result.fileName}
      subtitle={result.message}
    />
  );
}

export const ImportResultRow = memo(function ImportResultRow(props: {
  result: ImportResult;
}): ReactNode {
  return (
    <View style={styles.card}>
      <ListGroup>
        <ResultItem {...props} />
      </ListGroup>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  sessionRow: { paddingVertical: spacing.md, paddingLeft: spacing.md, gap: spacing.sm },
  text: { flex: 1 },
});
