import { MONTH, WEEKDAY } from '../dates/calendar-words';
import { MONTH_ALONE } from './line-shapes';
import { anyOf, pattern } from './patterns';

const UNFINISHED = pattern`(?:${anyOf`
  a, an, the, at, on, in, to, by, of, for, from, until, through, and, or, is, are, be, been, being,
  will, with, our, your, every, than,
  в, во, на, до, по, с, со, к, и, для, от, у, о, за, не, не позднее`}(?<!\d ?[a-zа-д])|[@&№])$`;

const DAY_NUMBER = /\d\d?(?:st|nd|rd|th|-го)?/;
const ROW_OF_MONTH = pattern`
  ^[^a-zа-я\d]*(?:${WEEKDAY},? )?${DAY_NUMBER}\>(?![:./]\d|[.)] )`;
const BROKEN_DATE = pattern`
  \<${DAY_NUMBER}\n${MONTH}(?!:$|\.? \d\d?\>(?![:.]\d))|
  (?<!\d\w?)[a-z],? ${MONTH}\n${DAY_NUMBER}[.,]`;

const PAUSE_AT_END = /(?:,| -|\|)$/;
const OPEN_BRACKET = /\([^()]*\n[^(]*\)|«[^«»]*\n[^«]*»/;
const PARTED_DATE = pattern`
  ${WEEKDAY}\n(?:\d|${MONTH})|${MONTH}\.?\n(?:20\d\d|${DAY_NUMBER}$)|\d\n[ap]\.?m\>`;
const LEANS_BACK = pattern`
  ^(?:[|«]|[\d:.]+(?: ?[ap]m)?$|(?:в|на|с|on|from) \d|${anyOf`
  at, to, by, until, till, and, or, of, до, по, и, а, не позднее`})`;

/** No line that a person typed ends with "on the", or between a day and its month. */
export function isCutShort(line: string, next: string, afterNext: string): boolean {
  const isMonthHeading = MONTH_ALONE.test(next) && ROW_OF_MONTH.test(afterNext);
  return UNFINISHED.test(line) || (BROKEN_DATE.test(`${line}\n${next}`) && !isMonthHeading);
}

/** Weaker signs, which tell only where the line is full: a comma, an open bracket, an "until". */
export function areLinked(line: string, next: string): boolean {
  if (PAUSE_AT_END.test(line) || LEANS_BACK.test(next)) return true;
  return [OPEN_BRACKET, PARTED_DATE].some((sign) => sign.test(`${line}\n${next}`));
}
