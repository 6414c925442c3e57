import { z } from 'zod';

import { daySchema, idSchema, lineSchema } from './fields';
import type { Role } from './members';

export const DOCUMENT_TYPES = ['passport', 'visa', 'insurance', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_OWNER_ROLES: readonly Role[] = ['parent', 'child'];

export function mayOwnDocuments(member: { readonly role: Role }): boolean {
  return DOCUMENT_OWNER_ROLES.includes(member.role);
}

/** What reading found. A parent fills in the rest on the card. */
export const documentDraftSchema = z.object({
  memberId: idSchema.nullable(),
  type: z.enum(DOCUMENT_TYPES),
  /** What the family calls it, where its type does not say enough. */
  title: lineSchema,
  number: lineSchema,
  country: lineSchema,
  expiresOn: daySchema.nullable(),
});
export type DocumentDraft = z.infer<typeof documentDraftSchema>;

const ownedDraftSchema = documentDraftSchema.extend({ memberId: idSchema });

/** A birth certificate never expires. A passport, a visa or a policy always does. */
export function mustExpire(type: DocumentType): boolean {
  return type !== 'other';
}

export const documentFieldsSchema = ownedDraftSchema.superRefine(({ type, expiresOn }, check) => {
  if (expiresOn || !mustExpire(type)) return;
  check.addIssue({ code: 'too_small', origin: 'string', minimum: 1, path: ['expiresOn'] });
});
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

/** An edit names the version that it started from. */
export const documentSaveSchema = documentFieldsSchema.safeExtend({ version: z.int().optional() });
export type DocumentSave = z.infer<typeof documentSaveSchema>;

export const documentSchema = ownedDraftSchema.extend({
  id: idSchema,
  pageCount: z.int(),
  isPdf: z.boolean(),
  /** Grows with each save. */
  version: z.int(),
});
export type VaultDocument = z.infer<typeof documentSchema>;

export const documentReadingSchema = z.object({
  document: documentDraftSchema,
  /** Where the expiry came from. Empty when none was found. */
  sourcePhrase: z.string(),
  phraseStart: z.int().nullable(),
  isFromMachineZone: z.boolean(),
});
export type DocumentReading = z.infer<typeof documentReadingSchema>;

/** All that may be said of a document while the vault is locked. */
export const lockedDocumentSchema = documentSchema.pick({
  id: true,
  memberId: true,
  type: true,
  expiresOn: true,
});
export type LockedDocument = z.infer<typeof lockedDocumentSchema>;

export const expirySchema = lockedDocumentSchema.extend({ expiresOn: daySchema });
export type Expiry = z.infer<typeof expirySchema>;
