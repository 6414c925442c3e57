import type { DocumentDraft, VaultDocument } from '@pencilled/core/documents';

export type Purpose = 'add' | 'edit' | 'renew' | 'replacePages';

export const BLANK_DOCUMENT: DocumentDraft = {
  memberId: null,
  type: 'passport',
  title: '',
  number: '',
  country: '',
  expiresOn: null,
};

/** A renewed document has a number and an expiry of its own, so the old ones must not linger. */
export function startingDraft(purpose: Purpose, saved?: VaultDocument): DocumentDraft {
  if (!saved) return BLANK_DOCUMENT;
  return purpose === 'renew' ? { ...saved, number: '', expiresOn: null } : saved;
}

/** Whatever was read, a renewal stays the same person's document of the same type. */
export function draftAfterReading(read: DocumentDraft, saved?: VaultDocument): DocumentDraft {
  if (!saved) return read;
  const { memberId, type, title } = saved;
  return { ...read, memberId, type, title, country: read.country || saved.country };
}
