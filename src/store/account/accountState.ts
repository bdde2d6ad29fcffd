import { defineDeviceValue } from '../device/defineDeviceValue';
import type { RootState } from '../storeTypes';

/** Mirrors Firebase Auth, so that screens know the user without loading the SDK. */
interface AccountState {
  user: { uid: string; email: string } | null;
}

export const { selectValue: selectAccountState, updateValue: updateAccountState } =
  defineDeviceValue<AccountState>('account', { user: null });

export function selectIsSignedIn(state: RootState): boolean {
  return selectAccountState(state).user !== null;
}
