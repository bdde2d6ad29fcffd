import type { PassTerms } from '../../domain/household/passChanges';
import type { RenewalAssumptions } from '../../domain/insights/renewal';
import { defineDeviceValue } from '../device/defineDeviceValue';
import type { AppThunk, RootState } from '../storeTypes';

/** The occurrence of each Home hint that the user dismissed last. */
export interface DismissedHints {
  /** The date of the deadline. */
  unusedEntries: string | null;
  /** The id of the season. */
  renewal: string | null;
}

export const { selectValue: selectDismissedHints, updateValue: updateDismissedHints } =
  defineDeviceValue<DismissedHints>('dismissedInsightHints', {
    unusedEntries: null,
    renewal: null,
  });

const DEFAULT_ASSUMPTIONS: RenewalAssumptions = {
  passesByProfileId: {},
  excludedDestinationIds: [],
};
const assumptionsBySeasonId = defineDeviceValue<Record<string, RenewalAssumptions>>(
  'renewalAssumptions',
  {},
);

export function selectRenewalAssumptions(state: RootState, seasonId: string): RenewalAssumptions {
  return assumptionsBySeasonId.selectValue(state)[seasonId] ?? DEFAULT_ASSUMPTIONS;
}

function updateAssumptions(
  seasonId: string,
  getUpdate: (current: RenewalAssumptions) => Partial<RenewalAssumptions>,
): AppThunk {
  return assumptionsBySeasonId.updateValue(({ [seasonId]: current = DEFAULT_ASSUMPTIONS }) => ({
    [seasonId]: { ...current, ...getUpdate(current) },
  }));
}

export function setRenewalPass(seasonId: string, profileId: string, pass: PassTerms): AppThunk {
  return updateAssumptions(seasonId, ({ passesByProfileId }) => ({
    passesByProfileId: { ...passesByProfileId, [profileId]: pass },
  }));
}

export function setRenewalDestinationIncluded(
  seasonId: string,
  destinationId: string,
  isIncluded: boolean,
): AppThunk {
  return updateAssumptions(seasonId, ({ excludedDestinationIds }) => ({
    excludedDestinationIds: excludedDestinationIds
      .filter((id) => id !== destinationId)
      .concat(isIncluded ? [] : [destinationId]),
  }));
}
