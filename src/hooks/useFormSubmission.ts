import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAsyncAction } from './useAsyncAction';
import { useDiscardGuard } from './useDiscardGuard';
import { useFeedback } from './useFeedback';

interface SubmissionOptions<Values> {
  saveValues: (values: Values) => Promise<unknown>;
  successMessage: string;
}

/** Guards a form screen against losing input, and leaves the screen once `saveValues` resolves. */
export function useFormSubmission<Input extends FieldValues, Values>(
  form: UseFormReturn<Input, unknown, Values>,
  { saveValues, successMessage }: SubmissionOptions<Values>,
) {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  function closeForm(): void {
    disableDiscardGuard();
    navigation.goBack();
  }

  const [submitForm, isSubmitting] = useAsyncAction(() =>
    form.handleSubmit(async (values) => {
      await saveValues(values);
      showToast({ message: successMessage });
      closeForm();
    })(),
  );

  return { submitForm, isSubmitting, closeForm };
}
