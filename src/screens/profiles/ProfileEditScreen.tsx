import { ProfileForm } from '../../components/profiles/ProfileForm';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { useAppSelector } from '../../hooks/storeHooks';
import { useRetainedRecord } from '../../hooks/useRetainedRecord';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectProfilesById } from '../../store/selectors/profileSelectors';

export function ProfileEditScreen({ route }: RootScreenProps<'ProfileEdit'>) {
  const profile = useRetainedRecord(useAppSelector(selectProfilesById).get(route.params.profileId));
  if (!profile) return <MissingRecordScreen kind="profile" />;
  return <ProfileForm key={profile.id} profile={profile} />;
}
