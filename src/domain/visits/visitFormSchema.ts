import { z } from 'zod';

import { createOptionalTextFieldSchema } from '../formSchemas';
import { MAX_TITLE_LENGTH } from '../inputLimits';
import type { VisitDraft } from './visitDraft';

/** Validates the free text. Attendees and amounts depend on fares, so `quoteVisit` validates them. */
export const visitFormSchema = z
  .custom<VisitDraft>()
  .transform(({ companion }) => ({ companion }))
  .pipe(z.object({ companion: createOptionalTextFieldSchema(MAX_TITLE_LENGTH) }));
