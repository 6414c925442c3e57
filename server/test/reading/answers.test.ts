import { problemsOf } from '@pencilled/core/event-rules';
import { eventFieldsSchema } from '@pencilled/core/events';
import { addDays, WEEKDAYS } from '@pencilled/core/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findingWith } from '../../src/reading/letter-model';
import { cardFor, readWithAnswer } from './steps';

const LETTER = 'The trip is on 14 May. The quiz is on 21 May at 6pm.';
const TRIP = findingWith({ quote: 'The trip is on 14 May', title: 'Trip', date: '2027-05-14' });
const QUIZ = findingWith({
  quote: 'The quiz is on 21 May at 6pm',
  title: 'Quiz',
  date: '2027-05-21',
  startTime: '18:00',
});

test('a model that invents a quote makes no card', async () => {
  const { cards } = await readWithAnswer(LETTER, {
    findings: [{ ...TRIP, quote: 'Zoo on 14 May' }],
  });

  expect(cards).toEqual([]);
});

test('a date that the model skips is also mentioned', async () => {
  const { mentions } = await readWithAnswer(LETTER, { findings: [TRIP] });

  expect(mentions).toEqual([
    {
      date: '2027-05-21',
      time: '18:00',
      sourcePhrase: 'The quiz is on 21 May at 6pm.',
      phraseStart: 23,
    },
  ]);
});

test("a skipped event on another card's day is also mentioned", async () => {
  const text = 'The trip is on 14 May. The quiz is on 14 May.';

  const { mentions } = await readWithAnswer(text, { findings: [TRIP] });

  expect(mentions).toMatchObject([{ sourcePhrase: 'The quiz is on 14 May.' }]);
});

test("neither the letter's own date nor a past event is mentioned", async () => {
  const text = '7 January 2027\n\nThe fair on 5 December was a success.';

  expect((await readWithAnswer(text, { findings: [] })).mentions).toEqual([]);
});

test('an event that the model gives twice makes one card', async () => {
  expect((await readWithAnswer(LETTER, { findings: [TRIP, TRIP] })).cards).toHaveLength(1);
});

test("an identity document's dates stay off the family's cards", async () => {
  const reading = await readWithAnswer(LETTER, { kind: 'identityDocument', findings: [TRIP] });

  expect(reading).toMatchObject({ cards: [], mentions: [] });
});

test.each([
  { date: 'soon' },
  { date: '2027-02-30' },
  { startTime: '6pm' },
  { action: 'create' },
  { who: 'Masha' },
  { title: undefined },
  { repeat: { every: 'month', weekdays: [], until: null } },
])('a finding with %o is only mentioned, beside the other cards', async (fault) => {
  const reading = await readWithAnswer(LETTER, { findings: [TRIP, { ...QUIZ, ...fault }] });

  expect(reading).toMatchObject({
    cards: [{ change: { event: { title: 'Trip' } } }],
    mentions: [{ date: '2027-05-21', time: '18:00' }],
  });
});

test('a letter whose only finding is malformed still has its date mentioned', async () => {
  const reading = await readWithAnswer(TRIP.quote, { findings: [{ ...TRIP, date: '14 May' }] });

  expect(reading).toMatchObject({ cards: [], mentions: [{ date: '2027-05-14' }] });
});

test.each([
  { findings: undefined },
  { findings: 'A trip on 14 May' },
  { findings: ['A trip on 14 May', null] },
  { findings: [{ event: 'Trip', when: '2027-05-14' }] },
  { findings: [TRIP], kind: 'poem' },
])('an answer of the wrong shape fails the reading: %j', async (answer) => {
  await expect(readWithAnswer(LETTER, answer)).rejects.toMatchObject({ code: 'modelFailed' });
});

test('more than a hundred findings are refused', async () => {
  const reading = readWithAnswer(LETTER, { findings: Array(101).fill(TRIP) });

  await expect(reading).rejects.toMatchObject({ code: 'tooManyCards' });
});

test("a letter's language is its own, not the household's", async () => {
  const reading = await readWithAnswer('У Маши sports day 14 мая', { findings: [] });

  expect(reading.language).toBe('ru');
});

test('whatever a model finds, the card lacks at most its audience', () => {
  const day = fc.integer({ min: -800, max: 800 }).map((days) => addDays('2027-01-07', days));
  const time = fc.constantFrom(null, '00:00', '03:00', '09:00', '23:30');
  const repeat = fc.record({
    every: fc.constantFrom('week', 'otherWeek'),
    weekdays: fc.subarray([...WEEKDAYS]),
    until: fc.option(day),
  });
  const finding = fc.record({
    title: fc.string({ maxLength: 400, size: 'max' }),
    date: day,
    endDate: fc.option(day),
    startTime: time,
    endTime: time,
    repeat: fc.option(repeat, { freq: 2 }),
  });
  const text = fc.constantFrom(
    'Trip tomorrow',
    'Trip 14–16 May',
    'Judo on Mondays until 8 January',
  );

  fc.assert(
    fc.property(text, finding, (letter, found) => {
      const event = eventFieldsSchema.parse(cardFor(letter, found).change.event);
      expect(problemsOf(event)).toEqual(['needsAudience']);
    }),
    { seed: 1, numRuns: 300 },
  );
});
