import { splitIntoBatches } from '@/domain/batches';
import { buildSession } from '@/domain/session/build-session';
import { applySessionEdit } from '@/domain/session/edit-session';
import { MAX_PAGE_ENTRY_COUNT } from '@/domain/sync/protocol';
import type { AppRuntime } from '@/workflows/app-runtime';

import type { FakeServices } from '../fakes/fake-services';
import { createSampleHistory } from '../sample-data/sample-history';
import { createSampleSessionInput } from '../sample-data/sample-session';
import { TEST_USER } from '../sample-data/test-login';

/** Outside the seeds of the sample history, so that the ids differ. */
const DAMAGED_SESSION_SEED = 1_000_000;

/** Puts sample sessions in the fake cloud, as if another phone of the current account had. */
export function addCloudSessions(
  { sessionStore }: AppRuntime,
  { clock, cloudSync }: FakeServices,
  sessionCount: number,
): void {
  const ownerUid = sessionStore.state.getState().ownerUid ?? TEST_USER.uid;
  const allEntries = createSampleHistory(clock.getTime(), sessionCount).map(
    ({ session, chunks }) => ({ record: session, chunks }),
  );
  for (const entries of splitIntoBatches(allEntries, MAX_PAGE_ENTRY_COUNT)) {
    cloudSync.server.pushSessions({ ownerUid, entries });
  }
}

/** Edits the newest session here and, a moment later, in the fake cloud. */
export async function createConflict(
  { account, sessionStore, sync }: AppRuntime,
  { clock, cloudSync }: FakeServices,
): Promise<void> {
  const ownerUid = account.getSignedInUid();
  const session = sessionStore.state.getState().sessions.at(0);
  if (ownerUid === null || !session) throw new Error('ownerUid is null or no session is stored');
  const localEdit = { notes: 'Saw an otter by the boathouse. New paddle feels great.' };
  const localSession = applySessionEdit(session, localEdit, clock.getTime());
  const record = applySessionEdit(
    localSession,
    { notes: 'Easy recovery paddle.' },
    clock.getTime(),
  );
  const chunks = await sessionStore.readChunks(session);
  await sessionStore.updateSession(session.id, () => localSession);
  cloudSync.server.pushSessions({ ownerUid, entries: [{ record, chunks }] });
  await sync.syncSessions();
}

/** Stores a session with truncated chunks, which the server refuses. */
export async function addDamagedSession({ services, sessionStore }: AppRuntime): Promise<void> {
  const { session, chunks } = buildSession(
    createSampleSessionInput({
      seed: DAMAGED_SESSION_SEED,
      type: 'kayak',
      source: 'phone',
      routeKind: 'river',
      startTime: services.clock.getTime() - 3_600_000,
      durationSec: 1800,
    }),
  );
  await sessionStore.addSession({ session, chunks: chunks.map((chunk) => chunk.slice(0, -1)) });
}
