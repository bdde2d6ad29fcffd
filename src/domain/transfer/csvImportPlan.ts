import { MAX_PROFILE_COUNT } from '../inputLimits';
import { sumVisitAmountCents } from '../ledger';
import { compareStrings } from '../ordering';
import { getProductKey } from '../productOptions';
import { createSaveChange, type RecordChange } from '../recordChanges';
import { createRandomId } from '../recordIds';
import type { Attendee, Season, Unstamped, Visit } from '../records';
import { findSeasonByDate } from '../seasons';
import { resolveNames, type NameAssignment } from './csvNames';
import { createRecordRegistry, type EntryRecords } from './csvNewRecords';
import { createEntryPricer } from './csvPricing';
import type { CsvChoices, CsvEntry, CsvImportContext, ResolvedEntry, RowProblem } from './csvTypes';
import type { CellProblem } from './csvAttendees';
import { groupEntriesByVisit, type VisitGroup } from './csvVisitGroups';

export interface CsvImportRequest {
  entries: readonly CsvEntry[];
  choices: CsvChoices;
  /** Names the profile that is created for a file without people. */
  defaultProfileName: string;
}

export interface CsvImportPlan {
  changes: RecordChange[];
  visitCounts: { added: number; updated: number; unchanged: number };
  /** How many missing amounts take a fare, and how many become 0 for each reason. */
  suppliedCounts: { fare: number; overLimit: number; noPass: number };
  /** Added visits that repeat a person, date and destination of the file. */
  repeatCount: number;
  /** The change of the saved total. */
  savedAmountCents: number;
  problems: RowProblem[];
  destinationAssignments: NameAssignment[];
  profileAssignments: NameAssignment[];
  missingSeasons: Season[];
}

type VisitDraft = Unstamped<Visit>;

function draftVisit(
  { existingVisit, visitId, date, destinationId }: VisitGroup,
  createdAt: number,
): VisitDraft {
  return (
    existingVisit ?? {
      kind: 'visit',
      id: visitId ?? createRandomId(),
      seasonId: '',
      destinationId,
      date,
      attendees: [],
      createdAt,
    }
  );
}

/** A value that the file omits is no difference. */
function isEntryApplied(entry: ResolvedEntry, visit: VisitDraft, attendee: Attendee): boolean {
  return (
    entry.date === visit.date &&
    entry.destinationId === visit.destinationId &&
    (entry.companion ?? visit.companion) === visit.companion &&
    (entry.amountCents ?? attendee.savedAmountCents) === attendee.savedAmountCents &&
    (entry.ticketType ?? attendee.ticketType) === attendee.ticketType
  );
}

/** Computes the changes for the entries of a CSV file. It adds and updates, and never removes. */
export function planCsvImport(
  { entries, choices, defaultProfileName }: CsvImportRequest,
  context: CsvImportContext,
  nowMs: number,
): CsvImportPlan {
  const {
    entries: resolvedEntries,
    problems,
    ...assignments
  } = resolveNames(entries, context, choices);
  const registry = createRecordRegistry(context, defaultProfileName, nowMs);
  const pricer = createEntryPricer(context);
  const plan: CsvImportPlan = {
    ...assignments,
    problems,
    changes: registry.changes,
    missingSeasons: registry.draftSeasons,
    visitCounts: { added: 0, updated: 0, unchanged: 0 },
    suppliedCounts: { fare: 0, overLimit: 0, noPass: 0 },
    repeatCount: 0,
    savedAmountCents: 0,
  };
  const lockedProfiles = context.profiles.filter(
    (profile) => !context.selectableProfiles.includes(profile),
  );

  function findRuleProblem(
    { season, profile }: EntryRecords,
    isNewAttendee: boolean,
  ): CellProblem | undefined {
    if (season.status === 'closed') return { code: 'seasonClosed', value: season.label };
    if (choices.excludedSeasonStartDates.includes(season.startDate))
      return { code: 'excluded', value: season.label };
    const isBlocked = registry.profilesById.has(profile.id)
      ? isNewAttendee && lockedProfiles.some(({ id }) => id === profile.id)
      : registry.profilesById.size >= (context.proUnlocked ? MAX_PROFILE_COUNT : 1);
    if (!isBlocked) return undefined;
    return {
      code: context.proUnlocked ? 'profileLimit' : 'profileRequiresPro',
      value: profile.name,
    };
  }

  /** Returns `visit` itself when it already holds `entry`. */
  function applyEntry(visit: VisitDraft, entry: ResolvedEntry): VisitDraft | CellProblem {
    const current = visit.attendees.find(({ profileId }) => profileId === entry.profileId);
    if (current && isEntryApplied(entry, visit, current)) return visit;
    const records = registry.getRecords(entry);
    const problem = findRuleProblem(records, !current);
    if (problem) return problem;

    const nextVisit = {
      ...visit,
      seasonId: records.season.id,
      date: entry.date,
      destinationId: entry.destinationId,
      companion: entry.companion ?? visit.companion,
    };
    if (current) {
      const ticketType = entry.ticketType ?? current.ticketType;
      const savedAmountCents = entry.amountCents ?? current.savedAmountCents;
      nextVisit.attendees = visit.attendees.map((attendee) =>
        attendee === current ? { ...current, ticketType, savedAmountCents } : attendee,
      );
    } else {
      const pricingInput = { ...records, entry, productKey: visit.productKey };
      const { ticketType, fare, amountCents, exclusion } = pricer.calculatePrice(pricingInput);
      const savedAmountCents = entry.amountCents ?? amountCents;
      if (savedAmountCents === null)
        return { code: 'missingFare', value: records.destination.name };
      if (entry.amountCents === null) plan.suppliedCounts[exclusion ?? 'fare'] += 1;
      pricer.countEntry(pricingInput);
      nextVisit.productKey ??= fare && getProductKey(fare);
      nextVisit.attendees = [
        ...visit.attendees,
        { profileId: entry.profileId, ticketType, fareId: fare?.id, savedAmountCents },
      ];
    }
    registry.saveDrafts(records);
    return nextVisit;
  }

  // Entry limits are consumed in order of `createdAt`, which therefore follows the dates.
  const groups = groupEntriesByVisit(resolvedEntries, context.visits).sort((left, right) =>
    compareStrings(left.date, right.date),
  );
  groups.forEach((group, index) => {
    const initialVisit = draftVisit(group, nowMs + index);
    // The rows of a visit can disagree on the companion; one text applies to all of them.
    const companions = group.entries.flatMap((entry) => entry.companion ?? []);
    const previousSeason = findSeasonByDate(context.seasons, initialVisit.date);
    const isMovedFromClosedSeason =
      previousSeason?.status === 'closed' && initialVisit.date !== group.date;
    let visit = initialVisit;
    let hasProblem = false;
    for (const entry of group.entries) {
      const result: VisitDraft | CellProblem = isMovedFromClosedSeason
        ? { code: 'seasonClosed', value: previousSeason.label }
        : applyEntry(visit, entry.companion ? { ...entry, companion: companions[0] } : entry);
      if ('code' in result) problems.push({ lineNumber: entry.lineNumber, ...result });
      else visit = result;
      hasProblem ||= 'code' in result;
    }
    if (visit !== initialVisit) {
      plan.changes.push(createSaveChange(visit));
      plan.visitCounts[group.existingVisit ? 'updated' : 'added'] += 1;
      if (group.isRepeat && !group.existingVisit) plan.repeatCount += 1;
      plan.savedAmountCents += sumVisitAmountCents(visit) - sumVisitAmountCents(initialVisit);
    } else if (!hasProblem) plan.visitCounts.unchanged += 1;
  });
  return plan;
}
