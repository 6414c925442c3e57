import { randomUUID } from 'node:crypto';

import { idParams } from '@pencilled/core/fields';
import { and, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { files } from '../db/tables/files';
import { PICTURE_TYPE } from './pictures';
import type { FileContent, Material, Page } from './upload';

/** Whoever calls these functions has already checked that the viewer may see the owner. */
export type FileOwner = { readonly inboxItemId: string } | { readonly documentId: string };

export const pageParams = idParams.extend({ page: z.coerce.number().pipe(z.int32().min(1)) });

const SLICE_BYTES = 256 * 1024;

function ownedBy(owner: FileOwner): SQL {
  return 'inboxItemId' in owner
    ? eq(files.inboxItemId, owner.inboxItemId)
    : eq(files.documentId, owner.documentId);
}

function pagesOf(owner: FileOwner): SQL | undefined {
  return and(ownedBy(owner), isNotNull(files.page));
}

export async function saveFiles(
  { db, sealer, clock }: Context,
  householdId: string,
  owner: FileOwner,
  { pages, original }: Material,
): Promise<void> {
  // A statement for each file lets other requests in between the pages of a long scan.
  async function save(file: FileContent, page?: Page & { number: number }): Promise<void> {
    await db.insert(files).values({
      ...owner,
      id: randomUUID(),
      householdId,
      page: page?.number,
      hasPicture: page?.hasPicture,
      mediaType: file.mediaType,
      sealed: sealer.sealBytes(file.bytes),
      sealedText: sealer.seal(z.string(), page?.text ?? ''),
      createdAt: clock.now(),
    });
  }

  for (const [index, page] of pages.entries()) {
    await save({ bytes: page.picture, mediaType: PICTURE_TYPE }, { ...page, number: index + 1 });
  }
  if (original) await save(original);
}

export async function countPages({ db }: Context, owner: FileOwner): Promise<number> {
  return db.$count(files, pagesOf(owner));
}

/** Fetched in slices: decoding a large file as one value would hold up every other request. */
async function loadFile({ db, sealer }: Context, filter: SQL | undefined): Promise<FileContent> {
  const slice = sql<Buffer>`substr(${files.sealed}, start, ${SLICE_BYTES})`;
  const rows = await db
    .select({ slice, mediaType: files.mediaType })
    .from(files)
    .crossJoin(sql`generate_series(1, length(${files.sealed}), ${SLICE_BYTES}) as start`)
    .where(filter)
    .orderBy(sql`start`);
  const { mediaType } = onlyRow(rows);
  return { mediaType, bytes: sealer.openBytes(Buffer.concat(rows.map((row) => row.slice))) };
}

/** Pages count from 1. */
export function loadPage(context: Context, owner: FileOwner, page: number): Promise<FileContent> {
  return loadFile(context, and(ownedBy(owner), eq(files.page, page)));
}

/** The PDF or the recording itself. */
export function loadOriginal(context: Context, owner: FileOwner): Promise<FileContent> {
  return loadFile(context, and(ownedBy(owner), isNull(files.page)));
}

export async function loadPages({ db, sealer }: Context, owner: FileOwner): Promise<Page[]> {
  const rows = await db.select().from(files).where(pagesOf(owner)).orderBy(files.page);
  return rows.map((row) => ({
    picture: sealer.openBytes(row.sealed),
    text: sealer.open(z.string(), row.sealedText),
    hasPicture: row.hasPicture,
  }));
}

export function sendFile(reply: FastifyReply, { bytes, mediaType }: FileContent): FastifyReply {
  return reply.type(mediaType).send(bytes);
}

export async function moveFiles({ db }: Context, from: FileOwner, to: FileOwner): Promise<void> {
  await db
    .update(files)
    .set({ inboxItemId: null, documentId: null, ...to })
    .where(ownedBy(from));
}

export async function deleteFiles({ db }: Context, owner: FileOwner): Promise<void> {
  await db.delete(files).where(ownedBy(owner));
}
