import { screen, within } from '@testing-library/react-native';

import { findingWith } from '../../../server/src/reading/letter-model';
import { sendLetter } from '../../../server/test/inbox/steps';
import { PASSPORT_TEXT } from '../../../server/test/vault/samples';
import { createDevice, openApp } from '../support/app';
import { createFamily, server } from '../support/server';
import { tap } from '../support/user';

/** Fixes what the model finds in the next letter. */
export function modelWillFind(...findings) {
  const answer = { title: 'Newsletter', kind: 'letter', findings: findings.map(findingWith) };
  return server.controls.scriptModel('findInLetter', { answer });
}

/** Sends a letter, and starts the app on its cards. */
export async function openLetter(person, text, device = createDevice()) {
  const item = await sendLetter(server.controls, person, text);
  await device.appEvents.openLink(`pencilled://inbox/${item.id}`);
  await openApp(person, { device });
  return { device, cards: item.content.proposals };
}

export async function findCard(title = /./) {
  return within(await screen.findByLabelText(new RegExp(`^Card: ${title.source ?? title}`)));
}

export async function openPassportCard() {
  const { parent } = await createFamily();
  const { id } = await sendLetter(server.controls, parent, PASSPORT_TEXT);
  const device = await openApp(parent);
  await device.appEvents.openLink(`pencilled://inbox/${id}`);
  await tap('Unlock');
  await findCard('Passport');
  return { parent, device };
}
