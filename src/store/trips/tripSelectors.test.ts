import { createTestStore } from '../../../test/helpers/createTestStore';
import { createTrip } from '../../../test/helpers/createTrip';
import { createVisit } from '../../../test/helpers/recordFactories';
import { createSaveChange } from '../../domain/recordChanges';
import { commitChanges } from '../records/recordThunks';
import { selectMatchingVisit } from './tripSelectors';

test.each([
  ['2027-01-06', undefined],
  ['2027-01-07', 'visit-1'],
  ['2027-01-10', 'visit-1'],
])(
  'with a visit today, selectMatchingVisit for a trip on %s returns %s',
  async (date, expectedId) => {
    const { store } = await createTestStore({ scenario: 'single' });
    const trip = createTrip({ date });
    const visit = createVisit({
      id: 'visit-1',
      date: '2027-01-07',
      destinationId: trip.destinationId,
    });
    await store.dispatch(commitChanges([createSaveChange(visit)]));
    expect(selectMatchingVisit(store.getState(), trip)?.id).toBe(expectedId);
  },
);
