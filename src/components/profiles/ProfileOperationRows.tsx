import type { Profile } from '../../domain/records';
import { useProfileOperations } from '../../hooks/profiles/useProfileOperations';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useFeedback } from '../../hooks/useFeedback';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { ListGroup, ListRow } from '../ui/ListRow';

/** Merge and delete; renders nothing for the last profile. */
export function ProfileOperationRows({
  profile,
  onComplete,
}: {
  profile: Profile;
  onComplete: () => void;
}) {
  const { t } = useTranslation();
  const { requestChoice } = useFeedback();
  const { requestDeletion, requestMerge } = useProfileOperations();
  const otherProfiles = useAppSelector(selectProfiles).filter(({ id }) => id !== profile.id);

  const handleMerge = useAsyncHandler(async () => {
    const secondary = await requestChoice({
      title: t('profiles.merge.choose', { name: profile.name }),
      options: otherProfiles.map((value) => ({ label: value.name, value })),
    });
    if (secondary && (await requestMerge({ primary: profile, secondary }))) onComplete();
  });
  const handleDelete = useAsyncHandler(async () => {
    if (await requestDeletion(profile)) onComplete();
  });

  if (otherProfiles.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon="git-merge-outline"
        title={t('profiles.merge.action')}
        onPress={handleMerge}
        testID="profile-merge"
      />
      <ListRow
        icon="trash-outline"
        title={t('profiles.delete.action')}
        isDestructive
        onPress={handleDelete}
        testID="profile-delete"
      />
    </ListGroup>
  );
}
