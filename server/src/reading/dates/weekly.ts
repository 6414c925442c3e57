import { addDays, type Day, eachDay, type Weekday, weekdayOf } from '@pencilled/core/days';
import { firstOfWeekdays } from '@pencilled/core/series';

import { anyOf, pattern } from '../text/patterns';
import type { Sentence } from '../text/sentences';
import { cover, joinNeighbours, type Span, spansIn, surroundingsOf } from '../text/spans';
import { LIST_WORD, WEEKDAY } from './calendar-words';
import { areListed } from './clauses';
import { type FoundDate, isCounted, type Page } from './found-date';
import type { WrittenDay } from './parsers';
import { isTerm } from './series-bounds';
import { CALLED_OFF, MOVED } from './wording';
import { isWeekdayAlone } from './written-days';

const FORTNIGHTLY = anyOf`fortnightly, every (?:other|second|two|2) weeks?, раз в (?:две|2) недели`;
const WEEKLY = pattern`${FORTNIGHTLY}|${anyOf`
  weekly(?! news| bulletin| update), (?:every|each|once a|twice a) week,
  еженедельн…, каждую неделю, раза? в неделю`}`;
const TIMETABLE = anyOf`timetable, schedule, clubs, расписани[ея], график, кружки, секции`;
const ONE_WEEK_ONLY = anyOf`(?:this|next) week, (?:эт|следующ)… недел…, chang…, изменени…`;
const LESSONS = anyOf`
  classes, lessons, sessions, practices, rehearsals, занятия, тренировки, репетиции`;
const ARE_HELD = anyOf`
  are, run, take place, will (?:be|run|take place), проходят, проводятся, будут проходить`;
const SEVERAL_WEEKDAYS = pattern`${WEEKDAY}${LIST_WORD}${WEEKDAY}`;
const HABIT = pattern`${LESSONS}(?::| ${ARE_HELD}| (?:- )?${SEVERAL_WEEKDAYS})|${anyOf`
  (?:club|group|choir|squad|team) (?:meets|runs|trains|rehearses), we (?:train|rehearse)`}`;
const STARTING_BEFORE = pattern`${anyOf`(?<!week )(?:starting|beginning)(?: on)?, начиная со?`} $`;
const AND_BEFORE = /(?: and| и|,) (?:on |во? )?$/;

/** A heading says so, or several rows each hold a bare weekday and a time. */
export function isTimetable(
  sentences: readonly Sentence[],
  days: readonly WrittenDay[],
  times: readonly Span[],
): boolean {
  const lines = sentences.filter(({ text, line }) => line === 0 || !/[.!?]$/.test(text));
  if (lines.some(({ text }) => ONE_WEEK_ONLY.test(text))) return false;
  const rows = lines.filter(
    (line) => spansIn(times, line).length > 0 && spansIn(days, line).some(isWeekdayAlone),
  );
  return rows.length > 1 || lines.some(({ text }) => TIMETABLE.test(text));
}

function repeating(found: FoundDate, weekdays: Weekday[], from: Day): FoundDate {
  const isFortnightly =
    found.repeat?.every === 'otherWeek' || FORTNIGHTLY.test(found.sentence.text);
  return {
    ...found,
    date: firstOfWeekdays(weekdays, from),
    endDate: null,
    repeat: {
      every: isFortnightly ? 'otherWeek' : 'week',
      weekdays: [...new Set(weekdays)],
      until: found.basis === 'weekday' ? null : found.endDate,
    },
  };
}

function weekdaysOf({ repeat, date, endDate }: FoundDate): Weekday[] {
  return repeat?.weekdays ?? eachDay(date, endDate ?? date).map(weekdayOf);
}

function isTimetableRow(sentence: Sentence, page: Page): boolean {
  if ([MOVED, CALLED_OFF, ONE_WEEK_ONLY].some((words) => words.test(sentence.text))) return false;
  if (!page.isTimetable) return HABIT.test(sentence.text);
  return !/[.!?]$/.test(sentence.text) || spansIn(page.times, sentence).length > 0;
}

/**
 * Makes one series of the listed weekdays of a sentence: "every Tuesday and Thursday", or a bare
 * «вт, чт» in a timetable. "Weekly from Tuesday 12 January" repeats on its date's weekday.
 */
export function joinWeekly(dates: readonly FoundDate[], page: Page): FoundDate[] {
  const [first, ...others] = dates;
  if (!first) return [];
  const saysWeekly = WEEKLY.test(first.sentence.text);
  if (saysWeekly && dates.every((found) => found.basis !== 'weekday')) {
    return [repeating(first, [weekdayOf(first.date)], first.date), ...others];
  }

  const tomorrow = addDays(page.today, 1);
  const hasBounds = dates.some(
    (found) =>
      isTerm(found) ||
      (!isCounted(found) && STARTING_BEFORE.test(surroundingsOf(page.folded, found).before)),
  );
  const areAllWeekly = saysWeekly || hasBounds || isTimetableRow(first.sentence, page);
  const hasSeries = dates.some((found) => found.repeat);
  const marked = dates.map((found) => {
    if (found.basis !== 'weekday') return found;
    const isAnotherDay = hasSeries && AND_BEFORE.test(surroundingsOf(page.folded, found).before);
    const repeats = found.repeat || areAllWeekly || isAnotherDay;
    return repeats ? repeating(found, weekdaysOf(found), tomorrow) : found;
  });

  return joinNeighbours(marked, (series, next) => {
    const areWeekdays = series.basis === 'weekday' && next.basis === 'weekday';
    if (!areWeekdays || !(series.repeat ?? next.repeat)) return undefined;
    if (!areListed(series, next, page.folded)) return undefined;
    const weekdays = [...weekdaysOf(series), ...weekdaysOf(next)];
    return repeating({ ...series, ...cover(series, next) }, weekdays, tomorrow);
  });
}
