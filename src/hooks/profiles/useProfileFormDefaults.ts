import { shallowEqual } from 'react-redux';

import { PROFILE_COLORS } from '../../config/profileColors';
import { chooseProfileColor } from '../../domain/household/chooseProfileColor';
import type { ProfileFormInput } from '../../domain/household/householdFormSchemas';
import type { Profile } from '../../domain/records';
import { selectToday } from '../../store/runtimeSlice';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { selectSeasonPasses, selectSeasons } from '../../store/selectors/seasonSelectors';
import { useAppSelector } from '../storeHooks';
import { usePassInputFactory } from './usePassInputFactory';

/** A new profile gets an unused colour and a pass in the first open season that has not ended. */
export function useProfileFormDefaults(profile: Profile | undefined): ProfileFormInput {
  const createPassInput = usePassInputFactory();
  const today = useAppSelector(selectToday);
  const profiles = useAppSelector(selectProfiles);
  const openSeasons = useAppSelector(selectSeasons)
    .filter(({ status }) => status === 'active')
    .reverse();
  const passes = useAppSelector(
    (state) =>
      openSeasons.map(({ id }) =>
        selectSeasonPasses(state, id).find(({ profileId }) => profileId === profile?.id),
      ),
    shallowEqual,
  );
  const initialSeason = profile
    ? undefined
    : openSeasons.findLast(({ endDate }) => endDate >= today);
  const ticketType = profile?.ticketType ?? 'adult';
  return {
    name: profile?.name ?? '',
    color: profile?.color ?? chooseProfileColor(PROFILE_COLORS, profiles),
    ticketType,
    passes: openSeasons.map((season, index) =>
      createPassInput(season.id, passes[index], { hasPass: season === initialSeason, ticketType }),
    ),
  };
}
