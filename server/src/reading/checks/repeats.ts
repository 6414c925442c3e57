import type { Card } from '@pencilled/core/proposals';
import { isSameChange } from '@pencilled/core/same-event';

/** Another class's event never doubles the family's own, however like it is. */
export function mayDouble(earlier: Card, card: Card): boolean {
  const areForOthers = [earlier, card].map(({ remarks }) => remarks.concerns === 'otherClasses');
  return areForOthers[0] === areForOthers[1] && isSameChange(earlier.change, card.change);
}

/** Dropping a card takes more than flagging it: "Junior choir" is not "Junior judo" at that hour. */
function surelyCovers(known: Card, card: Card): boolean {
  if (!mayDouble(known, card)) return false;
  if (known.change.kind !== 'addEvent' || card.change.kind !== 'addEvent') return true;
  const { childIds } = known.change.event;
  const { event } = card.change;
  const addsChild = childIds.length > 0 && event.childIds.some((id) => !childIds.includes(id));
  const untimed = { ...card.change, event: { ...event, startTime: null } };
  return !addsChild && isSameChange(known.change, untimed);
}

/** A series says more than a span, a span more than a time, and a time more than a bare day. */
function detailOf({ change }: Card): number {
  if (change.kind !== 'addEvent') return 0;
  const { startTime, endDate, rrule } = change.event;
  return [startTime, endDate, rrule].findLastIndex(Boolean);
}

/** A letter often names an event twice. The first mention stands, unless a later one says more. */
export function withoutRepeats(cards: readonly Card[]): Card[] {
  const kept: Card[] = [];
  for (const card of cards) {
    const lesser = kept.findIndex(
      (earlier) => detailOf(earlier) < detailOf(card) && surelyCovers(card, earlier),
    );
    if (lesser !== -1) kept[lesser] = card;
    else if (!kept.some((earlier) => surelyCovers(earlier, card))) kept.push(card);
  }
  return kept;
}
