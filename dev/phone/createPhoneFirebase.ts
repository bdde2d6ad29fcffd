import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import type {
  ConnectFirebase,
  FirebaseConnection,
} from '../../src/services/firebase/FirebaseConnection';
import { connectToEmulators } from '../emulators/connectToEmulators';

/** `npm run dev:phone` sets the host when it starts the emulators. */
export function createPhoneFirebase(): ConnectFirebase | null {
  const host = process.env.EXPO_PUBLIC_EMULATOR_HOST as string | undefined;
  if (!host) return null;

  let connection: FirebaseConnection | undefined;
  return () => (connection ??= connectToEmulators(host, getReactNativePersistence(AsyncStorage)));
}
