import { MAX_LETTER_CARDS } from '@pencilled/core/limits';
import type { Card } from '@pencilled/core/proposals';
import { isSameChange } from '@pencilled/core/same-event';

import { Refusal } from '../refusal';
import { applyBreak } from './checks/breaks';
import { checkCancellation, checkMove } from './checks/changes';
import { type Evidence, gatherEvidence, sourcePhraseOf } from './checks/evidence';
import { type Checked, checkNewEvent, checkTrip } from './checks/new-records';
import type { Scan } from './dates/find-dates';
import { type Letter, scanLetter } from './letter';
import type { Finding } from './letter-model';
import { addresseeFinderFor } from './people/addressees';
import { type Audience, EVERYONE } from './people/audience';
import { quoteFinderFor } from './quotes';

function check(
  evidence: Evidence,
  audience: Audience,
  letter: Letter,
  scan: Scan,
): Checked | undefined {
  const { action, eventId } = evidence.finding;
  const known = letter.events.find((event) => event.id === eventId);
  if (action === 'trip') return checkTrip(evidence, letter, scan);
  if (action === 'cancel') return known && checkCancellation(evidence, known, letter, scan);
  if (action === 'move' && known) return checkMove(evidence, known, letter, scan);
  const childIds = audience.reasons.map((reason) => reason.childId);
  return checkNewEvent(evidence, childIds, letter, scan);
}

function isRepeatOf(earlier: Card, card: Card): boolean {
  const areForOthers = [earlier, card].map(({ remarks }) => remarks.concerns === 'otherClasses');
  return areForOthers[0] === areForOthers[1] && isSameChange(earlier.change, card.change);
}

function hasTime({ change }: Card): boolean {
  return change.kind === 'addEvent' && change.event.startTime !== null;
}

/**
 * A letter often names an event twice. The first mention stands, unless a later one has
 * the time.
 */
function withoutRepeats(cards: readonly Card[]): Card[] {
  const kept: Card[] = [];
  for (const card of cards) {
    const twin = kept.find((earlier) => isRepeatOf(earlier, card));
    if (!twin) kept.push(card);
    else if (hasTime(card) && !hasTime(twin)) kept[kept.indexOf(twin)] = card;
  }
  return kept;
}

/**
 * Passes a model's findings through the checks. One whose quote is not in the text gets no
 * card.
 */
export function toCards(
  letter: Letter,
  findings: readonly Finding[],
  scan: Scan = scanLetter(letter),
): Card[] {
  if (findings.length > MAX_LETTER_CARDS) throw new Refusal('tooManyCards');
  const findQuote = quoteFinderFor(scan.text);
  const findAddressees = addresseeFinderFor(letter, scan);
  const quoted = findings.flatMap((finding) => {
    const quote = findQuote(finding.quote);
    return quote ? gatherEvidence(finding, quote, scan) : [];
  });

  const cards = quoted.flatMap((evidence): Card | [] => {
    const audience = findAddressees(evidence);
    const checked = check(evidence, audience, letter, scan);
    if (!checked) return [];
    // What is in the family's calendar is theirs, whatever class the letter names.
    const isOurs = checked.change.kind !== 'addEvent' && audience.concerns === 'otherClasses';
    return {
      ...sourcePhraseOf(letter.text, scan, evidence.quote, evidence.found ?? evidence.quote),
      change: checked.change,
      remarks: { ...(isOurs ? EVERYONE : audience), flags: checked.flags },
    };
  });

  const breaks = quoted.filter(({ finding }) => finding.action === 'cancel' && !finding.eventId);
  return breaks.reduce((all, evidence) => applyBreak(all, evidence, letter), withoutRepeats(cards));
}
