import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { CloudError } from '@/services/cloud-functions/cloud-functions';
import type { CloudSync } from '@/services/cloud-sync/cloud-sync';
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe';

import type { AccountManager } from '../account/account-manager';
import { coalesceRuns } from '../coalesce-runs';
import type { BackgroundWorkflow, WorkflowContext } from '../workflow';
import { pullChanges } from './pull-changes';
import { pushChanges, type RefusedSession } from './push-changes';
import { SyncCheckpoint } from './sync-checkpoint';
import { hasNewQueuedChange, listQueuedRecords } from './sync-queue';
import type { SyncProgress, SyncRun } from './sync-run';

/** Changes in quick succession share one push. */
const CHANGE_DEBOUNCE_MS = 1000;
const RETRY_DELAY_MS = 60_000;

export type SyncFailure = 'unreachable' | 'unauthenticated' | 'server' | 'storage';

export interface SyncEngineState {
  isSyncing: boolean;
  progress: SyncProgress | null;
  /** Why the last sync ended early. */
  failure: SyncFailure | null;
  refusedSessions: readonly RefusedSession[];
  lastSyncTime: number | null;
}

const INITIAL_STATE: SyncEngineState = {
  isSyncing: false,
  progress: null,
  failure: null,
  refusedSessions: [],
  lastSyncTime: null,
};

function classifyError(error: unknown): SyncFailure {
  // A sync uses only the cloud and local storage.
  if (!(error instanceof CloudError)) return 'storage';
  if (error.code === 'unreachable') return 'unreachable';
  return error.code === 'unauthenticated' ? 'unauthenticated' : 'server';
}

function isTransientFailure(failure: SyncFailure | null): boolean {
  return failure === 'unreachable' || failure === 'server';
}

/** Decides when to sync, and runs one sync at a time: a push of the queue, then a pull. */
export class SyncEngine implements BackgroundWorkflow {
  readonly state = createStore<SyncEngineState>(() => INITIAL_STATE);
  private readonly syncMutex = new Mutex();
  private readonly enqueueSync = coalesceRuns(this.syncMutex, () => this.runSync());
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;

  constructor(
    private readonly context: WorkflowContext,
    private readonly account: AccountManager,
  ) {}

  startWorkflow(): Unsubscribe {
    const { services, sessionStore } = this.context;
    this.isStarted = true;
    const unsubscribe = combineSubscriptions([
      // At launch, this fires when Firebase confirms the stored sign-in.
      this.account.state.subscribe(({ user }, { user: previousUser }) => {
        this.state.setState(user?.uid === previousUser?.uid ? { failure: null } : INITIAL_STATE);
        void this.syncSessions();
      }),
      sessionStore.state.subscribe((state, previousState) => {
        if (hasNewQueuedChange(state, previousState)) this.scheduleSync(CHANGE_DEBOUNCE_MS);
      }),
      services.appLifecycle.addListener((isForeground) => {
        // The system suspends a background app before the debounce timer fires.
        const hasQueue = listQueuedRecords(sessionStore.state.getState()).length > 0;
        if (isForeground || hasQueue) void this.syncSessions();
      }),
      services.connectivity.addListener((isOnline) => {
        if (isOnline) void this.syncSessions();
      }),
    ]);
    return () => {
      this.isStarted = false;
      clearTimeout(this.timer);
      unsubscribe();
    };
  }

  /** Resolves when a sync that started after this call has ended. `state` reports a failure. */
  syncSessions(): Promise<void> {
    return this.enqueueSync();
  }

  /** Pulls every session again, which replaces local copies that are unreadable. */
  async restoreSessions(): Promise<void> {
    await this.syncMutex.runExclusive(async () => {
      const uid = this.getActiveUid();
      if (uid === null) return;
      const checkpoint = await SyncCheckpoint.loadCheckpoint(this.context.services.storage, uid);
      await checkpoint.savePage(0, []);
    });
    await this.syncSessions();
  }

  private getActiveUid(): string | null {
    return this.isStarted ? this.account.getSignedInUid() : null;
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.getActiveUid() === null) return;
    this.timer = setTimeout(() => void this.syncSessions(), delayMs);
  }

  /** Ignores the result of a sync whose account has signed out. */
  private publishState(uid: string, changes: Partial<SyncEngineState>): void {
    if (this.getActiveUid() === uid) this.state.setState(changes);
  }

  private async runSync(): Promise<void> {
    const { appLifecycle, cloudSync } = this.context.services;
    const uid = this.getActiveUid();
    if (uid === null || !cloudSync) return;
    clearTimeout(this.timer);
    this.publishState(uid, { isSyncing: true });
    const failure = await this.exchangeChanges(uid, cloudSync).then(() => null, classifyError);
    this.publishState(uid, { isSyncing: false, progress: null, failure });

    if (isTransientFailure(failure) && appLifecycle.isForeground())
      this.scheduleSync(RETRY_DELAY_MS);
  }

  private async exchangeChanges(uid: string, cloudSync: CloudSync): Promise<void> {
    const { services, sessionStore } = this.context;
    const checkpoint = await SyncCheckpoint.loadCheckpoint(services.storage, uid);
    this.publishState(uid, { lastSyncTime: checkpoint.getValue().lastSyncTime });
    if (!services.connectivity.isOnline()) return;

    const run: SyncRun = {
      uid,
      cloudSync,
      sessionStore,
      checkpoint,
      throwIfCancelled: () => {
        if (this.getActiveUid() !== uid) throw new Error(`The sync for uid ${uid} was cancelled`);
      },
      reportProgress: (progress) => this.publishState(uid, { progress }),
    };
    try {
      this.publishState(uid, { refusedSessions: await pushChanges(run), progress: null });
    } catch (error) {
      // A push that keeps timing out on a slow uplink must not block changes from other devices.
      if (isTransientFailure(classifyError(error))) await pullChanges(run);
      throw error;
    }
    await pullChanges(run);
    const lastSyncTime = services.clock.getTime();
    await checkpoint.saveLastSyncTime(lastSyncTime);
    this.publishState(uid, { lastSyncTime });
  }
}
