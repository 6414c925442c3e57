import { expect, test } from 'vitest';

import { extendSubscription } from '../../src/subscription/subscription';
import { addEvent, SWIMMING } from '../calendar/steps';
import { context, controls, createFamily } from '../support/server';
import { BRIEF_TIME, endSubscription, ofKind, runJobAt } from './steps';

const briefsTo = (person) => ofKind('brief', controls.pushesTo(person.id));

async function busyOnFriday(options = {}) {
  const family = await createFamily(options);
  await addEvent(family.parent, { date: '2027-01-08' });
  return family;
}

test("the brief lists the day's events in order", async () => {
  const { parent, child, driver } = await busyOnFriday();
  const piano = { title: 'Piano', date: '2027-01-08', startTime: '15:30', endTime: '16:15' };
  await addEvent(parent, { ...piano, childIds: [child.id], takerId: driver.id });

  await runJobAt(controls, BRIEF_TIME);

  expect(briefsTo(parent)).toMatchObject([
    { title: 'Today: 2 events', body: 'Museum trip\n15:30–16:15 Piano · Masha · Viktor takes' },
  ]);
});

test.each(['child', 'nanny', 'driver'])('a %s gets the brief too', async (role) => {
  const family = await busyOnFriday();

  await runJobAt(controls, BRIEF_TIME);

  expect(briefsTo(family[role])).toHaveLength(1);
});

test.each([
  [1, 'Сегодня 1 событие'],
  [2, 'Сегодня 2 события'],
  [5, 'Сегодня 5 событий'],
])('a Russian household with %i events reads "%s"', async (count, title) => {
  const { parent } = await createFamily({ language: 'ru' });
  for (let added = 0; added < count; added += 1) await addEvent(parent, { date: '2027-01-08' });

  await runJobAt(controls, BRIEF_TIME);

  expect(briefsTo(parent)).toMatchObject([{ title }]);
});

test('a crowded day ends in a count', async () => {
  const { parent } = await createFamily();
  for (let added = 0; added < 10; added += 1) await addEvent(parent, { date: '2027-01-08' });

  await runJobAt(controls, BRIEF_TIME);

  expect(briefsTo(parent)[0].body).toMatch(/\nand 2 more$/);
});

test.each([
  ['a series', SWIMMING, '17:00 Swimming'],
  ['a birthday', { title: 'Granny', date: '1960-01-12', rrule: 'FREQ=YEARLY' }, 'Granny'],
  [
    'the second day of a weekly span',
    { title: 'At Dad’s', date: '2027-01-04', endDate: '2027-01-05', rrule: 'FREQ=WEEKLY;BYDAY=MO' },
    'At Dad’s',
  ],
  [
    'the middle of a span',
    { date: '2027-01-11', endDate: '2027-01-13', startTime: '08:00' },
    'Museum trip',
  ],
])('the brief counts %s', async (_name, event, body) => {
  const { parent } = await createFamily();
  await addEvent(parent, event);

  await runJobAt(controls, '2027-01-12T07:30:00Z');

  expect(briefsTo(parent)).toMatchObject([{ body }]);
});

test('a day that its series skips sends no brief', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { ...SWIMMING, skippedDates: ['2027-01-12'] });

  await runJobAt(controls, '2027-01-12T07:30:00Z');

  expect(briefsTo(parent)).toEqual([]);
});

test.each([
  ['07:15', 0],
  ['07:30', 1],
  ['09:45', 1],
  ['10:00', 0],
])('a job that first runs at %s sends %i', async (time, count) => {
  const { parent } = await busyOnFriday();

  await runJobAt(controls, `2027-01-08T${time}:00Z`);

  expect(briefsTo(parent)).toHaveLength(count);
});

test.each([
  ['in Kathmandu', 'Asia/Kathmandu', '2027-01-08', '01:30', '01:45'],
  ['on the day that the clocks go forward', 'Europe/London', '2027-03-28', '06:15', '06:30'],
  ['on the day that the clocks go back', 'Europe/London', '2027-10-31', '07:15', '07:30'],
])('the brief comes at 07:30 %s', async (_name, timeZone, date, tooEarly, onTime) => {
  const { parent, householdId } = await createFamily({ timeZone });
  await extendSubscription(context, householdId, 365);
  await addEvent(parent, { date });

  await runJobAt(controls, `${date}T${tooEarly}:00Z`);
  await runJobAt(controls, `${date}T${onTime}:00Z`);

  expect(briefsTo(parent)).toMatchObject([{ at: `${date}T${onTime}:00.000Z` }]);
});

test('a move west does not bring the same brief again', async () => {
  const { parent } = await busyOnFriday();
  await runJobAt(controls, BRIEF_TIME);

  await parent.put('/household', { name: 'Us', language: 'en', timeZone: 'America/New_York' });
  await runJobAt(controls, '2027-01-08T12:30:00Z');

  expect(briefsTo(parent)).toHaveLength(1);
});

test("after a move the brief keeps the new zone's time", async () => {
  const { parent } = await busyOnFriday();
  await parent.put('/household', { name: 'Us', language: 'en', timeZone: 'America/New_York' });

  await runJobAt(controls, BRIEF_TIME);
  await runJobAt(controls, '2027-01-08T12:30:00Z');

  expect(briefsTo(parent)).toMatchObject([{ at: '2027-01-08T12:30:00.000Z' }]);
});

test('turning the brief off silences it for that member alone', async () => {
  const { parent, nanny } = await busyOnFriday();
  await nanny.put('/briefs', { wantsMorningBrief: false });

  await runJobAt(controls, BRIEF_TIME);

  expect([briefsTo(nanny).length, briefsTo(parent).length]).toEqual([0, 1]);
});

test('a choice of briefs that chooses nothing is refused', async () => {
  const { parent } = await createFamily();

  const response = await parent.request('PUT', '/briefs', {});

  expect(response.body.code).toBe('invalidInput');
});

test('briefs stop with the subscription', async () => {
  const { parent } = await busyOnFriday();
  await endSubscription(parent);

  await runJobAt(controls, BRIEF_TIME);

  expect(briefsTo(parent)).toEqual([]);
});

test('a brief needs no consent, since it uses no model', async () => {
  const { parent } = await busyOnFriday({ consent: false });

  await runJobAt(controls, BRIEF_TIME);

  expect(briefsTo(parent)).toHaveLength(1);
});
