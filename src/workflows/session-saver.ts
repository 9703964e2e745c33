import {
  buildSession,
  MIN_ROUTE_POINT_COUNT,
  type SessionInput,
} from '@/domain/session/build-session';
import type { Session, Wind } from '@/domain/session/session';

import type { WorkflowContext } from './workflow';

export interface WindLookup {
  /** Returns the wind during `session` from a fresh cached forecast. It makes no request. */
  findSessionWind(session: Session): Wind | null;
}

/** Saves what this phone or its watch recorded. Pulled and imported sessions bypass it. */
export class SessionSaver {
  constructor(
    private readonly context: WorkflowContext,
    private readonly windLookup: WindLookup,
  ) {}

  /**
   * Stores the session with its upload and health work already queued in the same record, so
   * that a crash cannot separate them. Returns false when its id is already stored.
   */
  saveRecordedSession(input: SessionInput): Promise<boolean> {
    const { session, chunks } = buildSession(input);
    const { autoUpload, networkConnected, healthEnabled } =
      this.context.settingsStore.getSettings();
    const needsUpload =
      autoUpload && networkConnected && session.pointCount >= MIN_ROUTE_POINT_COUNT;
    return this.context.sessionStore.addSession({
      session: {
        ...session,
        wind: this.windLookup.findSessionWind(session),
        uploadState: needsUpload ? 'pending' : 'none',
        healthPending: healthEnabled && !session.healthSaved,
      },
      chunks,
    });
  }
}
