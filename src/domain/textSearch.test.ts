import { catalog } from '../data/catalog';
import { createTextSearch } from './textSearch';

const searchDestinations = createTextSearch(
  catalog.destinations,
  ({ name, town }) => `${name} ${town}`,
);

test.each([
  ['kuhtai', ['kuehtai']],
  ['Kuehtai', ['kuehtai']],
  [' KÜHTAI ', ['kuehtai']],
  ['rossau', ['baggersee-rossau']],
  ['Tulfes', ['glungezerbahn']],
  ['zirl eis', ['eislaufplatz-zirl']],
  ['Matterhorn', []],
])('the query %j finds %j', (query, expectedIds) => {
  expect(searchDestinations(query).map(({ id }) => id)).toEqual(expectedIds);
});
