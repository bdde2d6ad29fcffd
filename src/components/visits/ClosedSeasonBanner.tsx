import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Season } from '../../domain/records';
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
