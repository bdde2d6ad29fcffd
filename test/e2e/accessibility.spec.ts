import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/fixtures';
import { SCREEN_PATHS } from './support/screenPaths';

async function listSeriousViolations(page: Page) {
  // Sections that a screen defers past its first frame have rendered once the page is idle.
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() =>
          requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 5_000 })),
        ),
      ),
  );
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

test.use({ viewport: { width: 320, height: 568 } });

test('axe reports no serious or critical finding on any screen', async ({ page }) => {
  test.setTimeout(400_000);
  await openApp(page, '/', { language: 'de' });
  expect.soft(await listSeriousViolations(page), 'onboarding').toEqual([]);

  await openApp(page, '/', { language: 'de', scenario: 'demo' });
  for (const path of Object.values(SCREEN_PATHS)) {
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    expect.soft(await listSeriousViolations(page), path).toEqual([]);
  }
});
