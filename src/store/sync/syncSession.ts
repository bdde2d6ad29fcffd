import type { CallServer } from '../../domain/server/protocol';
import { createUserCaller } from '../../services/firebase/createUserCaller';
import type { ConnectFirebase } from '../../services/firebase/FirebaseConnection';
import {
  type AccountState,
  selectUser,
  type SessionUser,
  updateAccountState,
} from '../account/accountState';
import type { AppThunk, RootState } from '../storeTypes';

/** One sign-in. Every write of a response checks, under its lock, that the session is active. */
export interface SyncSession {
  sessionId: string;
  callServer: CallServer;
}

export function createSyncSession(
  connectFirebase: ConnectFirebase,
  { uid, sessionId }: SessionUser,
): SyncSession {
  return { sessionId, callServer: createUserCaller(connectFirebase, uid) };
}

export function isSessionActive(state: RootState, { sessionId }: SyncSession): boolean {
  return selectUser(state)?.sessionId === sessionId;
}

export function assertSessionActive(state: RootState, session: SyncSession): void {
  if (!isSessionActive(state, session)) throw new Error(`session ${session.sessionId} has ended`);
}

export function updateSessionState(
  session: SyncSession,
  getUpdate: (current: AccountState) => Partial<AccountState>,
): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      updateAccountState((current) => {
        assertSessionActive(getState(), session);
        return getUpdate(current);
      }),
    );
}
