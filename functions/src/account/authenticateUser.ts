import type { Auth, FirebaseAuthError } from 'firebase-admin/auth';

import { CallableError, type ServerErrorReason } from '../../../src/domain/server/CallableError';

const REASON_BY_AUTH_CODE: Record<string, ServerErrorReason> = {
  'auth/user-not-found': 'accountDeleted',
  'auth/user-disabled': 'tokenRevoked',
  'auth/id-token-revoked': 'tokenRevoked',
  'auth/id-token-expired': 'unauthenticated',
  'auth/argument-error': 'unauthenticated',
};

/** Returns the uid of `idToken`. `onCall` alone accepts a deleted user's token until it expires. */
export async function authenticateUser(auth: Auth, idToken: string | undefined): Promise<string> {
  if (!idToken) throw new CallableError('unauthenticated', 'request has no ID token');
  const { uid } = await auth.verifyIdToken(idToken, true).catch((error: FirebaseAuthError) => {
    const reason = REASON_BY_AUTH_CODE[error.code];
    throw reason ? new CallableError(reason, `ID token refused with code ${error.code}`) : error;
  });
  return uid;
}
