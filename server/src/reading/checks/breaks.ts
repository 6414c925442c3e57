import { nextStartDay, startDaysIn } from '@pencilled/core/occurrences';
import type { Card } from '@pencilled/core/proposals';
import { keyWordsOf } from '@pencilled/core/same-event';

import type { Letter } from '../letter';
import { anyOf, fold } from '../text/patterns';
import { checkDays } from './days';
import type { Evidence } from './evidence';

const GENERAL_BREAK = anyOf`
  clubs?, class(?:es)?, lessons?, sessions?, half[ -]term, except, заняти…, тренировок, кроме`;

function isNamedIn(quote: string, { change }: Card): boolean {
  if (change.kind !== 'addEvent' || !change.event.rrule) return false;
  const words = keyWordsOf(quote);
  return keyWordsOf(change.event.title).some((word) => words.includes(word));
}

/**
 * "No club on 16 February", in the letter that announces the club, is a day that its series skips.
 * "No sessions", which names none of the letter's series, is a break in them all.
 */
export function applyBreak(cards: readonly Card[], evidence: Evidence, letter: Letter): Card[] {
  const { date, endDate, flags } = checkDays(evidence, letter);
  if (flags.length > 0) return [...cards];
  const named = cards.filter((card) => isNamedIn(evidence.finding.quote, card));
  if (named.length === 0 && !GENERAL_BREAK.test(fold(evidence.finding.quote))) return [...cards];

  return cards.map((card) => {
    const { change } = card;
    if (change.kind !== 'addEvent' || !change.event.rrule) return card;
    if (named.length > 0 && !named.includes(card)) return card;
    const daysOff = startDaysIn(change.event, { from: date, to: endDate ?? date });
    const event = { ...change.event, skippedDates: [...change.event.skippedDates, ...daysOff] };
    return nextStartDay(event, event.date) ? { ...card, change: { ...change, event } } : card;
  });
}
