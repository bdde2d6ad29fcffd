import { useNavigation } from '@react-navigation/native';

import type { Season } from '../../domain/records';
import { selectToday } from '../../store/runtimeSlice';
import { deleteSeason, setSeasonStatus } from '../../store/seasons/seasonThunks';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useAsyncHandler } from '../useAsyncHandler';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useTranslation } from '../useTranslation';
import { useUndoToast } from '../useUndoToast';

/** Each operation asks for confirmation. Closing a season opens its review. */
export function useSeasonOperations({ id: seasonId, label, endDate }: Season) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatters();
  const { requestConfirmation, showToast } = useFeedback();
  const showUndoToast = useUndoToast();
  const today = useAppSelector(selectToday);

  const requestClose = useAsyncHandler(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('seasons.close.title', { label }),
      message:
        today > endDate
          ? t('seasons.close.message')
          : t('seasons.close.earlyMessage', { date: formatDate(endDate) }),
      confirmLabel: t('seasons.close.action'),
    });
    if (!isConfirmed) return;
    await dispatch(setSeasonStatus(seasonId, 'closed'));
    navigation.navigate('SeasonReview', { seasonId });
  });

  const requestReopen = useAsyncHandler(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('seasons.reopen.title', { label }),
      message: t('seasons.reopen.message'),
      confirmLabel: t('seasons.reopen.action'),
    });
    if (!isConfirmed) return;
    await dispatch(setSeasonStatus(seasonId, 'active'));
    showToast({ message: t('seasons.reopen.done') });
  });

  const requestDeletion = useAsyncHandler(async (onDelete?: () => void) => {
    const isConfirmed = await requestConfirmation({
      title: t('seasons.delete.title', { label }),
      message: t('seasons.delete.message'),
      confirmLabel: t('seasons.delete.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    showUndoToast(t('seasons.delete.done'), await dispatch(deleteSeason(seasonId)));
    onDelete?.();
  });

  return { requestClose, requestReopen, requestDeletion };
}
