import type { ProfilePair } from '../../domain/household/profileMerge';
import { useProfileOperations } from '../../hooks/profiles/useProfileOperations';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslation } from '../../hooks/useTranslation';
import { dismissMergeOffer, selectMergeOffer } from '../../store/profiles/profileNotices';
import { Banner } from '../ui/Banner';

/** Offers to merge two profiles with the same name. */
export function MergeOfferBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offeredPair = useAppSelector(selectMergeOffer);
  const mergePair = useAsyncHandler(useProfileOperations().requestMerge);
  const dismissPair = useAsyncHandler((pair: ProfilePair) => dispatch(dismissMergeOffer(pair)));
  if (!offeredPair) return null;
  return (
    <Banner
      icon="git-merge-outline"
      title={t('profiles.mergeOffer.title', { name: offeredPair.primary.name })}
      message={t('profiles.mergeOffer.message')}
      actions={[
        {
          label: t('profiles.merge.confirm'),
          onPress: () => mergePair(offeredPair),
          testID: 'profile-merge-accept',
        },
        { label: t('profiles.mergeOffer.dismiss'), onPress: () => dismissPair(offeredPair) },
      ]}
      testID="profile-merge-offer"
    />
  );
}
