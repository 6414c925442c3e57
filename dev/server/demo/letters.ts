import { randomUUID } from 'node:crypto';

import { itemDetailSchema } from '@pencilled/core/inbox';
import { PageSizes, PDFDocument } from 'pdf-lib';

import { chime } from '../../chime';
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

async function toPdf(text: string): Promise<Uint8Array> {
  const [title = '', ...lines] = text.split('\n');
  const document = await PDFDocument.create();
  const page = document.addPage(PageSizes.A4);
  page.drawText(title, { x: 64, y: 750, size: 26 });
  page.drawText(lines.join(' \n'), { x: 64, y: 720, size: 14, lineHeight: 21, maxWidth: 467 });
  return document.save();
}

async function approveFor(child: DemoPerson, parent: DemoPerson, itemId: string): Promise<void> {
  const { content } = itemDetailSchema.parse(await parent.call('GET', `/inbox/${itemId}`));
  for (const { id, change } of content?.proposals ?? []) {
    if (change.kind !== 'addEvent') continue;
    const event = { ...change.event, childIds: [child.id], wholeFamily: false };
    await parent.call('POST', `/proposals/${id}/approval`, { ...change, event });
  }
}

export async function seedLetters(demo: Demo): Promise<void> {
  const { newsletter, timetable, note } = letterTexts(demo.language, demo.today);
  const parent = demo.person('parent');

  demo.turnClockBack(70);
  await sendText(demo.person('otherParent'), note);
  demo.turnClockBack(20);
  const timetableId = await sendText(demo.person('nanny'), timetable);
  demo.turnClockBack(1.25);
  await sendFile(demo.person('driver'), chime());
  demo.turnClockBack(0.8);
  // The fonts that every PDF reader has hold no Cyrillic.
  if (demo.language === 'en') await sendFile(parent, await toPdf(newsletter));
  else await sendText(parent, newsletter);

  demo.turnClockBack(0);
  await demo.runQueuedJobs();
  await approveFor(demo.person('sibling'), parent, timetableId);
}
