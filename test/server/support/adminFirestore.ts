import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import {
  EMULATOR_PROJECT_ID,
  FIRESTORE_PORT,
  LOOPBACK_HOST,
} from '../../../dev/emulators/emulatorConfig';
import { getAccountReferences } from '../../../functions/src/account/getAccountReferences';

// Without these variables, the Admin SDK contacts Google's servers.
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${FIRESTORE_PORT}`;
process.env.METADATA_SERVER_DETECTION = 'none';

/** The emulator's Firestore, without security rules. */
export const firestore = getFirestore(initializeApp({ projectId: EMULATOR_PROJECT_ID }));

export async function listAccountPaths(uid: string): Promise<string[]> {
  const { counter, entitlement, records, photos, purchases } = getAccountReferences(firestore, uid);
  const queries = [records, photos, purchases.where('uid', '==', uid)];
  const results = await Promise.all(queries.map((query) => query.select().get()));
  return [...(await firestore.getAll(counter, entitlement)), ...results.flatMap(({ docs }) => docs)]
    .filter((document) => document.exists)
    .map((document) => document.ref.path);
}
