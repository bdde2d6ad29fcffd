import { hasAttendee } from '../../domain/visits/duplicateVisits';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../useTranslation';

/** Returns a function that names attendees briefly. The text is empty when only one profile exists. */
export function useAttendeeNames(): (attendees: readonly { profileId: string }[]) => string {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  return (attendees) => {
    if (profiles.length === 1) return '';
    const names = profiles
      .filter(({ id }) => hasAttendee({ attendees }, id))
      .map(({ name }) => name);
    return names.length > 2 && names.length === profiles.length
      ? t('common.household')
      : names.join(', ');
  };
}
