import {
  documentReadingSchema,
  documentSaveSchema,
  documentSchema,
} from '@pencilled/core/documents';
import { idParams, nothingSchema } from '@pencilled/core/fields';

import { pageParams, sendFile } from '../files/stored-files';
import type { Routes } from '../http/server';
import { listDocuments, loadDocumentOriginal, loadDocumentPage } from './list-documents';
import { readScan } from './read-document';
import { receiveScan } from './scans';
import { deleteDocument, saveDocument, saveScannedDocument } from './write-documents';

export const vaultRoutes: Routes = (server, context) => {
  server.get('/documents', {
    config: { action: 'readDocuments', needsUnlock: true },
    schema: { response: { 200: documentSchema.array() } },
    handler: (request) => listDocuments(context, request.member),
  });

  server.get('/documents/:id/pages/:page', {
    config: { action: 'readDocuments', needsUnlock: true },
    schema: { params: pageParams },
    handler: async ({ member, params }, reply) =>
      sendFile(reply, await loadDocumentPage(context, member, params.id, params.page)),
  });

  server.get('/documents/:id/original', {
    config: { action: 'readDocuments', needsUnlock: true },
    schema: { params: idParams },
    handler: async ({ member, params }, reply) =>
      sendFile(reply, await loadDocumentOriginal(context, member, params.id)),
  });

  server.post('/documents/reading', {
    config: { action: 'manageDocuments', needsUnlock: true },
    schema: { response: { 200: documentReadingSchema } },
    handler: async (request) => readScan(context, request.member, await receiveScan(request)),
  });

  server.put('/documents/:id', {
    config: { action: 'manageDocuments', needsUnlock: true },
    schema: { params: idParams, body: documentSaveSchema, response: { 200: nothingSchema } },
    handler: ({ member, params, body }) => saveDocument(context, member, params.id, body),
  });

  server.put('/documents/:id/scan', {
    config: { action: 'manageDocuments', needsUnlock: true },
    schema: { params: idParams, response: { 200: nothingSchema } },
    handler: async (request) =>
      saveScannedDocument(context, request.member, request.params.id, await receiveScan(request)),
  });

  server.delete('/documents/:id', {
    config: { action: 'manageDocuments', needsUnlock: true },
    schema: { params: idParams, response: { 200: nothingSchema } },
    handler: (request) => deleteDocument(context, request.member, request.params.id),
  });
};
