import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { MAX_FLAG_LABEL_LENGTH, type Flag } from '@/domain/session/session';
import { truncateText } from '@/domain/text';
import { useRuntime } from '@/hooks/use-runtime';
import { STORAGE_ERROR_MESSAGE } from '@/hooks/use-toast';
import { spacing } from '@/themes/tokens';

interface EditFlagDialogProps {
  sessionId: string;
  flag: Flag;
  onClose: () => void;
}

/** Renames or deletes a flag. Both steps render the same Dialog, as iOS shows one Modal at a time. */
export function EditFlagDialog({ sessionId, flag, onClose }: EditFlagDialogProps): ReactNode {
  const { sessionStore } = useRuntime();
  const [text, setText] = useState(flag.label);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const editFlags = (createFlags: (flags: Flag[]) => Flag[]): void => {
    sessionStore
      .editSession(sessionId, ({ flags }) => ({ flags: createFlags(flags) }))
      .then(onClose, () => {
        setIsConfirmingDelete(false);
        setHasSaveFailed(true);
      });
  };
  const saveLabel = (): void => {
    const label = truncateText(text.trim(), MAX_FLAG_LABEL_LENGTH);
    if (label === flag.label) onClose();
    else
      editFlags((flags) =>
        flags.map((other) => (other.id === flag.id ? { ...other, label } : other)),
      );
  };
  const deleteFlag = (): void => editFlags((flags) => flags.filter(({ id }) => id !== flag.id));
  const cancelDelete = (): void => setIsConfirmingDelete(false);

  if (isConfirmingDelete) {
    return (
      <Dialog
        icon="trash-can-outline"
        tone="danger"
        title="Delete this flag?"
        message="It will be removed from the map and the list. This can’t be undone."
        onDismiss={cancelDelete}
      >
        <Button variant="danger" label="Delete flag" onPress={deleteFlag} />
        <Button variant="secondary" label="Keep flag" onPress={cancelDelete} />
      </Dialog>
    );
  }
  // Android's back button saves, so that only Cancel discards typed text.
  return (
    <Dialog icon="flag-variant" title="Edit flag" onDismiss={saveLabel}>
      <TextField
        label="Label"
        placeholder="Heron, lunch spot, low bridge"
        value={text}
        maxLength={MAX_FLAG_LABEL_LENGTH}
        error={hasSaveFailed ? STORAGE_ERROR_MESSAGE : undefined}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveLabel}
      />
      <View style={styles.buttons}>
        <Button variant="secondary" label="Cancel" onPress={onClose} style={styles.button} />
        <Button label="Save" onPress={saveLabel} style={styles.button} />
      </View>
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label="Delete flag"
        onPress={() => setIsConfirmingDelete(true)}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  button: { flex: 1 },
});
