import type { ReceiptVerifier } from '../../functions/src/purchases/ReceiptVerifier';
import { FAKE_RECEIPT_PREFIX } from './fakeReceipt';

export function createFakeReceiptVerifier(): ReceiptVerifier {
  return {
    async verifyReceipt(receipt) {
      return receipt.startsWith(FAKE_RECEIPT_PREFIX) ? { purchaseId: receipt } : null;
    },
  };
}
