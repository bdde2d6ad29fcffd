import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '../../domain/server/region';
import type { FirebaseConnection } from './FirebaseConnection';

export function initializeConnection(
  app: FirebaseApp,
  persistence: Persistence,
): FirebaseConnection {
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
