import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import type { Session } from '@/domain/session/session';
import { formatSessionStart, formatSessionTitle } from '@/domain/session/session-labels';
import { useSessionAnalysis } from '@/hooks/use-session-analysis';
import { useSession } from '@/hooks/use-sessions';

import { DeleteSessionDialog } from './DeleteSessionDialog';
import { SessionContent } from './SessionContent';
import { SessionEditor } from './SessionEditor';
import { SharePreview } from './SharePreview';
import { UnavailableSession } from './UnavailableSession';

/** From iOS 26, a swipe anywhere goes back by default, which would take over a drag on a chart. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface SessionScreenProps {
  sessionId: string;
  footer?: ReactNode;
  onDeleted: () => void;
}

interface SessionViewProps extends Omit<SessionScreenProps, 'sessionId'> {
  session: Session;
  onConfirmDelete: () => void;
}

function SessionView({ session, footer, onConfirmDelete, onDeleted }: SessionViewProps): ReactNode {
  const [result, retryLoad] = useSessionAnalysis(session);
  const [openModal, setOpenModal] = useState<'share' | 'delete' | null>(null);
  const closeModal = (): void => setOpenModal(null);

  const shareButton = (
    <IconButton
      icon="export-variant"
      label="Share as an image"
      disabled={result.status === 'loading'}
      onPress={() => setOpenModal('share')}
    />
  );
  return (
    <ScrollScreen
      header={
        <NavigationHeader
          title={formatSessionTitle(session)}
          subtitle={formatSessionStart(session)}
          action={shareButton}
        />
      }
      footer={footer}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SessionContent session={session} result={result} onRetry={retryLoad} />
      <SessionEditor session={session} series={result.analysis?.series} />
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label="Delete"
        onPress={() => setOpenModal('delete')}
      />
      {openModal === 'share' && (
        <SharePreview
          session={session}
          route={result.analysis?.route ?? null}
          onClose={closeModal}
        />
      )}
      {openModal === 'delete' && (
        <DeleteSessionDialog
          session={session}
          onClose={closeModal}
          onConfirm={onConfirmDelete}
          onDeleted={onDeleted}
        />
      )}
    </ScrollScreen>
  );
}

/** Session Detail, and with a `footer`, Summary. */
export function SessionScreen({ sessionId, ...viewProps }: SessionScreenProps): ReactNode {
  // A session that is deleted here stays visible while the screen closes.
  const [deletedSession, setDeletedSession] = useState<Session>();
  const session = useSession(sessionId) ?? deletedSession;
  if (!session) return <UnavailableSession sessionId={sessionId} />;
  return (
    <SessionView
      {...viewProps}
      session={session}
      onConfirmDelete={() => setDeletedSession(session)}
    />
  );
}
