import { expect, test } from 'vitest';

import { controls, createFamily } from '../support/server';
import { pdfOf } from './samples';
import { finishReading, postFiles, sendFiles, sendLetter, TRIP_LETTER } from './steps';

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
