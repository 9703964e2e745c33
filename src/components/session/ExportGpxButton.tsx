import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { formatGpxFileName, writeGpx } from '@/domain/gpx/write-gpx';
import type { SessionSeries } from '@/domain/series/series';
import { MIN_ROUTE_POINT_COUNT } from '@/domain/session/build-session';
import type { Session } from '@/domain/session/session';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { GPX_FILE_TYPE } from '@/services/file-sharing/file-sharing';
import { yieldToEventLoop } from '@/workflows/yield-to-event-loop';

interface ExportGpxButtonProps {
  session: Session;
  /** Absent while the series are loading or unreadable. */
  series?: SessionSeries;
}

export function ExportGpxButton({ session, series }: ExportGpxButtonProps): ReactNode {
  const { fileSharing } = useServices();
  const showToast = useToast();
  const [exportGpx, isExporting] = useAsyncAction(async () => {
    if (!series || series.points.length < MIN_ROUTE_POINT_COUNT) {
      showToast('Not enough route data');
      return;
    }
    // Writing a long track blocks JavaScript, so the busy indicator renders first.
    await yieldToEventLoop();
    const file = fileSharing.createFile(formatGpxFileName(session), GPX_FILE_TYPE);
    file.appendContent(writeGpx(session, series));
    await file.openShareSheet();
  }, 'Couldn’t export this paddle. Check that your phone has free space, then try again.');

  return (
    <Button
      icon="export-variant"
      label="Export GPX"
      disabled={!series}
      isBusy={isExporting}
      onPress={exportGpx}
    />
  );
}
