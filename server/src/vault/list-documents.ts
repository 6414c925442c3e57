import { documentSchema, type VaultDocument } from '@pencilled/core/documents';
import { and, count, eq, type SQL, sql } from 'drizzle-orm';

import { type Viewer, visibleDocuments } from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { documents } from '../db/tables/documents';
import { files } from '../db/tables/files';
import { loadOriginal, loadPage } from '../files/stored-files';
import type { FileContent } from '../files/upload';

export const sealedDocumentSchema = documentSchema.pick({
  title: true,
  number: true,
  country: true,
});

/** The first to expire comes first. */
export async function listDocuments(
  { db, sealer }: Context,
  viewer: Viewer,
  filter?: SQL,
): Promise<VaultDocument[]> {
  const rows = await db
    .select({
      row: documents,
      pageCount: count(files.page),
      isPdf: sql<boolean>`bool_or(${files.mediaType} = 'application/pdf') is true`,
    })
    .from(documents)
    .leftJoin(files, eq(files.documentId, documents.id))
    .where(and(visibleDocuments(viewer), filter))
    .groupBy(documents.id)
    .orderBy(documents.expiresOn, documents.id);

  return rows.map(({ row: { id, memberId, type, expiresOn, version, sealed }, ...pages }) => ({
    ...sealer.open(sealedDocumentSchema, sealed),
    ...pages,
    id,
    memberId,
    type,
    expiresOn,
    version,
  }));
}

export async function requireDocument({ db }: Context, viewer: Viewer, id: string): Promise<void> {
  const isWanted = and(visibleDocuments(viewer), eq(documents.id, id));
  onlyRow(await db.select({ id: documents.id }).from(documents).where(isWanted));
}

export async function loadDocumentPage(
  context: Context,
  viewer: Viewer,
  documentId: string,
  page: number,
): Promise<FileContent> {
  await requireDocument(context, viewer, documentId);
  return loadPage(context, { documentId }, page);
}

export async function loadDocumentOriginal(
  context: Context,
  viewer: Viewer,
  documentId: string,
): Promise<FileContent> {
  await requireDocument(context, viewer, documentId);
  return loadOriginal(context, { documentId });
}
