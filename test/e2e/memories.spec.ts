import { createSolidImage, downloadCardImage, measureColorShare } from './support/cardImages';
import { expect, openApp, test } from './support/fixtures';
import { fillVisitForm, pickVisitPhoto, saveVisitForm } from './support/visits';

const PHOTO_VISITS = [
  { destination: 'Axamer Lizum', color: [240, 20, 200] },
  { destination: 'Muttereralm', color: [20, 220, 40] },
];

test('attached photos appear in Memories after a reload, and in the pixels of a saved collage', async ({
  page,
}) => {
  await openApp(page, '/memories', { scenario: 'family' });
  await expect(page.getByText('No memories yet')).toBeVisible();
  await page.getByTestId('tab-Home').click();
  for (const { destination, color } of PHOTO_VISITS) {
    await fillVisitForm(page, { destination });
    await pickVisitPhoto(page, createSolidImage(color));
    await page.getByTestId('photo-preview').waitFor();
    await saveVisitForm(page);
  }

  await page.goto('/memories');
  const tiles = page.getByTestId('memory-tile');
  await expect(tiles).toHaveText([/Muttereralm.*7 Jan/, /Axamer Lizum.*7 Jan/]);
  await expect(tiles.locator('img').first()).toHaveJSProperty('naturalWidth', 400);
  await tiles.first().click();
  await expect(page.getByTestId('visit-form')).toContainText('Muttereralm');
  await page.getByTestId('header-back').click();

  await page.getByTestId('memories-create-card').click();
  await page.getByTestId('card-template-collage').click();
  for (const [format, expectedHeight] of Object.entries({ story: 1920, square: 1080 })) {
    await page.getByTestId(`card-format-${format}`).click();
    const image = await downloadCardImage(page);
    expect([image.width, image.height]).toEqual([1080, expectedHeight]);
    for (const { color } of PHOTO_VISITS)
      expect(measureColorShare(image, color)).toBeGreaterThan(0.25);
  }
});

test('Home shows the photo from a year ago and opens its visit', async ({ page }) => {
  await openApp(page, '/', { scenario: 'demo' });
  const destinationName = await page
    .getByTestId('home-year-ago')
    .locator('[dir]')
    .first()
    .textContent();
  await page.getByTestId('home-year-ago').click();
  await expect(page).toHaveURL(/\/visits\/./);
  await expect(page.getByText(destinationName).last()).toBeVisible();
});

test('the only memory reappears when the deletion of its visit is undone', async ({ page }) => {
  await openApp(page, '/memories', { scenario: 'single', photoCount: 1 });
  await page.getByTestId('memory-tile').click();
  await page.getByTestId('visit-delete').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No memories yet')).toBeVisible();
  await page.getByTestId('toast-action').click();
  await expect(page.getByTestId('memory-tile')).toBeVisible();
  await expect(page.getByTestId('memories-create-card')).toBeVisible();
});
