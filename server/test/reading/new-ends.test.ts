import { expect, test } from 'vitest';

import { changesFrom, knownEvent } from './steps';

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
