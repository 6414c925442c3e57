import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { deletionOf, editOf, someEvent } from '../calendar/steps';
import { GOGGLES } from '../chat/steps';
import { DENTIST } from '../family/steps';
import { createParent, inviteNanny, join } from './support/family';
import { TRIP_DAY } from './support/letters';
import { SEED } from './support/seed';
import { useServers } from './support/servers';

const { first, second, otherThan } = await useServers();

/** Of 14 writes each. */
const ROUNDS = Array.from({ length: 72 }, (_, round) => round);

/** How a write gets through. In each, the phone moves on only when it has seen an answer. */
const JOURNEYS = [
  function answeredAtOnce(sendTo, server) {
    return sendTo(server);
  },
  async function answerLost(sendTo, server) {
    await sendTo(server);
    await sendTo(otherThan(server));
  },
  function doubledOnTheWay(sendTo) {
    return Promise.all([sendTo(first), sendTo(second)]);
  },
];

/** Every kind of write that an outbox holds, as `[person, method, path, body]`. */
function writesOf(round, { parent, nanny }) {
  const newId = (records) => `/${records}/${randomUUID()}`;
  const event = (title) => someEvent({ title: `${title} ${round}`, date: TRIP_DAY });
  const card = (title) => ({ kind: 'addEvent', event: event(title) });
  const reminder = (text) => ({ ...GOGGLES, text: `${text} ${round}`, date: TRIP_DAY });
  const contact = (name) => ({ ...DENTIST, name: `${name} ${round}` });

  const [edited, deleted] = [newId('events'), newId('events')];
  const [approved, rejected] = [newId('proposals'), newId('proposals')];
  const [deletedReminder, deletedContact] = [newId('reminders'), newId('contacts')];
  return [
    [parent, 'put', edited, event('Added')],
    [parent, 'post', `${edited}/edit`, editOf(event('Added'), event('Edited'))],
    [parent, 'put', deleted, event('Deleted')],
    [parent, 'post', `${deleted}/deletion`, deletionOf(event('Deleted'))],
    [nanny, 'put', approved, card('Approved')],
    [parent, 'post', `${approved}/approval`, { ...card('Approved'), addAnyway: true }],
    [nanny, 'put', rejected, card('Rejected')],
    [parent, 'post', `${rejected}/rejection`],
    [parent, 'put', newId('reminders'), reminder('Reminder')],
    [parent, 'put', deletedReminder, reminder('Deleted')],
    [parent, 'delete', deletedReminder],
    [parent, 'put', newId('contacts'), contact('Contact')],
    [parent, 'put', deletedContact, contact('Deleted')],
    [parent, 'delete', deletedContact],
  ];
}

test('over 1,000 writes, replayed or doubled, each take effect once', async () => {
  const parent = await createParent(first);
  const nanny = await join(first, await inviteNanny(parent));
  const writes = ROUNDS.flatMap((round) => writesOf(round, { parent, nanny }));
  const anyFate = fc.tuple(fc.constantFrom(...JOURNEYS), fc.constantFrom(first, second));
  const fates = fc.sample(anyFate, { numRuns: writes.length, seed: SEED });

  for (const [index, [person, method, path, body]] of writes.entries()) {
    const [journey, server] = fates[index];
    await journey((to) => person.on(to)[method](path, body), server);
  }

  const { events, reminders, contacts, proposals } = await parent.snapshot();
  const stored = [
    ...events.map(({ title, version }) => `${title}, version ${version}`),
    ...reminders.map(({ text }) => text),
    ...contacts.map(({ name }) => name),
    ...proposals.map(({ change }) => `${change.event.title}, still waiting`),
  ];
  const expected = ROUNDS.flatMap((round) => [
    `Edited ${round}, version 2`,
    `Approved ${round}, version 1`,
    `Reminder ${round}`,
    `Contact ${round}`,
  ]);
  expect(stored.sort()).toEqual(expected.sort());
});
