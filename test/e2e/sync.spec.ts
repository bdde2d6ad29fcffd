import type { Page } from '@playwright/test';

import {
  createCredentials,
  openAppWithEmulators,
  setConnected,
  submitCredentials,
  waitUntilSynced,
} from './support/account';
import { collectConsoleErrors, expect, test } from './support/fixtures';
import { fillVisitForm, logVisit, pickVisitPhoto, saveVisitForm } from './support/visits';

/** Starts and ends on Home, without a reload. */
async function runOnAccountScreen(page: Page, action: () => Promise<unknown>) {
  await page.getByTestId('home-settings').click();
  await page.getByTestId('settings-account').click();
  await action();
  await waitUntilSynced(page);
  for (const backButtonCount of [1, 0]) {
    await page.getByTestId('header-back').last().click();
    await expect(page.getByTestId('header-back')).toHaveCount(backButtonCount);
  }
}

async function openVisit(page: Page, destination: string) {
  await page.getByTestId('tab-Visits').click();
  await page.getByTestId('visit-row').filter({ hasText: destination }).last().click();
}

async function editAmount(page: Page, destination: string, amountText: string) {
  await openVisit(page, destination);
  await page.getByTestId('attendee-amount').fill(amountText);
  await saveVisitForm(page);
  await page.getByTestId('tab-Home').click();
}

test('offline edits, a conflict, a deletion and a photo converge and reach a fresh device', async ({
  page: deviceA,
  browser,
}) => {
  test.slow();
  const credentials = createCredentials();
  const [deviceB, deviceC] = [await browser.newPage(), await browser.newPage()];
  const errorLists = [deviceB, deviceC].map(collectConsoleErrors);
  async function signInFromOnboarding(page: Page) {
    // One hour ahead of device A, so that this device's edit is the newer one.
    await openAppWithEmulators(page, '/', { now: '2027-01-07T11:00:00+01:00' });
    await page.getByTestId('onboarding-sign-in').click();
    await submitCredentials(page, 'signIn', credentials);
    await expect(page.getByTestId('header-back')).toHaveCount(0, { timeout: 45_000 });
  }

  await openAppWithEmulators(deviceA, '/', { scenario: 'single' });
  await logVisit(deviceA, { destination: 'Kühtai', amounts: ['10'] });
  await logVisit(deviceA, { destination: 'Axamer', amounts: ['20'] });
  await runOnAccountScreen(deviceA, () => submitCredentials(deviceA, 'signUp', credentials));
  await signInFromOnboarding(deviceB);
  await expect(deviceB.getByTestId('home-saved-total')).toHaveText('€30');

  for (const device of [deviceA, deviceB]) await setConnected(device, false);
  await editAmount(deviceA, 'Kühtai', '11');
  await editAmount(deviceB, 'Kühtai', '12');
  await openVisit(deviceA, 'Axamer');
  await deviceA.getByTestId('visit-delete').click();
  await deviceA.getByTestId('dialog-confirm').click();
  await deviceA.getByTestId('tab-Home').click();
  await fillVisitForm(deviceB, { destination: 'Patscherkofel', amounts: ['100'] });
  await pickVisitPhoto(deviceB, await deviceB.screenshot({ type: 'jpeg' }));
  await saveVisitForm(deviceB);

  for (const device of [deviceA, deviceB])
    await runOnAccountScreen(device, async () => {
      await expect(device.getByTestId('sync-status')).toContainText('2 changes waiting');
      await setConnected(device, true);
    });
  await deviceA.reload();
  await signInFromOnboarding(deviceC);

  for (const device of [deviceA, deviceB, deviceC]) {
    await expect(device.getByTestId('home-saved-total')).toHaveText('€112');
    await device.getByTestId('tab-Visits').click();
    await expect(device.getByTestId('visit-row')).toHaveCount(2);
    await expect(device.getByTestId('visit-row').locator('img')).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  }
  expect(errorLists.flat()).toEqual([]);
  for (const device of [deviceB, deviceC]) await device.close();
});
