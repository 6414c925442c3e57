import { randomUUID } from 'node:crypto';

import { inboxPageSchema, itemDetailSchema } from '@pencilled/core/inbox';
import { PageSizes, PDFDocument } from 'pdf-lib';

import { chime } from '../../chime';
import { drawPoster } from '../specimens/poster';
import type { Demo, DemoPerson } from './demo';
import { letterTexts } from './letter-texts';

async function sendText(sender: DemoPerson, text: string): Promise<string> {
  const id = randomUUID();
  await sender.call('POST', '/inbox', { id, text });
  return id;
}

async function sendFile(sender: DemoPerson, content: Uint8Array): Promise<void> {
  const form = new FormData();
  form.append('file', new Blob([Uint8Array.from(content)]), 'letter');
  await sender.call('POST', `/inbox/files?id=${randomUUID()}`, form);
}

/** What is sent without consent waits for a parent. Reading a photo would slow the seeding. */
async function sendUnread(sender: DemoPerson, content: Uint8Array): Promise<void> {
  await sender.call('PUT', '/consent', { agreed: false });
  await sendFile(sender, content);
  await sender.call('PUT', '/consent', { agreed: true });
}

/** A running server's own worker may have taken a job first. */
async function finishReading(demo: Demo): Promise<void> {
  await demo.runQueuedJobs();
  const { items } = inboxPageSchema.parse(await demo.person('parent').call('GET', '/inbox'));
  if (items.some(({ status }) => status === 'processing')) await finishReading(demo);
}

async function toPdf(text: string): Promise<Uint8Array> {
  const [title = '', ...lines] = text.split('\n');
  const document = await PDFDocument.create();
  const page = document.addPage(PageSizes.A4);
  page.drawText(title, { x: 64, y: 750, size: 26 });
  page.drawText(lines.join(' \n'), { x: 64, y: 720, size: 14, lineHeight: 21, maxWidth: 467 });
  return document.save();
}

/** Approves an item's events for some children, or else for everyone, and rejects its other cards. */
async function settle(parent: DemoPerson, itemId: string, childIds: string[] = []): Promise<void> {
  const { content } = itemDetailSchema.parse(await parent.call('GET', `/inbox/${itemId}`));
  for (const { id, change } of content?.proposals ?? []) {
    if (change.kind === 'addEvent') {
      const event = { ...change.event, childIds, wholeFamily: childIds.length === 0 };
      await parent.call('POST', `/proposals/${id}/approval`, { ...change, event });
    } else {
      await parent.call('POST', `/proposals/${id}/rejection`);
    }
  }
}

export async function seedLetters(demo: Demo): Promise<void> {
  const { newsletter, timetable, note, poster, booking } = letterTexts(demo.language, demo.today);
  const parent = demo.person('parent');

  demo.turnClockBack(70);
  await sendText(demo.person('otherParent'), note);
  demo.turnClockBack(60);
  const bookingId = await sendText(demo.person('otherParent'), booking);
  demo.turnClockBack(42);
  await sendUnread(demo.person('driver'), await drawPoster(poster));
  demo.turnClockBack(20);
  const timetableId = await sendText(demo.person('nanny'), timetable);
  demo.turnClockBack(1.25);
  await sendFile(demo.person('driver'), chime());
  demo.turnClockBack(0.8);
  // The fonts that every PDF reader has hold no Cyrillic.
  if (demo.language === 'en') await sendFile(parent, await toPdf(newsletter));
  else await sendText(parent, newsletter);

  demo.turnClockBack(0);
  await finishReading(demo);
  await settle(parent, bookingId);
  await settle(parent, timetableId, [demo.person('sibling').id]);
}
