import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { controls, createFamily } from '../support/server';
import { openSocket } from '../support/sockets';
import { familyChat } from './steps';

test('a message shows to the others with its author while it waits', async () => {
  const { parent, nanny } = await createFamily();

  await familyChat(controls, nanny).send('  What is on today?\n');

  expect(await familyChat(controls, parent).list()).toMatchObject([
    { authorId: nanny.id, text: 'What is on today?', status: 'waiting', answer: null },
  ]);
});

test('the family hears twice of a message that is answered', async () => {
  const { parent, child } = await createFamily();
  const socket = await openSocket(child);

  const { id } = await familyChat(controls, parent).ask('Hello');

  const frame = { type: 'message.created', id };
  expect(await socket.frames()).toEqual([frame, frame]);
});

test('a driver is refused the family chat', async () => {
  const { driver } = await createFamily();

  expect((await driver.request('GET', '/messages')).status).toBe(403);
});

test('a replayed message is answered once', async () => {
  const chat = familyChat(controls, (await createFamily()).parent);
  const id = await chat.send('Hello');

  await chat.send('Hello', id);
  await controls.runQueuedJobs();

  expect(controls.modelCalls()).toHaveLength(1);
});

test.each([
  [' \n ', 'invalidInput'],
  ['a'.repeat(4_001), 'messageTooLong'],
])('bad text %# is refused with its cause', async (text, code) => {
  const { parent } = await createFamily();

  const response = await parent.request('PUT', `/messages/${randomUUID()}`, { text });

  expect(response.body.code).toBe(code);
});

test('a page of older messages is not shifted by a new one', async () => {
  const { parent } = await createFamily();
  const chat = familyChat(controls, parent);
  for (let number = 1; number <= 27; number += 1) await chat.send(`Message ${number}`);
  const { next } = await parent.get('/messages');
  await chat.send('Message 28');

  const older = await parent.get(`/messages?before=${next}`);

  expect(older).toMatchObject({
    messages: [{ text: 'Message 2' }, { text: 'Message 1' }],
    next: null,
  });
});

test('a message that the model fails keeps its text', async () => {
  const { parent } = await createFamily();
  controls.scriptModel('replyInChat', { failure: 'modelBusy' });

  const message = await familyChat(controls, parent).ask('Hello');

  expect(message).toMatchObject({ text: 'Hello', status: 'failed', error: 'modelBusy' });
});

test('Retry answers a failed message', async () => {
  const { parent } = await createFamily();
  const chat = familyChat(controls, parent);
  controls.scriptModel('replyInChat', { failure: 'modelBusy' });
  const { id } = await chat.ask('Hello');

  await parent.post(`/messages/${id}/retry`);
  await controls.runQueuedJobs();

  expect(await chat.list()).toMatchObject([{ status: 'answered', error: null }]);
});

test("nobody retries another member's message", async () => {
  const { parent, nanny } = await createFamily();
  controls.scriptModel('replyInChat', { failure: 'modelBusy' });
  const { id } = await familyChat(controls, nanny).ask('Hello');

  expect((await parent.request('POST', `/messages/${id}/retry`)).status).toBe(404);
});

test.each([
  ['2027-01-07T09:02:00Z', 'waiting'],
  ['2027-01-07T09:04:00Z', 'failed'],
])('the sweep at %s leaves a message of 09:00 %s', async (now, status) => {
  const chat = familyChat(controls, (await createFamily()).parent);
  await chat.send('Hello');

  controls.setClock(now);
  await controls.runJob('fail-stranded-messages');

  expect(await chat.list()).toMatchObject([{ status }]);
});

test('a letter sent into the chat shows a child none of its text', async () => {
  const { parent, child } = await createFamily();
  const id = randomUUID();

  await parent.post('/inbox', { id, text: 'Meeting about Masha on 14 May', inChat: true });
  await controls.runQueuedJobs();

  expect(await familyChat(controls, child).list()).toMatchObject([
    { inboxItemId: id, text: '', answer: null, cards: [] },
  ]);
});
