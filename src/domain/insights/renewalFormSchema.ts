import { z } from 'zod';

import { amountFieldSchema } from '../formSchemas';
import { ticketTypeSchema } from '../recordSchemas';

export const renewalFormSchema = z.object({
  ticketType: ticketTypeSchema,
  price: amountFieldSchema,
});
