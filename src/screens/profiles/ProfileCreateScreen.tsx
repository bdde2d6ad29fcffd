import { ProfileForm } from '../../components/profiles/ProfileForm';

export function ProfileCreateScreen() {
  return <ProfileForm />;
}
