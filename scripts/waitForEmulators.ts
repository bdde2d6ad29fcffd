import { inMemoryPersistence, signInAnonymously } from 'firebase/auth';
import { type FunctionsError, httpsCallable } from 'firebase/functions';
import pRetry from 'p-retry';

import { connectToEmulators } from '../dev/emulators/connectToEmulators';
import { LOOPBACK_HOST } from '../dev/emulators/emulatorConfig';
import { getUtcDate } from '../functions/src/forecast/getUtcDate';
import { SCHEMA_VERSION } from '../src/domain/records';
import type { CallableName, CallableRequest } from '../src/domain/server/protocol';

const RETRY_OPTIONS = { retries: 360, factor: 1, minTimeout: 500 };
const PULL_REQUEST = { schemaVersion: SCHEMA_VERSION, cursor: 0 };

/** A callable's first request starts its process and Firestore client, which can outlast the app's timeout. */
const WARM_UP_REQUESTS: { [Name in CallableName]: CallableRequest<Name> } = {
  syncPush: {
    ...PULL_REQUEST,
    records: [{ kind: 'visit', id: 'visit', updatedAt: 1, isDeleted: true }],
  },
  syncPull: PULL_REQUEST,
  uploadPhoto: { photoId: 'photo', jpegBase64: '/9j/' },
  downloadPhoto: { photoId: 'photo' },
  verifyPurchase: { receipt: 'invalid' },
  getEntitlement: {},
  forecast: { lat: 45, lng: 6, date: getUtcDate(0) },
  deleteAccount: {},
};

async function waitForEmulators(): Promise<void> {
  const { auth, functions } = connectToEmulators(LOOPBACK_HOST, inMemoryPersistence);
  await pRetry(() => signInAnonymously(auth), RETRY_OPTIONS);
  for (const [name, request] of Object.entries(WARM_UP_REQUESTS)) {
    const callable = httpsCallable(functions, name);
    // The emulator also listens when no function loaded; only a handler's refusal has `details`.
    const sendRequest = () =>
      callable(request).catch((error: FunctionsError) => {
        if (!error.details) throw error;
      });
    await pRetry(sendRequest, RETRY_OPTIONS);
  }
}

void waitForEmulators();
