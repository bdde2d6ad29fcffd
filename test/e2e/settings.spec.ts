import { expect, openApp, test } from './support/fixtures';

test('acceptance check 11: switching from German to English changes all labels without a restart', async ({
  page,
}) => {
  await openApp(page, '/', { scenario: 'single', language: 'de' });
  await expect(page.getByTestId('home-break-even-status')).toHaveText('Noch € 500');
  let loadCount = 0;
  page.on('load', () => (loadCount += 1));

  await page.getByRole('button', { name: 'Einstellungen' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(page.getByText('Gipfelplus is independent of the pass issuer')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByTestId('home-break-even-status')).toHaveText('€500 to go');
  await expect(page.getByRole('tab')).toContainText([
    'Home',
    'Visits',
    'Explore',
    'Trips',
    'Statistics',
  ]);
  expect(loadCount).toBe(0);
});

test('help opens on the linked topic and searches the answers', async ({ page }) => {
  await openApp(page, '/help', { scenario: 'single', topic: 'roi' });
  await expect(page.getByTestId('help-article').first()).toContainText('divided by the pass price');
  await page.getByTestId('help-search').fill('glacier');
  await expect(page.getByTestId('help-article')).toHaveText([/Where do the fares come from/]);
});
