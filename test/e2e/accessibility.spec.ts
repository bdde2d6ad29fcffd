import { listSeriousViolations } from './support/accessibility';
import { expect, openApp, test } from './support/fixtures';
import { SCREEN_PATHS } from './support/screenPaths';
import { listBrokenWords } from './support/textLayout';

test.use({ viewport: { width: 320, height: 568 } });

test('no screen has a serious or critical axe finding or a broken word', async ({ page }) => {
  test.setTimeout(400_000);
  await openApp(page, '/', { language: 'de' });
  expect.soft(await listSeriousViolations(page), 'onboarding').toEqual([]);

  await openApp(page, '/', { language: 'de', scenario: 'demo' });
  for (const path of Object.values(SCREEN_PATHS)) {
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    expect.soft(await listSeriousViolations(page), path).toEqual([]);
    expect.soft(await listBrokenWords(page), path).toEqual([]);
    // An unknown path opens Home, and an unknown id opens the missing-record screen.
    await expect.soft(page).toHaveURL(path);
    await expect.soft(page.getByTestId('missing-record'), path).toBeHidden();
  }
});

test('inactive tabs hold nothing that can take focus', async ({ page }) => {
  await openApp(page, '/', { scenario: 'demo', mode: 'dark' });
  await page.getByTestId('tab-Visits').click();
  await expect(page.getByTestId('home-add-visit')).toBeHidden();
  expect(await listSeriousViolations(page)).toEqual([]);
});
