import { z } from 'zod';

import { idSchema, isoDateSchema } from '../recordSchemas';

const MAX_RECEIPT_LENGTH = 64 * 1024;

const syncPullSchema = z.strictObject({
  schemaVersion: z.int().min(1),
  /** The `cursor` of the previous response; 0 on a new device. */
  cursor: z.int().min(0),
  /** Lowers the number of changes in the response below the server's own limit. */
  pageSize: z.int().min(1).optional(),
});

/** Every schema is strict, so a request with `uid`, `role` or `proUnlocked` is refused. */
export const requestSchemas = {
  /** The server validates each element of `records` separately. */
  syncPush: syncPullSchema.extend({ records: z.array(z.unknown()) }),
  syncPull: syncPullSchema,
  uploadPhoto: z.strictObject({ photoId: idSchema, jpegBase64: z.string() }),
  downloadPhoto: z.strictObject({ photoId: idSchema }),
  verifyPurchase: z.strictObject({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
  getEntitlement: z.strictObject({}),
  deleteAccount: z.strictObject({}),
  /** `date` must lie between yesterday and 8 days ahead by the server's clock. */
  forecast: z.strictObject({ lat: z.number(), lng: z.number(), date: isoDateSchema }),
};
