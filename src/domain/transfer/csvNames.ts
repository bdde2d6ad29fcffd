import { createRandomId } from '../recordIds';
import type {
  CsvChoices,
  CsvEntry,
  CsvImportContext,
  NameTarget,
  ResolvedEntry,
  RowProblem,
} from './csvTypes';
import { memoizeByText } from './memoizeByText';
import { createNameMatcher, getNameKey, type NameMatcher } from './nameMatching';

/** What becomes of a name in the file that has no exact match. */
export interface NameAssignment {
  key: string;
  /** The first spelling in the file. */
  text: string;
  action: NameTarget['action'];
  /** Of the matched record, or of the record to create. */
  id: string;
}

interface NameResolution {
  entries: ResolvedEntry[];
  problems: RowProblem[];
  destinationAssignments: NameAssignment[];
  profileAssignments: NameAssignment[];
}

/** `exportedNames` were written by the app and have no typos, so they match only exactly. */
function createNameResolver(
  matchName: NameMatcher,
  targets: ReadonlyMap<string, NameTarget>,
  exportedNames: ReadonlySet<string>,
) {
  const assignmentsByKey = new Map<string, NameAssignment>();
  return {
    listAssignments: () => [...assignmentsByKey.values()],
    /** Returns undefined for a name that the user excluded. */
    resolveId: memoizeByText((text) => {
      const match = matchName(text);
      if (match?.isExact) return match.id;
      const key = getNameKey(text);
      const target: NameTarget =
        targets.get(key) ??
        (match && !exportedNames.has(text)
          ? { action: 'match', id: match.id }
          : { action: 'create' });
      const assignment = assignmentsByKey.get(key) ?? {
        key,
        text,
        id: createRandomId(),
        ...target,
      };
      assignmentsByKey.set(key, assignment);
      return assignment.action === 'exclude' ? undefined : assignment.id;
    }),
  };
}

function createProfileMatcher(
  entries: readonly CsvEntry[],
  context: CsvImportContext,
): NameMatcher {
  const matchName = createNameMatcher([context.profiles]);
  const exactIds = new Set(
    Array.from(new Set(entries.map(({ profileName }) => profileName)), matchName).flatMap(
      (match) => (match?.isExact ? match.id : []),
    ),
  );
  return (text) => {
    const [defaultProfile] = context.selectableProfiles;
    if (text === '') return defaultProfile && { id: defaultProfile.id, isExact: false };
    const match = matchName(text);
    // In a file that names both Julia and Julian, they are two people.
    return match && (match.isExact || !exactIds.has(match.id)) ? match : undefined;
  };
}

/** Resolves the destination and profile names of `entries` to ids of existing or future records. */
export function resolveNames(
  entries: readonly CsvEntry[],
  context: CsvImportContext,
  choices: CsvChoices,
): NameResolution {
  const exportedEntries = entries.filter(({ visitId, profileName }) => visitId && profileName);
  const allDestinations = [...context.destinationsById.values()];
  // The catalog goes first, so that destinations which an import creates cannot alter its next run.
  const destinations = createNameResolver(
    createNameMatcher([
      allDestinations.filter(({ custom }) => !custom),
      allDestinations.filter(({ custom }) => custom),
    ]),
    choices.destinationTargets,
    new Set(exportedEntries.map((entry) => entry.destinationName)),
  );
  const profiles = createNameResolver(
    createProfileMatcher(entries, context),
    choices.profileTargets,
    new Set(exportedEntries.map((entry) => entry.profileName)),
  );

  // Names need not be unique, so a row of an exported visit first tries that visit's own records.
  const profileNamesById = new Map(context.profiles.map(({ id, name }) => [id, name]));
  const visitsById = new Map(context.visits.map((visit) => [visit.id, visit]));
  const claimedKeys = new Set<string>();
  function findOwnIds({ visitId = '', destinationName, profileName }: CsvEntry) {
    const visit = visitsById.get(visitId);
    if (!visit) return undefined;
    const { destinationId, attendees } = visit;
    const profileId = attendees.find(
      (attendee) =>
        profileNamesById.get(attendee.profileId) === profileName &&
        !claimedKeys.has(`${visitId} ${attendee.profileId}`),
    )?.profileId;
    claimedKeys.add(`${visitId} ${profileId}`);
    const ownName = context.destinationsById.get(destinationId)?.name ?? destinationId;
    return { profileId, destinationId: ownName === destinationName ? destinationId : undefined };
  }

  const resolvedEntries: ResolvedEntry[] = [];
  const problems: RowProblem[] = [];
  for (const entry of entries) {
    const ownIds = findOwnIds(entry);
    const destinationId = ownIds?.destinationId ?? destinations.resolveId(entry.destinationName);
    const profileId = ownIds?.profileId ?? profiles.resolveId(entry.profileName);
    if (destinationId && profileId) resolvedEntries.push({ ...entry, destinationId, profileId });
    else {
      const value = destinationId ? entry.profileName : entry.destinationName;
      problems.push({ lineNumber: entry.lineNumber, code: 'excluded', value });
    }
  }
  return {
    entries: resolvedEntries,
    problems,
    destinationAssignments: destinations.listAssignments(),
    profileAssignments: profiles.listAssignments(),
  };
}
