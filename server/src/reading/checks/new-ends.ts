import { type Day, daysBetween } from '@pencilled/core/days';
import { type CalendarEvent, fieldsOf } from '@pencilled/core/events';
import { keyWordsOf, speaksOfDeadline } from '@pencilled/core/same-event';

import type { Scan } from '../dates/find-dates';
import { MOVED } from '../dates/wording';
import type { Letter } from '../letter';
import { type Audience, leavesOut } from '../people/audience';
import { anyOf, fold, pattern } from '../text/patterns';
import { movedTimes, moveOf } from './changes';
import { checkDays } from './days';
import type { Evidence } from './evidence';
import type { Checked } from './new-records';

const ENDS = anyOf`ends?, finish(?:es)?, extended, законч…, заканч…, продл…`;
const NEW_END_BEFORE = pattern`${ENDS}(?: ${anyOf`on, to, until, till, до, по, во?`})? $`;

/** A last day further than this from the known one belongs to the next holiday of that name. */
const MOST_DAYS_ADDED = 21;

function endsNear({ date, endDate }: CalendarEvent, day: Day): boolean {
  return endDate !== null && date < day && daysBetween(endDate, day) <= MOST_DAYS_ADDED;
}

/** "Pay" alone does not tell one payment from another. */
function isAbout(title: string, known: CalendarEvent): boolean {
  const telling = fold(title)
    .split(' ')
    .filter((word) => !ENDS.test(word) && !speaksOfDeadline(word));
  const words = keyWordsOf(telling.join(' '));
  const knownWords = keyWordsOf(`${known.title} ${known.sourcePhrase}`);
  return words.length > 0 && words.every((word) => knownWords.includes(word));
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
  const isPutOff = isDeadline && !found.replaces && MOVED.test(lead);
  if (!isPutOff && !NEW_END_BEFORE.test(lead)) return undefined;

  const { date, flags } = checkDays(evidence, letter);
  const mayEndThen = (event: CalendarEvent): boolean =>
    isDeadline ? !event.endDate && speaksOfDeadline(event.title) : endsNear(event, date);
  const [known, another] = letter.events
    .filter((event) => !event.rrule && !leavesOut(audience, event))
    .filter((event) => mayEndThen(event) && isAbout(finding.title, event));
  if (!known || another) return undefined;

  const before = fieldsOf(known);
  const event = isDeadline
    ? { ...before, ...movedTimes(before, found), date }
    : { ...before, endDate: date };
  return { change: moveOf(known, before, event), flags };
}
