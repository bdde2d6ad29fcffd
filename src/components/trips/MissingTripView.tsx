import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function MissingTripView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('trips.trip')}>
      <EmptyState
        icon="trail-sign-outline"
        title={t('trips.missing.title')}
        message={t('trips.missing.message')}
        action={{
          label: t('trips.missing.action'),
          onPress: () => navigation.navigate('Main', { screen: 'Trips' }, { pop: true }),
        }}
      />
    </Screen>
  );
}
