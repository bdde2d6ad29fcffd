import { useCallback } from 'react';

import type { RecordChange } from '../domain/recordChanges';
import { commitChanges } from '../store/records/recordThunks';
import { useAppDispatch } from './storeHooks';
import { useErrorHandler } from './useErrorHandler';
import { useFeedback } from './useFeedback';
import { useTranslation } from './useTranslation';

/** Returns a function that confirms a commit and offers to apply the `undoChanges` it resolved with. */
export function useUndoToast(): (message: string, undoChanges: RecordChange[]) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const handleError = useErrorHandler();
  return useCallback(
    (message, undoChanges) => {
      const undoCommit = () => {
        dispatch(commitChanges(undoChanges, { allowLockedProfiles: true })).then(
          () => showToast({ message: t('common.undone') }),
          handleError,
        );
      };
      showToast({ message, action: { label: t('common.undo'), onPress: undoCommit } });
    },
    [dispatch, handleError, showToast, t],
  );
}
