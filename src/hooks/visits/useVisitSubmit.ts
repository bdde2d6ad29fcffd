import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { findMissingInput } from '../../domain/visits/visitRecords';
import { saveVisit } from '../../store/visits/visitThunks';
import { useAsyncHandler } from '../useAsyncHandler';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useTranslation } from '../useTranslation';
import { useVisitCommit } from './useVisitCommit';
import type { VisitFormState } from './useVisitForm';

/** Saves the form and leaves its screen. A refused or failed save keeps the form and states why. */
export function useVisitSubmit(form: VisitFormState, onMissingInput: () => void): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormatters();
  const { requestConfirmation, showToast } = useFeedback();
  const commitVisit = useVisitCommit();
  const { draft, quote, original } = form;

  async function offerSeasonCreation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('visits.noSeason.title'),
      message: t('visits.noSeason.message', { date: formatDate(quote.date) }),
      confirmLabel: t('visits.noSeason.create'),
    });
    if (isConfirmed) navigation.navigate('SeasonCreate', { date: quote.date });
  }

  async function saveDraft(): Promise<void> {
    if (!quote.season) return offerSeasonCreation();
    const missingInput = findMissingInput(quote);
    if (missingInput) {
      onMissingInput();
      return showToast({ tone: 'error', message: t(`visits.form.missing.${missingInput}`) });
    }
    return commitVisit(saveVisit(draft, quote, original), {
      message: original
        ? t('visits.updated')
        : t('visits.added', { amount: formatAmount(quote.totalCents) }),
      changedVisit: original,
      onCommitted() {
        Keyboard.dismiss();
        form.disableDiscardGuard();
        navigation.goBack();
      },
    });
  }

  const submitForm = useAsyncHandler(async () => {
    // The form stays pressable during its exit transition.
    if (navigation.isFocused()) await form.handleSubmit(saveDraft)();
  });
  return submitForm;
}
