import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { files } from '../../src/db/tables/files';
import { context, controls, createFamily } from '../support/server';
import { recording } from './samples';
import { approveCard, postFiles, postLetter, sendLetter, TRIP_LETTER } from './steps';

test('a letter with a pending card is listed as proposed', async () => {
  const { parent, otherParent } = await createFamily();
  await sendLetter(controls, parent);

  const { items } = await otherParent.get('/inbox');

  expect(items).toMatchObject([{ status: 'proposed', pendingCards: 1, submittedBy: parent.id }]);
});

test('a text goes by its first line until it is read', async () => {
  const { parent } = await createFamily({ consent: false });

  expect((await postLetter(parent, 'Spring news\nDear parents')).title).toBe('Spring news');
});

test('reading a letter adds no event', async () => {
  const { parent } = await createFamily();

  await sendLetter(controls, parent);

  expect((await parent.snapshot()).events).toEqual([]);
});

test('an item is done once its last card is decided', async () => {
  const { parent } = await createFamily();
  const item = await sendLetter(controls, parent);

  await approveCard(parent, item.content.proposals[0]);

  expect((await parent.get(`/inbox/${item.id}`)).status).toBe('done');
});

test('a letter with no dates is kept with no cards', async () => {
  const { parent } = await createFamily();

  const item = await sendLetter(controls, parent, 'Please label all jumpers.');

  expect(item).toMatchObject({
    status: 'done',
    content: { text: 'Please label all jumpers.', proposals: [] },
  });
});

test.each([
  ['emptyLetter', ' \n '],
  ['textTooLong', 'я'.repeat(100_001)],
])('bad text is refused as %s', async (code, text) => {
  const { parent } = await createFamily();

  await expect(postLetter(parent, text)).rejects.toThrow(code);
});

test('a replayed letter makes no second card', async () => {
  const { parent } = await createFamily();
  const { id } = await sendLetter(controls, parent);

  await sendLetter(controls, parent, TRIP_LETTER, { id });

  expect((await parent.snapshot()).proposals).toHaveLength(1);
});

test('the pages of the list hold each item once, newest first', async () => {
  const { parent } = await createFamily({ consent: false });
  const ids = Array.from({ length: 35 }, () => randomUUID());
  for (const id of ids) await postLetter(parent, TRIP_LETTER, { id });

  const first = await parent.get('/inbox');
  const second = await parent.get(`/inbox?before=${first.next}`);

  expect([...first.items, ...second.items].map((item) => item.id)).toEqual(ids.reverse());
});

test('deleting an item deletes its pending cards', async () => {
  const { parent } = await createFamily();
  const item = await sendLetter(controls, parent);

  await parent.delete(`/inbox/${item.id}`);

  expect((await parent.snapshot()).proposals).toEqual([]);
});

test('deleting an item deletes its files', async () => {
  const { parent, householdId } = await createFamily();
  const { body: item } = await postFiles(parent, [recording()]);

  await parent.delete(`/inbox/${item.id}`);

  expect(await context.db.$count(files, eq(files.householdId, householdId))).toBe(0);
});

test('an approved event outlives its letter', async () => {
  const { parent } = await createFamily();
  const item = await sendLetter(controls, parent);
  await approveCard(parent, item.content.proposals[0]);

  await parent.delete(`/inbox/${item.id}`);

  expect((await parent.snapshot()).events).toMatchObject([{ date: '2027-05-14' }]);
});

test.each([
  ['bytes=4-7', 206, 'bytes 4-7/24', 4],
  ['bytes=20-', 206, 'bytes 20-23/24', 4],
  ['bytes=90-99', 200, undefined, 24],
])('a recording asked for with %s is answered with %i', async (range, status, given, length) => {
  const { parent } = await createFamily();
  const { body: item } = await postFiles(parent, [recording()]);

  const response = await parent.request('GET', `/inbox/${item.id}/original`, undefined, { range });

  expect([response.status, response.headers['content-range'], response.body.length]).toEqual([
    status,
    given,
    length,
  ]);
});
