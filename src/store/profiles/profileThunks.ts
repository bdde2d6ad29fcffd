import type { ProfileFormValues } from '../../domain/household/householdFormSchemas';
import { createPassChanges } from '../../domain/household/passChanges';
import { createProfileMerge } from '../../domain/household/profileMerge';
import { createDeletionCascade } from '../../domain/household/profileReferences';
import {
  createDeleteChange,
  createSaveChange,
  stampChange,
  type RecordChange,
} from '../../domain/recordChanges';
import { createRandomId } from '../../domain/recordIds';
import { getRecordKey, type Profile } from '../../domain/records';
import { commitChanges, writeEntries } from '../records/recordThunks';
import {
  selectProfileAliases,
  selectProfiles,
  selectProfilesById,
} from '../selectors/profileSelectors';
import type { AppThunk, RootState } from '../storeTypes';
import { selectProfileReferences } from './profileReferenceSelectors';

function getLiveProfile(state: RootState, profileId: string): Profile {
  const profile = selectProfilesById(state).get(profileId);
  if (!profile) throw new Error(`profileId ${profileId} does not refer to a live profile`);
  return profile;
}

/**
 * Writes a confirmed profile operation, which may change closed seasons. Each `cascade` change is
 * stamped 1 ms after the version that it replaces, so it neither revives a record that another
 * device deleted nor overwrites that device's edit.
 */
function commitWithCascade(
  buildChanges: (state: RootState) => { changes: RecordChange[]; cascade: RecordChange[] },
): AppThunk<Promise<unknown>> {
  return writeEntries((state, repository) => {
    const stampChanges = (changes: RecordChange[], nowMs: number) =>
      changes.flatMap(
        (change) =>
          stampChange(change, repository.getRecord(getRecordKey(change.record)), nowMs) ?? [],
      );
    const { changes, cascade } = buildChanges(state);
    return [...stampChanges(changes, Date.now()), ...stampChanges(cascade, 0)].map((record) => ({
      record,
      isPending: true,
    }));
  });
}

/** Saves a profile together with its passes. Without `profileId`, creates a profile. */
export function saveProfile(
  { passes, ...fields }: ProfileFormValues,
  profileId = createRandomId(),
) {
  return commitChanges((state) => [
    createSaveChange({
      kind: 'profile',
      id: profileId,
      createdAt: selectProfilesById(state).get(profileId)?.createdAt ?? Date.now(),
      ...fields,
      ticketType: passes.find(({ terms }) => terms)?.terms?.ticketType ?? fields.ticketType,
    }),
    ...passes.flatMap(({ targetId: seasonId, terms }) =>
      createPassChanges(state.records.tables.seasonPass, selectProfileAliases(state), {
        seasonId,
        profileId,
        terms,
      }),
    ),
  ]);
}

/** Requires the user's confirmation. */
export function deleteProfile(profileId: string) {
  return commitWithCascade((state) => {
    const profile = getLiveProfile(state, profileId);
    if (selectProfiles(state).length === 1)
      throw new Error(`profileId ${profileId} is the last profile and cannot be deleted`);
    return {
      changes: [createDeleteChange(profile)],
      cascade: createDeletionCascade(
        selectProfileReferences(state, profileId),
        selectProfileAliases(state),
        profileId,
      ),
    };
  });
}

/** Requires the user's confirmation. See `ProfilePair` for the precedence of `primaryId`. */
export function mergeProfiles(primaryId: string, secondaryId: string) {
  return commitWithCascade((state) =>
    createProfileMerge(
      { primary: getLiveProfile(state, primaryId), secondary: getLiveProfile(state, secondaryId) },
      selectProfileReferences(state, primaryId),
      selectProfileAliases(state),
    ),
  );
}
