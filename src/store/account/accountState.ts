import { defineDeviceValue } from '../device/defineDeviceValue';
import type { RootState } from '../storeTypes';

export interface SessionUser {
  uid: string;
  email: string;
  /** Differs for every sign-in, also to the same account. */
  sessionId: string;
}

export type SignOutReason = 'accountDeleted' | 'tokenRevoked';

/** One storage key, so that the user, the records' owner and the cursor change atomically. */
export interface AccountState {
  /** Mirrors Firebase Auth, so that screens know the user without loading the SDK. */
  user: SessionUser | null;
  /** The account that the records, their pending flags and `cursor` belong to. Outlives sign-out. */
  ownerUid: string | null;
  cursor: number;
  lastSyncAt: number | null;
  /** Photos on this device that the server lacks. */
  pendingPhotoIds: string[];
  /** Unreadable storage keys for which `cursor` has been reset. */
  recoveredKeys: string[];
  verifiedReceipt: string | null;
  /** Set when the server, not the user, ended the session. */
  signOutReason: SignOutReason | null;
  /** Firebase may still hold a user, and `proState` the account's grant. */
  isSignOutPending: boolean;
  /** Photos and device values may have outlived their records. */
  isClearPending: boolean;
}

export const INITIAL_SYNC_POSITION = {
  cursor: 0,
  pendingPhotoIds: [],
  verifiedReceipt: null,
} satisfies Partial<AccountState>;

export const { selectValue: selectAccountState, updateValue: updateAccountState } =
  defineDeviceValue<AccountState>('account', {
    ...INITIAL_SYNC_POSITION,
    user: null,
    ownerUid: null,
    lastSyncAt: null,
    recoveredKeys: [],
    signOutReason: null,
    isSignOutPending: false,
    isClearPending: false,
  });

export function selectUser(state: RootState): SessionUser | null {
  return selectAccountState(state).user;
}

export function selectIsSignedIn(state: RootState): boolean {
  return selectUser(state) !== null;
}

/** The number of records and photos that exist only on this device. */
export function selectUnsyncedCount(state: RootState): number {
  return state.records.pendingCount + selectAccountState(state).pendingPhotoIds.length;
}
