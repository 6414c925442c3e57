import { expect, test } from 'vitest';

import { someEvent } from '../calendar/steps';
import { sendLetter } from '../inbox/steps';
import { controls, createFamily } from '../support/server';
import { openSocket } from '../support/sockets';
import { PASSPORT_TEXT } from '../vault/samples';
import { assistantCard } from './assistant-cards';
import { approve, reject, REMINDER, snapshotTagOf } from './steps';

function privateCard(family, change = REMINDER) {
  const { id, credentials } = family.child;
  return assistantCard(family, change, { authorId: id, privateLoginId: credentials.loginId });
}

test("a child's private card becomes their private reminder", async () => {
  const family = await createFamily();

  await approve(family.child.unlocked, await privateCard(family));

  expect(await family.child.unlocked.get('/private/reminders')).toMatchObject([
    { text: 'Buy a present' },
  ]);
});

test('a private card is not found while its owner is locked', async () => {
  const family = await createFamily();

  expect((await approve(family.child, await privateCard(family))).status).toBe(404);
});

test("an unlocked parent cannot decide a child's private card", async () => {
  const family = await createFamily();

  expect((await reject(family.parent.unlocked, await privateCard(family))).status).toBe(404);
});

test("a private approval leaves a parent's snapshot as it was", async () => {
  const family = await createFamily();
  const card = await privateCard(family);
  const tag = await snapshotTagOf(family.parent);

  await approve(family.child.unlocked, card);

  expect(await snapshotTagOf(family.parent)).toBe(tag);
});

test("a parent's socket hears nothing of a private approval", async () => {
  const family = await createFamily();
  const socket = await openSocket(family.parent);

  await approve(family.child.unlocked, await privateCard(family));

  expect(await socket.frames()).toEqual([]);
});

test("a private card is no way into the family's calendar", async () => {
  const family = await createFamily();
  const card = await privateCard(family, { kind: 'addEvent', event: someEvent() });

  expect((await approve(family.child.unlocked, card)).body.code).toBe('notAllowed');
});

test("an approved document's card forgets its number", async () => {
  const { parent, child } = await createFamily();
  const { content } = await sendLetter(controls, parent.unlocked, PASSPORT_TEXT);
  const [card] = content.proposals;
  const document = { ...card.change.document, memberId: child.id };

  const { body } = await approve(parent.unlocked, card, { kind: 'addDocument', document });

  expect(body).toMatchObject({ sourcePhrase: '', change: { document: { number: '' } } });
});
