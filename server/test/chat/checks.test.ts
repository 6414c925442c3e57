import { expect, test } from 'vitest';

import { findingWith } from '../../src/reading/letter-model';
import { addEvent, SWIMMING } from '../calendar/steps';
import { controls, createFamily } from '../support/server';
import { familyChat, privateChat, scriptReply } from './steps';

const NO_ANSWER = { text: 'Your family’s data has no answer to that.', citations: [] };
const FOOTBALL = findingWith({
  quote: 'football on 9 January',
  title: 'Football',
  date: '2027-01-09',
});

function reminderQuoting(quote, known = {}) {
  return {
    kind: 'proposal',
    reminders: [{ quote, text: 'Call', date: null, time: null, ...known }],
  };
}

async function askScripted(person, text, reply) {
  scriptReply(controls, reply);
  return familyChat(controls, person).ask(text);
}

test('an answer cites the occurrence that it used', async () => {
  const { parent, child } = await createFamily();
  const { id } = await addEvent(parent, { ...SWIMMING, childIds: [child.id] });

  const { answer } = await familyChat(controls, parent).ask('When is swimming?');

  expect(answer.citations).toEqual([
    { kind: 'event', id, label: 'Swimming', day: '2027-01-12', memberId: child.id },
  ]);
});

test.each([
  ['a record that the model was not given', ['member-1', 'event-99']],
  ['nothing', []],
])('an answer that cites %s is replaced', async (_name, refs) => {
  const { parent } = await createFamily();

  const { answer } = await askScripted(parent, 'Who?', { kind: 'answer', text: 'Dr Hale', refs });

  expect(answer).toEqual(NO_ANSWER);
});

test("a Russian household's missing answer is in Russian", async () => {
  const { parent } = await createFamily({ language: 'ru' });

  const { answer } = await askScripted(parent, 'Who is the dentist?', { kind: 'noAnswer' });

  expect(answer.text).toBe('В данных семьи нет ответа на этот вопрос.');
});

test('a model cannot call a day free whose events it was not given', async () => {
  const { parent } = await createFamily();
  const freeDays = { from: '2027-03-28', to: '2027-03-28' };

  const { answer } = await askScripted(parent, 'Free at Easter?', { kind: 'nothingOn', freeDays });

  expect(answer).toEqual(NO_ANSWER);
});

test("a card holds the message's own spelling of its phrase", async () => {
  const { parent } = await createFamily();

  const { cards } = await askScripted(parent, 'Pls CALL  Gran', reminderQuoting('call gran'));

  expect(cards).toMatchObject([{ sourcePhrase: 'CALL  Gran', status: 'pending' }]);
});

test.each([
  ['reminder', reminderQuoting('call Gran')],
  ['note', { kind: 'proposal', notes: [{ quote: 'Leo likes pears', text: 'Leo likes pears' }] }],
  ['finding', { kind: 'proposal', findings: [FOOTBALL] }],
])('a %s whose quote is not in the message makes no card', async (_name, reply) => {
  const { parent } = await createFamily();

  const { cards } = await askScripted(parent, 'Good morning', reply);

  expect(cards).toEqual([]);
});

test('a reminder on another day than its phrase says is flagged', async () => {
  const { parent } = await createFamily();
  const reply = reminderQuoting('Call on 14 May', { date: '2027-05-15' });

  const { cards } = await askScripted(parent, 'Call on 14 May', reply);

  expect(cards[0].remarks.flags).toEqual([{ kind: 'dateDisagrees', foundDate: '2027-05-14' }]);
});

test('a reminder is not saved until its card is approved', async () => {
  const { parent } = await createFamily();

  await askScripted(parent, 'Call', reminderQuoting('Call'));

  expect((await parent.snapshot()).reminders).toEqual([]);
});

test("a parent's approval makes a nanny's card a shared reminder", async () => {
  const { parent, nanny } = await createFamily();
  const [card] = (await askScripted(nanny, 'Call', reminderQuoting('Call'))).cards;

  await parent.post(`/proposals/${card.id}/approval`, card.change);

  expect((await nanny.snapshot()).reminders).toMatchObject([{ text: 'Call', time: '10:00' }]);
});

test("a child is told of a parent's card without seeing it", async () => {
  const { parent, child } = await createFamily();

  await askScripted(parent, 'Call', reminderQuoting('Call'));

  expect(await familyChat(controls, child).list()).toMatchObject([
    { cards: [], answer: { text: 'I have pencilled that in for a parent to decide.' } },
  ]);
});

test('a remembered fact is filed under the child that it names', async () => {
  const { parent, sibling } = await createFamily();

  const { cards } = await familyChat(controls, parent).ask('Remember that Leo is allergic to nuts');

  const note = { text: 'Leo is allergic to nuts', childId: sibling.id, remembered: true };
  expect(cards[0].change).toEqual({ kind: 'addNote', note });
});

test('an event asked for twice is flagged the second time', async () => {
  const { parent } = await createFamily();
  const reply = { kind: 'proposal', findings: [FOOTBALL] };
  await askScripted(parent, 'Add football on 9 January', reply);

  const { cards } = await askScripted(parent, 'Add football on 9 January', reply);

  expect(cards[0].remarks.flags).toEqual([{ kind: 'alreadyPending' }]);
});

test('a private chat proposes nothing but reminders', async () => {
  const { parent } = await createFamily();
  const notes = [{ quote: 'football', text: 'Football' }];
  scriptReply(controls, { ...reminderQuoting('football'), findings: [FOOTBALL], notes });

  const { cards } = await privateChat(controls, parent).ask('Add football on 9 January');

  expect(cards).toMatchObject([{ isPrivate: true, change: { kind: 'addReminder' } }]);
});
