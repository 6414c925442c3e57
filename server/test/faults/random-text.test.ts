import fc from 'fast-check';
import { expect, test } from 'vitest';

import { postLetter } from '../inbox/steps';
import { createParent } from './support/family';
import { replyWith, TRIP_FINDING, whenRead } from './support/letters';
import { SEED } from './support/seed';
import { useServers } from './support/servers';
import { STALL_MS } from './support/waiting';

const { first, model } = await useServers();

const LONGEST_LETTER = 100_000;
const WORDS = `Monday Tue Fridays May may February Sept every other next last today tomorrow from to
  until by at on and of the week term noon am pm moved cancelled instead Year Masha 1st 22nd 31st
  понедельник вт средам мая февраля сент каждый следующий сегодня завтра с по до в на и года вечера
  перенос отменяется 5Б 14-го 0 1 5 12 24 29 30 31 60 99 0000 1899 2027 9999 14.05 31/02/27 9:00 24:00
  10.30 2027-05-14 [14.05.2027, - – : . , ; ( ) | > İ ß ½ ٣ 😀 \u0301 \u200b \0`.split(/\s+/);

const word = fc.constantFrom(...WORDS);
const gap = fc.constantFrom(' ', ' ', ' ', '', '\n', '\n\n', '\t');
const dateLikeText = fc
  .array(fc.tuple(word, gap), { minLength: 5, maxLength: 600, size: 'max' })
  .map((parts) => parts.flat().join(''));

/** The model quotes the letter's start, so that the checks of a card run on it too. */
async function errorFromReading(parent, text) {
  model.willReply(replyWith([{ ...TRIP_FINDING, quote: text.slice(0, 80) }]));
  return (await whenRead(parent, await postLetter(parent, text))).error;
}

test.each([
  ['date words', dateLikeText],
  ['any characters', fc.string({ unit: 'binary', minLength: 20, maxLength: 2_000, size: 'max' })],
])('letters of %s in random order are read without a fault', async (_, anyText) => {
  const parent = await createParent(first);

  for (const text of fc.sample(anyText, { seed: SEED, numRuns: 40 })) {
    expect(await errorFromReading(parent, text), text).toBeNull();
  }
});

test.each([
  '1',
  '1.',
  '1 ',
  'a',
  '-',
  'x\n',
  '14 May, ',
  '14.05 в 9.00\n',
  'Mon, ',
  'every Tuesday 9:00 ',
])(
  'the longest letter of only %j does not stall its server',
  { timeout: STALL_MS },
  async (piece) => {
    const text = ''.padEnd(LONGEST_LETTER, piece);

    expect(await errorFromReading(await createParent(first), text)).toBeNull();
  },
);
