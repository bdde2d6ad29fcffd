import type { Page } from '@playwright/test';

/** Runs in the page. NetInfo reads `navigator.onLine` and observes `navigator.connection`. */
function overrideOnlineState(isOnline: boolean) {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  navigator.connection.dispatchEvent(new Event('change'));
}

/** Sets the state that the app sees, also after a reload. Chromium reports offline on a loopback-only host. */
export async function setOnlineState(page: Page, isOnline: boolean) {
  await page.addInitScript(overrideOnlineState, isOnline);
  await page.evaluate(overrideOnlineState, isOnline);
}
