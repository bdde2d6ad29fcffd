import AxeBuilder from '@axe-core/playwright';

import { downloadCardImage } from './support/cardImages';
import { expect, openApp, test } from './support/fixtures';
import { logVisit } from './support/visits';

test('the free tier saves a 1080×1920 card at once, and the collage opens the Pro screen', async ({
  page,
}) => {
  await openApp(page, '/season/card', { scenario: 'single' });
  const { width, height } = await downloadCardImage(page);
  expect([width, height]).toEqual([1080, 1920]);
  await page.getByTestId('card-template-collage').click();
  await expect(page.getByTestId('pro-screen')).toBeVisible();
});

test('a card without amounts or names is kept when photo access is denied, and reopens', async ({
  page,
}) => {
  await openApp(page, '/season/card', { scenario: 'demo', deniedPermissions: 'photos' });
  const preview = page.getByTestId('card-preview');
  for (const name of ['template-poster', 'format-square', 'figure-profileNames', 'figure-roi'])
    await page.getByTestId(`card-${name}`).click();
  await expect(preview).toContainText(/€.*Anna · Ben · Clara · David.*%/);
  await page.getByRole('switch', { name: 'Without amounts or names' }).click();
  await expect(preview).not.toContainText(/€|%|Anna/);
  const expectedText = await preview.textContent();
  await page.getByTestId('season-card-save').click();
  await expect(page.getByTestId('toast')).toContainText('or use Share');

  await page.reload();
  await page.getByTestId('saved-card').click();
  await expect(preview).toHaveText(expectedText);
  const { width, height } = await downloadCardImage(page, 'season-card-share');
  expect([width, height]).toEqual([1080, 1080]);

  await page.getByTestId('saved-card-delete').click();
  await expect(page.getByTestId('saved-card')).toHaveCount(0);
  await page.getByTestId('toast-action').click();
  await expect(page.getByTestId('saved-card')).toHaveCount(1);
});

test('the collage editor has no axe violation and refuses a seventh photo', async ({ page }) => {
  await page.setViewportSize({ width: 700, height: 900 });
  await openApp(page, '/season/card', { scenario: 'family', photoCount: 7 });
  await page.getByTestId('card-template-collage').click();
  await expect(page.getByTestId('card-photo')).toHaveCount(7);
  const { violations } = await new AxeBuilder({ page })
    .include('[data-testid="season-card-screen"]')
    .analyze();
  expect(violations).toEqual([]);
  for (const index of [3, 4, 5, 6]) await page.getByTestId('card-photo').nth(index).click();
  await expect(page.getByTestId('toast')).toContainText('up to 6 photos');
  await expect(page.getByTestId('card-preview').getByTestId('collage-photo')).toHaveCount(6);
});

test('an unknown seasonId shows an empty state', async ({ page }) => {
  await openApp(page, '/season/card', { scenario: 'single', seasonId: 'unknown' });
  await expect(page.getByText('Season not found')).toBeVisible();
});

test('with reduced motion, break-even has no confetti, leads to the card and appears once', async ({
  page,
}) => {
  await openApp(page, '/', { scenario: 'family', visitCount: 150 });
  await expect(page.getByTestId('break-even-celebration')).toContainText('passes have paid off');
  expect(await page.getByTestId('confetti').count()).toBe(0);
  await page.getByTestId('celebration-create-card').click();
  await expect(page.getByTestId('card-preview')).toContainText('Paid off on');
  await page.goto('/');
  await page.getByTestId('home-profile-row').first().waitFor();
  await expect(page.getByTestId('break-even-celebration')).toHaveCount(0);
});

test('at 320×568, a repeat that pays off shows the celebration and Undo, which resets it', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/', { scenario: 'single' });
  await logVisit(page, { destination: 'Axamer Lizum', date: '2027-01-02', amounts: ['499'] });
  const cardButton = page.getByText('Make a season card');
  async function repeatVisit() {
    await page.getByTestId('home-hero').hover();
    await page.mouse.wheel(0, 140);
    await expect(page.getByTestId('home-repeat-visit')).toBeInViewport({ ratio: 1 });
    await page.getByTestId('home-repeat-visit').click();
  }

  await repeatVisit();
  await expect(cardButton).toBeInViewport({ ratio: 1 });
  await page.getByTestId('toast-action').click();
  await expect(page.getByTestId('home-break-even-status')).toHaveText('€1 to go');
  await expect(cardButton).toHaveCount(0);
  // A reload would abort the pending write of the cleared flag.
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toMatch(/seasonIds\W+\[\]/);

  await page.reload();
  await repeatVisit();
  await expect(cardButton).toBeInViewport({ ratio: 1 });
});

test('the confetti lets taps through and ends by itself', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  // An observer records the short-lived element however slowly the test runs.
  await page.addInitScript(() =>
    new MutationObserver(() => {
      const particle = document.querySelector('[data-testid="confetti"] > *');
      if (particle)
        document.body.dataset.confettiPointerEvents = getComputedStyle(particle).pointerEvents;
    }).observe(document, { childList: true, subtree: true }),
  );
  await openApp(page, '/', { scenario: 'family', visitCount: 150 });
  await expect(page.locator('body')).toHaveAttribute('data-confetti-pointer-events', 'none');
  await expect(page.getByTestId('confetti')).toHaveCount(0);
  await expect(page.getByTestId('break-even-celebration')).toBeVisible();
});
