import { useNavigation } from '@react-navigation/native';

import type { Trip } from '../../domain/records';
import { selectMatchingVisit } from '../../store/trips/tripSelectors';
import { updateTrip } from '../../store/trips/tripThunks';
import { useAppStore } from '../storeHooks';
import { useAsyncHandler } from '../useAsyncHandler';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useTranslation } from '../useTranslation';
import { useUndoToast } from '../useUndoToast';

export function useTripStatusActions(trip: Trip) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const { requestChoice } = useFeedback();
  const { formatDate } = useFormatters();
  const showUndoToast = useUndoToast();

  async function setStatus(status: Trip['status'], visitId?: string): Promise<void> {
    const undoChanges = await store.dispatch(updateTrip(trip.id, { status, visitId }));
    showUndoToast(t(`trips.statusChanged.${status}`), undoChanges);
  }

  const completeTrip = useAsyncHandler(async () => {
    // Logging a visit that already exists would count its savings twice.
    const visit = selectMatchingVisit(store.getState(), trip);
    const choice = visit
      ? await requestChoice({
          title: t('trips.existingVisit.title'),
          message: t('trips.existingVisit.message', { date: formatDate(visit.date, 'dayMonth') }),
          options: [
            { label: t('trips.existingVisit.link'), value: 'link' },
            { label: t('trips.existingVisit.create'), value: 'create' },
          ],
        })
      : 'create';
    if (choice === 'link') await setStatus('done', visit?.id);
    if (choice === 'create') navigation.navigate('VisitCreate', { tripId: trip.id });
  });
  const cancelTrip = useAsyncHandler(() => setStatus('cancelled'));
  const reopenTrip = useAsyncHandler(() => setStatus('planned'));

  return { completeTrip, cancelTrip, reopenTrip };
}
