import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useFeedback } from '../../hooks/useFeedback';
import { useProGate } from '../../hooks/useProGate';
import { useTranslation } from '../../hooks/useTranslation';
import { updateProState } from '../../store/pro/proState';
import { selectHasLockedProfiles } from '../../store/profiles/profileNotices';
import { selectProfiles, selectSelectableProfiles } from '../../store/selectors/profileSelectors';
import { Banner } from '../ui/Banner';

/** Offers to choose the profile that stays selectable; renders nothing while every profile is. */
export function FreeProfileBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestChoice } = useFeedback();
  const { runWithPro } = useProGate();
  const profiles = useAppSelector(selectProfiles);
  const [freeProfile] = useAppSelector(selectSelectableProfiles);
  const hasLockedProfiles = useAppSelector(selectHasLockedProfiles);

  const chooseProfile = useAsyncHandler(async () => {
    const freeProfileId = await requestChoice({
      title: t('profiles.free.question'),
      options: profiles.map(({ id, name }) => ({ label: name, value: id })),
    });
    if (freeProfileId !== null) await dispatch(updateProState({ freeProfileId }));
  });

  if (!hasLockedProfiles || !freeProfile) return null;
  return (
    <Banner
      icon="people"
      title={t('profiles.free.title')}
      message={t('profiles.free.message', { name: freeProfile.name })}
      actions={[
        { label: t('profiles.free.choose'), onPress: chooseProfile },
        { label: t('pro.promotion.action'), onPress: () => runWithPro() },
      ]}
      testID="free-profile-notice"
    />
  );
}
