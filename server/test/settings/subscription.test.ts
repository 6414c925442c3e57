import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, test } from 'vitest';

import { buildServer } from '../../src/app';
import { runAdminCommand } from '../../src/subscription/admin-commands';
import { endSubscription, ofKind, runJobAt } from '../notices/steps';
import { context, controls, createFamily } from '../support/server';

const admin = (...words) => runAdminCommand(context, words);
const warningsTo = (person) => ofKind('subscription', controls.pushesTo(person.id));

test.each([
  ['2027-02-06T08:59:00Z', 'active'],
  ['2027-02-06T09:00:00Z', 'expired'],
])('at %s the trial is %s', async (instant, status) => {
  const { parent } = await createFamily();

  controls.setClock(instant);

  expect(await parent.get('/subscription')).toEqual({ status });
});

test('one renewal covers the whole family', async () => {
  const { parent, nanny, householdId } = await createFamily();
  await endSubscription(parent);

  await admin('extend', householdId, '30');

  expect((await nanny.snapshot()).me.assistantBlock).toBeNull();
});

test('the production server has no route that changes a subscription', async () => {
  const server = await buildServer(context);
  onTestFinished(() => server.close());

  expect(server.routeNames.filter((name) => name.includes('subscription'))).toEqual([
    'GET /subscription',
  ]);
});

test('a parent is warned of the end on its two warning days only', async () => {
  const { parent } = await createFamily();

  for (const day of ['01-29', '01-30', '01-31', '02-05', '02-06', '02-07']) {
    await runJobAt(controls, `2027-${day}T09:00:00Z`);
  }

  expect(warningsTo(parent)).toMatchObject([
    { at: '2027-01-30T09:00:00.000Z', title: 'The subscription ends on 6 February' },
    { at: '2027-02-05T09:00:00.000Z', title: 'The subscription ends on 6 February' },
  ]);
});

test('a nanny is not warned of the end', async () => {
  const { nanny } = await createFamily();

  await runJobAt(controls, '2027-01-30T09:00:00Z');

  expect(warningsTo(nanny)).toEqual([]);
});

test("an operator's extension adds to the days that are left", async () => {
  const { householdId } = await createFamily();

  expect(await admin('extend', householdId.toUpperCase(), '10')).toBe(
    `${householdId}  active until 2027-02-16  'The Volkovs'`,
  );
});

test('an extension of an ended subscription counts from today', async () => {
  const { householdId } = await createFamily();
  controls.setClock('2027-06-01T09:00:00Z');

  expect(await admin('extend', householdId, '10')).toContain('active until 2027-06-11');
});

test('an operator finds a household by part of its name, in any case', async () => {
  const { householdId } = await createFamily({ name: 'Семья Орловых' });

  expect(await admin('find', 'семья', 'ОРЛОВ')).toBe(
    `${householdId}  active until 2027-02-06  'Семья Орловых'`,
  );
});

test('an operator finds a household by the start of its number', async () => {
  const { householdId } = await createFamily();

  expect(await admin('find', householdId.slice(0, 8))).toContain(householdId);
});

test('an unknown household number is named as the cause', async () => {
  await expect(admin('extend', randomUUID(), '30')).rejects.toThrow('No household has that number');
});

test.each(['0', '-5', '1.5', 'soon', '99999'])('"%s" days gives the usage', async (days) => {
  const { householdId } = await createFamily();

  await expect(admin('extend', householdId, days)).rejects.toThrow('Usage:');
});
