import type { DeviceCalendar } from '@/services/device/calendar';
import type { CalendarEntry, FoundEntry } from '@/utils/calendar-entries';

export interface CalendarStandIn extends DeviceCalendar {
  /** What the phone's calendar holds, by date. */
  entries(): (CalendarEntry & FoundEntry)[];
  /** The answer to the system's question, or the switch in its settings. It starts as yes. */
  setAllowed(isAllowed: boolean): void;
}

export function createCalendarStandIn(): CalendarStandIn {
  const held = new Map<string, CalendarEntry>();
  let isAllowed = true;
  let lastId = 0;

  function entries(): (CalendarEntry & FoundEntry)[] {
    const all = [...held].map(([id, entry]) => ({ ...entry, id }));
    return all.sort((first, second) => first.date.localeCompare(second.date));
  }

  return {
    entries,
    setAllowed(value) {
      isAllowed = value;
    },
    isAllowed: async () => isAllowed,
    askPermission: async () => isAllowed,
    open: async () => 'pencilled',
    list: async () => entries(),
    async add(_calendarId, entry) {
      lastId += 1;
      held.set(String(lastId), entry);
    },
    async remove(entryId) {
      held.delete(entryId);
    },
    erase: async () => held.clear(),
  };
}
