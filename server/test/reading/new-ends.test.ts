import { expect, test } from 'vitest';

import { cardsOf, changesFrom, knownEvent, readWithOfflineReader } from './steps';

const DAYS = { date: '2027-03-17', endDate: '2027-03-19' };

test.each([
  ['The residential will now end on Saturday 20 March.', 'Residential'],
  ['Half term has been extended until 20 March.', 'Half term'],
  ['Каникулы продлены до 20 марта.', 'Каникулы'],
])('"%s" keeps the first day', async (text, title) => {
  expect(await changesFrom(text, { events: [knownEvent({ title, ...DAYS })] })).toMatchObject([
    { kind: 'moveEvent', event: { date: '2027-03-17', endDate: '2027-03-20' } },
  ]);
});

test.each([
  ['The deadline to pay for the camp has been extended to 5 February.', 'Camp', 'Pay for the camp'],
  ['Payment for the camp is now due by 5 February.', 'Camp', 'Pay for the camp'],
  ['Срок оплаты лагеря перенесён на 5 февраля.', 'Лагерь', 'Оплатить лагерь'],
  ['Срок оплаты лагеря продлён до 5 февраля.', 'Лагерь', 'Оплатить лагерь'],
])('"%s" moves the deadline', async (text, camp, payment) => {
  const events = [
    knownEvent({ title: payment, date: '2027-01-29' }),
    knownEvent({ title: camp, ...DAYS }),
  ];

  expect(await changesFrom(text, { events })).toMatchObject([
    { kind: 'moveEvent', eventId: payment, event: { date: '2027-02-05', endDate: null } },
  ]);
});

test('an extended deadline leaves another payment alone', async () => {
  const events = [knownEvent({ title: 'Оплатить экскурсию', date: '2027-01-29' })];

  expect(await changesFrom('Срок оплаты лагеря продлён до 5 февраля.', { events })).toMatchObject([
    { kind: 'addEvent' },
  ]);
});

test.each(['Due to the snow the trip has moved to 23 February.', 'The trip is cancelled.'])(
  '"%s" is not about its payment',
  async (text) => {
    const events = [
      knownEvent({ title: 'Pay for the trip', date: '2027-01-29' }),
      knownEvent({ title: 'Trip', date: '2027-02-09' }),
    ];

    expect(await changesFrom(text, { events })).toMatchObject([{ eventId: 'Trip' }]);
  },
);

test.each([
  ['The second payment for the camp is now due by 12 February.', 'Pay for the camp'],
  ["Payment for next year's camp is now due by 28 January 2028.", 'Pay for the camp'],
  ['The deadline to pay for the camp has been extended to 5 February.', 'Camp consent form'],
  ['Теперь нужно оплатить вторую часть за лагерь до 12 февраля.', 'Оплатить лагерь'],
  ['Теперь нужно оплатить бассейн за март до 28 февраля.', 'Оплатить бассейн'],
])('"%s" is a new deadline beside "%s"', async (text, title) => {
  const events = [knownEvent({ title, date: '2027-01-29' })];

  expect(await changesFrom(text, { events })).toMatchObject([{ kind: 'addEvent' }]);
});

test.each([
  ['The exhibition ends on 28 March.', 'Trip to the exhibition'],
  ['Term ends on 26 March.', 'Half term'],
  ['Booking for the camp ends on 18 March.', 'Camp'],
  ['Выставка заканчивается 28 марта.', 'Поездка на выставку'],
])('"%s" leaves "%s" alone', async (text, title) => {
  const events = [knownEvent({ title, ...DAYS })];

  expect(await changesFrom(text, { events })).toMatchObject([{ kind: 'addEvent' }]);
});

test.each([
  ['The camp discount has been extended to 22 March.', { title: 'Camp', ...DAYS }],
  ['If it snows, half term may be extended to 22 March.', { title: 'Half term', ...DAYS }],
  ['Выставка продлена до 28 марта.', { title: 'Поездка на выставку', ...DAYS }],
  ['The final camp payment is now due by 22 March.', { title: 'Pay for camp', date: '2027-03-08' }],
])('"%s" may be no extension, so it is flagged', async (text, known) => {
  const { cards } = await readWithOfflineReader(text, { events: [knownEvent(known)] });

  expect(cards).toMatchObject([{ remarks: { flags: [{ doubt: 'whichEvent' }] } }]);
});

test('a payment named in passing does not move in place of its event', async () => {
  const text = 'To give everyone time to pay the trip has moved to 16 February';
  const finding = { action: 'move', title: 'Trip', eventId: 'Trip', date: '2027-02-16' };
  const events = [
    knownEvent({ title: 'Pay for the trip', date: '2027-01-29' }),
    knownEvent({ title: 'Trip', date: '2027-02-09' }),
  ];

  expect(await cardsOf(text, finding, events)).toMatchObject([{ change: { eventId: 'Trip' } }]);
});
