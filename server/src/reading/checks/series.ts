import { addDays, type Day, daysBetween, type Weekday, weekdayOf } from '@pencilled/core/days';
import type { EventDates } from '@pencilled/core/occurrences';
import type { Flag } from '@pencilled/core/remarks';
import { firstOfWeekdays, type Repeat, toRrule } from '@pencilled/core/series';

import { nextOccurrence, partsOf } from '../dates/calendar-days';
import type { Scan } from '../dates/find-dates';
import type { FoundDate } from '../dates/found-date';
import { DAYS_UNDER_WAY, lastDayAfterWeeks } from '../dates/series-bounds';
import { type Evidence, isSameDayOfYear } from './evidence';

const GUESSED_WEEKS = 12;

interface CheckedSeries extends Pick<EventDates, 'date' | 'rrule'> {
  readonly flags: Flag[];
}

/** The model's day in the right year, provided that the letter has it somewhere. */
export function ifWritten(claimed: Day | null, from: Day, scan: Scan): Day | undefined {
  if (!claimed) return undefined;
  const { month, day } = partsOf(claimed);
  const isWritten = scan.days.some((written) => written.month === month && written.day === day);
  return isWritten ? nextOccurrence({ month, day }, from) : undefined;
}

/** The quoted weekly phrase, and a timetable's other rows at that time on the claimed weekdays. */
function rowsOf({ found }: Evidence, weekdays: readonly Weekday[], scan: Scan): FoundDate[] {
  return scan.dates.filter(
    (row) =>
      found?.repeat &&
      row.startTime === found.startTime &&
      row.repeat?.weekdays.some((weekday) => weekdays.includes(weekday)),
  );
}

function startOf({ finding, found }: Evidence, rows: readonly FoundDate[], scan: Scan): Day {
  const inFirstWeek = rows.filter((row) => found && daysBetween(row.date, found.date) < 7);
  const [foundStart] = inFirstWeek.map((row) => row.date).sort();
  if (foundStart && isSameDayOfYear(finding.date, found?.date ?? null)) return foundStart;
  const stated = ifWritten(finding.date, addDays(scan.today, -DAYS_UNDER_WAY), scan);
  return stated ?? foundStart ?? addDays(scan.today, 1);
}

export function guessedEnd(firstDay: Day, repeat: Repeat): Day {
  return lastDayAfterWeeks(GUESSED_WEEKS, firstDay, repeat);
}

/** A series starts on one of its own weekdays, and runs to a day in the letter or for 12 weeks. */
export function checkSeries(evidence: Evidence, claimed: Repeat, scan: Scan): CheckedSeries {
  const { finding, found } = evidence;
  const weekdays = claimed.weekdays.length > 0 ? claimed.weekdays : [weekdayOf(finding.date)];
  const rows = rowsOf(evidence, weekdays, scan);
  const date = firstOfWeekdays(weekdays, startOf(evidence, rows, scan));
  const ends = [ifWritten(claimed.until, date, scan), found?.repeat?.until];
  const [statedEnd, otherEnd] = new Set(ends.filter((day) => day && day >= date));
  const every = found?.repeat?.every === 'otherWeek' ? 'otherWeek' : claimed.every;
  const repeat: Repeat = { ...claimed, every, weekdays };
  const until = statedEnd ?? guessedEnd(date, repeat);

  const flags: Flag[] = [];
  const written = [found && weekdayOf(found.date), ...rows.flatMap((row) => row.repeat?.weekdays)];
  if (!weekdays.every((weekday) => written.includes(weekday))) {
    flags.push({ kind: 'dateDisagrees', foundDate: found?.date ?? null });
  } else if (otherEnd) {
    flags.push({ kind: 'dateDisagrees', foundDate: otherEnd });
  }
  if (!statedEnd) flags.push({ kind: 'guessedSeriesEnd' });
  if (until < scan.today) flags.push({ kind: 'inThePast' });
  return { date, rrule: toRrule({ ...repeat, until }), flags };
}
