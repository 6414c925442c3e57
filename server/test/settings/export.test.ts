import ICAL from 'ical.js';
import nodeIcal from 'node-ical';
import { expect, test } from 'vitest';

import { addEvent, SWIMMING } from '../calendar/steps';
import { sendLetter } from '../inbox/steps';
import { controls, createFamily } from '../support/server';

async function exportOf(event, options = {}) {
  const { parent } = await createFamily(options);
  await addEvent(parent, event);
  return (await parent.unlocked.get('/household/export')).ics;
}

function readBack(ics) {
  return Object.values(nodeIcal.sync.parseICS(ics)).find(({ type }) => type === 'VEVENT');
}

function occurrencesOf(ics) {
  return nodeIcal.expandRecurringEvent(readBack(ics), {
    from: new Date('2026-01-01'),
    to: new Date('2029-12-31'),
  });
}

const startsOf = (ics) => occurrencesOf(ics).map(({ start }) => start.toISOString().slice(0, 16));
/** node-ical gives an all-day event's days as midnight in the process's zone. */
const dayOf = (date) => date.toLocaleDateString('sv');

test('text with separators, line breaks or Cyrillic reads back whole', async () => {
  const title = 'Экскурсия в музей; сбор у школы, вход со двора — взять сменную обувь и перекус 🥪';
  const note = 'Bring:\r\nhat, coat\nEND:VEVENT';

  const event = readBack(await exportOf({ title, note, place: 'ул. Ленина, 5' }));

  expect(event).toMatchObject({
    summary: title,
    location: 'ул. Ленина, 5',
    description: 'Bring:\nhat, coat\nEND:VEVENT',
  });
});

test('a series keeps its wall-clock time when the clocks change', async () => {
  const rrule = 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270330';

  const ics = await exportOf({ ...SWIMMING, date: '2027-03-23', rrule });

  expect(startsOf(ics)).toEqual(['2027-03-23T17:00', '2027-03-30T16:00']);
});

test('a series leaves out its skipped days', async () => {
  const ics = await exportOf({ ...SWIMMING, skippedDates: ['2027-01-05', '2027-01-19'] });

  expect(startsOf(ics)).toEqual(['2027-01-12T17:00', '2027-01-26T17:00', '2027-02-02T17:00']);
});

test('a series keeps its last evening west of Greenwich', async () => {
  const ics = await exportOf({ ...SWIMMING, startTime: '20:00' }, { timeZone: 'America/Denver' });

  expect(startsOf(ics).at(-1)).toBe('2027-02-03T03:00');
});

test('a fortnightly series that starts between its days keeps its weeks', async () => {
  const rrule = 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR;UNTIL=20270201';

  const ics = await exportOf({ date: '2027-01-07', rrule });

  expect(occurrencesOf(ics).map(({ start }) => dayOf(start))).toEqual([
    '2027-01-08',
    '2027-01-18',
    '2027-01-22',
    '2027-02-01',
  ]);
});

test('a birthday comes every year', async () => {
  const ics = await exportOf({ date: '2027-03-10', rrule: 'FREQ=YEARLY' });

  expect(occurrencesOf(ics).map(({ start }) => dayOf(start))).toEqual([
    '2027-03-10',
    '2028-03-10',
    '2029-03-10',
  ]);
});

test('a birthday on 29 February is kept on the 28th in other years', async () => {
  const ics = await exportOf({ date: '2028-02-29', rrule: 'FREQ=YEARLY' });

  expect(occurrencesOf(ics).map(({ start }) => dayOf(start))).toEqual(['2028-02-29', '2029-02-28']);
});

test('an all-day span includes its last day', async () => {
  const { start, end } = readBack(await exportOf({ date: '2027-02-15', endDate: '2027-02-19' }));

  expect([dayOf(start), dayOf(end)]).toEqual(['2027-02-15', '2027-02-20']);
});

test('an overnight event ends on its last day', async () => {
  const sleepover = {
    date: '2027-01-09',
    startTime: '18:00',
    endDate: '2027-01-10',
    endTime: '10:00',
  };

  const { end } = readBack(await exportOf(sleepover));

  expect(end.toISOString()).toBe('2027-01-10T10:00:00.000Z');
});

test.each([
  ['Europe/London', '2027-07-01T08:00:00.000Z'],
  ['America/New_York', '2027-07-01T13:00:00.000Z'],
  ['Australia/Sydney', '2027-06-30T23:00:00.000Z'],
  ['Asia/Kathmandu', '2027-07-01T03:15:00.000Z'],
])('a reader that knows no zones finds 09:00 in %s from the file', async (timeZone, instant) => {
  const ics = await exportOf({ date: '2027-07-01', startTime: '09:00' }, { timeZone });

  const event = new ICAL.Event(ICAL.Component.fromString(ics).getFirstSubcomponent('vevent'));

  expect(event.startDate.toJSDate().toISOString()).toBe(instant);
});

test('the file holds no source phrase', async () => {
  const { parent } = await createFamily();
  const [{ id, change }] = (await sendLetter(controls, parent)).content.proposals;
  await parent.post(`/proposals/${id}/approval`, {
    ...change,
    event: { ...change.event, wholeFamily: true },
  });

  const { ics } = await parent.unlocked.get('/household/export');

  expect(ics).toContain(`UID:${id}`);
  expect(ics).not.toContain('14 May');
});

test('the export needs unlock', async () => {
  const { parent } = await createFamily();

  const response = await parent.request('GET', '/household/export');

  expect(response.body.code).toBe('needsUnlock');
});
