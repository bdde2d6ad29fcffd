/** The fake billing issues receipts with this prefix, and the fake verifier accepts only those. */
export const FAKE_RECEIPT_PREFIX = 'fake-receipt:';
