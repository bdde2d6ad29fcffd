import { FAMILY_PROFILES } from '../../dev/scenarios/household';
import { createRandomId } from '../../src/domain/recordIds';
import type { Profile, Visit } from '../../src/domain/records';

export const [anna, ben, clara, david] = FAMILY_PROFILES;

export function createAttendee(profile: Profile, savedAmountCents: number) {
  return { profileId: profile.id, ticketType: profile.ticketType, savedAmountCents };
}

export function createVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    kind: 'visit',
    id: createRandomId(),
    seasonId: 'season-2026',
    destinationId: 'axamer-lizum',
    date: '2027-01-05',
    attendees: [createAttendee(anna, 6700)],
    createdAt: 1,
    updatedAt: 1,
    ...overrides,
  };
}
