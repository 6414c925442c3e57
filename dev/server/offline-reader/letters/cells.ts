import { findClasses } from '@pencilled/server/reading/people/classes';
import { anyOf, fold, pattern } from '@pencilled/server/reading/text/patterns';

import { eventNameIn } from './event-names';
import { CUT, isSmallWord } from './passages';
import { placeIn } from './places';

const MOST_WORDS = 6;

const CELL_BREAK = /[|\t,:;()@]| [-–—] |[.!?]+(?: |$)/;
const VERB = anyOf`
  is, are, will, be, has, have, we, you, i, it, please, can, should, must, takes?, [a-z]+'(?:ll|re),
  мы, вы, вас, у, будет, будут, [а-я]+(?:тся|[аяе]ем|ите|йте), пройд[еу]т, ждем, [еи]де[мт]`;
const FIELD_NAME = pattern`^${anyOf`
  dates?, when, time, where, subject, re, note, attention, important, thanks, sorry,
  location, адрес, ул, каб,
  дата, когда, время, начало, где, тема, внимание, важно, объявление, напомина…`}$`;
export const GREETING = pattern`^\W*${anyOf`
  dear, hi, hello, hey, good (?:morning|afternoon|evening), уважаем…, дорог…, добр(?:ый|ое), привет,
  здравствуйте`}`;
/** Without its preposition, «в библиотеку» would be left in the wrong case. */
const GOVERNED = /^\s*(?:во?|на|у|к|со?|по|за|для|от|из) [а-я]/i;

function withoutSmallEnds(cell: string): string {
  const words = cell.split(' ').filter((word) => /[\p{L}\d&]/u.test(word));
  const isTelling = (word: string): boolean =>
    !isSmallWord(word) || /^(?:no|last|starts|begins|ends)$/i.test(word);
  return words.slice(words.findIndex(isTelling), words.findLastIndex(isTelling) + 1).join(' ');
}

function isOnlyClass(cell: string): boolean {
  const words = fold(cell).match(/\p{L}{4,}/gu) ?? [];
  return words.length <= 1 && findClasses(fold(cell)).length > 0 && !eventNameIn(cell);
}

/** The parts of a line that could name something. */
export function cellsOf(words: string): string[] {
  return words
    .split(CELL_BREAK)
    .filter((cell) => !GOVERNED.test(cell) && !GREETING.test(fold(cell)))
    .map(withoutSmallEnds)
    .filter((cell) => /\p{L}{2}/u.test(cell) && !FIELD_NAME.test(fold(cell)) && !isOnlyClass(cell));
}

function withoutPlace(words: string): string {
  const place = placeIn(words);
  const isDestination =
    place && /(?:to|поездка|экскурсия|поход) (?:the )?$/i.test(words.split(place)[0] ?? '');
  return place && !isDestination && !(words.startsWith(place) && eventNameIn(words))
    ? words.replace(place, CUT)
    : words;
}

/** A row of a diary or a timetable has no verb, and one of its cells is its name. */
export function rowName(words: string): string | undefined {
  if (VERB.test(fold(words))) return undefined;
  const cells = cellsOf(withoutPlace(words));
  const cell = cells.find((each) => eventNameIn(each)) ?? cells[0];
  return cell && cell.split(' ').length <= MOST_WORDS ? cell : undefined;
}

/** The last resort for a name: a sentence's subject, or its first words. */
export function openingWords(words: string): string | undefined {
  const subject = cellsOf(words.slice(0, Math.max(0, fold(words).search(VERB)))).at(-1);
  const [longest] = cellsOf(words).sort((first, second) => second.length - first.length);
  const cell = subject ?? longest;
  return (cell && withoutSmallEnds(cell.split(' ').slice(0, MOST_WORDS).join(' '))) || undefined;
}
