import { expect, test } from 'vitest';

import { someEvent } from '../calendar/steps';
import { sendLetter } from '../inbox/steps';
import { controls, createFamily } from '../support/server';
import { openSocket } from '../support/sockets';
import { PASSPORT_TEXT } from '../vault/samples';
import { assistantCard } from './assistant-cards';
import { approve, eventsOf, proposeEvent, reject, statusOf } from './steps';

const REMINDER = {
  kind: 'addReminder',
  reminder: { text: 'Buy a present', date: '2027-01-09', time: '10:00' },
};

function privateCard(family, change = REMINDER) {
  const { id, credentials } = family.child;
  return assistantCard(family, change, { authorId: id, privateLoginId: credentials.loginId });
}

async function snapshotTagOf(person) {
  return (await person.request('GET', '/snapshot')).headers.etag;
}

test('an approved card becomes an event with its source phrase', async () => {
  const family = await createFamily();
  const card = await assistantCard(family, { kind: 'addEvent', event: someEvent() });

  await approve(family.parent, card);

  expect(await eventsOf(family.child)).toMatchObject([
    { id: card.id, title: 'Museum trip', sourcePhrase: 'As the letter says' },
  ]);
});

test('the event takes the fields as they were edited', async () => {
  const { parent, nanny } = await createFamily();
  const edited = { kind: 'addEvent', event: someEvent({ startTime: '10:30' }) };

  await approve(parent, await proposeEvent(nanny), edited);

  expect(await eventsOf(parent)).toMatchObject([{ startTime: '10:30' }]);
});

test('a card cannot be approved as another kind', async () => {
  const { parent, nanny } = await createFamily();

  const response = await approve(parent, await proposeEvent(nanny), REMINDER);

  expect(response.body.code).toBe('invalidInput');
});

test('a card that is for nobody stays pending when approved', async () => {
  const family = await createFamily();
  const card = await assistantCard(family, {
    kind: 'addEvent',
    event: someEvent({ childIds: [] }),
  });

  const response = await approve(family.parent, card);

  expect(response.body.code).toBe('needsAudience');
  expect(await statusOf(family.parent, card)).toBe('pending');
});

test('a rejected card leaves no event', async () => {
  const { parent, nanny } = await createFamily();

  await reject(parent, await proposeEvent(nanny));

  expect(await parent.snapshot()).toMatchObject({ events: [], proposals: [] });
});

test.each([
  ['nanny', 403],
  ['child', 404],
  ['driver', 404],
])("a %s who approves the nanny's card gets %i", async (role, status) => {
  const family = await createFamily();

  expect((await approve(family[role], await proposeEvent(family.nanny))).status).toBe(status);
});

test.each([
  ['approval', approve],
  ['rejection', reject],
])('a late %s is told who decided first', async (_name, decide) => {
  const { parent, otherParent, nanny } = await createFamily();
  const card = await proposeEvent(nanny);
  await approve(otherParent, card);

  const response = await decide(parent, card);

  expect(response.body).toEqual({ code: 'alreadyDecided', details: { name: 'Tom' } });
});

test('a replayed approval changes nothing', async () => {
  const { parent, nanny } = await createFamily();
  const card = await proposeEvent(nanny);
  await approve(parent, card);
  const tag = await snapshotTagOf(parent);

  const response = await approve(parent, card);

  expect(response.status).toBe(200);
  expect(await snapshotTagOf(parent)).toBe(tag);
});

test('a parent cannot approve a card that they have rejected', async () => {
  const { parent, nanny } = await createFamily();
  const card = await proposeEvent(nanny);
  await reject(parent, card);

  expect((await approve(parent, card)).body.code).toBe('alreadyDecided');
});

test('two parents approving at once make one event', async () => {
  const { parent, otherParent, nanny } = await createFamily();
  const card = await proposeEvent(nanny);

  const responses = await Promise.all([approve(parent, card), approve(otherParent, card)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await eventsOf(parent)).toHaveLength(1);
});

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
