import { expect, test } from 'vitest';

import { cardsOf, changesFrom, knownEvent, readWithOfflineReader, SWIMMING } from './steps';

const CHESS = knownEvent({
  title: 'Chess',
  date: '2027-01-14',
  startTime: '15:30',
  endTime: '16:30',
  place: 'Library',
  childIds: ['Leo'],
  rrule: 'FREQ=WEEKLY;BYDAY=TH;UNTIL=20270318',
});
const MARCH = ['2027-03-04', '2027-03-11', '2027-03-18'];
const NEW_TIME = 'From 4 March chess will be every Thursday at 4.15pm instead of 3.30pm.';

test.each([
  [NEW_TIME, 'Chess'],
  ['From 4 March chess is on Thursdays at 4.15pm instead of 3.30pm, until 18 March.', 'Chess'],
  ['С 4 марта шахматы будут по четвергам в 16:15 вместо 15:30.', 'Шахматы'],
])('"%s" replaces the rest of the series', async (text, title) => {
  const rest = { date: '2027-03-04', startTime: '16:15', rrule: CHESS.rrule };

  expect(await changesFrom(text, { events: [{ ...CHESS, title }] })).toMatchObject([
    { kind: 'cancelEvent', dates: MARCH },
    { kind: 'addEvent', event: rest },
  ]);
});

test('a series at a new time keeps what the letter does not change', async () => {
  const events = [{ ...CHESS, skippedDates: ['2027-03-11'] }];

  expect((await changesFrom(NEW_TIME, { events })).at(-1).event).toMatchObject({
    endTime: '17:15',
    place: 'Library',
    childIds: ['Leo'],
    skippedDates: ['2027-03-11'],
  });
});

test.each(['add', 'move'])(
  'a new weekday replaces the old when a model says %s',
  async (action) => {
    const repeat = { every: 'week', weekdays: ['FR'], until: null };
    const finding = { action, repeat, title: 'Chess', date: '2027-03-05', eventId: 'Chess' };

    expect(await cardsOf('Chess moves to Fridays from 5 March', finding, [CHESS])).toMatchObject([
      { change: { dates: MARCH } },
      { change: { event: { startTime: '15:30', rrule: 'FREQ=WEEKLY;BYDAY=FR;UNTIL=20270319' } } },
    ]);
  },
);

test.each([
  'From 18 March swimming on Thursdays will now be at 6pm.',
  'From 15 March, swimming moves from Thursdays to Fridays.',
  'Swimming moves from Thursdays to Fridays, starting 19 March.',
])('"%s" leaves the Tuesdays alone', async (text) => {
  const [cancellation] = await changesFrom(text, { events: [SWIMMING] });

  expect(cancellation.dates).toEqual(['2027-03-18', '2027-03-25']);
});

test.each([
  'Chess will now also run on Mondays at 4pm.',
  'Chess is now on Mondays at 4pm and Thursdays at 3.30pm.',
  'Chess is on Mondays at 4pm.',
  "Masha's chess is now on Thursdays at 5pm.",
])('"%s" cancels nothing', async (text) => {
  const changes = await changesFrom(text, { events: [CHESS] });

  expect(new Set(changes.map(({ kind }) => kind))).toEqual(new Set(['addEvent']));
});

test('a series at another hour, with no word of a change, is flagged', async () => {
  const text = 'Chess is every Thursday at 4pm until 18 March.';
  const flagged = { remarks: { flags: [{ doubt: 'secondEvent' }] } };

  const { cards } = await readWithOfflineReader(text, { events: [CHESS] });

  expect(cards).toMatchObject([flagged, flagged]);
});

test('a series that runs on into next term adds only its new lessons', async () => {
  const text = 'Chess will continue every Thursday at 3.30pm until 27 May.';

  expect(await changesFrom(text, { events: [CHESS] })).toMatchObject([
    { event: { date: '2027-03-25', rrule: 'FREQ=WEEKLY;BYDAY=TH;UNTIL=20270527' } },
  ]);
});

test.each([
  ['From 4 March chess will start at 4.15pm instead of 3.30pm.', 'Chess'],
  ['Chess is moving to 4.15pm for the rest of term.', 'Chess'],
  ['С 4 марта шахматы переносятся на 16:15.', 'Шахматы'],
])('"%s" moves every later lesson', async (text, title) => {
  const known = { events: [{ ...CHESS, title }], today: '2027-03-01' };

  expect(await changesFrom(text, known)).toMatchObject([
    { kind: 'cancelEvent', dates: MARCH },
    { event: { date: '2027-03-04', startTime: '16:15', rrule: CHESS.rrule } },
  ]);
});

test('a move that does not say which of two weekdays it leaves is flagged', async () => {
  const text = 'Swimming moves to Fridays from 19 March.';

  const { cards } = await readWithOfflineReader(text, { events: [SWIMMING] });

  expect(cards[0].remarks.flags).toMatchObject([{ doubt: 'whichLessons' }]);
});

test('a move that leaves the rest of term unchanged moves one lesson', async () => {
  const text = 'Chess has moved from 4 March to 5 March, and the rest of term is unchanged.';

  expect(await changesFrom(text, { events: [CHESS] })).toMatchObject([{ kind: 'moveEvent' }]);
});

test('a cancellation for the rest of term takes every later lesson', async () => {
  const text = 'Chess is cancelled from 4 March for the rest of term.';

  expect(await changesFrom(text, { events: [CHESS] })).toMatchObject([{ dates: MARCH }]);
});

test.each([
  ['Swimming squad is now on Fridays at 6pm until 19 March.', 'Swimming', 'Swimming squad'],
  ['Football matches will now be on Fridays at 6pm.', 'Football', 'Football matches'],
  ['Church choir moves to Fridays at 6pm.', 'School choir', 'Church choir'],
  ['Tennis is now on Fridays at 6pm.', 'Table tennis', 'Tennis'],
  ['Синхронное плавание теперь по пятницам в 18:00.', 'Плавание', 'Синхронное плавание'],
])('"%s" is not about "%s"', async (text, knownTitle, title) => {
  const repeat = { every: 'week', weekdays: ['FR'], until: null };
  const finding = { title, repeat, date: '2027-01-08', startTime: '18:00' };

  expect(await cardsOf(text, finding, [{ ...CHESS, title: knownTitle }])).toMatchObject([
    { change: { kind: 'addEvent', event: { title } } },
  ]);
});

test.each([
  ['There is now chess on Saturdays at 9am from 6 February until 20 March.', 'Chess'],
  ['Chess moves to Wednesdays for the next two weeks.', 'Chess'],
  ['Next term, chess will be on Thursdays at 6pm instead of 3.30pm, until 15 July.', 'Chess'],
  ['Шахматы теперь будут и по пятницам в 15:30, до 19 марта.', 'Шахматы'],
  ['В феврале шахматы будут по средам вместо четверга.', 'Шахматы'],
])('"%s" leaves a doubt, so both cards are flagged', async (text, title) => {
  const { cards } = await readWithOfflineReader(text, { events: [{ ...CHESS, title }] });

  expect(cards.map(({ remarks }) => remarks.flags.length)).toEqual([1, 1]);
});

test('a change of timetable that is spelt out in full has no flag', async () => {
  const text = 'From 4 March chess is on Thursdays at 4.15pm instead of 3.30pm, until 18 March.';

  const { cards } = await readWithOfflineReader(text, { events: [CHESS] });

  expect(cards.map(({ remarks }) => remarks.flags)).toEqual([[], []]);
});

test("a new hour for one weekly lesson spares the week's other one", async () => {
  const mondays = { ...CHESS, id: 'Mondays', date: '2027-01-11', rrule: 'FREQ=WEEKLY;BYDAY=MO' };

  expect(await changesFrom(NEW_TIME, { events: [CHESS, mondays] })).toMatchObject([
    { eventId: 'Chess' },
    { event: { rrule: CHESS.rrule } },
  ]);
});

test("one child's new day spares the lessons that both children share", async () => {
  const events = [{ ...CHESS, childIds: ['Masha', 'Leo'] }];

  expect(await changesFrom("Leo's chess moves to Fridays at 5pm.", { events })).toMatchObject([
    { kind: 'addEvent' },
  ]);
});

test('a child who joins a series is offered its first lessons too', async () => {
  const text = 'Leo and Masha have chess every Thursday at 3.30pm until 27 May.';

  expect(await changesFrom(text, { events: [CHESS] })).toMatchObject([
    { event: { date: '2027-01-14' } },
  ]);
});
