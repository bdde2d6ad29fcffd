/** The status code of each reason. The server sends the reason in the error's `details`. */
export const STATUS_CODE_BY_REASON = {
  /** No valid ID token. A failed token refresh also causes this, so it must not sign the user out. */
  unauthenticated: 'unauthenticated',
  /** The token belongs to a deleted user. */
  accountDeleted: 'permission-denied',
  /** The user is disabled, or a password change revoked the token. */
  tokenRevoked: 'permission-denied',
  /** `deleteAccount` has started and not finished; calling it again completes it. */
  deletionInProgress: 'failed-precondition',
  invalidRequest: 'invalid-argument',
  tooManyRecords: 'invalid-argument',
  /** `schemaVersion` is lower than that of the account's data. */
  appOutdated: 'failed-precondition',
  /** `schemaVersion` is higher than the server's. */
  serverOutdated: 'failed-precondition',
  /** `cursor` exceeds the account's sequence number: reset it to 0 and push every record. */
  invalidCursor: 'out-of-range',
  /** Concurrent commits exhausted the server's retries. */
  contention: 'aborted',
  invalidPhoto: 'invalid-argument',
  photoTooLarge: 'invalid-argument',
  photoLimitReached: 'resource-exhausted',
  photoNotFound: 'not-found',
  invalidReceipt: 'permission-denied',
  receiptBoundToOtherAccount: 'already-exists',
  locationOutOfRange: 'out-of-range',
  dateOutOfRange: 'out-of-range',
  forecastLimitReached: 'resource-exhausted',
  forecastUnavailable: 'unavailable',
  serverError: 'internal',
} as const;

export type ServerErrorReason = keyof typeof STATUS_CODE_BY_REASON;
export type CallableErrorReason = ServerErrorReason | 'timeout' | 'unreachable';

export class CallableError extends Error {
  override readonly name = 'CallableError';

  constructor(
    readonly reason: CallableErrorReason,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorReason(error: unknown): CallableErrorReason | undefined {
  return error instanceof CallableError ? error.reason : undefined;
}
