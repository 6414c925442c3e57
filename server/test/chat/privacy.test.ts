import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { onSecondPhone, signInAs } from '../accounts/steps';
import { controls, createFamily, server } from '../support/server';
import { openSocket } from '../support/sockets';
import {
  addPrivateReminder,
  approvePrivately,
  familyChat,
  makePrivateCard,
  privateChat,
  SECRET,
} from './steps';

const OTHERS = ['parent', 'sibling', 'nanny', 'driver'];

/** What every GET route answers a person, unlocked, with each of the ids in its path. */
async function fetchEverything(person, ids) {
  const paths = server.routeNames
    .filter((name) => name.startsWith('GET ') && name !== 'GET /socket')
    .flatMap((name) => ids.map((id) => name.slice(4).replace(':id', id).replace(/:\w+/g, '1')));
  const answers = {};
  for (const path of new Set(paths)) {
    const { status, headers, body } = await person.unlocked.request('GET', path);
    answers[path] = { status, headers: { ...headers, date: undefined }, body };
  }
  return answers;
}

test.each(OTHERS)('no response, count or ETag of a %s changes when a child chats', async (part) => {
  const { child, [part]: other } = await createFamily();
  const messageId = randomUUID();
  const before = await fetchEverything(other, [child.id, messageId]);

  await privateChat(controls, child).send(SECRET, messageId);
  await controls.runQueuedJobs();

  expect(await fetchEverything(other, [child.id, messageId])).toEqual(before);
});

test.each(OTHERS)("a %s's socket hears nothing when a child chats", async (part) => {
  const family = await createFamily();
  const socket = await openSocket(family[part]);

  await makePrivateCard(controls, family.child);

  expect(await socket.frames()).toEqual([]);
});

test("a parent who signs in with the child's code finds an empty chat", async () => {
  const { parent, child } = await createFamily();
  await makePrivateCard(controls, child);

  const asChild = await signInAs(child, parent);

  expect(await privateChat(controls, asChild).list()).toEqual([]);
});

test("a parent who signs in with the child's code hears nothing of the chat", async () => {
  const { parent, child } = await createFamily();
  const socket = await openSocket(await signInAs(child, parent));

  await makePrivateCard(controls, child);

  expect(await socket.frames()).toEqual([]);
});

test("a parent who signs in with the child's code finds no private card", async () => {
  const { parent, child } = await createFamily();
  const card = await makePrivateCard(controls, child);

  const asChild = await signInAs(child, parent);

  expect(JSON.stringify(await fetchEverything(asChild, [card.id]))).not.toContain('zebra');
});

test("a parent who signs in with the child's code cannot ask the model for the chat", async () => {
  const { parent, child } = await createFamily();
  await makePrivateCard(controls, child);
  const asChild = await signInAs(child, parent);

  await privateChat(controls, asChild).ask('What did I say?');

  expect(controls.modelCalls().at(-1).input.history).toEqual([]);
});

test("the child's own recovery code brings the chat to a new phone", async () => {
  const { child } = await createFamily();
  await makePrivateCard(controls, child);

  const newPhone = await onSecondPhone(child);

  expect(await privateChat(controls, newPhone).list()).toMatchObject([
    { text: SECRET, cards: [{ status: 'pending' }] },
  ]);
});

test('a reminder made from a private chat shows a parent no quote', async () => {
  const { parent, child } = await createFamily();
  const card = await makePrivateCard(controls, child);

  await approvePrivately(child, card);

  expect(await parent.unlocked.get(`/members/${child.id}/reminders`)).toEqual([
    {
      id: expect.any(String),
      text: 'Feed the zebra',
      date: '2027-01-08',
      time: '08:00',
      done: false,
    },
  ]);
});

test("a reminder does not give a parent its private card's id", async () => {
  const { parent, child } = await createFamily();
  const card = await makePrivateCard(controls, child);

  await approvePrivately(child, card);

  expect(JSON.stringify(await fetchEverything(parent, [child.id]))).not.toContain(card.id);
});

test("a parent's socket hears nothing when a child approves a private card", async () => {
  const { parent, child } = await createFamily();
  const socket = await openSocket(parent);

  await approvePrivately(child, await makePrivateCard(controls, child));

  expect(await socket.frames()).toEqual([]);
});

test("a private card is in nobody's count", async () => {
  const { parent, child } = await createFamily();

  await makePrivateCard(controls, child);

  const snapshots = [await parent.snapshot(), await child.snapshot()];
  expect(snapshots.flatMap((snapshot) => snapshot.proposals)).toEqual([]);
});

test("a parent cannot decide a child's private card", async () => {
  const { parent, child } = await createFamily();

  expect((await approvePrivately(parent, await makePrivateCard(controls, child))).status).toBe(404);
});

test("a private message's id is no cursor into the family chat", async () => {
  const { parent, child } = await createFamily();
  await familyChat(controls, parent).send('Hello');
  const id = await privateChat(controls, child).send(SECRET);

  expect((await parent.get(`/messages?before=${id}`)).messages).toEqual([]);
});

test.each(['child', 'parent', 'driver'])(
  "making a nanny a %s does not open the nanny's reminders",
  async (role) => {
    const { parent, nanny } = await createFamily();
    await addPrivateReminder(nanny);

    await parent.unlocked.request('PUT', `/members/${nanny.id}/role`, { role });

    expect(await parent.unlocked.get(`/members/${nanny.id}/reminders`)).toEqual([]);
  },
);

test.each(['/private/messages', '/private/reminders', '/members/:id/reminders'])(
  'a session token without unlock is refused %s',
  async (path) => {
    const { parent, child } = await createFamily();

    const response = await parent.request('GET', path.replace(':id', child.id));

    expect(response.body.code).toBe('needsUnlock');
  },
);

test('a session token without unlock does not read its own private card', async () => {
  const { child } = await createFamily();
  const card = await makePrivateCard(controls, child);

  expect((await child.request('GET', `/proposals/${card.id}`)).status).toBe(404);
});
