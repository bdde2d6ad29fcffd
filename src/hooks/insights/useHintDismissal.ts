import {
  selectDismissedHints,
  updateDismissedHints,
  type DismissedHints,
} from '../../store/insights/insightState';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useErrorHandler } from '../useErrorHandler';

/** A dismissed hint returns when its `occurrenceKey` changes. */
export function useHintDismissal(
  hintName: keyof DismissedHints,
  occurrenceKey: string | undefined,
) {
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  return {
    isDismissed: useAppSelector((state) => selectDismissedHints(state)[hintName] === occurrenceKey),
    dismissHint: () =>
      void dispatch(updateDismissedHints({ [hintName]: occurrenceKey })).catch(handleError),
  };
}
