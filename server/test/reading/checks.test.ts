import { expect, test } from 'vitest';

import { cardFor } from './steps';

function flagsOf(text, finding, known = {}) {
  return cardFor(text, finding, known).remarks.flags;
}

test('a finding that the letter bears out has no flags', () => {
  expect(flagsOf('Trip on Friday 14 May, 9:00', { startTime: '09:00' })).toEqual([]);
});

test.each(['2026-05-14', '2028-05-14'])("code corrects the model's year in %s", (date) => {
  expect(cardFor('Trip on 14 May', { date }).change.event.date).toBe('2027-05-14');
});

test('a year that the letter states is kept', () => {
  expect(cardFor('Trip on 14 May 2028', {}).change.event.date).toBe('2028-05-14');
});

test("today's date with no year does not land next year", () => {
  expect(cardFor('Trip on 7 January', { date: '2028-01-07' })).toMatchObject({
    change: { event: { date: '2027-01-07' } },
    remarks: { flags: [] },
  });
});

test('code counts "tomorrow" from the date of the message', () => {
  const finding = { quote: 'Trip tomorrow', date: '2027-01-08' };

  const card = cardFor('[06/01/2027, 18:02] Kate: Trip tomorrow', finding);

  expect(card.change.event.date).toBe('2027-01-07');
});

test('"tomorrow" in a message that was just typed assumes nothing', () => {
  const known = { writtenOn: '2027-01-07' };

  expect(flagsOf('Trip tomorrow', { date: '2027-01-08' }, known)).toEqual([]);
});

test('a day that the date finder reads otherwise is flagged', () => {
  expect(flagsOf('Trip on 14 May', { date: '2027-05-15' })).toEqual([
    { kind: 'dateDisagrees', foundDate: '2027-05-14' },
  ]);
});

test('a quote with no day in it is flagged', () => {
  expect(flagsOf('The trip will be fun', {})).toEqual([{ kind: 'dateDisagrees', foundDate: null }]);
});

test('the old day of a move is flagged', () => {
  expect(flagsOf('The trip has moved from 14 May to 21 May', {})).toEqual([
    { kind: 'dateDisagrees', foundDate: '2027-05-21' },
  ]);
});

test('a span that the model cut short is flagged', () => {
  expect(flagsOf('Trip 14–16 May', { endDate: '2027-05-15' })).toEqual([
    { kind: 'dateDisagrees', foundDate: '2027-05-16' },
  ]);
});

test.each([
  ['a wrong', 'Trip on 14 May, 9:00', '19:00', '09:00'],
  ['a dropped', 'Trip on 14 May, 9:00', null, '09:00'],
  ['an invented', 'Trip on 14 May', '09:00', null],
])('%s time is flagged', (_, text, startTime, foundTime) => {
  expect(flagsOf(text, { startTime })).toEqual([{ kind: 'timeDisagrees', foundTime }]);
});

test("an old letter's day is flagged however long ago it passed", () => {
  expect(flagsOf('3 May 2026\n\nDear parents,\n\nThe trip is on 14 May.', {})).toEqual([
    { kind: 'rolledToNextYear', passedDate: '2026-05-14' },
  ]);
});

test('a day that has passed is flagged', () => {
  expect(flagsOf('Trip on 14 May 2026', { date: '2026-05-14' })).toEqual([{ kind: 'inThePast' }]);
});

test('an end before the start is left out', () => {
  const card = cardFor('Trip on 14 May, 9:00', { startTime: '09:00', endTime: '08:00' });

  expect(card.change.event.endTime).toBeNull();
});

test('a party that runs past midnight ends the next day', () => {
  const card = cardFor('Party on 14 May, 9pm-1am', { startTime: '21:00', endTime: '01:00' });

  expect(card.change.event).toMatchObject({ endDate: '2027-05-15', endTime: '01:00' });
});

test('an overlong title is cut to one line', () => {
  const card = cardFor('Trip on 14 May', { title: 'Trip\n'.repeat(100) });

  expect(card.change.event.title).toMatch(/^(Trip ){39}Trip$/);
});

const TUESDAYS = { every: 'week', weekdays: ['TU'], until: null };

test('a series has no phantom first day off its weekdays', () => {
  const card = cardFor('Judo on Tuesdays from 18 January', {
    date: '2027-01-18',
    repeat: TUESDAYS,
  });

  expect(card.change.event.date).toBe('2027-01-19');
});

test("an end that the model made up gives way to twelve weeks' guess", () => {
  const repeat = { ...TUESDAYS, until: '2027-12-28' };

  expect(cardFor('Judo on Tuesdays', { date: '2027-01-08', repeat })).toMatchObject({
    change: { event: { rrule: 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270330' } },
    remarks: { flags: [{ kind: 'guessedSeriesEnd' }] },
  });
});

test('a series on a weekday that the letter does not name is flagged', () => {
  expect(flagsOf('Judo on Mondays', { date: '2027-01-12', repeat: TUESDAYS })).toContainEqual({
    kind: 'dateDisagrees',
    foundDate: '2027-01-11',
  });
});
