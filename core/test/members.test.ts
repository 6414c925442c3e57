import { expect, test } from 'vitest';

import { ageOn, splitNames } from '../src/members';

test.each([
  ['2019-01-07', 8],
  ['2019-01-08', 7],
  ['2026-12-31', 0],
])('on 7 January 2027 a child born on %s is %i', (birthDate, age) => {
  expect(ageOn('2027-01-07', birthDate)).toBe(age);
});

test.each(['Year 3, 5Б', 'Year 3;5Б', ' Year 3 ,, 5Б, ', 'Year 3\n5Б\nYear 3'])(
  '%j is two names',
  (typed) => {
    expect(splitNames(typed)).toEqual(['Year 3', '5Б']);
  },
);
