import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Visit } from '../../domain/records';
import type { VisitDraft } from '../../domain/visits/visitDraft';
import { visitFormSchema } from '../../domain/visits/visitFormSchema';
import { selectRecoveredDraft } from '../../store/visits/initialDraft';
import { updatePendingVisitForm } from '../../store/visits/visitPhotos';
import { selectVisitQuote } from '../../store/visits/visitSelectors';
import { useAppSelector, useAppStore } from '../storeHooks';
import { useDestinationLookup } from '../useDestinationLookup';
import { useDiscardGuard } from '../useDiscardGuard';
import { useErrorHandler } from '../useErrorHandler';
import { isDeepEqual } from './isDeepEqual';

/** Takes over the draft that was pending at a restart, and removes it from storage. */
function useRecoveredDraft(draftId: string | undefined): VisitDraft | undefined {
  const store = useAppStore();
  const handleError = useErrorHandler();
  const [draft] = useState(() => selectRecoveredDraft(store.getState(), draftId));
  useEffect(() => {
    if (draft) store.dispatch(updatePendingVisitForm({ form: null })).catch(handleError);
  }, [draft, handleError, store]);
  return draft;
}

export function useVisitForm(
  initialDraft: VisitDraft,
  original: Visit | undefined,
  draftId: string | undefined,
) {
  const [pristineDraft] = useState(initialDraft);
  const recoveredDraft = useRecoveredDraft(draftId);
  const { control, handleSubmit, setValues } = useForm({
    defaultValues: recoveredDraft ?? pristineDraft,
    resolver: zodResolver(visitFormSchema),
    mode: 'onChange',
  });
  const draft = useWatch({ control, compute: (values: VisitDraft) => ({ ...values }) });
  const destination = useDestinationLookup()(draft.destinationId);
  const quote = useAppSelector(
    (state) => selectVisitQuote(state, draft, destination, original),
    isDeepEqual,
  );
  const disableDiscardGuard = useDiscardGuard(
    recoveredDraft !== undefined || !isDeepEqual(pristineDraft, draft),
  );
  const updateDraft = (fields: Partial<VisitDraft>) => setValues(fields);
  return {
    control,
    handleSubmit,
    pristineDraft,
    draft,
    quote,
    original,
    updateDraft,
    disableDiscardGuard,
  };
}

export type VisitFormState = ReturnType<typeof useVisitForm>;
