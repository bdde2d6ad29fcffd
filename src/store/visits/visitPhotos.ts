import { createRandomId } from '../../domain/recordIds';
import type { VisitDraft } from '../../domain/visits/visitDraft';
import type { PhotoPickResult, PhotoSource } from '../../services/photos/PhotoPicker';
import { defineDeviceValue } from '../device/defineDeviceValue';
import { selectVisit } from '../selectors/ledgerSelectors';
import { selectHasProfile } from '../selectors/profileSelectors';
import { selectSeasonByDate } from '../selectors/seasonSelectors';
import type { AppThunk, RootState } from '../storeTypes';

interface PendingVisitForm {
  draft: VisitDraft;
  isEditing: boolean;
}

type PhotoImportResult =
  { status: 'stored'; photoId: string } | { status: 'cancelled' | 'denied' | 'failed' };

/** Holds the form while the system's picker is open, because Android may end the activity meanwhile. */
export const { selectValue: selectPendingVisitForm, updateValue: updatePendingVisitForm } =
  defineDeviceValue<{ form: PendingVisitForm | null }>('pendingVisitForm', { form: null });

function importPhoto(
  getPickResult: () => Promise<PhotoPickResult>,
): AppThunk<Promise<PhotoImportResult>> {
  return async (_dispatch, _getState, { services }) => {
    try {
      const result = await getPickResult();
      if (result.status !== 'picked') return result;
      const photoId = createRandomId();
      await services.photoStorage.writePhoto(photoId, result.jpegBytes);
      return { status: 'stored', photoId };
    } catch {
      // An unreadable image or a full disk must not prevent saving the visit.
      return { status: 'failed' };
    }
  };
}

export function pickVisitPhoto(
  source: PhotoSource,
  form: PendingVisitForm,
): AppThunk<Promise<PhotoImportResult>> {
  return (dispatch, _getState, { services }) =>
    dispatch(
      importPhoto(async () => {
        await dispatch(updatePendingVisitForm({ form }));
        try {
          return await services.photoPicker.pickPhoto(source);
        } finally {
          await dispatch(updatePendingVisitForm({ form: null }));
        }
      }),
    );
}

function canReopenForm(state: RootState, { draft, isEditing }: PendingVisitForm): boolean {
  if (!isEditing) return selectHasProfile(state);
  const visit = selectVisit(state, draft.visitId);
  return visit !== undefined && selectSeasonByDate(state, visit.date)?.status !== 'closed';
}

/** Adds the photo that was picked before a restart to the pending form, and resolves with that form. */
export function recoverVisitForm(): AppThunk<
  Promise<(PendingVisitForm & { hasPhotoFailed: boolean }) | null>
> {
  return async (dispatch, getState, { services }) => {
    const { form } = selectPendingVisitForm(getState());
    if (!form) return null;
    if (!canReopenForm(getState(), form)) {
      await dispatch(updatePendingVisitForm({ form: null }));
      return null;
    }
    const result = await dispatch(importPhoto(() => services.photoPicker.getPendingPhoto()));
    const photoId = result.status === 'stored' ? result.photoId : form.draft.photoId;
    const recoveredForm = { ...form, draft: { ...form.draft, photoId } };
    await dispatch(updatePendingVisitForm({ form: recoveredForm }));
    return { ...recoveredForm, hasPhotoFailed: result.status === 'failed' };
  };
}
