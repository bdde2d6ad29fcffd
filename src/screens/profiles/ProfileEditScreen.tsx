import { useTranslation } from 'react-i18next';

import { ProfileForm } from '../../components/profiles/ProfileForm';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectProfilesById } from '../../store/selectors/profileSelectors';

export function ProfileEditScreen({ route }: RootScreenProps<'ProfileEdit'>) {
  const { t } = useTranslation();
  const profile = useAppSelector(selectProfilesById).get(route.params.profileId);
  if (profile) return <ProfileForm key={profile.id} profile={profile} />;
  return (
    <Screen title={t('profiles.edit')}>
      <EmptyState
        icon="person-outline"
        title={t('profiles.missing.title')}
        message={t('profiles.missing.message')}
      />
    </Screen>
  );
}
