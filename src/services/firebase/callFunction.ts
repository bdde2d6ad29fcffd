import { type FunctionsError, httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';

import { CallableError, type ServerErrorReason } from '../../domain/server/CallableError';
import type { CallableName, CallableRequest, CallableResponse } from '../../domain/server/protocol';
import type { FirebaseConnection } from './FirebaseConnection';

const TIMEOUT_MS = 10_000;
/** The largest photo needs this long at 128 kbit/s; a shorter timeout would never let it arrive. */
const PHOTO_TIMEOUT_MS = 60_000;

function throwCallableError({ code, details, message }: FunctionsError): never {
  const serverReason = (details as { reason?: ServerErrorReason } | undefined)?.reason;
  const transportReason = code === 'functions/unauthenticated' ? 'unauthenticated' : 'unreachable';
  throw new CallableError(serverReason ?? transportReason, message);
}

export function applyTimeout<Result>(
  name: string,
  promise: Promise<Result>,
  timeoutMs = TIMEOUT_MS,
): Promise<Result> {
  return pTimeout(promise, {
    milliseconds: timeoutMs,
    message: new CallableError('timeout', `${name} did not respond within ${timeoutMs} ms`),
  });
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
  const timeoutMs =
    name === 'uploadPhoto' || name === 'downloadPhoto' ? PHOTO_TIMEOUT_MS : TIMEOUT_MS;
  // The SDK's own timeout excludes token retrieval.
  const result = await applyTimeout(
    name,
    callable(requestData).catch(throwCallableError),
    timeoutMs,
  );
  return result.data;
}
