const REASON_BY_CODE = {
  // Production reports the first code, and the emulator the next two.
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'userDisabled',
  'auth/network-request-failed': 'unreachable',
} as const;

type KnownReason = (typeof REASON_BY_CODE)[keyof typeof REASON_BY_CODE];

export class AuthenticationError extends Error {
  override readonly name = 'AuthenticationError';
  readonly reason: KnownReason | 'serverError';

  constructor(code: string) {
    super(`Firebase Auth request failed with code ${code}`);
    const reasons: Partial<Record<string, KnownReason>> = REASON_BY_CODE;
    this.reason = reasons[code] ?? 'serverError';
  }
}
