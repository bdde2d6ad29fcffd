import { openApp, test } from '../e2e/support/fixtures';
import { SCREEN_PATHS } from '../e2e/support/screenPaths';

const OUTPUT_DIRECTORY = 'screenshots';
/** Covers deferred sections, photos and the map. */
const RENDER_DELAY_MS = 1_200;

function defineScreenshot(name: string, path: string, parameters: Record<string, string | number>) {
  test(name, async ({ page }) => {
    await openApp(page, path, parameters);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  });
}

for (const [language, mode] of [
  ['en', 'light'],
  ['de', 'dark'],
]) {
  defineScreenshot(`${language}-${mode}/onboarding`, '/', { language, mode });
  for (const [name, path] of Object.entries(SCREEN_PATHS)) {
    defineScreenshot(`${language}-${mode}/${name}`, path, {
      scenario: 'demo',
      emulatorHost: '127.0.0.1',
      language,
      mode,
    });
  }
}

for (let design = 1; design <= 8; design += 1) {
  for (const mode of ['light', 'dark'])
    defineScreenshot(`designs/${mode}-${design}`, '/', { scenario: 'demo', design, mode });
}
