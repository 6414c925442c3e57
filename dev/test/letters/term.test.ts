import { expect, test } from 'vitest';

import {
  changesFrom,
  knownEvent,
  readWithOfflineReader,
  SPORTS_DAY,
  SWIMMING,
} from '../../../server/test/reading/steps';
import { TERM_DIARY } from './samples';

async function remarksOf(text, known = {}) {
  const { cards } = await readWithOfflineReader(text, known);
  return cards.map((card) => card.remarks);
}

test.each([
  ['ourChildren', 4],
  ['everyone', 4],
  ['otherClasses', 6],
])("of a newsletter's fourteen dates, those for %s are %i", async (concerns, count) => {
  const remarks = await remarksOf(TERM_DIARY);

  expect(remarks.filter((each) => each.concerns === concerns)).toHaveLength(count);
});

test("a child's card gives its reason", async () => {
  const [, assembly] = await remarksOf(TERM_DIARY);

  expect(assembly.reasons).toEqual([{ kind: 'inClass', childId: 'Masha', className: 'Year 3' }]);
});

test('a timetable with no end becomes twelve weeks, marked as a guess', async () => {
  const { cards } = await readWithOfflineReader('Swimming every Tuesday 17:00');

  expect(cards).toMatchObject([
    {
      change: {
        event: {
          title: 'Swimming',
          date: '2027-01-12',
          startTime: '17:00',
          rrule: 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270330',
        },
      },
      remarks: { flags: [{ kind: 'guessedSeriesEnd' }] },
    },
  ]);
});

test('a timetable runs to the stated end of term', async () => {
  const { cards } = await readWithOfflineReader('Плавание по вторникам и четвергам до 25 марта');

  expect(cards).toMatchObject([
    {
      change: { event: { rrule: 'FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270325' } },
      remarks: { flags: [] },
    },
  ]);
});

test('a new series skips the break that its own letter announces', async () => {
  const text = 'Chess club is every Tuesday at 3.30pm. There is no club on 16 February.';

  expect(await changesFrom(text)).toMatchObject([{ event: { skippedDates: ['2027-02-16'] } }]);
});

test("another event's cancellation is no break in a new series", async () => {
  const text = 'Chess is every Tuesday at 3.30pm. The disco on 16 February is cancelled.';

  expect(await changesFrom(text)).toMatchObject([{ event: { skippedDates: [] } }]);
});

test("a timetable's rows for one lesson are one series", async () => {
  expect(await changesFrom('Пн 15:00 — хор\nПт 15:00 — хор')).toMatchObject([
    { event: { date: '2027-01-08', rrule: 'FREQ=WEEKLY;BYDAY=MO,FR;UNTIL=20270329' } },
  ]);
});

test("a week with no swimming cancels that week's lessons", async () => {
  expect(await changesFrom('No swimming 15–19 February', { events: [SWIMMING] })).toMatchObject([
    { kind: 'cancelEvent', eventId: 'Swimming', dates: ['2027-02-16', '2027-02-18'] },
  ]);
});

test('a moved sports day is one card against the existing event', async () => {
  const changes = await changesFrom('Sports day has moved to 1 July', { events: [SPORTS_DAY] });

  expect(changes).toMatchObject([
    { kind: 'moveEvent', before: { date: '2027-06-23' }, event: { date: '2027-07-01' } },
  ]);
});

test("Friday's trip being off leaves Friday's other event alone", async () => {
  const events = ['Piano', 'Museum trip'].map((title) => knownEvent({ title, date: '2027-01-08' }));

  expect(await changesFrom("Friday's trip is off", { events })).toMatchObject([
    { kind: 'cancelEvent', eventId: 'Museum trip' },
  ]);
});

test('a cancellation with no date finds its event by name', async () => {
  const changes = await changesFrom('Sports day is cancelled.', { events: [SWIMMING, SPORTS_DAY] });

  expect(changes).toMatchObject([{ kind: 'cancelEvent', eventId: 'Sports day' }]);
});

test.each([
  ["We won't be going to the theatre on 14 May.", 'Theatre trip'],
  ['14 мая в театр не идём.', 'Поход в театр'],
  ['Английский 14 мая провести не смогу.', 'Английский'],
])('"%s" cancels "%s"', async (text, title) => {
  const events = [knownEvent({ title, date: '2027-05-14' })];

  expect(await changesFrom(text, { events })).toMatchObject([{ kind: 'cancelEvent' }]);
});

test('a cancellation that depends on the weather cancels nothing', async () => {
  const text = 'If it rains, sports day will be cancelled.';

  expect(await changesFrom(text, { events: [SPORTS_DAY] })).toEqual([]);
});

test('a payment is a deadline of its own', async () => {
  expect(await changesFrom('The trip is on 14 May. Please pay by Friday 7 May.')).toMatchObject([
    { event: { title: 'Trip', date: '2027-05-14' } },
    { event: { title: 'Pay for the trip', date: '2027-05-07' } },
  ]);
});

test('the winter holidays are one span across the new year', async () => {
  const changes = await changesFrom('каникулы с 30 декабря по 9 января', { today: '2027-12-10' });

  expect(changes).toMatchObject([{ event: { date: '2027-12-30', endDate: '2028-01-09' } }]);
});

test('"tomorrow", forwarded two days late, counts from the message', async () => {
  const { cards } = await readWithOfflineReader('[05/01/2027, 18:02] Kate: The quiz is tomorrow');

  expect(cards).toMatchObject([
    { change: { event: { date: '2027-01-06' } }, remarks: { flags: [{ kind: 'inThePast' }] } },
  ]);
});

test('"tomorrow" with no date of its own says what it assumed', async () => {
  expect(await remarksOf('The quiz is tomorrow')).toMatchObject([
    { flags: [{ kind: 'assumedWrittenOn', date: '2027-01-07' }] },
  ]);
});

test('"14 May" read on 16 May is flagged as rolled into next year', async () => {
  expect(await remarksOf('Trip on 14 May', { today: '2027-05-16' })).toMatchObject([
    { flags: [{ kind: 'rolledToNextYear', passedDate: '2027-05-14' }] },
  ]);
});

test('"Friday 15 May" is flagged when that is a Saturday', async () => {
  expect(await remarksOf('Trip on Friday 15 May')).toMatchObject([
    { flags: [{ kind: 'wrongWeekday', writtenWeekday: 'FR' }] },
  ]);
});

test('a letter that names no child leaves the choice to a parent', async () => {
  expect(await changesFrom('Trip on 14 May, 9:00, museum')).toMatchObject([
    { event: { childIds: [], wholeFamily: false } },
  ]);
});

test('the reason for a break is not what is cancelled', async () => {
  const halfTerm = knownEvent({ title: 'Half term', date: '2027-02-15', endDate: '2027-02-19' });
  const text = 'There is no swimming 15–19 February because of half term.';

  expect(await changesFrom(text, { events: [halfTerm, SWIMMING] })).toMatchObject([
    { kind: 'cancelEvent', eventId: 'Swimming' },
  ]);
});

test('«танцев не будет» cancels «Танцы»', async () => {
  const events = [knownEvent({ title: 'Танцы', date: '2027-03-20' })];

  expect(await changesFrom('20 марта танцев не будет.', { events })).toMatchObject([
    { kind: 'cancelEvent' },
  ]);
});

test.each([
  ['The disco on 12 February is not cancelled.', 'Disco'],
  ['The disco that was cancelled is back on: Friday 12 February at 6pm.', 'Disco'],
  ['Дискотека 12 февраля в 18:00 не отменяется.', 'Дискотека'],
])('"%s" cancels nothing', async (text, title) => {
  const events = [knownEvent({ title, date: '2027-02-12', startTime: '18:00' })];

  expect(await changesFrom(text, { events })).toMatchObject([{ kind: 'addEvent' }]);
});

test.each([
  'We are back on 22 February.',
  "We'll be back on 22 February.",
  'Возобновляем 22 февраля.',
])('"%s" is no event', async (text) => {
  expect(await changesFrom(text)).toEqual([]);
});

test('a cancelled lesson spares an event of that day with a longer name', async () => {
  const events = [SWIMMING, knownEvent({ title: 'Swimming gala', date: '2027-02-16' })];

  expect(await changesFrom('Swimming on 16 February is cancelled.', { events })).toMatchObject([
    { eventId: 'Swimming' },
  ]);
});

test('a cancellation that gives a time spares the lesson at another', async () => {
  const events = [SWIMMING, { ...SWIMMING, id: 'Later', startTime: '18:00' }];

  const changes = await changesFrom('The 5pm swimming on 16 February is cancelled.', { events });

  expect(changes).toMatchObject([{ eventId: 'Swimming' }]);
});

test("another class's cancellation of an event that is for no one child is flagged", async () => {
  const events = [knownEvent({ title: 'Disco', date: '2027-03-05', wholeFamily: true })];

  expect(await remarksOf('The Year 4 disco on 5 March is cancelled.', { events })).toMatchObject([
    { flags: [{ doubt: 'whichEvent' }] },
  ]);
});
