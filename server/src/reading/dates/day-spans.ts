import { addDays, type Day, daysBetween, eachDay, weekdayOf } from '@pencilled/core/days';
import { firstOfWeekdays } from '@pencilled/core/series';

import { anyOf, pattern } from '../text/patterns';
import { cover, joinNeighbours, surroundingsOf, textBetween, textOf } from '../text/spans';
import { nextOccurrence, partsOf } from './calendar-days';
import { RANGE_WORD } from './calendar-words';
import { type FoundDate, isCounted, type Page } from './found-date';
import { MOVED } from './wording';

const DAYS_IN_A_YEAR = 365;
const LONGEST_STAY = 92;

const TIME_OF_FIRST_DAY = /,? (?:at |в )?\(?\d\d?(?:[:.]\d\d ?(?:[ap]m)?| ?[ap]m)\)?/;
const RANGE = pattern`^\.?${TIME_OF_FIRST_DAY}?${RANGE_WORD}(?:[\d:.]+ ?[ap]m (?:on )?)?$`;
const MOVED_TO = pattern`${MOVED} (?:to|until) $`;
const COMES_OR_GOES = anyOf`
  leav…, depart…, sets? off, return…, back, выез[дж]…, отъезд…, отправлени…, сбор, возвращ…`;
const CHECK_IN = anyOf`check[ -]?in, заезд…, заселение`;

/** The words before the two ends of a stay or a journey. */
const ENDS = [
  {
    opens: pattern`${CHECK_IN}|${anyOf`arrival, arrive`}`,
    closes: anyOf`check[ -]?out, departure, depart, выезд…`,
  },
  {
    opens: anyOf`depart…, dep, leaves?, отправлени…, отпр, вылет…`,
    closes: anyOf`arriv…, arr, lands?, прибыти…, приб, прилет…`,
  },
  {
    opens: anyOf`leaves?, leaving, set off, drop[ -]off, fly, выез[дж]…, уезжа…, отъезд, летим`,
    closes: anyOf`
      (?:and|we|will|they) return, returning, back, home, pick[ -]?up,
      возвраща…, возвращение, вернемся`,
  },
  {
    opens: anyOf`begins?, starts?, нач(?:ина|н)[еюу]тся`,
    closes: anyOf`(?:and|it) (?:end|finish)…, и (?:заканчива|законч|продл)…`,
  },
];

/**
 * With no year written, it comes from the last day, so a span that is under way stays
 * where it is.
 */
function firstDayOf(first: FoundDate, last: FoundDate): Day | undefined {
  if (first.basis !== 'dayAndMonth' || isCounted(last)) return first.date;
  return nextOccurrence(partsOf(first.date), addDays(last.date, 1 - DAYS_IN_A_YEAR));
}

function lastDayOf(last: FoundDate, firstDay: Day): Day | undefined {
  if (last.basis === 'weekday') return firstOfWeekdays([weekdayOf(last.date)], firstDay);
  return last.basis === 'dayAndMonth' ? nextOccurrence(partsOf(last.date), firstDay) : last.date;
}

function toSpan(first: FoundDate, last: FoundDate): FoundDate | undefined {
  const date = firstDayOf(first, last);
  const endDate = date && lastDayOf(last, date);
  if (!endDate || endDate <= date || daysBetween(date, endDate) > DAYS_IN_A_YEAR) return undefined;

  const wrongWeekday = first.wrongWeekday === weekdayOf(date) ? null : first.wrongWeekday;
  const basis = last.basis === 'fullDate' ? last.basis : first.basis;
  return { ...first, ...cover(first, last), date, endDate, basis, wrongWeekday };
}

function areRange(first: FoundDate, second: FoundDate, { folded }: Page): boolean {
  const gap = textBetween(folded, first, second);
  const { before } = surroundingsOf(folded, first);
  if (/^ and (?:the )?$/.test(gap)) return /between (?:the )?$/.test(before);
  const isMove =
    / to | until /.test(gap) &&
    MOVED.test(first.sentence.text) &&
    !MOVED_TO.test(before) &&
    !/ now /.test(before);
  return RANGE.test(gap) && !isMove;
}

/**
 * "25–29 October" and «с 30 декабря по 9 января» are one span; "Mondays to Fridays" is a
 * series.
 */
export function joinRanges(dates: readonly FoundDate[], page: Page): FoundDate[] {
  return joinNeighbours(dates, (first, second) => {
    if (first.endDate || !areRange(first, second, page)) return undefined;
    if (first.basis === 'weekday' && second.basis !== 'weekday') return undefined;
    const span = toSpan(first, second);
    if (!span?.repeat || !span.endDate) return span;
    const weekdays = eachDay(span.date, span.endDate).map(weekdayOf);
    return { ...span, endDate: null, repeat: { ...span.repeat, weekdays } };
  });
}

/** The 12:00 of "check-in 9:00–12:00" ends only the hours for arriving. */
function hasEnded({ endDate, endTime, clause }: FoundDate, { folded }: Page): boolean {
  return endDate !== null || (endTime !== null && !CHECK_IN.test(textOf(folded, clause)));
}

/** Check-in and check-out are one stay, and a departure and its arrival are one leg. */
export function joinEnds(dates: readonly FoundDate[], page: Page): FoundDate[] {
  const wordsBefore = ({ clause, start }: FoundDate): string =>
    page.folded.slice(Math.max(0, clause.start - ', and '.length), start);

  return joinNeighbours(dates, (first, second) => {
    if (hasEnded(first, page) || first.repeat || first.role !== 'event') return undefined;
    const nights = daysBetween(first.date, second.date);
    if (nights < 0 || nights > LONGEST_STAY) return undefined;
    const areEnds = ENDS.some(
      ({ opens, closes }) => opens.test(wordsBefore(first)) && closes.test(wordsBefore(second)),
    );
    if (!areEnds) return undefined;
    return {
      ...first,
      endDate: nights > 0 ? second.date : null,
      endTime: first.startTime && second.startTime,
      passage: cover(first.passage, second.passage),
    };
  });
}

function withTimeOf(found: FoundDate, span: FoundDate, { folded }: Page): FoundDate | undefined {
  if (!found.startTime || !COMES_OR_GOES.test(textOf(folded, found.clause))) return undefined;
  const passage = cover(span.passage, found.passage);
  if (found.date === span.date && !span.startTime) {
    return {
      ...span,
      passage,
      startTime: found.startTime,
      endTime: found.endDate && found.endTime,
    };
  }
  const endsIt = found.date === span.endDate && span.startTime;
  return endsIt ? { ...span, passage, endTime: found.startTime } : undefined;
}

/** After "26–28 April", "The coach leaves at 5.45am on the 26th" gives the span its time. */
export function timeSpans(dates: readonly FoundDate[], page: Page): FoundDate[] {
  const timed: FoundDate[] = [];
  let lastSpan = -1;
  for (const found of dates) {
    const span = timed[lastSpan];
    const joined = span && withTimeOf(found, span, page);
    if (joined) timed[lastSpan] = joined;
    else timed.push(found);
    if (!joined && found.endDate) lastSpan = timed.length - 1;
  }
  return timed;
}
