import {
  DOCUMENT_OWNER_ROLES,
  type DocumentDraft,
  documentFieldsSchema,
  type DocumentSave,
} from '@pencilled/core/documents';
import { MAX_DOCUMENTS } from '@pencilled/core/limits';
import type { Proposal } from '@pencilled/core/proposals';
import { and, eq, sql } from 'drizzle-orm';

import { type Viewer, visibleDocuments } from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { documents } from '../db/tables/documents';
import { proposals } from '../db/tables/proposals';
import { requireMembers } from '../family/require-members';
import { deleteFiles, saveFiles } from '../files/stored-files';
import { changeHousehold } from '../household/changes';
import { refuseStaleEdit } from '../household/stale-edits';
import { handOverToDocument } from '../inbox/hand-over';
import { Refusal } from '../refusal';
import { listDocuments, sealedDocumentSchema } from './list-documents';
import { fieldsSentWith, type Scan } from './scans';

/** Runs inside `changeHousehold`. A document that is there already is rewritten. */
async function writeDocument(
  context: Context,
  viewer: Viewer,
  id: string,
  fields: DocumentSave,
): Promise<void> {
  const { db, sealer, clock } = context;
  const { memberId, type, expiresOn } = fields;
  const [before] = await listDocuments(context, viewer, eq(documents.id, id));
  refuseStaleEdit(before, fields);
  // A document stays with its owner even if they have since been given another role.
  if (memberId !== before?.memberId) {
    await requireMembers(context, viewer.householdId, [memberId], DOCUMENT_OWNER_ROLES);
  }

  const values = { memberId, type, expiresOn, sealed: sealer.seal(sealedDocumentSchema, fields) };
  const saved = await db
    .insert(documents)
    .values({ ...values, id, householdId: viewer.householdId, createdAt: clock.now() })
    .onConflictDoUpdate({
      target: documents.id,
      set: { ...values, version: sql`${documents.version} + 1` },
      setWhere: visibleDocuments(viewer),
    })
    .returning({ id: documents.id });
  onlyRow(saved);

  const count = await db.$count(documents, visibleDocuments(viewer));
  if (count > MAX_DOCUMENTS) throw new Refusal('tooManyDocuments');
}

export function saveDocument(
  outer: Context,
  viewer: Viewer,
  id: string,
  fields: DocumentSave,
): Promise<void> {
  return changeHousehold(outer, viewer.householdId, (context) =>
    writeDocument(context, viewer, id, fields),
  );
}

/** Saves a document together with its pages, which take the place of any that it had. */
export function saveScannedDocument(
  outer: Context,
  viewer: Viewer,
  documentId: string,
  scan: Scan,
): Promise<void> {
  const fields = fieldsSentWith(scan);
  return changeHousehold(outer, viewer.householdId, async (context) => {
    await writeDocument(context, viewer, documentId, fields);
    await deleteFiles(context, { documentId });
    await saveFiles(context, viewer.householdId, { documentId }, scan);
  });
}

/** Approves a document's card, inside `changeHousehold`. */
export async function addDocumentFromItem(
  context: Context,
  viewer: Viewer,
  draft: DocumentDraft,
  { id, sourceItemId }: Pick<Proposal, 'id' | 'sourceItemId'>,
): Promise<void> {
  const fields = documentFieldsSchema.safeParse(draft).data;
  if (!fields) throw new Refusal(draft.memberId ? 'invalidInput' : 'needsAudience');
  await writeDocument(context, viewer, id, fields);
  if (sourceItemId) await handOverToDocument(context, sourceItemId, id);
}

/** The card that a document was approved from holds its number, so that goes too. */
export function deleteDocument(outer: Context, viewer: Viewer, id: string): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async ({ db }) => {
    const deleted = await db
      .delete(documents)
      .where(and(visibleDocuments(viewer), eq(documents.id, id)))
      .returning({ id: documents.id });
    if (deleted.length > 0) {
      const isItsCard = and(eq(proposals.id, id), eq(proposals.kind, 'addDocument'));
      await db
        .delete(proposals)
        .where(and(eq(proposals.householdId, viewer.householdId), isItsCard));
    }
  });
}
