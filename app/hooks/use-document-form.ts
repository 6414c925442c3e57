import { type DocumentDraft, documentFieldsSchema } from '@pencilled/core/documents';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { localFileSchema } from '@/utils/local-file';

import { useZodForm } from './use-zod-form';

/** New pages are a part of the form, so that closing it asks before they are lost. */
const documentFormSchema = documentFieldsSchema.safeExtend({ files: z.array(localFileSchema) });
export type DocumentFormValues = z.infer<typeof documentFormSchema>;

export function toFormValues(draft: DocumentDraft): DocumentFormValues {
  const { type, title, number, country, expiresOn } = draft;
  return { memberId: draft.memberId ?? '', type, title, number, country, expiresOn, files: [] };
}

export function useDocumentForm(initial: DocumentDraft): UseFormReturn<DocumentFormValues> {
  return useZodForm(documentFormSchema, toFormValues(initial));
}
