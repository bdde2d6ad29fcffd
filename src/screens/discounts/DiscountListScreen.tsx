import { useNavigation } from '@react-navigation/native';

import { BonusList } from '../../components/discounts/BonusList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useSelectedSeason } from '../../hooks/destinations/useSelectedSeason';
import { useTranslation } from '../../hooks/useTranslation';

export function DiscountListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [season, setSeasonId] = useSelectedSeason();
  return (
    <Screen isScrollable={!season}>
      {season ? (
        <BonusList season={season} onChangeSeason={setSeasonId} />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('discounts.empty.season.title')}
          message={t('discounts.empty.season.message')}
          action={{
            label: t('discounts.empty.season.action'),
            onPress: () => navigation.navigate('SeasonCreate'),
          }}
        />
      )}
    </Screen>
  );
}
