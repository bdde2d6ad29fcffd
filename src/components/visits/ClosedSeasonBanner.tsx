import { useNavigation } from '@react-navigation/native';

import type { Season } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../ui/Banner';

export function ClosedSeasonBanner({ season }: { season: Season }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="neutral"
      icon="lock-closed"
      message={t('errors.rule.seasonClosed', { seasonLabel: season.label })}
      actions={[
        {
          label: t('visits.showSeason'),
          onPress: () => navigation.navigate('Season', { seasonId: season.id }),
        },
      ]}
      testID="visit-season-closed"
    />
  );
}
