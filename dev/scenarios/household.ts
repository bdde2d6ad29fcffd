import { PROFILE_COLORS } from '../../src/config/profileColors';
import type { IsoDate } from '../../src/domain/isoDate';
import { getSeasonScopedId } from '../../src/domain/recordIds';
import type { Profile, Season, SeasonPass } from '../../src/domain/records';
import { createSeason, getPassYearRange } from '../../src/domain/seasons';
import { createSequentialId } from './createRandom';

const MEMBERS = [
  { name: 'Anna', ticketType: 'adult', color: PROFILE_COLORS[0] },
  { name: 'Ben', ticketType: 'adult', color: PROFILE_COLORS[1] },
  { name: 'Clara', ticketType: 'child', color: PROFILE_COLORS[2] },
  { name: 'David', ticketType: 'child', color: PROFILE_COLORS[3] },
] as const;

export const FAMILY_PROFILES = MEMBERS.map((member, index): Profile => ({
  kind: 'profile',
  id: createSequentialId(0, index + 1),
  ...member,
  createdAt: index + 1,
  updatedAt: 1,
}));

export function createScenarioSeason(date: IsoDate): Season {
  return { ...createSeason(getPassYearRange(date), []), updatedAt: 1 };
}

export function createScenarioPass(
  season: Season,
  profile: Profile,
  priceCents: number,
): SeasonPass {
  return {
    kind: 'seasonPass',
    id: getSeasonScopedId(season.id, profile.id),
    seasonId: season.id,
    profileId: profile.id,
    ticketType: profile.ticketType,
    priceCents,
    updatedAt: 1,
  };
}

export function createFamilyPasses(season: Season): SeasonPass[] {
  return FAMILY_PROFILES.map((profile) =>
    createScenarioPass(season, profile, profile.ticketType === 'adult' ? 78_900 : 15_500),
  );
}
