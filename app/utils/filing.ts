import type { DocumentDraft, DocumentFields, VaultDocument } from '@pencilled/core/documents';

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

/** Reading never empties a field, and a renewal stays the same person's same document. */
export function draftAfterReading(
  purpose: Purpose,
  present: DocumentFields,
  read: DocumentDraft,
): DocumentFields {
  const particulars = {
    number: read.number || present.number,
    country: read.country || present.country,
    expiresOn: read.expiresOn ?? present.expiresOn,
  };
  if (purpose === 'renew') return { ...present, ...particulars };
  return {
    ...particulars,
    memberId: read.memberId ?? present.memberId,
    type: read.type,
    title: read.title || present.title,
  };
}
