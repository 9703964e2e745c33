import type { ReactNode } from 'react';

import { openHistory } from '@/components/session/open-history';
import { Button } from '@/components/ui/Button';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useGpxImporter } from '@/hooks/use-gpx-importer';

import { ImportIntroduction } from './ImportIntroduction';
import { ImportResultsScreen } from './ImportResultsScreen';
import { ImportSummary } from './ImportSummary';
import { PaddleTypeDialog } from './PaddleTypeDialog';
import { TransferProgress } from './TransferProgress';

export function ImportScreen(): ReactNode {
  const { fileCount, results, currentFileName, submitPaddleType, ...importer } = useGpxImporter();
  const header = <NavigationHeader title="Import GPX" />;
  const pickerProps = { isBusy: importer.isBusy, onPress: importer.chooseFiles };

  if (fileCount === 0) {
    const footer = <Button icon="folder-open-outline" label="Choose files" {...pickerProps} />;
    return (
      <ScrollScreen header={header} footer={footer}>
        <ImportIntroduction />
      </ScrollScreen>
    );
  }

  if (results.length < fileCount) {
    const footer = <Button variant="secondary" label="Cancel" onPress={importer.cancelImport} />;
    return (
      <ImportResultsScreen header={header} results={results} footer={footer}>
        <TransferProgress
          label="Importing"
          completedCount={results.length}
          totalCount={fileCount}
          currentFraction={importer.parsedFraction}
          fileName={currentFileName}
        />
        {submitPaddleType && (
          <PaddleTypeDialog
            fileName={currentFileName}
            hasMoreFiles={results.length + 1 < fileCount}
            onSubmit={submitPaddleType}
          />
        )}
      </ImportResultsScreen>
    );
  }

  const footer = results.some((result) => 'session' in result) ? (
    <>
      <Button label="View History" onPress={openHistory} />
      <Button variant="text" label="Choose more files" {...pickerProps} />
    </>
  ) : (
    <Button icon="folder-open-outline" label="Choose other files" {...pickerProps} />
  );
  return (
    <ImportResultsScreen header={header} results={results} footer={footer}>
      <ImportSummary results={results} />
    </ImportResultsScreen>
  );
}
