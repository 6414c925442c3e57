import { isDeepStrictEqual } from 'node:util';

import { addDays, type Day, mondayOf, weekdayOf } from '@pencilled/core/days';
import { findDetached, isDetachedFrom } from '@pencilled/core/detached-events';
import type { CalendarEvent, EventFields } from '@pencilled/core/events';
import {
  extraDaysOf,
  fieldsOfOccurrence,
  type Occurrence,
  occurrenceNear,
  occurrenceOn,
  startsOn,
} from '@pencilled/core/occurrences';
import { firstOfWeekdays } from '@pencilled/core/series';
import { partHolding } from '@pencilled/core/series-parts';

import { WEEKDAY } from '../dates/calendar-words';
import type { Scan } from '../dates/find-dates';
import { isCounted } from '../dates/found-date';
import { passedWithin } from '../dates/resolve-day';
import { type Letter } from '../letter';
import { pattern } from '../text/patterns';
import { checkDays, DAYS_JUST_PAST } from './days';
import type { Evidence } from './evidence';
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
