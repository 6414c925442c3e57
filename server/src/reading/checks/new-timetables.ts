import { addDays, type Day, weekdayOf } from '@pencilled/core/days';
import type { CalendarEvent, EventFields } from '@pencilled/core/events';
import { firstYearOf, lastDayOf, nextStartDay, startsOn } from '@pencilled/core/occurrences';
import type { Flag } from '@pencilled/core/remarks';
import { areNamesakes, isSameEvent } from '@pencilled/core/same-event';
import { repeatOf } from '@pencilled/core/series';

import type { Scan } from '../dates/find-dates';
import { ADDED, MOVED } from '../dates/wording';
import type { Letter } from '../letter';
import { textOf } from '../text/spans';
import { movedTimes } from './changes';
import { type Evidence, stillStates } from './evidence';
import { endingWith, handOver, type Handover, lessonsDuring } from './handovers';
import { type Checked, withValidEnd } from './new-records';

/** Where both children have such a series and the letter names neither, it may mean either. */
function namesakesOf(
  series: EventFields,
  { finding }: Evidence,
  { events }: Letter,
): CalendarEvent[] {
  const { title } = events.find(({ id }) => id === finding.eventId) ?? series;
  const known = events.filter((event) => event.rrule && areNamesakes(event, { ...series, title }));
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
  return last && date ? succeeding(last, { ...series, date }) : undefined;
}

function announcesChange({ finding, found, quote }: Evidence, scan: Scan): boolean {
  return finding.action === 'move' || MOVED.test(textOf(scan.folded, found?.sentence ?? quote));
}

/** Those on the new series' own days or on a weekday that it leaves. Failing both, a move takes all. */
function replacedLessons(
  series: EventFields,
  old: CalendarEvent,
  evidence: Evidence,
  scan: Scan,
): Day[] {
  const lessons = lessonsDuring(series, old, scan.today);
  const former = evidence.found?.replaces;
  const left = former ? (former.repeat?.weekdays ?? [weekdayOf(former.date)]) : [];
  const named = lessons.filter((day) => startsOn(series, day) || left.includes(weekdayOf(day)));
  const replaced = named.length === 0 && announcesChange(evidence, scan) ? lessons : named;
  const otherDates = scan.dates.filter((found) => found !== evidence.found);
  return replaced.filter((day) => !stillStates(otherDates, day, old.startTime));
}

/** One new weekday may not stand for two old ones, and another hour may be a second lesson. */
function doubtsAbout(
  handovers: readonly Handover[],
  series: EventFields,
  isAnnounced: boolean,
): Flag[] {
  const weekdaysGiven = new Set(handovers.flatMap(({ dates }) => dates.map(weekdayOf)));
  if (series.rrule && weekdaysGiven.size > repeatOf(series.rrule).weekdays.length) {
    return [{ kind: 'dateDisagrees', foundDate: series.date }];
  }
  const isRetimed = handovers.some(({ old }) => old.startTime !== series.startTime);
  return isRetimed && !isAnnounced ? [{ kind: 'timeDisagrees', foundTime: series.startTime }] : [];
}

/** Holds a new series against those of its name, which it may extend or take over from. */
export function checkTimetable(
  checked: Checked,
  evidence: Evidence,
  letter: Letter,
  scan: Scan,
): Checked[] {
  const { change, flags } = checked;
  if (change.kind !== 'addEvent' || !change.event.rrule) return [checked];
  if (ADDED.test(textOf(scan.folded, evidence.quote))) return [checked];
  const known = namesakesOf(change.event, evidence, letter);
  const last = known.at(-1);
  if (!last) return [checked];

  const otherFlags = flags.filter(({ kind }) => kind !== 'guessedSeriesEnd');
  const isEndGuessed = otherFlags.length < flags.length;
  if (known.some((part) => isSameEvent(part, change.event))) {
    const event = !isEndGuessed && extension(change.event, known);
    return [event ? { change: { ...change, event }, flags } : checked];
  }

  const ended = isEndGuessed ? endingWith(last, change.event) : undefined;
  const series = succeeding(last, ended ?? change.event);
  const handovers = known
    .map((old) => ({ old, dates: replacedLessons(series, old, evidence, scan) }))
    .filter(({ dates }) => dates.length > 0);
  if (handovers.length === 0) return [checked];

  const doubts =
    otherFlags.length > 0 ? [] : doubtsAbout(handovers, series, announcesChange(evidence, scan));
  return handOver(handovers, series, [...(ended ? otherFlags : flags), ...doubts]);
}
