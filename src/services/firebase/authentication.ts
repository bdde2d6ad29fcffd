import {
  type AuthError,
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import type { AuthMode, Credentials } from '../../domain/account/credentialSchemas';
import type { Language } from '../../domain/enums';
import { AuthenticationError } from './AuthenticationError';
import type { FirebaseConnection } from './FirebaseConnection';

export interface AuthUser {
  uid: string;
  email: string;
}

function throwAuthenticationError({ code }: AuthError): never {
  throw new AuthenticationError(code);
}

export async function authenticateUser(
  { auth }: FirebaseConnection,
  mode: AuthMode,
  { email, password }: Credentials,
): Promise<AuthUser> {
  const sendRequest =
    mode === 'signUp' ? createUserWithEmailAndPassword : signInWithEmailAndPassword;
  const { user } = await sendRequest(auth, email, password).catch(throwAuthenticationError);
  return { uid: user.uid, email: user.email ?? email };
}

/** Also resolves for an unknown `email`, so that the result does not reveal who has an account. */
export async function requestPasswordReset(
  { auth }: FirebaseConnection,
  email: string,
  language: Language,
): Promise<void> {
  auth.languageCode = language;
  await sendPasswordResetEmail(auth, email).catch((error: AuthError) => {
    if (error.code !== 'auth/user-not-found') throwAuthenticationError(error);
  });
}

export function signOutUser({ auth }: FirebaseConnection): Promise<void> {
  return signOut(auth);
}

/** Reports the restored user and every later change. Returns the unsubscribe function. */
export function subscribeToUid(
  { auth }: FirebaseConnection,
  onChange: (uid: string | undefined) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid));
}
