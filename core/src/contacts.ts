import { z } from 'zod';

import { idSchema, lineSchema, nameSchema } from './fields';

/** After a word, or after a sign that a phone's keypad has. More digits would be a second number. */
const EXTENSION = /(?:,?\s*\(?(?:extension|ext|x|добавочный|доб|вн)[.:]?|[,;#])\s*(\d{1,5})\)?$/iu;
/** Digits and what people put between them. */
const NUMBER = /^(?=.*\d)[\d\s+().\p{Pd}\p{Cf}]+$/u;

const phoneSchema = nameSchema.refine((phone) => NUMBER.test(phone.replace(EXTENSION, '')));

/** A comma makes the phone pause before the extension. */
export function keysToDial(phone: string): string {
  const number = phone.replace(EXTENSION, '').replace(/\(0\)|[^\d+]/g, '');
  const extension = EXTENSION.exec(phone)?.[1];
  return extension ? `${number},${extension}` : number;
}

export const contactFieldsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  relation: lineSchema,
});
export type ContactFields = z.infer<typeof contactFieldsSchema>;

export const contactSchema = contactFieldsSchema.extend({ id: idSchema });
export type Contact = z.infer<typeof contactSchema>;

export const contactDeletionSchema = z.object({ before: contactFieldsSchema.optional() });
export const contactEditSchema = contactFieldsSchema.extend(contactDeletionSchema.shape);
