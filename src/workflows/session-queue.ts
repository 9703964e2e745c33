import type { Session } from '@/domain/session/session';
import type { Unsubscribe } from '@/services/unsubscribe';

import type { WorkflowContext } from './workflow';

const FIRST_ERROR_DELAY_MS = 10_000;
const MAX_ERROR_DELAY_MS = 15 * 60_000;

interface SessionJob {
  /** True when the session's record holds work that can be done now. */
  isReady: (session: Session) => boolean;
  /** Returns the delay before the session's next step, or null when `isReady` has become false. */
  processSession: (session: Session) => Promise<number | null>;
}

/**
 * Runs a job on one session at a time, oldest first. The session records are the queue, so it
 * survives a restart. A step that throws is repeated with exponential backoff, and a delayed
 * session blocks no other.
 */
export class SessionQueue {
  private readonly delayTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly errorCounts = new Map<string, number>();
  private isStarted = false;
  private isProcessing = false;

  constructor(
    private readonly context: WorkflowContext,
    private readonly job: SessionJob,
  ) {}

  startQueue(): Unsubscribe {
    const { services, sessionStore } = this.context;
    const unsubscribeSessions = sessionStore.state.subscribe(() => void this.processSessions());
    const unsubscribeLifecycle = services.appLifecycle.addListener((isForeground) => {
      if (isForeground) this.flushQueue();
    });
    this.isStarted = true;
    this.flushQueue();
    return () => {
      this.isStarted = false;
      unsubscribeSessions();
      unsubscribeLifecycle();
      this.clearDelays();
    };
  }

  /** Processes every ready session without waiting for its delay. */
  flushQueue(): void {
    this.clearDelays();
    void this.processSessions();
  }

  private async processSessions(): Promise<void> {
    if (this.isProcessing) return;
    this.isProcessing = true;
    for (let session = this.findNextSession(); session; session = this.findNextSession()) {
      const delayMs = await this.runStep(session);
      if (delayMs !== null && this.isStarted) this.delaySession(session.id, delayMs);
    }
    this.isProcessing = false;
  }

  private findNextSession(): Session | undefined {
    if (!this.isStarted) return undefined;
    const { sessions } = this.context.sessionStore.state.getState();
    return sessions.findLast(
      (session) => this.job.isReady(session) && !this.delayTimers.has(session.id),
    );
  }

  private async runStep(session: Session): Promise<number | null> {
    try {
      const delayMs = await this.job.processSession(session);
      this.errorCounts.delete(session.id);
      return delayMs;
    } catch {
      const errorCount = this.errorCounts.get(session.id) ?? 0;
      this.errorCounts.set(session.id, errorCount + 1);
      return Math.min(FIRST_ERROR_DELAY_MS * 2 ** errorCount, MAX_ERROR_DELAY_MS);
    }
  }

  private delaySession(sessionId: string, delayMs: number): void {
    const timer = setTimeout(() => {
      this.delayTimers.delete(sessionId);
      void this.processSessions();
    }, delayMs);
    this.delayTimers.set(sessionId, timer);
  }

  private clearDelays(): void {
    for (const timer of this.delayTimers.values()) clearTimeout(timer);
    this.delayTimers.clear();
  }
}
