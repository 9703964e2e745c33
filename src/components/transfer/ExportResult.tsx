import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PADDLE_TYPE_ICONS } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Section } from '@/components/ui/Section';
import { formatSessionStart } from '@/domain/session/session-labels';
import { formatCount } from '@/domain/units';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { ShareableFile } from '@/services/file-sharing/file-sharing';
import type { ExportState, OmittedSession } from '@/workflows/transfer/archive-exporter';

const OMISSION_LABELS: Record<OmittedSession['reason'], string> = {
  noRoute: 'Not enough route data',
  unreadable: 'Its route couldn’t be read',
};

export function ShareArchiveButton({ archive }: { archive: ShareableFile }): ReactNode {
  const [shareArchive, isSharing] = useAsyncAction(
    archive.openShareSheet,
    'The share sheet couldn’t be opened. Try again.',
  );
  return (
    <Button icon="export-variant" label="Save or share" isBusy={isSharing} onPress={shareArchive} />
  );
}

export function ExportResult({ exportedCount, fileName, omittedSessions }: ExportState): ReactNode {
  return (
    <>
      {exportedCount > 0 ? (
        <EmptyState
          icon="folder-zip-outline"
          tone="success"
          title="Your zip is ready"
          message={`${formatCount(exportedCount, 'paddle')} in ${fileName}`}
        />
      ) : (
        <EmptyState
          icon="map-marker-off-outline"
          tone="warning"
          title="No routes to export"
          message="A GPX file needs a route, and none of your paddles has one."
        />
      )}
      {omittedSessions.length > 0 && (
        <Section title="Left out" detail={formatCount(omittedSessions.length, 'paddle')}>
          <ListGroup>
            {omittedSessions.map(({ session, reason }) => (
              <ListItem
                key={session.id}
                icon={PADDLE_TYPE_ICONS[session.type]}
                tone="warning"
                title={formatSessionStart(session)}
                subtitle={OMISSION_LABELS[reason]}
                onPress={() => router.navigate(`/session/${session.id}`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
