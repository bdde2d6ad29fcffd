import { useNavigation } from '@react-navigation/native';

import { createDeleteChange } from '../../domain/recordChanges';
import { commitChanges } from '../../store/records/recordThunks';
import { selectIsTripExported } from '../../store/trips/calendarExports';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useAsyncHandler } from '../useAsyncHandler';
import { useFeedback } from '../useFeedback';
import { useTranslation } from '../useTranslation';
import { useUndoToast } from '../useUndoToast';

/** Returns a handler that asks for confirmation, deletes the trip and leaves the screen. */
export function useTripDeletion(tripId: string): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useFeedback();
  const showUndoToast = useUndoToast();
  const isExported = useAppSelector((state) => selectIsTripExported(state, tripId));
  const deleteTrip = useAsyncHandler(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('trips.delete.title'),
      message: t(isExported ? 'trips.delete.messageWithEvent' : 'trips.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const undoChanges = await dispatch(
      commitChanges([createDeleteChange({ kind: 'trip', id: tripId })]),
    );
    navigation.goBack();
    showUndoToast(t('trips.delete.done'), undoChanges);
  });
  return deleteTrip;
}
