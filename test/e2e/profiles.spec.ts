import { expect, openApp, test } from './support/fixtures';

test('fault case 6: a pass price of 12,34 saves 1234 cents', async ({ page }) => {
  await openApp(page, '/profiles', { scenario: 'single' });
  await page.getByTestId('profile-row').click();
  await page.getByTestId('pass-price').fill('12,34');
  await expect(page.getByTestId('profile-delete')).toHaveCount(0);
  await page.getByTestId('profile-save').click();
  await expect(page.getByTestId('profile-row')).toContainText('Adult · €12.34');
});

test('the confirmations of a deletion and a merge state the counts and name the closed season', async ({
  page,
}) => {
  await openApp(page, '/season', { scenario: 'family', visitCount: 3 });
  await page.getByTestId('season-close').click();
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('season-review').waitFor();
  await page.goto('/profiles');
  const dialog = page.getByTestId('dialog');
  const profileRows = page.getByTestId('profile-row');

  await profileRows.filter({ hasText: 'David' }).click();
  await page.getByTestId('profile-delete').click();
  await expect(dialog).toContainText('Deleted with the profile: 1 pass.');
  await expect(dialog).toContainText('David is removed from 3 shared visits');
  await expect(dialog).toContainText('closed season 2026/27');
  await page.getByTestId('dialog-confirm').click();
  await expect(profileRows).toHaveText([/Anna/, /Ben/, /Clara/]);

  await profileRows.filter({ hasText: 'Ben' }).click();
  await page.getByTestId('profile-merge').click();
  await dialog.getByRole('button', { name: 'Anna' }).click();
  await expect(dialog).toContainText('3 visits list both profiles');
  await expect(dialog).toContainText('closed season 2026/27');
  await page.getByTestId('dialog-confirm').click();
  await expect(profileRows).toHaveText([/Ben/, /Clara/]);
  await expect(page).toHaveURL('/profiles');
});
