import { addDays, addMonths, type Day, eachDay, weekdayOf } from '@pencilled/core/days';
import { firstOfWeekdays } from '@pencilled/core/series';
import { GB } from 'chrono-node/en';
import { casual as russian, type ParsedResult } from 'chrono-node/ru';

import { anyOf, pattern } from '../text/patterns';
import { dayFrom, nextOccurrence } from './calendar-days';
import { MONTH, monthNumberOf, WEEKDAY, weekdayNamed } from './calendar-words';
import type { DayParts, Parser } from './parsers';

/** Chrono needs a day to count from even for a whole date. This year has a 29 February. */
const ANY_LEAP_DAY = '2028-02-29';

const ORDINAL = pattern`(?:(?:twenty|thirty|двадцать|тридцать)[ -])?${anyOf`
  first, second, third, (?:four|fif|six|seven|eigh|nin|ten|eleven|twelf|[a-z]+teen|[a-z]+tie)th,
  (?:перв|втор|четверт|пят|шест|седьм|восьм|девят|десят|[а-я]+дцат)(?:ое|ого|ому),
  треть(?:е|его|ему)`}`;
const COUNT = anyOf`
  \d\d?, an?, one, two, three, four, five, six, seven, ten, одну, один, дв[ае], три, четыре, пять`;
const NTH = ['first', 'second', 'third', 'fourth'];

/**
 * Chrono is given one short phrase at a time: over a whole letter it finds dates in prices and
 * school years, and it cannot count from each message's own day.
 */
function readWithChrono(phrase: string, from: Day): ParsedResult['start'] | undefined {
  const chrono = /[а-я]/.test(phrase) ? russian : GB;
  const reference = { instant: new Date(`${from}T12:00Z`), timezone: 0 };
  return chrono.parse(phrase, reference)[0]?.start;
}

function countWithChrono(phrase: string, from: Day): Day | undefined {
  const read = readWithChrono(phrase, from);
  return read && dayFrom(read.get('year') ?? 0, read.get('month') ?? 0, read.get('day') ?? 0);
}

/** "The second of March", "March first", «восемнадцатого февраля». */
const spelledOutDate: Parser<DayParts> = {
  pattern: pattern`
    (?:${ORDINAL} (?:(?:day )?of |(?=[а-я]))${MONTH}|
    (?!may first)${MONTH} (?:the )?(?=[a-z])${ORDINAL}(?! grade))
    (?:,? 20\d\d)?`,
  read({ text }) {
    const plain = text.replace(/ (?:day|the) /, ' ').replace(/му /, 'го ');
    const read = readWithChrono(plain, ANY_LEAP_DAY);
    if (!read?.isCertain('day')) return undefined;
    const year = read.isCertain('year') ? Number(read.get('year')) : undefined;
    return { year, month: Number(read.get('month')), day: Number(read.get('day')) };
  },
};

/** "In two weeks", "3 days from today", «через неделю». */
const countedDay: Parser<DayParts> = {
  pattern: pattern`
    (?:\<in )?${COUNT} (?:days?|weeks?) (?:from|after) (?:today|tomorrow|now)\>|
    \<in ${COUNT} (?:days?|weeks?|fortnight)\>|
    \<через (?:${COUNT} )?(?:день|дня|дней|недел[юиь])\>`,
  read: ({ text }) => ({
    countFrom: (day) => countWithChrono(text.replace('a fortnight', '2 weeks'), day),
  }),
};

function nearDay(words: RegExp, daysAhead: number): Parser<DayParts> {
  return { pattern: words, read: () => ({ countFrom: (day) => addDays(day, daysAhead) }) };
}

/** "A week on Saturday". */
const weekAfterWeekday: Parser<DayParts> = {
  pattern: pattern`\<(?<!(?:once|twice|times|days?|hours?|\d) )a week (?:on|from) (?<name>${WEEKDAY})`,
  read({ parts: { name = '' } }) {
    const weekday = weekdayNamed(name);
    return weekday && { countFrom: (day) => firstOfWeekdays([weekday], addDays(day, 8)) };
  },
};

/** "The 20th of next month". */
const dayOfNextMonth: Parser<DayParts> = {
  pattern: pattern`\<(?<day>\d\d?)(?:st|nd|rd|th)? (?:day )?of (?:the )?next month`,
  read: ({ parts }) => ({
    countFrom: (day) =>
      nextOccurrence({ day: Number(parts.day) }, addMonths(`${day.slice(0, 8)}01`, 1)),
  }),
};

/** "The first Tuesday of October", "the last Friday in May". */
const weekdayOfMonth: Parser<DayParts> = {
  pattern: pattern`
    \<(?<nth>${NTH.join('|')}|last) (?<weekday>${WEEKDAY}) (?:of|in) (?<month>${MONTH})`,
  read: ({ parts: { nth = '', weekday = '', month = '' } }) => ({
    countFrom(day) {
      const first = nextOccurrence({ month: monthNumberOf(month), day: 1 }, `${day.slice(0, 8)}01`);
      const days = first ? eachDay(first, addDays(addMonths(first, 1), -1)) : [];
      return days.filter((each) => weekdayOf(each) === weekdayNamed(weekday)).at(NTH.indexOf(nth));
    },
  }),
};

export const WORDED_DAY_PARSERS = [
  spelledOutDate,
  countedDay,
  weekAfterWeekday,
  dayOfNextMonth,
  weekdayOfMonth,
  nearDay(anyOf`yesterday, last night, вчера`, -1),
  nearDay(anyOf`today, tonight, this (?:morning|afternoon|evening), сегодня, сегодняшн…`, 0),
  nearDay(anyOf`tomorrow, tmrw?, завтра, завтрашн…`, 1),
  nearDay(anyOf`(?:the )?day after tomorrow, послезавтра`, 2),
];
