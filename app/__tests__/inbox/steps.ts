import { sendLetter, TRIP_LETTER } from '../../../server/test/inbox/steps';
import { server } from '../support/server';
import { openSection, tap, type } from '../support/user';

export { TRIP_LETTER };

/** Sends a letter from another phone, and waits until it has been read. */
export function receiveLetter(sender, text = TRIP_LETTER) {
  return sendLetter(server.controls, sender, text);
}

/** Opens the Inbox's menu of ways in, and chooses one. */
export async function addLetterBy(way) {
  await openSection(/^Inbox/);
  await tap('Add a letter');
  await tap(new RegExp(way));
}

export async function pasteLetter(text = TRIP_LETTER) {
  await addLetterBy('Paste text');
  await type('Text of the letter', text);
  await tap('Send');
}

/** Opens the one item whose row matches. */
export async function openItem(row) {
  await openSection(/^Inbox/);
  await tap(row);
}
