import { expect, test } from 'vitest';

import { changeHousehold } from '../src/household/changes';
import { context, controls, createFamily } from './support/server';

async function statusAfter(person, change) {
  const { headers } = await person.request('GET', '/snapshot');
  await change();
  const known = { 'if-none-match': headers.etag };
  return (await person.request('GET', '/snapshot', undefined, known)).status;
}

test('an unchanged snapshot is not sent again', async () => {
  const { parent } = await createFamily();

  expect(await statusAfter(parent, () => controls.setClock('2027-01-07T23:59Z'))).toBe(304);
});

test('a change to the household renews the snapshot', async () => {
  const { parent, householdId } = await createFamily();
  const change = () => changeHousehold(context, householdId, async () => {});

  expect(await statusAfter(parent, change)).toBe(200);
});

test("midnight in the household's zone renews the snapshot", async () => {
  const { parent } = await createFamily({ timeZone: 'Asia/Dubai' });

  expect(await statusAfter(parent, () => controls.setClock('2027-01-07T20:00Z'))).toBe(200);
});

test('the end of the trial renews the snapshot', async () => {
  const { parent } = await createFamily();
  controls.setClock('2027-02-06T08:59Z');

  expect(await statusAfter(parent, () => controls.setClock('2027-02-06T09:00Z'))).toBe(200);
});

test('the snapshot covers one month back to thirteen ahead', async () => {
  const { parent } = await createFamily();

  expect((await parent.snapshot()).window).toEqual({ from: '2026-12-07', to: '2028-02-07' });
});

test("a driver is not told the children's birth dates", async () => {
  const { driver, child } = await createFamily();

  const { members } = await driver.snapshot();

  expect(members.find(({ id }) => id === child.id).birthDate).toBeNull();
});
