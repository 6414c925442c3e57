import type { HostedClient } from '../model/hosted-client';
import type { DocumentModel } from './document-model';

export const createHostedDocumentModel: (client: HostedClient) => DocumentModel = () => ({});
