import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpButton } from '../../components/help/HelpButton';
import { ProfileFilter } from '../../components/statistics/ProfileFilter';
import { SeasonStatistics } from '../../components/statistics/SeasonStatistics';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { selectCurrentSeason } from '../../store/selectors/seasonSelectors';

export function StatisticsScreen() {
  const { t } = useTranslation();
  const [selectedProfileId, setSelectedProfileId] = useState<string>();
  const season = useAppSelector(selectCurrentSeason);
  const profiles = useAppSelector(selectProfiles);
  const profileId = profiles.find(({ id }) => id === selectedProfileId)?.id;
  return (
    <Screen
      isTabRoot
      title={t('common.tabs.Statistics')}
      actions={<HelpButton topic="roi" />}
      testID="statistics-screen"
    >
      <ProfileFilter profiles={profiles} profileId={profileId} onChange={setSelectedProfileId} />
      {season && <SeasonStatistics season={season} profileId={profileId} />}
    </Screen>
  );
}
