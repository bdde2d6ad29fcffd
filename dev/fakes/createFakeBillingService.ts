import { createRandomId } from '../../src/domain/recordIds';
import {
  BillingError,
  type BillingErrorCode,
  type BillingResult,
  type BillingService,
} from '../../src/services/billing/BillingService';
import { FAKE_RECEIPT_PREFIX } from './fakeReceipt';

const PRICE = '€ 7,99';

/** The simulated store account. Several app instances can share one, as devices share a store login. */
export interface FakeBillingState {
  /** The outcome of the next purchase or restore. */
  outcome: 'success' | BillingErrorCode;
  receipt: string | null;
}

export function createFakeBillingService(
  state: FakeBillingState = { outcome: 'success', receipt: null },
): BillingService {
  function getResult(): BillingResult {
    return {
      proUnlocked: state.receipt !== null,
      price: PRICE,
      receipt: state.receipt ?? undefined,
    };
  }

  function assertSuccessOutcome(): void {
    if (state.outcome !== 'success') throw new BillingError(state.outcome);
  }

  return {
    async getProduct() {
      if (state.outcome === 'storeUnavailable') throw new BillingError(state.outcome);
      return getResult();
    },
    async purchase() {
      assertSuccessOutcome();
      state.receipt ??= FAKE_RECEIPT_PREFIX + createRandomId();
      return getResult();
    },
    async restore() {
      assertSuccessOutcome();
      return getResult();
    },
  };
}
