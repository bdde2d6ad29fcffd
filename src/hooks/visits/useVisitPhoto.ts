import { useState } from 'react';

import type { PhotoSource } from '../../services/photos/PhotoPicker';
import { pickVisitPhoto } from '../../store/visits/visitPhotos';
import { useAppDispatch } from '../storeHooks';
import { useAsyncAction } from '../useAsyncAction';
import type { VisitFormState } from './useVisitForm';

export interface VisitPhotoState {
  pickPhoto: (source: PhotoSource) => void;
  isPending: boolean;
  /** Why the latest pick produced no photo. */
  failure: 'denied' | 'failed' | undefined;
}

export function useVisitPhoto(form: VisitFormState): VisitPhotoState {
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<VisitPhotoState['failure']>();
  const [pickPhoto, isPending] = useAsyncAction(async (source: PhotoSource) => {
    setFailure(undefined);
    // The date is fixed, because the form may be recovered on a later day.
    const draft = { ...form.draft, date: form.quote.date };
    const result = await dispatch(
      pickVisitPhoto(source, { draft, isEditing: Boolean(form.original) }),
    );
    if (result.status === 'stored') form.updateDraft({ photoId: result.photoId });
    else if (result.status !== 'cancelled') setFailure(result.status);
  });
  return { pickPhoto, isPending, failure };
}
