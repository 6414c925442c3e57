import { expect, test } from 'vitest';

import { loadViewer } from '../../src/family/members';
import { askModel } from '../../src/model/gateway';
import { snapshotTag } from '../../src/snapshot/snapshot';
import { familyChat } from '../chat/steps';
import { postLetter } from '../inbox/steps';
import { context, controls, createFamily } from '../support/server';

const blockOf = async (person) => (await person.snapshot()).me.assistantBlock;
const agree = (person) => person.put('/consent', { agreed: true });
const withdraw = (person) => person.put('/consent', { agreed: false });

test("a parent's consent opens the assistant to that parent alone", async () => {
  const { parent, nanny } = await createFamily({ consent: false });

  await agree(parent);

  expect([await blockOf(parent), await blockOf(nanny)]).toEqual([null, 'needsConsent']);
});

test("a nanny's consent is not enough without a parent's", async () => {
  const { nanny } = await createFamily({ consent: false });

  await agree(nanny);

  expect(await blockOf(nanny)).toBe('needsParentConsent');
});

test.each([
  [false, 'needsParentPermission'],
  [true, null],
])('an under-16 whose permission is %s is blocked by %s', async (allowed, block) => {
  const { parent, child } = await createFamily({ consent: false });
  await Promise.all([agree(parent), agree(child)]);

  await parent.put(`/members/${child.id}/ai-permission`, { allowed });

  expect(await blockOf(child)).toBe(block);
});

test("a parent has no say over another household's child", async () => {
  const { parent } = await createFamily();
  const { child } = await createFamily();

  await parent.request('PUT', `/members/${child.id}/ai-permission`, { allowed: false });

  expect(await blockOf(child)).toBeNull();
});

test('withdrawal returns a waiting letter to new', async () => {
  const { parent } = await createFamily();
  const { id } = await postLetter(parent);

  await withdraw(parent);

  expect((await parent.get(`/inbox/${id}`)).status).toBe('new');
});

test.each([
  ['letter', postLetter],
  ['message', (person) => familyChat(controls, person).send('What is on today?')],
])('a %s cancelled by withdrawal stays unread after consent returns', async (_name, send) => {
  const { parent } = await createFamily();
  await send(parent);
  await withdraw(parent);
  await agree(parent);

  await controls.runQueuedJobs();

  expect(controls.modelCalls()).toEqual([]);
});

test("the last parent's withdrawal cancels a nanny's letter too", async () => {
  const { parent, otherParent, nanny } = await createFamily();
  const { id } = await postLetter(nanny);

  await withdraw(parent);
  await withdraw(otherParent);

  expect((await nanny.get(`/inbox/${id}`)).status).toBe('new');
});

test("taking a child's permission away cancels their letter", async () => {
  const { parent, child } = await createFamily();
  const { id } = await postLetter(child);

  await parent.put(`/members/${child.id}/ai-permission`, { allowed: false });

  expect((await child.get(`/inbox/${id}`)).status).toBe('new');
});

const withAnotherProvider = { ...context, modelProvider: 'Другой ИИ' };

test('consent to one provider sends nothing to the next', async () => {
  const { parent } = await createFamily({ consent: false });
  await agree(parent);

  const asking = askModel(withAnotherProvider, parent.id, async () => 'sent');

  await expect(asking).rejects.toThrow('needsConsent');
});

test('a phone fetches its snapshot afresh when the provider changes', async () => {
  const viewer = await loadViewer(context, (await createFamily()).parent.id);

  expect(snapshotTag(withAnotherProvider, viewer)).not.toBe(snapshotTag(context, viewer));
});
