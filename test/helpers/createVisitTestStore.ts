import { createRandomId } from '../../src/domain/recordIds';
import type { Profile, StoredRecord, Visit } from '../../src/domain/records';
import {
  createAttendeeInput,
  createDraft,
  createEditDraft,
  type AttendeeInput,
  type VisitDraft,
} from '../../src/domain/visits/visitDraft';
import { writeEntries } from '../../src/store/records/recordThunks';
import { selectDestination } from '../../src/store/selectors/destinationSelectors';
import { selectVisit } from '../../src/store/selectors/ledgerSelectors';
import { selectVisitQuote } from '../../src/store/visits/visitSelectors';
import { saveVisit } from '../../src/store/visits/visitThunks';
import { createTestStore, type TestStoreOptions } from './createTestStore';

type DraftFields = Partial<VisitDraft>;

export function createInput(profile: Profile, fields: Partial<AttendeeInput> = {}) {
  return { ...createAttendeeInput(profile.id), ...fields };
}

export function listAmounts(visit: Visit) {
  return visit.attendees.map((attendee) => attendee.savedAmountCents);
}

/** A test store, by default of the `family` scenario, with the operations of the visit form. */
export async function createVisitTestStore(options: TestStoreOptions = {}) {
  const { store, services } = await createTestStore({ scenario: 'family', ...options });
  const getVisit = (visitId: string) => selectVisit(store.getState(), visitId)!;

  function quoteDraft(draft: VisitDraft, original?: Visit) {
    const destination = selectDestination(store.getState(), draft.destinationId)!;
    return selectVisitQuote(store.getState(), draft, destination, original);
  }

  async function saveDraft(draft: VisitDraft, original?: Visit) {
    await store.dispatch(saveVisit(draft, quoteDraft(draft, original), original));
    return getVisit(draft.visitId);
  }

  return {
    store,
    services,
    getVisit,
    saveDraft,
    getQuote: (destinationId: string, fields?: DraftFields) =>
      quoteDraft({ ...createDraft(createRandomId(), destinationId), ...fields }),
    addVisit: (destinationId: string, fields?: DraftFields) =>
      saveDraft({ ...createDraft(createRandomId(), destinationId), ...fields }),
    editVisit: (visit: Visit, fields: DraftFields) =>
      saveDraft({ ...createEditDraft(visit), ...fields }, visit),
    /** Writes records as sync does, without product rules. */
    receiveRecords: (...records: StoredRecord[]) =>
      store.dispatch(writeEntries(() => records.map((record) => ({ record, isPending: false })))),
  };
}
