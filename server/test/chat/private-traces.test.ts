import { pino } from 'pino';
import { expect, test } from 'vitest';

import { runQueuedJobs } from '../../../dev/server/queued-jobs';
import { toPerson } from '../../../dev/test/support/people';
import { buildServer } from '../../src/app';
import { signInAs } from '../accounts/steps';
import { tablesNaming } from '../family/stored';
import { context, controls, createFamily } from '../support/server';
import {
  addPrivateReminder,
  approvePrivately,
  makePrivateCard,
  privateChat,
  SECRET,
} from './steps';

test('a database dump holds no private text', async () => {
  const { child } = await createFamily();
  await approvePrivately(child, await makePrivateCard(controls, child));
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

test('no row names a message of a cleared chat', async () => {
  const { child } = await createFamily();
  const { chatMessageId } = await makePrivateCard(controls, child);

  await child.unlocked.delete('/private/messages');

  expect(await tablesNaming(chatMessageId)).toEqual([]);
});

test('a reminder outlives the cleared chat that proposed it', async () => {
  const { child } = await createFamily();
  await approvePrivately(child, await makePrivateCard(controls, child));

  await child.unlocked.delete('/private/messages');

  expect(await child.unlocked.get('/private/reminders')).toHaveLength(1);
});

test("a parent who signs in with the child's code cannot clear the chat", async () => {
  const { parent, child } = await createFamily();
  await privateChat(controls, child).send(SECRET);

  await (await signInAs(child, parent)).unlocked.delete('/private/messages');

  expect(await privateChat(controls, child).list()).toHaveLength(1);
});
