import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Section } from '@/components/ui/Section';
import { formatTimelinePosition, type Timeline } from '@/domain/charts/timeline';
import type { Flag, Session } from '@/domain/session/session';
import { formatFlagLabel } from '@/domain/session/session-labels';
import { formatDuration } from '@/domain/units';
import { useSettings } from '@/hooks/use-settings';
import { spacing, touchTargets } from '@/themes/tokens';

import { EditFlagDialog } from './EditFlagDialog';
import { ExpandableRows } from './ExpandableRows';

const INITIAL_ROW_COUNT = 6;

interface FlagListProps {
  session: Session;
  /** Without it, a flag shows its time but no distance. */
  timeline?: Timeline;
  /** Absent when there is no map. */
  onShowFlag?: (flagId: string) => void;
}

export function FlagList({ session, timeline, onShowFlag }: FlagListProps): ReactNode {
  const { distanceUnit } = useSettings();
  const [editedFlagId, setEditedFlagId] = useState<string | null>(null);
  const editedFlag = session.flags.find(({ id }) => id === editedFlagId);
  if (session.flags.length === 0) return null;

  const formatTimeAndDistance = ({ t }: Flag): string =>
    timeline
      ? formatTimelinePosition(timeline, t, distanceUnit)
      : formatDuration((t - Date.parse(session.startedAt)) / 1000);

  // The edit button is a sibling of the row, because a screen reader skips a nested button.
  const renderRow = (flag: Flag, index: number): ReactNode => (
    <View key={flag.id}>
      <ListItem
        icon="flag-variant"
        tone="textPrimary"
        title={formatFlagLabel(flag, index)}
        subtitle={formatTimeAndDistance(flag)}
        accessibilityHint={onShowFlag && 'Shows this flag on the map'}
        accessory={<View style={styles.buttonSpace} />}
        onPress={onShowFlag && (() => onShowFlag(flag.id))}
      />
      <View style={styles.editButton}>
        <IconButton
          icon="pencil-outline"
          tone="textSecondary"
          label={`Edit ${formatFlagLabel(flag, index)}`}
          onPress={() => setEditedFlagId(flag.id)}
        />
      </View>
    </View>
  );

  return (
    <Section title="Flags">
      <ListGroup>
        <ExpandableRows
          items={session.flags}
          initialCount={INITIAL_ROW_COUNT}
          noun="flag"
          renderRow={renderRow}
        />
      </ListGroup>
      {editedFlag && (
        <EditFlagDialog
          sessionId={session.id}
          flag={editedFlag}
          onClose={() => setEditedFlagId(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  buttonSpace: { width: touchTargets.standard - spacing.lg },
  editButton: {
    position: 'absolute',
    top: 0,
    right: spacing.sm,
    bottom: 0,
    justifyContent: 'center',
  },
});
