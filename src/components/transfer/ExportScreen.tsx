import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack, NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { formatCount } from '@/domain/units';
import { useArchiveExporter } from '@/hooks/use-archive-exporter';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useSessions } from '@/hooks/use-sessions';

import { ExportIntroduction } from './ExportIntroduction';
import { ExportResult, ShareArchiveButton } from './ExportResult';
import { TransferProgress } from './TransferProgress';

function ExportLayout(props: { footer: ReactNode; children: ReactNode }): ReactNode {
  return <ScrollScreen header={<NavigationHeader title="Export all" />} {...props} />;
}

export function ExportScreen(): ReactNode {
  const sessions = useSessions();
  const { isShort } = useCompactLayout();
  const { startExport, cancelExport, ...state } = useArchiveExporter();
  const doneButton = <Button variant="secondary" label="Done" onPress={navigateBack} />;

  if (state.status === 'running') {
    return (
      <ExportLayout footer={<Button variant="secondary" label="Cancel" onPress={cancelExport} />}>
        {!isShort && (
          <EmptyState
            icon="folder-zip-outline"
            title="Packing your paddles"
            message="A long history can take a few minutes."
          />
        )}
        <TransferProgress
          label="Exporting"
          completedCount={state.exportedCount + state.omittedSessions.length}
          totalCount={state.sessionCount}
          fileName={state.fileName}
        />
      </ExportLayout>
    );
  }
  if (state.status === 'finished') {
    return (
      <ExportLayout
        footer={state.archive ? <ShareArchiveButton archive={state.archive} /> : doneButton}
      >
        <ExportResult {...state} />
      </ExportLayout>
    );
  }
  if (state.status === 'failed') {
    return (
      <ExportLayout footer={<Button label="Try again" onPress={startExport} />}>
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title="Export didn’t finish"
          message="Your paddles are safe. Free up some space on your phone and try again."
        />
      </ExportLayout>
    );
  }
  if (sessions.length === 0) {
    return (
      <ExportLayout footer={doneButton}>
        <EmptyState
          icon="tray-arrow-up"
          title="Nothing to export yet"
          message="Record or import a paddle, then come back to take a copy."
        />
      </ExportLayout>
    );
  }
  const exportLabel = `Export ${formatCount(sessions.length, 'paddle')}`;
  return (
    <ExportLayout footer={<Button label={exportLabel} onPress={startExport} />}>
      <ExportIntroduction />
    </ExportLayout>
  );
}
