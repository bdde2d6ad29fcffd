import { createFakeReceiptVerifier } from '../../../dev/fakes/createFakeReceiptVerifier';
import { downloadPhoto, uploadPhoto } from '../../../functions/src/photos/photoTransfer';
import { verifyPurchase } from '../../../functions/src/purchases/verifyPurchase';
import { syncRecords } from '../../../functions/src/sync/syncRecords';
import { createRandomId } from '../../../src/domain/recordIds';
import { SCHEMA_VERSION } from '../../../src/domain/records';
import type {
  CallableName,
  CallableRequest,
  CallServer,
} from '../../../src/domain/server/protocol';
import { createMemoryAccountStore } from '../../server/support/createMemoryAccountStore';

export interface TestAccount {
  uid: string;
  callServer: CallServer;
}

const cloneAsJson = (value: unknown) => JSON.parse(JSON.stringify(value));

/** One account on the server's real handlers, with documents in memory. */
export function createMemoryAccount(): TestAccount {
  const store = createMemoryAccountStore();
  const handlers: { [Name in CallableName]?: (request: CallableRequest<Name>) => unknown } = {
    syncPush: (request) => syncRecords(store, request),
    syncPull: (request) => syncRecords(store, { ...request, records: [] }),
    uploadPhoto: (request) => uploadPhoto(store, request),
    downloadPhoto: (request) => downloadPhoto(store, request),
    verifyPurchase: ({ receipt }) => verifyPurchase(store, createFakeReceiptVerifier(), receipt),
  };
  return {
    uid: createRandomId(),
    callServer: async (name, request) => cloneAsJson(await handlers[name]!(cloneAsJson(request))),
  };
}

/** Returns the first page of the account's records. */
export async function listServerRecords({ callServer }: TestAccount) {
  return (await callServer('syncPull', { schemaVersion: SCHEMA_VERSION, cursor: 0 })).records;
}
