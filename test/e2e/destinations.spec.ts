import { expect, focusAmountField, openApp, test } from './support/fixtures';

test('fault case 6: "12,34" as the fare of a custom destination is stored as €12.34', async ({
  page,
}) => {
  await openApp(page, '/destinations', { scenario: 'single' });
  await page.getByTestId('destination-search').fill('Waldsauna');
  await page.getByTestId('destination-create-from-search').click();
  await page.getByLabel('Website').fill('javascript:alert(1)');
  await page.getByTestId('destination-save').click();
  await expect(page.getByText('Enter a web address')).toBeVisible();
  await page.getByLabel('Website').fill('waldsauna.example');
  await page.getByTestId('destination-save').click();

  await page.getByTestId('fare-add').click();
  await page.getByTestId('fare-save').click();
  await expect(page.getByText('Enter an amount.')).toBeVisible();
  await focusAmountField(page.getByTestId('fare-amount-adult'));
  await page.getByTestId('fare-amount-adult').pressSequentially('12,34');
  await page.getByTestId('fare-save').click();
  await expect(page.getByTestId('fare-row')).toContainText('Adult€12.34');
  await page.reload();
  await expect(page.getByTestId('fare-row')).toContainText('Adult€12.34');
  await expect(page.getByTestId('destination-route')).toHaveCount(0);

  await page.getByTestId('destination-delete').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Destination deleted')).toBeVisible();
  await expect(page.getByTestId('destination-detail')).toHaveCount(0);
});

test('a bundled destination can be corrected, reset, hidden and shown again', async ({ page }) => {
  await openApp(page, '/destinations', { scenario: 'single' });
  await page.getByTestId('destination-search').fill('axams');
  await page.getByTestId('destination-row').click();
  const dayTicket = page.getByTestId('fare-row').first();
  await dayTicket.click();
  await page.getByTestId('fare-amount-adult').fill('70');
  await page.getByTestId('fare-save').click();
  await expect(dayTicket).toContainText(/Adult€70Child€40.*Adult: Your price/);
  await page.getByTestId('fare-reset').click();
  await expect(dayTicket).toContainText('Adult€67');
  await expect(page.getByTestId('fare-reset')).toHaveCount(0);

  const hideSwitch = page.getByRole('switch', { name: 'Hide destination' });
  await hideSwitch.press('Space');
  await expect(hideSwitch).toBeChecked();
  await page.getByTestId('header-back').click();
  await expect(page.getByTestId('destination-row')).toHaveCount(0);
  await page.getByTestId('destination-filter-hidden').click();
  await page.getByTestId('destination-row').click();
  await hideSwitch.press('Space');
  await expect(hideSwitch).not.toBeChecked();
  await page.getByTestId('header-back').click();
  await expect(page.getByTestId('destination-filter-all')).toBeChecked();
  await expect(page.getByTestId('destination-row')).toContainText('Axamer Lizum');
});

test('the picker creates a destination from a search without results and selects it', async ({
  page,
}) => {
  await openApp(page, '/visits/new', { scenario: 'single' });
  await page.getByTestId('destination-search').fill('Aqua Dome');
  await page.getByTestId('destination-create-from-search').click();
  await page.getByTestId('destination-save').click();
  await expect(page.getByTestId('visit-save')).toBeVisible();
  await expect(page.getByText('Aqua Dome').first()).toBeVisible();
});

test('an unverified outdoor pool shows its hints in January, and an unknown id shows an empty state', async ({
  page,
}) => {
  await openApp(page, '/destinations', { scenario: 'single' });
  const rows = page.getByTestId('destination-row');
  await expect(rows.filter({ hasText: 'Axamer Lizum' })).not.toContainText('only');
  await expect(rows.first()).toContainText(/Alpenbad Wattens.*Summer only/);
  await rows.first().click();
  await expect(page.getByText('could not confirm that the pass is valid here')).toBeVisible();
  await page.goto('/destinations/unknown');
  await expect(page.getByText('Destination not found')).toBeVisible();
});
