import type { Destination } from '../destinations';
import type { Visit } from '../records';
import { normalizeText } from '../textSearch';

interface VisitIdentity extends Pick<Visit, 'id' | 'destinationId'> {
  attendees: readonly { profileId: string }[];
}

/** Returns the other visits that share a profile and the destination or its `dailyLimitGroup`. */
export function listDuplicateVisits(
  visit: VisitIdentity,
  sameDayVisits: readonly Visit[],
  destinationsById: ReadonlyMap<string, Destination>,
): Visit[] {
  const getGroup = (id: string) => destinationsById.get(id)?.catalog?.dailyLimitGroup;
  const group = getGroup(visit.destinationId);
  return sameDayVisits.filter(
    (other) =>
      (other.destinationId === visit.destinationId ||
        (group !== undefined && getGroup(other.destinationId) === group)) &&
      other.id !== visit.id &&
      visit.attendees.some(({ profileId }) => hasAttendee(other, profileId)),
  );
}

export function hasAttendee(visit: Pick<VisitIdentity, 'attendees'>, profileId: string): boolean {
  return visit.attendees.some((attendee) => attendee.profileId === profileId);
}

function joinCompanions(first: string | undefined, second: string | undefined): string | undefined {
  if (first === undefined || second === undefined) return first ?? second;
  const firstNames = first.split(',').map(normalizeText);
  const addedNames = second.split(',').filter((name) => !firstNames.includes(normalizeText(name)));
  return [first, ...addedNames.map((name) => name.trim())].join(', ');
}

/**
 * Combines two visits under the lower id, independently of the argument order. A profile in both
 * counts once, with the amount of the lower id unless that is 0. The result has the earlier
 * `createdAt`, so it keeps its position in the entry limit. Its `companion` can exceed the length limit.
 */
export function combineVisits(left: Visit, right: Visit): Visit {
  const [target, source] = left.id < right.id ? [left, right] : [right, left];
  const attendeesByProfileId = new Map(
    target.attendees.map((attendee) => [attendee.profileId, attendee]),
  );
  for (const attendee of source.attendees) {
    if (!attendeesByProfileId.get(attendee.profileId)?.savedAmountCents)
      attendeesByProfileId.set(attendee.profileId, attendee);
  }
  return {
    ...target,
    attendees: [...attendeesByProfileId.values()],
    companion: joinCompanions(target.companion, source.companion),
    photoId: target.photoId ?? source.photoId,
    createdAt: Math.min(target.createdAt, source.createdAt),
  };
}
