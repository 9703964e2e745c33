import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { NoticeCard } from '@/components/ui/NoticeCard';
import type { Session } from '@/domain/session/session';
import { dismissConflict, restoreConflictNotes } from '@/domain/sync/device-merge';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import { STORAGE_ERROR_MESSAGE } from '@/hooks/use-toast';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

function NotesVersion({ label, notes }: { label: string; notes: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.version, { backgroundColor: colors.divider }]}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable color={notes ? 'textPrimary' : 'textSecondary'}>
        {notes || 'No notes'}
      </AppText>
    </View>
  );
}

/** Depends on `conflictNotes` and not on `syncState`, which any later change sets to `local`. */
export function ConflictNotice({ session }: { session: Session }): ReactNode {
  const { services, sessionStore } = useRuntime();
  const [resolveConflict] = useAsyncAction(
    (createSession: (current: Session) => Session) =>
      sessionStore.updateSession(session.id, createSession),
    STORAGE_ERROR_MESSAGE,
  );
  const { conflictNotes, notes } = session;
  if (conflictNotes === null) return null;

  const keepNewerEdit = (): void => resolveConflict(dismissConflict);
  const restoreNotes = (): void =>
    resolveConflict((current) => restoreConflictNotes(current, services.clock.getTime()));
  const hasLostNotes = conflictNotes !== '' && conflictNotes !== notes;
  return (
    <NoticeCard
      icon="sync-alert"
      title="Edited on two phones"
      message="A newer edit from another phone replaced the one you made here."
    >
      {hasLostNotes ? (
        <View style={styles.choices}>
          <NotesVersion label="Your notes" notes={conflictNotes} />
          <NotesVersion label="Newer notes" notes={notes} />
          <Button
            variant="secondary"
            icon="restore"
            label="Restore my notes"
            onPress={restoreNotes}
          />
          <Button variant="text" label="Keep newer notes" onPress={keepNewerEdit} />
        </View>
      ) : (
        <Button variant="secondary" label="Got it" onPress={keepNewerEdit} />
      )}
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
  version: { gap: 2, padding: spacing.md, borderRadius: radii.md },
});
