import { listDestinationVisits } from '../../domain/ledger';
import {
  createDeleteChange,
  createSaveChange,
  type RecordChange,
} from '../../domain/recordChanges';
import { isLiveRecord, listLiveRecords, type Trip, type Visit } from '../../domain/records';
import { combineVisits } from '../../domain/visits/duplicateVisits';
import type { VisitDraft } from '../../domain/visits/visitDraft';
import type { VisitQuote } from '../../domain/visits/visitQuote';
import { createVisitRecords } from '../../domain/visits/visitRecords';
import { selectFareResetChanges } from '../destinations/exploreSelectors';
import { commitChanges } from '../records/recordThunks';
import { selectDayLedger, selectLedger, selectVisit } from '../selectors/ledgerSelectors';
import type { AppThunk, RootState } from '../storeTypes';
import { confirmOverLimitAmounts } from './overLimitEntries';

type CommitThunk = AppThunk<Promise<RecordChange[]>>;

/** A new visit is the last of its day and of its entry limit, even when the clock is slow. */
function getNextCreatedAt(state: RootState, { destination, season, date }: VisitQuote): number {
  const limitedVisits =
    destination.entryLimitPerSeason === undefined
      ? []
      : listDestinationVisits(selectLedger(state, season?.id), destination.id);
  return limitedVisits
    .concat(selectDayLedger(state, date)?.visits.slice(-1) ?? [])
    .reduce((createdAt, visit) => Math.max(createdAt, visit.createdAt + 1), Date.now());
}

function createLinkedTripChanges(
  state: RootState,
  visitId: string,
  fields: Partial<Trip>,
): RecordChange[] {
  return listLiveRecords(state.records.tables.trip)
    .filter((trip) => trip.visitId === visitId)
    .map((trip) => createSaveChange({ ...trip, ...fields }));
}

/** Writes the visit, its kept fares and the completion of its trip in one commit. */
export function saveVisit(draft: VisitDraft, quote: VisitQuote, original?: Visit): CommitThunk {
  return async (dispatch, getState) => {
    // The form has shown the limit warning for these amounts, so Home does not ask again.
    const confirmedEntries = quote.attendees
      .filter(({ exclusion, amountCents }) => exclusion === 'overLimit' && amountCents !== 0)
      .map(({ profile }) => ({ visitId: draft.visitId, profileId: profile.id }));
    if (confirmedEntries.length > 0) await dispatch(confirmOverLimitAmounts(confirmedEntries));

    const previousFares = getState().records.tables.fare;
    const undoChanges = await dispatch(
      commitChanges((state) => {
        const createdAt = original?.createdAt ?? getNextCreatedAt(state, quote);
        const changes = createVisitRecords(draft, quote, createdAt).map(createSaveChange);
        const trip = draft.tripId === null ? undefined : state.records.tables.trip[draft.tripId];
        return isLiveRecord(trip)
          ? [...changes, createSaveChange({ ...trip, status: 'done', visitId: draft.visitId })]
          : changes;
      }),
    );
    if (!draft.shouldKeepFares || !quote.season) return undoChanges;

    // The inverse of a new record is a tombstone, which would also remove the overridden catalog fare.
    const resetChanges = selectFareResetChanges(getState(), quote.season.id, quote.destination.id);
    return undoChanges.map(
      (change) =>
        resetChanges.find(({ record: { id } }) => id === change.record.id && !previousFares[id]) ??
        change,
    );
  };
}

/** A trip that the visit completed is planned again. */
export function deleteVisit(visitId: string): CommitThunk {
  return commitChanges((state) => [
    createDeleteChange({ kind: 'visit', id: visitId }),
    ...createLinkedTripChanges(state, visitId, { status: 'planned', visitId: undefined }),
  ]);
}

/** `photoId` is the user's choice when both visits have a photo. */
export function mergeVisits(leftId: string, rightId: string, photoId?: string): CommitThunk {
  return commitChanges(
    (state) => {
      const [left, right] = [selectVisit(state, leftId), selectVisit(state, rightId)];
      if (!left || !right) return [];
      const visit = combineVisits(left, right);
      const removedId = visit.id === leftId ? rightId : leftId;
      return [
        createSaveChange({ ...visit, photoId: photoId ?? visit.photoId }),
        createDeleteChange({ kind: 'visit', id: removedId }, visit.id),
        ...createLinkedTripChanges(state, removedId, { visitId: visit.id }),
      ];
    },
    { allowLockedProfiles: true },
  );
}
