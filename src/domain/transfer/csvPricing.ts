import { calculateAttendeePrice, type AttendeePrice } from '../attendeePricing';
import type { Destination } from '../destinations';
import { countRemainingEntries } from '../entryLimits';
import { findDefaultProduct, type ProductOption } from '../productOptions';
import type { Profile, Season } from '../records';
import type { CsvImportContext, ResolvedEntry } from './csvTypes';

interface PricingInput {
  entry: ResolvedEntry;
  season: Season;
  destination: Destination;
  profile: Pick<Profile, 'id' | 'ticketType'>;
  /** The product of the visit that the entry joins. */
  productKey: string | undefined;
}

interface EntryPricer {
  calculatePrice: (input: PricingInput) => AttendeePrice;
  /** Counts an imported entry against the destination's entry limit. */
  countEntry: (input: PricingInput) => void;
}

export function createEntryPricer(context: CsvImportContext): EntryPricer {
  const importedCounts = new Map<string, number>();
  const optionsByKey = new Map<string, readonly ProductOption[]>();
  const getCountKey = ({ season, destination, profile }: PricingInput) =>
    `${season.id} ${destination.id} ${profile.id}`;
  const getImportedCount = (input: PricingInput) => importedCounts.get(getCountKey(input)) ?? 0;

  function findProduct({ entry, season, destination, productKey }: PricingInput) {
    const key = `${season.id} ${destination.id}`;
    const options = optionsByKey.get(key) ?? context.getProductOptions(season, destination.id);
    optionsByKey.set(key, options);
    return (
      options.find((option) => option.key === productKey) ??
      findDefaultProduct(options, destination, entry.date)
    );
  }

  function isOverLimit(input: PricingInput): boolean {
    const { season, destination, profile } = input;
    const remainingCount = countRemainingEntries(
      context.getLedger(season.id),
      destination,
      profile.id,
    );
    return remainingCount !== null && getImportedCount(input) >= remainingCount;
  }

  return {
    calculatePrice(input) {
      const { entry, season, profile } = input;
      const isAmountMissing = entry.amountCents === null;
      // A profile that the import creates has had no chance to get a pass.
      const isExistingProfile = context.profiles.some(({ id }) => id === profile.id);
      return calculateAttendeePrice({
        profile,
        seasonPasses: isExistingProfile ? context.getSeasonPasses(season.id) : [],
        productOption: isAmountMissing ? findProduct(input) : undefined,
        isOverLimit: isAmountMissing && isOverLimit(input),
        ticketType: entry.ticketType,
      });
    },
    countEntry(input) {
      if (input.destination.entryLimitPerSeason !== undefined)
        importedCounts.set(getCountKey(input), getImportedCount(input) + 1);
    },
  };
}
