import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { members } from '../../src/db/tables/members';
import { context, controls, createFamily } from '../support/server';
import { endSubscription, ofKind, runJobAt, savePassport } from './steps';

const IN_90_DAYS = '2027-04-07';

const remindersTo = (person) => ofKind('expiry', controls.pushesTo(person.id));
const titlesTo = (person) => remindersTo(person).map(({ title }) => title);

test('a passport is announced at each of its three warnings', async () => {
  const { parent, child } = await createFamily();
  await savePassport(parent, child, '2027-07-07');

  for (const day of ['01-07', '01-08', '01-09', '04-07', '04-08', '06-06', '06-07', '07-07']) {
    await runJobAt(controls, `2027-${day}T12:00:00Z`);
    await controls.runJob('forget-stale-notices');
  }

  expect(titlesTo(parent)).toEqual([
    'Masha’s passport expires in 180 days',
    'Masha’s passport expires in 90 days',
    'Masha’s passport expires in 30 days',
  ]);
});

test('a document saved with 21 days left is announced once', async () => {
  const { parent, child } = await createFamily({ language: 'ru' });
  await savePassport(parent, child, '2027-01-28');

  await runJobAt(controls, '2027-01-07T12:00:00Z');
  await runJobAt(controls, '2027-01-08T12:00:00Z');

  expect(titlesTo(parent)).toEqual(['Masha: паспорт истекает через 21 день']);
});

test('a renewed passport starts afresh', async () => {
  const { parent, child } = await createFamily();
  const id = await savePassport(parent, child, IN_90_DAYS);
  await controls.runJob('send-briefs');

  await savePassport(parent, child, '2032-04-06', id);
  await runJobAt(controls, '2032-01-07T12:00:00Z');

  expect(remindersTo(parent).map(({ body }) => body)).toEqual([
    'Valid until 7 Apr 2027',
    'Valid until 6 Apr 2032',
  ]);
});

test('a document that has already expired is not announced', async () => {
  const { parent, child } = await createFamily();
  await savePassport(parent, child, '2027-01-06');

  await controls.runJob('send-briefs');

  expect(remindersTo(parent)).toEqual([]);
});

test.each(['08:45', '21:00'])('no expiry reminder is sent at %s', async (time) => {
  const { parent, child } = await createFamily();
  await savePassport(parent, child, IN_90_DAYS);

  await runJobAt(controls, `2027-01-08T${time}:00Z`);

  expect(remindersTo(parent)).toEqual([]);
});

test.each([
  ['otherParent', 1],
  ['child', 0],
  ['nanny', 0],
  ['driver', 0],
])("the %s hears of a young child's passport %i times", async (part, count) => {
  const family = await createFamily();
  await savePassport(family.parent, family.child, IN_90_DAYS);

  await controls.runJob('send-briefs');

  expect(remindersTo(family[part])).toHaveLength(count);
});

test("a grown child's own reminder leads to their private space", async () => {
  const { parent, child } = await createFamily();
  await context.db.update(members).set({ birthDate: '2008-01-01' }).where(eq(members.id, child.id));
  await savePassport(parent, child, IN_90_DAYS);
  await savePassport(parent, parent, IN_90_DAYS);

  await controls.runJob('send-briefs');

  expect(remindersTo(child)).toMatchObject([{ link: 'pencilled://private' }]);
});

test('expiry reminders outlive the subscription', async () => {
  const { parent, child } = await createFamily();
  await savePassport(parent, child, IN_90_DAYS);
  await endSubscription(parent);

  await controls.runJob('send-briefs');

  expect(remindersTo(parent)).toHaveLength(1);
});
