/** Hermes runs on the polyfills, so they are forced here in place of Node's own Intl. */
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-numberformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@/config/polyfills';

import { instantOf, wallClockAt } from '@pencilled/core/days';

import { i18n } from '@/config/i18n';

test.each([
  ['Asia/Kathmandu', '17:45'],
  ['Europe/London', '13:00'],
  ['America/St_Johns', '09:30'],
  ['UTC', '12:00'],
])('noon UTC in July is known in %s', (zone, time) => {
  expect(wallClockAt(new Date('2027-07-01T12:00Z'), zone).time).toBe(time);
});

test('a wall-clock time after the clocks change has its instant', () => {
  const instant = instantOf({ day: '2027-03-30', time: '17:00' }, 'Europe/London');

  expect(instant.toISOString()).toBe('2027-03-30T16:00:00.000Z');
});

test.each([
  [21, '21 карточка ждёт решения'],
  [3, '3 карточки ждут решения'],
  [11, '11 карточек ждут решения'],
])('%i takes its Russian plural', (count, expected) => {
  expect(i18n.t('common.cardsWaiting', { count, lng: 'ru' })).toBe(expected);
});
