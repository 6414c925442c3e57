import { randomUUID } from 'node:crypto';

import { pino } from 'pino';
import { expect, test } from 'vitest';

import { runQueuedJobs } from '../../../dev/server/queued-jobs';
import { toPerson } from '../../../dev/test/support/people';
import { buildServer } from '../../src/app';
import { context, controls, createFamily, personWith, server, stranger } from '../support/server';
import { openSocket } from '../support/sockets';
import { addPrivateReminder, familyChat, privateChat } from './steps';

const SECRET = 'Remind me to feed the zebra tomorrow at 8';
const OTHERS = ['parent', 'sibling', 'nanny', 'driver'];

/** What every GET route answers a person, unlocked, with each of the ids in its path. */
async function fetchEverything(person, ids) {
  const paths = server.routeNames
    .filter((name) => name.startsWith('GET ') && name !== 'GET /socket')
    .flatMap((name) => ids.map((id) => name.slice(4).replace(':id', id).replace(/:\w+/g, '1')));
  const answers = {};
  for (const path of new Set(paths)) {
    const { status, headers, body } = await person.unlocked.request('GET', path);
    answers[path] = { status, etag: headers.etag, body };
  }
  return answers;
}

async function signInWithChildCode(parent, child) {
  const { code } = await parent.unlocked.post(`/children/${child.id}/code`);
  const { credentials } = await stranger.post('/sign-in/child', { code, deviceName: 'Spare' });
  return personWith(credentials);
}

async function makePrivateCard(person) {
  const { cards } = await privateChat(controls, person).ask(SECRET);
  return cards[0];
}

function approve(person, card) {
  return person.unlocked.request('POST', `/proposals/${card.id}/approval`, card.change);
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

  await makePrivateCard(family.child);

  expect(await socket.frames()).toEqual([]);
});

test("a parent who signs in with the child's code finds an empty chat", async () => {
  const { parent, child } = await createFamily();
  await makePrivateCard(child);

  const asChild = await signInWithChildCode(parent, child);

  expect(await privateChat(controls, asChild).list()).toEqual([]);
});

test("a parent who signs in with the child's code finds no private card", async () => {
  const { parent, child } = await createFamily();
  const card = await makePrivateCard(child);

  const asChild = await signInWithChildCode(parent, child);

  expect(JSON.stringify(await fetchEverything(asChild, [card.id]))).not.toContain('zebra');
});

test("a parent who signs in with the child's code cannot ask the model for the chat", async () => {
  const { parent, child } = await createFamily();
  await makePrivateCard(child);
  const asChild = await signInWithChildCode(parent, child);

  await privateChat(controls, asChild).ask('What did I say?');

  expect(controls.modelCalls().at(-1).input.history).toEqual([]);
});

test("the child's own recovery code brings the chat to a new phone", async () => {
  const { child } = await createFamily();
  await makePrivateCard(child);

  const signIn = { code: child.recoveryCode, deviceName: 'New phone' };
  const newPhone = personWith(await stranger.post('/sign-in/recovery', signIn));

  expect(await privateChat(controls, newPhone).list()).toMatchObject([
    { text: SECRET, cards: [{ status: 'pending' }] },
  ]);
});

test('a reminder made from a private chat shows a parent no quote', async () => {
  const { parent, child } = await createFamily();
  const card = await makePrivateCard(child);

  await approve(child, card);

  expect(await parent.unlocked.get(`/members/${child.id}/reminders`)).toEqual([
    { id: card.id, text: 'Feed the zebra', date: '2027-01-08', time: '08:00', done: false },
  ]);
});

test("a private card is in nobody's count", async () => {
  const { parent, child } = await createFamily();

  await makePrivateCard(child);

  const snapshots = [await parent.snapshot(), await child.snapshot()];
  expect(snapshots.flatMap((snapshot) => snapshot.proposals)).toEqual([]);
});

test("a parent cannot decide a child's private card", async () => {
  const { parent, child } = await createFamily();

  expect((await approve(parent, await makePrivateCard(child))).status).toBe(404);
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
  const card = await makePrivateCard(child);

  expect((await child.request('GET', `/proposals/${card.id}`)).status).toBe(404);
});

test('a database dump holds no private text', async () => {
  const { child } = await createFamily();
  await approve(child, await makePrivateCard(child));
  await privateChat(controls, child).send('A zebra that is still in the queue');

  const { rows: tables } = await context.pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname in ('public', 'graphile_worker')`,
  );
  const everyRow = tables.map(({ name }) => `select each::text from ${name} each`);
  const dump = JSON.stringify((await context.pool.query(everyRow.join(' union all '))).rows);

  expect(dump).toContain(child.credentials.loginId);
  expect(dump).not.toMatch(new RegExp(`zebra|${Buffer.from('zebra').toString('hex')}`));
});

test("the server's logs hold no private text, even of a fault that quotes it", async () => {
  const lines = [];
  const log = pino({ level: 'trace' }, { write: (line) => lines.push(line) });
  const model = { replyInChat: ({ text }) => Promise.reject(new Error(`Cannot read ${text}`)) };
  const logged = await buildServer({ ...context, log, model });
  async function send(request) {
    const response = await logged.inject(request);
    return { status: response.statusCode, body: response.body && response.json() };
  }
  const child = toPerson(send, (await createFamily()).child);

  await addPrivateReminder(child, { text: 'Feed the zebra' });
  await privateChat(controls, child).send(SECRET);
  await runQueuedJobs({ ...context, log, model });
  await logged.close();

  expect(lines.join()).toContain('model call failed');
  expect(lines.join()).not.toContain('zebra');
});
