import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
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

/** Returns the fields of `nextDraft` that differ from `baseDraft` and that `draft` has not edited. */
function getUneditedChanges(
  baseDraft: VisitDraft,
  nextDraft: VisitDraft,
  draft: VisitDraft,
): Partial<VisitDraft> {
  const keys = (Object.keys(draft) as (keyof VisitDraft)[]).filter(
    (key) =>
      isDeepEqual(baseDraft[key], draft[key]) && !isDeepEqual(baseDraft[key], nextDraft[key]),
  );
  return Object.fromEntries(keys.map((key) => [key, nextDraft[key]]));
}

export function useVisitForm(
  initialDraft: VisitDraft,
  original: Visit | undefined,
  draftId: string | undefined,
) {
  const recoveredDraft = useRecoveredDraft(draftId);
  const { control, getValues, handleSubmit, setValues } = useForm({
    defaultValues: recoveredDraft ?? initialDraft,
    resolver: zodResolver(visitFormSchema),
    mode: 'onChange',
  });
  // Sync can change the stored visit during an edit; saving must not revert that change.
  const baseDraftRef = useRef(initialDraft);
  useEffect(() => {
    const fields = getUneditedChanges(baseDraftRef.current, initialDraft, getValues());
    baseDraftRef.current = initialDraft;
    if (Object.keys(fields).length > 0) setValues(fields);
  }, [getValues, initialDraft, setValues]);

  const draft = useWatch({ control, compute: (values: VisitDraft) => ({ ...values }) });
  const destination = useDestinationLookup()(draft.destinationId);
  const quote = useAppSelector(
    (state) => selectVisitQuote(state, draft, destination, original),
    isDeepEqual,
  );
  const hasUnsavedInput = recoveredDraft !== undefined || !isDeepEqual(initialDraft, draft);
  const [isPickingDestination, setIsPickingDestination] = useState(false);
  // The system's back action returns from the destination picker to the form.
  usePreventRemove(isPickingDestination, () => setIsPickingDestination(false));
  const disableDiscardGuard = useDiscardGuard(hasUnsavedInput && !isPickingDestination);
  const updateDraft = (fields: Partial<VisitDraft>) => setValues(fields);
  return {
    control,
    handleSubmit,
    draft,
    quote,
    original,
    updateDraft,
    disableDiscardGuard,
    isPickingDestination,
    setIsPickingDestination,
  };
}

export type VisitFormState = ReturnType<typeof useVisitForm>;
