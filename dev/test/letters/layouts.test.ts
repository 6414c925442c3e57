import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { changesFrom, readWithOfflineReader, SPORTS_DAY } from '../../../server/test/reading/steps';
import * as SAMPLES from './samples';

const SPELLINGS = {
  'upper case': (text) => text.toUpperCase(),
  CRLF: (text) => text.replaceAll('\n', '\r\n'),
  'CR alone': (text) => text.replaceAll('\n', '\r'),
  'a non-breaking space': (text) => text.replaceAll(' ', '\u00a0'),
  "an e-mail's quoting": (text) => text.replace(/^/gm, '> '),
};

function wrap(text, width) {
  return text.replace(new RegExp(`(?=.{${width + 1}})(.{1,${width}}) `, 'g'), '$1\n');
}

/** Up to letter case, and to the white space in their phrases. */
async function cardsOf(text) {
  const { cards } = await readWithOfflineReader(text, { events: [SPORTS_DAY] });
  return cards.map(({ change, remarks, sourcePhrase }) => {
    const words = sourcePhrase.split(/[\s>]+/);
    return JSON.stringify({ change, remarks, words }).toLowerCase();
  });
}

describe.each(Object.entries(SAMPLES))('%s', (_, text) => {
  test('has cards to compare', async () => {
    expect(await cardsOf(text)).not.toEqual([]);
  });

  test.each(Object.entries(SPELLINGS))('%s changes no card', async (_name, respell) => {
    expect(await cardsOf(respell(text))).toEqual(await cardsOf(text));
  });

  test('a hard wrap at any width changes no card, however it is spelled', async () => {
    const clean = await cardsOf(text);
    const widths = fc.integer({ min: 32, max: 100 });
    const spellings = fc.constantFrom(...Object.values(SPELLINGS));

    await fc.assert(
      fc.asyncProperty(widths, spellings, async (width, respell) => {
        expect(await cardsOf(respell(wrap(text, width)))).toEqual(clean);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

test('a destination in upper case is put in the nominative', async () => {
  const changes = await changesFrom('ЛЕТИМ В ПОРТУГАЛИЮ С 24 ИЮЛЯ ПО 7 АВГУСТА');

  expect(changes.at(-1)).toMatchObject({ trip: { destination: 'ПОРТУГАЛИЯ' } });
});
