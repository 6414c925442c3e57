import { addDays, addMonths, type Day, mondayOf, sundayOf } from '@pencilled/core/days';
import type { DayRange } from '@pencilled/core/fields';

import { MONTH, monthNumberOf } from '../../reading/dates/calendar-words';
import { type DateSettings, findDates } from '../../reading/dates/find-dates';
import type { FoundDate } from '../../reading/dates/found-date';
import { anyOf, fold, pattern } from '../../reading/text/patterns';

const MAX_RANGES = 4;
export const PAST_TENSE = anyOf`
  (?:what|when|where|time) (?:was|were|did|happened), (?:was|were) there, был[аои]?(?! бы)`;
const LAST = pattern`last|прошл…`;
const NEXT = pattern`next|след…\.?|будущ…`;
const WEEKEND = pattern`weekend|выходны[хе]`;
const WEEK = pattern`week|недел[еюя]`;
const A_MONTH = pattern`month|месяце?`;
const THIS = pattern`this|the|my|our|на|в|эт(?:ой|у|ом|от)`;
const IN_A_MONTH = pattern`\<(?:in|during|for|в|на) (${MONTH})`;

function weekOf(day: Day): DayRange {
  return { from: mondayOf(day), to: sundayOf(day) };
}

function weekendOf(day: Day): DayRange {
  return { ...weekOf(day), from: addDays(mondayOf(day), 5) };
}

function monthOf(day: Day): DayRange {
  const from = `${day.slice(0, 8)}01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

function periodIn(folded: string, today: Day): DayRange | undefined {
  const monthName = IN_A_MONTH.exec(folded)?.[1];
  if (monthName) {
    const monthsAhead = (monthNumberOf(monthName) - Number(today.slice(5, 7)) + 12) % 12;
    return monthOf(addMonths(today, monthsAhead));
  }

  const periods: [RegExp, DayRange][] = [
    [pattern`\<${NEXT} ${WEEKEND}\>`, weekendOf(addDays(today, 7))],
    [pattern`\<${LAST} ${WEEKEND}\>`, weekendOf(addDays(today, -7))],
    [pattern`\<${WEEKEND}\>`, weekendOf(today)],
    [pattern`\<${NEXT} ${WEEK}\>`, weekOf(addDays(today, 7))],
    [pattern`\<${LAST} ${WEEK}\>`, weekOf(addDays(today, -7))],
    [pattern`\<${THIS} ${WEEK}\>`, { ...weekOf(today), from: today }],
    [pattern`\<${NEXT} ${A_MONTH}\>`, monthOf(addMonths(today, 1))],
    [pattern`\<${THIS} ${A_MONTH}\>`, { ...monthOf(today), from: today }],
  ];
  return periods.find(([words]) => words.test(folded))?.[1];
}

/** The date finder takes "Monday" and "4 January" to be the next ones. */
function lastTimeItWas(day: Day, basis: FoundDate['basis']): Day {
  if (basis === 'weekday') return addDays(day, -7);
  return basis === 'dayAndMonth' ? addMonths(day, -12) : day;
}

/** The days that a message names: its dates, or else a week, a weekend or a month. */
export function daysAskedAbout(text: string, settings: DateSettings): DayRange[] {
  const folded = fold(text).replace(/\s+/g, ' ');
  const dates = findDates(text, settings).slice(0, MAX_RANGES);
  const period = periodIn(folded, settings.today);
  if (period && dates.length === 0) return [period];

  return dates.map(({ date, endDate, basis }) => {
    const to = endDate ?? date;
    if (date <= settings.today || !PAST_TENSE.test(folded)) return { from: date, to };
    return { from: lastTimeItWas(date, basis), to: lastTimeItWas(to, basis) };
  });
}
