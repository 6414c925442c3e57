import { expect, test } from 'vitest';

import { locateQuote } from '../../src/reading/quotes';
import { cardFor } from './steps';

test.each([
  ['a line wrap', 'Note: trip on\r\n14 May.', 'trip on 14 May', 'trip on\r\n14 May'],
  ['a non-breaking space', 'Note: 14\u00a0May.', '14 May', '14\u00a0May'],
  ['upper case', 'NOTE: TRIP.', 'Trip', 'TRIP'],
  ['another dash', 'Note: 12–14 May.', '12-14 May', '12–14 May'],
  ['a ligature', 'Note: ﬁeld trip.', 'field trip', 'ﬁeld trip'],
  ['a decomposed letter', 'Note: музеи\u0306.', 'музей', 'музеи\u0306'],
])("a quote that differs by %s becomes the letter's own slice", (_, text, quote, sourcePhrase) => {
  expect(locateQuote(text, quote)).toEqual({ sourcePhrase, phraseStart: 6 });
});

test.each(['Trip on 15 May', '', ' \n'])('the quote %j gets no card', (quote) => {
  expect(cardFor('Trip on 14 May', { quote })).toBeUndefined();
});

test("a card knows where its phrase starts in the letter's own text", () => {
  const card = cardFor('Hello,\r\n\r\n  Trip on 14 May.', { quote: 'Trip on 14 May' });

  expect(card.phraseStart).toBe(12);
});

test('a long quote is cut to whole words round its date', () => {
  const card = cardFor(`${'before '.repeat(60)}trip on 14 May${' after'.repeat(60)}`, {});

  expect(card.sourcePhrase).toMatch(/^(before ){20}trip on 14 May( after){23}$/);
});
