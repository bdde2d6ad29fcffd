import type { ConnectFirebase } from '../../../src/services/firebase/FirebaseConnection';

export function createBrowserFirebase(): ConnectFirebase | null {
  return null;
}
