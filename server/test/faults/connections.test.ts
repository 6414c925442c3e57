import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { connect } from '../../src/db/connect';
import { CHANNEL } from '../../src/live/publish';
import { addContact } from '../family/steps';
import { approveCard, postLetter } from '../inbox/steps';
import { eventsOf } from '../proposals/steps';
import { createParent, openSocket } from './support/family';
import { cardsOf, LETTER, whenRead } from './support/letters';
import { useServers } from './support/servers';
import { until } from './support/waiting';

const { first, second, database, settings } = await useServers();

/** As a phone does, it connects again for as long as the server closes its socket. */
function hearChange(parent) {
  return until(async () => {
    const { socket, heard } = await openSocket(second, parent);
    await addContact(parent);
    await until(() => heard.length > 0 || socket.readyState === socket.CLOSED);
    return heard[0];
  });
}

test('an approval whose connection is cut makes one event when it is replayed', async () => {
  const parent = await createParent(first);
  const [card] = await cardsOf(parent, await postLetter(parent, LETTER));
  const lock = await database.lockTable('events');
  const cut = lock.heldServer().then(database.cutConnections).then(lock.release);
  await Promise.all([expect(approveCard(parent, card)).rejects.toThrow('serverFault'), cut]);

  await approveCard(parent, card);

  expect(await eventsOf(parent)).toMatchObject([{ title: 'Museum trip' }]);
});

test('a reading whose connection is cut gives its card once on Retry', async () => {
  const parent = await createParent(first);
  const lock = await database.lockTable('proposals');
  const item = await postLetter(parent, LETTER);
  await lock.cutHeldConnection().then(lock.release);
  await whenRead(parent, item);

  await parent.post(`/inbox/${item.id}/reading`);

  expect(await cardsOf(parent, item)).toHaveLength(1);
});

test('a server outlives a job that ends while the database is away', async () => {
  const parent = await createParent(first);
  const lock = await database.lockTable('proposals');
  await postLetter(parent, LETTER);
  const server = await lock.heldServer();
  const from = server.log().length;

  await database.whileAway(async () => {
    await until(() => server.log().some(({ job }, line) => line >= from && job === 'read-item'));
    await server.stranger.request('GET', '/health');
  });

  expect(await server.stranger.get('/health')).toEqual({ ok: true });
});

test('a phone is not signed out while the database is away', async () => {
  const parent = await createParent(first);

  const response = await database.whileAway(() => parent.request('GET', '/snapshot'));

  expect(response).toMatchObject({ status: 500, body: { code: 'serverFault' } });
});

test('letters are read again once the database is back', async () => {
  const parent = await createParent(first);
  await database.whileAway(() => parent.request('GET', '/snapshot'));

  const item = await postLetter(parent, LETTER);

  expect(await cardsOf(parent, item)).toHaveLength(1);
});

test('a cut listening connection closes the sockets, so that phones catch up', async () => {
  const { closed } = await openSocket(second, await createParent(first));

  await database.cutConnections();

  await expect(closed).resolves.toBeDefined();
});

test('a phone hears of changes again once the database is back', async () => {
  const parent = await createParent(first);
  const from = second.log().length;
  const isRefusedListener = ({ msg, code }) => msg?.startsWith('not listening') && code === '55000';

  await database.whileAway(() => until(() => second.log().slice(from).some(isRefusedListener)));

  expect(await hearChange(parent)).toBe('household.changed');
});

test('a broadcast of an unknown kind does not stop the next one', async () => {
  const parent = await createParent(first);
  await hearChange(parent);

  await database.query('select pg_notify($1, $2)', CHANNEL, '{"frame":"from a later release"}');

  expect(await hearChange(parent)).toBe('household.changed');
});

test('a connection that ends as a transaction begins frees its place in the pool', async () => {
  const { pool, db } = connect(settings.DATABASE_URL, pino({ level: 'silent' }));
  onTestFinished(() => void pool.end());
  pool.once('acquire', (client) => client.end());

  await expect(db.transaction(async () => {})).rejects.toThrow();

  expect(pool.totalCount).toBe(0);
});
