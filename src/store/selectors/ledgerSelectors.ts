import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { findOverLimitEntries } from '../../domain/entryLimits';
import { groupByKey } from '../../domain/groupByKey';
import { getIsoMonth, type IsoDate } from '../../domain/isoDate';
import {
  buildDayLedger,
  buildLedger,
  buildMonthLedger,
  type DayLedger,
  type Ledger,
} from '../../domain/ledger';
import { compareStrings } from '../../domain/ordering';
import type { Visit } from '../../domain/records';
import { calculateSavings } from '../../domain/savings';
import { findSeasonByDate } from '../../domain/seasons';
import type { RootState } from '../storeTypes';
import { selectDestination } from './destinationSelectors';
import { selectProfileAliases } from './profileSelectors';
import { selectSeasonPasses, selectSeasons } from './seasonSelectors';

const getDayLedger = weakMapMemoize(buildDayLedger);
const getMonthLedger = weakMapMemoize(buildMonthLedger);
const getLedger = weakMapMemoize(buildLedger);

function combineDays(days: readonly DayLedger[]): Ledger {
  const daysByMonth = groupByKey(days, (day) => getIsoMonth(day.date));
  return getLedger(
    ...Array.from(daysByMonth, ([month, monthDays]) => getMonthLedger(month, ...monthDays)),
  );
}

const selectVisitsByDate = (state: RootState) => state.records.visitsByDate;

/** Every day with visits, across seasons, in chronological order. */
export const selectDayLedgers = createSelector(
  [selectVisitsByDate, selectProfileAliases],
  (visitsByDate, aliases) =>
    Object.entries(visitsByDate)
      .map(([date, visits]) => getDayLedger(date, visits, aliases))
      .sort((left, right) => compareStrings(left.date, right.date)),
);

export function selectDayLedger(state: RootState, date: IsoDate): DayLedger | undefined {
  const visits = selectVisitsByDate(state)[date];
  return visits && getDayLedger(date, visits, selectProfileAliases(state));
}

const selectDaysBySeasonId = createSelector([selectDayLedgers, selectSeasons], (days, seasons) =>
  groupByKey(days, (day) => findSeasonByDate(seasons, day.date)?.id),
);

/**
 * Arguments: `(state, seasonId)`. An undefined `seasonId` selects the visits that no season contains,
 * which sync can produce.
 */
export const selectLedger = createSelector(
  [(state: RootState, seasonId: string | undefined) => selectDaysBySeasonId(state).get(seasonId)],
  (days) => combineDays(days ?? []),
);

/** Arguments: `(state, seasonId, profileId?)`. Without `profileId`, the savings of the household. */
export const selectSavings = createSelector(
  [
    selectLedger,
    selectSeasonPasses,
    (_state: RootState, _seasonId: string | undefined, profileId?: string) => profileId,
  ],
  calculateSavings,
);

/** Arguments: `(state, seasonId, destinationId)`. Maps visit id to the profile ids over the limit. */
export const selectOverLimitEntries = createSelector(
  [
    selectLedger,
    (state: RootState, _seasonId: string | undefined, destinationId: string) =>
      selectDestination(state, destinationId),
  ],
  (ledger, destination) =>
    destination ? findOverLimitEntries(ledger, destination) : new Map<string, string[]>(),
);

/** Arguments: `(state, visitId)`. Attendees are resolved to live profiles unless the visit is orphaned. */
export const selectVisit = createSelector(
  [selectDayLedgers, (_state: RootState, visitId: string | undefined) => visitId],
  (days, visitId): Visit | undefined => {
    if (visitId === undefined) return undefined;
    const hasId = (visit: Visit) => visit.id === visitId;
    for (const day of days) {
      const visit = day.visits.find(hasId) ?? day.orphanedVisits.find(hasId);
      if (visit) return visit;
    }
    return undefined;
  },
);
