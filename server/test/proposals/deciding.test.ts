import { expect, test } from 'vitest';

import { someEvent } from '../calendar/steps';
import { createFamily } from '../support/server';
import { assistantCard } from './assistant-cards';
import {
  approve,
  eventsOf,
  proposeEvent,
  reject,
  REMINDER,
  snapshotTagOf,
  statusOf,
} from './steps';

test('an approved card becomes an event with its source phrase', async () => {
  const family = await createFamily();
  const card = await assistantCard(family, { kind: 'addEvent', event: someEvent() });

  await approve(family.parent, card);

  expect(await eventsOf(family.child)).toMatchObject([
    { id: card.id, title: 'Museum trip', sourcePhrase: 'As the letter says' },
  ]);
});

test('the event takes the fields as they were edited', async () => {
  const { parent, nanny } = await createFamily();
  const edited = { kind: 'addEvent', event: someEvent({ startTime: '10:30' }) };

  await approve(parent, await proposeEvent(nanny), edited);

  expect(await eventsOf(parent)).toMatchObject([{ startTime: '10:30' }]);
});

test('a card cannot be approved as another kind', async () => {
  const { parent, nanny } = await createFamily();

  const response = await approve(parent, await proposeEvent(nanny), REMINDER);

  expect(response.body.code).toBe('invalidInput');
});

test('a card that is for nobody stays pending when approved', async () => {
  const family = await createFamily();
  const card = await assistantCard(family, {
    kind: 'addEvent',
    event: someEvent({ childIds: [] }),
  });

  const response = await approve(family.parent, card);

  expect(response.body.code).toBe('needsAudience');
  expect(await statusOf(family.parent, card)).toBe('pending');
});

test('a rejected card leaves no event', async () => {
  const { parent, nanny } = await createFamily();

  await reject(parent, await proposeEvent(nanny));

  expect(await parent.snapshot()).toMatchObject({ events: [], proposals: [] });
});

test.each([
  ['nanny', 403],
  ['child', 404],
  ['driver', 404],
])("a %s who approves the nanny's card gets %i", async (role, status) => {
  const family = await createFamily();

  expect((await approve(family[role], await proposeEvent(family.nanny))).status).toBe(status);
});

test('a nanny cannot reject her own card', async () => {
  const { nanny } = await createFamily();

  expect((await reject(nanny, await proposeEvent(nanny))).status).toBe(403);
});

test.each([
  ['approval', approve],
  ['rejection', reject],
])('a late %s is told who decided first', async (_name, decide) => {
  const { parent, otherParent, nanny } = await createFamily();
  const card = await proposeEvent(nanny);
  await approve(otherParent, card);

  const response = await decide(parent, card);

  expect(response.body).toEqual({ code: 'alreadyDecided', details: { name: 'Tom' } });
});

test('a replayed approval changes nothing', async () => {
  const { parent, nanny } = await createFamily();
  const card = await proposeEvent(nanny);
  await approve(parent, card);
  const tag = await snapshotTagOf(parent);

  const response = await approve(parent, card);

  expect(response.status).toBe(200);
  expect(await snapshotTagOf(parent)).toBe(tag);
});

test('a second approval with other edits is not taken for a replay', async () => {
  const { parent, nanny } = await createFamily();
  const card = await proposeEvent(nanny);
  await approve(parent, card);
  const edited = { kind: 'addEvent', event: someEvent({ startTime: '10:30' }) };

  expect((await approve(parent, card, edited)).body.code).toBe('alreadyDecided');
});

test('a parent cannot approve a card that they have rejected', async () => {
  const { parent, nanny } = await createFamily();
  const card = await proposeEvent(nanny);
  await reject(parent, card);

  expect((await approve(parent, card)).body.code).toBe('alreadyDecided');
});

test('two parents approving at once make one event', async () => {
  const { parent, otherParent, nanny } = await createFamily();
  const card = await proposeEvent(nanny);

  const responses = await Promise.all([approve(parent, card), approve(otherParent, card)]);

  expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['alreadyDecided']);
  expect(await eventsOf(parent)).toHaveLength(1);
});
