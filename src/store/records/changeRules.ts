import { MAX_PROFILE_COUNT } from '../../domain/inputLimits';
import type { RecordTransition } from '../../domain/recordChanges';
import {
  isLiveRecord,
  isTombstone,
  type LiveRecord,
  type Season,
  type Visit,
} from '../../domain/records';
import { RuleViolationError } from '../../domain/RuleViolationError';
import { areRangesOverlapping } from '../../domain/seasons';
import { selectProUnlocked } from '../pro/proState';
import { selectToday } from '../runtimeSlice';
import {
  selectProfileAliases,
  selectProfiles,
  selectSelectableProfiles,
} from '../selectors/profileSelectors';
import { selectSeasonByDate, selectSeasons } from '../selectors/seasonSelectors';
import type { RootState } from '../storeTypes';
import { assertClosedSeasonsUnchanged } from './closedSeasonRules';
import { listReassignedRecords } from './listReassignedRecords';
import { applyTransitions } from './recordsReducer';

export interface RuleExemptions {
  /** For a confirmed profile deletion or merge. */
  allowClosedSeasons?: boolean;
  /** For changes that restore or reassign existing data, such as Undo. */
  allowLockedProfiles?: boolean;
}

function assertSeasonRangeAllowed(
  nextState: RootState,
  season: Season,
  previous: LiveRecord | undefined,
): void {
  // An overlap that arrived by sync must not block closing or renaming the season.
  if (
    previous?.kind === 'season' &&
    previous.startDate === season.startDate &&
    previous.endDate === season.endDate
  )
    return;
  const otherSeason = selectSeasons(nextState).find(
    (other) => other.id !== season.id && areRangesOverlapping(other, season),
  );
  if (otherSeason)
    throw new RuleViolationError('seasonOverlap', { seasonLabel: otherSeason.label });
}

function assertNoRecordStranded(state: RootState, nextState: RootState): void {
  const strandedRecords = listReassignedRecords(state, nextState).filter(
    ({ date }) => !selectSeasonByDate(nextState, date),
  );
  const visitCount = strandedRecords.filter(({ kind }) => kind === 'visit').length;
  if (visitCount > 0) throw new RuleViolationError('seasonStrandsVisits', { count: visitCount });
  if (strandedRecords.length > 0)
    throw new RuleViolationError('seasonStrandsBonusUses', { count: strandedRecords.length });
}

function assertDateAllowed(
  nextState: RootState,
  date: string,
  previous: LiveRecord | undefined,
): void {
  if (previous && 'date' in previous && previous.date === date) return;
  if (date > selectToday(nextState)) throw new RuleViolationError('dateInFuture');
  if (!selectSeasonByDate(nextState, date)) throw new RuleViolationError('dateInNoSeason');
}

function assertProfilesSelectable(nextState: RootState, addedProfileIds: readonly string[]): void {
  const aliases = selectProfileAliases(nextState);
  const selectableProfiles = selectSelectableProfiles(nextState);
  if (
    !addedProfileIds.every((profileId) =>
      selectableProfiles.some(({ id }) => id === aliases[profileId]),
    )
  ) {
    throw new RuleViolationError('profileNotSelectable');
  }
}

function listAddedProfileIds(
  nextState: RootState,
  visit: Visit,
  previous: LiveRecord | undefined,
): string[] {
  const aliases = selectProfileAliases(nextState);
  const listProfileIds = ({ attendees }: Visit) =>
    attendees.map(({ profileId }) => aliases[profileId] ?? profileId);
  const previousIds = previous?.kind === 'visit' ? listProfileIds(previous) : [];
  return listProfileIds(visit).filter((profileId) => !previousIds.includes(profileId));
}

function assertProfileCountAllowed(nextState: RootState): void {
  const profileCount = selectProfiles(nextState).length;
  if (profileCount > MAX_PROFILE_COUNT)
    throw new RuleViolationError('profileLimit', { count: MAX_PROFILE_COUNT });
  if (profileCount > 1 && !selectProUnlocked(nextState))
    throw new RuleViolationError('profileRequiresPro');
}

function assertDestinationsUnused(
  nextState: RootState,
  transitions: readonly RecordTransition[],
): void {
  const deletedIds = new Set(
    transitions
      .filter(({ next }) => next.kind === 'destination' && isTombstone(next))
      .map(({ next }) => next.id),
  );
  if (deletedIds.size === 0) return;
  const count = Object.values(nextState.records.visitsByDate)
    .flat()
    .filter((visit) => deletedIds.has(visit.destinationId)).length;
  if (count > 0) throw new RuleViolationError('destinationHasVisits', { count });
}

/** Throws a `RuleViolationError` unless the transitions, applied together, satisfy the product rules. */
export function assertTransitionsAllowed(
  state: RootState,
  transitions: readonly RecordTransition[],
  { allowClosedSeasons, allowLockedProfiles }: RuleExemptions,
): void {
  const nextState = { ...state, records: applyTransitions(state.records, transitions) };
  if (!allowClosedSeasons) assertClosedSeasonsUnchanged(state, nextState, transitions);
  for (const transition of transitions) {
    const { next } = transition;
    if (isTombstone(next)) continue;
    const previous = isLiveRecord(transition.previous) ? transition.previous : undefined;

    if (next.kind === 'season') assertSeasonRangeAllowed(nextState, next, previous);
    if (next.kind === 'visit' || next.kind === 'bonusUse')
      assertDateAllowed(nextState, next.date, previous);
    if (allowLockedProfiles) continue;
    if (next.kind === 'profile' && !previous) assertProfileCountAllowed(nextState);
    if (next.kind === 'visit')
      assertProfilesSelectable(nextState, listAddedProfileIds(nextState, next, previous));
    if (next.kind === 'bonusUse' && !previous)
      assertProfilesSelectable(nextState, [next.profileId]);
  }
  assertNoRecordStranded(state, nextState);
  assertDestinationsUnused(nextState, transitions);
}
