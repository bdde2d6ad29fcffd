import { callFunction } from '../firebase/callFunction';
import type { ConnectFirebase } from '../firebase/FirebaseConnection';
import { BillingError, type BillingService } from './BillingService';

const rejectAsUnavailable = () => Promise.reject(new BillingError('storeUnavailable'));

/** No store is integrated, so the signed-in account's entitlement is the only source of Pro. */
export function createDeviceBillingService(
  connectFirebase: ConnectFirebase | null,
): BillingService {
  return {
    getProduct: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    async restore() {
      const connection = connectFirebase?.();
      await connection?.auth.authStateReady();
      if (!connection?.auth.currentUser) return rejectAsUnavailable();
      const { proUnlocked } = await callFunction(connection, 'getEntitlement', {}).catch(() => {
        throw new BillingError('failed');
      });
      return { proUnlocked, price: null, source: 'account' };
    },
  };
}
