import type { Locator, Page } from '@playwright/test';
import { isDeepStrictEqual } from 'node:util';
import { PNG } from 'pngjs';

import { DESIGN_NUMBERS, getTheme } from '../../src/config/designs';
import type { ColorMode } from '../../src/config/theme';
import { calculateContrast, MINIMUM_TEXT_CONTRAST, parseHexColor } from '../helpers/contrast';
import { expect, openApp, test } from './support/fixtures';

function measureTextBoxes(container: Locator) {
  return container.evaluate((element) =>
    Array.from(element.querySelectorAll('[dir]'), (textElement) => {
      const range = document.createRange();
      range.selectNodeContents(textElement);
      return range.getBoundingClientRect().toJSON();
    }),
  );
}

/** Returns the lowest contrast between `textColor` and any pixel behind the texts of `container`. */
async function measureLowestContrast(container: Locator, textColor: string) {
  const textBoxes = await measureTextBoxes(container);
  expect(textBoxes.length).toBeGreaterThan(2);
  const { data, width } = PNG.sync.read(
    await container.page().screenshot({ style: '* { color: transparent !important }' }),
  );
  // The app handles a resize asynchronously, so the texts can move before the screenshot.
  if (!isDeepStrictEqual(await measureTextBoxes(container), textBoxes))
    return measureLowestContrast(container, textColor);

  const foreground = parseHexColor(textColor);
  let lowestContrast = Infinity;
  for (const { left, top, right, bottom } of textBoxes) {
    for (let y = Math.ceil(top); y < bottom; y += 1) {
      for (let x = Math.ceil(left); x < right; x += 1) {
        const offset = 4 * (y * width + x);
        const background = [...data.subarray(offset, offset + 3)];
        lowestContrast = Math.min(lowestContrast, calculateContrast(foreground, background));
      }
    }
  }
  return lowestContrast;
}

/** Switches the system to `mode` and expects Home to take that background of `design`. */
async function emulateSystemMode(page: Page, design: number, mode: ColorMode) {
  await page.emulateMedia({ colorScheme: mode });
  await expect(page.getByTestId('home-screen')).toHaveCSS(
    'background-color',
    `rgb(${parseHexColor(getTheme(design, mode).colors.background).join(', ')})`,
  );
}

for (const design of DESIGN_NUMBERS) {
  test(`design ${design}: text over the illustration has a contrast of 4.5:1`, async ({ page }) => {
    await openApp(page, '/', { scenario: 'family', visitCount: 61, language: 'de', design });
    await page.getByTestId('break-even-celebration').getByLabel('Schließen').click();
    for (const mode of ['light', 'dark'] as const) {
      await emulateSystemMode(page, design, mode);
      for (const width of [320, 390]) {
        await page.setViewportSize({ width, height: 568 });
        const contrast = await measureLowestContrast(
          page.getByTestId('home-hero'),
          getTheme(design, mode).colors.onHero,
        );
        expect
          .soft(contrast, `${mode}, width ${width}`)
          .toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
      }
    }
  });
}

test('designs 2 to 8 show a lock and open the Pro screen on the free tier', async ({ page }) => {
  await openApp(page, '/settings', { scenario: 'single' });
  await expect(
    page.getByRole('radiogroup', { name: 'Design' }).getByTestId('pro-lock'),
  ).toHaveCount(7);
  await page.getByTestId('design-2').click();
  await expect(page.getByTestId('pro-screen')).toBeVisible();
});

test('a chosen design survives a reload and follows the system mode live', async ({ page }) => {
  await openApp(page, '/settings', { scenario: 'family', mode: 'system' });
  await page.getByTestId('design-4').click();
  await expect(page.getByTestId('design-4')).toBeChecked();
  await page.goto('/');
  await emulateSystemMode(page, 4, 'light');
  await emulateSystemMode(page, 4, 'dark');
});
