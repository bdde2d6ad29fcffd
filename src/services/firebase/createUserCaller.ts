import { CallableError } from '../../domain/server/CallableError';
import type { CallServer } from '../../domain/server/protocol';
import { applyTimeout, callFunction } from './callFunction';
import type { ConnectFirebase } from './FirebaseConnection';

/** The SDK attaches the current user's token, so a request is sent only while that user is `uid`. */
export function createUserCaller(connectFirebase: ConnectFirebase, uid: string): CallServer {
  return async (name, request) => {
    const connection = connectFirebase();
    await applyTimeout('authStateReady', connection.auth.authStateReady());
    if (connection.auth.currentUser?.uid !== uid)
      throw new CallableError('tokenRevoked', 'auth.currentUser is not the user of this session');
    return callFunction(connection, name, request);
  };
}
