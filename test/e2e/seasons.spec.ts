import { enterDate, expect, openApp, test } from './support/fixtures';
import { logVisit } from './support/visits';

test('acceptance check 8: closing a season shows its totals, archives it and blocks editing', async ({
  page,
}) => {
  await openApp(page, '/', { scenario: 'single' });
  await logVisit(page, { destination: 'Axamer Lizum', amounts: ['520'] });
  await page.getByTestId('home-season').click();
  await page.getByTestId('season-close').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('review-saved-total')).toHaveText('€520');
  await expect(page.getByTestId('review-balance')).toHaveText('€20 more than the €500 you paid');
  await expect(page.getByTestId('review-break-even')).toContainText('7 Jan 2027');

  await page.getByTestId('season-review').getByTestId('header-back').click();
  await expect(page.getByTestId('season-archive')).toContainText('Season 2026/27');
  await expect(page.getByTestId('season-edit')).toHaveCount(0);

  await page.goto('/visits');
  await page.getByTestId('visit-row').click();
  await expect(page.getByTestId('visit-season-closed')).toBeVisible();
  await expect(page.getByTestId('visit-save')).toHaveCount(0);

  await page.getByTestId('visit-season-closed').getByRole('button').click();
  await page.getByTestId('season-reopen').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('season-edit')).toBeVisible();
});

test('season settings refuse reversed dates and dates that would strand visits', async ({
  page,
}) => {
  await openApp(page, '/season/season-2026/edit', { scenario: 'single', visitCount: 3 });
  await page.getByTestId('season-startDate').click();
  await enterDate(page, '2027-11-01');
  await expect(page.getByRole('alert')).toHaveText('The end must not be before the start.');

  await page.getByTestId('season-startDate').click();
  await enterDate(page, '2027-01-07');
  await page.getByTestId('season-save').click();
  await expect(page.getByTestId('toast')).toContainText('3 visits would be left without a season.');
});

/*
 * Expected amounts in euros, added up from the published fares and not by the app's code:
 *
 *   date        destination     adult   child   2 adults + 2 children
 *   2026-10-10  Nordkette       59.00   35.40     188.80
 *   2026-12-12  Axamer Lizum    67.00   40.00     214.00
 *   2027-01-09  Kühtai          63.00   34.50     195.00
 *   2027-01-23  Axamer Lizum    67.00   40.00     214.00
 *   2027-07-17  Freibad Tivoli   6.60    2.70      18.60
 *   2027-09-30  Nordkette       59.00   35.40     188.80
 *   sum                        321.60  188.00   1,019.20   against passes of 789, 155 and 1,888
 *
 * Nordkette plus 5 %: adult 61.95, youth 49.56, child 37.17; the family 210.63 against 2,122.
 */
test('a family of four goes from October to October, and a child moves to a youth ticket', async ({
  page,
}) => {
  const openHome = (date: string) =>
    openApp(page, '/', { scenario: 'family', now: `${date}T12:00:00Z` });
  await openHome('2026-10-10');
  await logVisit(page, { destination: 'Nordkette' });
  await openHome('2027-01-23');
  await logVisit(page, { destination: 'Axamer Lizum', date: '2026-12-12' });
  await logVisit(page, { destination: 'Kühtai', date: '2027-01-09' });
  await logVisit(page, { destination: 'Axamer Lizum' });
  await openHome('2027-09-30');
  await logVisit(page, { destination: 'Freibad Tivoli', date: '2027-07-17' });
  await logVisit(page, { destination: 'Nordkette' });
  await expect(page.getByTestId('season-guide')).toHaveCount(0);

  await openHome('2027-10-02');
  await expect(page.getByTestId('season-guide')).toContainText('Season 2026/27 has ended');
  await page.getByRole('button', { name: 'Close season' }).click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('review-saved-total')).toHaveText('€1,019.20');
  await expect(page.getByTestId('review-roi')).toHaveText('−46.0 %');
  await expect(page.getByTestId('review-best-month')).toContainText('January 2027€409 · 2 visits');
  await expect(page.getByTestId('review-top-destination')).toContainText('Axamer Lizum€428');
  const adultResult = ['€321.60', '6 visits · −59.2 %', '€467.40 short'].join('');
  const childResult = ['€188', '6 visits · +21.3 %', 'Paid off on 30 Sept 2027'].join('');
  await expect(page.getByTestId('review-profile-row')).toContainText([
    `Anna${adultResult}`,
    `Ben${adultResult}`,
    `Clara${childResult}`,
    `David${childResult}`,
  ]);

  await page.getByTestId('review-start-next').click();
  const claraPassCard = page.getByTestId('pass-card').filter({ hasText: 'Clara' });
  await claraPassCard.getByTestId('pass-ticket-type').selectOption('youth');
  await claraPassCard.getByTestId('tariff-youth-family-presale').click();
  await page.getByTestId('season-fare-increase').fill('5');
  await page.getByTestId('season-save').click();
  await expect(page.getByTestId('home-season')).toContainText('Season 2027/28');

  await logVisit(page, { destination: 'Nordkette' });
  await expect(page.getByTestId('home-saved-total')).toHaveText('€210.63');
  await expect(page.getByTestId('home-break-even-status')).toHaveText('€1,911.37 to go');
  await expect(page.getByTestId('home-profile-row')).toContainText([
    'Anna€61.95 of €789',
    'Ben€61.95 of €789',
    'Clara€49.56 of €389',
    'David€37.17 of €155',
  ]);
  await page.getByTestId('home-season').click();
  await expect(page.getByTestId('season-archive')).toContainText('6 visits · €1,019.20');
});
