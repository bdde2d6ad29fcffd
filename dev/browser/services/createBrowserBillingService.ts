import type { BillingService } from '../../../src/services/billing/BillingService';
import {
  createFakeBillingService,
  type FakeBillingState,
} from '../../fakes/createFakeBillingService';

/**
 * Keeps the fake store account in localStorage, where it outlives the app's data. Set the key
 * `billingOutcome` to `failed`, `cancelled` or `storeUnavailable` to control the next request.
 */
export function createBrowserBillingService(): BillingService {
  return createFakeBillingService({
    get outcome() {
      return (localStorage.getItem('billingOutcome') ?? 'success') as FakeBillingState['outcome'];
    },
    get receipt() {
      return localStorage.getItem('billingReceipt');
    },
    set receipt(receipt) {
      if (receipt) localStorage.setItem('billingReceipt', receipt);
    },
  });
}
