import { MESSAGE_STAMP } from '../text/blocks';
import { pattern } from '../text/patterns';
import { cover, joinNeighbours, surroundingsOf, textBetween, textOf } from '../text/spans';
import { LIST_WORD, RANGE_WORD } from './calendar-words';
import { applyMonthHeadings, applySchoolYear, applyWeekHeadings } from './headings';
import { MONTH_DATE_PARSERS } from './month-dates';
import { numericDate, yearFirstDate } from './numeric-dates';
import { runParsers, type WrittenDay } from './parsers';
import { namedWeekday, weekdayAdjective } from './weekdays';
import { WORDED_DAY_PARSERS } from './worded-days';
import { DEADLINE_BEFORE } from './wording';

const SAME_TOPIC_CHARACTERS = 300;

const BEFORE_DATE = /^\.?[,:]?\s?(?:[-|] |\(|the |on |во? )?$/;
const AFTER_DATE = /^\.?(?: ?\(|,? (?:во? )?|\t| [-|] )$/;
const LATER_CELL = /^[^.:\n]{4,80}(?:, |\t)$/;
const LINK = pattern`^\)?(?:${RANGE_WORD}|${LIST_WORD})$`;

export function isWeekdayAlone(written: WrittenDay): boolean {
  return written.weekday !== undefined && !written.day && !written.countFrom && !written.weekOf;
}

/** In «16.03 — олимпиада, 10.10» a cell that could be either is the time of the row's day. */
function dropTimes(days: readonly WrittenDay[], folded: string): WrittenDay[] {
  return joinNeighbours(days, (first, second) =>
    second.mayBeTime && LATER_CELL.test(textBetween(folded, first, second)) ? first : undefined,
  );
}

function startsMessage(written: WrittenDay, folded: string): boolean {
  const { before, after } = surroundingsOf(folded, written);
  return before.endsWith('\n') && MESSAGE_STAMP.test(textOf(folded, written) + after);
}

/** "Friday 14 May", "tomorrow, Friday", «завтра, 14 мая». */
function joinLeadingWords(days: readonly WrittenDay[], folded: string): WrittenDay[] {
  return joinNeighbours(days, (first, second) => {
    if (first.day || first.month || first.every) return undefined;
    if (!BEFORE_DATE.test(textBetween(folded, first, second))) return undefined;
    if (startsMessage(second, folded)) return undefined;
    if (second.day) return { ...second, ...cover(first, second), weekday: first.weekday };
    if (!first.countFrom || !isWeekdayAlone(second)) return undefined;
    return { ...first, ...cover(first, second), weekday: second.weekday };
  });
}

/** «19 дек (вс)», «14 мая, в пятницу». */
function joinTrailingWeekdays(days: readonly WrittenDay[], folded: string): WrittenDay[] {
  return joinNeighbours(days, (first, second) => {
    if (!first.day || first.weekday || !isWeekdayAlone(second) || second.every) return undefined;
    if (!AFTER_DATE.test(textBetween(folded, first, second))) return undefined;
    const end = folded[second.end] === ')' ? second.end + 1 : second.end;
    return { ...first, end, weekday: second.weekday };
  });
}

/** In "28–3 May" the 28th is in April. */
function withMonthOf(written: WrittenDay, neighbour: WrittenDay, comesFirst: boolean): WrittenDay {
  const { day = 0 } = written;
  const { year, month = 0, day: neighbourDay = 0 } = neighbour;
  const isInMonthBefore = comesFirst && day > neighbourDay;
  if (!isInMonthBefore) return { ...written, month, year: written.year ?? year };
  return month === 1
    ? { ...written, month: 12, year: year && year - 1 }
    : { ...written, month: month - 1, year };
}

/** Each day of "5, 12 and 19 March" takes the month from the next, or else from the one before. */
function shareMonths(days: readonly WrittenDay[], folded: string): WrittenDay[] {
  function passAlong(ordered: readonly WrittenDay[]): WrittenDay[] {
    let neighbour: WrittenDay | undefined;
    return ordered.map((written) => {
      const gap =
        neighbour &&
        textBetween(folded, neighbour, written) + textBetween(folded, written, neighbour);
      const needsMonth = written.day && !written.month && LINK.test(gap ?? '');
      neighbour =
        needsMonth && neighbour?.month
          ? withMonthOf(written, neighbour, written.start < neighbour.start)
          : written;
      return neighbour;
    });
  }
  return passAlong(passAlong(days).toReversed()).toReversed();
}

/** After "the party is on 21 May", "reply by the 14th" is in May and "by the 28th" in April. */
function applyEarlierMonths(days: readonly WrittenDay[], folded: string): WrittenDay[] {
  return days.map((written, index) => {
    const earlier = days[index - 1];
    if (!written.day || written.month || !earlier?.month || !earlier.day) return written;
    if (written.weekday || written.start - earlier.end > SAME_TOPIC_CHARACTERS) return written;
    const isDue = DEADLINE_BEFORE.test(surroundingsOf(folded, written).before);
    return withMonthOf(written, earlier, isDue);
  });
}

/** Every day that tidy, folded text names, with as much of it as is written. */
export function findWrittenDays(folded: string, isMonthFirst: boolean): WrittenDay[] {
  const parsers = [
    yearFirstDate,
    numericDate(isMonthFirst),
    ...MONTH_DATE_PARSERS,
    ...WORDED_DAY_PARSERS,
    namedWeekday,
    weekdayAdjective,
  ];
  const phrases = dropTimes(runParsers(parsers, folded), folded);
  const days = joinTrailingWeekdays(joinLeadingWords(phrases, folded), folded);
  return applyMonthHeadings(shareMonths(days, folded));
}

/** Fills in what a day leaves to the days above it. A letter's own date must not be among them. */
export function completeDays(days: readonly WrittenDay[], folded: string): WrittenDay[] {
  const withMonths = applyEarlierMonths(days, folded);
  return applyWeekHeadings(applySchoolYear(withMonths, folded), folded);
}
