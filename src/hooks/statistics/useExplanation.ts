import { useFeedback } from '../useFeedback';
import { useTranslation } from '../useTranslation';

/** Returns a function that opens a dialog with the explanation of a figure. */
export function useExplanation(): (title: string, message: string) => void {
  const { t } = useTranslation();
  const { requestChoice } = useFeedback();
  return (title, message) =>
    void requestChoice({ title, message, options: [], cancelLabel: t('common.close') });
}
