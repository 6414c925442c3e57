import { expect, test } from 'vitest';

import { addEvent, SWIMMING } from '../calendar/steps';
import { addPrivateReminder, addSharedReminder, GOGGLES } from '../chat/steps';
import { setRole } from '../family/steps';
import { controls, createFamily } from '../support/server';
import { fileDocument } from '../vault/steps';
import { BRIEF_TIME, ofKind, runJobAt, savePassport } from './steps';

const timesOf = (notices) =>
  notices.map(({ key, at }) => `${key.split(':')[0]} ${at.slice(0, 16)}`);

test("a phone is given the next 14 days' notices in order", async () => {
  const { parent } = await createFamily();
  await addEvent(parent, SWIMMING);

  expect(timesOf(await parent.get('/notices'))).toEqual([
    'review 2027-01-10T19:00',
    'brief 2027-01-12T07:30',
    'review 2027-01-17T19:00',
    'brief 2027-01-19T07:30',
  ]);
});

test('a notice is the same once sent as it was when planned', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { date: '2027-01-08' });
  const [planned] = await parent.get('/notices');

  await runJobAt(controls, BRIEF_TIME);

  expect(await parent.get('/notices')).toEqual([planned]);
});

test('a sent brief leaves the list when the morning is over', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { date: '2027-01-08' });
  await runJobAt(controls, BRIEF_TIME);

  controls.setClock('2027-01-08T10:00:00Z');

  expect(await parent.get('/notices')).toEqual([]);
});

test('each expiry warning is listed on its first day only', async () => {
  const { parent, child } = await createFamily();
  await savePassport(parent, child, '2027-02-10');

  expect(timesOf(await parent.get('/notices'))).toEqual([
    'expiry 2027-01-07T09:00',
    'expiry 2027-01-11T09:00',
  ]);
});

test('an expiry warning that was sent is not planned again', async () => {
  const { parent, child } = await createFamily();
  await savePassport(parent, child, '2027-04-07');
  await controls.runJob('send-briefs');

  controls.setClock('2027-01-12T09:00:00Z');

  expect(await parent.get('/notices')).toEqual([]);
});

test('a late phone gets a reminder that is still open', async () => {
  const { parent, nanny } = await createFamily();
  await addSharedReminder(parent);
  await runJobAt(controls, '2027-01-07T16:15:00Z', 'send-reminders');

  controls.setClock('2027-01-07T17:00:00Z');

  expect(await nanny.get('/notices')).toMatchObject([{ body: 'Take goggles' }]);
});

test.each([
  ['ticked', (parent, id) => parent.put(`/reminders/${id}`, { ...GOGGLES, done: true })],
  ['deleted', (parent, id) => parent.delete(`/reminders/${id}`)],
])('a late phone is spared a reminder that was %s after it was sent', async (_how, settle) => {
  const { parent, nanny } = await createFamily();
  const id = await addSharedReminder(parent);
  await runJobAt(controls, '2027-01-07T16:15:00Z', 'send-reminders');

  await settle(parent, id);

  expect(await nanny.get('/notices')).toEqual([]);
});

test.each([
  [
    'a renewal',
    ({ parent, child }, id) => fileDocument(parent, child, { id, expiresOn: '2032-04-05' }),
  ],
  ['losing the role', ({ parent, otherParent }) => setRole(parent, otherParent, 'nanny')],
])("a sent expiry warning leaves a parent's list after %s", async (_what, change) => {
  const family = await createFamily();
  const id = await fileDocument(family.parent, family.child);
  await controls.runJob('send-briefs');

  await change(family, id);

  expect(await family.otherParent.get('/notices')).toEqual([]);
});

test("a late phone's brief holds the day as it stands now", async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { date: '2027-01-08' });
  await runJobAt(controls, BRIEF_TIME);

  await addEvent(parent, { date: '2027-01-08', title: 'Dentist' });

  expect(await parent.get('/notices')).toMatchObject([{ title: 'Today: 2 events' }]);
});

test('no brief is planned past the end of the subscription', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { date: '2027-02-06', endDate: '2027-02-08' });

  controls.setClock('2027-02-01T12:00:00Z');

  expect(timesOf(ofKind('brief', await parent.get('/notices')))).toEqual([
    'brief 2027-02-06T07:30',
  ]);
});

async function statusAfter(person, change) {
  const { etag } = (await person.request('GET', '/notices')).headers;
  await change();
  return (await person.request('GET', '/notices', undefined, { 'if-none-match': etag })).status;
}

test.each([
  ['a new event', ({ parent }) => addEvent(parent, SWIMMING)],
  ['a private reminder', ({ child }) => addPrivateReminder(child)],
  [
    'a sign-in',
    ({ child }) =>
      child.post('/sign-in/recovery', { code: child.recoveryCode, deviceName: 'Tablet' }),
  ],
  ['a quarter of an hour', () => controls.setClock('2027-01-07T09:15:00Z')],
])("a child's list is sent afresh after %s", async (_name, change) => {
  const family = await createFamily();

  expect(await statusAfter(family.child, () => change(family))).toBe(200);
});

test("a parent's list is unchanged by a child's private reminder", async () => {
  const { parent, child } = await createFamily();

  expect(await statusAfter(parent, () => addPrivateReminder(child))).toBe(304);
});
