rules_version = '2';

// Clients write only through the callables: a direct write would bypass validation and the sequence
// number. Paths without a match (purchases, forecastCache, forecastUsage) are closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /users/{uid} {
      allow get: if isOwner(uid);

      match /records/{recordKey} {
        allow read: if isOwner(uid);
      }

      match /photos/{photoId} {
        allow read: if isOwner(uid);
      }
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
