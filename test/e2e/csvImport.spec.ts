import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/fixtures';
import { downloadExport, selectImportFile } from './support/transfer';

const SAMPLE_DIRECTORY = 'test/fixtures/import-samples';
const FAMILY_ROWS = [
  '2026-12-05,Kühtai,Lift,Anna,Adult,63.00',
  '2026-12-05,Kühtai,Lift,Clara,Child,38.00',
  '2026-12-19,Hallenbad Höttinger Au,Pool,Anna,Adult,7.50',
  '2027-01-03,Sauna Bergblick,Sauna,Ben,Adult,18.90',
];

async function confirmImport(page: Page, expectedText: string) {
  await page.getByTestId('import-confirm').click();
  await expect(page.getByTestId('import-result')).toContainText(expectedText);
}

/** Leaves the result and returns the stored visits as exported, without companion and visitId. */
async function listStoredRows(page: Page) {
  await page.getByTestId('header-back').click();
  const lines = (await downloadExport(page, 'csv')).toString().trim().split('\r\n');
  return lines.slice(1).map((line) => line.split(',,')[0]);
}

test.beforeEach(({ page }) => openApp(page, '/settings/data', { scenario: 'family' }));

for (const name of [
  'plain',
  'excel-german',
  'title-and-total',
  'slash-dates',
  'column-per-person',
]) {
  test(`${name}.csv gives three visits without column mapping`, async ({ page }) => {
    await selectImportFile(page, `${SAMPLE_DIRECTORY}/${name}.csv`);
    await expect(page.getByTestId('import-assignment')).toHaveText([
      /Sauna Bergblick.*New destination/i,
    ]);
    await expect(page.getByTestId('import-problem')).toHaveCount(0);
    await confirmImport(page, '3 visits imported');
    expect((await listStoredRows(page)).join('\n').toLowerCase()).toBe(
      FAMILY_ROWS.join('\n').toLowerCase(),
    );
    await page.getByTestId('header-back').click();
    await expect(page.getByTestId('home-saved-total')).toHaveText('€127.40');
  });
}

test('no-person-column.csv gives its savings to the first profile', async ({ page }) => {
  await selectImportFile(page, `${SAMPLE_DIRECTORY}/no-person-column.csv`);
  await expect(page.getByTestId('import-assignment')).toContainText(['Assigned to Anna']);
  await confirmImport(page, '2 visits imported');
  expect(await listStoredRows(page)).toEqual([
    FAMILY_ROWS[0],
    '2026-12-06,Ski Arlberg,Lift,Anna,Adult,0.00',
  ]);
});

test('invalid-rows.csv lists each cause, and imports again after Undo', async ({ page }) => {
  const path = `${SAMPLE_DIRECTORY}/invalid-rows.csv`;
  await selectImportFile(page, path);
  await expect(page.getByTestId('import-problem')).toHaveText([
    /Line 3.*not a valid date/,
    /Line 4.*negative/,
    /Line 5.*in the future/,
  ]);
  await confirmImport(page, '1 visit imported');
  await page.getByTestId('import-undo').click();
  await selectImportFile(page, path);
  await confirmImport(page, '1 visit imported');
  expect(await listStoredRows(page)).toEqual([FAMILY_ROWS[0]]);
  await selectImportFile(page, path);
  await confirmImport(page, 'Already up to date');
});

test('a workbook is explained, and its CSV goes through mapping, a question and a changed match', async ({
  page,
}) => {
  await selectImportFile(page, Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await expect(page.getByTestId('import-error')).toContainText('CSV UTF-8');

  await selectImportFile(
    page,
    Buffer.from('Termin;Berg;Wer;Km;Geld\n05/12/2026;Hausberg;Anna;12;63'),
  );
  await page.getByLabel('Geld').selectOption({ label: 'Saved' });
  await page.getByTestId('import-mapping-continue').click();
  await page.getByRole('button', { name: 'Day first' }).click();
  await page.getByTestId('import-assignment').click();
  await page.getByTestId('import-target-search').fill('kuhtai');
  await page.getByRole('radio', { name: 'Kühtai', checked: false }).click();
  await page.getByTestId('import-assignment').click();
  const checkedOptions = page
    .getByTestId('import-target-sheet')
    .getByRole('radio', { checked: true });
  await expect(checkedOptions).toHaveText([/Kühtai/]);
  await checkedOptions.click();
  await confirmImport(page, '1 visit imported');
  expect(await listStoredRows(page)).toEqual([FAMILY_ROWS[0]]);
});
