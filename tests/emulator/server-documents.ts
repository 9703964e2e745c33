import { firestore } from '../../functions/src/firebase-admin';

afterAll(() => firestore.terminate());

/** Returns the data of the document at `path` and of every document below it, by path. */
export async function readDocumentTree(path) {
  const reference = firestore.doc(path);
  const snapshot = await reference.get();
  const documents = snapshot.exists ? { [path]: snapshot.data() } : {};
  for (const collection of await reference.listCollections()) {
    for (const child of await collection.listDocuments()) {
      Object.assign(documents, await readDocumentTree(child.path));
    }
  }
  return documents;
}

/** Writes `documents`, which are keyed by path, without the rules. */
export function writeDocuments(documents) {
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(firestore.doc(path), data);
  return batch.commit();
}

/** Searches every root collection for documents that are keyed by `uid` or contain it. */
export async function findDocumentPaths(uid) {
  const paths = new Set();
  for (const collection of await firestore.listCollections()) {
    const ownedDocuments = await readDocumentTree(collection.doc(uid).path);
    for (const path of Object.keys(ownedDocuments)) paths.add(path);
    for (const snapshot of (await collection.get()).docs) {
      if (JSON.stringify([snapshot.id, snapshot.data()]).includes(uid))
        paths.add(snapshot.ref.path);
    }
  }
  return [...paths];
}
