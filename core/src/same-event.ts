import type { EventFields } from './events';
import { firstYearOf, startDaysIn, startsOn } from './occurrences';
import type { Change } from './proposals';
import { repeatOf } from './series';

const STEM_LENGTH = 5;
const ENDING = /(?<=\p{L}{3})(?:ing|e?s|e|[аяыи]ми|[ое](?:го|му|в)|[аяоеыиую]{1,2}[йхм]?|ь)$/u;
const SMALL_WORDS = new Set(
  'the and for with our day year class grade school club для день урок класс класса'.split(' '),
);
const DEADLINE =
  /\b(?:pay|payment|due(?! to)|deadline|deposit|consent|form|slip)\b|плат|сдать|срок|внести/i;

/** The telling words of a title, cut so that "trips" meets "trip" and «скрипки» meets «скрипка». */
export function keyWordsOf(text: string): string[] {
  const words =
    text
      .toLowerCase()
      .replaceAll('ё', 'е')
      .match(/\p{L}{3,}/gu) ?? [];
  const stems = words
    .filter((word) => !SMALL_WORDS.has(word))
    .map((word) =>
      word
        .replace(ENDING, '')
        .replace(/(.)\1$/, '$1')
        .slice(0, STEM_LENGTH),
    );
  return [...new Set(stems)];
}

const LESSON_WORDS = keyWordsOf(
  'lesson classes session training practice уроки занятие тренировка кружок секция',
);

/** The key words that tell one activity from another: "Football training" is just football. */
export function nameWordsOf(title: string): string[] {
  const words = keyWordsOf(title);
  const telling = words.filter((word) => !LESSON_WORDS.includes(word));
  return telling.length > 0 ? telling : words;
}

export function nameOf({ title }: EventFields): string {
  return nameWordsOf(title).sort().join(' ') || title.toLowerCase();
}

export function speaksOfDeadline(text: string): boolean {
  return DEADLINE.test(text);
}

/** "Museum trip" is "Trip to the Castle Museum", but it is not "Pay for the museum trip". */
function haveLikeTitles(first: EventFields, second: EventFields): boolean {
  if (first.title.toLowerCase() === second.title.toLowerCase()) return true;
  if (speaksOfDeadline(first.title) !== speaksOfDeadline(second.title)) return false;

  const firstWords = keyWordsOf(first.title);
  const secondWords = keyWordsOf(second.title);
  const shared = firstWords.filter((word) => secondWords.includes(word)).length;
  if (shared === 0) return false;
  const shareTime = first.startTime !== null && first.startTime === second.startTime;
  return shareTime || shared === Math.min(firstWords.length, secondWords.length);
}

/** Any shared lesson counts: a reminder's first one may be off, or come before the series begins. */
function coversDays(known: EventFields, proposed: EventFields): boolean {
  if (!proposed.rrule) return startsOn(known, proposed.date);
  if (!known.rrule) return false;
  const { weekdays } = repeatOf(known.rrule);
  if (repeatOf(proposed.rrule).weekdays.some((weekday) => !weekdays.includes(weekday)))
    return false;
  return startDaysIn(known, firstYearOf(proposed)).some((day) => startsOn(proposed, day));
}

export function mayBeForSameChild(first: EventFields, second: EventFields): boolean {
  if (first.childIds.length === 0 || second.childIds.length === 0) return true;
  return first.childIds.some((id) => second.childIds.includes(id));
}

/** Whether adding `proposed` would double `known`. A missing time or child contradicts nothing. */
export function isSameEvent(known: EventFields, proposed: EventFields): boolean {
  if (known.startTime && proposed.startTime && known.startTime !== proposed.startTime) return false;
  return (
    mayBeForSameChild(known, proposed) &&
    coversDays(known, proposed) &&
    haveLikeTitles(known, proposed)
  );
}

function startTogether(first: EventFields, second: EventFields): boolean {
  return first.date === second.date && first.startTime === second.startTime;
}

/** Whether approving `change` would do again what `pending` does. */
export function isSameChange(pending: Change, change: Change): boolean {
  if (pending.kind === 'addEvent' && change.kind === 'addEvent') {
    return isSameEvent(pending.event, change.event);
  }
  if (pending.kind === 'moveEvent' && change.kind === 'moveEvent') {
    return pending.eventId === change.eventId && startTogether(pending.event, change.event);
  }
  if (pending.kind === 'cancelEvent' && change.kind === 'cancelEvent') {
    const isCovered = change.dates.every((day) => pending.dates.includes(day));
    return pending.eventId === change.eventId && isCovered;
  }
  if (pending.kind === 'addTrip' && change.kind === 'addTrip') {
    const { startDate, endDate } = change.trip;
    return pending.trip.startDate === startDate && pending.trip.endDate === endDate;
  }
  return false;
}
