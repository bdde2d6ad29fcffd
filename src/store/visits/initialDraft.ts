import { createRandomId } from '../../domain/recordIds';
import { listLiveRecords } from '../../domain/records';
import {
  createDraft,
  createRepeatDraft,
  createTripDraft,
  type VisitDraft,
} from '../../domain/visits/visitDraft';
import { selectToday } from '../runtimeSlice';
import { selectDestination } from '../selectors/destinationSelectors';
import { selectVisit } from '../selectors/ledgerSelectors';
import { selectProfileAliases } from '../selectors/profileSelectors';
import type { RootState } from '../storeTypes';
import { selectPendingVisitForm } from './visitPhotos';

export interface DraftSource {
  destinationId?: string;
  tripId?: string;
  /** The visit to repeat. */
  sourceVisitId?: string;
  /** The `visitId` of the draft that was pending at a restart. */
  draftId?: string;
}

export function selectRecoveredDraft(
  state: RootState,
  visitId: string | undefined,
): VisitDraft | undefined {
  const draft = selectPendingVisitForm(state).form?.draft;
  return draft?.visitId === visitId ? draft : undefined;
}

/** Returns undefined when `source` names no existing record, so that the user picks a destination. */
export function createInitialDraft(
  state: RootState,
  { destinationId, tripId, sourceVisitId, draftId }: DraftSource,
): VisitDraft | undefined {
  const trip = listLiveRecords(state.records.tables.trip).find(({ id }) => id === tripId);
  if (trip) {
    const profileIds = trip.profileIds.flatMap((id) => selectProfileAliases(state)[id] ?? []);
    return createTripDraft(createRandomId(), { ...trip, profileIds }, selectToday(state));
  }
  const sourceVisit = selectVisit(state, sourceVisitId);
  if (sourceVisit) return createRepeatDraft(createRandomId(), sourceVisit);
  if (destinationId !== undefined && selectDestination(state, destinationId))
    return createDraft(createRandomId(), destinationId);
  return selectRecoveredDraft(state, draftId);
}
