import { expect, openApp, test } from './support/fixtures';

test('a use of a bundled discount can be removed and restored, and stays out of the savings', async ({
  page,
}) => {
  await openApp(page, '/discounts', { scenario: 'family' });
  await page.getByTestId('discount-search').fill('cinema');
  await expect(page.getByTestId('discount-row')).toContainText(/−20\s%Metropol Kino/);
  await page.getByTestId('discount-row').click();
  await page.getByTestId('discount-record-use').click();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await page.getByTestId('discount-use-amount').fill('2,60');
  await page.getByTestId('discount-use-save').click();
  await expect(page.getByTestId('discount-use-row')).toHaveCount(2);
  await page.getByTestId('discount-use-remove').first().click();
  await expect(page.getByTestId('discount-use-row')).toHaveCount(1);
  await page.getByTestId('toast-action').click();
  await expect(page.getByTestId('discount-use-row')).toHaveCount(2);

  await page.goto('/discounts');
  await expect(page.getByTestId('discount-total')).toHaveText('€5.20');
  await expect(page.getByTestId('discount-row').first()).toContainText('Used 2×');

  // The filtered list becomes empty and gains a row again while the detail screen covers it.
  await page.getByRole('radio', { name: 'Used' }).click();
  await page.getByTestId('discount-row').click();
  for (const expectedUseCount of [1, 0]) {
    await page.getByTestId('discount-use-remove').first().click();
    await expect(page.getByTestId('discount-use-row')).toHaveCount(expectedUseCount);
  }
  await page.getByTestId('toast-action').click();
  await expect(page.getByTestId('discount-use-row')).toHaveCount(1);
  await page.getByTestId('header-back').click();
  await expect(page.getByTestId('discount-row')).toContainText('Used 1×');
  await expect(page.getByTestId('discount-row')).toBeInViewport();

  await page.getByTestId('tab-Home').click();
  await expect(page.getByTestId('home-saved-total')).toHaveText('€0');
});

test('the limit of a custom discount warns per profile, and the extra use is marked', async ({
  page,
}) => {
  await openApp(page, '/discounts/new', { scenario: 'family' });
  await page.getByTestId('discount-title').fill('Kletterhalle');
  await page.getByTestId('discount-limit').fill('1');
  await page.getByLabel('Discount in %').fill('150');
  await page.getByTestId('discount-save').click();
  await expect(page.getByText('from 1 to 100')).toBeVisible();
  await page.getByRole('radio', { name: 'Amount' }).click();
  await page.getByLabel('Discount in euros').fill('3,50');
  await page.getByTestId('discount-destination').click();
  await page.getByTestId('destination-row').filter({ hasText: 'Audioversum' }).click();
  await page.getByTestId('discount-save').click();
  await expect(page.getByText('−€3.50')).toBeVisible();

  await page.getByTestId('discount-record-use').click();
  await expect(page.getByTestId('discount-use-amount')).toHaveValue('3.50');
  await expect(page.getByTestId('discount-limit-warning')).toHaveCount(0);
  await page.getByTestId('discount-use-save').click();
  await page.getByTestId('discount-record-use').click();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await expect(page.getByTestId('discount-limit-warning')).toContainText('reached for Anna.');
  await page.getByTestId('discount-use-save').click();
  await expect(page.getByTestId('discount-use-row')).toHaveCount(3);
  await expect(
    page.getByTestId('discount-use-row').filter({ hasText: 'Over the limit' }),
  ).toContainText('Anna');

  await page.getByRole('button', { name: 'Audioversum' }).click();
  await expect(page.getByTestId('destination-detail').getByTestId('discount-row')).toContainText(
    'Kletterhalle',
  );
});
