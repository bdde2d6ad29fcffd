import { listSeriousViolations } from './support/accessibility';
import {
  createCredentials,
  openAppWithEmulators,
  setConnected,
  submitCredentials,
  waitUntilSynced,
} from './support/account';
import { expect, openApp, test } from './support/fixtures';
import { logVisit } from './support/visits';

test('refusals appear inline, a failed sync retries, and the data outlives its account', async ({
  page,
}) => {
  const credentials = createCredentials();
  const notice = page.getByTestId('account-notice');
  await openAppWithEmulators(page, '/settings/account', { scenario: 'single' });
  await submitCredentials(page, 'signUp', { email: 'anna', password: 'short' });
  await expect(page.getByText('Enter an address like')).toBeVisible();
  await setConnected(page, false);
  await submitCredentials(page, 'signUp', credentials);
  await expect(notice).toContainText('cannot be reached');
  await setConnected(page, true);
  expect(await listSeriousViolations(page)).toEqual([]);

  await page.route('**/syncPush', (route) => route.abort());
  await page.getByTestId('account-submit').click();
  await expect(page.getByTestId('sync-status')).toContainText('the app keeps trying');
  await page.unroute('**/syncPush');
  await waitUntilSynced(page);
  expect(await listSeriousViolations(page)).toEqual([]);

  await setConnected(page, false);
  await expect(page.getByTestId('sync-status')).toContainText('Offline');
  // The network returns while the device still reports offline.
  await page.context().setOffline(false);
  await Promise.all([page.waitForRequest('**/syncPull'), page.getByTestId('sync-now').click()]);
  await waitUntilSynced(page);

  await page.getByTestId('account-sign-out').click();
  await page.getByRole('button', { name: 'Sign out and keep data' }).click();
  await submitCredentials(page, 'signIn', { ...credentials, password: 'incorrect' });
  await expect(notice).toContainText('email address or password is wrong');
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await expect(notice).toContainText('a link to set a new password');

  const otherCredentials = createCredentials();
  await submitCredentials(page, 'signUp', otherCredentials);
  await page.getByRole('button', { name: 'Add to this account' }).click();
  await waitUntilSynced(page);
  await page.getByTestId('account-delete').click();
  await page.getByRole('button', { name: 'Delete account only' }).click();
  await submitCredentials(page, 'signIn', otherCredentials);
  await expect(notice).toContainText('email address or password is wrong');
  await openApp(page);
  await expect(page.getByTestId('home-saved-total')).toBeVisible();
});

test('Delete all data warns about unsynced changes and leaves the account copy', async ({
  page,
}) => {
  const credentials = createCredentials();
  await openAppWithEmulators(page, '/settings/account', { scenario: 'single' });
  await submitCredentials(page, 'signUp', credentials);
  await waitUntilSynced(page);
  await page.getByTestId('header-back').click();
  await Promise.all([
    page.waitForResponse('**/syncPush'),
    logVisit(page, { destination: 'Kühtai', amounts: ['10'] }),
  ]);

  await page.route('**/syncPush', (route) => route.abort());
  await logVisit(page, { destination: 'Axamer', amounts: ['20'] });
  await openApp(page, '/settings/data');
  await page.getByTestId('delete-all-data').click();
  await expect(page.getByTestId('dialog')).toContainText('1 change has not been synced');
  await page.getByTestId('dialog-confirm').click();

  await page.getByTestId('onboarding-sign-in').click();
  await submitCredentials(page, 'signIn', credentials);
  await expect(page.getByTestId('home-saved-total')).toHaveText('€10');
});
