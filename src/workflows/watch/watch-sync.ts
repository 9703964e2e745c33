import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { parseWatchFile, type WatchFileFault } from '@/domain/watch/watch-file';
import { encodeWatchSettings } from '@/domain/watch/watch-settings';
import type { FileType } from '@/services/file-sharing/file-sharing';
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe';
import type { WatchLink, WatchStatus } from '@/services/watch-link/watch-link';

import { coalesceRuns } from '../coalesce-runs';
import type { SessionSaver } from '../session-saver';
import type { BackgroundWorkflow, WorkflowContext } from '../workflow';

const JSON_FILE_TYPE: FileType = { mimeType: 'application/json', uti: 'public.json' };

/** A file that stays in the inbox and on the watch, because its session is not stored. */
export interface FailedWatchFile {
  sessionId: string;
  fault: WatchFileFault | 'saveFailed';
}

export interface WatchState {
  status: WatchStatus;
  /** True when a call to the link failed in the latest sync. */
  hasLinkError: boolean;
  failedFiles: readonly FailedWatchFile[];
}

/** Stores the sessions that the watch sends, and keeps the watch's settings current. */
export class WatchSync implements BackgroundWorkflow {
  readonly state = createStore<WatchState>(() => ({
    status: 'unknown',
    hasLinkError: false,
    failedFiles: [],
  }));
  private readonly syncMutex = new Mutex();
  private readonly link: WatchLink;
  private readonly enqueueSync = coalesceRuns(this.syncMutex, () => this.runSync());

  constructor(
    private readonly context: WorkflowContext,
    private readonly sessionSaver: SessionSaver,
  ) {
    this.link = context.services.watchLink;
  }

  startWorkflow(): Unsubscribe {
    const { services, settingsStore } = this.context;
    const requestSync = (): void => void this.syncWatch();
    const subscriptions = [
      this.link.addListener(requestSync),
      services.appLifecycle.addListener((isForeground) => {
        if (isForeground) requestSync();
      }),
      settingsStore.state.subscribe(({ settings }, previous) => {
        if (encodeWatchSettings(settings) !== encodeWatchSettings(previous.settings)) requestSync();
      }),
    ];
    requestSync();
    return combineSubscriptions(subscriptions);
  }

  /** Every step is idempotent, so the next call repeats whatever fails. Never rejects. */
  syncWatch(): Promise<void> {
    return this.enqueueSync();
  }

  /** Opens the share sheet with an inbox file, so that its data can be recovered elsewhere. */
  async shareInboxFile(sessionId: string): Promise<void> {
    const file = this.context.services.fileSharing.createFile(`${sessionId}.json`, JSON_FILE_TYPE);
    file.appendContent(await this.link.readInboxFile(sessionId));
    await file.openShareSheet();
  }

  private async runSync(): Promise<void> {
    const results = await Promise.allSettled([
      this.refreshStatus(),
      this.link.sendSettings(encodeWatchSettings(this.context.settingsStore.getSettings())),
      this.importInbox(),
    ]);
    this.state.setState({ hasLinkError: results.some(({ status }) => status === 'rejected') });
  }

  private async refreshStatus(): Promise<void> {
    this.state.setState({ status: await this.link.getStatus() });
  }

  private async importInbox(): Promise<void> {
    const storedIds: string[] = [];
    const failedFiles: FailedWatchFile[] = [];
    for (const sessionId of await this.link.listInboxSessionIds()) {
      const fault = await this.importFile(sessionId).catch(() => 'saveFailed' as const);
      if (fault) failedFiles.push({ sessionId, fault });
      else storedIds.push(sessionId);
    }
    this.state.setState({ failedFiles });
    await Promise.all(storedIds.map((sessionId) => this.link.acknowledgeSession(sessionId)));
  }

  /** Returns null once the session or its tombstone is in storage. */
  private async importFile(sessionId: string): Promise<WatchFileFault | null> {
    if (this.context.sessionStore.state.getState().records.has(sessionId)) return null;
    const result = parseWatchFile(await this.link.readInboxFile(sessionId), sessionId);
    if ('fault' in result) return result.fault;
    await this.sessionSaver.saveRecordedSession(result.input);
    return null;
  }
}
