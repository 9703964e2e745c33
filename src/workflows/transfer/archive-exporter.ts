import dayjs from 'dayjs';
import { createStore } from 'zustand/vanilla';

import { formatGpxFileName, writeGpx } from '@/domain/gpx/write-gpx';
import { UnreadableSeriesError } from '@/domain/series/series-codec';
import { MIN_ROUTE_POINT_COUNT } from '@/domain/session/build-session';
import type { Session } from '@/domain/session/session';
import { ZIP_FILE_TYPE, type ShareableFile } from '@/services/file-sharing/file-sharing';

import type { WorkflowContext } from '../workflow';
import { ZipWriter } from './zip-writer';

export interface OmittedSession {
  session: Session;
  reason: 'noRoute' | 'unreadable';
}

export interface ExportState {
  status: 'idle' | 'running' | 'finished' | 'failed';
  sessionCount: number;
  exportedCount: number;
  omittedSessions: readonly OmittedSession[];
  fileName: string;
  /** The finished archive. Null when it would have no entry. */
  archive: ShareableFile | null;
}

const INITIAL_STATE: ExportState = {
  status: 'idle',
  sessionCount: 0,
  exportedCount: 0,
  omittedSessions: [],
  fileName: '',
  archive: null,
};

/** Writes every session in History to one zip of GPX files, one session in memory at a time. */
export class ArchiveExporter {
  readonly state = createStore<ExportState>(() => INITIAL_STATE);
  private abortController = new AbortController();

  constructor(private readonly context: WorkflowContext) {}

  /** Does nothing while an export is running. Never rejects: `state` reports a failure. */
  async exportSessions(): Promise<void> {
    if (this.state.getState().status === 'running') return;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    // Oldest first, so that the suffixes of one day's files follow the order of its paddles.
    const sessions = [...this.context.sessionStore.state.getState().sessions].reverse();
    const date = dayjs(this.context.services.clock.getTime()).format('YYYY-MM-DD');
    const fileName = `wakeline-${date}.zip`;
    this.state.setState({
      ...INITIAL_STATE,
      status: 'running',
      sessionCount: sessions.length,
      fileName,
    });
    try {
      const archive = await this.writeArchive(fileName, sessions, signal);
      const hasEntries = this.state.getState().exportedCount > 0;
      this.state.setState({ status: 'finished', archive: hasEntries ? archive : null });
    } catch {
      this.state.setState({ ...INITIAL_STATE, status: signal.aborted ? 'idle' : 'failed' });
    }
  }

  /** Stops at the next step and deletes the partial archive. */
  cancelExport(): void {
    this.abortController.abort();
  }

  private async writeArchive(
    fileName: string,
    sessions: readonly Session[],
    signal: AbortSignal,
  ): Promise<ShareableFile> {
    const { fileSharing, clock } = this.context.services;
    const file = fileSharing.createFile(fileName, ZIP_FILE_TYPE);
    try {
      const writer = new ZipWriter(file, clock.getTime());
      for (const session of sessions) await this.exportSession(session, writer, signal);
      writer.finishArchive();
      return file;
    } catch (error) {
      file.deleteFile();
      throw error;
    }
  }

  private async exportSession(
    session: Session,
    writer: ZipWriter,
    signal: AbortSignal,
  ): Promise<void> {
    if (session.pointCount < MIN_ROUTE_POINT_COUNT) {
      this.reportOmission({ session, reason: 'noRoute' });
      return;
    }
    try {
      const gpx = writeGpx(session, await this.context.sessionStore.readSeries(session));
      await writer.addEntry(formatGpxFileName(session), gpx, signal);
      this.state.setState(({ exportedCount }) => ({ exportedCount: exportedCount + 1 }));
    } catch (error) {
      if (!(error instanceof UnreadableSeriesError)) throw error;
      this.reportOmission({ session, reason: 'unreadable' });
    }
  }

  private reportOmission(omittedSession: OmittedSession): void {
    this.state.setState(({ omittedSessions }) => ({
      omittedSessions: [...omittedSessions, omittedSession],
    }));
  }
}
