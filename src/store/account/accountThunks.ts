import pRetry from 'p-retry';

import type { AuthMode, Credentials } from '../../domain/account/credentialSchemas';
import { getErrorReason } from '../../domain/server/CallableError';
import { authenticateUser } from '../../services/firebase/authentication';
import type { FirebaseConnection } from '../../services/firebase/FirebaseConnection';
import type { AppThunk } from '../storeTypes';
import type { SyncSession } from '../sync/syncSession';
import { selectAccountState, updateAccountState } from './accountState';
import {
  clearLocalData,
  finishPendingCleanup,
  hasForeignRecords,
  startSession,
} from './sessionThunks';

const DELETION_RETRY_COUNT = 4;

export type LocalDataChoice = 'keep' | 'remove';

interface SignInRequest {
  mode: AuthMode;
  credentials: Credentials;
  /** Called when the device holds another account's records. Null cancels the sign-in. */
  requestDataChoice: () => Promise<LocalDataChoice | null>;
}

/** Resolves with false when the user cancels. Rejects with an `AuthenticationError` on refusal. */
export function signIn(
  connection: FirebaseConnection,
  { mode, credentials, requestDataChoice }: SignInRequest,
): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    await dispatch(finishPendingCleanup());
    // Unless `startSession` clears this flag, the Firebase user is signed out again.
    await dispatch(updateAccountState({ isSignOutPending: true }));
    try {
      const user = await authenticateUser(connection, mode, credentials);
      const choice = dispatch(hasForeignRecords(user.uid)) ? await requestDataChoice() : 'keep';
      if (choice === null) return false;
      if (choice === 'remove') await dispatch(clearLocalData());
      await dispatch(startSession(user));
      return true;
    } finally {
      await dispatch(finishPendingCleanup());
    }
  };
}

/** A deletion can outlast the request's timeout; a later request then fails with `accountDeleted`. */
export function deleteAccount({ callServer }: SyncSession): AppThunk {
  return async (_dispatch, getState) => {
    try {
      await pRetry(() => callServer('deleteAccount', {}), {
        retries: DELETION_RETRY_COUNT,
        shouldRetry: (error) => getErrorReason(error) === 'timeout',
      });
    } catch (error) {
      const reason = selectAccountState(getState()).signOutReason ?? getErrorReason(error);
      if (reason !== 'accountDeleted') throw error;
    }
  };
}
