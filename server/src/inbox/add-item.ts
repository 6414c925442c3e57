import type { InboxItem } from '@pencilled/core/inbox';
import { and, eq, inArray } from 'drizzle-orm';

import type { Viewer } from '../access';
import { postLetterMessage } from '../chat/send-messages';
import { type Context, inTransaction } from '../context';
import { inboxItems } from '../db/tables/inbox';
import { saveFiles } from '../files/stored-files';
import type { Upload } from '../files/upload';
import { findAssistantBlock } from '../model/gateway';
import { hasMachineReadableZone } from '../vault/machine-zone';
import { startReading } from './attempts';
import { announceItem } from './item-changes';
import { loadItem } from './read-items';
import { sealItem } from './sealed-item';

interface NewItem {
  readonly id: string;
  readonly inChat: boolean;
}

/** A title to go by until the letter is read. */
function firstWordsOf(text: string): string {
  return /^.{1,60}(?=\s|$)/.exec(text)?.[0] ?? '';
}

/** A document that came with its own text is known at once, with no model. */
function subjectOf({ text, pages }: Upload): InboxItem['subject'] {
  const texts = [text, ...pages.map((page) => page.text)];
  return texts.some(hasMachineReadableZone) ? 'identityDocument' : 'letter';
}

async function findEarlierCopy(
  { db, sealer }: Context,
  householdId: string,
  upload: Upload,
): Promise<string | null> {
  const [earlier] = await db
    .select({ id: inboxItems.id })
    .from(inboxItems)
    .where(
      and(
        eq(inboxItems.householdId, householdId),
        inArray(inboxItems.contentHash, sealer.possibleHashes(householdId + upload.fingerprint)),
        inArray(inboxItems.status, ['processing', 'read']),
      ),
    )
    .orderBy(inboxItems.createdAt)
    .limit(1);
  return earlier?.id ?? null;
}

/**
 * Keeps what was sent, and starts reading it. It waits as `new` if it was sent before, or if its
 * sender may not use the assistant.
 */
export async function addItem(
  outer: Context,
  sender: Viewer,
  { id, inChat }: NewItem,
  upload: Upload,
): Promise<InboxItem> {
  const { householdId } = sender;
  const [earlierCopyId, block] = await Promise.all([
    findEarlierCopy(outer, householdId, upload),
    findAssistantBlock(outer, sender),
  ]);

  await inTransaction(outer, async (context) => {
    const [added] = await context.db
      .insert(inboxItems)
      .values({
        ...sealItem(context, { text: upload.text, title: firstWordsOf(upload.text) }),
        id,
        householdId,
        earlierCopyId,
        submittedBy: sender.id,
        kind: upload.kind,
        subject: subjectOf(upload),
        contentHash: context.sealer.hash(householdId + upload.fingerprint),
        createdAt: context.clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!added) return;

    await saveFiles(context, householdId, { inboxItemId: id }, upload);
    if (inChat) await postLetterMessage(context, sender, id);
    if (block || earlierCopyId) await announceItem(context, added);
    else await startReading(context, sender, id);
  });
  return loadItem(outer, sender, id);
}
