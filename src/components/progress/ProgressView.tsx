import { useMemo, useState, type ReactNode } from 'react';

import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { PADDLE_TYPES, type PaddleType, type Session } from '@/domain/session/session';
import { PADDLE_TYPE_LABELS } from '@/domain/session/session-labels';

import { NoProgress } from './NoProgress';
import { PersonalBestList } from './PersonalBestList';
import { TotalsCard } from './TotalsCard';

const TYPE_OPTIONS: SegmentOption<PaddleType | undefined>[] = [
  { value: undefined, label: 'All' },
  ...PADDLE_TYPES.map((value) => ({ value, label: PADDLE_TYPE_LABELS[value] })),
];

export function ProgressView({ sessions }: { sessions: readonly Session[] }): ReactNode {
  const [typeFilter, setTypeFilter] = useState<PaddleType>();
  const filteredSessions = useMemo(
    () => sessions.filter(({ type }) => typeFilter === undefined || type === typeFilter),
    [sessions, typeFilter],
  );
  const paddledTypes = PADDLE_TYPES.filter((type) =>
    filteredSessions.some((session) => session.type === type),
  );

  return (
    <>
      <SegmentedControl
        label="Paddle type"
        options={TYPE_OPTIONS}
        value={typeFilter}
        onChange={setTypeFilter}
      />
      {filteredSessions.length === 0 ? (
        <NoProgress type={typeFilter} />
      ) : (
        <TotalsCard sessions={filteredSessions} />
      )}
      {paddledTypes.map((type) => (
        <PersonalBestList key={type} sessions={sessions} type={type} />
      ))}
    </>
  );
}
