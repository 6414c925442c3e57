import { expect, test } from 'vitest';

import { messageAudience } from '../src/access';
import { changeHousehold } from '../src/household/changes';
import { closeSockets, publish } from '../src/live/publish';
import { context, createFamily, personWith } from './support/server';
import { openSocket } from './support/sockets';

test('a change to the household reaches its members', async () => {
  const { driver, householdId } = await createFamily();
  const socket = await openSocket(driver);

  await changeHousehold(context, householdId, async () => {});

  expect(await socket.frames()).toEqual([{ type: 'household.changed', id: householdId }]);
});

test('a change does not reach another household', async () => {
  const { householdId } = await createFamily();
  const socket = await openSocket((await createFamily()).parent);

  await changeHousehold(context, householdId, async () => {});

  expect(await socket.frames()).toEqual([]);
});

test('a frame of a write that fails is never sent', async () => {
  const { parent, householdId } = await createFamily();
  const socket = await openSocket(parent);
  const frame = { type: 'message.created', id: householdId } as const;

  const write = changeHousehold(context, householdId, async (transaction) => {
    await publish(transaction, householdId, messageAudience(null), frame);
    throw new Error('rolled back');
  });

  await expect(write).rejects.toThrow('rolled back');
  expect(await socket.frames()).toEqual([]);
});

test('a driver does not hear the family chat', async () => {
  const { driver, householdId } = await createFamily();
  const socket = await openSocket(driver);
  const frame = { type: 'message.created', id: householdId } as const;

  await publish(context, householdId, messageAudience(null), frame);

  expect(await socket.frames()).toEqual([]);
});

test('a socket with an unknown token is refused', async () => {
  await expect(openSocket(personWith({ token: 'unknown' }))).rejects.toThrow('401');
});

test("a member's sockets can be closed from any process", async () => {
  const { nanny, householdId } = await createFamily();
  const socket = await openSocket(nanny);

  await closeSockets(context, householdId, [{ memberId: nanny.id }]);

  await expect(socket.closed).resolves.toBeDefined();
});
