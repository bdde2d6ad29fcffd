import pRetry from 'p-retry';

import { CallableError } from '../../src/domain/server/CallableError';

/** Another request changed a document between this request's read and its commit. */
export class ConflictError extends CallableError {
  constructor() {
    super('contention', 'a concurrent request modified the document');
  }
}

/** Repeats `operation` with jittered backoff, and ends before the client's 10 s timeout. */
export function retryOnConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  return pRetry(operation, {
    shouldRetry: (error) => error instanceof ConflictError,
    retries: 30,
    minTimeout: 20,
    factor: 1.4,
    maxTimeout: 1_000,
    maxRetryTime: 8_000,
    randomize: true,
  });
}
