import type { Page } from '@playwright/test';

import { createCredentials, openAppWithEmulators, submitCredentials } from './support/account';
import { trackEvaluatedCode } from './support/evaluatedCode';
import { expect, test } from './support/fixtures';
import { downloadExport, selectImportFile } from './support/transfer';

interface DeferredFeature {
  /** For each library or module, a string that survives minification and occurs in no other. */
  markers: Record<string, string>;
  /** Continues from the screen on which the previous feature ended. */
  openFeature: (page: Page) => Promise<unknown>;
}

async function clickControls(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await page.getByTestId(testId).last().click();
}

const DEFERRED_FEATURES: DeferredFeature[] = [
  {
    markers: { 'react-native-gifted-charts': 'yAxisIndicesColor' },
    openFeature: (page) => clickControls(page, 'tab-Statistics'),
  },
  {
    markers: { 'react-native-calendars': 'textDayHeaderFontWeight' },
    openFeature: (page) => clickControls(page, 'tab-Trips', 'trip-view-month'),
  },
  {
    markers: { 'maplibre-gl': 'maplibregl-canvas' },
    openFeature: (page) => clickControls(page, 'tab-Explore', 'segment-Map'),
  },
  {
    markers: { 'react-native-view-shot': 'react-native-view-shot' },
    async openFeature(page) {
      await clickControls(page, 'tab-Home', 'home-season');
      await page.getByRole('button', { name: 'season card' }).click();
      await Promise.all([page.waitForEvent('download'), clickControls(page, 'season-card-save')]);
      await clickControls(page, 'header-back', 'header-back');
    },
  },
  {
    markers: { firebase: 'firebase-heartbeat-database' },
    openFeature: (page) => clickControls(page, 'home-settings'),
  },
  {
    markers: {
      papaparse: 'UndetectableDelimiter',
      ensureString: 'blob must be a string',
      fflate: 'invalid zip data',
      csvVocabulary: 'Besuchsdatum',
    },
    async openFeature(page) {
      await clickControls(page, 'settings-data');
      await downloadExport(page, 'backup');
      await selectImportFile(page, 'test/fixtures/import-samples/excel-german.csv');
    },
  },
];

test('no deferred library is evaluated before Home, and each is once its feature is used', async ({
  page,
}) => {
  const parameters = { scenario: 'family', visitCount: 10, tripCount: 10 };
  await openAppWithEmulators(page, '/settings/account', parameters);
  await submitCredentials(page, 'signUp', createCredentials());
  await page.getByTestId('sync-status').waitFor();
  await page.goto('about:blank');

  const { listEvaluatedNames, listNamesEvaluatedBefore } = await trackEvaluatedCode(
    page,
    Object.fromEntries(DEFERRED_FEATURES.flatMap(({ markers }) => Object.entries(markers))),
  );
  expect(await listNamesEvaluatedBefore('home-saved-total', () => page.goto('/'))).toEqual([]);

  for (const { markers, openFeature } of DEFERRED_FEATURES) {
    await openFeature(page);
    await expect.poll(listEvaluatedNames).toEqual(expect.arrayContaining(Object.keys(markers)));
  }
});
