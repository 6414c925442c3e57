import { addDays, type Day, daysBetween } from '@pencilled/core/days';
import { firstOfWeekdays, type Repeat, seriesDays, toRrule } from '@pencilled/core/series';

import { anyOf, pattern } from '../text/patterns';
import { cover, textOf } from '../text/spans';
import { NUMBER_WORD, numberOf } from './calendar-words';
import type { FoundDate, Page } from './found-date';
import { passedWithin } from './resolve-day';
import { CALLED_OFF } from './wording';

const SHORTEST_TERM = 20;
/** A series whose first day passed this recently is under way, not a year off. */
export const DAYS_UNDER_WAY = 120;
/** No real timetable has more, and each is compared with every series. */
const MOST_BOUNDS = 40;

const STARTS = anyOf`
  from, start…, begin…, commenc…, resum…, restart…, first, effective,
  со?(?= $), начина…, начн…, начало, старт…, перв…, возобновл…`;
const ENDS = anyOf`
  until, till, through, up to, ends?, ending, finish…, last, final,
  по(?= $), до(?= $), последн…, заканч…, законч…, заверш…, окончани…, конца`;
const OTHER_BUSINESS = anyOf`
  holidays?, break, pay…, fees?, book…, sign…, regist…, forms?, concert, show, match, game, gala,
  exam…, каникул…, о?плат…, запис…, заявлени…, сда[тй]…, внес…, принес…, справк…, концерт…,
  собрани…, соревновани…`;
const COUNTED_WEEKS = pattern`\<(?:for|в течение) (?<count>\d\d?|${NUMBER_WORD}) (?:weeks|недель)`;

interface Bound {
  readonly found: FoundDate;
  readonly from: Day | null;
  readonly until: Day | null;
}

/** The day of the last occurrence of a series that runs for so many weeks. */
export function lastDayAfterWeeks(weeks: number, firstDay: Day, repeat: Repeat): Day {
  const range = { from: firstDay, to: addDays(firstDay, weeks * 7 - 1) };
  return seriesDays(toRrule({ ...repeat, until: null }), firstDay, range).at(-1) ?? firstDay;
}

export function isTerm({ date, endDate }: FoundDate): boolean {
  return daysBetween(date, endDate ?? date) >= SHORTEST_TERM;
}

function toBound(found: FoundDate, { folded, today }: Page): Bound | [] {
  if (found.repeat || found.role === 'former') return [];
  const before = folded.slice(found.clause.start, found.start);
  if (CALLED_OFF.test(before) || OTHER_BUSINESS.test(before)) return [];
  if (found.endDate) return isTerm(found) ? { found, from: found.date, until: found.endDate } : [];
  if (found.role === 'deadline' && OTHER_BUSINESS.test(textOf(folded, found.clause))) return [];
  if (ENDS.test(before)) return { found, from: null, until: found.date };
  if (!STARTS.test(before)) return [];
  return { found, from: passedWithin(DAYS_UNDER_WAY, found, today) ?? found.date, until: null };
}

/** Those in the series' own sentence come first, then its line's, then its paragraph's. */
function nearestFirst(bounds: readonly Bound[], { sentence }: FoundDate): Bound[] {
  const nearness = ({ found }: Bound): number =>
    Number(found.sentence === sentence) +
    Number(found.sentence.line === sentence.line) +
    Number(found.sentence.paragraph === sentence.paragraph);
  return bounds.toSorted((first, second) => nearness(second) - nearness(first));
}

function withBounds(series: FoundDate, bounds: readonly Bound[]): FoundDate {
  const { repeat, sentence } = series;
  if (!repeat) return series;
  const start = bounds.find((bound) => bound.from);
  const date = firstOfWeekdays(repeat.weekdays, start?.from ?? series.date);

  const weeks = COUNTED_WEEKS.exec(`${sentence.text} ${start?.found.sentence.text}`)?.groups?.count;
  const countedEnd = weeks ? lastDayAfterWeeks(numberOf(weeks), date, repeat) : null;
  const until = repeat.until ?? bounds.find((bound) => bound.until)?.until ?? countedEnd;

  const beside = bounds.map(({ found }) => found).filter((found) => found.sentence === sentence);
  const timed = [series, ...beside, start?.found].find((found) => found?.startTime) ?? series;
  return {
    ...series,
    date,
    startTime: timed.startTime,
    endTime: timed.endTime,
    repeat: { ...repeat, until },
    passage: beside.reduce((span, found) => cover(span, found.passage), series.passage),
  };
}

/**
 * "From 12 January", "until 23 March" and a term's dates are a series' ends, not events. On a line
 * with no series of its own, they are every series' ends.
 */
export function boundSeries(dates: readonly FoundDate[], page: Page): FoundDate[] {
  const seriesLines = new Set(dates.flatMap((found) => (found.repeat ? found.sentence.line : [])));
  if (seriesLines.size === 0) return [...dates];
  const bounds = dates.flatMap((found) => toBound(found, page)).slice(0, MOST_BOUNDS);
  const used = new Set(bounds.map((bound) => bound.found));

  return dates.flatMap((found) => {
    if (!found.repeat) return used.has(found) ? [] : found;
    const applying = bounds.filter(({ found: { sentence } }) => {
      return sentence.line === found.sentence.line || !seriesLines.has(sentence.line);
    });
    return withBounds(found, nearestFirst(applying, found));
  });
}
