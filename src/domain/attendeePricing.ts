import type { TicketType } from './enums';
import type { Fare } from './fares';
import { findFare, type ProductOption } from './productOptions';
import type { Profile, SeasonPass } from './records';

export interface AttendeePrice {
  ticketType: TicketType;
  /** Its `ticketType` differs from the attendee's when the adult fare is the fallback. */
  fare: Fare | undefined;
  /** Null when no fare exists and the user has to enter the amount. */
  amountCents: number | null;
  /** Why the pass does not cover the entry; `amountCents` is then 0. */
  exclusion?: 'overLimit' | 'noPass';
}

interface AttendeePriceInput {
  profile: Pick<Profile, 'id' | 'ticketType'>;
  seasonPasses: readonly Pick<SeasonPass, 'profileId' | 'ticketType'>[];
  productOption: ProductOption | undefined;
  isOverLimit: boolean;
  /** Overrides the ticket type of the profile's pass. */
  ticketType?: TicketType;
}

/** Calculates the amount that the app supplies for one attendee: in the form, a repeat or an import. */
export function calculateAttendeePrice(input: AttendeePriceInput): AttendeePrice {
  const pass = input.seasonPasses.find(({ profileId }) => profileId === input.profile.id);
  const ticketType = input.ticketType ?? pass?.ticketType ?? input.profile.ticketType;
  const fare = findFare(input.productOption, ticketType);
  if (input.isOverLimit) return { ticketType, fare, amountCents: 0, exclusion: 'overLimit' };
  // A season without any pass has not been set up yet, which does not imply that nobody holds one.
  if (!pass && input.seasonPasses.length > 0)
    return { ticketType, fare, amountCents: 0, exclusion: 'noPass' };
  return { ticketType, fare, amountCents: fare?.amountCents ?? null };
}
