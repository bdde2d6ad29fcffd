import type { z } from 'zod';

import type { Forecast } from '../forecast';
import type { StoredRecord } from '../records';
import type { requestSchemas } from './requestSchemas';

export interface Entitlement {
  proUnlocked: boolean;
}

export interface RecordRejection {
  /** Index in the request's `records`. */
  index: number;
  reason: 'invalidRecord' | 'recordTooLarge' | 'recordLimitReached';
}

/** Acknowledges every pushed record that `rejections` does not list. */
export interface SyncResponse {
  /**
   * One page of changes after the request's cursor, plus the server's version of each pushed record
   * that lost. A record key appears at most once.
   */
  records: StoredRecord[];
  cursor: number;
  /** True when `syncPull` with `cursor` returns a further page. */
  hasMore: boolean;
  rejections: RecordRejection[];
  /** Photos that the account's records reference and the server lacks. */
  missingPhotoIds: string[];
  entitlement: Entitlement;
}

interface CallableResponses {
  syncPush: SyncResponse;
  syncPull: SyncResponse;
  uploadPhoto: null;
  downloadPhoto: { jpegBase64: string };
  verifyPurchase: Entitlement;
  getEntitlement: Entitlement;
  deleteAccount: null;
  forecast: Forecast;
}

export type CallableName = keyof CallableResponses;
export type CallableRequest<Name extends CallableName> = z.infer<(typeof requestSchemas)[Name]>;
export type CallableResponse<Name extends CallableName> = CallableResponses[Name];

/** Calls the server on behalf of one user. Rejects with a `CallableError`. */
export type CallServer = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;
