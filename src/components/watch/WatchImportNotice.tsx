import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { formatCount } from '@/domain/units';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import { useWatchState } from '@/hooks/use-watch-state';
import type { FailedWatchFile } from '@/workflows/watch/watch-sync';

const FAULT_MESSAGES: Record<FailedWatchFile['fault'], string> = {
  saveFailed: 'Free up some space on your phone, then try again.',
  newerVersion: 'Your watch has a newer Wakeline. Update the app on this phone.',
  invalid: 'Wakeline couldn’t read what your watch sent.',
};

/** Reports the watch files that are not in History. Renders nothing when there are none. */
export function WatchImportNotice(): ReactNode {
  const { watch } = useRuntime();
  const { failedFiles } = useWatchState();
  const invalidFiles = failedFiles.filter(({ fault }) => fault === 'invalid');
  const [shareInvalidFiles, isSharing] = useAsyncAction(async () => {
    for (const { sessionId } of invalidFiles) await watch.shareInboxFile(sessionId);
  }, 'The data couldn’t be shared. Try again.');

  if (failedFiles.length === 0) return null;
  const faults = [...new Set(failedFiles.map(({ fault }) => fault))];
  const causes = faults.map((fault) => FAULT_MESSAGES[fault]).join(' ');
  return (
    <NoticeCard
      icon="watch-import"
      title={`${formatCount(failedFiles.length, 'watch paddle')} couldn’t be added`}
      message={`${causes} The data is kept on your watch and on this phone.`}
    >
      {faults.includes('saveFailed') && (
        <Button variant="secondary" label="Try again" onPress={() => void watch.syncWatch()} />
      )}
      {invalidFiles.length > 0 && (
        <Button
          variant="secondary"
          icon="export-variant"
          label="Save a copy"
          isBusy={isSharing}
          onPress={shareInvalidFiles}
        />
      )}
    </NoticeCard>
  );
}
