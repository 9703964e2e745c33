import { createStore } from 'zustand/vanilla';

import {
  applyUploadFailure,
  applyUploadSuccess,
  isUploadQueued,
  uploadRequestSchema,
  type UploadResult,
} from '@/domain/fitness-network/upload';
import type { Session } from '@/domain/session/session';
import { CloudError } from '@/services/cloud-functions/cloud-functions';
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe';

import { SessionQueue } from '../session-queue';
import type { BackgroundWorkflow, WorkflowContext } from '../workflow';
import type { NetworkConnection } from './network-connection';

/** The backoff after the first and the second failed attempt. */
const RETRY_DELAYS_MS = [5000, 15_000];
const FIRST_POLL_DELAY_MS = 2000;
const MAX_POLL_DELAY_MS = 60_000;
/** About 10 minutes. Slower processing counts as a failed attempt, and the next one polls again. */
const MAX_POLL_COUNT = 15;
const RECONNECT_DELAY_MS = 60_000;
/** These failures say nothing about the session or the network, so they use no attempt. */
const TRANSIENT_ERROR_CODES = [
  'unreachable',
  'unauthenticated',
  'unavailable',
  'deadline-exceeded',
  'resource-exhausted',
];

/** Uploads each session whose `uploadState` is `pending` or `uploading`. */
export class UploadQueue implements BackgroundWorkflow {
  readonly state = createStore<{ isRateLimited: boolean }>(() => ({ isRateLimited: false }));
  private readonly queue: SessionQueue;
  private readonly pollCounts = new Map<string, number>();
  private rateLimitTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: WorkflowContext,
    private readonly connection: NetworkConnection,
  ) {
    this.queue = new SessionQueue(context, {
      isReady: (session) => this.isReady(session),
      processSession: (session) => this.processSession(session),
    });
  }

  startWorkflow(): Unsubscribe {
    return combineSubscriptions([
      this.context.services.connectivity.addListener(() => this.queue.flushQueue()),
      this.connection.state.subscribe((state, previousState) => {
        if (state.connectedUid !== previousState.connectedUid) this.queue.flushQueue();
      }),
      this.queue.startQueue(),
      () => clearTimeout(this.rateLimitTimer),
    ]);
  }

  /** Serves Upload now and Retry. It changes nothing when the session is queued or uploaded. */
  enqueueSession(sessionId: string): Promise<void> {
    return this.context.sessionStore.updateSession(sessionId, (session) =>
      isUploadQueued(session) || session.remoteActivityId !== null
        ? session
        : { ...session, uploadState: 'pending', uploadAttemptCount: 0 },
    );
  }

  private isReady(session: Session): boolean {
    if (!isUploadQueued(session)) return false;
    const { connectedUid } = this.connection.state.getState();
    return (
      connectedUid !== null &&
      session.ownerUid === connectedUid &&
      this.context.services.connectivity.isOnline() &&
      !this.state.getState().isRateLimited
    );
  }

  private async processSession(session: Session): Promise<number | null> {
    if (session.uploadState === 'pending') await this.setUploadState(session.id, 'uploading');
    let result: UploadResult;
    try {
      result = await this.requestUpload(session);
    } catch (error) {
      if (error instanceof CloudError && TRANSIENT_ERROR_CODES.includes(error.code)) {
        await this.setUploadState(session.id, 'pending');
        throw error;
      }
      result = { status: 'failed' };
    }
    return this.applyResult(session, result);
  }

  /** Asks for the status first: this phone before a crash, or another phone, may have sent it. */
  private async requestUpload(session: Session): Promise<UploadResult> {
    const { sessionStore, services } = this.context;
    const { id, remoteActivityId } = session;
    if (remoteActivityId !== null) return { status: 'uploaded', activityId: remoteActivityId };
    if (!services.fitnessNetwork) return { status: 'notConnected' };
    const result = await services.fitnessNetwork.getUploadStatus(id);
    if (result.status !== 'notStarted') return result;

    const chunks = await sessionStore.readChunks(session);
    // The user may have edited or deleted the session, or changed account, during those calls.
    const currentSession = sessionStore.findSession(id);
    if (!currentSession || !this.isReady(currentSession)) return result;
    const request = uploadRequestSchema.parse({ session: currentSession, chunks });
    return services.fitnessNetwork.uploadSession(request);
  }

  /** Stores `result`, and returns the delay before the session's next step. */
  private async applyResult(session: Session, result: UploadResult): Promise<number | null> {
    switch (result.status) {
      case 'uploaded':
        await this.context.sessionStore.updateSession(session.id, (currentSession) =>
          applyUploadSuccess(currentSession, result.activityId),
        );
        return null;
      case 'processing':
        return this.countPoll(session);
      case 'failed':
        return this.countFailedAttempt(session);
      case 'rateLimited':
        this.pauseUploads(result.retryAfterMs);
        await this.setUploadState(session.id, 'pending');
        return null;
      case 'notConnected':
      case 'notStarted':
        await this.setUploadState(session.id, 'pending');
        await this.connection.refreshConnection();
        return RECONNECT_DELAY_MS;
    }
  }

  private async countPoll(session: Session): Promise<number | null> {
    const pollCount = this.pollCounts.get(session.id) ?? 0;
    if (pollCount >= MAX_POLL_COUNT) return this.countFailedAttempt(session);
    this.pollCounts.set(session.id, pollCount + 1);
    return Math.min(FIRST_POLL_DELAY_MS * 2 ** pollCount, MAX_POLL_DELAY_MS);
  }

  private async countFailedAttempt(session: Session): Promise<number | null> {
    this.pollCounts.delete(session.id);
    await this.updateQueuedSession(session.id, applyUploadFailure);
    return RETRY_DELAYS_MS.at(session.uploadAttemptCount) ?? null;
  }

  private pauseUploads(durationMs: number): void {
    this.state.setState({ isRateLimited: true });
    this.rateLimitTimer = setTimeout(() => {
      this.state.setState({ isRateLimited: false });
      this.queue.flushQueue();
    }, durationMs);
  }

  private setUploadState(sessionId: string, uploadState: 'pending' | 'uploading'): Promise<void> {
    return this.updateQueuedSession(sessionId, (session) => ({ ...session, uploadState }));
  }

  /** Leaves the session unchanged when disconnecting has cancelled its upload. */
  private updateQueuedSession(
    sessionId: string,
    update: (session: Session) => Session,
  ): Promise<void> {
    return this.context.sessionStore.updateSession(sessionId, (session) =>
      isUploadQueued(session) ? update(session) : session,
    );
  }
}
