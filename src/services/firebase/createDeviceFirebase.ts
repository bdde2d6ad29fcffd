import type { ConnectFirebase } from './FirebaseConnection';

export function createDeviceFirebase(): ConnectFirebase | null {
  return null;
}
