rules_version = '2';

// Firestore denies whatever no rule allows. No rule allows a write: every document is written by
// Cloud Functions, for the uid of a verified ID token.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /users/{uid}/sessions/{sessionId} {
      allow read: if isOwner(uid);

      match /chunks/{chunkIndex} {
        allow read: if isOwner(uid);
      }
    }
  }
}
