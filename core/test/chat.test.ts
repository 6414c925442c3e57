import { expect, test } from 'vitest';

import { isPastedLetter } from '../src/chat';

test.each([
  'Dear Parents, the disco is on 5 February.',
  'УВАЖАЕМЫЕ РОДИТЕЛИ! Собрание 14 мая.',
  'Spring term\n\nDisco 5 February\nTrip 14 May\nSports day 23 June',
  'The coach leaves at nine. '.repeat(20),
])('%j is a pasted letter', (text) => {
  expect(isPastedLetter(text)).toBe(true);
});

test.each(['When is swimming?', 'Remind me to buy:\n\n\nmilk\nbread', 'Dear assistant, hello'])(
  '%j is a typed message',
  (text) => {
    expect(isPastedLetter(text)).toBe(false);
  },
);
