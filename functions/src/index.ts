import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';

const weatherBaseUrl = defineString('OPEN_METEO_BASE_URL', {
  description: 'Origin of the Open-Meteo API, such as https://customer-api.open-meteo.com',
});
const weatherApiKey = defineSecret('OPEN_METEO_API_KEY');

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
  receiptVerifier: null,
  getWeatherConfig: () => ({ baseUrl: weatherBaseUrl.value(), apiKey: weatherApiKey.value() }),
  weatherSecrets: [weatherApiKey],
});
