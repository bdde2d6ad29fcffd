import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { expect, openApp, test } from './support/fixtures';
import { downloadExport, selectImportFile } from './support/transfer';

const parseRecords = (json: Uint8Array) => JSON.parse(strFromU8(json)).records;

/** Deletes all data on the Data screen, and opens the preview of `file` from onboarding. */
async function previewAfterDeletion(page: Page, file: Buffer) {
  await page.getByTestId('delete-all-data').click();
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('onboarding-restore').click();
  await expect(page.getByTestId('import-select-file')).toBeVisible();
  await expect(page.getByTestId('export-backup')).toHaveCount(0);
  await selectImportFile(page, file);
}

test('acceptance check 9: a ZIP backup returns all records and byte-identical photos', async ({
  page,
}) => {
  await openApp(page, '/settings/data', { scenario: 'demo' });
  const archive = await downloadExport(page, 'backup');
  const { 'backup.json': json, ...photos } = unzipSync(archive);
  await previewAfterDeletion(page, archive);
  await page.getByTestId('import-confirm').click();
  await expect(page.getByTestId('import-result')).toContainText('Backup restored');
  await expect(page.getByTestId('import-result')).toContainText(
    `${Object.keys(photos).length} photos`,
  );

  await page.goto('/settings/data');
  const { 'backup.json': restoredJson, ...restoredPhotos } = unzipSync(
    await downloadExport(page, 'backup'),
  );
  expect(parseRecords(restoredJson)).toEqual(parseRecords(json));
  expect(Object.keys(photos).length).toBeGreaterThan(0);
  for (const [name, bytes] of Object.entries(photos))
    expect(Buffer.compare(bytes, restoredPhotos[name]), name).toBe(0);
});

test('acceptance check 9: a JSON export returns all records unchanged', async ({ page }) => {
  await openApp(page, '/settings/data', { scenario: 'demo' });
  const json = await downloadExport(page, 'json');
  await previewAfterDeletion(page, json);
  await expect(page.getByTestId('import-count-added')).toHaveText(
    String(parseRecords(json).length),
  );
  await page.getByTestId('import-confirm').click();
  await page.getByTestId('import-done').click();
  await expect(page.getByTestId('home-saved-total')).toBeVisible();

  await page.goto('/settings/data');
  expect(parseRecords(await downloadExport(page, 'json'))).toEqual(parseRecords(json));
});

test('fault case 18: JSON says that it excludes photos, and the ZIP brings them back', async ({
  page,
}) => {
  await openApp(page, '/settings/data', { scenario: 'family' });
  await expect(page.getByTestId('export-json')).toContainText('without photos');
  await selectImportFile(page, 'test/fixtures/version-1/backup.json');
  await expect(page.getByText('1 photo is not included in this file')).toBeVisible();
  await page.getByTestId('import-confirm').click();
  await expect(page.getByTestId('import-result')).toBeVisible();
  await page.goto('/memories');
  await expect(page.getByTestId('memories-missing')).toBeVisible();
  await expect(page.getByTestId('memory-tile')).toHaveCount(0);

  await page.goto('/settings/data');
  await selectImportFile(page, 'test/fixtures/version-1/backup.zip');
  await page.getByTestId('import-confirm').click();
  await expect(page.getByTestId('import-result')).toContainText('1 photo');
  await page.goto('/memories');
  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 32);
});

test('the hint leads to a backup, after which Settings shows its date', async ({ page }) => {
  await openApp(page, '/', { scenario: 'family', visitCount: 20 });
  await page.getByTestId('backup-hint').getByRole('button', { name: 'Create backup' }).click();
  await downloadExport(page, 'backup');
  await expect(page.getByTestId('backup-hint')).toHaveCount(0);
  await page.goto('/settings');
  await expect(page.getByTestId('settings-data')).toContainText('Last backup: 7 Jan 2027');
});
