import { createSelector } from '@reduxjs/toolkit';

import { calculateAttendeePrice } from '../../domain/attendeePricing';
import { findOverLimitEntries } from '../../domain/entryLimits';
import { listDestinationVisits, sumVisitAmountCents } from '../../domain/ledger';
import { createSaveChange, type RecordChange } from '../../domain/recordChanges';
import type { Attendee, Visit } from '../../domain/records';
import { createEditDraft } from '../../domain/visits/visitDraft';
import { defineDeviceValue } from '../device/defineDeviceValue';
import { commitChanges } from '../records/recordThunks';
import { selectDestination, selectDestinationsById } from '../selectors/destinationSelectors';
import { selectLedger, selectOverLimitEntries } from '../selectors/ledgerSelectors';
import {
  selectSeasonByDate,
  selectSeasonPasses,
  selectSeasons,
} from '../selectors/seasonSelectors';
import type { AppThunk, RootState } from '../storeTypes';
import { selectVisitQuote } from './visitSelectors';

/** A visit and those of its attendees who are over the entry limit with an amount above 0. */
export interface OverLimitAmount {
  visit: Visit;
  attendees: Attendee[];
}

/** Over-limit entries whose amount the user has confirmed on this device. */
const confirmedEntries = defineDeviceValue<{ entryKeys: string[] }>('confirmedOverLimitEntries', {
  entryKeys: [],
});

const getEntryKey = (visitId: string, profileId: string) => `${visitId}/${profileId}`;

export function confirmOverLimitAmounts(
  entries: readonly { visitId: string; profileId: string }[],
): AppThunk {
  const addedKeys = entries.map(({ visitId, profileId }) => getEntryKey(visitId, profileId));
  return confirmedEntries.updateValue(({ entryKeys }) => ({
    entryKeys: [...new Set([...entryKeys, ...addedKeys])],
  }));
}

const selectSeasonOverLimitAmounts = createSelector(
  [selectLedger, selectDestinationsById, confirmedEntries.selectValue],
  (ledger, destinationsById, { entryKeys }) => {
    const confirmedKeys = new Set(entryKeys);
    return [...ledger.byDestinationId].flatMap(([destinationId, totals]): OverLimitAmount[] => {
      const destination = destinationsById.get(destinationId);
      if (!destination || totals.visitCount <= (destination.entryLimitPerSeason ?? Infinity))
        return [];
      const profileIdsByVisitId = findOverLimitEntries(ledger, destination);
      return listDestinationVisits(ledger, destinationId).flatMap((visit) => {
        const attendees = visit.attendees.filter(
          ({ profileId, savedAmountCents }) =>
            savedAmountCents > 0 &&
            profileIdsByVisitId.get(visit.id)?.includes(profileId) &&
            !confirmedKeys.has(getEntryKey(visit.id, profileId)),
        );
        return attendees.length > 0 ? [{ visit, attendees }] : [];
      });
    });
  },
);

/** The unconfirmed over-limit amounts of all active seasons. Compare results with `shallowEqual`. */
export function selectOverLimitAmounts(state: RootState): OverLimitAmount[] {
  return selectSeasons(state)
    .filter((season) => season.status === 'active')
    .flatMap((season) => selectSeasonOverLimitAmounts(state, season.id));
}

export function resetOverLimitAmounts(): AppThunk<Promise<RecordChange[]>> {
  return commitChanges((state) =>
    selectOverLimitAmounts(state).map(({ visit, attendees }) =>
      createSaveChange({
        ...visit,
        attendees: visit.attendees.map((attendee) =>
          attendees.includes(attendee) ? { ...attendee, savedAmountCents: 0 } : attendee,
        ),
      }),
    ),
  );
}

/**
 * Compares the entries at the destination of `changedVisit` in two states. Returns each visit whose
 * entry at €0 is no longer over the limit, with its fare restored.
 */
export function listFareRestorations(
  previousState: RootState,
  state: RootState,
  changedVisit: Visit,
): { visit: Visit; addedCents: number }[] {
  const seasonId = selectSeasonByDate(state, changedVisit.date)?.id;
  const destination = selectDestination(state, changedVisit.destinationId);
  if (destination?.entryLimitPerSeason === undefined) return [];
  const previousEntries = selectOverLimitEntries(previousState, seasonId, destination.id);
  const entries = selectOverLimitEntries(state, seasonId, destination.id);

  return listDestinationVisits(selectLedger(state, seasonId), destination.id).flatMap((visit) => {
    const isFreed = ({ profileId, savedAmountCents }: Attendee) =>
      savedAmountCents === 0 &&
      previousEntries.get(visit.id)?.includes(profileId) &&
      !entries.get(visit.id)?.includes(profileId);
    if (!visit.attendees.some(isFreed)) return [];

    const { productOption } = selectVisitQuote(state, createEditDraft(visit), destination, visit);
    const attendees = visit.attendees.map((attendee) => {
      if (!isFreed(attendee)) return attendee;
      const { profileId, ticketType } = attendee;
      const { fare, amountCents } = calculateAttendeePrice({
        profile: { id: profileId, ticketType },
        ticketType,
        seasonPasses: selectSeasonPasses(state, seasonId),
        productOption,
        isOverLimit: false,
      });
      return { ...attendee, fareId: fare?.id, savedAmountCents: amountCents ?? 0 };
    });
    const addedCents = sumVisitAmountCents({ attendees }) - sumVisitAmountCents(visit);
    return addedCents > 0 ? [{ visit: { ...visit, attendees }, addedCents }] : [];
  });
}
