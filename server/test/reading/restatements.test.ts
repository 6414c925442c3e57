import { expect, test } from 'vitest';

import { changesFrom, knownEvent, readWithOfflineReader, SPORTS_DAY, SWIMMING } from './steps';

const TRIP = knownEvent({ title: 'Museum trip', date: '2027-02-05' });
const CAMP = knownEvent({ title: 'Camp', date: '2027-03-17', endDate: '2027-03-19' });
const CALENDAR = { events: [TRIP, CAMP, SPORTS_DAY, SWIMMING] };

test.each([
  ['The museum trip is on 5 February. Meet at the main gate.', { place: 'Main gate' }],
  ['Camp runs 17–20 March.', { date: '2027-03-17', endDate: '2027-03-20' }],
])('"%s" brings the known event up to date', async (text, event) => {
  const { cards } = await readWithOfflineReader(text, CALENDAR);

  expect(cards).toMatchObject([{ change: { kind: 'moveEvent', event }, remarks: { flags: [] } }]);
});

test.each([
  ['The museum trip is on 5 February at 8.45am.', '08:45'],
  ['The coach returns from the museum trip on 5 February at 4pm.', '16:00'],
])('"%s" gives an all-day event a flagged time', async (text, startTime) => {
  const { cards } = await readWithOfflineReader(text, CALENDAR);

  expect(cards).toMatchObject([
    {
      change: { kind: 'moveEvent', event: { startTime } },
      remarks: { flags: [{ doubt: 'secondEvent' }] },
    },
  ]);
});

test.each([
  ['Football is on 5 February at 10am.', 'Football match'],
  ['Концерт 5 февраля в 19:00 в филармонии.', 'Весенний концерт'],
])('"%s" does not restate "%s"', async (text, title) => {
  expect(await changesFrom(text, { events: [{ ...TRIP, title }] })).toMatchObject([
    { kind: 'addEvent' },
  ]);
});

test('a known event at another hour is a flagged move', async () => {
  const { cards } = await readWithOfflineReader('Sports day is on 23 June at 10am.', CALENDAR);

  expect(cards).toMatchObject([
    {
      change: { kind: 'moveEvent', before: { startTime: '09:30' }, event: { startTime: '10:00' } },
      remarks: { flags: [{ doubt: 'secondEvent' }] },
    },
  ]);
});

test.each([
  'Sports day is on 23 June.',
  'Camp starts on 17 March.',
  'The sports day picnic is on 23 June at 12.30pm.',
  'Sports day is on 23 June at 9.30am. Sports day resumes on 23 June at 1pm.',
  'There is also swimming on 19 January at 7am.',
  'There is also a museum trip on 5 February at 6pm.',
  'Swimming runs 16–19 February for the holiday crash course.',
])('"%s" moves nothing', async (text) => {
  const changes = await changesFrom(text, CALENDAR);

  expect(new Set(changes.map(({ kind }) => kind))).toEqual(new Set(['addEvent']));
});
