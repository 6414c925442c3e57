import { addDays, type Day, weekdayOf } from '@pencilled/core/days';
import type { CalendarEvent, EventFields } from '@pencilled/core/events';
import { firstYearOf, lastDayOf, nextStartDay, startsOn } from '@pencilled/core/occurrences';
import { isSameEvent } from '@pencilled/core/same-event';

import type { Scan } from '../dates/find-dates';
import { ADDED, MOVED } from '../dates/wording';
import type { Letter } from '../letter';
import { textOf } from '../text/spans';
import { withDoubt } from './days';
import { type Evidence, stillStates } from './evidence';
import { endingWith, handOver, type Handover, lessonsDuring } from './handovers';
import { movedTimes } from './moves';
import { findNamesakes } from './namesakes';
import { type Checked, withValidEnd } from './new-records';
import { ifWritten } from './series';

/** Whether `event` is for someone whom the other event leaves out. */
function isForMore(event: EventFields, { childIds }: EventFields): boolean {
  if (childIds.length === 0) return false;
  return event.wholeFamily || event.childIds.some((id) => !childIds.includes(id));
}

/** Where both children have such a series and the letter names neither, it may mean either. */
function knownSeriesOf(
  series: EventFields,
  { finding }: Evidence,
  { events }: Letter,
): CalendarEvent[] {
  const { title } = events.find(({ id }) => id === finding.eventId) ?? series;
  const known = findNamesakes({ ...series, title }, events).filter((event) => event.rrule);
  return new Set(known.map(({ childIds }) => String(childIds))).size === 1 ? known : [];
}

/** A series that takes over from another keeps what the letter does not change. */
function succeeding(old: CalendarEvent, series: EventFields): EventFields {
  const { title, note, takerId, childIds, wholeFamily } = old;
  return withValidEnd({
    ...series,
    ...movedTimes(old, series),
    ...(series.childIds.length === 0 && { childIds, wholeFamily }),
    place: series.place || old.place,
    title,
    note,
    takerId,
  });
}

/** "Swimming continues until 25 May" adds the lessons after those that the calendar has. */
function extension(series: EventFields, known: readonly CalendarEvent[]): EventFields | undefined {
  const last = known.at(-1);
  const end = known
    .map((part) => lastDayOf(part) ?? firstYearOf(series).to)
    .sort()
    .at(-1);
  const date = end && nextStartDay(series, addDays(end, 1));
  if (!last || !date || isForMore(series, last)) return undefined;
  return succeeding(last, { ...series, date });
}

/** The known lessons in the new series' weeks, but for those that the letter still states. */
function lessonsAtStake(
  series: EventFields,
  known: readonly CalendarEvent[],
  evidence: Evidence,
  scan: Scan,
): Handover[] {
  const otherDates = scan.dates.filter((found) => found !== evidence.found);
  const lessons = known
    .filter((old) => !isForMore(old, series))
    .map((old) => ({ old, dates: lessonsDuring(series, old, scan.today) }));
  return keeping(lessons, (day, old) => !stillStates(otherDates, day, old.startTime));
}

function keeping(
  handovers: readonly Handover[],
  isKept: (day: Day, old: CalendarEvent) => boolean,
): Handover[] {
  return handovers
    .map(({ old, dates }) => ({ old, dates: dates.filter((day) => isKept(day, old)) }))
    .filter(({ dates }) => dates.length > 0);
}

/** Whether the day is one of the new series' own, or on a weekday that the letter says it leaves. */
function isReplaced(day: Day, series: EventFields, { found }: Evidence): boolean {
  const former = found?.replaces;
  const left = former ? (former.repeat?.weekdays ?? [weekdayOf(former.date)]) : [];
  return left.includes(weekdayOf(day)) || startsOn(series, day);
}

/** Of two weekly lessons of one name, the one whose days the new series takes or leaves. */
function predecessorOf(
  series: EventFields,
  known: readonly CalendarEvent[],
  evidence: Evidence,
  { today }: Scan,
): CalendarEvent | undefined {
  const givesWay = (old: CalendarEvent): boolean =>
    lessonsDuring(series, old, today).some((day) => isReplaced(day, series, evidence));
  return known.findLast(givesWay) ?? known.at(-1);
}

/**
 * Holds a new series against those of its name, which it may extend or take over from. A takeover
 * is flagged unless the letter says which lessons change, from when and until when.
 */
export function checkTimetable(
  checked: Checked,
  evidence: Evidence,
  letter: Letter,
  scan: Scan,
): Checked[] {
  const { change, flags } = checked;
  if (change.kind !== 'addEvent' || !change.event.rrule) return [checked];
  const sentence = textOf(scan.folded, evidence.found?.sentence ?? evidence.quote);
  if (ADDED.test(sentence)) return [checked];
  const known = knownSeriesOf(change.event, evidence, letter);
  const last = predecessorOf(change.event, known, evidence, scan);
  if (!last) return [checked];

  const otherFlags = flags.filter(({ kind }) => kind !== 'guessedSeriesEnd');
  const isEndGuessed = otherFlags.length < flags.length;
  if (known.some((part) => isSameEvent(part, change.event))) {
    const event = !isEndGuessed && extension(change.event, known);
    return [event ? { change: { ...change, event }, flags } : checked];
  }

  const ended = isEndGuessed ? endingWith(last, change.event) : undefined;
  const series = succeeding(last, ended ?? change.event);
  const isAnnounced = evidence.finding.action === 'move' || MOVED.test(sentence);
  const atStake = lessonsAtStake(series, known, evidence, scan);
  const replaced = keeping(atStake, (day) => isReplaced(day, series, evidence));
  const handovers = isAnnounced && replaced.length === 0 ? atStake : replaced;
  if (handovers.length === 0) return [checked];

  const ownFlags = ended ? otherFlags : flags;
  const isSure =
    isAnnounced &&
    replaced.length === 1 &&
    !isEndGuessed &&
    ifWritten(series.date, scan.today, scan);
  const doubt = isAnnounced ? 'whichLessons' : 'secondEvent';
  return handOver(handovers, series, isSure ? ownFlags : withDoubt(ownFlags, series.date, doubt));
}
