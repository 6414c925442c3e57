import { type Day, daysBetween } from '@pencilled/core/days';
import { type CalendarEvent, fieldsOf } from '@pencilled/core/events';
import { keyWordsOf, speaksOfDeadline } from '@pencilled/core/same-event';

import type { Scan } from '../dates/find-dates';
import { ADDED, MOVED } from '../dates/wording';
import type { Letter } from '../letter';
import { type Audience, leavesOut } from '../people/audience';
import { anyOf, fold, pattern } from '../text/patterns';
import { checkDays, withDoubt } from './days';
import type { Evidence } from './evidence';
import { movedTimes, moveOf } from './moves';
import type { Checked } from './new-records';

const EXTENDED = anyOf`extended, продл…`;
const ENDS = pattern`${EXTENDED}|${anyOf`ends?, finish(?:es)?, законч…, заканч…`}`;
const NEW_END_BEFORE = pattern`${ENDS}(?: ${anyOf`on, to, until, till, до, по, во?`})? $`;
const PUT_OFF_BEFORE = pattern`${anyOf`
  (?:is|are|will be|ha(?:s|ve)(?: been)?) (?:extended|moved|postponed) (?:to|until),
  (?<!не )(?:продл…|перен[ео]с…) (?:до|по|на)`} $`;

/** A day further than this from the known one belongs to the next holiday or payment. */
const MOST_DAYS_ADDED = 21;

function endsNear({ date, endDate }: CalendarEvent, day: Day): boolean {
  return daysBetween(endDate ?? date, day) <= MOST_DAYS_ADDED;
}

/** "Pay" alone does not tell one payment from another. */
function isAbout(title: string, known: CalendarEvent): boolean {
  const words = fold(title)
    .split(' ')
    .filter((word) => !ENDS.test(word));
  const knownWords = keyWordsOf(`${known.title} ${known.sourcePhrase}`);
  return (
    words.some((word) => !speaksOfDeadline(word) && keyWordsOf(word).length > 0) &&
    words.flatMap(keyWordsOf).every((word) => knownWords.includes(word))
  );
}

/** "The camp has been extended", but not "the camp discount has" or "the camp may be extended". */
function plainlyPutsOff(lead: string, { title }: CalendarEvent): boolean {
  const subject = keyWordsOf(lead.replace(PUT_OFF_BEFORE, ''));
  const name = keyWordsOf(title);
  const lastWords = subject.slice(-name.length);
  return PUT_OFF_BEFORE.test(lead) && name.every((word) => lastWords.includes(word));
}

/** "Extended to 22 February" and "will now end on" give a span its last day, or a deadline its own. */
export function checkNewEnd(
  evidence: Evidence,
  audience: Audience,
  letter: Letter,
  scan: Scan,
): Checked | undefined {
  const { finding, found } = evidence;
  if (!found || found.repeat || found.endDate || finding.endDate) return undefined;
  const lead = scan.folded.slice(found.clause.start, found.start);
  const isDeadline = speaksOfDeadline(lead);
  if (isDeadline ? found.replaces : !NEW_END_BEFORE.test(lead)) return undefined;
  const isChanged = finding.action === 'move' || MOVED.test(lead) || EXTENDED.test(lead);
  if (!isChanged || (isDeadline && ADDED.test(lead))) return undefined;

  const { date, flags } = checkDays(evidence, letter);
  const isOfSameKind = (event: CalendarEvent): boolean =>
    isDeadline
      ? !event.endDate && speaksOfDeadline(event.title)
      : event.endDate !== null && event.date < date;
  const [known, another] = letter.events
    .filter(({ id }) => id === (finding.eventId ?? id))
    .filter((event) => !event.rrule && !leavesOut(audience, event))
    .filter((event) => isOfSameKind(event) && isAbout(finding.title, event))
    .filter((event) => endsNear(event, date) || (isDeadline && PUT_OFF_BEFORE.test(lead)));
  if (!known || another) return undefined;

  const before = fieldsOf(known);
  const event = isDeadline
    ? { ...before, ...movedTimes(before, found), date }
    : { ...before, endDate: date };
  const isSure = finding.eventId === known.id || plainlyPutsOff(lead, known);
  return {
    change: moveOf(known, before, event),
    flags: isSure ? flags : withDoubt(flags, date, 'whichEvent'),
  };
}
