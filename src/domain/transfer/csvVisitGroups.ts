import { groupByKey } from '../groupByKey';
import type { Visit } from '../records';
import type { ResolvedEntry } from './csvTypes';

/** Entries of one visit. They share date and destination, and their profiles are distinct. */
export interface VisitGroup {
  date: string;
  destinationId: string;
  entries: ResolvedEntry[];
  /** The id that the file gives to a visit which is not on this device. */
  visitId?: string;
  existingVisit?: Visit;
  /** A person of this group also occurs in an earlier group with the same date and destination. */
  isRepeat: boolean;
}

type Occasion = Pick<Visit, 'date' | 'destinationId'>;

const getOccasionKey = ({ date, destinationId }: Occasion) => `${date} ${destinationId}`;
const getAttendeeKey = (occasion: Occasion, profileId: string) =>
  `${getOccasionKey(occasion)} ${profileId}`;
const hasProfile = (items: readonly { profileId: string }[], profileId: string) =>
  items.some((item) => item.profileId === profileId);

/** Groups by `visitId`, date and destination. The nth entry of a person belongs to the nth visit. */
function splitIntoGroups(entries: readonly ResolvedEntry[]): VisitGroup[] {
  const entriesByKey = groupByKey(
    entries,
    (entry) => `${entry.visitId ?? ''} ${getOccasionKey(entry)}`,
  );
  return [...entriesByKey.values()].flatMap((occasionEntries) => {
    const groups: VisitGroup[] = [];
    const countsByProfileId = new Map<string, number>();
    for (const entry of occasionEntries) {
      const { date, destinationId, profileId, visitId } = entry;
      const index = countsByProfileId.get(profileId) ?? 0;
      countsByProfileId.set(profileId, index + 1);
      (groups[index] ??= {
        date,
        destinationId,
        visitId,
        isRepeat: index > 0,
        entries: [],
      }).entries.push(entry);
    }
    return groups;
  });
}

/** A row that was copied to record another visit repeats a `visitId`; only one group keeps it. */
function matchByVisitId(groups: readonly VisitGroup[], visits: readonly Visit[]): VisitGroup[] {
  const visitsById = new Map(visits.map((visit) => [visit.id, visit]));
  return [...groupByKey(groups, (group) => group.visitId)].flatMap(([visitId, idGroups]) => {
    const existingVisit = visitsById.get(visitId ?? '');
    const owner =
      (existingVisit &&
        idGroups.find((group) => getOccasionKey(group) === getOccasionKey(existingVisit))) ??
      idGroups[0];
    return idGroups.map((group) =>
      group === owner ? { ...group, existingVisit } : { ...group, visitId: undefined },
    );
  });
}

/** Pairs entries with attendees one to one, by date, destination and profile; equal amounts first. */
function matchByAttendee(
  entries: readonly ResolvedEntry[],
  visits: readonly Visit[],
): Map<ResolvedEntry, Visit> {
  const visitsByEntry = new Map<ResolvedEntry, Visit>();
  const occasionKeys = new Set(entries.map(getOccasionKey));
  const unmatchedAttendees = new Set(
    visits
      .filter((visit) => occasionKeys.has(getOccasionKey(visit)))
      .flatMap((visit) => visit.attendees.map((attendee) => ({ ...attendee, visit })))
      .reverse(),
  );
  for (const isAmountCompared of [true, false]) {
    if (unmatchedAttendees.size === 0) break;
    const getKey = (occasion: Occasion, profileId: string, amountCents: number | null) =>
      `${getAttendeeKey(occasion, profileId)} ${isAmountCompared ? amountCents : ''}`;
    const attendeesByKey = groupByKey(unmatchedAttendees, (attendee) =>
      getKey(attendee.visit, attendee.profileId, attendee.savedAmountCents),
    );
    for (const entry of entries) {
      if (visitsByEntry.has(entry)) continue;
      const attendee = attendeesByKey.get(getKey(entry, entry.profileId, entry.amountCents))?.pop();
      if (!attendee) continue;
      unmatchedAttendees.delete(attendee);
      visitsByEntry.set(entry, attendee.visit);
    }
  }
  return visitsByEntry;
}

/** Forms visits from `entries` and pairs them with `visits`, each of which occurs in at most one group. */
export function groupEntriesByVisit(
  entries: readonly ResolvedEntry[],
  visits: readonly Visit[],
): VisitGroup[] {
  const groups = matchByVisitId(splitIntoGroups(entries), visits);
  const groupsByVisit = new Map(
    groups.flatMap((group) => (group.existingVisit ? [[group.existingVisit, group] as const] : [])),
  );
  const unmatchedGroups = groups.filter((group) => !group.existingVisit);
  const visitsByEntry = matchByAttendee(
    unmatchedGroups.flatMap((group) => group.entries),
    visits.filter((visit) => !groupsByVisit.has(visit)),
  );

  const newGroups = unmatchedGroups.flatMap((group) => {
    const matchedVisits = group.entries.flatMap((entry) => visitsByEntry.get(entry) ?? []);
    const newEntries: ResolvedEntry[] = [];
    for (const entry of group.entries) {
      // A person who is new to the occasion joins the visit that the others of the group matched.
      const visit =
        visitsByEntry.get(entry) ??
        matchedVisits.find(
          (matchedVisit) =>
            !hasProfile(matchedVisit.attendees, entry.profileId) &&
            !hasProfile(groupsByVisit.get(matchedVisit)?.entries ?? [], entry.profileId),
        );
      if (!visit) newEntries.push(entry);
      else {
        const visitEntries = [...(groupsByVisit.get(visit)?.entries ?? []), entry];
        groupsByVisit.set(visit, { ...group, existingVisit: visit, entries: visitEntries });
      }
    }
    return newEntries.length > 0 ? { ...group, entries: newEntries } : [];
  });
  return [...groupsByVisit.values(), ...newGroups];
}
