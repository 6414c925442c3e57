import type { DocumentType } from '@pencilled/core/documents';

export const DOCUMENT_ICONS = {
  passport: 'badge-account-horizontal',
  visa: 'stamper',
  insurance: 'shield-plus',
  other: 'file-document',
} as const satisfies Record<DocumentType, string>;
