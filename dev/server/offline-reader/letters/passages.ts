import type { Scan } from '@pencilled/server/reading/dates/find-dates';
import { type FoundDate, untilDated } from '@pencilled/server/reading/dates/found-date';
import { fold } from '@pencilled/server/reading/text/patterns';
import type { Sentence } from '@pencilled/server/reading/text/sentences';
import { type Span, spansIn, textOf } from '@pencilled/server/reading/text/spans';

import { SMALL_WORD } from './vocabulary';

/** Stands where a day or a time was cut out. */
export const CUT = '|';

const REACH = 8;
const PLAIN_WORD = /^\p{L}[\p{L}'’&-]*$|^st\.$/iu;

/** A passage without its days and times. */
export function wordsOf(scan: Scan, area: Span): string {
  const cuts = [...spansIn(scan.days, area), ...spansIn(scan.times, area)];
  let words = '';
  let position = area.start;
  for (const cut of cuts.sort((first, second) => first.start - second.start)) {
    words += scan.text.slice(position, cut.start) + CUT;
    position = cut.end;
  }
  return words + textOf(scan.text, { start: position, end: area.end });
}

/** The sentences before a date's own, nearest first, back to the date before it. */
export function sentencesAbove(scan: Scan, { sentence }: FoundDate): Sentence[] {
  const above = scan.sentences.slice(Math.max(0, sentence.index - REACH), sentence.index);
  return untilDated(above.toReversed(), scan);
}

export function sentencesBelow(scan: Scan, { sentence }: FoundDate): Sentence[] {
  return untilDated(scan.sentences.slice(sentence.index + 1, sentence.index + 1 + REACH), scan);
}

export function isSmallWord(word: string): boolean {
  return SMALL_WORD.exec(fold(word))?.[0] === fold(word);
}

/** The first few of the words, up to a small word or a mark. */
function leadingWords(words: readonly string[], most: number): string[] {
  const end = words.findIndex((word) => !PLAIN_WORD.test(word) || isSmallWord(word));
  return words.slice(0, Math.min(most, end === -1 ? most : end));
}

/** The words that belong with what comes right after the text: "Harwick Castle" before "Museum". */
export function wordsEnding(text: string, most: number): string[] {
  if (!text.endsWith(' ')) return [];
  return leadingWords(
    text
      .trimEnd()
      .split(/ |(?<=[\t\n(])/)
      .toReversed(),
    most,
  ).toReversed();
}

/** The words that belong with what came right before the text. */
export function wordsStarting(text: string, most: number): string[] {
  if (!text.startsWith(' ')) return [];
  return leadingWords(text.trimStart().split(/ |(?<!\bst)(?=[\s.,;:!?)])/i), most);
}
