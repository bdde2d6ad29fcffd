import { type CallableOptions, HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import {
  CallableError,
  type ServerErrorReason,
  STATUS_CODE_BY_REASON,
} from '../../src/domain/server/CallableError';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '../../src/domain/server/protocol';
import { FUNCTIONS_REGION } from '../../src/domain/server/region';
import { requestSchemas } from '../../src/domain/server/requestSchemas';

const DEFAULT_OPTIONS: CallableOptions = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  concurrency: 20,
  maxInstances: 10,
  timeoutSeconds: 30,
};

function parseRequest<Name extends CallableName>(name: Name, data: unknown) {
  const result = requestSchemas[name].safeParse(data);
  if (result.success) return result.data as CallableRequest<Name>;
  const issues = result.error.issues.map(
    ({ path, message }) => `${['request', ...path].join('.')}: ${message}`,
  );
  throw new CallableError('invalidRequest', issues.join('; '));
}

/** Logs omit error messages, which can contain document paths and request values. */
function reportError(callable: CallableName, error: Error & { code?: unknown }): HttpsError {
  if (error instanceof CallableError) {
    const reason = error.reason as ServerErrorReason;
    logger.info('Request refused', { callable, reason });
    return new HttpsError(STATUS_CODE_BY_REASON[reason], error.message, { reason });
  }
  const stackFrames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line));
  logger.error('Request failed', {
    callable,
    errorName: error.name,
    code: error.code,
    stackFrames,
  });
  return new HttpsError('internal', `${callable} failed`, { reason: 'serverError' });
}

/** Wraps `handleRequest` with request validation, error mapping and the instance limits. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handleRequest: (
    request: CallableRequest<Name>,
    idToken: string | undefined,
  ) => Promise<CallableResponse<Name>>,
  options: CallableOptions = {},
) {
  return onCall<unknown>({ ...DEFAULT_OPTIONS, ...options }, async ({ data, auth }) => {
    try {
      return await handleRequest(parseRequest(name, data), auth?.rawToken);
    } catch (error) {
      throw reportError(name, error as Error);
    }
  });
}
