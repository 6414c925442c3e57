import { expect, test } from 'vitest';

import { changesFrom } from '../../../server/test/reading/steps';

test.each([
  ['Year 3 are off to Cobb Orchard on 14 May.', 'Cobb Orchard'],
  ['Встреча 14 мая в музее им. А. С. Пушкина.', 'В музее им. А. С. Пушкина'],
  ['Выставка пройдёт 14 мая в художественной школе.', 'В художественной школе'],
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
