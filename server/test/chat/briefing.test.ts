import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { addEvent, SWIMMING } from '../calendar/steps';
import { controls, createFamily } from '../support/server';
import { addPrivateReminder, addSharedReminder, familyChat, privateChat } from './steps';

const EVERY_DAY = 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR,SA,SU';

async function inputFor(chat, text = 'Hello') {
  await chat.ask(text);
  return controls.modelCalls().at(-1).input;
}

async function textSentFor(chat) {
  return JSON.stringify(await inputFor(chat));
}

function saveNote({ parent, child }, remembered, id = randomUUID()) {
  return parent.put(`/notes/${id}`, { text: 'Afraid of zebras', childId: child.id, remembered });
}

function addPassport({ parent, child }) {
  const fields = { type: 'passport', title: '', number: 'ZEBRA123', country: 'Zebraland' };
  const passport = { ...fields, memberId: child.id, expiresOn: '2031-04-05' };
  return parent.unlocked.put(`/documents/${randomUUID()}`, passport);
}

function addTrip({ parent }) {
  const days = { startDate: '2027-04-02', endDate: '2027-04-09' };
  const trip = { ...days, destination: 'Zebra Bay', travellerIds: [parent.id] };
  return parent.put(`/trips/${randomUUID()}`, trip);
}

test.each([
  ["the asker's private message", ({ parent }) => privateChat(controls, parent).ask('Zebra')],
  ["a child's private message", ({ child }) => privateChat(controls, child).ask('Zebra')],
  ["the asker's private reminder", ({ parent }) => addPrivateReminder(parent, { text: 'Zebra' })],
  ["a child's private reminder", ({ child }) => addPrivateReminder(child, { text: 'Zebra' })],
  ['a document', addPassport],
  ['a trip', addTrip],
  ['an unshared note', (family) => saveNote(family, false)],
])("the family chat's model is not sent %s", async (_name, add) => {
  const family = await createFamily();
  await add(family);

  const sent = await textSentFor(familyChat(controls, family.parent));

  expect(sent).not.toMatch(/zebra|passport|2031/i);
});

test('the model is not sent the message of someone who has withdrawn consent', async () => {
  const { parent, nanny } = await createFamily();
  await familyChat(controls, nanny).ask('Zebra');

  await nanny.put('/consent', { agreed: false });

  expect(await textSentFor(familyChat(controls, parent))).not.toContain('Zebra');
});

test('the model is sent the recent message of someone who consents', async () => {
  const { parent, nanny } = await createFamily();
  await familyChat(controls, nanny).ask('Zebra');

  const { history } = await inputFor(familyChat(controls, parent));

  expect(history).toMatchObject([{ author: 'Anna', text: 'Zebra' }]);
});

test('an old answer does not carry a note that is no longer shared', async () => {
  const family = await createFamily();
  const chat = familyChat(controls, family.parent);
  const id = randomUUID();
  await saveNote(family, true, id);
  await chat.ask('What is Masha afraid of?');

  await saveNote(family, false, id);

  expect((await inputFor(chat)).history).toMatchObject([{ answer: null }]);
});

test("a parent's private chat sees no more of a document than its type, owner and expiry", async () => {
  const family = await createFamily();
  await addPassport(family);

  const { documents } = await inputFor(privateChat(controls, family.parent));

  expect(documents).toEqual([
    { ref: expect.any(String), type: 'passport', owner: 'Masha', expiresOn: '2031-04-05' },
  ]);
});

test.each([
  ['parent', { notes: 1, trips: 1, documents: 1, reminders: 1 }],
  ['nanny', { notes: 1, trips: 0, documents: 0, reminders: 1 }],
  ['child', { notes: 0, trips: 0, documents: 0, reminders: 2 }],
  ['driver', { notes: 0, trips: 0, documents: 0, reminders: 0 }],
])("a %s's private chat sees what their role reads", async (part, counts) => {
  const family = await createFamily();
  await Promise.all([saveNote(family, false), addTrip(family), addPassport(family)]);
  await Promise.all([addSharedReminder(family.parent), addPrivateReminder(family.child)]);

  const input = await inputFor(privateChat(controls, family[part]));

  const seen = Object.keys(counts).map((kind) => [kind, input[kind].length]);
  expect(Object.fromEntries(seen)).toEqual(counts);
});

test('a series reaches the model expanded, with its weekdays named', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, SWIMMING);

  const { events } = await inputFor(familyChat(controls, parent));

  expect(events[0].occurrences).toMatchObject([
    { date: '2027-01-12', weekday: 'Tuesday' },
    { date: '2027-01-19', weekday: 'Tuesday' },
  ]);
});

/** Ten clubs every day for ever, and fifty single events in February. */
async function createBusyFamily() {
  const family = await createFamily();
  for (let count = 0; count < 60; count += 1) {
    const known = count < 10 ? { rrule: EVERY_DAY } : { date: '2027-02-10' };
    await addEvent(family.parent, { title: 'Practice', ...known });
  }
  await addEvent(family.parent, { title: 'Harvest fair', date: '2027-10-14' });
  return family;
}

test('a busy calendar gives the model a bounded number of occurrences', async () => {
  const { parent } = await createBusyFamily();

  const { events } = await inputFor(familyChat(controls, parent), 'What practice is on in March?');

  expect(events.flatMap((event) => event.occurrences).length).toBeLessThanOrEqual(220);
});

test.each(['What is on 14 October?', 'When is the harvest fair?'])(
  '%j is answered from a busy calendar, months ahead',
  async (question) => {
    const { parent } = await createBusyFamily();

    const { answer } = await familyChat(controls, parent).ask(question);

    expect(answer.citations.map(({ label, day }) => `${label} ${day}`)).toContain(
      'Harvest fair 2027-10-14',
    );
  },
);
