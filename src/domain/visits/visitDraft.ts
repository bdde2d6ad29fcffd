import type { TicketType } from '../enums';
import type { IsoDate } from '../isoDate';
import type { Trip, Visit } from '../records';

export interface AttendeeInput {
  profileId: string;
  ticketType: TicketType | null;
  amountText: string | null;
}

/** The user's input for one visit. `quoteVisit` supplies the pricing fields that are null. */
export interface VisitDraft {
  visitId: string;
  /** The trip that the visit completes. */
  tripId: string | null;
  destinationId: string;
  /** Null is today, also after midnight. */
  date: IsoDate | null;
  productKey: string | null;
  attendees: AttendeeInput[] | null;
  companion: string;
  photoId: string | null;
  shouldKeepFares: boolean;
}

export function createAttendeeInput(profileId: string): AttendeeInput {
  return { profileId, ticketType: null, amountText: null };
}

export function createDraft(visitId: string, destinationId: string): VisitDraft {
  return {
    visitId,
    tripId: null,
    destinationId,
    date: null,
    productKey: null,
    attendees: null,
    companion: '',
    photoId: null,
    shouldKeepFares: false,
  };
}

export function createTripDraft(visitId: string, trip: Trip, today: IsoDate): VisitDraft {
  return {
    ...createDraft(visitId, trip.destinationId),
    tripId: trip.id,
    date: trip.date <= today ? trip.date : null,
    attendees: trip.profileIds.length > 0 ? trip.profileIds.map(createAttendeeInput) : null,
  };
}

/** Returns the destination, product and profiles of `visit` for today, at today's fares. */
export function createRepeatDraft(visitId: string, visit: Visit): VisitDraft {
  return {
    ...createDraft(visitId, visit.destinationId),
    productKey: visit.productKey ?? null,
    attendees: visit.attendees.map(({ profileId }) => createAttendeeInput(profileId)),
  };
}

export function createEditDraft(visit: Visit): VisitDraft {
  return {
    ...createRepeatDraft(visit.id, visit),
    date: visit.date,
    companion: visit.companion ?? '',
    photoId: visit.photoId ?? null,
  };
}

export function clearTypedAmounts({ attendees }: VisitDraft): VisitDraft['attendees'] {
  return attendees?.map((attendee) => ({ ...attendee, amountText: null })) ?? null;
}
