import { expect, test } from 'vitest';

import { cardsOf, changesFrom, SWIMMING } from './steps';

const MASHAS = { ...SWIMMING, id: "Masha's", childIds: ['Masha'] };
const LEOS = { ...SWIMMING, id: "Leo's", childIds: ['Leo'], startTime: '16:00' };
const CANCEL = { action: 'cancel', title: 'Swimming', date: '2027-01-26', eventId: "Masha's" };

test.each(['Year 6 swimming on 26 January is cancelled', 'У Льва плавание 26 января отменяется'])(
  '"%s" cancels his lesson, though a model names his sister\'s',
  async (text) => {
    expect(await cardsOf(text, CANCEL, [MASHAS, LEOS])).toMatchObject([
      { change: { eventId: "Leo's", dates: ['2027-01-26'] } },
    ]);
  },
);

test('a move finds the lesson of the child whom it names', async () => {
  const text = "Leo's swimming has moved from 26 January to 27 January";
  const finding = { ...CANCEL, action: 'move', date: '2027-01-27' };

  expect(await cardsOf(text, finding, [MASHAS, LEOS])).toMatchObject([
    { change: { kind: 'moveEvent', eventId: "Leo's" } },
  ]);
});

test.each(['Year 4', 'Year 6'])(
  "a cancellation for %s of a Year 3 child's lesson is folded away",
  async (year) => {
    const cards = await cardsOf(`${year} swimming on 26 January is off`, CANCEL, [MASHAS]);

    expect(cards).toMatchObject([{ remarks: { concerns: 'otherClasses' } }]);
  },
);

test("a letter to one child's class can cancel the other's club", async () => {
  const quote = 'Swimming on 26 January is off.';

  const [card] = await cardsOf(`Dear Year 6 parents,\n\n${quote}`, { ...CANCEL, quote }, [MASHAS]);

  expect(card.remarks.concerns).toBe('ourChildren');
});

test("another class's event that the family took on is theirs to cancel", async () => {
  const joined = { ...MASHAS, sourcePhrase: 'Year 4 swimming is on Tuesdays and Thursdays' };

  const [card] = await cardsOf('Year 4 swimming on 26 January is off', CANCEL, [joined]);

  expect(card.remarks.concerns).toBe('everyone');
});

test("a move of a day's lessons that names no child moves both children's", async () => {
  const text = 'Swimming has moved from 26 January to 27 January';

  expect(await changesFrom(text, { events: [MASHAS, LEOS] })).toMatchObject([
    { eventId: "Masha's", event: { startTime: '17:00' } },
    { eventId: "Leo's", event: { startTime: '16:00' } },
  ]);
});

test.each([
  'Swimming on 26 January is cancelled because Year 4 need the pool',
  'Swimming on 26 January is cancelled due to the Year 6 gala',
  'Swimming on 26 January is cancelled as our instructor Leo is ill',
  'Плавание 26 января отменяется из-за соревнований 4 класса',
])('"%s" names others only in passing', async (text) => {
  expect(await cardsOf(text, CANCEL, [MASHAS, LEOS])).toMatchObject([
    { change: { eventId: "Masha's" }, remarks: { concerns: 'everyone' } },
  ]);
});

test.each([
  'Swimming on 26 January is cancelled because Leo is ill',
  'Swimming on 26 January is cancelled due to illness for Year 6',
  'Из-за карантина плавание 6 класса 26 января отменяется',
])('"%s" is still about his lesson', async (text) => {
  expect(await cardsOf(text, CANCEL, [MASHAS, LEOS])).toMatchObject([
    { change: { eventId: "Leo's" } },
  ]);
});

test("a move into another class's room is not folded away", async () => {
  const text = 'Swimming on 26 January has moved to 4pm in the Year 5 pool';
  const finding = { ...CANCEL, action: 'move', startTime: '16:00', place: 'Year 5 pool' };

  const [card] = await cardsOf(text, finding, [MASHAS]);

  expect(card.remarks.concerns).toBe('everyone');
});
