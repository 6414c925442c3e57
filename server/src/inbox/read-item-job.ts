import { idSchema } from '@pencilled/core/fields';
import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { type InboxItemRow, inboxItems } from '../db/tables/inbox';
import { loadViewer } from '../family/members';
import { readText } from '../files/read-text';
import { loadOriginal, loadPages } from '../files/stored-files';
import type { Material } from '../files/upload';
import { changeHousehold } from '../household/changes';
import { askModel, requireAssistant } from '../model/gateway';
import { announceCards } from '../notices/announcements';
import { createProposals } from '../proposals/create-proposals';
import { flagDuplicates } from '../reading/duplicates';
import { loadLetter, MOST_EVENTS_SHOWN } from '../reading/letter';
import { type Reading, readLetter } from '../reading/read-letter';
import { listWaitingEvents } from '../reading/waiting-events';
import { Refusal } from '../refusal';
import { hasMachineReadableZone } from '../vault/machine-zone';
import { readDocumentCard } from '../vault/read-document';
import { cancelReading, isBeingRead } from './attempts';
import { changeItems } from './item-changes';
import { openItemText, sealItem } from './sealed-item';

interface Words {
  readonly text: string;
  readonly unreadPages: number[];
}

const attemptSchema = z.object({ id: idSchema, attempt: z.int() });

function isOnAttempt({ id, attempt }: z.infer<typeof attemptSchema>): SQL | undefined {
  return and(eq(inboxItems.id, id), eq(inboxItems.attempt, attempt), isBeingRead);
}

/** Shows the sweep that the reading is alive, and ends one that is no longer wanted. */
async function noteProgress({ db, clock }: Context, item: InboxItemRow): Promise<void> {
  const { rowCount } = await db
    .update(inboxItems)
    .set({ progressAt: clock.now() })
    .where(isOnAttempt(item));
  if (rowCount === 0) throw new Refusal('readingInterrupted');
}

async function loadMaterial(context: Context, item: InboxItemRow): Promise<Material> {
  const owner = { inboxItemId: item.id };
  const empty = { kind: item.kind, text: '', pages: [], original: null };
  if (item.kind === 'text') return { ...empty, text: openItemText(context, item).text };
  if (item.kind === 'voice') return { ...empty, original: await loadOriginal(context, owner) };
  return { ...empty, pages: await loadPages(context, owner) };
}

async function readWords(context: Context, reader: Viewer, item: InboxItemRow): Promise<Words> {
  const unreadPages: number[] = [];
  const material = await loadMaterial(context, item);
  const text = await readText(context, reader.id, material, (pageNumber, isLegible) => {
    if (!isLegible) unreadPages.push(pageNumber);
    return noteProgress(context, item);
  });
  await noteProgress(context, item);
  return { text, unreadPages: unreadPages.sort((first, second) => first - second) };
}

async function readAsDocument(
  context: Context,
  reader: Viewer,
  item: InboxItemRow,
  text: string,
): Promise<Reading> {
  const kind = 'identityDocument';
  // It needs unlock from now on, whatever becomes of this attempt.
  await changeItems(context, eq(inboxItems.id, item.id), { subject: kind });
  const cards = [await readDocumentCard(context, reader, text)];
  const { language } = reader.household;
  return { kind, cards, language, title: '', writtenOn: null, mentions: [] };
}

async function findCards(
  context: Context,
  reader: Viewer,
  item: InboxItemRow,
  text: string,
): Promise<Reading> {
  if (item.subject === 'identityDocument' || hasMachineReadableZone(text)) {
    return readAsDocument(context, reader, item, text);
  }
  // The sender sees the cards too, and may not see those that wait for the reader.
  const isOwn = item.submittedBy === reader.id;
  const [loaded, waiting] = await Promise.all([
    loadLetter(context, reader, text, MOST_EVENTS_SHOWN),
    isOwn ? listWaitingEvents(context, reader) : [],
  ]);
  const letter = { ...loaded, events: [...loaded.events, ...waiting] };
  const reading = await readLetter(letter, (input) =>
    askModel(context, reader.id, (model, signal) => model.findInLetter(input, signal)),
  );
  return reading.kind === 'identityDocument'
    ? readAsDocument(context, reader, item, text)
    : reading;
}

function saveReading(
  outer: Context,
  reader: Viewer,
  item: InboxItemRow,
  reading: Reading & Words,
): Promise<void> {
  return changeHousehold(outer, item.householdId, async (context) => {
    await requireAssistant(context, reader.id);
    const [saved] = await changeItems(context, isOnAttempt(item), {
      ...sealItem(context, reading),
      status: 'read',
      subject: reading.kind,
      language: reading.language,
    });
    if (!saved) throw new Refusal('readingInterrupted');

    const origin = {
      householdId: saved.householdId,
      createdBy: 'assistant',
      authorId: saved.submittedBy,
      sourceItemId: saved.id,
      sourceTitle: reading.title,
    } as const;
    await createProposals(context, origin, await flagDuplicates(context, reader, reading.cards));
    await announceCards(context, reader, saved, reading.cards.length);
  });
}

async function readItem(context: Context, item: InboxItemRow): Promise<void> {
  if (!item.readerId) throw new Refusal('needsConsent');
  const reader = await loadViewer(context, item.readerId);
  const words = await readWords(context, reader, item);
  const reading = await findCards(context, reader, item, words.text);
  await saveReading(context, reader, item, { ...reading, ...words });
}

/** One attempt at an item. It saves nothing, not even a failure, once the item has moved on. */
export async function runReadItemJob(context: Context, payload: unknown): Promise<void> {
  const filter = isOnAttempt(attemptSchema.parse(payload));
  const [item] = await context.db.select().from(inboxItems).where(filter);
  if (!item) return;

  try {
    await readItem(context, item);
  } catch (error) {
    // An item whose reader has lost the assistant did not fail: it goes back to waiting.
    await cancelReading(context, item.householdId);
    const code = error instanceof Refusal ? error.code : 'readingInterrupted';
    await changeItems(context, filter, { status: 'failed', error: code });
    if (!(error instanceof Refusal)) throw error;
  }
}
