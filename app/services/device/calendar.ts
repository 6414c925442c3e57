import { addDays, instantOf } from '@pencilled/core/days';
import type { DayRange } from '@pencilled/core/fields';
import { addHours } from 'date-fns/addHours';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { COLOURS } from '@/constants/theme';
import type { CalendarEntry, FoundEntry } from '@/utils/calendar-entries';

import { phone } from './phone';

/** Pencilled's own calendar on the phone. No other calendar is read or written. */
export interface DeviceCalendar {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, unless that has been answered for good. */
  askPermission(): Promise<boolean>;
  /** The calendar's id, making it if need be. Null while its entries cannot be read back. */
  open(): Promise<string | null>;
  /** At least the entries that touch the range. */
  list(calendarId: string, range: DayRange): Promise<FoundEntry[]>;
  add(calendarId: string, entry: CalendarEntry): Promise<void>;
  remove(entryId: string): Promise<void>;
  /** Removes the calendar with all of its entries. */
  erase(): Promise<void>;
}

type Times = Pick<Calendar.Event, 'startDate' | 'endDate' | 'allDay' | 'timeZone'>;

const NAME = 'Pencilled';
const END_OF_DAY = '23:59';
/** Android lists only what lies wholly inside a range, and iOS no more than four years. */
const MARGIN_DAYS = 500;

async function ourCalendars(): Promise<Calendar.Calendar[]> {
  const all = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  return all.filter(({ title, allowsModifications }) => title === NAME && allowsModifications);
}

/** iOS hides local calendars while iCloud's are on, and other accounts take no new calendar. */
async function findHome(): Promise<Partial<Calendar.Calendar>> {
  if (Platform.OS === 'android') {
    return { source: { name: NAME, type: Calendar.SourceType.LOCAL, isLocalAccount: true } };
  }
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const inCloud = calendars.find(({ source }) => source.name === 'iCloud');
  if (inCloud) return { sourceId: inCloud.source.id };
  const sources = await Calendar.getSourcesAsync();
  return { sourceId: sources.find(({ type }) => type === Calendar.SourceType.LOCAL)?.id };
}

async function createCalendar(): Promise<string> {
  return Calendar.createCalendarAsync({
    ...(await findHome()),
    title: NAME,
    name: NAME,
    ownerAccount: NAME,
    color: COLOURS.light.accent,
    entityType: Calendar.EntityTypes.EVENT,
    accessLevel: Calendar.CalendarAccessLevel.OWNER,
    isVisible: true,
    isSynced: true,
  });
}

/** Android counts whole days between midnights in UTC, and iOS by the phone's own clock. */
function allDayTimes({ date, lastDate }: CalendarEntry): Times {
  if (Platform.OS === 'android') {
    const endDate = new Date(addDays(lastDate, 1));
    return { allDay: true, timeZone: 'UTC', startDate: new Date(date), endDate };
  }
  const timeZone = phone.timeZone();
  const startDate = instantOf({ day: date, time: '00:00' }, timeZone);
  const endDate = instantOf({ day: lastDate, time: END_OF_DAY }, timeZone);
  return { allDay: true, timeZone, startDate, endDate };
}

function timesOf(entry: CalendarEntry): Times {
  const { date, lastDate, startTime, endTime, timeZone } = entry;
  if (!startTime) return allDayTimes(entry);

  const startDate = instantOf({ day: date, time: startTime }, timeZone);
  const hasEnd = endTime !== null || lastDate > date;
  const endDate = hasEnd
    ? instantOf({ day: lastDate, time: endTime ?? END_OF_DAY }, timeZone)
    : addHours(startDate, 1);
  return { allDay: false, timeZone, startDate, endDate };
}

export const calendar: DeviceCalendar = {
  isAllowed: async () => (await Calendar.getCalendarPermissionsAsync()).granted,
  askPermission: async () => (await Calendar.requestCalendarPermissionsAsync()).granted,

  async open() {
    const [ours] = await ourCalendars();
    if (!ours) return createCalendar();
    // Android lists a hidden calendar as empty, so writing to it would double every entry.
    return ours.isVisible === false ? null : ours.id;
  },

  async list(calendarId, { from, to }) {
    const start = new Date(addDays(from, -MARGIN_DAYS));
    const end = new Date(addDays(to, MARGIN_DAYS));
    const events = await Calendar.getEventsAsync([calendarId], start, end);
    return events.map(({ id, title, location, notes }) => ({
      id,
      title,
      place: location ?? '',
      notes: notes ?? '',
    }));
  },

  async add(calendarId, entry) {
    const { title, place: location, notes } = entry;
    await Calendar.createEventAsync(calendarId, { title, location, notes, ...timesOf(entry) });
  },

  remove: (entryId) => Calendar.deleteEventAsync(entryId),

  async erase() {
    for (const { id } of await ourCalendars()) await Calendar.deleteCalendarAsync(id);
  },
};
