import { createTestStore } from '../../../test/helpers/createTestStore';
import { createVisit } from '../../../test/helpers/recordFactories';
import { resolveDestinations } from '../../domain/destinations';
import {
  createDestinationFormValues,
  destinationFormSchema,
} from '../../domain/explore/destinationForm';
import { fareFormSchema } from '../../domain/explore/fareForm';
import { createSaveChange } from '../../domain/recordChanges';
import { commitChanges } from '../records/recordThunks';
import {
  selectDestination,
  selectFares,
  selectVisibleDestinations,
} from '../selectors/destinationSelectors';
import {
  deleteDestination,
  deleteProduct,
  saveDestination,
  saveProduct,
  setDestinationHidden,
} from './destinationThunks';
import {
  selectCurrentLedger,
  selectFareResetChanges,
  selectHiddenDestinations,
  selectIsDestinationReferenced,
  selectRecentDestinations,
} from './exploreSelectors';

const seasonId = 'season-2026';
const lizum = { seasonId, destinationId: 'axamer-lizum' };
const DAY_TICKET = { product: 'day_ticket', period: 'winter' };
const DAY_TICKET_AMOUNTS = {
  adult: '67',
  child: '40',
  youth: '53,50',
  senior: '60,50',
  other: '57',
};

let store;
beforeEach(async () => {
  ({ store } = await createTestStore({ scenario: 'single' }));
});

const listFares = (scope = lizum) =>
  selectFares(store.getState(), scope.seasonId, scope.destinationId);
const listResetChanges = (scope = lizum) =>
  selectFareResetChanges(store.getState(), scope.seasonId, scope.destinationId);
const saveVisits = (...visits) =>
  store.dispatch(commitChanges(visits.map((visit) => createSaveChange(createVisit(visit)))));
const parseFareForm = (identity, amounts) =>
  fareFormSchema.parse({
    label: '',
    ...identity,
    amounts: { adult: '', child: '', youth: '', senior: '', other: '', ...amounts },
  });
const submitDestinationForm = (values, destination?) =>
  store.dispatch(
    saveDestination(
      destinationFormSchema.parse({ ...createDestinationFormValues(destination), ...values }),
      destination,
    ),
  );

test('a correction writes only the changed fares and leaves saved visits unchanged', async () => {
  await saveVisits({});
  await store.dispatch(
    saveProduct(
      lizum,
      parseFareForm(DAY_TICKET, { ...DAY_TICKET_AMOUNTS, adult: '12,34', child: '' }),
      'day_ticket.winter',
    ),
  );

  expect(Object.keys(store.getState().records.tables.fare)).toHaveLength(2);
  expect(listFares().slice(0, 2)).toMatchObject([
    { ticketType: 'adult', amountCents: 1234, source: 'user' },
    { ticketType: 'youth', amountCents: 5350, source: 'catalog' },
  ]);
  expect(selectCurrentLedger(store.getState()).savedAmountCents).toBe(6700);
});

test('adding an existing product keeps the fares of its blank ticket types', async () => {
  await store.dispatch(saveProduct(lizum, parseFareForm(DAY_TICKET, { child: '30' })));
  expect(
    listFares()
      .slice(0, 3)
      .map((fare) => fare.amountCents),
  ).toEqual([6700, 3000, 5350]);
});

test('a reset restores corrected and removed catalog fares and keeps added ones', async () => {
  await store.dispatch(
    saveProduct(lizum, parseFareForm({ product: 'evening', period: 'winter' }, { adult: '20' })),
  );
  const expectedFares = listFares();
  await store.dispatch(saveProduct(lizum, parseFareForm(DAY_TICKET, { adult: '70' })));
  await store.dispatch(deleteProduct(lizum, 'half_day.winter'));
  expect(listFares()).toHaveLength(expectedFares.length - 5);

  await store.dispatch(commitChanges(listResetChanges()));
  expect(listFares()).toEqual(expectedFares);
  expect(listResetChanges()).toEqual([]);
});

test('a reset in a season newer than the catalog keeps the provenance', async () => {
  ({ store } = await createTestStore({ scenario: 'single', now: '2028-01-07T10:00:00Z' }));
  const scope = { ...lizum, seasonId: 'season-2027' };
  const [expectedFare] = listFares(scope);
  await store.dispatch(deleteProduct(scope, 'day_ticket.winter'));
  await store.dispatch(commitChanges(listResetChanges(scope)));
  expect(listFares(scope)[0]).toEqual({ ...expectedFare, source: 'copy', priceSeason: '2026/27' });
});

test('renaming a custom product moves its fares, and deleting the destination can be undone', async () => {
  const scope = { seasonId, destinationId: await submitDestinationForm({ name: 'Therme' }) };
  const identity = { product: 'custom', period: 'all_year', label: 'Abend' };
  await store.dispatch(saveProduct(scope, parseFareForm(identity, { adult: '19' })));
  await store.dispatch(
    saveProduct(
      scope,
      parseFareForm({ ...identity, label: 'Nacht' }, { adult: '19' }),
      'custom.all_year.Abend',
    ),
  );

  const undoChanges = await store.dispatch(deleteDestination(scope.destinationId));
  expect(selectDestination(store.getState(), scope.destinationId)).toBeUndefined();
  expect(listFares(scope)).toEqual([]);
  await store.dispatch(commitChanges(undoChanges));
  expect(selectDestination(store.getState(), scope.destinationId)).toMatchObject({
    name: 'Therme',
    custom: true,
  });
  expect(listFares(scope)).toMatchObject([{ label: 'Nacht', amountCents: 1900 }]);
});

test('a destination with visits can be hidden but not deleted', async () => {
  const destinationId = await submitDestinationForm({ name: 'Therme' });
  await saveVisits({ destinationId });
  expect(selectIsDestinationReferenced(store.getState(), destinationId)).toBe(true);
  await expect(store.dispatch(deleteDestination(destinationId))).rejects.toMatchObject({
    code: 'destinationHasVisits',
  });

  await store.dispatch(
    setDestinationHidden(selectDestination(store.getState(), destinationId), true),
  );
  expect(selectHiddenDestinations(store.getState())).toMatchObject([{ id: destinationId }]);
  expect(selectVisibleDestinations(store.getState())).toHaveLength(74);
  expect(selectRecentDestinations(store.getState())).toEqual([]);
  expect(selectCurrentLedger(store.getState()).visitCount).toBe(1);
});

test('an edit of a bundled destination keeps its catalog attributes and can clear fields', async () => {
  const original = selectDestination(store.getState(), 'ischgl');
  await submitDestinationForm({ position: null, entryLimitPerSeason: '' }, original);
  const edited = selectDestination(store.getState(), 'ischgl');
  expect(edited).toMatchObject({ name: original.name, custom: false, catalog: original.catalog });
  expect([edited.lat, edited.lng, edited.entryLimitPerSeason]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

describe('after a catalog update', () => {
  const getDestination = () => selectDestination(store.getState(), 'ischgl');
  const setHidden = (isHidden) => store.dispatch(setDestinationHidden(getDestination(), isHidden));
  const resolveWithCatalog = (entry) =>
    resolveDestinations([entry], store.getState().records.tables.destination).get('ischgl');

  test('a destination that was only hidden or shown again has the new details', async () => {
    const updatedEntry = { ...getDestination(), entryLimitPerSeason: 9 };
    await setHidden(true);
    expect(resolveWithCatalog(updatedEntry)).toEqual({ ...updatedEntry, isHidden: true });
    await setHidden(false);
    expect(resolveWithCatalog(updatedEntry)).toEqual(updatedEntry);
    expect(resolveWithCatalog({ ...updatedEntry, isHidden: true }).isHidden).toBe(true);
  });

  test('an edit applies until the user restores the original details', async () => {
    const original = getDestination();
    const updatedEntry = { ...original, entryLimitPerSeason: 9 };
    await setHidden(true);
    await submitDestinationForm({ entryLimitPerSeason: '7' }, getDestination());
    await setHidden(false);
    expect(resolveWithCatalog(updatedEntry).entryLimitPerSeason).toBe(7);
    await submitDestinationForm(createDestinationFormValues(original), getDestination());
    expect(resolveWithCatalog(updatedEntry)).toEqual(updatedEntry);
  });
});

test('selectRecentDestinations lists each destination once, latest first', async () => {
  await saveVisits(
    { destinationId: 'kuehtai', date: '2027-01-01' },
    { destinationId: 'ischgl', date: '2027-01-02' },
    { destinationId: 'kuehtai', date: '2027-01-03' },
  );
  expect(selectRecentDestinations(store.getState()).map(({ id }) => id)).toEqual([
    'kuehtai',
    'ischgl',
  ]);
});
