import { z } from 'zod';

import { daySchema, idSchema, lineSchema } from './fields';

export const DOCUMENT_TYPES = ['passport', 'visa', 'insurance', 'other'] as const;

export const documentFieldsSchema = z.object({
  memberId: idSchema,
  type: z.enum(DOCUMENT_TYPES),
  number: lineSchema,
  country: lineSchema,
  expiresOn: daySchema,
});
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

/** What reading found. A parent fills in the rest on the card. */
export const documentDraftSchema = documentFieldsSchema.extend({
  memberId: idSchema.nullable(),
  expiresOn: daySchema.nullable(),
});

/** All that may be said of a document while the vault is locked. */
export const expirySchema = documentFieldsSchema
  .pick({ memberId: true, type: true, expiresOn: true })
  .extend({ id: idSchema });
export type Expiry = z.infer<typeof expirySchema>;
