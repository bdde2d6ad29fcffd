import AxeBuilder from '@axe-core/playwright';

import { expect, openApp, test } from './support/fixtures';

test('Pro statistics follow the selected profile and season', async ({ page }) => {
  await openApp(page, '/statistics', { scenario: 'demo' });
  await expect(page.getByTestId('statistics-saved-total')).toHaveText('€1,441');
  // (1,441 − 1,888) / 1,888; the discounts are not included.
  await expect(page.getByTestId('statistics-roi')).toHaveText('−23.7 %');
  await expect(page.getByTestId('statistics-discounts')).toHaveText('€27.20');
  await expect(page.getByTestId('statistics-category')).toHaveCount(4);
  // 3 × (2 × €67 + 2 × €40)
  await expect(page.getByTestId('statistics-destination').first()).toContainText(
    'Axamer Lizum€642',
  );
  await expect(page.getByTestId('statistics-profile-roi')).toHaveCount(4);
  await expect(page.getByTestId('statistics-monthly-chart')).toHaveAccessibleName(
    'October 2026: 4 visits, November 2026: 4 visits, December 2026: 5 visits, January 2027: 1 visit',
  );
  const { violations } = await new AxeBuilder({ page })
    .include('[data-testid="statistics-screen"]')
    .analyze();
  expect(violations).toEqual([]);

  await page.getByRole('radio', { name: 'Clara' }).click();
  await expect(page.getByTestId('statistics-roi')).toHaveText('+93.7 %');
  await expect(page.getByTestId('statistics-discounts')).toHaveText('€2.60');
  await expect(page.getByTestId('statistics-cumulative-chart')).toHaveAccessibleName(
    'Line chart: €300.30 saved by 7 Jan 2027. Paid off on 1 Dec 2026.',
  );

  await page.getByRole('radio', { name: 'Season 2025/26' }).click();
  await expect(page.getByTestId('statistics-cumulative-chart')).toHaveAccessibleName(
    /by 30 Sept? 2026/,
  );
  await expect(page.getByTestId('statistics-legend').first()).not.toContainText('Projection');
  await expect(page.getByTestId('renewal-open')).toBeVisible();
  await expect(page.getByTestId('statistics-unused-entries')).toHaveCount(0);
});

test('an unfocused Statistics tab renders a saved visit only when it is focused again', async ({
  page,
}) => {
  await openApp(page, '/statistics', { scenario: 'demo' });
  const chart = page.getByTestId('statistics-cumulative-chart');
  await expect(chart).toBeVisible();
  await page.getByTestId('tab-Home').click();
  await page.getByTestId('home-repeat-visit').first().click();
  await expect(page.getByTestId('home-projection')).toHaveText('About 2 more outings like yours');
  await expect(page.getByTestId('statistics-saved-total')).toHaveText('€1,441');

  await page.getByTestId('tab-Statistics').click();
  // €1,441 + 2 × €67 + 2 × €40
  await expect(page.getByTestId('statistics-saved-total')).toHaveText('€1,655');
  await expect(chart).toHaveAccessibleName(/€1,655 saved/);
});

test('one visit draws both charts and yields no projection or comparison', async ({ page }) => {
  await openApp(page, '/statistics', { scenario: 'family', visitCount: 1 });
  await expect(page.getByTestId('statistics-cumulative-chart')).toBeVisible();
  await expect(page.getByTestId('statistics-monthly-chart')).toHaveAccessibleName(/: 1 visit$/);
  await expect(page.getByTestId('statistics-projection-unavailable')).toBeVisible();
  await expect(page.getByTestId('statistics-comparison')).toContainText(
    'No visits in the previous season',
  );
});

test('the free tier shows the basic figures and locks the charts and the renewal check', async ({
  page,
}) => {
  await openApp(page, '/statistics', { scenario: 'single', visitCount: 5 });
  await expect(page.getByTestId('statistics-visit-count')).toHaveText('5');
  await expect(page.getByTestId('statistics-category').first()).toBeVisible();
  await expect(page.getByTestId('pro-promotion')).toContainText('projection');
  await expect(
    page.getByTestId(/^statistics-(cumulative|monthly|comparison|projected)/),
  ).toHaveCount(0);
  await page.getByTestId('renewal-open').getByTestId('pro-lock').click();
  await expect(page.getByTestId('pro-screen')).toBeVisible();

  await openApp(page, '/renewal');
  await expect(page.getByTestId('renewal-screen').getByTestId('pro-lock')).toBeVisible();
  await expect(page.getByTestId('renewal-household')).toHaveCount(0);
});
