import { anyOf, matchesOf, pattern } from '../text/patterns';
import { surroundingsOf, textBetween } from '../text/spans';
import { RANGE_WORD } from './calendar-words';
import type { WrittenDay } from './parsers';
import { DEADLINE_BEFORE } from './wording';

const AUGUST = 8;
const LINES_OF_A_TITLE = 3;
const CHARACTERS_OF_A_WEEK = 800;

const SCHOOL_YEAR = /(?<![\d./])(20\d\d) ?[-/] ?(?:20)?[2-9]\d(?![./-]?\d)/;
const CALENDAR = anyOf`(?:term|holiday|key) dates, holidays, calendar, каникул…, календар…`;
const RANGE = pattern`^${RANGE_WORD}$`;
const WEEK_BEFORE = pattern`(?:^|\n)(?:\S+ ){0,2}${anyOf`week, w/[bc], недел[яю]`}[^\n\d.]*$`;
const HEADING_END = /^[^\n.!?]{0,30}\n/;
const ROW_START = /\n[^a-zа-я\d]*$/;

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

export function applyMonthHeadings(days: readonly WrittenDay[]): WrittenDay[] {
  let heading: WrittenDay | undefined;
  return days.flatMap((written) => {
    if (written.month && !written.day) {
      heading = written;
      return [];
    }
    if (!heading || !written.day || written.month) return written;
    return { ...written, month: heading.month, year: heading.year };
  });
}

/** Under "Week beginning 17 May", a row that starts with "Friday" is on the 21st. */
export function applyWeekHeadings(days: readonly WrittenDay[], folded: string): WrittenDay[] {
  let heading: WrittenDay | undefined;
  const dated = days.map((written) => {
    const { before, after } = surroundingsOf(folded, written);
    if (written.month && WEEK_BEFORE.test(before) && HEADING_END.test(after)) heading = written;
    if (!heading || written.start - heading.end > CHARACTERS_OF_A_WEEK) return written;
    const isRow = written.weekday && !written.day && !written.every && ROW_START.test(before);
    return isRow ? { ...written, weekOf: heading } : written;
  });
  // A day that only heads such rows is no event itself.
  return dated.filter((written, index) => dated[index + 1]?.weekOf !== written);
}
