import type { Day } from '@pencilled/core/days';
import { DOCUMENT_TYPES } from '@pencilled/core/documents';
import type { Language } from '@pencilled/core/fields';
import { z } from 'zod';

export interface DocumentInput {
  readonly text: string;
  readonly today: Day;
  readonly isMonthFirst: boolean;
  readonly language: Language;
}

/** A model's word on a document, before our checks. What it did not find is empty. */
export const documentAnswerSchema = z.object({
  type: z.enum(DOCUMENT_TYPES),
  title: z.string(),
  holder: z.string(),
  number: z.string(),
  country: z.string(),
  expiryQuote: z.string(),
  expiresOn: z.string(),
});
export type DocumentAnswer = z.infer<typeof documentAnswerSchema>;

export interface DocumentModel {
  findInDocument(input: DocumentInput, signal: AbortSignal): Promise<DocumentAnswer>;
}
