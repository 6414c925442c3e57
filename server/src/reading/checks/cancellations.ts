import { type Day } from '@pencilled/core/days';
import { isDetachedFrom } from '@pencilled/core/detached-events';
import type { CalendarEvent } from '@pencilled/core/events';
import type { DayRange } from '@pencilled/core/fields';
import { fieldsOfOccurrence, occurrenceOn, startDaysIn } from '@pencilled/core/occurrences';
import type { ChangeOf } from '@pencilled/core/proposals';
import type { Flag } from '@pencilled/core/remarks';
import { partsOfSeries } from '@pencilled/core/series-parts';

import type { Scan } from '../dates/find-dates';
import { CALLED_OFF, MOVED } from '../dates/wording';
import { comingDays, type Letter } from '../letter';
import { textOf } from '../text/spans';
import { checkDays, withDoubt } from './days';
import type { Evidence } from './evidence';
import { isForGood } from './for-good';
import { type Checked } from './new-records';

export function cancellationOf(known: CalendarEvent, dates: Day[]): ChangeOf<'cancelEvent'> {
  const before = fieldsOfOccurrence(occurrenceOn(known, dates[0] ?? known.date));
  return { kind: 'cancelEvent', eventId: known.id, before, dates };
}

interface DaysOff extends DayRange {
  readonly flags: Flag[];
  readonly isOpenEnded: boolean;
}

function daysOffIn(evidence: Evidence, letter: Letter, scan: Scan): DaysOff {
  const { date, endDate, flags } = checkDays(evidence, letter);
  const isOpenEnded = isForGood(evidence, scan);
  const to = endDate ?? (isOpenEnded ? comingDays(date).to : date);
  return { from: date, to, flags, isOpenEnded };
}

/** Undefined when a series has no lesson on the days that are off. */
function checkCancellation(
  evidence: Evidence,
  known: CalendarEvent,
  daysOff: DaysOff,
  scan: Scan,
): Checked | undefined {
  const { from: date, flags, isOpenEnded } = daysOff;

  // "The disco is off" needs no date, since there is only one disco.
  if (!known.rrule && !evidence.found) {
    const quote = textOf(scan.folded, evidence.quote);
    const saysSo = CALLED_OFF.test(quote) || MOVED.test(quote);
    return { change: cancellationOf(known, [known.date]), flags: saysSo ? [] : flags };
  }

  const dates = startDaysIn(known, daysOff);
  if (dates.length > 0) {
    // The calendar does not know when a term ends, or when further notice will come.
    const doubts = isOpenEnded ? withDoubt(flags, date, 'whichLessons') : flags;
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
  const daysOff = daysOffIn(evidence, letter, scan);
  const parts = partsOfSeries(known, letter.events);
  const lessons = letter.events
    .filter((event) => parts.some((part) => isDetachedFrom(part, event)))
    .filter((event) => daysOff.from <= event.date && event.date <= daysOff.to);
  return [...parts, ...lessons].flatMap(
    (event) => checkCancellation(evidence, event, daysOff, scan) ?? [],
  );
}
