import { anyOf, pattern } from '../text/patterns';
import {
  LIST_WORD,
  MONTH,
  monthNumberOf,
  RANGE_WORD,
  SHORT_MONTH,
  WEEKDAY,
} from './calendar-words';
import { FULL_YEAR, fullYearOf } from './numeric-dates';
import { CURRENCY_BEFORE, isLabelled, isOtherNumber } from './other-numbers';
import type { DayParts, Parser, Phrase } from './parsers';

const NUMBER = /3[01]|[12]\d|0?[1-9]/;
const ORDINAL_ENDING = /st|nd|rd|th|-?(?:[ое]?го|о?е|о?му)/;
const ANY_DAY = pattern`${NUMBER}${ORDINAL_ENDING}?`;
const DAY = pattern`(?<!\d[:.]?)(?<day>${NUMBER})(?<ending>${ORDINAL_ENDING})?`;
const NAMED_MONTH = pattern`(?<month>${MONTH})(?:(?<=${SHORT_MONTH})\.(?=,? \d))?`;
const NOT_A_TIME = pattern`(?![:.]\d| ?[ap]\.?m\>| o'clock)`;
const YEAR = pattern`(?:(?:,? |[-/]| in )(?<year>${FULL_YEAR})(?: ?г(?:ода)?)?\>)?`;
const LINK = pattern`(?:${RANGE_WORD}|${LIST_WORD})(?:${WEEKDAY},? )?`;

const VERB_AFTER_MAY = pattern`^ ${anyOf`
  be, not, also, have, need, bring, wear, come, wish, want, like, attend, take, use, leave, join`}`;
/** «Улица 9 Мая» is an address, and «концерт к 8 Марта» is held on some other day. */
const NAME_BEFORE = pattern`${anyOf`
  ул, улиц…, проспект…, площад…, посвященн…(?: празднику| дню)?, честь, праздник[ау], наступающим,
  (?:утренник|концерт|праздник|подар|открытк|поделк|выставк)… к`}\.? «?$`;
const COUNTED_THING = pattern`^[ -](?:(?:and|&|to|или|и) \S+ |\d\S* )?${anyOf`
  grade…, floor, birthday, place, prize, anniversary, century, year(?! \d), time, class, form,
  period, week, annual, edition, round, half, term, team, xi, street, avenue, day(?! of), quarter,
  semester, child, instal…, payment, session, lesson, класс…, кл, этаж…, урок…, мест…, корпус…,
  полугоди…, подъезд…`}`;
const DAY_WORD_BEFORE = pattern`(?:(?:\<the|${WEEKDAY},?) |\n)$`;
const WEEKDAY_STARTS_LINE = pattern`\n\W*${WEEKDAY} $`;

function toParts({ parts }: Phrase): DayParts {
  const month = parts.month ? monthNumberOf(parts.month) : undefined;
  return { year: fullYearOf(parts.year), month, day: Number(parts.day) };
}

/** "Year 5 may bring a sun hat", and "Grade 4 May 14". */
function isNumberOfSomethingElse({ parts, before, after }: Phrase): boolean {
  if (CURRENCY_BEFORE.test(before)) return true;
  if (parts.ending || parts.year) return false;
  if (parts.month === 'may' && VERB_AFTER_MAY.test(after)) return true;
  return /[a-z]/.test(parts.month ?? '') && isLabelled(before);
}

/** The 5 of "May 14 – 5 a side" or "May 14, 5th grade". */
function startsNextCell(phrase: Phrase): boolean {
  const { before, after } = phrase;
  const followsDash = before.endsWith(' - ') && /^ (?!at |in |from |for )[a-z]/.test(after);
  return followsDash || isOtherNumber(phrase) || COUNTED_THING.test(after);
}

/** 14 May, 14th of May 2027, «14-го мая», and a form's «14» мая. */
const dayThenMonth: Parser<DayParts> = {
  pattern: pattern`\<${DAY}(?: (?:day )?of |["»”] ?|[-/ ])?${NAMED_MONTH}${YEAR}`,
  read: (phrase) =>
    isNumberOfSomethingElse(phrase) || NAME_BEFORE.test(phrase.before)
      ? undefined
      : toParts(phrase),
};

/** May 14, May the 14th, Sep-23-2027. */
const monthThenDay: Parser<DayParts> = {
  pattern: pattern`
    (?=[a-z])${NAMED_MONTH}(?:,? (?:the )?|-)?${DAY}\>${NOT_A_TIME}(?! ${MONTH})${YEAR}`,
  read: toParts,
};

/** The 25 of "25–29 October" and the 12 of «12 и 14.05». */
const dayBeforeDate: Parser<DayParts> = {
  pattern: pattern`
    \<(?<!/)${DAY}(?!/)(?=(?:${LINK}${ANY_DAY}){1,12}(?: (?:of )?${MONTH}|\.(?:0[1-9]|1[0-2])\>))`,
  read: (phrase) =>
    isOtherNumber(phrase) || /(?:\bat| в) $/.test(phrase.before) ? undefined : toParts(phrase),
};

/** The 29 of "October 25–29". */
const dayAfterDate: Parser<DayParts> = {
  pattern: pattern`
    \<(?=\d)(?<=${MONTH}\.? (?:${ANY_DAY}${LINK}){1,12})
    ${DAY}\>(?!/)${NOT_A_TIME}(?!${RANGE_WORD}\d\d?(?:[:.]\d| ?[ap]\.?m))${YEAR}`,
  read: (phrase) => (startsNextCell(phrase) ? undefined : toParts(phrase)),
};

/** "On the 15th", "Tuesday 19th", «15-го», «до 10 числа». */
const dayAlone: Parser<DayParts> = {
  pattern: pattern`\<${DAY}\>(?<ofMonth> числа)?${NOT_A_TIME}(?![/-]\d)`,
  read(phrase) {
    const { parts, before, after } = phrase;
    if (COUNTED_THING.test(after)) return undefined;
    if (parts.ofMonth || parts.ending?.endsWith('го')) return toParts(phrase);
    if (parts.ending?.endsWith('му') && !/^ [а-я]/.test(after)) return toParts(phrase);
    const isDay = parts.ending
      ? DAY_WORD_BEFORE.test(before)
      : WEEKDAY_STARTS_LINE.test(before) && /^(?:\t|:| - )/.test(after);
    return isDay ? toParts(phrase) : undefined;
  },
};

/** A line that only names a month, over rows such as "Tue 2nd". */
const monthHeading: Parser<DayParts> = {
  pattern: pattern`(?<![^\n])(?<month>${MONTH})${YEAR}(?=:?\n)`,
  read: (phrase) => ({ ...toParts(phrase), day: undefined }),
};

export const MONTH_DATE_PARSERS = [
  dayThenMonth,
  monthThenDay,
  dayBeforeDate,
  dayAfterDate,
  dayAlone,
  monthHeading,
];
