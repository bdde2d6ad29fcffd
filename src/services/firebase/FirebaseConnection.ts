import type { Auth } from 'firebase/auth';
import type { Functions } from 'firebase/functions';

export interface FirebaseConnection {
  auth: Auth;
  functions: Functions;
}

/** Loads and initialises the Firebase SDK on the first call; later calls return the same connection. */
export type ConnectFirebase = () => FirebaseConnection;
