import { z } from 'zod';

import { lockedDocumentSchema } from './documents';
import { daySchema, idSchema, lineSchema } from './fields';
import { MAX_MEMBERS } from './limits';

/** As a card holds it, perhaps with nobody named yet. */
export const tripFieldsSchema = z.object({
  destination: lineSchema.min(1),
  startDate: daySchema,
  endDate: daySchema,
  travellerIds: z.array(idSchema).max(MAX_MEMBERS),
});
export type TripFields = z.infer<typeof tripFieldsSchema>;

export const validTripSchema = tripFieldsSchema
  .extend({ travellerIds: tripFieldsSchema.shape.travellerIds.min(1) })
  .refine(({ startDate, endDate }) => startDate <= endDate, { path: ['endDate'] });

/** An edit names the version that it started from. */
export const tripSaveSchema = tripFieldsSchema.extend({ version: z.int().optional() });
export type TripSave = z.infer<typeof tripSaveSchema>;

const tripSchema = tripFieldsSchema.extend({ id: idSchema, version: z.int() });
export type Trip = z.infer<typeof tripSchema>;

export const BUILT_ITEM_KINDS = [
  'passport',
  'visa',
  'insurance',
  'consentLetter',
  'birthCertificate',
] as const;
export type BuiltItemKind = (typeof BUILT_ITEM_KINDS)[number];

/** What the vault shows to be amiss. Having none never means that someone may enter. */
const warningSchema = z.enum(['noPassport', 'expiresBeforeReturn', 'expiresWithinSixMonths']);
export type ChecklistWarning = z.infer<typeof warningSchema>;

const checkedDocumentSchema = lockedDocumentSchema.extend({ warning: warningSchema.nullable() });

const checklistItemSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  text: lineSchema.min(1),
  done: z.boolean(),
  /** The document that a parent chose for it. */
  documentId: idSchema.nullable(),
  /** The chosen document, or else the traveller's own that lasts longest. */
  document: lockedDocumentSchema.nullable(),
  warning: warningSchema.nullable(),
  /** The traveller's others of its type in force, until a parent says which one travels. */
  otherDocuments: z.array(checkedDocumentSchema),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const newItemSchema = checklistItemSchema.pick({ id: true, memberId: true, text: true });
export type NewItem = z.infer<typeof newItemSchema>;

/** One field at a time, so that one parent's tick does not undo the other's link. */
export const itemChangeSchema = z.union([
  checklistItemSchema.pick({ done: true }),
  checklistItemSchema.pick({ documentId: true }),
]);
export type ItemChange = z.infer<typeof itemChangeSchema>;

export const tripSummarySchema = tripSchema.extend({ warningCount: z.int() });
export type TripSummary = z.infer<typeof tripSummarySchema>;

export const tripDetailSchema = tripSchema.extend({ items: z.array(checklistItemSchema) });
export type TripDetail = z.infer<typeof tripDetailSchema>;
