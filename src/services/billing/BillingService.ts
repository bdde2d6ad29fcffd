export interface BillingResult {
  proUnlocked: boolean;
  /** The store's localised price text; null when the store is unavailable. */
  price: string | null;
  /** Opaque proof of purchase for the `verifyPurchase` callable. */
  receipt?: string;
}

export type BillingErrorCode = 'cancelled' | 'failed' | 'storeUnavailable';

export class BillingError extends Error {
  override readonly name = 'BillingError';

  constructor(readonly code: BillingErrorCode) {
    super(`billing request ended with code ${code}`);
  }
}

/** Each method rejects with a `BillingError` when the request does not complete. */
export interface BillingService {
  getProduct(): Promise<BillingResult>;
  purchase(): Promise<BillingResult>;
  /** `source` is `account` when the result is the signed-in account's entitlement. */
  restore(): Promise<BillingResult & { source?: 'account' }>;
}
