import { MONTH, WEEKDAY } from '../dates/calendar-words';
import { MONTH_ALONE } from './line-shapes';
import { anyOf, pattern } from './patterns';

const UNFINISHED = pattern`(?:${anyOf`
  a, an, the, at, on, in, to, by, of, for, from, until, through, and, or, is, are, be, been, being,
  will, with, our, your, every, than,
  в, во, на, до, по, с, со, к, и, для, от, у, о, за, не, не позднее`}(?<!\d ?[a-zа-д])|[@&№])$`;

const DAY_NUMBER = /\d\d?(?:st|nd|rd|th|-го)?/;
const ROW_OF_MONTH = pattern`^[^a-zа-я\d]*(?:${WEEKDAY},? )?${DAY_NUMBER}\>(?![:./]\d|[.)] )`;
const BROKEN_DATE = pattern`
  \<${DAY_NUMBER}\n${MONTH}(?!:$|\.? \d\d?\>(?![:.]\d))|
  (?<!\d\w?)[a-z],? ${MONTH}\n${DAY_NUMBER}[.,]`;
const BROKEN_PAIR = /«[^«»]*\n[^«]*»|\bfrom \d.*\n(?:to|until) \d/;

const PAUSE_AT_END = /(?:,| -|\|)$/;
const OPEN_BRACKET = /\([^()]*\n[^(]*\)/;
const PARTED_DATE = pattern`
  ${WEEKDAY}\n(?:\d|${MONTH})|${MONTH}\.?\n(?:20\d\d|${DAY_NUMBER}$)|\d\n[ap]\.?m\>`;
const LEANS_BACK = pattern`^(?:[|«]|${anyOf`at, to, until, till, and, or, of, и, а`})`;
const PREPOSITION = anyOf`on, from, by, в, на, с, до, по, не позднее`;
const NUMBER = /[\d:./-]+(?:st|nd|rd|th| ?[ap]m)?/;
/** «До 25 марта» ends the line above, whereas «до 25 марта сдать деньги» is a line of its own. */
const NOTHING_BUT_WHEN = pattern`
  ^(?:${NUMBER}|${PREPOSITION}(?: (?:${PREPOSITION}|at|to|${NUMBER}|${MONTH}|${WEEKDAY}),?)+)$`;

/** No line that a person typed ends with "on the", or inside a date, a range or «a name». */
export function isCutShort(line: string, next: string, afterNext: string): boolean {
  const both = `${line}\n${next}`;
  const isMonthHeading = MONTH_ALONE.test(next) && ROW_OF_MONTH.test(afterNext);
  if (BROKEN_DATE.test(both) && !isMonthHeading) return true;
  return UNFINISHED.test(line) || BROKEN_PAIR.test(both);
}

/** Weaker signs, which tell only where the line is full: a comma, an open bracket, an "until". */
export function areLinked(line: string, next: string): boolean {
  if (PAUSE_AT_END.test(line) || LEANS_BACK.test(next) || NOTHING_BUT_WHEN.test(next)) return true;
  return [OPEN_BRACKET, PARTED_DATE].some((sign) => sign.test(`${line}\n${next}`));
}
