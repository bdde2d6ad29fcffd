import type { Page } from '@playwright/test';

/** Goes from the welcome view to the profile step. */
export async function openProfileStep(page: Page) {
  await page.getByTestId('onboarding-start').click();
  await page.getByTestId('onboarding-appearance-continue').click();
}

/** Goes from the welcome view to Home, with an adult pass in the proposed season. */
export async function completeOnboarding(page: Page, { name = 'Anna', priceText = '500' } = {}) {
  await openProfileStep(page);
  await page.getByTestId('profile-name').fill(name);
  await page.getByTestId('pass-price').fill(priceText);
  await page.getByTestId('onboarding-profile-continue').click();
  await page.getByTestId('onboarding-finish').click();
  await page.getByTestId('home-saved-total').waitFor();
}
