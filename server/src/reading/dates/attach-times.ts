import { anyOf, pattern } from '../text/patterns';
import type { Sentence } from '../text/sentences';
import { cover, type Span, spansIn, surroundingsOf, textBetween } from '../text/spans';
import { type FoundDate, isLive, type Page } from './found-date';
import type { FoundTime } from './times';

/** How many sentences after a date its time is looked for. */
const REACH = 8;

const DOORS_BEFORE = pattern`${anyOf`
  doors?, gates?, check-in (?:opens|closes), boarding, bag drop, двери, вход, регистраци…, посадка`}[^\d\n]*$`;
const OFFICE_HOURS = anyOf`
  office, opening hours, lines are, phone, call us, usual, normal, normally, usually, every day, daily,
  режим работы, часы работы, звон…, телефон…, обычно…, ежедневно`;
const TIMETABLE_WORD = anyOf`
  time, start…, begin…, leav…, depart…, sets? off, meet…, arrive, kick[ -]off, doors?, runs?, back, return…,
  время, начал…, начн…, начина…, сбор…, собира…, встреча…, выезд…, отправлени…, вылет…, отъезд…, возвращ…`;
const ANOTHER_SITTING = /^ (?:and|и) (?:again )?(?:at |в )?$/;

function timesIn(page: Page, area: Span): FoundTime[] {
  return spansIn(page.times, area).filter((time) => time.role !== 'former');
}

/** The first time starts it, unless that only opens the doors. A later "back by" ends it. */
function withTimes(found: FoundDate, times: readonly FoundTime[], { folded }: Page): FoundDate {
  const starts = times.filter((time) => time.role === 'start');
  const start =
    starts.find((time) => !DOORS_BEFORE.test(surroundingsOf(folded, time).before)) ??
    starts[0] ??
    spansIn(times, found.clause)[0];
  if (!start) return found;

  const isLater = (time: FoundTime): boolean =>
    time.start > start.start && (found.endDate !== null || time.role === 'end');
  const end = start.endTime ? start : times.find(isLater);
  return {
    ...found,
    startTime: start.time,
    endTime: end ? (end.endTime ?? end.time) : null,
    passage: cover(found.passage, cover(start, end ?? start)),
  };
}

/** "At 10am and 2pm" is two sittings. */
function sittingsOf(found: FoundDate, page: Page): FoundDate[] {
  const times = timesIn(page, found.clause);
  const [first, second] = times;
  const isTwoSittings =
    first &&
    second &&
    !found.endDate &&
    ANOTHER_SITTING.test(textBetween(page.folded, first, second));
  const sittings = isTwoSittings ? [[first], [second]] : [times];
  return sittings.map((sitting) => withTimes(found, sitting, page));
}

/** Gives each date the times in its own clause. */
export function attachOwnTimes(dates: readonly FoundDate[], page: Page): FoundDate[] {
  return dates.flatMap((found) => sittingsOf(found, page));
}

function isAloneOnLine({ sentence, start, end }: FoundDate, { folded }: Page): boolean {
  const rest = folded.slice(sentence.start, start) + folded.slice(end, sentence.end);
  return !/[a-zа-я\d]/.test(rest);
}

/** Under a day that stands as a heading, each row that starts or ends with a time is an event. */
function rowsUnder(found: FoundDate, following: readonly Sentence[], page: Page): FoundDate[] {
  if (!isAloneOnLine(found, page)) return [];
  return following.flatMap((row) => {
    const times = timesIn(page, row);
    const isRow =
      row.paragraph === following[0]?.paragraph &&
      times[0]?.role === 'start' &&
      /[a-zа-я]{3}/.test(row.text) &&
      !TIMETABLE_WORD.test(row.text);
    if (!isRow) return [];
    return withTimes({ ...found, clause: row, passage: cover(found, row) }, times, page);
  });
}

function mayLendTime(sentence: Sentence, found: FoundDate): boolean {
  if (OFFICE_HOURS.test(sentence.text) && !TIMETABLE_WORD.test(sentence.text)) return false;
  if (sentence.paragraph === found.sentence.paragraph) return true;
  return TIMETABLE_WORD.test(sentence.text) || /^\W*(?:[вс] |from |at )?\d/.test(sentence.text);
}

/**
 * "…on 14 May. The coach leaves at 9.00": an event takes its times from the sentences after it,
 * up to the next event, or from a poster's line above it.
 */
export function borrowTimes(dates: readonly FoundDate[], page: Page): FoundDate[] {
  const dated = new Set(dates.map((found) => found.sentence));
  const withEvents = new Set(dates.flatMap((it) => (it.role === 'event' ? it.sentence : [])));

  function sentencesAfter({ sentence }: FoundDate): Sentence[] {
    const next = page.sentences.slice(sentence.index + 1, sentence.index + 1 + REACH);
    const end = next.findIndex((each) => withEvents.has(each));
    return next.slice(0, end === -1 ? REACH : end).filter((each) => !dated.has(each));
  }

  return dates.flatMap((found, index) => {
    if (found.role !== 'event' || found.endTime) return found;
    const next = dates[index + 1];
    const isOvertaken =
      next?.role === 'event' &&
      next.sentence === found.sentence &&
      next.clause.start > found.clause.start;
    if (isOvertaken) return found;

    const following = sentencesAfter(found);
    const rows = rowsUnder(found, following, page);
    if (rows.length > 1 || (rows.length === 1 && found.repeat)) return rows;

    const lenders = following.filter((sentence) => mayLendTime(sentence, found));
    const times = [found.clause, ...lenders].flatMap((area) => timesIn(page, area));
    const above = page.sentences[found.sentence.index - 1];
    const isFirst = dates.find(isLive) === found;
    if (times.length > 0 || !above || !isFirst || dated.has(above))
      return withTimes(found, times, page);
    return withTimes(found, mayLendTime(above, found) ? timesIn(page, above) : [], page);
  });
}
