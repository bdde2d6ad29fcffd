import type { ProfileFormValues } from '../../domain/household/householdFormSchemas';
import { createPassChanges } from '../../domain/household/passChanges';
import { createMergeChanges } from '../../domain/household/profileMerge';
import { createDeletionCascade } from '../../domain/household/profileReferences';
import { createDeleteChange, createSaveChange } from '../../domain/recordChanges';
import { createRandomId } from '../../domain/recordIds';
import type { Profile } from '../../domain/records';
import { commitChanges } from '../records/recordThunks';
import {
  selectProfileAliases,
  selectProfiles,
  selectProfilesById,
} from '../selectors/profileSelectors';
import type { RootState } from '../storeTypes';
import { selectProfileReferences } from './profileReferenceSelectors';

function getLiveProfile(state: RootState, profileId: string): Profile {
  const profile = selectProfilesById(state).get(profileId);
  if (!profile) throw new Error(`profileId ${profileId} does not refer to a live profile`);
  return profile;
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
  return commitChanges(
    (state) => {
      const profile = getLiveProfile(state, profileId);
      if (selectProfiles(state).length === 1)
        throw new Error(`profileId ${profileId} is the last profile and cannot be deleted`);
      const references = selectProfileReferences(state, profileId);
      return [
        createDeleteChange(profile),
        ...createDeletionCascade(references, selectProfileAliases(state), profileId),
      ];
    },
    { allowClosedSeasons: true },
  );
}

/** Requires the user's confirmation. See `ProfilePair` for the precedence of `primaryId`. */
export function mergeProfiles(primaryId: string, secondaryId: string) {
  return commitChanges(
    (state) =>
      createMergeChanges(
        {
          primary: getLiveProfile(state, primaryId),
          secondary: getLiveProfile(state, secondaryId),
        },
        selectProfileReferences(state, primaryId),
        selectProfileAliases(state),
      ),
    { allowClosedSeasons: true },
  );
}
