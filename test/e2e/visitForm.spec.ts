import { expect, openApp, test } from './support/fixtures';
import { fillVisitForm, logVisit, saveVisitForm } from './support/visits';

test('acceptance check 2: a pool fare of 6.50 gives a total of 6.50 and an ROI of −98.7 %', async ({
  page,
}) => {
  await openApp(page, '/', { scenario: 'single', now: '2027-07-10T10:00:00+02:00' });
  await logVisit(page, { destination: 'Völser Badl' });
  await expect(page.getByTestId('home-saved-total')).toHaveText('€6.50');

  await page.reload();
  await page.getByTestId('tab-Visits').click();
  await expect(page.getByTestId('visit-row')).toHaveText(/Völser Badl.*10 Jul.*€6\.50/);
  await page.getByTestId('tab-Statistics').click();
  await expect(page.getByTestId('statistics-roi')).toHaveText('−98.7 %');
});

test('acceptance check 4: a shared visit credits each profile with its own fare', async ({
  page,
}) => {
  await openApp(page, '/', { scenario: 'family' });
  await fillVisitForm(page, { destination: 'Axamer Lizum' });
  for (const name of ['Ben', 'David']) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('radio', { name: 'Half day' }).click();
  await saveVisitForm(page);
  await expect(page.getByTestId('home-saved-total')).toHaveText('€88');

  await page.getByTestId('tab-Statistics').click();
  for (const [name, expectedTotal] of [
    ['Anna', '€55'],
    ['Clara', '€33'],
    ['Ben', '€0'],
  ]) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByTestId('statistics-saved-total')).toHaveText(expectedTotal);
  }
});

test('four people take three taps for a new destination and one for a repeat', async ({ page }) => {
  const total = page.getByTestId('home-saved-total');
  await openApp(page, '/', { scenario: 'family' });
  await page.getByTestId('home-add-visit').click();
  for (const query of ['kuhtai', 'Kuehtai', 'KÜHTAI']) {
    await page.getByTestId('destination-search').fill(query);
    await expect(page.getByTestId('destination-row').first()).toContainText('Kühtai');
    await page.getByTestId('destination-search').fill('axams');
    await expect(page.getByTestId('destination-row').first()).not.toContainText('Kühtai');
  }
  await page.getByTestId('destination-row').filter({ hasText: 'Axamer Lizum' }).click();
  await saveVisitForm(page);
  await expect(total).toHaveText('€214');

  await openApp(page, '/', { now: '2027-01-09T10:00:00+01:00' });
  await page.getByTestId('home-repeat-visit').click();
  await expect(total).toHaveText('€428');
  await page.getByTestId('toast-action').click();
  await expect(total).toHaveText('€214');

  await page.getByTestId('home-repeat-visit').click();
  await page.getByTestId('home-repeat-visit').filter({ hasText: 'Logged today' }).click();
  await expect(page.getByTestId('visit-duplicate-warning')).toBeVisible();
  await page.getByTestId('header-back').click();
  await expect(total).toHaveText('€428');
});

test('fault case 5: typing 6,50 in English is not rewritten and saves 650 cents', async ({
  page,
}) => {
  await openApp(page, '/', { scenario: 'single' });
  await fillVisitForm(page, { destination: 'Kühtai' });
  const field = page.getByTestId('attendee-amount');
  await field.click();
  // Focus selects the prefilled text in a later task.
  await expect(field).toHaveJSProperty('selectionStart', 0);
  for (const expectedText of ['6', '6,', '6,5', '6,50']) {
    await page.keyboard.type(expectedText.slice(-1));
    await expect(field).toHaveValue(expectedText);
  }
  await saveVisitForm(page);
  await expect(page.getByTestId('home-saved-total')).toHaveText('€6.50');
});

test('fault case 6: 12,34 as the second attendee’s amount saves 1234 cents', async ({ page }) => {
  await openApp(page, '/', { scenario: 'family' });
  await logVisit(page, { destination: 'Kühtai', amounts: ['0', '12,34', '0', '0'] });
  await expect(page.getByTestId('home-saved-total')).toHaveText('€12.34');
  await expect(page.getByTestId('home-profile-row').nth(1)).toContainText('€12.34');
});

test('invalid input blocks the save, and a kept fare and the companion are offered next time', async ({
  page,
}) => {
  await openApp(page, '/', { scenario: 'single' });
  await fillVisitForm(page, { destination: 'Eislaufplatz Zirl' });
  await page.getByTestId('visit-save').click();
  await expect(page.getByText('Enter an amount.')).toBeVisible();
  await page.getByTestId('attendee-amount').fill('100000');
  await expect(page.getByText('at most €99,999.99')).toBeVisible();
  await page.getByTestId('visit-companion').fill('x'.repeat(101));
  await expect(page.getByText('at most 100 characters')).toBeVisible();
  await page.getByTestId('header-back').click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await page.getByTestId('attendee-amount').fill('4,5');
  await page.getByRole('switch', { name: 'Keep as fare' }).click();
  await page.getByTestId('visit-companion').fill('Oma');
  await saveVisitForm(page);

  await fillVisitForm(page, { destination: 'Eislaufplatz Zirl' });
  await expect(page.getByTestId('attendee-amount')).toHaveValue('4.50');
  await page.getByTestId('companion-suggestion').click();
  await expect(page.getByTestId('visit-companion')).toHaveValue('Oma');
});

test('a date in no season is refused, and the form is priced after the season is created', async ({
  page,
}) => {
  await openApp(page, '/', { scenario: 'single' });
  await fillVisitForm(page, { destination: 'Kühtai', date: '2026-02-01' });
  await page.getByTestId('visit-companion').fill('Oma');
  await page.getByTestId('visit-save').click();
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('season-save').click();

  await expect(page.getByTestId('attendee-amount')).toHaveValue('63.00');
  await saveVisitForm(page);
  await page.getByTestId('tab-Visits').click();
  await expect(page.getByTestId('visit-row')).toHaveText(/1 Feb.*with Oma.*€63/);
});

test('a double tap on a destination changes nothing in the form that it opens', async ({
  page,
}) => {
  await openApp(page, '/visits/new', { scenario: 'family' });
  const row = page.getByTestId('destination-row').filter({ hasText: 'Axamer Lizum' });
  await row.click();
  const { x, y, width, height } = await page
    .getByRole('radio', { name: 'Yesterday' })
    .boundingBox();

  await page.reload();
  await row.waitFor();
  await page.mouse.dblclick(x + width / 2, y + height / 2);
  await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();
});
