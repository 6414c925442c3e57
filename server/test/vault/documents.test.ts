import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { setRole } from '../family/steps';
import { lockedPdf, photoOf, recording } from '../inbox/samples';
import { context, controls, createFamily } from '../support/server';
import { documentsOf, fileDocument, scanOf } from './steps';

const LEOS_18TH_BIRTHDAY = '2034-06-02T09:00:00Z';

test('a document is filed by hand with no consent', async () => {
  const { parent, otherParent, sibling } = await createFamily({ consent: false });

  const id = await fileDocument(parent, sibling);

  expect(await documentsOf(otherParent)).toEqual([
    {
      id,
      memberId: sibling.id,
      type: 'passport',
      title: '',
      number: '533812476',
      country: 'Utopia',
      expiresOn: '2027-04-05',
      pageCount: 0,
      isPdf: false,
      version: 1,
    },
  ]);
});

test('pages are filed after the subscription has expired', async () => {
  const { parent, sibling } = await createFamily();
  controls.setClock('2028-01-01T09:00:00Z');

  await fileDocument(parent, sibling, { files: [await photoOf('one'), await photoOf('two')] });

  expect(await documentsOf(parent)).toMatchObject([{ pageCount: 2 }]);
});

test('an edit keeps the pages', async () => {
  const { parent, sibling } = await createFamily();
  const id = await fileDocument(parent, sibling, { files: [await photoOf('one')] });

  await fileDocument(parent, sibling, { id, number: '111' });

  expect(await documentsOf(parent)).toMatchObject([{ number: '111', pageCount: 1 }]);
});

test("a renewal's pages replace the old ones", async () => {
  const { parent, sibling } = await createFamily();
  const page = await photoOf('page');
  const id = await fileDocument(parent, sibling, { files: [page, page] });

  await fileDocument(parent, sibling, { id, expiresOn: '2032-04-05', files: [page] });

  expect(await documentsOf(parent)).toMatchObject([{ expiresOn: '2032-04-05', pageCount: 1 }]);
});

test.each([
  ['lockedPdf', lockedPdf],
  ['unknownFileType', recording],
])('a renewal refused with %s changes nothing', async (code, makeFile) => {
  const { parent, sibling } = await createFamily();
  const id = await fileDocument(parent, sibling, { files: [await photoOf('page')] });
  const renewal = { id, expiresOn: '2032-04-05', files: [await makeFile()] };

  await expect(fileDocument(parent, sibling, renewal)).rejects.toThrow(code);

  expect(await documentsOf(parent)).toMatchObject([{ expiresOn: '2027-04-05', pageCount: 1 }]);
});

test("an edit of the old passport does not undo the other parent's renewal", async () => {
  const { parent, otherParent, sibling } = await createFamily();
  const id = await fileDocument(parent, sibling);
  await fileDocument(otherParent, sibling, { id, version: 1, expiresOn: '2032-04-05' });

  const saving = fileDocument(parent, sibling, { id, version: 1, files: [await photoOf('old')] });

  await expect(saving).rejects.toThrow('changedMeanwhile');
});

test('a renewal whose answer was lost can be sent again', async () => {
  const { parent, sibling } = await createFamily();
  const id = await fileDocument(parent, sibling);
  const renewal = { id, version: 1, expiresOn: '2032-04-05', files: [await photoOf('page')] };
  await fileDocument(parent, sibling, renewal);

  await fileDocument(parent, sibling, renewal);

  expect(await documentsOf(parent)).toMatchObject([{ expiresOn: '2032-04-05', pageCount: 1 }]);
});

test('an edit does not bring a deleted document back', async () => {
  const { parent, otherParent, sibling } = await createFamily();
  const id = await fileDocument(parent, sibling);
  await otherParent.unlocked.delete(`/documents/${id}`);

  await expect(fileDocument(parent, sibling, { id, version: 1 })).rejects.toThrow('notFound');
});

test('pages sent without their fields are refused', async () => {
  const { parent } = await createFamily();

  const sending = parent.unlocked.put(`/documents/${randomUUID()}/scan`, scanOf([await photoOf()]));

  await expect(sending).rejects.toThrow('invalidInput');
});

test('a passport needs an expiry', async () => {
  const { parent, sibling } = await createFamily();

  await expect(fileDocument(parent, sibling, { expiresOn: null })).rejects.toThrow('invalidInput');
});

test('a document that never expires is not among the expiries', async () => {
  const { parent, sibling } = await createFamily();

  await fileDocument(parent, sibling, { type: 'other', expiresOn: null });

  expect((await parent.snapshot()).expiries).toEqual([]);
});

test("a parent's snapshot says only whose document expires when", async () => {
  const { parent, sibling } = await createFamily();

  const id = await fileDocument(parent, sibling);

  expect((await parent.snapshot()).expiries).toEqual([
    { id, memberId: sibling.id, type: 'passport', expiresOn: '2027-04-05' },
  ]);
});

test.each(['nanny', 'driver', 'sibling'])("a %s's snapshot has no trace of it", async (part) => {
  const family = await createFamily();

  const id = await fileDocument(family.parent, family.sibling);

  expect(JSON.stringify(await family[part].snapshot())).not.toContain(id);
});

test('no document is filed for a nanny', async () => {
  const { parent, nanny } = await createFamily();

  await expect(fileDocument(parent, nanny)).rejects.toThrow('unknownMember');
});

test('the document of a parent who became a driver can still be edited', async () => {
  const { parent, otherParent } = await createFamily();
  const id = await fileDocument(parent, otherParent);
  await setRole(parent, otherParent, 'driver');

  await fileDocument(parent, otherParent, { id, number: '111' });

  expect(await documentsOf(parent)).toMatchObject([{ number: '111' }]);
});

test.each(['', '/:id/pages/1', '/:id/original'])('GET /documents%s needs unlock', async (path) => {
  const { parent } = await createFamily();

  const response = await parent.request('GET', `/documents${path.replace(':id', randomUUID())}`);

  expect(response.body.code).toBe('needsUnlock');
});

test('an adult child lists only their own documents', async () => {
  const { parent, sibling } = await createFamily();
  const own = await fileDocument(parent, sibling);
  await fileDocument(parent, parent);

  controls.setClock(LEOS_18TH_BIRTHDAY);

  expect(await documentsOf(sibling)).toMatchObject([{ id: own }]);
});

test("an adult child's phone keeps no expiry, not even their own", async () => {
  const { parent, sibling } = await createFamily();
  await fileDocument(parent, sibling);

  controls.setClock(LEOS_18TH_BIRTHDAY);

  expect((await sibling.snapshot()).expiries).toEqual([]);
});

test("an adult child cannot open a parent's page", async () => {
  const { parent, sibling } = await createFamily();
  const id = await fileDocument(parent, parent, { files: [await photoOf('page')] });

  controls.setClock(LEOS_18TH_BIRTHDAY);

  await expect(sibling.unlocked.get(`/documents/${id}/pages/1`)).rejects.toThrow('notFound');
});

test("another household's document cannot be overwritten", async () => {
  const [ours, theirs] = [await createFamily(), await createFamily()];
  const id = await fileDocument(ours.parent, ours.sibling);

  await expect(fileDocument(theirs.parent, theirs.sibling, { id })).rejects.toThrow('notFound');
});

test("another household's document cannot be deleted", async () => {
  const [ours, theirs] = [await createFamily(), await createFamily()];
  const id = await fileDocument(ours.parent, ours.sibling);

  await theirs.parent.unlocked.delete(`/documents/${id}`);

  expect(await documentsOf(ours.parent)).toHaveLength(1);
});

test('the 501st document is refused', async () => {
  const { parent } = await createFamily();
  await context.pool.query(
    `insert into documents (id, household_id, created_at, sealed, member_id, type)
     select gen_random_uuid(), household_id, created_at, sealed, member_id, 'other'
     from documents, generate_series(1, 499) where id = $1`,
    [await fileDocument(parent, parent)],
  );

  await expect(fileDocument(parent, parent)).rejects.toThrow('tooManyDocuments');
});
