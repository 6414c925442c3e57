import { addEvent } from '../calendar/steps';
import { addPrivateReminder, makePrivateCard } from '../chat/steps';
import { photoOf, recording } from '../inbox/samples';
import { postFiles } from '../inbox/steps';
import { controls } from '../support/server';
import { planTrip } from '../trips/steps';
import { fileDocument } from '../vault/steps';
import { addNote } from './steps';

/** Gives the child or the other parent a private space, files, and a part in the family's records. */
export async function leaveTraces({ otherParent, child }, member) {
  await makePrivateCard(controls, member);
  await addPrivateReminder(member);
  await postFiles(member, [recording()]);
  await fileDocument(otherParent, member, { files: [await photoOf()] });
  await planTrip(otherParent, [otherParent, child]);
  await addEvent(otherParent, { childIds: [child.id], takerId: otherParent.id });
  await addNote(otherParent, child);
}
