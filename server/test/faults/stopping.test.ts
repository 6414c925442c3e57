import { expect, test } from 'vitest';

import { approveCard, postLetter } from '../inbox/steps';
import { createParent, openSocket } from './support/family';
import { cardsOf, LETTER } from './support/letters';
import { useServers } from './support/servers';
import { STALL_MS, until } from './support/waiting';

const { first, otherThan, database } = await useServers();

/** Sends SIGTERM to the server that the lock holds, and lets go once it takes no new requests. */
async function stopHeldServer(lock) {
  const server = await lock.heldServer();
  const exit = server.end('SIGTERM');
  const isServing = () => server.stranger.get('/health').catch(() => false);
  await until(async () => !(await isServing()));
  await lock.release();
  return { server, exit };
}

async function stopDuringApproval() {
  const parent = await createParent(first);
  const [card] = await cardsOf(parent, await postLetter(parent, LETTER));
  const lock = await database.lockTable('events');
  const [approved, { exit }] = await Promise.all([approveCard(parent, card), stopHeldServer(lock)]);
  return { approved, exitCode: await exit };
}

test('SIGTERM lets a reading finish', async () => {
  const parent = await createParent(first);
  const lock = await database.lockTable('proposals');
  const { id } = await postLetter(parent, LETTER);

  const { server, exit } = await stopHeldServer(lock);
  await exit;

  expect((await parent.on(otherThan(server)).get(`/inbox/${id}`)).status).toBe('proposed');
});

test('SIGTERM lets an approval finish', async () => {
  const { approved } = await stopDuringApproval();

  expect(approved.status).toBe('approved');
});

test('a kept-alive connection does not hold up the end', { timeout: STALL_MS }, async () => {
  const { exitCode } = await stopDuringApproval();

  expect(exitCode).toBe(0);
});

test('a phone that has gone silent does not hold up the end', { timeout: STALL_MS }, async () => {
  const { socket } = await openSocket(first, await createParent(first));
  socket.pause();

  expect(await first.end('SIGTERM')).toBe(0);
});

test('two signals at once end the server as cleanly as one', async () => {
  expect(await Promise.all([first.end('SIGINT'), first.end('SIGTERM')])).toEqual([0, 0]);
});
