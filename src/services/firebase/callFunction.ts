import { type FunctionsError, httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';

import { CallableError, type ServerErrorReason } from '../../domain/server/CallableError';
import type { CallableName, CallableRequest, CallableResponse } from '../../domain/server/protocol';
import type { FirebaseConnection } from './FirebaseConnection';

const TIMEOUT_MS = 10_000;

function throwCallableError({ code, details, message }: FunctionsError): never {
  const serverReason = (details as { reason?: ServerErrorReason } | undefined)?.reason;
  const transportReason = code === 'functions/unauthenticated' ? 'unauthenticated' : 'unreachable';
  throw new CallableError(serverReason ?? transportReason, message);
}

/** Rejects with a `CallableError`. After a timeout, the server may still execute the request. */
export async function callFunction<Name extends CallableName>(
  connection: FirebaseConnection,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable<unknown, CallableResponse<Name>>(connection.functions, name);
  // The SDK serialises `undefined` as null, which the schemas refuse for optional fields.
  const requestData: unknown = JSON.parse(JSON.stringify(request));
  // The SDK's own timeout excludes token retrieval.
  const result = await pTimeout(callable(requestData).catch(throwCallableError), {
    milliseconds: TIMEOUT_MS,
    message: new CallableError('timeout', `${name} did not respond within ${TIMEOUT_MS} ms`),
  });
  return result.data;
}
