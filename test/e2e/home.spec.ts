import { expect, openApp, test } from './support/fixtures';

test('Home shows the household total and one row per profile', async ({ page }) => {
  await openApp(page, '/', { scenario: 'family' });
  await expect(page.getByTestId('home-saved-total')).toHaveText('€0');
  await expect(page.getByTestId('home-break-even-status')).toHaveText('€1,888 to go');
  await expect(page.getByTestId('home-profile-row')).toHaveCount(4);
});
