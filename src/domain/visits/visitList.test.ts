import fc from 'fast-check';

import { createTestStore } from '../../../test/helpers/createTestStore';
import { anna, ben } from '../../../test/helpers/recordFactories';
import { selectDestinationsById } from '../../store/selectors/destinationSelectors';
import { selectDayLedgers } from '../../store/selectors/ledgerSelectors';
import { CATEGORIES } from '../enums';
import { buildVisitList } from './visitList';

test('buildVisitList returns the latest matching visits under complete month totals', async () => {
  const { store } = await createTestStore({ scenario: 'demo', visitCount: 60 });
  const days = selectDayLedgers(store.getState());
  const destinationsById = selectDestinationsById(store.getState());
  const filterArbitrary = fc.record({
    profileId: fc.constantFrom(undefined, anna.id, ben.id),
    category: fc.constantFrom(undefined, ...CATEGORIES),
  });

  fc.assert(
    fc.property(filterArbitrary, fc.integer({ min: 1, max: 150 }), (filter, maximumCount) => {
      const matchesProfile = ({ profileId }: { profileId: string }) =>
        profileId === (filter.profileId ?? profileId);
      const expectedVisits = days
        .flatMap((day) => day.visits)
        .filter((visit) => visit.attendees.some(matchesProfile))
        .filter((visit) =>
          [undefined, destinationsById.get(visit.destinationId)?.category].includes(
            filter.category,
          ),
        )
        .reverse();
      const expectedItems = expectedVisits.slice(0, maximumCount).flatMap((visit) => {
        const month = visit.date.slice(0, 7);
        const monthVisits = expectedVisits.filter(({ date }) => date.startsWith(month));
        const savedAmountCents = monthVisits
          .flatMap(({ attendees }) => attendees.filter(matchesProfile))
          .reduce((sumCents, attendee) => sumCents + attendee.savedAmountCents, 0);
        const header = { month, savedAmountCents, visitCount: monthVisits.length };
        return [...(monthVisits[0] === visit ? [header] : []), { key: visit.id }];
      });

      expect(buildVisitList(days, destinationsById, filter, maximumCount)).toMatchObject({
        items: expectedItems,
        hasMore: expectedVisits.length > maximumCount,
      });
    }),
  );
});
