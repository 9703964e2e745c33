import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ArchiveExporter, type ExportState } from '@/workflows/transfer/archive-exporter';

import { useRuntime } from './use-runtime';

interface ArchiveExport extends ExportState {
  startExport: () => void;
  cancelExport: () => void;
}

/** Owns one exporter for the life of the screen. Leaving the screen cancels its export. */
export function useArchiveExporter(): ArchiveExport {
  const runtime = useRuntime();
  const [exporter] = useState(() => new ArchiveExporter(runtime));
  useEffect(() => () => exporter.cancelExport(), [exporter]);
  return {
    ...useStore(exporter.state),
    startExport: () => void exporter.exportSessions(),
    cancelExport: () => exporter.cancelExport(),
  };
}
