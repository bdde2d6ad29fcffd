import type { Destination } from '../../domain/destinations';
import type { Visit } from '../../domain/records';
import { hasAttendee, listDuplicateVisits } from '../../domain/visits/duplicateVisits';
import { createRepeatDraft, type VisitDraft } from '../../domain/visits/visitDraft';
import { listRepeatableVisits } from '../../domain/visits/visitHistory';
import { quoteVisit, type VisitQuote } from '../../domain/visits/visitQuote';
import { findMissingInput } from '../../domain/visits/visitRecords';
import { selectToday } from '../runtimeSlice';
import { selectDestinationsById, selectProductOptions } from '../selectors/destinationSelectors';
import {
  selectDayLedger,
  selectDayLedgers,
  selectLedger,
  selectOverLimitEntries,
} from '../selectors/ledgerSelectors';
import { selectProfiles, selectSelectableProfiles } from '../selectors/profileSelectors';
import { selectSeasonByDate, selectSeasonPasses } from '../selectors/seasonSelectors';
import type { RootState } from '../storeTypes';

/** Not memoised; compare results by value. Saving the draft does not change its quote. */
export function selectVisitQuote(
  state: RootState,
  draft: VisitDraft,
  destination: Destination,
  original?: Visit,
): VisitQuote {
  const date = draft.date ?? selectToday(state);
  const season = selectSeasonByDate(state, date);
  return quoteVisit(draft, {
    date,
    destination,
    original,
    season,
    seasonPasses: selectSeasonPasses(state, season?.id),
    productOptions: selectProductOptions(state, season?.id, destination.id),
    ledger: selectLedger(state, season?.id),
    days: selectDayLedgers(state),
    profiles: selectProfiles(state),
    selectableProfiles: selectSelectableProfiles(state),
    destinationsById: selectDestinationsById(state),
  });
}

export interface RepeatOption {
  visit: Visit;
  quote: VisitQuote;
  /** Why the repeat needs the form. */
  conflict: 'duplicate' | 'overLimit' | 'missingFare' | undefined;
}

function findRepeatConflict(visit: Visit, quote: VisitQuote): RepeatOption['conflict'] {
  if (quote.duplicates.length > 0) return 'duplicate';
  if (quote.attendees.some(({ exclusion }) => exclusion === 'overLimit')) return 'overLimit';
  const isProductReplaced = visit.productKey !== undefined && visit.productKey !== quote.productKey;
  return isProductReplaced || findMissingInput(quote) ? 'missingFare' : undefined;
}

/** Not memoised; compare results by value. Empty unless today is in an active season. */
export function selectRepeatOptions(state: RootState): RepeatOption[] {
  const today = selectToday(state);
  if (selectSeasonByDate(state, today)?.status !== 'active') return [];
  const findVisibleDestination = ({ destinationId }: Visit) => {
    const destination = selectDestinationsById(state).get(destinationId);
    return destination?.isHidden ? undefined : destination;
  };
  const profiles = selectSelectableProfiles(state);
  return listRepeatableVisits(
    selectDayLedgers(state),
    today,
    (visit) =>
      findVisibleDestination(visit) !== undefined &&
      profiles.some(({ id }) => hasAttendee(visit, id)),
  ).flatMap((visit) => {
    const destination = findVisibleDestination(visit);
    if (!destination) return [];
    const quote = selectVisitQuote(state, createRepeatDraft('', visit), destination);
    return [{ visit, quote, conflict: findRepeatConflict(visit, quote) }];
  });
}

interface VisitFlags {
  isOverLimit: boolean;
  isOrphaned: boolean;
  isWithoutSeason: boolean;
  isReadOnly: boolean;
  duplicate: Visit | undefined;
}

/** Compare results with `shallowEqual`. With `profileId`, only that profile's entry limit counts. */
export function selectVisitFlags(state: RootState, visit: Visit, profileId?: string): VisitFlags {
  const season = selectSeasonByDate(state, visit.date);
  const day = selectDayLedger(state, visit.date);
  const overLimitProfileIds =
    selectOverLimitEntries(state, season?.id, visit.destinationId).get(visit.id) ?? [];
  return {
    isOverLimit: overLimitProfileIds.some((id) => profileId === undefined || id === profileId),
    isOrphaned: day?.orphanedVisits.includes(visit) ?? false,
    isWithoutSeason: !season,
    isReadOnly: season?.status === 'closed',
    duplicate: listDuplicateVisits(visit, day?.visits ?? [], selectDestinationsById(state))[0],
  };
}

export function selectOrphanedVisitCount(state: RootState): number {
  return selectDayLedgers(state).reduce((count, day) => count + day.orphanedVisits.length, 0);
}
