export type DocumentModel = object;
