import { expect, test } from 'vitest';

import {
  changesFrom,
  knownEvent,
  readWithOfflineReader,
  SPORTS_DAY,
} from '../../../server/test/reading/steps';

test.each([
  ['Year 3 are off to Cobb Orchard on 14 May.', 'Cobb Orchard'],
  ['Встреча 14 мая в музее им. А. С. Пушкина.', 'В музее им. А. С. Пушкина'],
  ['Выставка пройдёт 14 мая в художественной школе.', 'В художественной школе'],
  ['Экскурсия 14 мая\nКуда: хлебозавод', 'Хлебозавод'],
  ['The quiz is on 14 May, while I am at work.', ''],
  ['Репетиция будет только 14 мая, зал закрыт.', ''],
])('the place of "%s" is %j', async (text, place) => {
  expect(await changesFrom(text)).toMatchObject([{ event: { place } }]);
});

test.each(['Anyone know whether the quiz is on 14 May?', 'А разве викторина 14 мая?'])(
  'the doubt "%s" in a chat gets no card',
  async (question) => {
    expect(await changesFrom(`[07/01/2027, 08:02] Kate: ${question}`)).toEqual([]);
  },
);

test('a call for help in a chat announces its event', async () => {
  const chat = '[07/01/2027, 08:02] Kate: Can anyone help at the cake sale on 14 May?';

  expect(await changesFrom(chat)).toMatchObject([{ event: { date: '2027-05-14' } }]);
});

test('a short school day is an event, though it is worded like a cancellation', async () => {
  expect(await changesFrom('14 мая первого урока не будет, приходим к 9:20.')).toMatchObject([
    { kind: 'addEvent', event: { date: '2027-05-14', startTime: '09:20' } },
  ]);
});

test.each(['have taken the decision', 'are forced'])('"we %s to cancel" cancels', async (words) => {
  const changes = await changesFrom(`We ${words} to cancel Sports Day.`, { events: [SPORTS_DAY] });

  expect(changes).toMatchObject([{ kind: 'cancelEvent', eventId: 'Sports day' }]);
});

test('a quote does not end on the "not" of the day that it replaces', async () => {
  const { cards } = await readWithOfflineReader('The quiz is on Friday not Saturday.');

  expect(cards).toMatchObject([{ sourcePhrase: 'The quiz is on Friday' }]);
});

test.each([
  ['No football training tomorrow', 'Piano', []],
  ['Завтра тренировки не будет', 'Стоматолог', []],
  ['Football training tomorrow is at 6pm, not 5pm', 'Dentist', ['addEvent']],
  ['No lesson tomorrow', 'Piano', ['cancelEvent']],
  ['No swimming lesson tomorrow', 'Плавание', ['cancelEvent']],
  ['Your appointment tomorrow is at 11am, not 10am', 'Dentist', ['moveEvent']],
])('"%s", on a day that has only %s, gives %j', async (text, title, kinds) => {
  const events = [knownEvent({ title, date: '2027-01-08', startTime: '10:00' })];

  const changes = await changesFrom(text, { events });

  expect(changes.map(({ kind }) => kind)).toEqual(kinds);
});
