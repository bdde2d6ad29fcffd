import { browserLocalPersistence } from 'firebase/auth';

import type {
  ConnectFirebase,
  FirebaseConnection,
} from '../../../src/services/firebase/FirebaseConnection';
import { connectToEmulators } from '../../emulators/connectToEmulators';

const PARAMETER_NAME = 'emulatorHost';

/**
 * The emulators' host comes from the `emulatorHost` query parameter, which stays in effect across
 * reloads, or from `npm run dev`. With neither, the app runs as a build without Firebase does.
 */
export function createBrowserFirebase(): ConnectFirebase | null {
  const queryHost = new URLSearchParams(location.search).get(PARAMETER_NAME);
  if (queryHost !== null) sessionStorage.setItem(PARAMETER_NAME, queryHost);
  const host =
    sessionStorage.getItem(PARAMETER_NAME) ??
    (process.env.EXPO_PUBLIC_EMULATOR_HOST as string | undefined);
  if (!host) return null;

  let connection: FirebaseConnection | undefined;
  return () => (connection ??= connectToEmulators(host, browserLocalPersistence));
}
