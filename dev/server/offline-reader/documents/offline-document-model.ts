import type { DocumentModel } from '@pencilled/server/vault/document-model';

export function createOfflineDocumentModel(): DocumentModel {
  return {};
}
