import { defineDeviceValue } from '../device/defineDeviceValue';
import type { RootState } from '../storeTypes';

/** Cache of the two sources of Pro. It is never pushed, exported or imported. */
interface ProState {
  /** Written from a `BillingService` result. */
  isGrantedByStore: boolean;
  /** Written from the server's entitlement; ends at sign-out. */
  isGrantedByAccount: boolean;
  /** The store's proof of purchase, for the `verifyPurchase` callable. */
  receipt: string | null;
  /** The profile that stays selectable while Pro is off. */
  freeProfileId: string | null;
}

export const { selectValue: selectProState, updateValue: updateProState } =
  defineDeviceValue<ProState>('pro', {
    isGrantedByStore: false,
    isGrantedByAccount: false,
    receipt: null,
    freeProfileId: null,
  });

/** Answers every feature gate. */
export function selectProUnlocked(state: RootState): boolean {
  const { isGrantedByStore, isGrantedByAccount } = selectProState(state);
  return isGrantedByStore || isGrantedByAccount;
}
