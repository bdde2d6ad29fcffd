import { createSaveChange, type RecordChange } from '../../domain/recordChanges';
import type { Visit } from '../../domain/records';
import { commitChanges } from '../../store/records/recordThunks';
import type { AppThunk, RootState } from '../../store/storeTypes';
import { listFareRestorations } from '../../store/visits/overLimitEntries';
import { useAppStore } from '../storeHooks';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useTranslation } from '../useTranslation';
import { useUndoToast } from '../useUndoToast';

interface CommitOptions {
  message: string;
  /** The stored visit that the commit edits or removes. */
  changedVisit?: Visit;
  onCommitted?: () => void;
}

/**
 * Returns a function that commits a change of visits, offers to restore the fares of the entries
 * that it frees, and confirms both with one Undo.
 */
export function useVisitCommit() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { formatAmount, formatDate } = useFormatters();
  const { requestConfirmation } = useFeedback();
  const showUndoToast = useUndoToast();

  async function offerFareRestoration(
    previousState: RootState,
    changedVisit: Visit,
  ): Promise<RecordChange[]> {
    const listRestorations = (state: RootState) =>
      listFareRestorations(previousState, state, changedVisit);
    const restorations = listRestorations(store.getState());
    if (restorations.length === 0) return [];
    const isConfirmed = await requestConfirmation({
      title: t('visits.restore.title'),
      message: t('visits.restore.message', {
        count: restorations.length,
        dates: restorations.map(({ visit }) => formatDate(visit.date)).join(', '),
        amount: formatAmount(restorations.reduce((sum, { addedCents }) => sum + addedCents, 0)),
      }),
      confirmLabel: t('visits.restore.confirm'),
      cancelLabel: t('visits.restore.cancel'),
    });
    if (!isConfirmed) return [];
    return store.dispatch(
      commitChanges((state) => listRestorations(state).map(({ visit }) => createSaveChange(visit))),
    );
  }

  return async function commitVisit(
    commit: AppThunk<Promise<RecordChange[]>>,
    { message, changedVisit, onCommitted }: CommitOptions,
  ): Promise<void> {
    const previousState = store.getState();
    const undoChanges = await store.dispatch(commit);
    onCommitted?.();
    // Of two changes of one record the last applies, so the earliest state comes last.
    if (changedVisit)
      undoChanges.unshift(...(await offerFareRestoration(previousState, changedVisit)));
    showUndoToast(message, undoChanges);
  };
}
