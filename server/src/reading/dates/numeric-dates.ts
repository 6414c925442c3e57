import { anyOf, pattern } from '../text/patterns';
import { MONTH, RANGE_WORD, WEEKDAY } from './calendar-words';
import { isOtherNumber } from './other-numbers';
import type { DayParts, Parser, Phrase } from './parsers';

const LAST_HOUR = 23;
const MONTHS_IN_A_YEAR = 12;

/** Up to 2159, a number is more likely a time with its colon left out. */
export const FULL_YEAR = /(?:19|20)\d\d|21[6-9]\d/;

const SCORE_WORD = anyOf`scor…, got, marks?, won, spellings?, rat(?:ed|ing),
  диктант…, результат…, оценк…, балл…, счет…`;
/** Marks out of ten or twenty, and a pair of Russian marks. */
const SCORE = /\/[12]0$|^[2-5]\/[2-5]$/;
const FRACTION = /^(?:1\/[234]|3\/4|24\/7)$/;
const FRACTION_OF = pattern`^ ${anyOf`
  of, an?, day, term, hour, price, size, mile, inch, cup, violin, length, час…, ставки`}`;

const CLOCK_WORD_BEFORE = pattern`(?:\<(?:at|в|начало|время)|@):? $`;
const CLOCK_WORD_AFTER = pattern`^ ?${anyOf`[ap]\.?m, утра, вечера, ч, час…`}`;
const CLOCK_ONLY = /\d\d?(?::\d\d|\.(?:00|1[3-9]|[2-5]\d))/;
const CLOCK_RANGE_BEFORE = pattern`(?<![\d.])${CLOCK_ONLY}${RANGE_WORD}$`;
const CLOCK_RANGE_AFTER = pattern`^${RANGE_WORD}(?=\d\d?\.)${CLOCK_ONLY}`;
const DATE_BEFORE = pattern`
  (?:(?:${MONTH}|\d{4}|[\d./]\d\d\))\.?,?|\d\.\d\d|завтра|сегодня)[ \t](?:[кс] )?$`;
const WEEKDAY_BEFORE = pattern`${WEEKDAY} [кс] $`;
const ROW_BEFORE = pattern`${WEEKDAY} $`;
const TIMED_ROW = pattern`${WEEKDAY} (?=\d\d?\.)${CLOCK_ONLY}`;
const TIME_AFTER = /^\.?,?[ \t](?:в |с )?\d\d?[:.]\d\d/;
const USUAL_TIME = /^(?:0?[7-9]|1\d|20)\.(?:05|10)$/;

function isScore(before: string): boolean {
  return SCORE_WORD.test(before.split(/[.!?] |\n/).at(-1) ?? '') && !/ (?:on|by|до) $/.test(before);
}

function isFraction({ text, before, after }: Phrase): boolean {
  if (FRACTION.test(text) && (text === '24/7' || FRACTION_OF.test(after))) return true;
  return SCORE.test(text) && isScore(before);
}

/** «10.05» is a day or a time by the words around it. In English it is nearly always a time. */
function isDottedDay({ parts, before, after }: Phrase): boolean {
  if (CLOCK_WORD_AFTER.test(after)) return false;
  if (/\bon $/.test(before) || !/[a-zа-я]/.test(before + after)) return true;
  if (parts.second?.length === 1 || isScore(before)) return false;
  if (Number(parts.first) > LAST_HOUR) return true;
  if (!/[а-я]/.test(before + after) || CLOCK_WORD_BEFORE.test(before)) return false;
  if (TIME_AFTER.test(after)) return true;
  if (CLOCK_RANGE_BEFORE.test(before) || CLOCK_RANGE_AFTER.test(after)) return false;
  if (DATE_BEFORE.test(before) || WEEKDAY_BEFORE.test(before)) return false;
  if (ROW_BEFORE.test(before) && TIMED_ROW.test(before + after)) return false;
  return !/^[^\n]* (?:стр|упр)/.test(after);
}

function isDay(phrase: Phrase): boolean {
  const { year, separator } = phrase.parts;
  if (year) return true;
  if (separator === '-' || isOtherNumber(phrase)) return false;
  return separator === '.' ? isDottedDay(phrase) : !isFraction(phrase);
}

export function fullYearOf(digits: string | undefined): number | undefined {
  return digits ? Number(digits.padStart(4, '20')) : undefined;
}

/** 14/5, 14.05, 14.05.27 and 14-05-2027. The order gives way where it would make no date. */
export function numericDate(isMonthFirst: boolean): Parser<DayParts> {
  return {
    pattern: pattern`
      \<(?<!\d[.:/]|/)(?<first>\d\d?)(?<separator>[./]| / |-(?=\d\d?-20\d\d))(?<second>\d\d?)
      (?:\k<separator>(?<year>${FULL_YEAR}|\d\d))?(?: ?г\>|\>)(?![.:/]\d)`,
    read(phrase) {
      if (!isDay(phrase)) return undefined;
      const first = Number(phrase.parts.first);
      const second = Number(phrase.parts.second);
      const year = fullYearOf(phrase.parts.year);
      const mayBeMonthFirst = phrase.parts.separator !== '.' || isMonthFirst;
      const startsWithMonth =
        second > MONTHS_IN_A_YEAR ? mayBeMonthFirst : isMonthFirst && first <= MONTHS_IN_A_YEAR;
      const [month, day] = startsWithMonth ? [first, second] : [second, first];
      const exists = month >= 1 && month <= MONTHS_IN_A_YEAR && day >= 1 && day <= 31;
      return exists ? { year, month, day, mayBeTime: USUAL_TIME.test(phrase.text) } : undefined;
    },
  };
}

export const yearFirstDate: Parser<DayParts> = {
  pattern: pattern`\<(?<year>20\d\d)[-./](?<month>\d\d?)[-./](?<day>\d\d?)(?!\d)`,
  read: ({ parts }) => ({
    year: Number(parts.year),
    month: Number(parts.month),
    day: Number(parts.day),
  }),
};
