import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { PADDLE_TYPE_ICONS } from '@/components/ui/Icon';
import { PADDLE_TYPES, type PaddleType } from '@/domain/session/session';
import { PADDLE_TYPE_LABELS } from '@/domain/session/session-labels';

interface PaddleTypeDialogProps {
  fileName: string;
  hasMoreFiles: boolean;
  /** Null skips the files that name no type. */
  onSubmit: (type: PaddleType | null) => void;
}

export function PaddleTypeDialog({
  fileName,
  hasMoreFiles,
  onSubmit,
}: PaddleTypeDialogProps): ReactNode {
  const scope = hasMoreFiles ? ' Your answer also applies to any other file that doesn’t.' : '';
  return (
    <Dialog
      title="What did you paddle?"
      message={`“${fileName}” doesn’t say.${scope}`}
      onDismiss={() => onSubmit(null)}
    >
      {PADDLE_TYPES.map((type) => (
        <Button
          key={type}
          variant="secondary"
          icon={PADDLE_TYPE_ICONS[type]}
          label={PADDLE_TYPE_LABELS[type]}
          onPress={() => onSubmit(type)}
        />
      ))}
      <Button
        variant="text"
        label={hasMoreFiles ? 'Skip those files' : 'Skip this file'}
        onPress={() => onSubmit(null)}
      />
    </Dialog>
  );
}
