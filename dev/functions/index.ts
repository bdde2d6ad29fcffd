import { createFunctions } from '../../functions/src/createFunctions';
import { WEATHER_BASE_URL } from '../emulators/emulatorConfig';
import { createFakeReceiptVerifier } from '../fakes/createFakeReceiptVerifier';

export const {
  syncPush,
  syncPull,
  uploadPhoto,
  downloadPhoto,
  verifyPurchase,
  getEntitlement,
  deleteAccount,
  forecast,
} = createFunctions({
  receiptVerifier: createFakeReceiptVerifier(),
  getWeatherConfig: () => ({ baseUrl: WEATHER_BASE_URL }),
  weatherSecrets: [],
});
