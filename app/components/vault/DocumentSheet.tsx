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
  readonly onSave: (fields: DocumentFields) => Promise<unknown>;
}

/** Edits the card of a document that came through the Inbox or the chat. */
export function DocumentSheet({ initial, onSave, children, ...sheet }: Props): ReactNode {
  const form = useDocumentForm(initial);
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
