import { addDays } from '@pencilled/core/days';
import { problemsOf } from '@pencilled/core/event-rules';
import { type EventFields, eventWith } from '@pencilled/core/events';
import { MAX_LINE_CHARACTERS } from '@pencilled/core/limits';
import { isChild } from '@pencilled/core/members';
import type { Change } from '@pencilled/core/proposals';
import type { Flag } from '@pencilled/core/remarks';

import type { Scan } from '../dates/find-dates';
import type { Letter } from '../letter';
import { findNamed } from '../people/names';
import { anyOf } from '../text/patterns';
import { checkDays } from './days';
import type { Evidence } from './evidence';
import { checkSeries } from './series';
import { checkTimes } from './times';

/** An event that ends "earlier" than it starts, but before this, runs over midnight. */
const END_OF_NIGHT = '06:00';

const WHOLE_FAMILY = anyOf`
  all (?:\S+ )?of us, (?:whole|entire) family, we all, всей семьей, вся семья, все вместе,
  вчетвером, впятером`;

/** What a card would do, and what a parent should know first. */
export interface Checked {
  readonly change: Change;
  readonly flags: Flag[];
}

export function toLine(text: string | null): string {
  return (text ?? '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_LINE_CHARACTERS)
    .trim();
}

/** Leaves out an end that would keep the event from being approved. */
export function withValidEnd(event: EventFields): EventFields {
  const problems = problemsOf(event);
  if (problems.includes('lastsTooLong')) return withValidEnd({ ...event, endDate: null });
  if (!problems.includes('endTooEarly') && !problems.includes('endWithoutStart')) return event;

  const { startTime, endTime, rrule } = event;
  const isOvernight =
    startTime && endTime && !rrule && endTime < END_OF_NIGHT && endTime < startTime;
  return isOvernight ? { ...event, endDate: addDays(event.date, 1) } : { ...event, endTime: null };
}

export function checkNewEvent(
  evidence: Evidence,
  childIds: string[],
  letter: Letter,
  scan: Scan,
): Checked {
  const { title, quote, place, startTime, endTime, repeat } = evidence.finding;
  const { flags, ...days } = repeat
    ? checkSeries(evidence, repeat, scan)
    : checkDays(evidence, letter);
  const event = eventWith({
    ...days,
    title: toLine(title) || toLine(quote),
    place: toLine(place),
    startTime,
    endTime,
    childIds,
  });
  return {
    change: { kind: 'addEvent', event: withValidEnd(event) },
    flags: [...flags, ...checkTimes(evidence, scan)],
  };
}

/** Those whom the text names. Where it names nobody, the parents and the children. */
function travellersOf({ finding }: Evidence, letter: Letter, scan: Scan): string[] {
  const family = letter.members.filter((member) => member.role === 'parent' || isChild(member));
  const named = findNamed(scan.text, family);
  const areAllGoing = named.length === 0 || finding.isForEveryone || WHOLE_FAMILY.test(scan.folded);
  return (areAllGoing ? family : named).map((member) => member.id);
}

export function checkTrip(evidence: Evidence, letter: Letter, scan: Scan): Checked {
  const { date, endDate, flags } = checkDays(evidence, letter);
  const trip = {
    destination: toLine(evidence.finding.title) || toLine(evidence.finding.quote),
    startDate: date,
    endDate: endDate ?? date,
    travellerIds: travellersOf(evidence, letter, scan),
  };
  return { change: { kind: 'addTrip', trip }, flags };
}
