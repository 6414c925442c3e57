import { addDays, type Day, eachDay, type Weekday, weekdayOf } from '@pencilled/core/days';
import { firstOfWeekdays } from '@pencilled/core/series';

import { anyOf, pattern } from '../text/patterns';
import type { Sentence } from '../text/sentences';
import { cover, joinNeighbours, spansIn, surroundingsOf } from '../text/spans';
import { areListed } from './clauses';
import type { FoundDate, Page } from './found-date';
import { MOVED } from './wording';

const FORTNIGHTLY = anyOf`fortnightly, every (?:other|second|two|2) weeks?, раз в (?:две|2) недели`;
const WEEKLY = pattern`${FORTNIGHTLY}|${anyOf`
  weekly(?! news| bulletin| update), (?:every|each|once a|twice a) week,
  еженедельн…, каждую неделю, раза? в неделю`}`;
const TIMETABLE = anyOf`timetable, schedule, clubs, расписани[ея], график, кружки, секции`;
const ONE_WEEK_ONLY = anyOf`(?:this|next) week, (?:эт|следующ)… недел…, chang…, изменени…`;
const AND_BEFORE = /(?: and| и|,) (?:on |во? )?$/;

export function isTimetable(sentences: readonly Sentence[]): boolean {
  const headings = sentences.filter(({ text, index }) => index === 0 || !/[.!?]$/.test(text));
  return headings.some(({ text }) => TIMETABLE.test(text) && !ONE_WEEK_ONLY.test(text));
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
  if (!page.isTimetable || MOVED.test(sentence.text)) return false;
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
  const areAllWeekly = saysWeekly || isTimetableRow(first.sentence, page);
  const hasSeries = dates.some((found) => found.repeat);
  const marked = dates.map((found) => {
    if (found.basis !== 'weekday') return found;
    const isAnotherDay = hasSeries && AND_BEFORE.test(surroundingsOf(page.folded, found).before);
    const repeats = found.repeat || areAllWeekly || isAnotherDay;
    return repeats ? repeating(found, weekdaysOf(found), tomorrow) : found;
  });

  return joinNeighbours(marked, (series, next) => {
    if (!series.repeat || next.basis !== 'weekday') return undefined;
    if (!areListed(series, next, page.folded)) return undefined;
    const weekdays = [...weekdaysOf(series), ...weekdaysOf(next)];
    return repeating({ ...series, ...cover(series, next) }, weekdays, tomorrow);
  });
}
