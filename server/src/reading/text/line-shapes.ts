import { MONTH, WEEKDAY } from '../dates/calendar-words';
import { anyOf, matchesOf, pattern } from './patterns';

const SYMBOL_BULLET = /^[^\p{L}\p{N}\p{Sc}\s"'«“([№#@&<|-].{0,24}[\p{L}\p{N}]/u;
const NUMBER_BULLET = /^\d{1,2}[.)] /;
const DASH_BULLET = /^- /;
const BULLETS = [SYMBOL_BULLET, NUMBER_BULLET, DASH_BULLET];
const CELL_BREAK = /\t|\|/;

const A_DAY = pattern`
  \d\d?(?:st|nd|rd|th)? ${MONTH}|${MONTH}\.? \d|\d[./]\d\d?[./]\d|\d/\d|${WEEKDAY}|
  ${anyOf`tomorrow, (?:после)?завтра`}`;
const A_TIME = /\d[:.]\d\d|\d ?[ap]m/;
const VERB = anyOf`will, is, are, be, has, takes? place, будет, [а-я]+тся, пройд[еу]т`;

export const SENTENCE_MARK = /[.!?](?:$| (?!\d))/;
export const LABEL = /^[^:.,]{2,36}:(?: |$)/;
export const MONTH_ALONE = pattern`^${MONTH}(?: 20\d\d)?$`;
export const DAY_FIRST = pattern`^(?:во? )?(?:\d\d? ?- ?)?(?:${A_DAY}|\d\d?[./](?:0[1-9]|1[0-2]))`;

const ITEM_STARTS = [
  ...BULLETS,
  LABEL,
  DAY_FIRST,
  /^\d\d?[:.]\d\d.{0,24}[a-zа-я]{3}/,
  pattern`^[^\d:.,]{2,36} - (?:${A_DAY}|\d\d?[./]\d\d)`,
  MONTH_ALONE,
  /^(?:years?|grades?) \d/,
  /^\d\d?(?:[а-я] |[\d\s-]*(?:[ех] )?кл)/,
];

export function hasBullet(line: string): boolean {
  return BULLETS.some((bullet) => bullet.test(line));
}

export function looksLikeItem(line: string): boolean {
  return CELL_BREAK.test(line) || ITEM_STARTS.some((start) => start.test(line));
}

/** Two lines that start in the same way are items of a list. */
export function startAlike(first: string, second: string): boolean {
  return ITEM_STARTS.some((start) => start.test(first) && start.test(second));
}

export function cellBreaksIn(line: string): number {
  return matchesOf(CELL_BREAK, line).length;
}

export function saysWhen(line: string): boolean {
  return A_DAY.test(line) || A_TIME.test(line);
}

export function isSentence(line: string): boolean {
  return SENTENCE_MARK.test(line) || VERB.test(line);
}

/** "Cake sale 21 May 3pm": a day, and no sentence round it. */
export function isDiaryEntry(line: string): boolean {
  return A_DAY.test(line) && !isSentence(line);
}

export function areOfOneList(first: string, second: string): boolean {
  return startAlike(first, second) || [first, second].every(isDiaryEntry);
}
