import { z } from 'zod';

import { daySchema, idSchema, lineSchema } from './fields';
import { MAX_MEMBERS } from './limits';

export const tripFieldsSchema = z.object({
  destination: lineSchema.min(1),
  startDate: daySchema,
  endDate: daySchema,
  travellerIds: z.array(idSchema).max(MAX_MEMBERS),
});
export type TripFields = z.infer<typeof tripFieldsSchema>;
