import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/fixtures';
import { setOnlineState } from './support/onlineState';

const REGION_CENTER = '47.2687,11.3933';

async function grantLocation(page: Page, latitude: number, longitude: number) {
  await page.context().setGeolocation({ latitude, longitude });
  await page.context().grantPermissions(['geolocation']);
}

test('acceptance check 10: with location denied, the region is centred and the list is alphabetical', async ({
  page,
}) => {
  await openApp(page, '/map', { scenario: 'single', deniedPermissions: 'location' });
  await page.getByTestId('map-locate').click();
  await expect(page.getByText('may not use your location')).toBeVisible();
  await expect(page.getByTestId('map-view')).toHaveAttribute('data-center', REGION_CENTER);
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();

  await page.getByTestId('segment-Destinations').click();
  await page.getByTestId('destination-near-me').click();
  await expect(page.getByTestId('destination-near-me')).not.toBeChecked();
  const expectedNames = ['Alpenbad Wattens', 'Archenstadllift', 'Audioversum', 'Axamer Lizum'];
  for (const [index, name] of expectedNames.entries())
    await expect(page.getByTestId('destination-row').nth(index)).toContainText(name);
});

test('with location allowed, the list is nearest first and a pin leads to a new visit', async ({
  page,
}) => {
  await openApp(page, '/destinations', { scenario: 'family' });
  await expect(page.getByTestId('destination-row').first()).toContainText('Alpenbad Wattens');
  await grantLocation(page, 47.30499, 11.06867);
  await page.getByTestId('destination-near-me').click();
  await expect(page.getByTestId('destination-row').first()).toContainText('Telfer Bad');
  await expect(page.getByTestId('destination-row').nth(1)).toContainText(/Birkenlift9\.0\skm/);

  await page.getByTestId('segment-Map').click();
  await expect(page.getByTestId('map-view')).toHaveAttribute('data-center', '47.30499,11.06867');
  await page.getByTestId('map-view').click();
  const sheet = page.getByTestId('pin-sheet');
  await expect(sheet).toContainText('The sauna is not included.');
  await expect(sheet.getByTestId('fare-row').first()).toContainText('Guide price');
  await expect(sheet.getByText('3 of 3 left')).toHaveCount(4);
  await sheet.getByTestId('destination-add-visit').click();
  await expect(page).toHaveURL(/visits\/new\?destinationId=telfer-bad/);
});

test('a press on a cluster zooms in, and going offline replaces the map with the list', async ({
  page,
}) => {
  await openApp(page, '/map', { scenario: 'single' });
  const map = page.getByTestId('map-view');
  await expect(map).toHaveAttribute('data-zoom', '9');
  await map.click();
  await expect(map).toHaveAttribute('data-zoom', '10');

  await setOnlineState(page, false);
  await expect(page.getByTestId('map-fallback')).toContainText('You are offline');
  await expect(page.getByTestId('destination-row').first()).toContainText('Alpenbad Wattens');
});

test('without WebGL the map falls back to the list', async ({ page }) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (type, options) {
      return type.startsWith('webgl') ? null : getContext.call(this, type, options);
    };
  });
  await openApp(page, '/map', { scenario: 'single' });
  await expect(page.getByTestId('map-fallback')).toContainText('could not be loaded');
  await expect(page.getByTestId('destination-row').first()).toBeVisible();
});

test('a custom destination takes its position from the map or the current location', async ({
  page,
}) => {
  await openApp(page, '/destinations/new', { scenario: 'single' });
  await page.getByRole('button', { name: 'Choose on map' }).click();
  await page.getByTestId('map-view').click();
  await page.getByRole('button', { name: 'Use this position' }).click();
  await expect(page.getByTestId('position-value')).toHaveText(/^47\.26\d+, 11\.39\d+$/);

  await grantLocation(page, 47.0683, 10.9647);
  await page.getByRole('button', { name: 'My location' }).click();
  await expect(page.getByTestId('position-value')).toHaveText('47.06830, 10.96470');
  await page.getByTestId('destination-name').fill('Therme');
  await page.getByTestId('destination-save').click();
  await expect(page.getByTestId('destination-route')).toBeVisible();
});
