import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createFamily } from './support/server';

test.each([
  ['contacts', { name: 'School office', phone: '020 7946 0000', relation: '' }],
  ['reminders', { text: 'Pay for the trip', date: '2027-05-07', time: '09:00', done: false }],
])('a replayed save does not bring one of the %s back from its deletion', async (list, fields) => {
  const { parent, otherParent } = await createFamily();
  const path = `/${list}/${randomUUID()}`;
  const write = `${path}?writeId=${randomUUID()}`;
  await parent.put(write, fields);
  await otherParent.delete(path);

  await parent.put(write, fields);

  expect((await parent.snapshot())[list]).toEqual([]);
});
