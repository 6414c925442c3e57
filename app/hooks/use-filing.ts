import type { DocumentReading, VaultDocument } from '@pencilled/core/documents';
import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { services } from '@/services/device/services';
import { removeFiles } from '@/services/prepare-files';
import { BLANK_DOCUMENT, draftAfterReading, type Purpose, startingDraft } from '@/utils/filing';
import type { LocalFile } from '@/utils/local-file';

import { type Capture, useCapture } from './use-capture';
import { type DocumentFormValues, toFormValues, useDocumentForm } from './use-document-form';
import { useSnapshot } from './use-snapshot';

export type FilingStep =
  | { readonly name: 'choosingPages' | 'reading' }
  /** Each of the rest is the card, and says how it came to be filled. */
  | { readonly name: 'byHand' | 'unread' }
  | { readonly name: 'read'; readonly reading: DocumentReading }
  | { readonly name: 'readingFailed'; readonly error: unknown };

export interface FilingTask {
  readonly id: string;
  readonly purpose: Purpose;
  readonly saved?: VaultDocument;
  readonly step: FilingStep;
}

export interface Filing {
  readonly task: FilingTask | null;
  readonly form: UseFormReturn<DocumentFormValues>;
  readonly capture: Capture;
  /** Whether pages go to the model as soon as they are chosen. */
  readonly willRead: boolean;
  readonly start: (purpose: Purpose, saved?: VaultDocument) => void;
  readonly goTo: (step: FilingStep) => void;
  readonly acceptReading: (reading: DocumentReading) => void;
  readonly close: () => void;
}

/** A document on its way into the vault. Hold it above the lock, and it outlives one. */
export function useFiling(): Filing {
  const [task, setTask] = useState<FilingTask | null>(null);
  const wantsPages = useRef(false);
  const form = useDocumentForm(BLANK_DOCUMENT);
  const mayRead = useSnapshot(({ me }) => me.assistantBlock === null);

  function goTo(step: FilingStep): void {
    setTask((present) => present && { ...present, step });
  }

  function fillIn(values: Partial<DocumentFormValues>): void {
    form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
  }

  function takePages(files: LocalFile[]): void {
    // A picker may answer after its sheet was closed.
    if (!wantsPages.current) return void removeFiles(files);
    void removeFiles(form.getValues('files'));
    fillIn({ files });
    if (task?.purpose === 'replacePages') goTo({ name: 'byHand' });
    else goTo({ name: mayRead ? 'reading' : 'unread' });
  }

  const capture = useCapture(takePages);

  return {
    task,
    form,
    capture,
    willRead: mayRead && task?.purpose !== 'replacePages',
    goTo,
    start(purpose, saved) {
      wantsPages.current = true;
      capture.forgetError();
      form.reset(toFormValues(startingDraft(purpose, saved)));
      const id = saved?.id ?? services().phone.randomId();
      const name = purpose === 'edit' ? 'byHand' : 'choosingPages';
      setTask({ id, purpose, saved, step: { name } });
    },
    acceptReading(reading) {
      if (task) fillIn(draftAfterReading(task.purpose, form.getValues(), reading.document));
      goTo({ name: 'read', reading });
    },
    close() {
      wantsPages.current = false;
      void removeFiles(form.getValues('files'));
      form.reset(toFormValues(BLANK_DOCUMENT));
      setTask(null);
    },
  };
}
