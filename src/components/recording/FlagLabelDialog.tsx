import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import type { RecordingFlag } from '@/domain/recording/recording-header';
import { MAX_FLAG_LABEL_LENGTH } from '@/domain/session/session';
import { useRuntime } from '@/hooks/use-runtime';

/** The flag is already stored. Its label is stored as it is typed, so closing loses nothing. */
export function FlagLabelDialog({
  flag,
  onClose,
}: {
  flag: RecordingFlag;
  onClose: () => void;
}): ReactNode {
  const { recorder } = useRuntime();
  const [label, setLabel] = useState('');
  const handleChange = (text: string): void => {
    setLabel(text);
    void recorder.labelFlag(flag.id, text);
  };
  return (
    <Dialog
      icon="flag-variant"
      title="Flag dropped"
      message={flag.position ? undefined : 'It goes on the map as soon as GPS is found.'}
      onDismiss={onClose}
    >
      <TextField
        label="Label (optional)"
        placeholder="Heron, lunch spot, low bridge"
        value={label}
        maxLength={MAX_FLAG_LABEL_LENGTH}
        returnKeyType="done"
        onChangeText={handleChange}
        onSubmitEditing={onClose}
      />
      <Button size="large" label="Done" onPress={onClose} />
    </Dialog>
  );
}
