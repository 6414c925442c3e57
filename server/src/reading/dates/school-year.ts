import { anyOf, matchesOf, pattern } from '../text/patterns';
import { surroundingsOf, textBetween } from '../text/spans';
import { RANGE_WORD } from './calendar-words';
import type { WrittenDay } from './parsers';
import { DEADLINE_BEFORE } from './wording';

const AUGUST = 8;
const LINES_OF_A_TITLE = 3;

const SCHOOL_YEAR = /(?<![\d./])(20\d\d) ?[-/] ?(?:20)?[2-9]\d(?![./-]?\d)/;
const CALENDAR = anyOf`(?:term|holiday|key) dates, holidays, calendar, каникул…, календар…`;
const RANGE = pattern`^${RANGE_WORD}$`;

/** The year in which the school year begins, for a text titled "Term dates 2027/28". */
function firstYearOf(folded: string): number | undefined {
  const [year, another] = new Set(matchesOf(SCHOOL_YEAR, folded).map((match) => Number(match[1])));
  const isCalendar = folded
    .split(/\n+/, LINES_OF_A_TITLE)
    .some((line) => CALENDAR.test(line) && SCHOOL_YEAR.test(line) && !/(?<!г)[.!]$/.test(line));
  return isCalendar && !another ? year : undefined;
}

/** A school year's calendar may be sent a year ahead or half a year late: its title has the year. */
export function applySchoolYear(days: readonly WrittenDay[], folded: string): WrittenDay[] {
  const firstYear = firstYearOf(folded);
  return days.map((written, index) => {
    if (!firstYear || !written.month || written.year) return written;
    const previous = days[index - 1];
    // The summer holiday ends in the next school year, so a last day goes by its first.
    const endsRange = previous && RANGE.test(textBetween(folded, previous, written));
    if (endsRange || DEADLINE_BEFORE.test(surroundingsOf(folded, written).before)) return written;
    return { ...written, year: written.month < AUGUST ? firstYear + 1 : firstYear };
  });
}
