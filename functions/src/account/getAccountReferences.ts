import type { Firestore } from 'firebase-admin/firestore';

/** Every Firestore location that holds data of the user `uid`. */
export function getAccountReferences(firestore: Firestore, uid: string) {
  const counter = firestore.collection('users').doc(uid);
  return {
    counter,
    records: counter.collection('records'),
    photos: counter.collection('photos'),
    entitlement: firestore.collection('entitlements').doc(uid),
    /** Shared by all users; each document names its `uid`. */
    purchases: firestore.collection('purchases'),
  };
}
