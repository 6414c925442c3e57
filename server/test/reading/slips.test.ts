/** What the checks make of the slips that a hosted model is likely to make. */
import { expect, test } from 'vitest';

import { findingWith } from '../../src/reading/letter-model';
import { cardFor, readWithAnswer, SPORTS_DAY, SWIMMING } from './steps';

const CALENDAR = { events: [SWIMMING, SPORTS_DAY] };
const TUESDAYS = { every: 'week', weekdays: ['TU'], until: null };
const MOVE_LETTER = 'Sports day has moved from 23 June to 1 July';

function read(text, ...findings) {
  const usual = { quote: text, title: 'Trip', date: '2027-05-14' };
  return readWithAnswer(text, { findings: findings.map((it) => findingWith({ ...usual, ...it })) });
}

async function eventsIn(text, ...findings) {
  return (await read(text, ...findings)).cards.map((card) => card.change.event);
}

test.each(['"Trip on 14 May"', 'Trip on 14 May.', '…Trip on 14 May…', 'Trip | on 14 May'])(
  'the marks that a model added to %s do not cost the card',
  (quote) => {
    expect(cardFor('Trip on 14 May, 9:00', { quote }).sourcePhrase).toBe('Trip on 14 May');
  },
);

test('a quote that cuts a number in two gets no card', () => {
  expect(cardFor('Trip on 14 May', { quote: '4 May', date: '2027-05-04' })).toBeUndefined();
});

test('a quote that two messages share is taken from the one that fits', () => {
  const chat = '[04/01/2027, 18:02] Kate: Trip tomorrow\n[07/01/2027, 08:10] Kate: Trip tomorrow';

  const card = cardFor(chat, { quote: 'Trip tomorrow', date: '2027-01-08' });

  expect(card.change.event.date).toBe('2027-01-08');
});

test('the same row under two classes makes a card for each child', async () => {
  const row = { quote: 'Trip on 14 May' };

  const events = await eventsIn('Year 3:\nTrip on 14 May\n\nYear 6:\nTrip on 14 May', row, row);

  expect(events).toMatchObject([{ childIds: ['Masha'] }, { childIds: ['Leo'] }]);
});

test('a stray "today" in a quote does not become the day of the event', () => {
  const card = cardFor('Book today for our Easter Monday trip', { date: '2027-03-29' });

  expect(card.change.event.date).toBe('2027-03-29');
});

test('an event that the letter looks back on is flagged', () => {
  const card = cardFor('Our fair on 20 September was a success', { date: '2026-09-20' });

  expect(card.remarks.flags).toEqual([{ kind: 'rolledToNextYear', passedDate: '2026-09-20' }]);
});

test("a later year that the model took from the letter's heading is flagged", () => {
  const card = cardFor('Ski trip 2028\n\nWe leave on 13 February.', { date: '2028-02-13' });

  expect(card.remarks.flags).toEqual([{ kind: 'dateDisagrees', foundDate: '2028-02-13' }]);
});

test.each([
  ['as a new event', { action: 'add' }],
  ['with a garbled id', { action: 'move', eventId: 'Sprots day' }],
])('a move that comes %s makes no second event', (_, slip) => {
  const card = cardFor(MOVE_LETTER, { title: 'Sports day', date: '2027-07-01', ...slip }, CALENDAR);

  expect(card.change).toMatchObject({ kind: 'moveEvent', eventId: 'Sports day' });
});

test('a cancellation with no id finds its event by name', () => {
  const finding = { action: 'cancel', title: 'Sports day', date: '2027-06-23' };

  const card = cardFor('Sports day on 23 June is off', finding, CALENDAR);

  expect(card.change).toMatchObject({ kind: 'cancelEvent', eventId: 'Sports day' });
});

test("another class's cancellation leaves the family's event alone", () => {
  const finding = { action: 'cancel', title: 'Sports day', date: '2027-06-23' };

  expect(cardFor('Year 1 sports day on 23 June is off', finding, CALENDAR)).toBeUndefined();
});

test("a move of an event that is not on the letter's old day is flagged", () => {
  const finding = { action: 'move', eventId: 'Swimming', date: '2027-07-01' };

  expect(cardFor(MOVE_LETTER, finding, CALENDAR).remarks.flags).toEqual([
    { kind: 'dateDisagrees', foundDate: '2027-06-23' },
  ]);
});

test('a first lesson is not added beside its own series', async () => {
  const judo = { title: 'Judo', date: '2027-01-12', startTime: '17:00' };

  const events = await eventsIn(
    'Judo starts on 12 January. It is every Tuesday at 17:00.',
    { ...judo, quote: 'Judo starts on 12 January' },
    { ...judo, quote: 'every Tuesday at 17:00', repeat: TUESDAYS },
  );

  expect(events).toMatchObject([{ rrule: 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270330' }]);
});

test('two events at one hour that share a word keep a card each', async () => {
  const events = await eventsIn(
    'Junior choir and junior judo are on 14 May at 15:30',
    { title: 'Junior choir', startTime: '15:30' },
    { title: 'Junior judo', startTime: '15:30' },
  );

  expect(events).toHaveLength(2);
});

test('a weekday that the model left out of a series is also mentioned', async () => {
  const finding = { date: '2027-01-12', repeat: TUESDAYS };

  const { mentions } = await read('Judo on Tuesdays and Thursdays', finding);

  expect(mentions).toMatchObject([{ date: '2027-01-14' }]);
});

test('a second sitting that the model left out is also mentioned', async () => {
  const quote = 'Year 3 assembly is on 14 May at 9:00.';
  const text = `${quote} Year 6 assembly is on 14 May at 14:00.`;

  const { mentions } = await read(text, { quote, title: 'Assembly', startTime: '09:00' });

  expect(mentions).toMatchObject([{ time: '14:00' }]);
});

test('a fortnightly series that the model calls weekly stays fortnightly', () => {
  const card = cardFor('Judo every other Tuesday', { date: '2027-01-12', repeat: TUESDAYS });

  expect(card.change.event.rrule).toContain('INTERVAL=2');
});

test('a series that the model ends on another of the dates in the letter is flagged', () => {
  const text = 'Judo on Tuesdays until 23 March. The gala is on 9 February.';
  const repeat = { ...TUESDAYS, until: '2027-02-09' };

  expect(cardFor(text, { date: '2027-01-12', repeat }).remarks.flags).toEqual([
    { kind: 'dateDisagrees', foundDate: '2027-03-23' },
  ]);
});
