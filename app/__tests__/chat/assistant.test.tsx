import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { queryClient } from '@/services/queries';

import { addEvent, SWIMMING } from '../../../server/test/calendar/steps';
import { familyChat } from '../../../server/test/chat/steps';
import { NARROW, openApp, resize, WIDE } from '../support/app';
import { createFamily, server } from '../support/server';
import { openSection, press, tap, type } from '../support/user';
import { say } from './steps';

const NO_ANSWER = 'Your family’s data has no answer to that.';

async function openAssistant(person, options = {}) {
  const device = await openApp(person, options);
  await openSection('Assistant');
  return device;
}

test('a citation opens its event', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { ...SWIMMING, note: 'Bring goggles' });
  await openAssistant(parent);

  await say('When is swimming?');
  await tap('Swimming · Tue 12 Jan', 'link');

  expect(await screen.findByRole('heading', { name: 'Swimming' })).toBeVisible();
});

test('a cited contact stays open through a fold', async () => {
  const { parent } = await createFamily();
  const contact = { name: 'Dr Hale', phone: '01632 960123', relation: 'Dentist' };
  await parent.put(`/contacts/${randomUUID()}`, contact);
  await openAssistant(parent, { size: WIDE });
  await say('dentist number?');
  await tap('Dr Hale', 'link');

  resize(NARROW);

  expect(await screen.findByRole('heading', { name: 'Dr Hale' })).toBeVisible();
});

test('a draft survives a fold', async () => {
  await openAssistant((await createFamily()).parent, { size: WIDE });
  await type('Message', 'When is the');

  resize(NARROW);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('When is the');
});

test("another member's message arrives live under their name", async () => {
  const { parent, nanny } = await createFamily();
  await openAssistant(parent);
  await screen.findByText('Things to ask');

  await familyChat(server.controls, nanny).send('Who has the key?');

  expect(await screen.findByText('Anna')).toBeVisible();
});

test("yesterday's messages stand under their day", async () => {
  const { parent } = await createFamily();
  await server.controls.setClock('2027-01-06T18:00:00Z');
  await familyChat(server.controls, parent).ask('Who has the key?');
  await server.controls.reset();

  await openAssistant(parent);

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeVisible();
});

test('earlier messages load a page at a time', async () => {
  const { parent } = await createFamily();
  const chat = familyChat(server.controls, parent);
  for (let number = 1; number <= 26; number += 1) await chat.send(`Note ${number}`);
  await openAssistant(parent);
  const newest = await screen.findByText('Note 26');

  await waitFor(() => {
    fireEvent(newest, 'endReached');
    expect(JSON.stringify(queryClient.getQueryData(['chat', 'family']))).toContain('"Note 1"');
  });
});

test('the assistant shows that it is working', async () => {
  await openAssistant((await createFamily()).parent);
  await server.controls.holdModel();

  await say('Who has the key?');

  expect(await screen.findByText('The assistant is working…')).toBeVisible();
});

test('Retry asks again after the model fails', async () => {
  await openAssistant((await createFamily()).parent);
  await server.controls.scriptModel('replyInChat', { failure: 'modelBusy' });
  await say('Who has the key?');

  await tap('Retry');

  expect(await screen.findByText(NO_ANSWER)).toBeVisible();
});

test('a message that the network loses is sent once by Retry', async () => {
  const { parent } = await createFamily();
  await openAssistant(parent);
  const losing = axios.interceptors.request.use((request) =>
    request.method === 'put' ? Promise.reject(new Error('No signal')) : request,
  );
  await say('Who has the key?');
  await screen.findByText(/^Not sent/);
  axios.interceptors.request.eject(losing);

  await tap('Retry');
  await screen.findByText(NO_ANSWER);

  expect(screen.getAllByText('Who has the key?')).toHaveLength(1);
});

test('a message that could not be fetched is brought by Retry', async () => {
  const { parent, nanny } = await createFamily();
  await familyChat(server.controls, nanny).ask('Hello');
  await openAssistant(parent);
  await screen.findByText('Hello');
  const losing = axios.interceptors.request.use(() => Promise.reject(new Error('No signal')));
  await familyChat(server.controls, nanny).ask('Who has the key?');
  const retry = await screen.findByRole('button', { name: 'Retry' });
  axios.interceptors.request.eject(losing);

  press(retry);

  expect(await screen.findByText('Who has the key?')).toBeVisible();
});

test('sending offline keeps the draft', async () => {
  const device = await openAssistant((await createFamily()).parent);
  await screen.findByText('Things to ask');
  await act(() => device.appEvents.setConnected(false));

  await say('Who has the key?');

  await screen.findByRole('heading', { name: 'Needs connection' });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Who has the key?');
});

test('a parent approves a card inside the chat', async () => {
  await openAssistant((await createFamily()).parent);

  await say('Add football for Leo, today at 18:00');
  await tap('Approve');
  await openSection('Today');

  expect(await screen.findByRole('button', { name: /Football/ })).toBeVisible();
});

test("a child's card has no Approve", async () => {
  await openAssistant((await createFamily()).child);

  await say('Add football for Leo, Saturday at 10');

  await screen.findByText('Waiting for a parent');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('a pasted letter goes through the same reading as the Inbox', async () => {
  await openAssistant((await createFamily()).parent);

  await say('Dear parents,\nMuseum trip on 14 May at 9:00.');

  await screen.findByLabelText(/^Card: /);
  expect(await server.controls.modelCalls()).toMatchObject([{ method: 'findInLetter' }]);
});

test('an example on the right page writes itself into the draft', async () => {
  await openAssistant((await createFamily()).parent, { size: WIDE });

  await tap(/^What’s on tomorrow/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('What’s on tomorrow?');
});

test('an approved fact is among the remembered notes', async () => {
  await openAssistant((await createFamily()).parent);
  await say('Remember that the spare key is with Granny');
  await tap('Approve');

  await tap('Remembered notes');

  expect(await screen.findByText('The spare key is with Granny')).toBeVisible();
});
