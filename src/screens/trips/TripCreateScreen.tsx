import { useState } from 'react';

import { TripForm } from '../../components/trips/TripForm';
import { createRandomId } from '../../domain/recordIds';
import { useAppStore } from '../../hooks/storeHooks';
import { useFeedback } from '../../hooks/useFeedback';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { createNewTripValues } from '../../store/trips/tripFormValues';

export function TripCreateScreen({ navigation, route }: RootScreenProps<'TripCreate'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showToast } = useFeedback();
  const [tripId] = useState(createRandomId);
  const [initialValues] = useState(() => createNewTripValues(store.getState(), route.params));
  const openTrip = () => navigation.navigate('TripDetail', { tripId });
  return (
    <TripForm
      title={t('trips.plan')}
      tripId={tripId}
      initialValues={initialValues}
      onSaved={() => {
        navigation.goBack();
        showToast({
          message: t('trips.created'),
          action: { label: t('trips.open'), onPress: openTrip },
        });
      }}
    />
  );
}
