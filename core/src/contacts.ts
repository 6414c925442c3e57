import { z } from 'zod';

import { idSchema, lineSchema, nameSchema } from './fields';

/** Digits and what people put between them. An extension or a second number would misdial. */
const phoneSchema = nameSchema.regex(/^[\d\s+().\p{Pd}\p{Cf}]+$/u).regex(/\d/);

export const contactFieldsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  relation: lineSchema,
});
export type ContactFields = z.infer<typeof contactFieldsSchema>;

export const contactSchema = contactFieldsSchema.extend({ id: idSchema });
export type Contact = z.infer<typeof contactSchema>;
