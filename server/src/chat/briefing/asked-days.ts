import { formatDay } from '@pencilled/core/day-words';
import { addDays, addMonths, type Day, mondayOf } from '@pencilled/core/days';
import type { DayRange } from '@pencilled/core/fields';

import { type DateSettings, findDates } from '../../reading/dates/find-dates';
import { fold, pattern } from '../../reading/text/patterns';

const MAX_RANGES = 4;
const NEXT = pattern`next|(?:след(?:ующ[а-я]+|\.)?|будущ[а-я]+)`;
const WEEKEND = pattern`weekend|выходны[хе]`;
const WEEK = pattern`week|недел[еюя]`;
const MONTH = pattern`month|месяце?`;
const THIS = pattern`this|the|my|our|на|в|эт(?:ой|у|ом|от)`;

function weekOf(day: Day): DayRange {
  return { from: mondayOf(day), to: addDays(mondayOf(day), 6) };
}

function weekendOf(day: Day): DayRange {
  return { ...weekOf(day), from: addDays(mondayOf(day), 5) };
}

function monthOf(day: Day): DayRange {
  const from = `${day.slice(0, 8)}01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

/** "In May" and «в мае». */
function monthPatternOf(day: Day): RegExp {
  const russianStem = formatDay(day, 'month', 'ru').replace(/[ьй]$/, '');
  return pattern`\<(?:(?:in|during) ${fold(formatDay(day, 'month', 'en'))}|в ${russianStem}е)\>`;
}

function periodIn(folded: string, today: Day): DayRange | undefined {
  const months = Array.from({ length: 12 }, (_, count) => addMonths(today, count));
  const periods: [RegExp, DayRange][] = [
    [pattern`\<${NEXT} ${WEEKEND}\>`, weekendOf(addDays(today, 7))],
    [pattern`\<${WEEKEND}\>`, weekendOf(today)],
    [pattern`\<${NEXT} ${WEEK}\>`, weekOf(addDays(today, 7))],
    [pattern`\<${THIS} ${WEEK}\>`, { ...weekOf(today), from: today }],
    [pattern`\<${NEXT} ${MONTH}\>`, monthOf(addMonths(today, 1))],
    [pattern`\<${THIS} ${MONTH}\>`, { ...monthOf(today), from: today }],
    ...months.map((day): [RegExp, DayRange] => [monthPatternOf(day), monthOf(day)]),
  ];
  return periods.find(([words]) => words.test(folded))?.[1];
}

/** The days that a message names: its dates, or else a week, a weekend or a month. */
export function daysAskedAbout(text: string, settings: DateSettings): DayRange[] {
  const dates = findDates(text, settings).slice(0, MAX_RANGES);
  if (dates.length > 0)
    return dates.map(({ date, endDate }) => ({ from: date, to: endDate ?? date }));
  const period = periodIn(fold(text), settings.today);
  return period ? [period] : [];
}
