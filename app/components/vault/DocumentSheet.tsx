import {
  type DocumentDraft,
  type DocumentFields,
  documentFieldsSchema,
} from '@pencilled/core/documents';
import type { ReactNode } from 'react';

import { FormSheet } from '@/components/form/FormSheet';
import type { SheetFrameProps } from '@/components/ui/SheetFrame';
import { useDocumentForm } from '@/hooks/use-document-form';

import { DocumentInputs } from './DocumentInputs';

interface Props extends SheetFrameProps {
  readonly initial: DocumentDraft;
  readonly saveLabel?: string;
  /** Draws nothing and keeps what was typed, as while the app is locked. */
  readonly isHidden: boolean;
  readonly onSave: (fields: DocumentFields) => Promise<unknown>;
}

/** Edits the card of a document that came through the Inbox or the chat. */
export function DocumentSheet({ initial, isHidden, onSave, children, ...sheet }: Props): ReactNode {
  const form = useDocumentForm(initial);
  if (isHidden) return null;
  return (
    <FormSheet
      {...sheet}
      form={form}
      onSave={(values) => onSave(documentFieldsSchema.parse(values))}
    >
      {children}
      <DocumentInputs control={form.control} />
    </FormSheet>
  );
}
