import type { RecordTransition } from '../../domain/recordChanges';
import { isLiveRecord, isTombstone, type Season, type StoredRecord } from '../../domain/records';
import { RuleViolationError } from '../../domain/RuleViolationError';
import { findSeasonByDate } from '../../domain/seasons';
import { listAffectedClosedSeasons } from '../../domain/household/profileReferences';
import { selectProfileReferences } from '../profiles/profileReferenceSelectors';
import { selectSeasons } from '../selectors/seasonSelectors';
import type { RootState } from '../storeTypes';

function findOwningSeason(
  seasons: readonly Season[],
  record: StoredRecord | undefined,
): Season | undefined {
  if (!isLiveRecord(record)) return undefined;
  switch (record.kind) {
    case 'visit':
    case 'bonusUse':
      return findSeasonByDate(seasons, record.date);
    case 'seasonPass':
    case 'fare':
    case 'partnerBonus':
      return seasons.find((season) => season.id === record.seasonId);
    case 'season':
      return seasons.find((season) => season.id === record.id);
    default:
      return undefined;
  }
}

function isReopening(season: Season, next: StoredRecord): boolean {
  return (
    isLiveRecord(next) &&
    next.kind === 'season' &&
    next.status === 'active' &&
    next.startDate === season.startDate &&
    next.endDate === season.endDate &&
    next.label === season.label
  );
}

function assertSeasonOpen(season: Season | undefined): void {
  if (season?.status === 'closed')
    throw new RuleViolationError('seasonClosed', { seasonLabel: season.label });
}

/** Where synced seasons overlap, changing the open one can reassign visits to the closed one. */
function assertNoVisitReassigned(state: RootState, nextState: RootState): void {
  const [seasons, nextSeasons] = [selectSeasons(state), selectSeasons(nextState)];
  if (seasons === nextSeasons) return;
  for (const date of Object.keys(nextState.records.visitsByDate)) {
    const nextSeason = findSeasonByDate(nextSeasons, date);
    if (nextSeason?.id !== findSeasonByDate(seasons, date)?.id) assertSeasonOpen(nextSeason);
  }
}

/** Throws a `RuleViolationError` if the transitions change a closed season other than by reopening it. */
export function assertClosedSeasonsUnchanged(
  state: RootState,
  nextState: RootState,
  transitions: readonly RecordTransition[],
): void {
  const seasons = selectSeasons(state);
  for (const { previous, next } of transitions) {
    for (const record of [previous, next]) {
      const season = findOwningSeason(seasons, record);
      if (season && !isReopening(season, next)) assertSeasonOpen(season);
    }
    if (next.kind === 'profile' && isTombstone(next))
      listAffectedClosedSeasons(seasons, [selectProfileReferences(state, next.id)]).forEach(
        assertSeasonOpen,
      );
  }
  assertNoVisitReassigned(state, nextState);
}
