import {
  type DocumentReading,
  documentReadingSchema,
  type DocumentSave,
  documentSchema,
  type VaultDocument,
} from '@pencilled/core/documents';
import { nothingSchema } from '@pencilled/core/fields';
import { queryOptions } from '@tanstack/react-query';

import type { LocalFile } from '@/utils/local-file';

import { unlockedApi } from './api';
import { services } from './device/services';
import { refetchTopic, UNLOCKED } from './queries';
import { upload } from './upload';

const TOPIC = 'documents';

export const documentsQuery = queryOptions({
  queryKey: [TOPIC, UNLOCKED],
  queryFn: () => unlockedApi.get('/documents', documentSchema.array()),
});

export function pagePathsOf({ id, pageCount }: VaultDocument): string[] {
  return Array.from({ length: pageCount }, (_, index) => `/documents/${id}/pages/${index + 1}`);
}

export function readPages(
  files: readonly LocalFile[],
  onProgress: (share: number) => void,
): Promise<DocumentReading> {
  const url = '/documents/reading';
  return upload(unlockedApi, documentReadingSchema, { method: 'POST', url, files, onProgress });
}

/** With no files, the document keeps the pages that it has. */
export async function saveDocument(
  id: string,
  { files, ...details }: DocumentSave & { readonly files: readonly LocalFile[] },
  onProgress: (share: number) => void,
): Promise<void> {
  if (files.length === 0) {
    await unlockedApi.put(`/documents/${id}`, nothingSchema, details);
  } else {
    const url = `/documents/${id}/scan`;
    await upload(unlockedApi, nothingSchema, { method: 'PUT', url, details, files, onProgress });
  }
  await refetchTopic(TOPIC);
}

export async function deleteDocument(id: string): Promise<void> {
  await unlockedApi.delete(`/documents/${id}`);
  void refetchTopic(TOPIC);
}

export async function sendOutPdf({ id }: VaultDocument, name: string): Promise<void> {
  const content = await unlockedApi.getBytes(`/documents/${id}/original`);
  await services().files.sendOut({ name: `${name}.pdf`, mimeType: 'application/pdf', content });
}

export async function sendOutPage(path: string, name: string): Promise<void> {
  const content = await unlockedApi.getBytes(path);
  await services().files.sendOut({ name: `${name}.jpg`, mimeType: 'image/jpeg', content });
}
