import { PROFILE_COLORS } from '../../config/profileColors';
import type { OnboardingFormValues } from '../../domain/household/householdFormSchemas';
import { createSaveChange } from '../../domain/recordChanges';
import { commitChanges } from '../records/recordThunks';
import { createSeasonFormChanges } from '../seasons/seasonChanges';

/**
 * Writes the first profile, the season and the pass in one commit. `values.passes` has one entry,
 * whose `targetId` becomes the profile id. `seasonId` names a season that is already stored.
 */
export function completeOnboarding(values: OnboardingFormValues, seasonId: string | undefined) {
  return commitChanges((state) => [
    ...values.passes.map(({ targetId, terms }) =>
      createSaveChange({
        kind: 'profile',
        id: targetId,
        name: values.name,
        ticketType: terms?.ticketType ?? 'adult',
        color: PROFILE_COLORS[0],
        createdAt: Date.now(),
      }),
    ),
    ...createSeasonFormChanges(state, values, { seasonId }).changes,
  ]);
}
