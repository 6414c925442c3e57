import { isDeepStrictEqual } from 'node:util';

import { addDays, type Day, mondayOf, weekdayOf } from '@pencilled/core/days';
import { findDetached, isDetachedFrom } from '@pencilled/core/detached-events';
import type { CalendarEvent, EventFields } from '@pencilled/core/events';
import type { DayRange } from '@pencilled/core/fields';
import {
  extraDaysOf,
  fieldsOfOccurrence,
  type Occurrence,
  occurrenceNear,
  occurrenceOn,
  startDaysIn,
  startsOn,
} from '@pencilled/core/occurrences';
import type { ChangeOf } from '@pencilled/core/proposals';
import { partHolding, partsOfSeries } from '@pencilled/core/series-parts';
import { firstOfWeekdays } from '@pencilled/core/series';

import { WEEKDAY } from '../dates/calendar-words';
import type { Scan } from '../dates/find-dates';
import { isCounted } from '../dates/found-date';
import { passedWithin } from '../dates/resolve-day';
import { CALLED_OFF, MOVED } from '../dates/wording';
import { comingDays, type Letter } from '../letter';
import { pattern } from '../text/patterns';
import { textOf } from '../text/spans';
import { checkDays, DAYS_JUST_PAST, withDoubt } from './days';
import type { Evidence } from './evidence';
import { isForGood } from './for-good';
import { type Checked, toLine, withValidEnd } from './new-records';
import { checkTimes } from './times';

/** Where the letter names no old day, the lesson that moves is the one in the same few days. */
const HALF_A_WEEK = 3;

const BETWEEN_WEEKDAYS = pattern`\<(?:from|со?) ${WEEKDAY} (?:to|на) ${WEEKDAY}`;

type Times = Pick<EventFields, 'startTime' | 'endTime'>;

/** An event keeps its times unless new ones are given, and its length unless a new end is. */
export function movedTimes(before: EventFields, { startTime, endTime }: Times): Times {
  if (!startTime) return { startTime: before.startTime, endTime: before.endTime };
  if (endTime || !before.startTime || !before.endTime) return { startTime, endTime };

  const at = (time: string): number => Date.parse(`${before.date}T${time}Z`);
  const end = new Date(at(startTime) + at(before.endTime) - at(before.startTime));
  return { startTime, endTime: end.toISOString().slice(11, 16) };
}

/** The weekday of `day` that comes earlier in the week of `newDay`, else the nearest one. */
function weekdayAround(newDay: Day, day: Day): Day {
  const [from = newDay] = [mondayOf(newDay), addDays(newDay, -HALF_A_WEEK)].sort();
  return firstOfWeekdays([weekdayOf(day)], from);
}

/**
 * A lesson may be moved after it was missed. "From Tuesday to Thursday 18 February" moves that
 * week's lesson, not the coming Tuesday's.
 */
function oldDayOf({ finding, found }: Evidence, known: CalendarEvent, today: Day): Day | null {
  if (!found?.replaces) return finding.previousDate;
  if (known.rrule && !isCounted(found) && BETWEEN_WEEKDAYS.test(found.sentence.text)) {
    return weekdayAround(found.date, found.replaces.date);
  }
  return passedWithin(DAYS_JUST_PAST, found.replaces, today) ?? found.replaces.date;
}

/** A model names the series even for a lesson that has been edited alone or split off. */
function movingOccurrence(
  known: CalendarEvent,
  oldDay: Day | null,
  newDay: Day,
  { events }: Letter,
): Occurrence {
  const day = oldDay ?? newDay;
  const series = partHolding(day, known, events);
  if (oldDay && startsOn(series, oldDay)) return occurrenceOn(series, oldDay);
  const lesson =
    events.find((event) => isDetachedFrom(series, event) && event.date === day) ??
    findDetached(series.id, day, events);
  return occurrenceNear(lesson ?? series, oldDay ?? addDays(newDay, -HALF_A_WEEK));
}

/** A move that was already made is offered as an addition, which is then marked a duplicate. */
export function moveOf(
  known: CalendarEvent,
  before: EventFields,
  event: EventFields,
): Checked['change'] {
  if (isDeepStrictEqual(event, before)) return { kind: 'addEvent', event };
  return { kind: 'moveEvent', eventId: known.id, before, event };
}

export function checkMove(
  evidence: Evidence,
  known: CalendarEvent,
  letter: Letter,
  scan: Scan,
): Checked {
  const { finding, found } = evidence;
  const keepsDay = !found && finding.date === finding.previousDate;
  const { date, endDate, flags } = checkDays(evidence, letter);
  const oldDay = oldDayOf(evidence, known, letter.today);
  const moving = movingOccurrence(known, oldDay, date, letter);
  const before = fieldsOfOccurrence(moving);
  const event = withValidEnd({
    ...before,
    ...movedTimes(before, finding),
    date,
    endDate: endDate ?? (before.endDate && addDays(date, extraDaysOf(before))),
    place: toLine(finding.place) || before.place,
  });

  const isMadeAlready = isDeepStrictEqual(event, before);
  if (found?.replaces && oldDay !== before.date && !isMadeAlready && flags.length === 0) {
    flags.push({ kind: 'dateDisagrees', foundDate: oldDay });
  }
  return {
    change: moveOf(moving.event, before, event),
    flags: [...(keepsDay ? [] : flags), ...checkTimes(evidence, scan)],
  };
}

export function cancellationOf(known: CalendarEvent, dates: Day[]): ChangeOf<'cancelEvent'> {
  const before = fieldsOfOccurrence(occurrenceOn(known, dates[0] ?? known.date));
  return { kind: 'cancelEvent', eventId: known.id, before, dates };
}

function daysOff(evidence: Evidence, letter: Letter, scan: Scan): DayRange {
  const { date, endDate } = checkDays(evidence, letter);
  return { from: date, to: endDate ?? (isForGood(evidence, scan) ? comingDays(date).to : date) };
}

/** Undefined when a series has no lesson on the days that are off. */
function checkCancellation(
  evidence: Evidence,
  known: CalendarEvent,
  letter: Letter,
  scan: Scan,
): Checked | undefined {
  const { date, flags } = checkDays(evidence, letter);

  // "The disco is off" needs no date, since there is only one disco.
  if (!known.rrule && !evidence.found) {
    const quote = textOf(scan.folded, evidence.quote);
    const saysSo = CALLED_OFF.test(quote) || MOVED.test(quote);
    return { change: cancellationOf(known, [known.date]), flags: saysSo ? [] : flags };
  }

  const dates = startDaysIn(known, daysOff(evidence, letter, scan));
  if (dates.length > 0) {
    // The calendar does not know when a term ends, or when further notice will come.
    const doubts = isForGood(evidence, scan) ? withDoubt(flags, date, 'whichLessons') : flags;
    return { change: cancellationOf(known, dates), flags: doubts };
  }
  if (known.rrule) return undefined;
  return {
    change: cancellationOf(known, [known.date]),
    flags: [{ kind: 'dateDisagrees', foundDate: date }],
  };
}

/** Each part of a split series, and each lesson that was edited alone, gets a card of its own. */
export function checkCancellations(
  evidence: Evidence,
  known: CalendarEvent,
  letter: Letter,
  scan: Scan,
): Checked[] {
  const { from, to } = daysOff(evidence, letter, scan);
  const parts = partsOfSeries(known, letter.events);
  const lessons = letter.events
    .filter((event) => parts.some((part) => isDetachedFrom(part, event)))
    .filter((event) => from <= event.date && event.date <= to);
  return [...parts, ...lessons].flatMap(
    (event) => checkCancellation(evidence, event, letter, scan) ?? [],
  );
}
