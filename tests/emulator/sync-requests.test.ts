import { createFirebaseFunctions } from '@/services/cloud-functions/firebase-functions-adapter';
import { createCloudSync } from '@/services/cloud-sync/cloud-sync-adapter';
import { createShortSession } from '@tests/support/sync-devices';
import { createFlag } from '@tests/support/test-data';

import { createEmulatorClient, createSignedInClient } from './emulator-client';
import { readDocumentTree, writeDocuments } from './server-documents';

let cloudSync;
let ownerUid;

beforeEach(async () => {
  const client = await createSignedInClient();
  cloudSync = connectCloudSync(client);
  ownerUid = client.uid;
});

function connectCloudSync(client) {
  return createCloudSync(createFirebaseFunctions(client));
}

function createEntry(recordOverrides = {}) {
  const { session, chunks } = createShortSession();
  return { record: { ...session, ...recordOverrides }, chunks };
}

/** Returns a valid entry of `chunkCount` million characters. */
function createLargeEntry(chunkCount) {
  const { record, chunks } = createEntry({ chunkCount });
  return { record, chunks: Array(chunkCount).fill(chunks[0].padEnd(1_000_000)) };
}

async function pullIds() {
  const { entries } = await cloudSync.pullSessions({ ownerUid, since: 0 });
  return entries.map(({ record }) => record.id);
}

describe.each([
  ['pushSessions', { entries: [createEntry()] }],
  ['pullSessions', { since: 0 }],
])('%s for the owner’s uid', (functionName, fields) => {
  it('refuses a signed-out client', async () => {
    const call = connectCloudSync(createEmulatorClient())[functionName]({ ownerUid, ...fields });

    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('refuses another user', async () => {
    const otherCloudSync = connectCloudSync(await createSignedInClient());

    const call = otherCloudSync[functionName]({ ownerUid, ...fields });

    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('pushSessions', () => {
  it.each([
    ['no entries field', () => undefined, /entries/],
    ['51 entries', () => Array.from({ length: 51 }, () => createEntry()), /50/],
    ['a repeated id', () => Array(2).fill(createEntry()), /more than once/],
    ['10 MB in two sessions', () => [createLargeEntry(5), createLargeEntry(5)], /limit of 9000000/],
  ])('rejects a request with %s', async (_, createEntries, messagePattern) => {
    const call = cloudSync.pushSessions({ ownerUid, entries: createEntries() });

    await expect(call).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringMatching(messagePattern),
    });
  });

  it.each([
    ['invalid', () => createEntry({ distanceM: -1 })],
    ['tooLarge', () => createLargeEntry(10)],
  ])('refuses one session as %s and stores the next', async (reason, createRefusedEntry) => {
    const entries = [createRefusedEntry(), createEntry()];

    const { refusals } = await cloudSync.pushSessions({ ownerUid, entries });

    expect(refusals).toMatchObject([{ entryIndex: 0, reason }]);
    expect(await pullIds()).toEqual([entries[1].record.id]);
  });

  it('stores no role or entitlement from any level of a request', async () => {
    const claims = { role: 'admin', entitlements: { premium: true } };
    const entry = createEntry({ ...claims, flags: [{ ...createFlag(1, 2), ...claims }] });

    await cloudSync.pushSessions({ ownerUid, entries: [{ ...entry, ...claims }], ...claims });

    const storedText = JSON.stringify(await readDocumentTree(`users/${ownerUid}`));
    expect(storedText).toContain(entry.record.id);
    expect(storedText).not.toMatch(/"role"|"entitlements"/);
  });

  it('keeps a field that the server wrote to the user document', async () => {
    const path = `users/${ownerUid}`;
    await writeDocuments({ [path]: { role: 'support' } });

    await cloudSync.pushSessions({ ownerUid, entries: [createEntry()] });

    expect((await readDocumentTree(path))[path].role).toBe('support');
  });

  it('gives concurrent pushes distinct change times', async () => {
    const responses = await Promise.all(
      [createEntry(), createEntry()].map((entry) =>
        cloudSync.pushSessions({ ownerUid, entries: [entry] }),
      ),
    );

    const [earlier, later] = responses.sort(
      (first, second) => first.lastChangedAt - second.lastChangedAt,
    );
    expect(later.previousChangedAt).toBe(earlier.lastChangedAt);
  });
});

describe('pullSessions', () => {
  it.each([-1, 'yesterday', null])('rejects a since of %p', async (since) => {
    await expect(cloudSync.pullSessions({ ownerUid, since })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  it('ends a page by size', async () => {
    await cloudSync.pushSessions({ ownerUid, entries: [createLargeEntry(1), createLargeEntry(1)] });

    const page = await cloudSync.pullSessions({ ownerUid, since: 0 });

    expect([page.entries.length, page.remainingCount]).toEqual([1, 1]);
  });

  it.each([
    ['summary', '', { changedAt: 1, record: 'corrupt' }],
    ['chunk', '/chunks/0', { gzip: Buffer.from('corrupt') }],
  ])('skips a session with a corrupt %s and returns the next', async (_, pathSuffix, data) => {
    const entries = [createEntry(), createEntry()];
    await cloudSync.pushSessions({ ownerUid, entries });

    await writeDocuments({
      [`users/${ownerUid}/sessions/${entries[0].record.id}${pathSuffix}`]: data,
    });

    expect(await pullIds()).toEqual([entries[1].record.id]);
  });
});
