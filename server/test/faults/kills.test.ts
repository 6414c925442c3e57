import { randomUUID } from 'node:crypto';

import { wallClockAt } from '@pencilled/core/days';
import { describe, expect, test } from 'vitest';

import { addEvent } from '../calendar/steps';
import { approveCard, postLetter } from '../inbox/steps';
import { eventsOf, statusOf } from '../proposals/steps';
import { createParent, openSocket } from './support/family';
import { cardsOf, LETTER, replyWith, TRIP_FINDING, whenRead } from './support/letters';
import { useServers } from './support/servers';
import { until } from './support/waiting';

const { first, second, otherThan, database, model } = await useServers();

/** Each of these two gives the server that is left. */
async function killHeldServer(lock) {
  const server = await lock.heldServer();
  await server.kill();
  await lock.release();
  return otherThan(server);
}

async function killWhileModelAnswers(ask) {
  model.willReply({ body: '{', stalls: true });
  await Promise.all([model.nextRequest(), ask()]);
  const server = model.requests.at(-1).headers.authorization === 'Bearer first' ? first : second;
  await server.kill();
  model.willReply(replyWith([TRIP_FINDING]));
  return otherThan(server);
}

describe('a server killed during reading', () => {
  async function sweepTenMinutesLater() {
    await database.query("update inbox_items set progress_at = progress_at - interval '10 min'");
    await database.startJob('sweep-stranded-items');
  }

  test('leaves the letter to the other server', async () => {
    const parent = await createParent(first);
    const item = { id: randomUUID() };

    const survivor = await killWhileModelAnswers(() => postLetter(parent, LETTER, item));
    await sweepTenMinutesLater();

    expect(await cardsOf(parent.on(survivor), item)).toHaveLength(1);
  });

  test('doubles no card that it was saving', async () => {
    const parent = await createParent(first);
    const lock = await database.lockTable('proposals');
    const item = await postLetter(parent, LETTER);

    const survivor = await killHeldServer(lock);
    await sweepTenMinutesLater();

    expect(await cardsOf(parent.on(survivor), item)).toHaveLength(1);
  });

  test('for the second time leaves the letter whole for Retry', async () => {
    const parent = await createParent(first);
    const item = { id: randomUUID() };
    await killWhileModelAnswers(() => postLetter(parent, LETTER, item));

    await killWhileModelAnswers(sweepTenMinutesLater);
    await first.start();
    await sweepTenMinutesLater();

    expect(await whenRead(parent, item)).toMatchObject({
      error: 'readingInterrupted',
      content: { text: LETTER },
    });
  });
});

test('a server killed while answering a message leaves it whole for Retry', async () => {
  const parent = await createParent(first);
  const ask = () => parent.put(`/messages/${randomUUID()}`, { text: 'What is on?' });

  const survivor = await killWhileModelAnswers(ask);
  await database.query("update chat_messages set asked_at = asked_at - interval '10 min'");
  await database.runJob('fail-stranded-messages');

  const { messages } = await parent.on(survivor).get('/messages');
  expect(messages).toMatchObject([{ text: 'What is on?', status: 'failed' }]);
});

describe('a server killed during approval', () => {
  async function killBetweenCardAndEvent() {
    const parent = await createParent(first);
    const [card] = await cardsOf(parent, await postLetter(parent, LETTER));
    const lock = await database.lockTable('events');
    await Promise.all([expect(approveCard(parent, card)).rejects.toThrow(), killHeldServer(lock)]);
    return { parent: parent.on(second), card };
  }

  test('leaves the card waiting', async () => {
    const { parent, card } = await killBetweenCardAndEvent();

    expect(await statusOf(parent, card)).toBe('pending');
  });

  test('leaves no event', async () => {
    const { parent } = await killBetweenCardAndEvent();

    expect(await eventsOf(parent)).toEqual([]);
  });

  test("lets the phone's replay make the one event", async () => {
    const { parent, card } = await killBetweenCardAndEvent();

    await approveCard(parent, card);

    expect(await eventsOf(parent)).toMatchObject([{ title: 'Museum trip' }]);
  });
});

describe('a server killed during briefs', () => {
  const isEightOClock = (zone) => wallClockAt(new Date(), zone).time.startsWith('08');
  const MORNING_ZONE = Intl.supportedValuesOf('timeZone').find(isEightOClock);

  async function createParentWithPhone() {
    const parent = await createParent(first, MORNING_ZONE);
    await parent.put('/push-token', { token: parent.credentials.deviceId });
    return parent;
  }

  /** The events come after the lock, so that the clock's own job cannot send a brief first. */
  async function killDuringBriefs(parents, lock) {
    const date = wallClockAt(new Date(), MORNING_ZONE).day;
    for (const parent of parents) await addEvent(parent, { date });
    await database.startJob('send-briefs');
    return killHeldServer(lock);
  }

  test.each([
    ['recording', () => database.lockTable('notices')],
    ['sending', () => database.lockTable('push_devices', 'access exclusive')],
  ])('while %s them leaves each parent one sent brief', async (_, takeLock) => {
    const parents = await Promise.all(Array.from({ length: 10 }, createParentWithPhone));
    const ids = parents.map(({ id }) => id).sort();

    await killDuringBriefs(parents, await takeLock());
    await database.runJob('send-briefs');
    await database.runJob('send-briefs');

    const sent = await database.query(
      `select member_id as id from notices
       where key like 'brief:%' and sent_at is not null and member_id = any($1) order by id`,
      ids,
    );
    expect(sent.map(({ id }) => id)).toEqual(ids);
  });

  test('leaves the other server to nudge the phone', async () => {
    const parent = await createParentWithPhone();
    const lock = await database.lockTable('push_devices', 'access exclusive');
    const sockets = {
      first: await openSocket(first, parent),
      second: await openSocket(second, parent),
    };

    const survivor = await killDuringBriefs([parent], lock);
    await database.runJob('send-briefs');

    const frameAfterTheEvents = await until(() => sockets[survivor.name].heard[1]);
    expect(frameAfterTheEvents).toBe('household.changed');
  });
});
