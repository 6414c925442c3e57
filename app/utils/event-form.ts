import { addDays, type Day, type Time, weekdayOf } from '@pencilled/core/days';
import type { EventFields } from '@pencilled/core/events';
import { isChild, type Member } from '@pencilled/core/members';
import { extraDaysOf } from '@pencilled/core/occurrences';
import { repeatOf, toRrule } from '@pencilled/core/series';
import { minutesInDay } from 'date-fns/constants';

import { minutesOf, timeAt } from './minutes';

function rruleOnNewDate(event: EventFields, date: Day): string | null {
  if (!event.rrule) return null;
  const repeat = repeatOf(event.rrule);
  const followsDate = repeat.weekdays.join() === weekdayOf(event.date);
  return followsDate ? toRrule({ ...repeat, weekdays: [weekdayOf(date)] }) : event.rrule;
}

/** A new date takes along the last day, and the weekday of a once-a-week series. */
export function withDate(event: EventFields, date: Day): EventFields {
  const endDate = event.endDate && addDays(date, Math.max(0, extraDaysOf(event)));
  return { ...event, date, endDate, rrule: rruleOnNewDate(event, date) };
}

/** A new start keeps a one-day event's length, as long as it still ends before midnight. */
export function withStartTime(event: EventFields, startTime: Time): EventFields {
  if (!event.startTime || !event.endTime || extraDaysOf(event) > 0) return { ...event, startTime };
  const length = minutesOf(event.endTime) - minutesOf(event.startTime);
  if (length <= 0) return { ...event, startTime };
  const end = minutesOf(startTime) + length;
  return { ...event, startTime, endTime: end < minutesInDay ? timeAt(end) : null };
}

/** Someone who has left the household has no choice in the form by which to take them off. */
export function withoutFormerMembers(event: EventFields, members: readonly Member[]): EventFields {
  const childIds = members.filter(isChild).map(({ id }) => id);
  return {
    ...event,
    childIds: event.childIds.filter((id) => childIds.includes(id)),
    takerId: members.some(({ id }) => id === event.takerId) ? event.takerId : null,
  };
}
