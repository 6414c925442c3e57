import { newEvent } from '@pencilled/core/event-edits';
import { eventWith } from '@pencilled/core/events';

import { readOffline } from '../../../dev/server/offline-reader/letters/offline-letter-model';
import { toCards } from '../../src/reading/cards';
import { findingWith } from '../../src/reading/letter-model';
import { readLetter } from '../../src/reading/read-letter';

export function childWith(known) {
  return { id: known.displayName, role: 'child', otherNames: [], classes: [], ...known };
}

/** Each member's id is their name. */
const MEMBERS = [
  childWith({ displayName: 'Anna', role: 'parent' }),
  childWith({ displayName: 'Viktor', role: 'parent' }),
  childWith({ displayName: 'Masha', otherNames: ['Маша'], classes: ['Year 3'] }),
  childWith({ displayName: 'Leo', otherNames: ['Лев'], classes: ['Year 6'] }),
  childWith({ displayName: 'Rosa', role: 'nanny' }),
];

/** An event whose id is its title. */
export function knownEvent(known) {
  return newEvent(eventWith(known), { id: known.title, sourcePhrase: '', sourceItemId: null });
}

export const SWIMMING = knownEvent({
  title: 'Swimming',
  date: '2027-01-12',
  startTime: '17:00',
  endTime: '17:45',
  rrule: 'FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270325',
});

export const SPORTS_DAY = knownEvent({
  title: 'Sports day',
  date: '2027-06-23',
  startTime: '09:30',
  place: 'School field',
});

/** A letter that reaches a London family on Thursday 7 January 2027. */
export function letterOf(text, known = {}) {
  const family = { timeZone: 'Europe/London', language: 'en', members: MEMBERS, events: [] };
  return { text, today: '2027-01-07', ...family, ...known };
}

/** The card for one finding, which quotes the whole text unless it says otherwise. */
export function cardFor(text, finding, known = {}) {
  const whole = findingWith({ quote: text, title: 'Trip', date: '2027-05-14', ...finding });
  return toCards(letterOf(text, known), [whole])[0];
}

export function readWithAnswer(text, answer, known = {}) {
  return readLetter(letterOf(text, known), async () => ({ title: '', kind: 'letter', ...answer }));
}

/** Every card that comes of one finding, which quotes the whole text unless it says otherwise. */
export async function cardsOf(text, finding, events) {
  const findings = [findingWith({ quote: text, ...finding })];
  return (await readWithAnswer(text, { findings }, { events })).cards;
}

export function readWithOfflineReader(text, known = {}) {
  return readLetter(letterOf(text, known), async (input) => readOffline(input));
}

export async function changesFrom(text, known = {}) {
  const { cards } = await readWithOfflineReader(text, known);
  return cards.map((card) => card.change);
}
