import { expect, test } from 'vitest';

import { controls, createFamily } from '../support/server';
import { fileDocument } from '../vault/steps';
import { checklistOf, planTrip } from './steps';

/** A parent who comes back from a trip on 7 August 2027. */
async function createTraveller() {
  const family = await createFamily();
  const { parent } = family;
  const tripId = await planTrip(parent, [parent]);
  const itemAt = (index) => async () => (await checklistOf(parent, tripId, parent))[index];
  const link = (item, documentId) => parent.put(`/checklist-items/${item.id}`, { documentId });
  return { ...family, tripId, link, passport: itemAt(0), visa: itemAt(1), insurance: itemAt(2) };
}

test('a traveller with no passport in the vault is warned', async () => {
  const { parent, child, passport } = await createTraveller();

  await fileDocument(parent, child, { expiresOn: '2035-01-01' });

  expect((await passport()).warning).toBe('noPassport');
});

test('a nanny, for whom no document is filed, is not warned', async () => {
  const { parent, nanny } = await createFamily();

  await planTrip(parent, [nanny]);

  expect(await parent.get('/trips')).toMatchObject([{ warningCount: 0 }]);
});

test.each([
  ['2026-12-31', 'expiresBeforeReturn'],
  ['2027-08-06', 'expiresBeforeReturn'],
  ['2027-08-07', 'expiresWithinSixMonths'],
  ['2028-02-07', 'expiresWithinSixMonths'],
  ['2028-02-08', null],
])('a passport valid until %s gets the warning %s', async (expiresOn, warning) => {
  const { parent, passport } = await createTraveller();

  const id = await fileDocument(parent, parent, { expiresOn });

  expect(await passport()).toMatchObject({ document: { id }, warning });
});

test.each([
  ['2027-08-06', 'expiresBeforeReturn'],
  ['2027-08-07', null],
])('a policy valid until %s gets the warning %s', async (expiresOn, warning) => {
  const { parent, insurance } = await createTraveller();

  await fileDocument(parent, parent, { type: 'insurance', expiresOn });

  expect((await insurance()).warning).toBe(warning);
});

test('a renewal clears the warning', async () => {
  const { parent, passport } = await createTraveller();
  const id = await fileDocument(parent, parent, { expiresOn: '2027-04-05' });

  await fileDocument(parent, parent, { id, expiresOn: '2037-04-05' });

  expect((await passport()).warning).toBeNull();
});

test('a later return raises a warning', async () => {
  const { parent, tripId, passport } = await createTraveller();
  await fileDocument(parent, parent, { expiresOn: '2028-02-20' });

  await planTrip(parent, [parent], { id: tripId, endDate: '2027-08-28' });

  expect((await passport()).warning).toBe('expiresWithinSixMonths');
});

test('of two passports the longer one leads, with the other beside it', async () => {
  const { parent, passport } = await createTraveller();

  const longer = await fileDocument(parent, parent, { expiresOn: '2035-01-01' });
  const shorter = await fileDocument(parent, parent, { expiresOn: '2027-10-01' });

  expect(await passport()).toMatchObject({
    document: { id: longer },
    warning: null,
    otherDocuments: [{ id: shorter, warning: 'expiresWithinSixMonths' }],
  });
});

test('a long health policy does not hide a travel policy that runs out', async () => {
  const { parent, insurance } = await createTraveller();

  await fileDocument(parent, parent, { type: 'insurance', expiresOn: '2035-01-01' });
  await fileDocument(parent, parent, { type: 'insurance', expiresOn: '2027-08-01' });

  expect((await insurance()).otherDocuments).toMatchObject([{ warning: 'expiresBeforeReturn' }]);
});

test('the passport that a parent links is the only one checked', async () => {
  const { parent, passport, link } = await createTraveller();
  await fileDocument(parent, parent, { expiresOn: '2035-01-01' });
  const shorter = await fileDocument(parent, parent, { expiresOn: '2027-10-01' });

  await link(await passport(), shorter);

  expect(await passport()).toMatchObject({ warning: 'expiresWithinSixMonths', otherDocuments: [] });
});

test('an expired passport kept beside its successor is not mentioned', async () => {
  const { parent, passport } = await createTraveller();

  await fileDocument(parent, parent, { expiresOn: '2025-01-01' });
  await fileDocument(parent, parent, { expiresOn: '2035-01-01' });

  expect(await passport()).toMatchObject({ warning: null, otherDocuments: [] });
});

test('a visa, which may be for another country, is not linked by itself', async () => {
  const { parent, visa } = await createTraveller();

  await fileDocument(parent, parent, { type: 'visa', expiresOn: '2035-01-01' });

  expect((await visa()).document).toBeNull();
});

test.each([
  ['India', false],
  ['PORTUGAL', true],
])('when Portugal becomes %s, its visa stays linked: %s', async (destination, isLinked) => {
  const { parent, tripId, visa, link } = await createTraveller();
  await link(await visa(), await fileDocument(parent, parent, { type: 'visa' }));

  await planTrip(parent, [parent], { id: tripId, destination });

  expect((await visa()).document !== null).toBe(isLinked);
});

test('a tick leaves the link alone', async () => {
  const { parent, visa, link } = await createTraveller();
  const id = await fileDocument(parent, parent, { type: 'visa' });
  await link(await visa(), id);

  await parent.put(`/checklist-items/${(await visa()).id}`, { done: true });

  expect(await visa()).toMatchObject({ done: true, documentId: id });
});

test('deleting a linked passport brings the warning back', async () => {
  const { parent, passport, link } = await createTraveller();
  const id = await fileDocument(parent, parent, { expiresOn: '2035-01-01' });
  await link(await passport(), id);

  await parent.unlocked.delete(`/documents/${id}`);

  expect(await passport()).toMatchObject({ documentId: null, warning: 'noPassport' });
});

test("another household's document cannot be linked", async () => {
  const { passport, link } = await createTraveller();
  const theirs = await createFamily();
  const id = await fileDocument(theirs.parent, theirs.parent);

  await expect(link(await passport(), id)).rejects.toThrow('notFound');
});

test('a trip, which needs no unlock, holds no document number', async () => {
  const { parent, tripId } = await createTraveller();

  await fileDocument(parent, parent, { number: 'ZX533812476' });

  expect(JSON.stringify(await parent.get(`/trips/${tripId}`))).not.toContain('ZX533812476');
});

test.each([
  ['2027-08-07T09:00:00Z', 1],
  ['2027-08-08T09:00:00Z', 0],
])('at %s the list counts %i warnings, since a trip that is over has none', async (now, count) => {
  const { parent } = await createTraveller();

  controls.setClock(now);

  expect(await parent.get('/trips')).toMatchObject([{ warningCount: count }]);
});
