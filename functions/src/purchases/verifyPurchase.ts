import { CallableError } from '../../../src/domain/server/CallableError';
import type { Entitlement } from '../../../src/domain/server/protocol';
import type { AccountStore } from '../account/AccountStore';
import { retryOnConflict } from '../retryOnConflict';
import type { ReceiptVerifier } from './ReceiptVerifier';

export async function verifyPurchase(
  store: AccountStore,
  receiptVerifier: ReceiptVerifier | null,
  receipt: string,
): Promise<Entitlement> {
  const purchase = await receiptVerifier?.verifyReceipt(receipt);
  if (!purchase) throw new CallableError('invalidReceipt', 'receipt does not prove a purchase');

  await retryOnConflict(async () => {
    const { commitChanges } = await store.readAccount();
    const owner = await store.readPurchaseOwner(purchase.purchaseId);
    if (owner === 'otherAccount')
      throw new CallableError('receiptBoundToOtherAccount', 'receipt is bound to another account');
    if (owner === 'none') await commitChanges({ purchaseId: purchase.purchaseId });
  });
  return store.readEntitlement();
}
