import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { GpxImporter, type ImportState } from '@/workflows/transfer/gpx-importer';

import { useAsyncAction } from './use-async-action';
import { useRuntime } from './use-runtime';

interface GpxImport extends ImportState {
  /** True from the press until the batch ends, including while the picker copies the files. */
  isBusy: boolean;
  chooseFiles: () => void;
  cancelImport: () => void;
}

/** Owns one importer for the life of the screen. Leaving the screen cancels its batch. */
export function useGpxImporter(): GpxImport {
  const runtime = useRuntime();
  const [importer] = useState(() => new GpxImporter(runtime));
  useEffect(() => () => importer.cancelImport(), [importer]);
  const [chooseFiles, isBusy] = useAsyncAction(
    () => importer.importPickedFiles(),
    'Those files couldn’t be opened. Save them to your phone and try again.',
  );
  return {
    ...useStore(importer.state),
    isBusy,
    chooseFiles,
    cancelImport: () => importer.cancelImport(),
  };
}
