import { validateEntries } from '@/domain/sync/entry-validation';
import { countPageEntries, MAX_PAGE_ENTRY_COUNT, measureEntry } from '@/domain/sync/protocol';
import type {
  PullRequest,
  PullResponse,
  PushRequest,
  PushResponse,
  ServerRecord,
  SessionEntry,
} from '@/domain/sync/protocol';
import { planPush } from '@/domain/sync/server-merge';
import type { Clock } from '@/services/clock/clock';

interface UserData {
  records: Map<string, ServerRecord & SessionEntry>;
  lastChangedAt: number;
}

/** The sync functions' validation, merge and paging, on memory in place of Firestore. */
export class FakeSyncServer {
  private readonly dataByUid = new Map<string, UserData>();

  constructor(private readonly clock: Clock) {}

  getUserData(uid: string): UserData {
    const data = this.dataByUid.get(uid) ?? { records: new Map(), lastChangedAt: 0 };
    this.dataByUid.set(uid, data);
    return data;
  }

  pushSessions(request: PushRequest): PushResponse {
    const data = this.getUserData(request.ownerUid);
    const previousChangedAt = data.lastChangedAt;
    const { entries, refusals } = validateEntries(request.entries);
    const { merged, writes, lastChangedAt } = planPush(entries, data, this.clock.getTime());
    for (const { record, changedAt, chunks } of writes) {
      const storedChunks = data.records.get(record.id)?.chunks ?? [];
      data.records.set(record.id, { record, changedAt, chunks: chunks ?? storedChunks });
    }
    data.lastChangedAt = lastChangedAt;
    return { merged, refusals, previousChangedAt, lastChangedAt };
  }

  pullSessions({ ownerUid, since }: PullRequest): PullResponse {
    const changes = [...this.getUserData(ownerUid).records.values()]
      .filter(({ changedAt }) => changedAt > since)
      .sort((first, second) => first.changedAt - second.changedAt);
    const entrySizes = changes.slice(0, MAX_PAGE_ENTRY_COUNT).map(measureEntry);
    const page = changes.slice(0, countPageEntries(entrySizes));
    return {
      entries: page.map(({ record, chunks }) => ({ record, chunks })),
      nextSince: page.at(-1)?.changedAt ?? since,
      remainingCount: changes.length - page.length,
    };
  }
}
