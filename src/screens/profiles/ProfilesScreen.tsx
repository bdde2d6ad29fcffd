import { HelpButton } from '../../components/help/HelpButton';
import { ProPromotionCard } from '../../components/pro/ProPromotionCard';
import { FreeProfileBanner } from '../../components/profiles/FreeProfileBanner';
import { ProfilePassRow } from '../../components/profiles/ProfilePassRow';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { MAX_PROFILE_COUNT } from '../../domain/inputLimits';
import { useAppSelector } from '../../hooks/storeHooks';
import { useProGate } from '../../hooks/useProGate';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectProfiles, selectSelectableProfiles } from '../../store/selectors/profileSelectors';
import { selectCurrentSeason } from '../../store/selectors/seasonSelectors';

export function ProfilesScreen({ navigation }: RootScreenProps<'Profiles'>) {
  const { t } = useTranslation();
  const { isLocked, runWithPro } = useProGate();
  const profiles = useAppSelector(selectProfiles);
  const selectableProfiles = useAppSelector(selectSelectableProfiles);
  const season = useAppSelector(selectCurrentSeason);
  return (
    <Screen
      title={t('home.profiles')}
      actions={<HelpButton topic="family" />}
      footer={
        profiles.length >= MAX_PROFILE_COUNT ? (
          <Banner message={t('errors.rule.profileLimit', { count: MAX_PROFILE_COUNT })} />
        ) : (
          <Button
            label={t('profiles.add')}
            icon="person-add"
            isLocked={isLocked}
            onPress={() => runWithPro(() => navigation.navigate('ProfileCreate'))}
            testID="profile-add"
          />
        )
      }
    >
      <FreeProfileBanner />
      <ListGroup>
        {profiles.map((profile) => (
          <ProfilePassRow
            key={profile.id}
            profile={profile}
            seasonId={season?.id}
            avatarSize={56}
            isLocked={!selectableProfiles.includes(profile)}
            onPress={() => navigation.navigate('ProfileEdit', { profileId: profile.id })}
            testID="profile-row"
          />
        ))}
      </ListGroup>
      {profiles.length === 1 && (
        <ProPromotionCard
          title={t('profiles.promotion.title')}
          message={t('profiles.promotion.message')}
        />
      )}
    </Screen>
  );
}
