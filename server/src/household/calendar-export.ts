import { addDays, addMonths, type Day, instantOf, type Time } from '@pencilled/core/days';
import type { CalendarEvent } from '@pencilled/core/events';
import type { CalendarExport } from '@pencilled/core/households';
import { nextStartDay, type Occurrence, occurrenceOn } from '@pencilled/core/occurrences';
import { repeatOf } from '@pencilled/core/series';
import ICAL from 'ical.js';

import type { Viewer } from '../access';
import { listEvents } from '../calendar/read-events';
import type { Context } from '../context';
import { describeZone } from './zone-description';

const ALL_DAYS = { from: '0001-01-01', to: '9999-12-31' };
/** How far past the last start the file lists clock changes, for series with no end. */
const ZONE_MONTHS_AHEAD = 120;

function moment(name: string, day: Day, time: Time | null, timeZone: string): ICAL.Property {
  if (!time) return new ICAL.Property([name, {}, 'date', day]);
  return new ICAL.Property([name, { tzid: timeZone }, 'date-time', `${day}T${time}:00`]);
}

/** An end is not part of its event, so one that fills its last day ends on the day after. */
function endOf({ event, date, lastDate }: Occurrence, timeZone: string): ICAL.Property[] {
  if (event.endTime) return [moment('dtend', lastDate, event.endTime, timeZone)];
  if (event.startTime && lastDate === date) return [];
  return [moment('dtend', addDays(lastDate, 1), event.startTime && '00:00', timeZone)];
}

function ruleOf(
  rrule: string,
  { date, startTime: time }: CalendarEvent,
  timeZone: string,
): ICAL.Recur {
  // Pencilled keeps 29 February on the 28th in other years, which the format would skip.
  const isLeapDay = repeatOf(rrule).every === 'year' && date.endsWith('-02-29');
  const rule = ICAL.Recur.fromString(isLeapDay ? `${rrule};BYMONTH=2;BYMONTHDAY=-1` : rrule);
  // The format wants the end of a timed series as an instant in UTC.
  if (rule.until && time) {
    const lastStart = instantOf({ day: rule.until.toString(), time }, timeZone);
    rule.until = ICAL.Time.fromJSDate(lastStart, true);
  }
  return rule;
}

function toComponent(first: Occurrence, timeZone: string, now: Date): ICAL.Component {
  const { id, version, title, place, note, startTime, rrule, skippedDates } = first.event;
  const component = new ICAL.Component('vevent');
  component.addPropertyWithValue('uid', id);
  component.addPropertyWithValue('sequence', version);
  component.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(now, true));
  if (rrule) component.addPropertyWithValue('rrule', ruleOf(rrule, first.event, timeZone));

  const texts = { summary: title, location: place, description: note };
  for (const [name, text] of Object.entries(texts)) {
    // ical.js escapes a line feed, but would let a carriage return end the line.
    if (text) component.addPropertyWithValue(name, text.replace(/\r\n?/g, '\n'));
  }

  const moments = [
    moment('dtstart', first.date, startTime, timeZone),
    ...endOf(first, timeZone),
    ...skippedDates.map((day) => moment('exdate', day, startTime, timeZone)),
  ];
  for (const property of moments) component.addProperty(property);
  return component;
}

/** The format counts a series' start as an occurrence, so it has to be a real one. */
function firstOccurrences(events: readonly CalendarEvent[]): Occurrence[] {
  return events.flatMap((event) => {
    const day = nextStartDay(event, event.date);
    return day ? occurrenceOn(event, day) : [];
  });
}

/** The whole calendar as iCalendar text (RFC 5545), without its source phrases. */
export async function exportCalendar(context: Context, viewer: Viewer): Promise<CalendarExport> {
  const { timeZone } = viewer.household;
  const events = await listEvents(context, viewer, ALL_DAYS);
  const timed = events.filter(({ startTime }) => startTime);
  const days = [viewer.today, ...timed.map(({ date }) => date)].sort();
  const from = days.at(0) ?? viewer.today;
  const to = addMonths(days.at(-1) ?? viewer.today, ZONE_MONTHS_AHEAD);

  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Pencilled//Family calendar//EN');
  calendar.addSubcomponent(describeZone(timeZone, { from, to }));
  for (const first of firstOccurrences(events)) {
    calendar.addSubcomponent(toComponent(first, timeZone, context.clock.now()));
  }
  return { ics: ICAL.stringify(calendar.toJSON()) };
}
