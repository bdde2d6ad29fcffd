import type { Page } from '@playwright/test';

import { LOOPBACK_HOST } from '../../dev/emulators/emulatorConfig';
import type { Forecast } from '../../src/domain/forecast';
import { addCalendarDays } from '../../src/domain/isoDate';
import { expect, openApp, test } from './support/fixtures';
import { setOnlineState } from './support/onlineState';
import { planTrip } from './support/trips';

const LAUNCH_PARAMETERS = { scenario: 'single', emulatorHost: LOOPBACK_HOST };
const FORECAST_URL = '**/forecast';

/** For dates and values that the emulated server, which runs on the real clock, cannot supply. */
function stubForecast(page: Page, result: Forecast) {
  return page.route(FORECAST_URL, (route) => route.fulfill({ json: { result } }));
}

async function openTrip(page: Page, destination: string) {
  await page.getByTestId('trip-row').filter({ hasText: destination }).click();
  return page.getByTestId('trip-detail-screen').last();
}

test('acceptance check 6: a trip in 3 days shows its forecast, and offline the cached values for 6 hours', async ({
  page,
}) => {
  const today = new Date().toISOString().slice(0, 10);
  await openApp(page, '/trips', { ...LAUNCH_PARAMETERS, now: `${today}T09:00:00Z` });
  await planTrip(page, { destination: 'Bergeralm', date: addCalendarDays(today, 3) });
  const details = await openTrip(page, 'Bergeralm');
  const values = details.getByTestId(/^forecast-(max-temp|precip-prob|fetched-at)$/);
  await expect(values).toHaveText([/^−?\d+\s°C$/, /^\d+\s%$/, /^As of .*\d\d:\d\d$/]);
  const [maxTemp, precipProb, fetchedAt] = await values.allTextContents();

  // The restart proves that the values come from storage rather than from memory.
  await page.route(FORECAST_URL, (route) => route.abort());
  await page.clock.setSystemTime(`${today}T14:50:00Z`);
  await page.reload();
  await expect(values).toHaveText([maxTemp, precipProb, fetchedAt]);
  await setOnlineState(page, false);
  await expect(values).toHaveText([maxTemp, precipProb, fetchedAt.replace('As', 'Offline, as')]);
  await expect(details.getByRole('link', { name: /Open-Meteo/ })).toBeVisible();

  await page.clock.fastForward('20:00');
  await expect(details.getByText('Forecast not yet available')).toBeVisible();
  await page.unroute(FORECAST_URL);
  await setOnlineState(page, true);
  await expect(details.getByTestId('forecast-max-temp')).toHaveText(maxTemp);
});

test('fault case 7: at 23:30 before the DST change, only the trip in 7 days has a forecast', async ({
  page,
}) => {
  await stubForecast(page, { maxTemp: -0.4, precipProb: 0, weatherCode: 0 });
  await openApp(page, '/trips', { ...LAUNCH_PARAMETERS, now: '2027-03-27T23:30:00+01:00' });
  await planTrip(page, { destination: 'Bergeralm', date: '2027-04-03' });
  await planTrip(page, { destination: 'Axamer Lizum', date: '2027-04-04' });

  const details = await openTrip(page, 'Bergeralm');
  await expect(details.getByTestId('forecast-max-temp')).toHaveText('0 °C');
  await expect(details.getByText('Sunny at the valley station')).toBeVisible();
  await details.getByTestId('header-back').click();
  await openTrip(page, 'Axamer Lizum');
  await expect(details.getByTestId('forecast-status')).toContainText(
    /Forecast not yet available.*28 Mar/,
  );
});

test('a failed request can be retried while the device reports offline, and a missing value is not shown as 0', async ({
  page,
}) => {
  await page.route(FORECAST_URL, (route) => route.abort());
  await openApp(page, '/trips', { ...LAUNCH_PARAMETERS, scenario: 'demo' });
  await expect(page.getByText('The weather service cannot be reached.')).toBeVisible();
  await setOnlineState(page, false);
  await stubForecast(page, { maxTemp: null, precipProb: 35, weatherCode: null });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('forecast-max-temp')).toHaveText('n/a');
  await expect(page.getByTestId('forecast-precip-prob')).toHaveText('35 %');
});
