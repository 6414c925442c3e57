import { expect, test, vi } from 'vitest';

import { setRole } from '../family/steps';
import { controls, createFamily } from '../support/server';
import { familyChat } from './steps';

/** Starts the answer and leaves it waiting for the model. `finish()` lets it run to its end. */
async function startAnswering() {
  controls.holdModel();
  const running = controls.runQueuedJobs();
  await vi.waitUntil(() => controls.modelCalls().length > 0, { timeout: 10_000 });
  return function finish() {
    controls.releaseModel();
    return running;
  };
}

test('a message without consent is refused', async () => {
  const { parent } = await createFamily({ consent: false });

  await expect(familyChat(controls, parent).send('Hello')).rejects.toThrow('needsConsent');
});

test('a message after the subscription has ended is refused', async () => {
  const { parent } = await createFamily();
  controls.setClock('2027-03-01T09:00:00Z');

  await expect(familyChat(controls, parent).send('Hello')).rejects.toThrow('needsSubscription');
});

test('withdrawing consent while the model is being called saves nothing', async () => {
  const { parent } = await createFamily();
  const chat = familyChat(controls, parent);
  await chat.send('Remind me to call the school tomorrow at 9');
  const finish = await startAnswering();

  await parent.put('/consent', { agreed: false });
  await finish();

  expect(await chat.list()).toMatchObject([{ error: 'needsConsent', answer: null, cards: [] }]);
});

test('agreeing again does not revive the call that a withdrawal cancelled', async () => {
  const { parent } = await createFamily();
  const chat = familyChat(controls, parent);
  await chat.send('Remind me to call the school tomorrow at 9');
  const finish = await startAnswering();

  await parent.put('/consent', { agreed: false });
  await parent.put('/consent', { agreed: true });
  await finish();

  expect(await chat.list()).toMatchObject([{ status: 'failed', cards: [] }]);
});

test('no further call is made once consent is withdrawn', async () => {
  const { parent } = await createFamily();
  const chat = familyChat(controls, parent);
  await chat.send('First');
  await chat.send('Second');
  const finish = await startAnswering();

  await parent.put('/consent', { agreed: false });
  await finish();

  expect(controls.modelCalls()).toHaveLength(1);
});

test('an answer that comes back after the subscription has ended is not saved', async () => {
  const { parent } = await createFamily();
  const chat = familyChat(controls, parent);
  await chat.send('Hello');
  const finish = await startAnswering();

  controls.setClock('2027-03-01T09:00:00Z');
  await finish();

  expect(await chat.list()).toMatchObject([{ error: 'needsSubscription', answer: null }]);
});

test('the waiting message of a nanny who is made a driver reaches no model', async () => {
  const { parent, nanny } = await createFamily();
  await familyChat(controls, nanny).send('Hello');

  await setRole(parent, nanny, 'driver');
  await controls.runQueuedJobs();

  expect(controls.modelCalls()).toEqual([]);
});
