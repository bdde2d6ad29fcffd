import { getPeriod, type Destination } from '../destinations';
import { countRemainingEntries } from '../entryLimits';
import { countDaysBetween, getYear, type IsoDate } from '../isoDate';
import { containsDate, type DateRange } from '../seasons';
import { splitIntoMonths } from '../statistics/monthRanges';
import { isAvailableOn, listDefaultAmountsCents, type PartyContext } from './partyContext';

const HINT_LEAD_DAY_COUNT = 60;

interface EntryTotals {
  entryCount: number;
  /** Entries without a known fare count as 0. */
  valueCents: number;
}

export interface UnusedEntries extends EntryTotals {
  destination: Destination;
  /** The profiles that have an entry left. */
  holders: (EntryTotals & { profileName: string })[];
  /** The last day on which the entries are worth `valueCents`. */
  lastDate: IsoDate;
}

export interface EntryDeadline {
  kind: 'winter' | 'season';
  date: IsoDate;
}

export function sumEntryTotals(parts: readonly EntryTotals[]): EntryTotals {
  return {
    entryCount: parts.reduce((sum, part) => sum + part.entryCount, 0),
    valueCents: parts.reduce((sum, part) => sum + part.valueCents, 0),
  };
}

function calculateEntryValues(
  context: PartyContext,
  destination: Destination,
  lastDate: IsoDate,
): UnusedEntries {
  const amountsCents = listDefaultAmountsCents(context, destination, lastDate);
  const holders = context.profiles
    .map((profile, index) => {
      const entryCount = countRemainingEntries(context.ledger, destination, profile.id) ?? 0;
      return {
        profileName: profile.name,
        entryCount,
        valueCents: entryCount * (amountsCents[index] ?? 0),
      };
    })
    .filter(({ entryCount }) => entryCount > 0);
  return { destination, holders, lastDate, ...sumEntryTotals(holders) };
}

/**
 * Lists the limited entries that can still be used from `today`, most valuable first. Each is valued
 * at the highest default fare in the remaining months.
 */
export function listUnusedEntries(context: PartyContext, today: IsoDate): UnusedEntries[] {
  const { startDate, endDate } = context.season;
  const monthEndDates = splitIntoMonths({
    startDate: today < startDate ? startDate : today,
    endDate,
  })
    .map((range) => range.endDate)
    .reverse();
  const compareValues = (left: EntryTotals, right: EntryTotals) =>
    right.valueCents - left.valueCents;
  return context.destinations
    .filter((destination) => destination.entryLimitPerSeason !== undefined)
    .flatMap((destination) =>
      monthEndDates
        .filter((date) => isAvailableOn(destination, date))
        .map((date) => calculateEntryValues(context, destination, date))
        .sort(compareValues)
        .slice(0, 1),
    )
    .filter(({ entryCount }) => entryCount > 0)
    .sort(compareValues);
}

/** Returns the end of the season or of the winter when it is at most `HINT_LEAD_DAY_COUNT` days away. */
export function findEntryDeadline(season: DateRange, today: IsoDate): EntryDeadline | undefined {
  if (!containsDate(season, today)) return undefined;
  const deadlines: EntryDeadline[] = [{ kind: 'season', date: season.endDate }];
  if (getPeriod(today) === 'winter')
    deadlines.push({ kind: 'winter', date: `${getYear(today)}-04-30` });
  return deadlines.find(
    ({ date }) => today <= date && countDaysBetween(today, date) <= HINT_LEAD_DAY_COUNT,
  );
}

/** Lists the entries that expire or lose value after `deadline`. */
export function listExpiringEntries(
  context: PartyContext,
  today: IsoDate,
  deadline: EntryDeadline,
): UnusedEntries[] {
  // A year-round pool may only lack a summer fare; its entries stay usable.
  const isAffected = ({ category, catalog }: Destination) =>
    deadline.kind === 'season' || category === 'lift' || catalog?.operatingPeriod === 'winter';
  return listUnusedEntries(context, today).filter(
    ({ destination, lastDate, valueCents }) =>
      isAffected(destination) && lastDate <= deadline.date && valueCents > 0,
  );
}
