import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { LOOPBACK_HOST } from '../../../dev/emulators/emulatorConfig';
import { openApp } from './fixtures';
import { setOnlineState } from './onlineState';

export async function openAppWithEmulators(
  ...[page, path, parameters]: Parameters<typeof openApp>
) {
  await openApp(page, path, { ...parameters, emulatorHost: LOOPBACK_HOST });
}

/** Changes both the network and the state that the app sees. */
export async function setConnected(page: Page, isConnected: boolean) {
  await page.context().setOffline(!isConnected);
  await setOnlineState(page, isConnected);
}

export function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

/** Fills in and submits the form of the open Account screen. */
export async function submitCredentials(
  page: Page,
  mode: 'signIn' | 'signUp',
  { email, password }: { email: string; password: string },
) {
  await page.getByTestId(`account-mode-${mode}`).click();
  await page.getByTestId('account-email').fill(email);
  await page.getByTestId('account-password').fill(password);
  await page.getByTestId('account-submit').click();
}

/** Waits on the Account screen. The first call of a function also starts its emulator worker. */
export async function waitUntilSynced(page: Page) {
  await expect(page.getByTestId('sync-status')).toContainText('Up to date', { timeout: 45_000 });
}
