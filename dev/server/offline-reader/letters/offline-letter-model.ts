import { MAX_LETTER_CARDS } from '@pencilled/core/limits';
import { type Scan, scanText } from '@pencilled/server/reading/dates/find-dates';
import { type FoundDate, isCounted, isLive } from '@pencilled/server/reading/dates/found-date';
import {
  type Finding,
  findingWith,
  type LetterAnswer,
  type LetterInput,
  type LetterModel,
} from '@pencilled/server/reading/letter-model';
import { anyOf, pattern } from '@pencilled/server/reading/text/patterns';
import { textOf } from '@pencilled/server/reading/text/spans';

import { asChanges, undatedChangeIn } from './changes';
import { eventNameIn } from './event-names';
import { asJourney, isBooking } from './journeys';
import { wordsOf } from './passages';
import { placeOf } from './places';
import { headingOf, ownNameOf, titleOf } from './titles';

const NO_NEWS = anyOf`
  as (?:usual|normal|planned), unchanged, unaffected, back to normal, office (?:is open|hours), opening hours,
  lines are open, valid (?:until|to|from), expires?, free cancellation, date of birth, dob, born,
  как обычно, по расписанию, без изменений, в силе, в обычном режиме, (?:режим|часы) работы, дата рождения,
  действител…, бесплатная отмена`;
const ASKS_FOR_SOMETHING = anyOf`bring, wear, closed?, closes, принес…, принос…, прий?ти, приход…, ждем, не учимся`;
const LEAD_IN = pattern`
  ^[^a-zа-я\d«"(]+|^.*, so |^${anyOf`to, as, because, finally, unfortunately, however`}[^,\d]*, `;

/** Tells an announcement from a question, office hours or a "see you on Monday". */
function isAnnounced(found: FoundDate, scan: Scan): boolean {
  const clause = textOf(scan.folded, found.clause);
  if (found.replaces) return true;
  if (NO_NEWS.test(clause) && !(found.startTime && !found.endDate && !found.repeat)) return false;
  if (!isCounted(found) || found.repeat || found.role === 'deadline') return true;
  if (found.startTime) return !found.endDate || Boolean(ownNameOf(found, scan));
  if (clause.endsWith('?')) return false;
  return ASKS_FOR_SOMETHING.test(clause) || Boolean(eventNameIn(wordsOf(scan, found.clause)));
}

/** "See you on 14 May", after the event of that day was announced. */
function onlyRepeats(found: FoundDate, earlier: readonly FoundDate[], scan: Scan): boolean {
  const isKnown = earlier.some(
    (each) => each.date === found.date && (!found.startTime || each.startTime === found.startTime),
  );
  return (
    isKnown &&
    !found.repeat &&
    !eventNameIn(wordsOf(scan, found.clause)) &&
    /[.!]$/.test(found.sentence.text)
  );
}

function quoteOf(found: FoundDate, scan: Scan): string {
  const leadIn = LEAD_IN.exec(scan.folded.slice(found.passage.start, found.start))?.[0] ?? '';
  return textOf(scan.text, found.passage)
    .slice(leadIn.length)
    .replace(/[.,;]$/, '');
}

function toFinding(found: FoundDate, scan: Scan): Finding {
  const { date, endDate, startTime, endTime, repeat } = found;
  return findingWith({
    date,
    endDate,
    startTime,
    endTime,
    repeat,
    quote: quoteOf(found, scan),
    title: titleOf(found, scan),
    place: placeOf(found, scan),
  });
}

/** The server's date finder says when. The rules here add what and where, in the letter's words. */
export function readOffline(input: LetterInput): LetterAnswer {
  const scan = scanText(input.text, input);
  const dates = scan.dates
    .filter(isLive)
    .slice(0, MAX_LETTER_CARDS * 2)
    .filter((found, index, all) => !onlyRepeats(found, all.slice(0, index), scan));

  const legs: Finding[] = [];
  const dated = dates.flatMap((found) => {
    const findings = asChanges(toFinding(found, scan), found, scan, input.events).filter(
      ({ action }) => action !== 'add' || isAnnounced(found, scan),
    );
    if (found.role === 'event') legs.push(...findings.filter(({ action }) => action === 'add'));
    return findings;
  });

  const datedLines = new Set(scan.dates.map((found) => found.sentence));
  const undated = scan.sentences
    .filter((sentence) => !datedLines.has(sentence))
    .flatMap((sentence) => undatedChangeIn(sentence, scan, input.events))
    .filter(({ eventId }) => !dated.some((finding) => finding.eventId === eventId));

  const findings = asJourney([...dated, ...undated], legs, scan);
  const kind = isBooking(scan) ? 'booking' : 'letter';
  const title = (kind === 'letter' ? headingOf(scan) : undefined) ?? findings[0]?.title ?? '';
  return { title, kind, findings };
}

export function createOfflineLetterModel(): LetterModel {
  return { findInLetter: async (input) => readOffline(input) };
}
