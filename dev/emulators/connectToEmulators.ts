import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseConnection } from '../../src/services/firebase/FirebaseConnection';
import { initializeConnection } from '../../src/services/firebase/initializeConnection';
import { AUTH_PORT, EMULATOR_PROJECT_ID, FUNCTIONS_PORT } from './emulatorConfig';

/** Connections with distinct `appName` values have independent Auth state. */
export function connectToEmulators(
  host: string,
  persistence: Persistence,
  appName?: string,
): FirebaseConnection {
  const app = initializeApp({ apiKey: 'emulator', projectId: EMULATOR_PROJECT_ID }, appName);
  const connection = initializeConnection(app, persistence);
  connectAuthEmulator(connection.auth, `http://${host}:${AUTH_PORT}`, { disableWarnings: true });
  connectFunctionsEmulator(connection.functions, host, FUNCTIONS_PORT);
  return connection;
}
