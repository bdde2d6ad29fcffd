import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { fetchDailyForecasts } from './fetchDailyForecasts';

const QUERY = {
  latitude: '47.20',
  longitude: '11.30',
  startDate: '2027-01-07',
  endDate: '2027-01-08',
};
const BODY = JSON.stringify({
  daily: {
    time: ['2027-01-07', '2027-01-08'],
    temperature_2m_max: [-2.5, null],
    precipitation_probability_max: [0, null],
    weather_code: [71, null],
  },
});

async function fetchFromServer(handleRequest: RequestListener, timeoutMs?: number) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  try {
    return await fetchDailyForecasts({ baseUrl, apiKey: 'key&1', timeoutMs }, QUERY);
  } finally {
    server.close().closeAllConnections();
  }
}

test('the request names the variables, the zone, the date range and the API key', async () => {
  let requestPath = '';
  await fetchFromServer((request, response) => {
    requestPath = request.url ?? '';
    response.end(BODY);
  });

  const url = new URL(requestPath, 'http://127.0.0.1');
  expect(url.pathname).toBe('/v1/forecast');
  expect(Object.fromEntries(url.searchParams)).toEqual({
    latitude: '47.20',
    longitude: '11.30',
    daily: 'temperature_2m_max,precipitation_probability_max,weather_code',
    timezone: 'Europe/Vienna',
    start_date: '2027-01-07',
    end_date: '2027-01-08',
    apikey: 'key&1',
  });
});

test('values are mapped by date, and null stays distinct from 0', async () => {
  expect(await fetchFromServer((_request, response) => response.end(BODY))).toEqual({
    forecastsByDate: {
      '2027-01-07': { maxTemp: -2.5, precipProb: 0, weatherCode: 71 },
      '2027-01-08': { maxTemp: null, precipProb: null, weatherCode: null },
    },
  });
});

test.each([
  ['status 400', 400, '{"error":true,"reason":"Invalid date"}', 400],
  ['status 429', 429, '{"error":true,"reason":"Limit exceeded"}', 429],
  ['truncated JSON', 200, BODY.slice(0, 60), 'SyntaxError'],
  ['trailing error text', 200, `${BODY}Unexpected error while streaming data`, 'SyntaxError'],
  ['no daily values', 200, '{"daily":{"time":[]}}', 'ZodError'],
])('a response with %s fails without a retry', async (_name, status, body, failure) => {
  const handleRequest = jest.fn((_request, response) => response.writeHead(status).end(body));
  expect(await fetchFromServer(handleRequest)).toEqual({ failure });
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test.each<[string, RequestListener]>([
  ['never responds', () => undefined],
  ['never ends the body', (_request, response) => response.write(BODY.slice(0, 60))],
])('a provider that %s causes a timeout', async (_name, handleRequest) => {
  expect(await fetchFromServer(handleRequest, 100)).toEqual({ failure: 'TimeoutError' });
});
