import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { addEvent, someEvent } from '../calendar/steps';
import { sendLetter } from '../inbox/steps';
import { controls, createFamily } from '../support/server';
import { approve, eventsOf, propose, proposeEvent, reject } from './steps';

const EVENT = { kind: 'addEvent', event: someEvent() };
const REMINDER = {
  kind: 'addReminder',
  reminder: { text: 'Buy goggles', date: '2027-01-09', time: '10:00' },
};
const NOTE = { kind: 'addNote', note: { text: 'No nuts', childId: null, remembered: true } };

function tryProposing(person, change, id = randomUUID()) {
  return person.request('PUT', `/proposals/${id}`, change);
}

async function letterWithMention(parent, text) {
  controls.scriptModel('findInLetter', { answer: { title: 'News', kind: 'letter', findings: [] } });
  const { id, content } = await sendLetter(controls, parent, text);
  const [{ date, phraseStart }] = content.mentions;
  return { itemId: id, date, phraseStart };
}

test.each(['nanny', 'child'])("a %s's event becomes a card that names them", async (role) => {
  const family = await createFamily();

  await propose(family[role], EVENT);

  expect((await family.parent.snapshot()).proposals).toMatchObject([
    { status: 'pending', createdBy: 'member', authorId: family[role].id },
  ]);
});

test('a proposed event stays out of the calendar', async () => {
  const { parent, nanny } = await createFamily();

  await propose(nanny, EVENT);

  expect(await eventsOf(parent)).toEqual([]);
});

test('a replayed proposal makes no second card', async () => {
  const { parent, nanny } = await createFamily();
  const card = await propose(nanny, EVENT);

  await propose(nanny, EVENT, card.id);

  expect((await parent.snapshot()).proposals).toHaveLength(1);
});

test("another household's card is not revealed by proposing under its id", async () => {
  const card = await propose((await createFamily()).nanny, EVENT);
  const { nanny } = await createFamily();

  expect((await tryProposing(nanny, EVENT, card.id)).body).toEqual({
    code: 'notFound',
    details: {},
  });
});

test('a card cannot take the id of a note that its approval would overwrite', async () => {
  const { parent, nanny } = await createFamily();
  const id = randomUUID();
  await parent.put(`/notes/${id}`, NOTE.note);

  expect((await tryProposing(nanny, NOTE, id)).status).toBe(404);
});

test('a child cannot propose a note', async () => {
  const { child } = await createFamily();

  expect((await tryProposing(child, NOTE)).body.code).toBe('notAllowed');
});

test('a nanny cannot propose a cancellation by hand', async () => {
  const { parent, nanny } = await createFamily();
  const { id: eventId, date } = await addEvent(parent);
  const change = { kind: 'cancelEvent', eventId, before: someEvent(), dates: [date] };

  expect((await tryProposing(nanny, change)).body.code).toBe('invalidInput');
});

test("an event cannot be proposed for another household's child", async () => {
  const { nanny } = await createFamily();
  const event = someEvent({ childIds: [(await createFamily()).child.id] });

  expect((await tryProposing(nanny, { ...EVENT, event })).body.code).toBe('unknownMember');
});

test('an approved reminder is shared with the family', async () => {
  const { parent, child, nanny } = await createFamily();

  await approve(parent, await propose(child, REMINDER));

  expect((await nanny.snapshot()).reminders).toMatchObject([{ text: 'Buy goggles', done: false }]);
});

test('an approved note keeps the nanny as its author', async () => {
  const { parent, nanny } = await createFamily();

  await approve(parent, await propose(nanny, NOTE));

  expect(await parent.get('/notes')).toMatchObject([{ text: 'No nuts', authorId: nanny.id }]);
});

test('a nanny sees what became of her own cards only', async () => {
  const { parent, nanny, child } = await createFamily();
  await reject(parent, await proposeEvent(nanny, { title: 'Zoo' }));
  await approve(parent, await proposeEvent(child, { title: 'Sleepover' }));

  expect(await nanny.get('/proposals/decided')).toMatchObject([
    { status: 'rejected', decidedBy: parent.id, change: { event: { title: 'Zoo' } } },
  ]);
});

test('a decision leaves the list of recent ones after two weeks', async () => {
  const { parent, nanny } = await createFamily();
  await reject(parent, await proposeEvent(nanny));

  controls.setClock('2027-01-21T09:01:00Z');

  expect(await nanny.get('/proposals/decided')).toEqual([]);
});

test.each([
  ['The book fair is on 11 June.', 'The book fair'],
  ['11 June: teddy bear picnic', 'Teddy bear picnic'],
  ['11 июня — книжная ярмарка.', 'Книжная ярмарка'],
])('the mention "%s" becomes the card "%s"', async (text, title) => {
  const { parent } = await createFamily();

  const card = await parent.post('/proposals/from-mention', await letterWithMention(parent, text));

  expect(card).toMatchObject({
    status: 'pending',
    change: { event: { title, date: '2027-06-11' } },
  });
});

test('two taps on one mention make one card', async () => {
  const { parent, otherParent } = await createFamily();
  const mention = await letterWithMention(parent, 'The book fair is on 11 June.');

  await Promise.all(
    [parent, otherParent].map((each) => each.post('/proposals/from-mention', mention)),
  );

  expect((await parent.snapshot()).proposals).toHaveLength(1);
});

test('a date that the letter does not mention gets no card', async () => {
  const { parent } = await createFamily();
  const mention = await letterWithMention(parent, 'The book fair is on 11 June.');

  const response = await parent.request('POST', '/proposals/from-mention', {
    ...mention,
    date: '2027-06-12',
  });

  expect(response.status).toBe(404);
});
