import { catalog } from '../data/catalog';
import { matchCatalogSeason } from './catalog';
import { listCatalogFares } from './fares';
import { findDefaultProduct, findFare, listProductOptions } from './productOptions';
import { getPassYearRange } from './seasons';

function findDefaultOption(destinationId, date) {
  const destination = catalog.destinations.find(({ id }) => id === destinationId);
  const fares = listCatalogFares(
    matchCatalogSeason(catalog, getPassYearRange(date)),
    'season-2026',
    destinationId,
  );
  return findDefaultProduct(listProductOptions(fares), destination, date);
}

test.each([
  ['kuehtai', '2026-10-31', 'round_trip.summer'],
  ['kuehtai', '2026-11-01', 'day_ticket.winter'],
  ['kuehtai', '2027-04-30', 'day_ticket.winter'],
  ['kuehtai', '2027-05-01', 'round_trip.summer'],
  ['stubaier-gletscher', '2026-10-01', 'day_ticket.winter'],
  ['stubaier-gletscher', '2027-05-31', 'day_ticket.winter'],
  ['stubaier-gletscher', '2027-06-01', undefined],
  ['hochkoessen', '2027-01-07', undefined],
  ['nordkette', '2027-01-07', 'round_trip.all_year'],
  ['hallenbad-hoettinger-au', '2027-01-07', 'hours_2_5.all_year'],
])('the default product of %s on %s is %s', (destinationId, date, expectedKey) => {
  expect(findDefaultOption(destinationId, date)?.key).toBe(expectedKey);
});

test('youth, senior and other fall back to the adult fare, and a child does not', () => {
  const option = findDefaultOption('museum-der-voelker', '2027-01-07');
  expect(
    ['youth', 'senior', 'other', 'child'].map(
      (ticketType) => findFare(option, ticketType)?.ticketType,
    ),
  ).toEqual(['adult', 'adult', 'adult', undefined]);
});
