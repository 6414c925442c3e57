import { expect, test } from 'vitest';

import { controls, createFamily } from '../support/server';
import { PASSPORT_TEXT, pdfOf, photoOf, recording } from './samples';
import { postLetter, sendFiles, sendLetter, TRIP_LETTER } from './steps';

const pdf = await pdfOf(TRIP_LETTER);
const ITEM_ROUTES = [
  ['GET', ''],
  ['GET', '/pages/1'],
  ['GET', '/original'],
  ['POST', '/reading'],
  ['DELETE', ''],
];

async function statusesFor(client, item) {
  const statuses = [];
  for (const [method, path] of ITEM_ROUTES) {
    statuses.push((await client.request(method, `/inbox/${item.id}${path}`)).status);
  }
  return statuses;
}

async function sendPassport(person) {
  controls.scriptModel('transcribePicture', { answer: PASSPORT_TEXT });
  return sendFiles(controls, person, [await photoOf()]);
}

test.each(['nanny', 'child', 'driver'])('a %s lists only their own items', async (role) => {
  const family = await createFamily();
  await postLetter(family.parent, 'From a parent');
  const own = await postLetter(family[role]);

  expect((await family[role].get('/inbox')).items).toMatchObject([{ id: own.id }]);
});

test("a parent's item does not exist for the nanny", async () => {
  const { parent, nanny } = await createFamily();

  const item = await sendFiles(controls, parent, [pdf]);

  expect(await statusesFor(nanny, item)).toEqual([404, 404, 404, 404, 404]);
});

test('an item does not exist for another household', async () => {
  const item = await sendFiles(controls, (await createFamily()).parent, [pdf]);

  const { parent: outsider } = await createFamily();

  expect(await statusesFor(outsider, item)).toEqual([404, 404, 404, 404, 404]);
});

test("a letter cannot take the id of another household's item", async () => {
  const { id } = await postLetter((await createFamily()).parent);
  const { parent: outsider } = await createFamily();

  await expect(postLetter(outsider, 'Mine now', { id })).rejects.toThrow('notFound');
});

test("a nanny's request does not start the reading of a parent's item", async () => {
  const { parent, nanny } = await createFamily();
  await parent.put('/consent', { agreed: false });
  const { id } = await postLetter(parent);

  await nanny.request('POST', `/inbox/${id}/reading`);

  expect((await parent.get(`/inbox/${id}`)).status).toBe('new');
});

test('a nanny sees the cards of her own letter', async () => {
  const { nanny } = await createFamily();

  const item = await sendLetter(controls, nanny);

  expect(item.content.proposals).toMatchObject([{ status: 'pending', authorId: nanny.id }]);
});

test('a nanny is not shown the first copy when a parent sent it', async () => {
  const { parent, nanny } = await createFamily();
  await sendLetter(controls, parent);

  expect(await sendLetter(controls, nanny)).toMatchObject({ isAlreadySent: true, earlier: null });
});

test('a driver sees only the status of his own item', async () => {
  const { driver } = await createFamily();

  const item = await sendLetter(controls, driver);

  expect(item).toMatchObject({ status: 'proposed', title: '', pendingCards: 0, content: null });
});

test("a driver's voice note that no model can hear waits for a parent", async () => {
  const { driver } = await createFamily();

  const item = await sendFiles(controls, driver, [recording()]);

  expect(item).toMatchObject({ status: 'new', error: null });
});

test('a driver cannot open or delete his own item', async () => {
  const { driver } = await createFamily();

  const item = await sendFiles(controls, driver, [pdf]);

  expect(await statusesFor(driver, item)).toEqual([200, 403, 403, 200, 403]);
});

test('a driver cannot send a letter into the chat', async () => {
  const { driver } = await createFamily();

  await expect(postLetter(driver, TRIP_LETTER, { inChat: true })).rejects.toThrow('notAllowed');
});

test('an identity document shows nothing of itself while locked', async () => {
  const { parent } = await createFamily();

  const item = await sendPassport(parent);

  expect(item).toMatchObject({ subject: 'identityDocument', title: '', content: null });
});

test("an identity document's pages need unlock", async () => {
  const { parent } = await createFamily();
  const item = await sendPassport(parent);

  await expect(parent.get(`/inbox/${item.id}/pages/1`)).rejects.toThrow('needsUnlock');
});

test('an identity document gives an unlocked parent its card', async () => {
  const { parent } = await createFamily();
  const { id } = await sendPassport(parent);

  const { content } = await parent.unlocked.get(`/inbox/${id}`);

  expect(content.proposals).toMatchObject([
    { change: { kind: 'addDocument', document: { number: 'L898902C3' } } },
  ]);
});

test('a nanny who sent an identity document cannot open it', async () => {
  const { nanny } = await createFamily();
  const { id } = await sendPassport(nanny);

  expect((await nanny.unlocked.get(`/inbox/${id}`)).content).toBeNull();
});

test('a nanny who sent an identity document cannot fetch its pages', async () => {
  const { nanny } = await createFamily();
  const { id } = await sendPassport(nanny);

  await expect(nanny.unlocked.get(`/inbox/${id}/pages/1`)).rejects.toThrow('notFound');
});

test('a pasted passport needs unlock before any model has seen it', async () => {
  const { parent } = await createFamily({ consent: false });

  expect((await sendLetter(controls, parent, PASSPORT_TEXT)).content).toBeNull();
});

test('what the model calls an identity document needs unlock', async () => {
  const { parent } = await createFamily();
  const answer = { title: 'Visa 77123', kind: 'identityDocument', findings: [] };
  controls.scriptModel('findInLetter', { answer });

  const item = await sendLetter(controls, parent, 'No. 77123, valid until 14 May 2030');

  expect(JSON.stringify(item)).not.toContain('77123');
});

test("approving a document's card leaves its item empty", async () => {
  const { parent } = await createFamily();
  const { id } = await sendPassport(parent);
  const [card] = (await parent.unlocked.get(`/inbox/${id}`)).content.proposals;
  const document = { ...card.change.document, memberId: parent.id };

  await parent.unlocked.post(`/proposals/${card.id}/approval`, { ...card.change, document });

  const { content } = await parent.unlocked.get(`/inbox/${id}`);
  expect(content).toMatchObject({ text: '', pageCount: 0 });
});
