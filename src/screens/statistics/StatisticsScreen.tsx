import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { HelpButton } from '../../components/help/HelpButton';
import { SeasonChips } from '../../components/seasons/SeasonChips';
import { ProfileFilter } from '../../components/statistics/ProfileFilter';
import { SeasonStatistics } from '../../components/statistics/SeasonStatistics';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import {
  selectCurrentSeason,
  selectSeasonById,
  selectSeasons,
} from '../../store/selectors/seasonSelectors';

export function StatisticsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedSeasonId, setSelectedSeasonId] = useState<string>();
  const [selectedProfileId, setSelectedProfileId] = useState<string>();
  const season = useAppSelector(
    (state) => selectSeasonById(state, selectedSeasonId) ?? selectCurrentSeason(state),
  );
  const seasonCount = useAppSelector((state) => selectSeasons(state).length);
  const profiles = useAppSelector(selectProfiles);
  const profileId = profiles.find(({ id }) => id === selectedProfileId)?.id;
  return (
    <Screen
      isTabRoot
      title={t('common.tabs.Statistics')}
      actions={<HelpButton topic="savings" />}
      testID="statistics-screen"
    >
      {(seasonCount > 1 || profiles.length > 1) && (
        <Column gap="xs">
          <SeasonChips seasonId={season?.id} onChange={setSelectedSeasonId} />
          <ProfileFilter
            profiles={profiles}
            profileId={profileId}
            onChange={setSelectedProfileId}
          />
        </Column>
      )}
      {season ? (
        <SeasonStatistics season={season} profileId={profileId} />
      ) : (
        <EmptyState
          icon="stats-chart"
          title={t('statistics.noSeasonTitle')}
          message={t('statistics.noSeasonMessage')}
          action={{
            label: t('statistics.startSeason'),
            onPress: () => navigation.navigate('SeasonCreate'),
          }}
        />
      )}
    </Screen>
  );
}
