import { expect, test } from 'vitest';

import { pdfOf } from '../inbox/samples';
import { approveCard, postFiles, postLetter } from '../inbox/steps';
import { eventsOf } from '../proposals/steps';
import { createParent, openSocket } from './support/family';
import { cardsOf, LETTER, TRIP_DAY } from './support/letters';
import { runToEnd } from './support/processes';
import { useServers } from './support/servers';
import { until } from './support/waiting';

const { first, second, settings } = await useServers({ TRIAL_DAYS: '1' });

test.each([
  ['text', (parent) => postLetter(parent, LETTER)],
  ['a PDF', async (parent) => (await postFiles(parent, [await pdfOf(LETTER)])).body],
])('a letter sent as %s becomes an event', async (_, send) => {
  const parent = await createParent(first);
  const [card] = await cardsOf(parent, await send(parent));

  await approveCard(parent.on(second), card);

  expect(await eventsOf(parent)).toMatchObject([
    { title: 'Museum trip', date: TRIP_DAY, startTime: '09:00', sourcePhrase: LETTER },
  ]);
});

test('a phone on one server hears of a letter sent to the other', async () => {
  const parent = await createParent(first);
  const { heard } = await openSocket(second, parent);

  await postLetter(parent, LETTER);

  expect(await until(() => heard[0])).toBe('item.status');
});

test("the logs hold none of a family's words", async () => {
  const parent = await createParent(first);
  const [card] = await cardsOf(parent, await postLetter(parent, LETTER));

  await approveCard(parent, card);

  expect(JSON.stringify([first.log(), second.log()])).not.toMatch(/museum|Parkers/i);
});

test("the operator's command extends a subscription", async () => {
  const parent = await createParent(first);
  const { household } = await parent.snapshot();

  runToEnd('admin.js', settings, 'extend', household.id, '10');

  const { subscriptionExpiresAt } = (await parent.snapshot()).household;
  expect((Date.parse(subscriptionExpiresAt) - Date.now()) / 86_400_000).toBeCloseTo(11, 0);
});

test.each(['DATABASE_URL', 'SEALING_KEYS', 'AI_BASE_URL', 'AI_MODEL'])(
  'a missing %s stops the server by name',
  (name) => {
    const outcome = runToEnd('main.js', { ...settings, [name]: undefined });

    expect(outcome).toMatchObject({ status: 1, stderr: expect.stringMatching(`^${name} is not`) });
  },
);

test('a database that does not exist stops the server by name', () => {
  const outcome = runToEnd('main.js', { ...settings, DATABASE_URL: `${settings.DATABASE_URL}_no` });

  expect(outcome).toMatchObject({ status: 1, stderr: expect.stringMatching('^DATABASE_URL is') });
});

test('a port that is taken stops the server by name', () => {
  const outcome = runToEnd('main.js', { ...settings, PORT: new URL(first.url()).port });

  expect(outcome).toMatchObject({ status: 1, stderr: expect.stringMatching('^HOST or PORT is') });
});
