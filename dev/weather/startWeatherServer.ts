import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { parseISO } from 'date-fns/parseISO';
import { createServer, type Server } from 'node:http';
import { z } from 'zod';

import { isoDateSchema } from '../../src/domain/recordSchemas';
import { LOOPBACK_HOST, WEATHER_BASE_URL, WEATHER_PORT } from '../emulators/emulatorConfig';

const querySchema = z.object({
  latitude: z.coerce.number(),
  longitude: z.coerce.number(),
  timezone: z.string(),
  start_date: isoDateSchema,
  end_date: isoDateSchema,
});

/** Returns the WMO code: 0 to 3 for clear to overcast, 61 for rain, 73 for snow. */
function getWeatherCode(precipProb: number, maxTemp: number): number {
  if (precipProb < 60) return Math.floor(precipProb / 15);
  return maxTemp > 3 ? 61 : 73;
}

/** Plausible for the time of year, and constant for one `day` and `latitude`. */
function generateDay(day: Date, latitude: number) {
  const dayOfYear = getDayOfYear(day);
  const precipProb = ((dayOfYear * 7 + Math.round(latitude * 100)) % 18) * 5;
  const seasonalTemp = 15 - 11 * Math.cos((2 * Math.PI * (dayOfYear - 15)) / 365);
  const maxTemp = Number((seasonalTemp - precipProb / 12).toFixed(1));
  return { date: formatISO(day, { representation: 'date' }), maxTemp, precipProb };
}

function createForecastBody({ start_date, end_date, ...location }: z.infer<typeof querySchema>) {
  const interval = { start: parseISO(start_date), end: parseISO(end_date) };
  const days = eachDayOfInterval(interval).map((day) => generateDay(day, location.latitude));
  return {
    ...location,
    daily_units: {
      time: 'iso8601',
      temperature_2m_max: '°C',
      precipitation_probability_max: '%',
      weather_code: 'wmo code',
    },
    daily: {
      time: days.map((day) => day.date),
      temperature_2m_max: days.map((day) => day.maxTemp),
      precipitation_probability_max: days.map((day) => day.precipProb),
      weather_code: days.map((day) => getWeatherCode(day.precipProb, day.maxTemp)),
    },
  };
}

/** Serves `/v1/forecast` in Open-Meteo's format, and the number of those requests at `/request-count`. */
export function startWeatherServer(): Server {
  let requestCount = 0;

  function routeRequest({ pathname, searchParams }: URL): [status: number, body: unknown] {
    if (pathname === '/request-count') return [200, requestCount];
    if (pathname !== '/v1/forecast') return [404, { error: true, reason: 'Not Found' }];
    requestCount += 1;
    const query = querySchema.safeParse(Object.fromEntries(searchParams));
    return query.success
      ? [200, createForecastBody(query.data)]
      : [400, { error: true, reason: z.prettifyError(query.error) }];
  }

  return createServer((request, response) => {
    const [status, body] = routeRequest(new URL(request.url ?? '/', WEATHER_BASE_URL));
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(WEATHER_PORT, LOOPBACK_HOST);
}
