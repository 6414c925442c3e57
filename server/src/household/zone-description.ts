import { tzOffset, tzScan } from '@date-fns/tz';
import { addDays } from '@pencilled/core/days';
import type { DayRange } from '@pencilled/core/fields';
import { addMinutes, minutesToSeconds } from 'date-fns';
import ICAL from 'ical.js';

/** Offsets are in minutes. `offset` is the one after the change. */
interface ClockChange {
  readonly date: Date;
  readonly change: number;
  readonly offset: number;
}

function toObservance({ date, change, offset }: ClockChange): ICAL.Component {
  const before = offset - change;
  const shownBefore = addMinutes(date, before).toISOString().slice(0, 19);
  const observance = new ICAL.Component(change > 0 ? 'daylight' : 'standard');
  observance.addPropertyWithValue('dtstart', ICAL.Time.fromDateTimeString(shownBefore));
  for (const [name, minutes] of Object.entries({ tzoffsetfrom: before, tzoffsetto: offset })) {
    observance.addPropertyWithValue(name, ICAL.UtcOffset.fromSeconds(minutesToSeconds(minutes)));
  }
  return observance;
}

/** A VTIMEZONE with each clock change in the range. Without it some readers ignore the zone. */
export function describeZone(timeZone: string, { from, to }: DayRange): ICAL.Component {
  const start = new Date(addDays(from, -1));
  const changes = [
    { date: start, change: 0, offset: tzOffset(timeZone, start) },
    ...tzScan(timeZone, { start, end: new Date(to) }),
  ];

  const zone = new ICAL.Component('vtimezone');
  zone.addPropertyWithValue('tzid', timeZone);
  for (const change of changes) zone.addSubcomponent(toObservance(change));
  return zone;
}
