import { test as base, expect, type Locator, type Page } from '@playwright/test';

import { TEST_NOW } from '../../helpers/clock';
import { setOnlineState } from './onlineState';

type LaunchParameters = Record<string, string | number>;

/** Pins the date of `page` to `now`, lets time run on from there, and opens `path`. */
export async function openApp(
  page: Page,
  path = '/',
  { now = TEST_NOW, ...parameters }: LaunchParameters = {},
) {
  await setOnlineState(page, true);
  await page.clock.setSystemTime(new Date(now));
  await page.goto(`${path}?${new URLSearchParams({ language: 'en', ...parameters })}`);
  await page.locator('#root').getByRole('button').first().waitFor({ state: 'attached' });
}

/** Enters `date` into the open date picker and closes it. */
export async function enterDate(page: Page, date: string) {
  await page.getByTestId('date-picker-input').fill(date);
  await page.getByTestId('date-picker-done').click();
}

export function collectConsoleErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium itself logs each failed server request, which offline and refusal tests cause on purpose.
    const isFailedServerRequest =
      message.text().startsWith('Failed to load resource') &&
      !message.location().url.startsWith(new URL(page.url()).origin);
    if (message.type() === 'error' && !isFailedServerRequest) errors.push(message.text());
  });
  return errors;
}

/** Fails a test on any console error or uncaught exception. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors = collectConsoleErrors(page);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

/** An amount field selects its text in a timer after focus; a key pressed before that would be replaced. */
export async function focusAmountField(field: Locator) {
  await field.focus();
  await field.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
}
