import { createStore } from 'zustand/vanilla';

import type { PaddleType } from '@/domain/session/session';
import type { PickedFile } from '@/services/file-picker/file-picker';

import type { WorkflowContext } from '../workflow';
import { importGpxFile, type ImportOutcome } from './import-gpx-file';

export type ImportResult = ImportOutcome & { fileName: string };

export interface ImportState {
  /** The size of the latest batch. It is running while `results` is shorter. */
  fileCount: number;
  results: readonly ImportResult[];
  currentFileName: string;
  /** How much of the current file is parsed, from 0 to 1. */
  parsedFraction: number;
  /** Set while the batch waits for the type of the files that name none. Null skips them. */
  submitPaddleType: ((type: PaddleType | null) => void) | null;
}

const INITIAL_STATE: ImportState = {
  fileCount: 0,
  results: [],
  currentFileName: '',
  parsedFraction: 0,
  submitPaddleType: null,
};

/** Imports a batch of GPX files, one at a time. A file that fails does not stop the others. */
export class GpxImporter {
  readonly state = createStore<ImportState>(() => INITIAL_STATE);
  private abortController = new AbortController();

  constructor(private readonly context: WorkflowContext) {}

  /** Opens the file picker. Dismissing it keeps the results of the previous batch. */
  async importPickedFiles(): Promise<void> {
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const files = await this.context.services.filePicker.pickFiles();
    if (files.length > 0) await this.importBatch(files, signal);
    for (const file of files) file.deleteCopy();
  }

  /** Stops at the next step. Sessions that are already stored stay. */
  cancelImport(): void {
    this.abortController.abort();
    this.state.getState().submitPaddleType?.(null);
  }

  private async importBatch(files: readonly PickedFile[], signal: AbortSignal): Promise<void> {
    let batchType: Promise<PaddleType | null> | undefined;
    this.state.setState({ ...INITIAL_STATE, fileCount: files.length });

    for (const file of files) {
      if (signal.aborted) break;
      this.state.setState({ currentFileName: file.name });
      const outcome = await importGpxFile(this.context, file, {
        signal,
        requestPaddleType: () => (batchType ??= this.promptForPaddleType()),
        onProgress: (parsedFraction) => this.state.setState({ parsedFraction }),
      });
      this.appendResults([{ ...outcome, fileName: file.name }]);
    }

    const remainingFiles = files.slice(this.state.getState().results.length);
    this.appendResults(remainingFiles.map(({ name }) => ({ status: 'cancelled', fileName: name })));
  }

  private async promptForPaddleType(): Promise<PaddleType | null> {
    const type = await new Promise<PaddleType | null>((resolve) =>
      this.state.setState({ submitPaddleType: resolve }),
    );
    this.state.setState({ submitPaddleType: null });
    return type;
  }

  private appendResults(newResults: readonly ImportResult[]): void {
    this.state.setState(({ results }) => ({
      results: [...results, ...newResults],
      parsedFraction: 0,
    }));
  }
}
