import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { modelCalls } from '../../src/db/tables/model-calls';
import { askModel } from '../../src/model/gateway';
import { context, controls, createFamily } from '../support/server';

function ask(person, privateLoginId = null) {
  const outcome = askModel(context, person.id, async () => 'answered', privateLoginId);
  return outcome.catch((error) => error.code);
}

/** Stands for a busy hour, once a first call has started its count. */
function setCount(id, count) {
  return context.db.update(modelCalls).set({ count }).where(eq(modelCalls.id, id));
}

test("a member's 301st call in an hour is refused", async () => {
  const { nanny } = await createFamily();
  await ask(nanny);
  await setCount(nanny.id, 299);

  expect([await ask(nanny), await ask(nanny)]).toEqual(['answered', 'assistantRateReached']);
});

test("a household's 601st call in an hour is refused", async () => {
  const { parent, nanny, householdId } = await createFamily();
  await ask(nanny);
  await setCount(householdId, 600);

  expect(await ask(parent)).toBe('assistantRateReached');
});

test('the count starts afresh in the next hour', async () => {
  const { nanny } = await createFamily();
  await ask(nanny);
  await setCount(nanny.id, 300);

  controls.setClock('2027-01-07T10:00:00Z');

  expect(await ask(nanny)).toBe('answered');
});

test("a private chat uses none of the household's calls", async () => {
  const { parent, child, householdId } = await createFamily();
  await ask(parent);
  await setCount(householdId, 599);

  await ask(child, child.credentials.loginId);

  expect(await ask(parent)).toBe('answered');
});

test('a private chat has a rate of its own', async () => {
  const { child } = await createFamily();
  const { loginId } = child.credentials;
  await ask(child, loginId);
  await setCount(loginId, 300);

  expect([await ask(child, loginId), await ask(child)]).toEqual([
    'assistantRateReached',
    'answered',
  ]);
});
