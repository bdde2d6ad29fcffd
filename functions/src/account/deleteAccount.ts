import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { getAccountReferences } from './getAccountReferences';

/** Deletes the data before the Auth user, so that the user can repeat an interrupted call. */
export async function deleteAccount(firestore: Firestore, auth: Auth, uid: string): Promise<null> {
  const { counter, records, photos, entitlement, purchases } = getAccountReferences(firestore, uid);
  // The marker replaces the counter and fails every commit until the Auth user is deleted.
  await counter.set({ isDeleting: true });
  const boundPurchases = await purchases.where('uid', '==', uid).get();
  await Promise.all([
    firestore.recursiveDelete(records),
    firestore.recursiveDelete(photos),
    entitlement.delete(),
    ...boundPurchases.docs.map((purchase) => purchase.ref.delete()),
  ]);
  await auth.deleteUser(uid);
  await counter.delete();
  return null;
}
