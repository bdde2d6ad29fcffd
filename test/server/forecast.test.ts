import { WEATHER_BASE_URL } from '../../dev/emulators/emulatorConfig';
import {
  fetchDailyForecasts,
  type ForecastQuery,
} from '../../functions/src/forecast/fetchDailyForecasts';
import { getForecast } from '../../functions/src/forecast/getForecast';
import { getUtcDate } from '../../functions/src/forecast/getUtcDate';
import { MAX_DAILY_PROVIDER_CALL_COUNT } from '../../functions/src/forecast/loadCachedForecasts';
import { callFunction } from '../../src/services/firebase/callFunction';
import { firestore } from './support/adminFirestore';
import { createSignedOutClient } from './support/clients';

jest.mock('firebase-functions/logger');

const COMPLETE_FORECAST = {
  maxTemp: expect.any(Number),
  precipProb: expect.any(Number),
  weatherCode: expect.any(Number),
};
const client = createSignedOutClient();
const request = { lat: 47.1951, lng: 11.3021, date: getUtcDate(3) };
const requests = Array.from({ length: 50 }, (_, index) => ({
  ...request,
  date: getUtcDate(index % 8),
}));
const cacheEntry = firestore.doc('forecastCache/47.20_11.30');

function createProviderSpy() {
  return jest.fn((query: ForecastQuery) =>
    fetchDailyForecasts({ baseUrl: WEATHER_BASE_URL }, query),
  );
}

async function readProviderRequestCount(): Promise<number> {
  return (await fetch(`${WEATHER_BASE_URL}/request-count`)).json();
}

afterEach(async () => {
  for (const name of ['forecastCache', 'forecastUsage'])
    await firestore.recursiveDelete(firestore.collection(name));
});
afterAll(() => firestore.terminate());

test('50 signed-out requests across eight dates cause one provider call', async () => {
  const previousCount = await readProviderRequestCount();
  for (const dateRequest of requests)
    expect(await callFunction(client, 'forecast', dateRequest)).toEqual(COMPLETE_FORECAST);
  expect(await readProviderRequestCount()).toBe(previousCount + 1);
});

test('50 concurrent requests cause one provider call', async () => {
  const provider = createProviderSpy();
  const forecasts = await Promise.all(
    requests.map((dateRequest) => getForecast(firestore, provider, dateRequest)),
  );
  expect(forecasts).toEqual(Array(50).fill(COMPLETE_FORECAST));
  expect(provider).toHaveBeenCalledTimes(1);
});

test.each([
  ['locationOutOfRange', { lat: 52.52, lng: 13.4 }],
  ['locationOutOfRange', { lat: 47.5, lng: 19.04 }],
  ['dateOutOfRange', { date: getUtcDate(10) }],
  ['dateOutOfRange', { date: getUtcDate(-2) }],
  ['invalidRequest', { date: 'tomorrow' }],
])('forecast fails with %s for %j, without a provider call', async (reason, overrides) => {
  const previousCount = await readProviderRequestCount();
  await expect(
    callFunction(client, 'forecast', { ...request, ...overrides }),
  ).rejects.toMatchObject({ reason });
  expect(await readProviderRequestCount()).toBe(previousCount);
});

test.each([
  ['entry', {}],
  ['lease', null],
])('an expired %s causes a provider call', async (_name, forecastsByDate) => {
  await cacheEntry.set({ forecastsByDate, expiresAt: new Date(Date.now() - 1) });
  expect(await getForecast(firestore, createProviderSpy(), request)).toEqual(COMPLETE_FORECAST);
});

test('null values reach the client as null', async () => {
  const forecast = { maxTemp: null, precipProb: null, weatherCode: null };
  await getForecast(
    firestore,
    async () => ({ forecastsByDate: { [request.date]: forecast } }),
    request,
  );
  expect(await callFunction(client, 'forecast', request)).toEqual(forecast);
});

test.each([
  [400, 60],
  [429, 1],
  ['TimeoutError', 1],
])(
  'provider failure %s suspends calls for the location for %i min',
  async (failure, expectedMinutes) => {
    const provider = jest.fn(async () => ({ failure }));
    for (const dateRequest of requests.slice(0, 3))
      await expect(getForecast(firestore, provider, dateRequest)).rejects.toMatchObject({
        reason: 'forecastUnavailable',
      });

    expect(provider).toHaveBeenCalledTimes(1);
    const expiresAtMs = (await cacheEntry.get()).get('expiresAt').toMillis();
    expect(Math.ceil((expiresAtMs - Date.now()) / 60_000)).toBe(expectedMinutes);
  },
);

test('at the daily limit, cached locations are served and others are refused', async () => {
  await firestore
    .doc(`forecastUsage/${getUtcDate(0)}`)
    .set({ callCount: MAX_DAILY_PROVIDER_CALL_COUNT - 1 });
  const provider = createProviderSpy();
  const forecast = await getForecast(firestore, provider, request);

  await expect(getForecast(firestore, provider, { ...request, lat: 47 })).rejects.toMatchObject({
    reason: 'forecastLimitReached',
  });
  expect(await getForecast(firestore, provider, { ...request, lat: 47.204 })).toEqual(forecast);
  expect(provider).toHaveBeenCalledTimes(1);
});
