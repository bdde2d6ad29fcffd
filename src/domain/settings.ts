import { z } from 'zod';

import { LANGUAGES } from './enums';

export const settingsSchema = z.object({
  design: z.int().min(1).max(8),
  mode: z.enum(['light', 'dark', 'system']),
  /** Null follows the device language. */
  language: z.enum(LANGUAGES).nullable(),
  notifications: z.boolean(),
  /** Applies only while `notifications` is on. */
  isDailyTipEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
