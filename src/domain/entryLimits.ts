import type { Destination } from './destinations';
import { getTotals, listDestinationVisits, type Ledger } from './ledger';
import { compareByCreation } from './ordering';

/** Returns the entries that `profileId` has left in the season, or null when there is no limit. */
export function countRemainingEntries(
  ledger: Ledger,
  destination: Destination,
  profileId: string,
): number | null {
  if (destination.entryLimitPerSeason === undefined) return null;
  const { visitCount } = getTotals(ledger.byDestinationId.get(destination.id), profileId);
  return Math.max(0, destination.entryLimitPerSeason - visitCount);
}

/** Maps the id of each visit that exceeds the entry limit to the ids of the affected profiles. */
export function findOverLimitEntries(
  ledger: Ledger,
  destination: Destination,
): ReadonlyMap<string, string[]> {
  const profileIdsByVisitId = new Map<string, string[]>();
  const entryLimit = destination.entryLimitPerSeason;
  if (entryLimit === undefined) return profileIdsByVisitId;

  const entryCounts = new Map<string, number>();
  for (const visit of listDestinationVisits(ledger, destination.id).sort(compareByCreation)) {
    const profileIds: string[] = [];
    for (const { profileId } of visit.attendees) {
      const entryCount = (entryCounts.get(profileId) ?? 0) + 1;
      entryCounts.set(profileId, entryCount);
      if (entryCount > entryLimit) profileIds.push(profileId);
    }
    if (profileIds.length > 0) profileIdsByVisitId.set(visit.id, profileIds);
  }
  return profileIdsByVisitId;
}
