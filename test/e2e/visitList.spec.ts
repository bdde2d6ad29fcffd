import { expect, openApp, test } from './support/fixtures';
import { fillVisitForm, logVisit, saveVisitForm } from './support/visits';

test('acceptance check 5: a third visit at an entry limit of 2 warns and is flagged', async ({
  page,
}) => {
  const destination = 'Audioversum';
  await openApp(page, '/destinations/audioversum', { scenario: 'single' });
  await page.getByTestId('destination-edit').click();
  await page.getByTestId('destination-limit').fill('2');
  await page.getByTestId('destination-save').click();
  await expect(page.getByTestId('destination-save')).toHaveCount(0);
  await page.getByTestId('header-back').click();
  await logVisit(page, { destination, date: '2027-01-02' });
  await logVisit(page, { destination, date: '2027-01-03' });

  await fillVisitForm(page, { destination });
  await expect(page.getByTestId('visit-limit-warning')).toContainText('Limit of 2');
  await expect(page.getByTestId('attendee-amount')).toHaveValue('0.00');
  await saveVisitForm(page);
  await page.getByTestId('tab-Visits').click();
  const flaggedRow = page.getByTestId('visit-row').filter({ hasText: 'Over the limit' });
  await expect(flaggedRow).toHaveText(/7 Jan.*€0/);

  await test.step('deleting an earlier visit offers to restore the fare', async () => {
    await page.getByTestId('visit-row').filter({ hasText: '2 Jan' }).click();
    await page.getByTestId('visit-delete').click();
    await page.getByTestId('dialog-confirm').click();
    await page.getByRole('button', { name: 'Restore fare' }).click();
    await expect(page.getByTestId('visit-month')).toContainText('2 visits · €28');
    await expect(flaggedRow).toHaveCount(0);
  });

  await test.step('one Undo reverts the deletion and the restored fare', async () => {
    await page
      .getByTestId('toast')
      .filter({ hasText: 'Visit deleted' })
      .getByTestId('toast-action')
      .click();
    await expect(page.getByTestId('visit-month')).toContainText('3 visits · €28');
  });
});

test('the list starts empty, filters by profile and category, and merges a duplicate', async ({
  page,
}) => {
  const monthHeader = page.getByTestId('visit-month');
  await openApp(page, '/visits', { scenario: 'family' });
  await expect(page.getByText('No visits yet')).toBeVisible();
  await page.getByTestId('tab-Home').click();
  await logVisit(page, { destination: 'Axamer Lizum' });
  await logVisit(page, { destination: 'Axamer Lizum' });
  await page.getByTestId('tab-Visits').click();
  await expect(page.getByText('Possible duplicate')).toHaveCount(2);

  await page.getByTestId('visit-merge').first().click();
  await page.getByTestId('visit-merge-confirm').click();
  await expect(monthHeader).toContainText('1 visit · €214');
  await page.getByRole('checkbox', { name: 'Clara' }).click();
  await expect(monthHeader).toContainText('1 visit · €40');

  await page.getByTestId('visit-row').click();
  await page.getByLabel('Ticket of Clara').selectOption('youth');
  await saveVisitForm(page);
  await expect(page.getByTestId('visit-row')).toContainText('€53.50');

  await test.step('a list emptied under the form shows its row again after Undo', async () => {
    await page.getByTestId('visit-row').click();
    await page.getByTestId('visit-form').getByRole('checkbox', { name: 'Clara' }).click();
    // Leaving the destination picker returns to the edited form without a discard dialog.
    await page.getByTestId('visit-destination').click();
    await page.getByTestId('header-back').click();
    await saveVisitForm(page);
    await expect(page.getByText('No matching visits')).toBeVisible();
    await page.getByTestId('toast-action').last().click();
    await expect(page.getByTestId('visit-row')).toBeVisible();
  });

  await page.getByRole('checkbox', { name: 'Museums' }).click();
  await page.getByRole('button', { name: 'Show all visits' }).click();
  await expect(monthHeader).toContainText('1 visit · €227.50');
});

test('scrolling reaches the oldest month, whose closed season makes its visits read-only', async ({
  page,
}) => {
  await openApp(page, '/visits', { scenario: 'demo' });
  const oldestRow = page.getByTestId('visit-row').filter({ hasText: /Wed,? 1 Oct/ });
  await page.getByTestId('visit-row').first().hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 10_000);
      return oldestRow.count();
    })
    .toBe(1);
  await oldestRow.click();
  await expect(page.getByTestId('visit-season-closed')).toContainText('2025/26');
  await expect(page.getByTestId('visit-save')).toHaveCount(0);
  await expect(page.getByTestId('visit-delete')).toHaveCount(0);
});
