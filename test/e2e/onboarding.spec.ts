import { expect, focusAmountField, openApp, test } from './support/fixtures';
import { completeOnboarding, openProfileStep } from './support/onboarding';

test('acceptance check 1: onboarding with Anna, adult, 500 shows €0 saved and €500 to go', async ({
  page,
}) => {
  await openApp(page);
  await completeOnboarding(page, { name: 'Anna', priceText: '500' });
  await expect(page.getByTestId('home-saved-total')).toHaveText('€0');
  await expect(page.getByTestId('home-break-even-status')).toHaveText('€500 to go');

  await page.reload();
  await expect(page.getByTestId('home-season')).toContainText('Season 2026/27');
  await page.getByTestId('home-profiles').click();
  await expect(page.getByTestId('profile-row')).toContainText('AnnaAdult · €500');
});

test('fault case 5: a pass price of 6,50 typed in English is not rewritten and saves 650 cents', async ({
  page,
}) => {
  await openApp(page);
  await openProfileStep(page);
  const priceField = page.getByTestId('pass-price');
  await page.getByTestId('onboarding-profile-continue').click();
  await expect(page.getByRole('alert')).toHaveText(['Please fill this in.', 'Enter an amount.']);

  await page.getByTestId('profile-name').fill('Anna');
  await focusAmountField(priceField);
  await priceField.pressSequentially('6,');
  await expect(priceField).toHaveValue('6,');
  await priceField.pressSequentially('50');
  await page.getByTestId('onboarding-profile-continue').click();
  await expect(page.getByText('independent of the pass issuer')).toBeInViewport();

  await page.getByTestId('header-back').click();
  await expect(priceField).toHaveValue('6,50');
  await page.getByTestId('onboarding-profile-continue').click();
  await page.getByTestId('onboarding-finish').click();
  await expect(page.getByTestId('home-break-even-status')).toHaveText('€6.50 to go');
});
