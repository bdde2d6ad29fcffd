import { createSelector } from '@reduxjs/toolkit';

import { groupByKey } from '../../domain/groupByKey';
import { isLiveRecord, listLiveRecords, type Trip, type Visit } from '../../domain/records';
import { compareTrips, getTripState } from '../../domain/trips/tripRules';
import { selectToday } from '../runtimeSlice';
import { selectDayLedger } from '../selectors/ledgerSelectors';
import type { RootState } from '../storeTypes';

export const selectTripTable = (state: RootState) => state.records.tables.trip;

export function selectTrip(state: RootState, tripId: string): Trip | undefined {
  const record = selectTripTable(state)[tripId];
  // A deep link can supply a property name of Object.prototype as `tripId`.
  return record?.id === tripId && isLiveRecord(record) ? record : undefined;
}

/** In chronological order. */
export const selectTrips = createSelector([selectTripTable], (table) =>
  listLiveRecords(table).sort(compareTrips),
);

export const selectTripsByDate = createSelector([selectTrips], (trips) =>
  groupByKey(trips, (trip) => trip.date),
);

/** Each list starts with the trip nearest to today. A completed trip is past whatever its date. */
export const selectTripLists = createSelector([selectTrips, selectToday], (trips, today) => {
  const isPast = (trip: Trip) => trip.date < today || trip.status === 'done';
  return { upcoming: trips.filter((trip) => !isPast(trip)), past: trips.filter(isPast).reverse() };
});

/** Planned trips from today on, in chronological order. */
export const selectPlannedTrips = createSelector([selectTripLists], ({ upcoming }) =>
  upcoming.filter((trip) => trip.status === 'planned'),
);

export const selectLatestOverdueTrip = createSelector([selectTrips, selectToday], (trips, today) =>
  trips.findLast((trip) => getTripState(trip, today) === 'overdue'),
);

/** Returns a visit to the destination of `trip` on its date, or today for a trip in the future. */
export function selectMatchingVisit(state: RootState, trip: Trip): Visit | undefined {
  const today = selectToday(state);
  return selectDayLedger(state, trip.date > today ? today : trip.date)?.visits.find(
    (visit) => visit.destinationId === trip.destinationId,
  );
}
