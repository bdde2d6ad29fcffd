import {
  createUserWithEmailAndPassword,
  inMemoryPersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { randomUUID } from 'node:crypto';

import { connectToEmulators } from '../../../dev/emulators/connectToEmulators';
import { LOOPBACK_HOST } from '../../../dev/emulators/emulatorConfig';
import { SCHEMA_VERSION } from '../../../src/domain/records';
import { callFunction } from '../../../src/services/firebase/callFunction';
import type { FirebaseConnection } from '../../../src/services/firebase/FirebaseConnection';

export interface SignedInClient extends FirebaseConnection {
  uid: string;
  email: string;
  password: string;
}

export function createSignedOutClient(): FirebaseConnection {
  return connectToEmulators(LOOPBACK_HOST, inMemoryPersistence, randomUUID());
}

/** Creates a new account, so tests share no data and need not clear the emulators. */
export async function createSignedInClient(): Promise<SignedInClient> {
  const client = createSignedOutClient();
  const [email, password] = [`${randomUUID()}@example.com`, randomUUID()];
  const { user } = await createUserWithEmailAndPassword(client.auth, email, password);
  return { ...client, uid: user.uid, email, password };
}

/** Signs a further device in to the account of `client`. */
export async function createAdditionalClient(client: SignedInClient): Promise<SignedInClient> {
  const connection = createSignedOutClient();
  await signInWithEmailAndPassword(connection.auth, client.email, client.password);
  return { ...client, ...connection };
}

export function pushRecords(client: FirebaseConnection, records: unknown[], cursor = 0) {
  return callFunction(client, 'syncPush', { schemaVersion: SCHEMA_VERSION, cursor, records });
}

export function pullRecords(client: FirebaseConnection, cursor = 0) {
  return callFunction(client, 'syncPull', { schemaVersion: SCHEMA_VERSION, cursor });
}
