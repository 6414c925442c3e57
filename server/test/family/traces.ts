import { randomUUID } from 'node:crypto';

import { addEvent } from '../calendar/steps';
import { addPrivateReminder, GOGGLES, privateChat, scriptReply } from '../chat/steps';
import { photoOf, recording } from '../inbox/samples';
import { multipart, postFiles } from '../inbox/steps';
import { controls } from '../support/server';
import { addNote } from './steps';

export function passportOf({ id }) {
  return {
    memberId: id,
    type: 'passport',
    title: '',
    number: '1',
    country: '',
    expiresOn: '2030-01-01',
  };
}

export function scanOf(file, fields) {
  const { body, headers } = multipart([file]);
  const boundary = headers['content-type'].split('=')[1];
  const details = `--${boundary}\r\ncontent-disposition: form-data; name="details"\r\n\r\n${JSON.stringify(fields)}\r\n`;
  return { headers, body: Buffer.concat([Buffer.from(details), body]) };
}

export async function fileDocument(parent, owner, file) {
  const id = randomUUID();
  const { body, headers } = scanOf(file, passportOf(owner));
  await parent.unlocked.request('PUT', `/documents/${id}/scan`, body, headers);
  return id;
}

export async function makePrivateCard(member) {
  const quote = 'Remind me to take goggles today at 16:15';
  scriptReply(controls, { kind: 'proposal', reminders: [{ ...GOGGLES, quote }] });
  const { cards } = await privateChat(controls, member).ask(quote);
  return cards[0].id;
}

/** Gives the child or the other parent a private space, files, and a part in the family's records. */
export async function leaveTraces({ otherParent, child }, member) {
  await makePrivateCard(member);
  await addPrivateReminder(member);
  await postFiles(member, [recording()]);
  await fileDocument(otherParent, member, await photoOf());
  await addEvent(otherParent, { childIds: [child.id], takerId: otherParent.id });
  await addNote(otherParent, child);
}
