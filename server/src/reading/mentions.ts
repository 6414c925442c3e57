import { type Day, weekdayOf } from '@pencilled/core/days';
import type { EventFields } from '@pencilled/core/events';
import { MAX_LETTER_CARDS } from '@pencilled/core/limits';
import { startsOn } from '@pencilled/core/occurrences';
import type { Card, Change } from '@pencilled/core/proposals';
import type { Mention } from '@pencilled/core/remarks';
import { keyWordsOf } from '@pencilled/core/same-event';
import { firstOfWeekdays, repeatOf } from '@pencilled/core/series';

import { sourcePhraseOf } from './checks/evidence';
import type { Scan } from './dates/find-dates';
import { type FoundDate, isCounted, isLive } from './dates/found-date';
import type { Letter } from './letter';
import { overlap } from './text/spans';
import { toOriginal } from './text/tidy';

function daysOf(change: Change): Day[] {
  switch (change.kind) {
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

function quotes(card: Card, found: FoundDate, scan: Scan): boolean {
  const start = card.phraseStart ?? 0;
  return overlap(toOriginal(scan, found.clause), { start, end: start + card.sourcePhrase.length });
}

function isOnDay(event: EventFields, { date, repeat }: FoundDate): boolean {
  if (!repeat) return date === event.endDate || startsOn(event, date);
  return event.rrule !== null && repeatOf(event.rrule).weekdays.includes(weekdayOf(date));
}

/** Another event on the same day is not covered: the card must quote it or share its name. */
function eventCovers(event: EventFields, found: FoundDate, isQuoted: boolean): boolean {
  const lastDay = found.endDate ?? found.date;
  if (event.skippedDates.some((day) => found.date <= day && day <= lastDay)) return true;

  if (!isOnDay(event, found)) return false;
  if (isQuoted) return true;
  if (found.startTime && event.startTime && found.startTime !== event.startTime) return false;
  const words = keyWordsOf(found.sentence.text);
  return keyWordsOf(event.title).some((word) => words.includes(word));
}

function covers(card: Card, found: FoundDate, scan: Scan): boolean {
  const { change, remarks } = card;
  const isQuoted = quotes(card, found, scan);
  const isInFlag = remarks.flags.some(
    (flag) => 'foundDate' in flag && flag.foundDate === found.date,
  );
  if (isQuoted && (isInFlag || change.kind === 'cancelEvent')) return true;
  if (change.kind === 'addEvent') return eventCovers(change.event, found, isQuoted);
  return daysOf(change).includes(found.date);
}

/** Each weekday of "Tuesdays and Thursdays" needs a card to cover it. */
function byWeekday(found: FoundDate): FoundDate[] {
  const days = found.repeat?.weekdays.map((weekday) => firstOfWeekdays([weekday], found.date));
  return (days ?? [found.date]).map((date) => ({ ...found, date }));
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
    .flatMap(byWeekday)
    .slice(0, cards.length + MAX_LETTER_CARDS)
    .filter((found) => !cards.some((card) => covers(card, found, scan)))
    .map((found) => ({
      ...sourcePhraseOf(letter.text, scan, found.passage, found),
      date: found.date,
      time: found.startTime,
    }));
}
