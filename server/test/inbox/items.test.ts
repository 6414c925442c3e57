import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { files } from '../../src/db/tables/files';
import { context, controls, createFamily } from '../support/server';
import { pdfOf, recording } from './samples';
import {
  approveCard,
  finishReading,
  postFiles,
  postLetter,
  sendFiles,
  sendLetter,
  TRIP_LETTER,
} from './steps';

test('a letter with a pending card is listed as proposed', async () => {
  const { parent, otherParent } = await createFamily();
  await sendLetter(controls, parent);

  const { items } = await otherParent.get('/inbox');

  expect(items).toMatchObject([{ status: 'proposed', pendingCards: 1, submittedBy: parent.id }]);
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

test('a letter that the other parent sent is recognised, however it is wrapped', async () => {
  const { parent, otherParent } = await createFamily();
  const first = await sendLetter(controls, parent);

  const second = await sendLetter(controls, otherParent, 'TRIP on 14\u00a0May,\r\n9:00, museum\n');

  expect(second).toMatchObject({ status: 'new', isAlreadySent: true, earlier: { id: first.id } });
});

test('a file that is sent twice is recognised', async () => {
  const { parent } = await createFamily();
  const pdf = await pdfOf(TRIP_LETTER);
  await postFiles(parent, [pdf]);

  const second = await sendFiles(controls, parent, [pdf]);

  expect(second.isAlreadySent).toBe(true);
});

test("another household's copy does not count as already sent", async () => {
  await sendLetter(controls, (await createFamily()).parent);

  const item = await sendLetter(controls, (await createFamily()).parent);

  expect(item.status).toBe('proposed');
});

test('a letter whose first copy failed is read', async () => {
  const { parent } = await createFamily();
  controls.scriptModel('findInLetter', { failure: 'modelFailed' });
  await sendLetter(controls, parent);

  expect((await sendLetter(controls, parent)).status).toBe('proposed');
});

test('a second copy that is read anyway gives a flagged card', async () => {
  const { parent } = await createFamily();
  await sendLetter(controls, parent);
  const { id } = await sendLetter(controls, parent);

  await parent.post(`/inbox/${id}/reading`);

  const [card] = (await finishReading(controls, parent, id)).content.proposals;
  expect(card.remarks.flags).toEqual([{ kind: 'alreadyPending' }]);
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
