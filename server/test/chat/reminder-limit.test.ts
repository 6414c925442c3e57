import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { reminders } from '../../src/db/tables/reminders';
import { approve, propose, REMINDER, statusOf } from '../proposals/steps';
import { context, controls, createFamily } from '../support/server';
import { addPrivateReminder, addSharedReminder, GOGGLES } from './steps';

/** Copies a reminder until there are so many of it. */
async function multiply(id, count) {
  const [row] = await context.db.select().from(reminders).where(eq(reminders.id, id));
  const copies = Array.from({ length: count - 1 }, () => ({ ...row, id: randomUUID() }));
  await context.db.insert(reminders).values(copies);
}

async function withSharedReminders(count, known = {}) {
  const family = await createFamily();
  const id = await addSharedReminder(family.parent, known);
  await multiply(id, count);
  return { ...family, id };
}

test('the five hundredth shared reminder is saved', async () => {
  const { parent } = await withSharedReminders(499);

  await addSharedReminder(parent);

  expect((await parent.snapshot()).reminders).toHaveLength(500);
});

test('the shared reminder after the five hundredth is refused', async () => {
  const { parent } = await withSharedReminders(500);

  await expect(addSharedReminder(parent)).rejects.toThrow('409 tooManyReminders');
});

test('a card for a reminder waits while the list is full', async () => {
  const { parent, nanny } = await withSharedReminders(500);
  const card = await propose(nanny, REMINDER);

  const response = await approve(parent, card);

  expect(response.body.code).toBe('tooManyReminders');
  expect(await statusOf(parent, card)).toBe('pending');
});

test('reminders that were ticked and have left the list take no room', async () => {
  const { parent } = await withSharedReminders(500, { done: true });
  controls.setClock('2027-01-08T09:00:00Z');

  await addSharedReminder(parent);

  expect((await parent.snapshot()).reminders).toHaveLength(1);
});

test('a list that is over the limit can still be ticked', async () => {
  const { parent, id } = await withSharedReminders(600);

  const response = await parent.request('PUT', `/reminders/${id}`, { ...GOGGLES, done: true });

  expect(response.status).toBe(200);
});

test('the private reminder after the five hundredth is refused', async () => {
  const { nanny } = await createFamily();
  await multiply(await addPrivateReminder(nanny), 500);

  await expect(addPrivateReminder(nanny)).rejects.toThrow('409 tooManyReminders');
});

test("someone's private reminders take no room from the family's", async () => {
  const { parent, nanny } = await createFamily();
  await multiply(await addPrivateReminder(nanny), 500);

  await addSharedReminder(parent);

  expect((await parent.snapshot()).reminders).toHaveLength(1);
});
