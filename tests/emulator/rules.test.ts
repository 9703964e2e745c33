import { randomUUID } from 'node:crypto';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { PROJECT_ID } from './emulator-client';
import { writeDocuments } from './server-documents';

const OWNER_UID = randomUUID();
const DOCUMENT_PATHS = {
  users: `users/${OWNER_UID}`,
  sessions: `users/${OWNER_UID}/sessions/session`,
  chunks: `users/${OWNER_UID}/sessions/session/chunks/0`,
  fitnessConnections: `fitnessConnections/${OWNER_UID}`,
  'a subcollection of fitnessConnections': `fitnessConnections/${OWNER_UID}/uploads/1`,
  weatherCache: `weatherCache/${OWNER_UID}`,
  weatherQuota: `weatherQuota/${OWNER_UID}`,
  'an unlisted roles collection': `roles/${OWNER_UID}`,
  'an unlisted entitlements collection': `users/${OWNER_UID}/entitlements/premium`,
};
const COLLECTION_NAMES = Object.keys(DOCUMENT_PATHS);
const OWNER_READABLE_NAMES = ['sessions', 'chunks'];

let environment;

// The emulator has loaded firestore.rules through firebase.json. emulator-client deletes the apps.
beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
  await writeDocuments(
    Object.fromEntries(Object.values(DOCUMENT_PATHS).map((path) => [path, { value: 1 }])),
  );
});

function connectFirestore(uid) {
  const context = uid
    ? environment.authenticatedContext(uid)
    : environment.unauthenticatedContext();
  return context.firestore();
}

function expectDenial(request) {
  return expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}

describe('the owner’s own data', () => {
  it.each(OWNER_READABLE_NAMES)('is readable in %s', async (name) => {
    const reference = connectFirestore(OWNER_UID).doc(DOCUMENT_PATHS[name]);

    expect((await reference.get()).data()).toEqual({ value: 1 });
    expect((await reference.parent.get()).size).toBe(1);
  });
});

describe.each([
  ['the owner', OWNER_UID, COLLECTION_NAMES.filter((name) => !OWNER_READABLE_NAMES.includes(name))],
  ['another user', randomUUID(), COLLECTION_NAMES],
  ['a signed-out client', null, COLLECTION_NAMES],
])('%s', (_, uid, unreadableNames) => {
  let firestore;

  beforeAll(() => {
    firestore = connectFirestore(uid);
  });

  it.each(unreadableNames)('cannot get or list %s', async (name) => {
    const reference = firestore.doc(DOCUMENT_PATHS[name]);

    await expectDenial(reference.get());
    await expectDenial(reference.parent.get());
  });

  it.each(COLLECTION_NAMES)('cannot create, update or delete in %s', async (name) => {
    const reference = firestore.doc(DOCUMENT_PATHS[name]);

    await expectDenial(reference.parent.add({ role: 'admin' }));
    await expectDenial(reference.update({ role: 'admin' }));
    await expectDenial(reference.delete());
  });

  it.each(OWNER_READABLE_NAMES)('cannot query %s across users', async (name) => {
    await expectDenial(firestore.collectionGroup(name).get());
  });
});
