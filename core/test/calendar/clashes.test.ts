import { expect, test } from 'vitest';

import { clashesOf } from '../../src/clashes';
import { saved, swimming, YEARS_AROUND } from './samples';

const LESSON = swimming({ endTime: '18:00', takerId: 'anna', place: 'Pool' });

function clashesWithLesson(known) {
  const event = saved({ date: '2027-01-12', startTime: '17:30', ...known });
  return clashesOf(event, [LESSON], YEARS_AROUND);
}

test.each([
  ['one child in two places', {}, ['masha']],
  ['the same start with no end', { startTime: '17:00' }, ['masha']],
  ['one adult in two places', { childIds: ['leo'], takerId: 'anna' }, ['anna']],
  ['an outing for the whole family', { childIds: [], wholeFamily: true }, ['masha']],
  ['a trip of several days', { date: '2027-01-11', endDate: '2027-01-13' }, ['masha']],
])('%s is a clash', (_name, known, memberIds) => {
  expect(clashesWithLesson(known)).toMatchObject([{ other: { date: '2027-01-12' }, memberIds }]);
});

test.each([
  ['another child', { childIds: ['leo'] }],
  ['one event straight after another', { startTime: '18:00' }],
  ['an earlier event of unknown length', { startTime: '16:45' }],
  ['an all-day event', { startTime: null }],
  [
    'one adult taking two children to one place',
    { childIds: ['leo'], takerId: 'anna', place: 'pool' },
  ],
])('%s is no clash', (_name, known) => {
  expect(clashesWithLesson(known)).toEqual([]);
});

test('two series clash only on the days that they share', () => {
  const clashes = clashesWithLesson({ rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,TH' });

  expect(clashes.map(({ other }) => other.date)).toEqual(['2027-01-12', '2027-01-26']);
});
