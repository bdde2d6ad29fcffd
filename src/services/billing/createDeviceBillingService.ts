import type { ConnectFirebase } from '../firebase/FirebaseConnection';
import { BillingError, type BillingService } from './BillingService';

const rejectAsUnavailable = () => Promise.reject(new BillingError('storeUnavailable'));

export function createDeviceBillingService(
  _connectFirebase: ConnectFirebase | null,
): BillingService {
  return {
    getProduct: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
  };
}
