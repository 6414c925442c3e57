import { weekdayOf } from '@pencilled/core/days';
import { repeatOf, toRrule } from '@pencilled/core/series';

import type { Scan } from '../dates/find-dates';
import type { Letter } from '../letter';
import { withDoubt } from './days';
import type { Evidence } from './evidence';
import { isForGood, namesFirstDay } from './for-good';
import { endingWith, handOver, lessonsDuring } from './handovers';
import type { Checked } from './new-records';
import { guessedEnd } from './series';

/**
 * "From 4 March chess starts at 4.15" names one lesson, but moves later ones too. How many is a
 * guess, so its cards are flagged.
 */
export function checkLastingMove(
  checked: Checked,
  evidence: Evidence,
  letter: Letter,
  scan: Scan,
): Checked[] {
  const { change, flags } = checked;
  const isLasting = namesFirstDay(evidence, scan) || isForGood(evidence, scan);
  if (change.kind !== 'moveEvent' || !isLasting) return [checked];
  const { eventId, before, event } = change;
  const old = letter.events.find(({ id }) => id === eventId);
  if (!old?.rrule) return [checked];

  const repeat = { ...repeatOf(old.rrule), weekdays: [weekdayOf(event.date)] };
  const guessed = {
    ...event,
    rrule: toRrule({ ...repeat, until: guessedEnd(event.date, repeat) }),
  };
  const ended = endingWith(old, guessed);
  const series = ended ?? guessed;
  const dates = lessonsDuring(series, old, before.date).filter(
    (day) => day > before.date && weekdayOf(day) === weekdayOf(before.date),
  );
  const handover = { old, dates: [before.date, ...dates] };
  if (ended) return handOver([handover], series, withDoubt(flags, series.date, 'whichLessons'));
  return handOver([handover], series, [...flags, { kind: 'guessedSeriesEnd' }]);
}
