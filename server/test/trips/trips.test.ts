import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { familyChat } from '../chat/steps';
import { remove } from '../family/steps';
import { tablesNaming } from '../family/stored';
import { sendLetter } from '../inbox/steps';
import { controls, createFamily } from '../support/server';
import { BOOKING, checklistOf, planTrip } from './steps';

const FOR_EVERYONE = ['Passport', 'Check whether a visa is needed', 'Travel insurance'];
const FOR_A_LONE_CHILD = [...FOR_EVERYONE, 'Parental consent letter', 'Birth certificate'];

async function wordsOf(parent, tripId, traveller) {
  return (await checklistOf(parent, tripId, traveller)).map(({ text }) => text);
}

test('an approved trip from the chat has a checklist for each of the four', async () => {
  const { parent, otherParent, child, sibling } = await createFamily();
  await familyChat(controls, parent).ask('We fly to Portugal 24 July to 7 August, all four of us');
  const card = (await parent.snapshot()).proposals.find(({ change }) => change.kind === 'addTrip');

  await parent.post(`/proposals/${card.id}/approval`, card.change);

  for (const traveller of [parent, otherParent, child, sibling]) {
    expect(await wordsOf(parent, card.id, traveller)).toEqual(FOR_EVERYONE);
  }
});

test('a booking gives a trip card beside a card for each leg', async () => {
  const { parent } = await createFamily();

  const { content } = await sendLetter(controls, parent, BOOKING);

  const kinds = content.proposals.map(({ change }) => change.kind);
  expect(kinds.sort()).toEqual(['addEvent', 'addEvent', 'addTrip']);
});

test.each([
  ['with one parent', ['parent'], '2027-07-24', FOR_A_LONE_CHILD],
  ['with a parent and the nanny', ['parent', 'nanny'], '2027-07-24', FOR_A_LONE_CHILD],
  ['with both parents', ['parent', 'otherParent'], '2027-07-24', FOR_EVERYONE],
  ['alone the day before turning 18', [], '2034-06-01', FOR_A_LONE_CHILD],
  ['alone at 18', [], '2034-06-02', FOR_EVERYONE],
])('the checklist fits a child who leaves %s', async (_how, adults, startDate, words) => {
  const family = await createFamily();
  const party = [family.sibling, ...adults.map((part) => family[part])];

  const id = await planTrip(family.parent, party, { startDate, endDate: '2034-07-01' });

  expect(await wordsOf(family.parent, id, family.sibling)).toEqual(words);
});

test("a checklist is in the household's language", async () => {
  const { parent, child } = await createFamily({ cast: 'ru' });

  const id = await planTrip(parent, [child]);

  expect(await wordsOf(parent, id, child)).toEqual([
    'Загранпаспорт',
    'Узнать, нужна ли виза',
    'Страховка на время поездки',
    'Согласие родителей на выезд',
    'Свидетельство о рождении',
  ]);
});

test("a child's checklist grows when a parent drops out", async () => {
  const { parent, otherParent, child } = await createFamily();
  const id = await planTrip(parent, [parent, otherParent, child]);

  await planTrip(parent, [parent, child], { id });

  expect(await wordsOf(parent, id, child)).toEqual(FOR_A_LONE_CHILD);
});

test('a member who is removed from the household leaves the trip', async () => {
  const { parent, nanny } = await createFamily();
  await planTrip(parent, [parent, nanny]);

  await remove(parent, nanny);

  expect(await parent.get('/trips')).toMatchObject([{ travellerIds: [parent.id] }]);
});

test('a traveller named twice gets one checklist', async () => {
  const { parent } = await createFamily();

  const id = await planTrip(parent, [parent, parent]);

  expect(await wordsOf(parent, id, parent)).toEqual(FOR_EVERYONE);
});

test('what a parent did to a checklist outlives a change of dates', async () => {
  const { parent } = await createFamily();
  const id = await planTrip(parent, [parent]);
  const [passport, visa] = await checklistOf(parent, id, parent);
  await parent.delete(`/checklist-items/${passport.id}`);
  await parent.put(`/checklist-items/${visa.id}`, { done: true });
  await parent.post(`/trips/${id}/items`, { id: randomUUID(), memberId: parent.id, text: 'Hat' });

  await planTrip(parent, [parent], { id, endDate: '2027-08-14' });

  expect(await checklistOf(parent, id, parent)).toMatchObject([
    { text: 'Check whether a visa is needed', done: true },
    { text: 'Travel insurance', done: false },
    { text: 'Hat', done: false },
  ]);
});

test('a new destination reopens the visa check', async () => {
  const { parent } = await createFamily();
  const id = await planTrip(parent, [parent]);
  const [, visa] = await checklistOf(parent, id, parent);
  await parent.put(`/checklist-items/${visa.id}`, { done: true });

  await planTrip(parent, [parent], { id, destination: 'India' });

  expect((await checklistOf(parent, id, parent))[1].done).toBe(false);
});

test("an edit made before the other parent's was saved is refused", async () => {
  const { parent, otherParent, child } = await createFamily();
  const id = await planTrip(parent, [parent]);
  await planTrip(otherParent, [parent, child], { id, version: 1 });

  const saving = planTrip(parent, [parent], { id, version: 1, endDate: '2027-08-14' });

  await expect(saving).rejects.toThrow('changedMeanwhile');
});

test('an edit whose answer was lost can be sent again', async () => {
  const { parent, child } = await createFamily();
  const id = await planTrip(parent, [child]);
  await planTrip(parent, [child, parent], { id, version: 1 });

  await expect(planTrip(parent, [child, parent], { id, version: 1 })).resolves.toBe(id);
});

test('an item sent twice is added once', async () => {
  const { parent } = await createFamily();
  const id = await planTrip(parent, [parent]);
  const item = { id: randomUUID(), memberId: parent.id, text: 'Hat' };
  await parent.post(`/trips/${id}/items`, item);

  await parent.post(`/trips/${id}/items`, item);

  expect(await wordsOf(parent, id, parent)).toEqual([...FOR_EVERYONE, 'Hat']);
});

test('an item for someone who is not going is refused', async () => {
  const { parent, child } = await createFamily();
  const id = await planTrip(parent, [parent]);
  const item = { id: randomUUID(), memberId: child.id, text: 'Hat' };

  await expect(parent.post(`/trips/${id}/items`, item)).rejects.toThrow('unknownMember');
});

test.each([
  [{ endDate: '2027-07-23' }, 'invalidInput'],
  [{ destination: '  ' }, 'invalidInput'],
  [{ travellerIds: [] }, 'needsAudience'],
  [{ travellerIds: ['0b7f1f0e-6f0c-4c57-9d53-3f6f3a1c2b4d'] }, 'unknownMember'],
])('a trip with %j is refused with %s', async (known, code) => {
  const { parent } = await createFamily();

  await expect(planTrip(parent, [parent], known)).rejects.toThrow(code);
});

test('a deleted trip leaves nothing behind', async () => {
  const { parent, householdId } = await createFamily();
  const id = await planTrip(parent, [parent]);

  await parent.delete(`/trips/${id}`);

  const tables = await tablesNaming(householdId);
  expect(tables.filter((name) => /trips|travellers|checklist/.test(name))).toEqual([]);
});

test.each([
  ['read', (other, id) => other.get(`/trips/${id}`)],
  ['overwritten', (other, id) => planTrip(other, [other], { id })],
  ['ticked', (other, _id, itemId) => other.put(`/checklist-items/${itemId}`, { done: true })],
])("another household's trip cannot be %s", async (_verb, attempt) => {
  const [{ parent }, theirs] = [await createFamily(), await createFamily()];
  const id = await planTrip(parent, [parent]);
  const [item] = await checklistOf(parent, id, parent);

  await expect(attempt(theirs.parent, id, item.id)).rejects.toThrow('notFound');
});
