import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { CadenceSample } from '@/domain/series/series';
import { PADDLE_TYPES, type PaddleType, type Session } from '@/domain/session/session';
import { PADDLE_TYPE_LABELS } from '@/domain/session/session-labels';
import { computeStrokeStats } from '@/domain/session/strokes';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import { STORAGE_ERROR_MESSAGE } from '@/hooks/use-toast';

const OPTIONS = PADDLE_TYPES.map((value) => ({ value, label: PADDLE_TYPE_LABELS[value] }));

interface PaddleTypeEditorProps {
  session: Session;
  /** Absent while the series are loading or unreadable. */
  cadence?: readonly CadenceSample[];
}

export function PaddleTypeEditor({ session, cadence }: PaddleTypeEditorProps): ReactNode {
  const { sessionStore } = useRuntime();
  const [changeType] = useAsyncAction(async (type: PaddleType) => {
    if (type === session.type) return;
    await sessionStore.editSession(session.id, ({ source }) => ({
      type,
      ...computeStrokeStats({ type, source }, cadence ?? []),
    }));
  }, STORAGE_ERROR_MESSAGE);

  // Without the samples, a change of type would erase a watch session's stroke count.
  if (session.source === 'watch' && !cadence) return null;
  return (
    <Section title="Paddle type">
      <SegmentedControl
        label="Paddle type"
        options={OPTIONS}
        value={session.type}
        onChange={changeType}
      />
    </Section>
  );
}
