/** The server side of a store integration. */
export interface ReceiptVerifier {
  /**
   * Resolves with null unless `receipt` proves a Pro purchase, and rejects when the store is
   * unreachable. `purchaseId` is the same for every receipt of one purchase.
   */
  verifyReceipt(receipt: string): Promise<{ purchaseId: string } | null>;
}
