import { resolveProfileReferences, type ProfileAliases } from '../profileAliases';
import {
  createDefaultChange,
  createDeleteChange,
  createSaveChange,
  type RecordChange,
} from '../recordChanges';
import { getSeasonScopedId } from '../recordIds';
import { listLiveRecords, type RecordTable, type SeasonPass } from '../records';

export type PassTerms = Pick<SeasonPass, 'ticketType' | 'priceCents'>;

export interface PassEdit extends Pick<SeasonPass, 'seasonId' | 'profileId'> {
  /** Undefined when the profile has no pass in the season. */
  terms: PassTerms | undefined;
  /** The terms that the app copied from another season. */
  defaultTerms?: PassTerms;
}

function areTermsEqual(left: PassTerms | undefined, right: PassTerms | undefined): boolean {
  return left?.ticketType === right?.ticketType && left?.priceCents === right?.priceCents;
}

/** Sets or removes one pass. Also removes the passes of merged profiles, which would replace it. */
export function createPassChanges(
  table: RecordTable<SeasonPass>,
  aliases: ProfileAliases,
  { seasonId, profileId, terms, defaultTerms }: PassEdit,
): RecordChange[] {
  const storedPasses = listLiveRecords(table).filter(
    (pass) => pass.seasonId === seasonId && aliases[pass.profileId] === profileId,
  );
  const [currentPass] = resolveProfileReferences(storedPasses, aliases);
  if (!defaultTerms && areTermsEqual(terms, currentPass)) return [];

  const identity = { kind: 'seasonPass', id: getSeasonScopedId(seasonId, profileId) } as const;
  const createChange = areTermsEqual(terms, defaultTerms) ? createDefaultChange : createSaveChange;
  return [
    ...storedPasses.filter(({ id }) => id !== identity.id).map((pass) => createDeleteChange(pass)),
    terms
      ? createChange({ ...terms, ...identity, seasonId, profileId })
      : createDeleteChange(identity),
  ];
}
