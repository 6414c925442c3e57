import { anyOf, pattern } from '../text/patterns';
import type { Sentence } from '../text/sentences';
import { cover, type Span, spansIn, surroundingsOf, textBetween } from '../text/spans';
import { isCorrection } from './corrections';
import { type DatedSentences, type FoundDate, type Page, sentencesOf } from './found-date';
import type { FoundTime } from './times';

/** How many sentences after a date its time is looked for. */
const REACH = 8;

const DOORS_BEFORE = pattern`${anyOf`
  doors?, gates?, check-in (?:opens|closes), boarding, bag drop, двери, вход, регистраци…,
  посадка`}[^\d\n]*$`;
const OFFICE_HOURS = anyOf`
  office (?:is|hours|opens|closes), opening hours, lines are, phone, call us, normally, usually,
  режим работы, часы работы, звон(?:ите|ить|ки), телефон…, (?<!как )обычно`;
/** Says what a time is to an event: its start, its meeting time, its return. */
export const TIME_LABEL = anyOf`
  time, start…, begin…, leav…, depart…, sets? off, meet, arrive, kick[ -]off, doors?, runs?, back,
  return…, время, начал…, начн…, начина…, сбор…, собира…, встречаемся, выезд…, отправлени…, вылет…,
  отъезд…, возвращ…`;
const FOR_ALL = pattern`
  ^(?:all|both|each|все|оба|обе) (?:\S+ ){0,3}(?:start|begin|kick|начина|начн)|^начало всех`;
const STARTS_WITH_TIME = /^(?:at |[вк] )?\d/;
const FULL_SENTENCE = /^(?=.*[a-zа-я]{4}).*\.$/;
const ANOTHER_SITTING = /^ (?:and|и) (?:again )?(?:at |в )?$/;

export function timesIn(page: Page, area: Span): FoundTime[] {
  return spansIn(page.times, area).filter((time) => time.role !== 'former');
}

/** The first time starts it, unless that only opens the doors. A later "back by" ends it. */
export function withTimes(
  found: FoundDate,
  times: readonly FoundTime[],
  { folded }: Page,
): FoundDate {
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

/** From another paragraph, only a poster's line or a sentence about starting and leaving. */
function mayLendTime(sentence: Sentence, found: FoundDate, page: Page): boolean {
  const { text, paragraph } = sentence;
  if (OFFICE_HOURS.test(text)) return false;
  if (paragraph === found.sentence.paragraph) return true;
  // A correction's time belongs to the event that it corrects, which need not be the last one.
  if (page.isChat && isCorrection(sentence, page)) return false;
  if (TIME_LABEL.test(text)) return true;
  return page.isChat ? STARTS_WITH_TIME.test(text) : !FULL_SENTENCE.test(text);
}

/** The sentences with no date after an event's own, up to the next event's. */
function sentencesAfter({ sentence }: FoundDate, page: Page, dated: DatedSentences): Sentence[] {
  const next = page.sentences.slice(sentence.index + 1, sentence.index + 1 + REACH);
  const end = next.findIndex((each) => dated.eventSentences.has(each));
  return next.slice(0, end === -1 ? REACH : end).filter((each) => !dated.datedSentences.has(each));
}

function isFollowedInSentence(found: FoundDate, next: FoundDate | undefined): boolean {
  return (
    next?.role === 'event' &&
    next.sentence === found.sentence &&
    next.clause.start > found.clause.start
  );
}

/**
 * "…on 14 May. The coach leaves at 9.00": an event takes its times from the sentences after it,
 * else from a poster's line above it, else from an "All sessions start at 10".
 */
export function borrowTimes(dates: readonly FoundDate[], page: Page): FoundDate[] {
  const dated = sentencesOf(dates);
  const undated = page.sentences.filter((sentence) => !dated.datedSentences.has(sentence));
  const forAll = undated.find((each) => FOR_ALL.test(each.text) && timesIn(page, each).length > 0);
  const firstEvent = dates.find((found) => found.role === 'event');
  const lineAbove = undated.find(({ index }) => index + 1 === firstEvent?.sentence.index);

  return dates.flatMap((found, index) => {
    if (found.role !== 'event' || found.endTime || isFollowedInSentence(found, dates[index + 1])) {
      return found;
    }
    const following = sentencesAfter(found, page, dated);
    const lenders = following.filter((sentence) => mayLendTime(sentence, found, page));
    const own = timesIn(page, found.clause).filter(({ time }) => time === found.startTime);
    const times = [...own, ...lenders.flatMap((sentence) => timesIn(page, sentence))];
    const isAbove = found === firstEvent && lineAbove && mayLendTime(lineAbove, found, page);
    const lastResort = forAll ?? (isAbove ? lineAbove : undefined);
    if (times.length > 0 || !lastResort || found.endDate) return withTimes(found, times, page);
    const timed = withTimes(found, timesIn(page, lastResort), page);
    return forAll ? { ...timed, passage: found.passage } : timed;
  });
}
