import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../hooks/useTranslation';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

const TITLE_KEYS = {
  destination: 'destinations.title',
  partnerBonus: 'discounts.title',
  profile: 'profiles.edit',
  season: 'seasons.title',
  trip: 'trips.trip',
  visit: 'visits.title',
} as const;

/** Shown for an unknown id in a link, and after another device deleted the open record. */
export function MissingRecordScreen({ kind }: { kind: keyof typeof TITLE_KEYS }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t(TITLE_KEYS[kind])} testID="missing-record">
      <EmptyState
        icon="trail-sign-outline"
        title={t(`common.missingRecord.${kind}`)}
        message={t('common.missingRecord.message')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
