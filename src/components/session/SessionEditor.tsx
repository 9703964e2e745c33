import type { ReactNode } from 'react';

import { SessionConnections } from '@/components/connections/SessionConnections';
import type { SessionSeries } from '@/domain/series/series';
import type { Session } from '@/domain/session/session';
import { useNotesDraft } from '@/hooks/use-notes-draft';

import { ExportGpxButton } from './ExportGpxButton';
import { NotesField } from './NotesField';
import { PaddleTypeEditor } from './PaddleTypeEditor';

interface SessionEditorProps {
  session: Session;
  /** Absent while the series are loading or unreadable. */
  series?: SessionSeries;
}

/** The fields and actions below the charts. Typing re-renders only this part of the screen. */
export function SessionEditor({ session, series }: SessionEditorProps): ReactNode {
  const notesDraft = useNotesDraft(session);
  return (
    <>
      <NotesField draft={notesDraft} />
      <PaddleTypeEditor session={session} cadence={series?.cadence} />
      <SessionConnections session={session} />
      <ExportGpxButton session={{ ...session, notes: notesDraft.text }} series={series} />
    </>
  );
}
