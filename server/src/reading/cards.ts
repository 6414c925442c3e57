import type { CalendarEvent } from '@pencilled/core/events';
import { MAX_LETTER_CARDS } from '@pencilled/core/limits';
import type { Card } from '@pencilled/core/proposals';

import { Refusal } from '../refusal';
import { applyBreak } from './checks/breaks';
import { checkCancellations } from './checks/cancellations';
import { audienceOfChange, findChangedEvent } from './checks/changed-event';
import { withDoubt } from './checks/days';
import { type Evidence, gatherEvidence, sourcePhraseOf } from './checks/evidence';
import { checkLastingMove } from './checks/lasting-moves';
import { checkMove } from './checks/moves';
import { checkNewEnd } from './checks/new-ends';
import { type Checked, checkNewEvent, checkTrip } from './checks/new-records';
import { checkTimetable } from './checks/new-timetables';
import { withoutRepeats } from './checks/repeats';
import type { Scan } from './dates/find-dates';
import { type Letter, scanLetter } from './letter';
import type { Finding } from './letter-model';
import { addresseeFinderFor } from './people/addressees';
import { type Audience, childIdsOf } from './people/audience';

function check(
  evidence: Evidence,
  known: CalendarEvent | undefined,
  audience: Audience,
  letter: Letter,
  scan: Scan,
): Checked[] {
  const { action } = evidence.finding;
  if (action === 'trip') return [checkTrip(evidence, letter, scan)];
  if (action === 'cancel') return known ? checkCancellations(evidence, known, letter, scan) : [];
  const newEnd = checkNewEnd(evidence, audience, letter, scan);
  if (newEnd) return [newEnd];
  if (known)
    return checkLastingMove(checkMove(evidence, known, letter, scan), evidence, letter, scan);
  const added = checkNewEvent(evidence, childIdsOf(audience), letter, scan);
  if (audience.concerns === 'otherClasses') return [added];
  return checkTimetable(added, evidence, letter, scan);
}

/** Passes a model's findings through the checks. One with no quote in the text gets no card. */
export function toCards(
  letter: Letter,
  findings: readonly Finding[],
  scan: Scan = scanLetter(letter),
): Card[] {
  if (findings.length > MAX_LETTER_CARDS) throw new Refusal('tooManyCards');
  const findAddressees = addresseeFinderFor(letter, scan);
  const quoted = gatherEvidence(findings, scan);

  const cards = quoted.flatMap((evidence) => {
    const addressees = findAddressees(evidence);
    const known = findChangedEvent(evidence, addressees, letter.events);
    const audience = known ? audienceOfChange(evidence, known, addressees, letter) : addressees;
    const mayBeOthers =
      addressees.concerns === 'otherClasses' && audience.concerns !== 'otherClasses';
    return check(evidence, known, audience, letter, scan).map(({ change, flags }): Card => ({
      ...sourcePhraseOf(letter.text, scan, evidence.quote, evidence.found ?? evidence.quote),
      change,
      remarks: {
        ...audience,
        flags: mayBeOthers ? withDoubt(flags, evidence.finding.date, 'whichEvent') : flags,
      },
    }));
  });

  const breaks = quoted.filter(({ finding }) => finding.action === 'cancel' && !finding.eventId);
  return breaks.reduce((all, evidence) => applyBreak(all, evidence, letter), withoutRepeats(cards));
}
