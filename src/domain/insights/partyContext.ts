import { calculateAttendeePrice } from '../attendeePricing';
import { isInOperatingPeriod, type Destination } from '../destinations';
import type { IsoDate } from '../isoDate';
import type { Ledger } from '../ledger';
import { findDefaultProduct, type ProductOption } from '../productOptions';
import type { Profile, SeasonPass } from '../records';
import type { DateRange } from '../seasons';

/** The inputs for valuing the visits of `profiles` in one season. */
export interface PartyContext {
  season: DateRange;
  seasonPasses: readonly SeasonPass[];
  ledger: Ledger;
  profiles: readonly Profile[];
  destinations: readonly Destination[];
  getProductOptions: (destinationId: string) => readonly ProductOption[];
}

/** A season without any pass has not been set up yet; every profile then counts as a holder. */
export function listPassHolders(
  profiles: readonly Profile[],
  seasonPasses: readonly SeasonPass[],
): Profile[] {
  return profiles.filter(
    ({ id }) => seasonPasses.length === 0 || seasonPasses.some((pass) => pass.profileId === id),
  );
}

export function isAvailableOn(destination: Destination, date: IsoDate): boolean {
  return !destination.isHidden && isInOperatingPeriod(destination, date);
}

/** Returns the default fare on `date` for each of `context.profiles`; 0 where none is known. */
export function listDefaultAmountsCents(
  { profiles, seasonPasses, getProductOptions }: PartyContext,
  destination: Destination,
  date: IsoDate,
): number[] {
  const productOption = findDefaultProduct(getProductOptions(destination.id), destination, date);
  return profiles.map(
    (profile) =>
      calculateAttendeePrice({ profile, seasonPasses, productOption, isOverLimit: false })
        .amountCents ?? 0,
  );
}
