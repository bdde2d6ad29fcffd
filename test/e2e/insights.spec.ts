import { LOOPBACK_HOST } from '../../dev/emulators/emulatorConfig';
import { catalog } from '../../src/data/catalog';
import { expect, openApp, test } from './support/fixtures';

test('the projection and the season comparison explain themselves on tap', async ({ page }) => {
  await openApp(page, '/', { scenario: 'demo' });
  await expect(page.getByTestId('home-projection')).toHaveText('About 4 more outings like yours');
  await page.getByTestId('home-projection').click();
  await expect(page.getByTestId('dialog')).toContainText(
    'The remaining €447, divided by your average winter visit',
  );
  await page.getByTestId('dialog-cancel').click();

  await page.getByTestId('tab-Statistics').click();
  await expect(page.getByTestId('statistics-projected-break-even')).toHaveText('1 Feb – 12 Feb');
  await expect(page.getByTestId('statistics-projected-total')).toHaveText('€3,760 – €5,310');
  await expect(page.getByTestId('statistics-legend').first()).toContainText(
    'ProjectionLast season',
  );
  await expect(page.getByTestId('statistics-comparison')).toHaveText('€94 less');
  await page.getByTestId('statistics-comparison').click();
  await expect(page.getByTestId('dialog')).toContainText(
    '€1,441 saved by 7 Jan 2027, against €1,535 by 7 Jan 2026.',
  );
});

test('a weekend suggestion becomes a trip on Saturday without a forecast', async ({ page }) => {
  await openApp(page, '/', { scenario: 'demo' });
  await page.getByRole('radio', { name: 'Weekend' }).click();
  const cards = page.getByTestId('suggestion-card');
  await expect(cards).toHaveCount(3);
  // 2 × €59 + 2 × €35.40
  await expect(cards.first()).toContainText(
    /Nordkette.*Not visited this season.*Saves €188\.80 for 4/,
  );
  await cards.first().getByRole('button', { name: 'Plan trip' }).click();
  await expect(page).toHaveURL(/trips\/new\?destinationId=nordkette&date=2027-01-09/);
});

test('suggestions follow the forecast for the region’s centre and never send the position', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 47.3071, longitude: 11.0722 });
  const requests: unknown[] = [];
  await page.route('**/forecast', (route) => {
    const { data } = route.request().postDataJSON() as { data: { date: string } };
    requests.push(data);
    const result =
      data.date === '2027-01-07'
        ? { maxTemp: 5, precipProb: 90, weatherCode: 63 }
        : { maxTemp: 2, precipProb: 0, weatherCode: 0 };
    return route.fulfill({ json: { result } });
  });
  await openApp(page, '/', { scenario: 'demo', emulatorHost: LOOPBACK_HOST });
  const cards = page.getByTestId('suggestion-card');
  await expect(cards.filter({ hasText: 'Indoors on a wet day' })).toHaveCount(3);
  await expect(page.getByTestId('suggestions')).toContainText(/\d\skm.*Open-Meteo/);

  await page.getByRole('radio', { name: 'Weekend' }).click();
  await expect.poll(() => requests).toContainEqual({ ...catalog.regionCenter, date: '2027-01-09' });
  await expect(page.getByTestId('suggestions')).toContainText('Open-Meteo');
  await expect(cards.filter({ hasNotText: 'Indoors' })).toHaveCount(3);
  expect(requests).toContainEqual({ ...catalog.regionCenter, date: '2027-01-07' });
  expect(JSON.stringify(requests)).not.toMatch(/47\.3|11\.07/);
});

test('the hint before the end of winter leads to the unused entries and can be dismissed', async ({
  page,
}) => {
  await openApp(page, '/', { scenario: 'demo', now: '2027-03-10T10:00:00+01:00' });
  const hint = page.getByTestId('unused-entries-hint');
  // 2 × 3 × (€85 + €51 + €83 + €51)
  await expect(hint).toContainText('24 entries worth €1,620');
  await hint.getByRole('button', { name: 'Show entries' }).click();
  await page.getByRole('radio', { name: 'Anna' }).click();
  await expect(page.getByTestId('unused-entry').first()).toContainText(
    'Ski ArlbergAnna: 3 left (€255)',
  );
  await page.getByTestId('header-back').click();
  await hint.getByRole('button', { name: 'Close' }).click();
  await expect(hint).toHaveCount(0);
});

test('the renewal check applies a new ticket type, a new price and an exclusion', async ({
  page,
}) => {
  await openApp(page, '/', { scenario: 'demo' });
  await openApp(page, '/', { now: '2027-10-05T10:00:00+02:00' });
  await page.getByTestId('renewal-hint').getByTestId('renewal-open').click();
  const household = page.getByTestId('renewal-household');
  await expect(household).toHaveText('Single tickets would be €447 cheaper');
  await page.getByRole('switch', { name: 'Axamer Lizum' }).click();
  await expect(household).toHaveText('Single tickets would be €1,089 cheaper');

  const claraRow = page.getByTestId('renewal-profile').filter({ hasText: 'Clara' });
  // €300.30 − 3 × €40 − €155
  await expect(claraRow).toContainText('Pays off by €25.30');
  await claraRow.getByRole('button').click();
  await page.getByRole('combobox').selectOption('youth');
  await page.getByTestId('tariff-youth-family-presale').click();
  await page.getByTestId('renewal-pass-save').click();
  await expect(claraRow).toContainText(/Youth.*cheaper.*at the new fares · pass\s€389/);

  await openApp(page, '/season/season-2026/review');
  await expect(claraRow).toContainText('Youth');
});

test('without visits each insight shows its empty state', async ({ page }) => {
  await openApp(page, '/', { scenario: 'family' });
  await expect(page.getByTestId('home-projection')).toHaveText('Too few visits for an estimate');
  await page.getByTestId('tab-Statistics').click();
  await expect(page.getByRole('heading', { name: 'No visits yet' })).toBeVisible();
  await expect(page.getByTestId('statistics-coverage')).toContainText(
    '0 of 74 destinations visited',
  );
  await page.getByTestId('renewal-open').click();
  await expect(page.getByTestId('renewal-screen')).toContainText('No visits yet');

  await openApp(page, '/entries', { seasonId: 'unknown', now: '2027-09-30T10:00:00+02:00' });
  await expect(page.getByRole('heading', { name: 'No entries left' })).toBeVisible();
  await page.getByTestId('header-back').click();
  await page.getByRole('radio', { name: 'Weekend' }).click();
  await expect(page.getByTestId('suggestions')).toContainText('No destination fits this day.');
});

test('the renewal check shows no result while every pass price is 0', async ({ page }) => {
  await openApp(page, '/renewal', { scenario: 'family', visitCount: 1 });
  const rows = page.getByTestId('renewal-profile');
  await expect(rows).toHaveCount(4);
  for (const row of await rows.all()) {
    await row.getByRole('button').click();
    await page.getByTestId('pass-price').fill('0');
    await page.getByTestId('renewal-pass-save').click();
    await expect(row).toContainText(/pass\s€0/);
  }
  await expect(page.getByText('Enter the pass price to see the result')).toBeVisible();
  await expect(page.getByTestId('renewal-screen')).not.toContainText('Pays off');
});
