import { getErrorReason } from '../../domain/server/CallableError';
import type { Entitlement } from '../../domain/server/protocol';
import { selectAccountState } from '../account/accountState';
import { selectProState, updateProState } from '../pro/proState';
import type { AppThunk, RootState } from '../storeTypes';
import { assertSessionActive, type SyncSession, updateSessionState } from './syncSession';

export function selectUnverifiedReceipt(state: RootState): string | null {
  const { receipt } = selectProState(state);
  return receipt === selectAccountState(state).verifiedReceipt ? null : receipt;
}

export function writeEntitlement(session: SyncSession, { proUnlocked }: Entitlement): AppThunk {
  return async (dispatch, getState) => {
    if (selectProState(getState()).isGrantedByAccount === proUnlocked) return;
    await dispatch(
      updateProState(() => {
        assertSessionActive(getState(), session);
        return { isGrantedByAccount: proUnlocked };
      }),
    );
  };
}

/** Binds the store's receipt to the account. A refusal leaves the store's grant on this device. */
export function submitReceipt(session: SyncSession): AppThunk {
  return async (dispatch, getState) => {
    const receipt = selectUnverifiedReceipt(getState());
    if (receipt === null) return;
    try {
      const entitlement = await session.callServer('verifyPurchase', { receipt });
      await dispatch(writeEntitlement(session, entitlement));
      await dispatch(updateSessionState(session, () => ({ verifiedReceipt: receipt })));
    } catch (error) {
      const reason = getErrorReason(error);
      if (reason !== 'invalidReceipt' && reason !== 'receiptBoundToOtherAccount') throw error;
    }
  };
}
