import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/fixtures';
import { fillVisitForm } from './support/visits';

function setBillingOutcome(page: Page, outcome: string) {
  return page.evaluate((value) => localStorage.setItem('billingOutcome', value), outcome);
}

test('acceptance check 3: a second profile on the free tier opens Pro, and its form after the purchase', async ({
  page,
}) => {
  await openApp(page, '/profiles', { scenario: 'single' });
  await expect(page.getByTestId('profile-add').getByTestId('pro-lock')).toBeVisible();
  await page.getByTestId('profile-add').click();
  await expect(page.getByTestId('pro-screen')).toBeVisible();

  await page.getByRole('button', { name: 'Buy Pro for € 7,99' }).click();
  await page.getByTestId('profile-name').fill('Clara');
  await page.getByTestId('pass-ticket-type').selectOption('child');
  await page.getByTestId('tariff-child-family-presale').click();
  await page.getByTestId('profile-save').click();
  await expect(page.getByTestId('profile-row')).toContainText(['Anna', 'ClaraChild · €155']);
});

test('a profile form opened by link on the free tier keeps its input and saves after the purchase', async ({
  page,
}) => {
  await openApp(page, '/profiles/new', { scenario: 'single' });
  await page.getByTestId('profile-name').fill('Ben');
  await page.getByTestId('tariff-adult-presale').click();
  await page.getByTestId('profile-save').click();
  await page.getByTestId('pro-buy').click();
  await expect(page.getByTestId('home-profile-row')).toContainText(['Anna', 'Ben']);
});

test('a failed or cancelled purchase shows a message and leaves the free tier in place', async ({
  page,
}) => {
  await openApp(page, '/profiles', { scenario: 'single' });
  await page.getByTestId('profile-add').click();
  await page.getByTestId('pro-buy').waitFor();
  for (const [outcome, expectedMessage] of [
    ['failed', 'The purchase did not go through'],
    ['cancelled', 'Purchase cancelled'],
    ['storeUnavailable', 'The store is not available'],
  ]) {
    await setBillingOutcome(page, outcome);
    await page.getByTestId('pro-buy').click();
    await expect(page.getByTestId('pro-notice')).toContainText(expectedMessage);
  }

  await page.getByTestId('pro-screen').getByTestId('header-back').click();
  await expect(page.getByTestId('pro-screen')).toHaveCount(0);
  await expect(page.getByTestId('profile-add').getByTestId('pro-lock')).toBeVisible();
  await expect(page.getByTestId('profile-name')).toHaveCount(0);
});

test('acceptance check 12: restore on a new install unlocks Pro bought on another device', async ({
  page,
  browser,
}) => {
  const otherPage = await browser.newPage();
  await openApp(otherPage, '/pro', { scenario: 'single' });
  await otherPage.getByTestId('pro-buy').click();
  await expect(otherPage.getByTestId('toast')).toContainText('Pro is unlocked');
  const receipt = await otherPage.evaluate(() => localStorage.getItem('billingReceipt'));
  await otherPage.close();

  // The two devices share only the fake store account.
  await page.addInitScript((value) => localStorage.setItem('billingReceipt', value), receipt);
  await openApp(page, '/profiles', { scenario: 'single' });
  await page.getByTestId('pro-promotion').click();
  await page.getByTestId('pro-restore').click();
  await expect(page.getByTestId('toast')).toContainText('Pro is unlocked');
  await page.reload();
  await page.getByTestId('profile-add').click();
  await expect(page.getByTestId('profile-name')).toBeVisible();
});

test('losing Pro keeps every profile readable and the chosen one selectable', async ({ page }) => {
  await openApp(page, '/', { scenario: 'family', visitCount: 3 });
  const profileRows = page.getByTestId('home-profile-row');
  await expect(profileRows).toHaveCount(4);
  const expectedRowTexts = await profileRows.allTextContents();

  await page.evaluate(() => localStorage.removeItem('billingReceipt'));
  await page.goto('/pro');
  await page.getByTestId('pro-restore').click();
  await expect(page.getByTestId('pro-notice')).toContainText('No purchase of Pro was found');
  await page.getByTestId('header-back').click();
  await expect(profileRows).toHaveText(expectedRowTexts);

  await page.getByRole('button', { name: 'Choose profile' }).click();
  await page.getByTestId('dialog').getByRole('button', { name: 'Ben' }).click();
  await expect(page.getByTestId('free-profile-notice')).toHaveCount(0);
  await fillVisitForm(page, { destination: 'Axamer Lizum' });
  await expect(page.getByTestId('attendee-row')).toHaveText([/Ben/]);
  await page.getByRole('checkbox', { name: 'Anna' }).click();
  await expect(page.getByTestId('pro-screen')).toBeVisible();
});
