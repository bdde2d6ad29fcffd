import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { CallableOptions } from 'firebase-functions/https';

import { authenticateUser } from './account/authenticateUser';
import { createFirestoreAccountStore } from './account/createFirestoreAccountStore';
import { deleteAccount } from './account/deleteAccount';
import { defineCallable } from './defineCallable';
import { fetchDailyForecasts, type WeatherConfig } from './forecast/fetchDailyForecasts';
import { getForecast } from './forecast/getForecast';
import { downloadPhoto, uploadPhoto } from './photos/photoTransfer';
import type { ReceiptVerifier } from './purchases/ReceiptVerifier';
import { verifyPurchase } from './purchases/verifyPurchase';
import { syncRecords } from './sync/syncRecords';

interface ServerDependencies {
  /** With null, `verifyPurchase` refuses every receipt. */
  receiptVerifier: ReceiptVerifier | null;
  /** Called per request, because parameter values are unavailable during deployment. */
  getWeatherConfig: () => WeatherConfig;
  weatherSecrets: CallableOptions['secrets'];
}

export function createFunctions({
  receiptVerifier,
  getWeatherConfig,
  weatherSecrets,
}: ServerDependencies) {
  const app = initializeApp();
  const auth = getAuth(app);
  const firestore = getFirestore(app);

  async function openAccountStore(idToken: string | undefined) {
    const verifyUser = () => authenticateUser(auth, idToken);
    return createFirestoreAccountStore(firestore, await verifyUser(), verifyUser);
  }

  return {
    syncPush: defineCallable('syncPush', async (request, idToken) =>
      syncRecords(await openAccountStore(idToken), request),
    ),
    syncPull: defineCallable('syncPull', async (request, idToken) =>
      syncRecords(await openAccountStore(idToken), { ...request, records: [] }),
    ),
    uploadPhoto: defineCallable('uploadPhoto', async (request, idToken) =>
      uploadPhoto(await openAccountStore(idToken), request),
    ),
    downloadPhoto: defineCallable('downloadPhoto', async (request, idToken) =>
      downloadPhoto(await openAccountStore(idToken), request),
    ),
    verifyPurchase: defineCallable('verifyPurchase', async ({ receipt }, idToken) =>
      verifyPurchase(await openAccountStore(idToken), receiptVerifier, receipt),
    ),
    getEntitlement: defineCallable('getEntitlement', async (_request, idToken) =>
      (await openAccountStore(idToken)).readEntitlement(),
    ),
    deleteAccount: defineCallable(
      'deleteAccount',
      async (_request, idToken) =>
        deleteAccount(firestore, auth, await authenticateUser(auth, idToken)),
      { maxInstances: 2, timeoutSeconds: 540 },
    ),
    forecast: defineCallable(
      'forecast',
      (request) =>
        getForecast(firestore, (query) => fetchDailyForecasts(getWeatherConfig(), query), request),
      { maxInstances: 3, secrets: weatherSecrets },
    ),
  };
}
