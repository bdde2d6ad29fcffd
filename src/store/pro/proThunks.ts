import { BillingError } from '../../services/billing/BillingService';
import { selectUser } from '../account/accountState';
import type { AppThunk } from '../storeTypes';
import { selectProUnlocked, updateProState } from './proState';

/** Rejects with a `BillingError`, and changes nothing, unless the store grants Pro. */
export function purchasePro(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const { proUnlocked, receipt = null } = await services.billing.purchase();
    if (!proUnlocked) throw new BillingError('failed');
    await dispatch(updateProState({ isGrantedByStore: true, receipt, freeProfileId: null }));
  };
}

/**
 * Replaces the grant of the source that answered and keeps the other source's grant. Resolves with
 * the resulting `proUnlocked`. A rejected request changes nothing.
 */
export function restorePro(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const getSessionId = () => selectUser(getState())?.sessionId;
    const requestSessionId = getSessionId();
    const { proUnlocked, source, receipt = null } = await services.billing.restore();
    await dispatch(
      updateProState(() => {
        if (source !== 'account') return { isGrantedByStore: proUnlocked, receipt };
        // The account's grant ends at sign-out, so a later response must not write it again.
        if (getSessionId() !== requestSessionId) throw new BillingError('failed');
        return { isGrantedByAccount: proUnlocked };
      }),
    );
    return selectProUnlocked(getState());
  };
}
