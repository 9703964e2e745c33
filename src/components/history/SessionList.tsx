import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { DeleteSessionDialog } from '@/components/session/DeleteSessionDialog';
import { Section } from '@/components/ui/Section';
import { computeSessionTotals, groupSessionsByMonth } from '@/domain/history/history-totals';
import type { Session } from '@/domain/session/session';
import { formatDistance, joinQuantity } from '@/domain/units';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useSettings } from '@/hooks/use-settings';
import { useSyncRefresh } from '@/hooks/use-sync-refresh';
import { spacing } from '@/themes/tokens';

import { HistoryHeader } from './HistoryHeader';
import { SessionRow } from './SessionRow';
import { SWIPE_OPEN_OFFSET, SwipeDeleteAction } from './SwipeDeleteAction';
import { WeekCard } from './WeekCard';

/** The library's default of 2 turns a slightly unsteady tap into a swipe. */
const SWIPE_THRESHOLD_PX = 10;

function MonthHeader({
  month,
  sessions,
}: {
  month?: string;
  sessions: readonly Session[];
}): ReactNode {
  const distance = formatDistance(
    computeSessionTotals(sessions).distanceM,
    useSettings().distanceUnit,
    1,
  );
  return (
    <View style={styles.monthHeader}>
      <Section title={dayjs(month).format('MMMM YYYY')} detail={joinQuantity(distance)} />
    </View>
  );
}

export function SessionList({ sessions }: { sessions: readonly Session[] }): ReactNode {
  const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);
  const sections = useMemo(
    () =>
      groupSessionsByMonth(sessions).map((group) => ({ key: group.month, data: group.sessions })),
    [sessions],
  );

  const listRef = useRef<SwipeListView<Session>>(null);
  const swipeState = useRef<'closed' | 'moving' | 'open'>('closed');

  const handleRowPress = useCallback((session: Session) => {
    if (swipeState.current === 'closed') router.navigate(`/session/${session.id}`);
    if (swipeState.current === 'open') listRef.current?.closeAllOpenRows();
    swipeState.current = 'closed';
  }, []);

  return (
    <>
      <SwipeListView<Session>
        ref={listRef}
        useSectionList
        sections={sections}
        keyExtractor={(session) => session.id}
        ListHeaderComponent={
          <View style={styles.header}>
            <HistoryHeader />
            <WeekCard sessions={sessions} />
          </View>
        }
        renderSectionHeader={({ section }) => (
          <MonthHeader month={section.key} sessions={section.data} />
        )}
        renderItem={({ item }) => (
          <SessionRow session={item} onPress={handleRowPress} onDelete={setSessionToDelete} />
        )}
        renderHiddenItem={({ item }, rows) => (
          <SwipeDeleteAction
            onDelete={() => {
              rows[item.id]?.closeRow();
              setSessionToDelete(item);
            }}
          />
        )}
        disableRightSwipe
        directionalDistanceChangeThreshold={SWIPE_THRESHOLD_PX}
        rightOpenValue={SWIPE_OPEN_OFFSET}
        closeOnRowPress={false}
        swipeGestureBegan={() => (swipeState.current = 'moving')}
        onRowDidOpen={() => (swipeState.current = 'open')}
        onRowClose={() => (swipeState.current = 'closed')}
        recalculateHiddenLayout
        swipeRowStyle={styles.row}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        initialNumToRender={8}
        maxToRenderPerBatch={3}
        refreshControl={<RefreshControl {...useSyncRefresh()} />}
        contentContainerStyle={[styles.content, { paddingBottom: useBottomInset() }]}
      />
      {sessionToDelete && (
        <DeleteSessionDialog session={sessionToDelete} onClose={() => setSessionToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md },
  monthHeader: { paddingTop: spacing.lg },
  row: { marginTop: 10 },
});
