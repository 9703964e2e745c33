import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MAX_NOTES_LENGTH } from '@/domain/session/session';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import type { NotesDraft } from '@/hooks/use-notes-draft';
import { STORAGE_ERROR_MESSAGE } from '@/hooks/use-toast';
import { spacing } from '@/themes/tokens';

/** The heights that fit between the header and the keyboard. Longer text scrolls inside the field. */
const MAX_FOCUSED_HEIGHTS = { regular: 190, short: 104 };

interface NotesFieldProps {
  draft: NotesDraft;
}

export function NotesField({ draft }: NotesFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const maxHeight = MAX_FOCUSED_HEIGHTS[useCompactLayout().isShort ? 'short' : 'regular'];
  const handleFocusChange = (hasFocus: boolean): void => {
    setIsFocused(hasFocus);
    if (!hasFocus) draft.saveText();
  };
  return (
    <View style={styles.container}>
      <TextField
        multiline
        label="Notes"
        placeholder="Conditions, company, how it felt"
        value={draft.text}
        maxLength={MAX_NOTES_LENGTH}
        error={draft.hasSaveFailed ? STORAGE_ERROR_MESSAGE : undefined}
        onChangeText={draft.changeText}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={isFocused && { maxHeight }}
      />
      {draft.hasSaveFailed && <Button variant="text" label="Try again" onPress={draft.saveText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs },
});
