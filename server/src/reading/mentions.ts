import type { Day } from '@pencilled/core/days';
import { MAX_LETTER_CARDS } from '@pencilled/core/limits';
import { startsOn } from '@pencilled/core/occurrences';
import type { Card, Change } from '@pencilled/core/proposals';
import type { Mention } from '@pencilled/core/remarks';
import { keyWordsOf } from '@pencilled/core/same-event';

import { sourcePhraseOf } from './checks/evidence';
import type { Scan } from './dates/find-dates';
import { type FoundDate, isCounted, isLive } from './dates/found-date';
import type { Letter } from './letter';
import { overlap } from './text/spans';
import { toOriginal } from './text/tidy';

function daysOf(change: Change): (Day | null)[] {
  switch (change.kind) {
    case 'addEvent':
      return [change.event.date, change.event.endDate];
    case 'moveEvent':
      return [change.before.date, change.event.date];
    case 'cancelEvent':
      return change.dates;
    case 'addTrip':
      return [change.trip.startDate, change.trip.endDate];
    default:
      return [];
  }
}

/** Another event on a card's day is not covered by it: the card must quote it or share its name. */
function covers(
  { change, remarks, sourcePhrase, phraseStart }: Card,
  found: FoundDate,
  scan: Scan,
): boolean {
  const start = phraseStart ?? 0;
  const isQuoted = overlap(toOriginal(scan, found.clause), {
    start,
    end: start + sourcePhrase.length,
  });
  const isInFlag = remarks.flags.some(
    (flag) => flag.kind === 'dateDisagrees' && flag.foundDate === found.date,
  );
  const isOnDay = daysOf(change).includes(found.date);
  if (change.kind !== 'addEvent')
    return isOnDay || (isQuoted && (isInFlag || change.kind === 'cancelEvent'));

  const { event } = change;
  if (found.repeat && !event.rrule) return false;
  const lastDay = found.endDate ?? found.date;
  if (event.skippedDates.some((day) => found.date <= day && day <= lastDay)) return true;
  if (isQuoted) return isOnDay || isInFlag || Boolean(event.rrule && found.repeat);
  if (!isOnDay && !startsOn(event, found.date)) return false;
  const words = keyWordsOf(found.sentence.text);
  return keyWordsOf(event.title).some((word) => words.includes(word));
}

/** A bare "today" is small talk far more often than it is a date. */
function isComing(found: FoundDate, today: Day): boolean {
  if (!isLive(found) || (found.endDate ?? found.date) < today) return false;
  return !(isCounted(found) && found.date === today && !found.startTime);
}

/** "Also mentioned": the coming dates that the date finder saw and no card covers. */
export function findMentions(letter: Letter, cards: readonly Card[], scan: Scan): Mention[] {
  return scan.dates
    .filter((found) => isComing(found, letter.today))
    .slice(0, cards.length + MAX_LETTER_CARDS)
    .filter((found) => !cards.some((card) => covers(card, found, scan)))
    .map((found) => ({
      ...sourcePhraseOf(letter.text, scan, found.passage, found),
      date: found.date,
      time: found.startTime,
    }));
}
