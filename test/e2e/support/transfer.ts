import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** Picks a file, given by path or by content, on the Data screen. */
export async function selectImportFile(page: Page, file: string | Buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByTestId('import-select-file').click();
  const chooser = await chooserPromise;
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: 'file', mimeType: 'application/octet-stream', buffer: file },
  );
}

export async function downloadExport(page: Page, format: 'backup' | 'json' | 'csv') {
  const downloadPromise = page.waitForEvent('download');
  await page.getByTestId(`export-${format}`).click();
  return readFile(await (await downloadPromise).path());
}
