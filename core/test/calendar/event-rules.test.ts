import { expect, test } from 'vitest';

import { problemsOf } from '../../src/event-rules';
import { saved } from './samples';

test.each([
  ['an all-day event', {}],
  ['a sleepover', { startTime: '18:00', endTime: '10:00', endDate: '2027-01-06' }],
  ['a series of one lesson', { rrule: 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270105' }],
  ['every other weekend', { endDate: '2027-01-07', rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=FR' }],
])('%s is valid', (_name, known) => {
  expect(problemsOf(saved(known))).toEqual([]);
});

test.each([
  [{ childIds: [] }, 'needsAudience'],
  [{ endDate: '2027-01-04' }, 'lastDayTooEarly'],
  [{ endDate: '2028-06-01' }, 'lastsTooLong'],
  [{ endTime: '10:00' }, 'endWithoutStart'],
  [{ startTime: '10:00', endTime: '10:00' }, 'endTooEarly'],
  [{ startTime: '10:00', endTime: '09:00', endDate: '2027-01-05' }, 'endTooEarly'],
  [{ rrule: '' }, 'unknownRepeat'],
  [{ rrule: 'FREQ=SECONDLY' }, 'unknownRepeat'],
  [{ rrule: 'FREQ=WEEKLY;INTERVAL=20;BYDAY=TU' }, 'unknownRepeat'],
  [{ rrule: 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270231' }, 'unknownRepeat'],
  [{ rrule: 'FREQ=WEEKLY' }, 'needsWeekday'],
  [{ rrule: 'FREQ=WEEKLY;BYDAY=TU', endDate: '2027-03-23' }, 'outlastsRepeat'],
  [{ rrule: 'FREQ=WEEKLY;BYDAY=FR;UNTIL=20270107' }, 'neverHappens'],
])('%j has the problem %s', (known, problem) => {
  expect(problemsOf(saved(known))).toEqual([problem]);
});
