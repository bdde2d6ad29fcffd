import { createRandomId } from '../../domain/recordIds';
import { type AuthUser, signOutUser } from '../../services/firebase/authentication';
import { clearDeviceValues } from '../device/defineDeviceValue';
import { selectProState, updateProState } from '../pro/proState';
import { clearRecords } from '../records/recordThunks';
import type { AppThunk } from '../storeTypes';
import { demoteTombstones, enqueueAllRecords } from '../sync/syncQueue';
import { syncStatusReset } from '../sync/syncSlice';
import {
  INITIAL_SYNC_POSITION,
  selectAccountState,
  type SignOutReason,
  updateAccountState,
} from './accountState';

/** Device values without user content. Every other one is removed with the records. */
const RETAINED_VALUE_NAMES = ['settings', 'pro', 'account'];

/** Whether this device holds records that belong to an account other than `uid`. */
export function hasForeignRecords(uid: string): AppThunk<boolean> {
  return (_dispatch, getState, { repository }) => {
    const { ownerUid } = selectAccountState(getState());
    const recordCount = repository.listRecords().length;
    // Acknowledged records without an owner mean that the account value was unreadable.
    if (ownerUid === null) return repository.getPendingKeys().size < recordCount;
    return ownerUid !== uid && recordCount > 0;
  };
}

/** Assigns this device's records to `user`. They are queued before their owner changes. */
export function startSession(user: AuthUser): AppThunk {
  return async (dispatch, getState) => {
    const isNewOwner = selectAccountState(getState()).ownerUid !== user.uid;
    if (isNewOwner) {
      await dispatch(enqueueAllRecords());
      // The account may hold live records with the same ids, such as `season-2026`.
      await dispatch(demoteTombstones());
    }
    dispatch(syncStatusReset());
    await dispatch(
      updateAccountState({
        ...(isNewOwner && INITIAL_SYNC_POSITION),
        user: { ...user, sessionId: createRandomId() },
        ownerUid: user.uid,
        lastSyncAt: null,
        signOutReason: null,
        isSignOutPending: false,
      }),
    );
  };
}

function finishClearing(): AppThunk {
  return async (dispatch, getState, { repository, services: { photoStorage, fileSharing } }) => {
    if (!selectAccountState(getState()).isClearPending) return;
    // Records mean that clearing never took effect, or that the user has entered new data since.
    if (repository.listRecords().length > 0)
      return dispatch(updateAccountState({ isClearPending: false }));
    // An interrupted `clearRecords` leaves superseded pages in storage.
    await dispatch(clearRecords());
    await dispatch(clearDeviceValues(RETAINED_VALUE_NAMES));
    await dispatch(updateProState({ freeProfileId: null }));
    for (const photoId of await photoStorage.listPhotoIds())
      await photoStorage.removePhoto(photoId);
    fileSharing.deleteCachedFiles?.();
    await dispatch(
      updateAccountState({ ...INITIAL_SYNC_POSITION, ownerUid: null, isClearPending: false }),
    );
  };
}

/** Requires that no session is active. The cursor is reset first: it must not outlive the records. */
export function clearLocalData(): AppThunk {
  return async (dispatch) => {
    await dispatch(updateAccountState({ cursor: 0, isClearPending: true }));
    await dispatch(clearRecords());
    await dispatch(finishClearing());
  };
}

/** Completes a sign-out or a removal of local data, also one that an earlier process began. */
export function finishPendingCleanup(): AppThunk {
  return async (dispatch, getState, { services: { connectFirebase } }) => {
    const { user, isSignOutPending } = selectAccountState(getState());
    if (!user && (isSignOutPending || selectProState(getState()).isGrantedByAccount)) {
      await dispatch(updateProState({ isGrantedByAccount: false }));
      if (connectFirebase) await signOutUser(connectFirebase());
      await dispatch(updateAccountState({ isSignOutPending: false }));
    }
    await dispatch(finishClearing());
  };
}

/** Keeps the records, the queue and the cursor for the next sign-in to the same account. */
export function endSession(signOutReason: SignOutReason | null = null): AppThunk {
  return async (dispatch) => {
    await dispatch(
      updateAccountState(({ user, isSignOutPending }) => ({
        user: null,
        signOutReason,
        isSignOutPending: isSignOutPending || user !== null,
      })),
    );
    await dispatch(finishPendingCleanup());
  };
}

/** Signs out and removes all user content from this device. The account's copy is unaffected. */
export function deleteLocalData(): AppThunk {
  return async (dispatch) => {
    await dispatch(endSession());
    await dispatch(clearLocalData());
  };
}
