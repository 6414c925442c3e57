import { z } from 'zod';

import { idSchema, lineSchema, nameSchema } from './fields';

export const contactFieldsSchema = z.object({
  name: nameSchema,
  phone: nameSchema,
  relation: lineSchema,
});
export type ContactFields = z.infer<typeof contactFieldsSchema>;

export const contactSchema = contactFieldsSchema.extend({ id: idSchema });
export type Contact = z.infer<typeof contactSchema>;
