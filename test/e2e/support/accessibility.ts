import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function listSeriousViolations(page: Page) {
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
