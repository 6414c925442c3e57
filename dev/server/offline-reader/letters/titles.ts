import { capitalise } from '@pencilled/core/day-words';
import type { Scan } from '@pencilled/server/reading/dates/find-dates';
import type { FoundDate } from '@pencilled/server/reading/dates/found-date';
import { languageOf } from '@pencilled/server/reading/text/language';
import { anyOf, fold, pattern } from '@pencilled/server/reading/text/patterns';

import { cellsOf, GREETING, openingWords, rowName } from './cells';
import { eventNameIn } from './event-names';
import { sentencesAbove, sentencesBelow, wordsOf } from './passages';
import { taskIn } from './tasks';

const LONGEST_TITLE = 60;
/** Anything shorter is more likely a smudge at the edge of a photo. */
const SHORTEST_HEADING = 4;
const LINES_OF_A_HEAD = 4;

const SCHOOL_CLOSED = anyOf`
  no school, school (?:is |will be )?closed, школа (?:не работает|закрыта), не уч[иа](?:м|т)ся,
  (?:уроков|занятий) (?:нет|не будет)`;
const LETTERHEAD = pattern`
  ${anyOf`
    school, academy, primary,
    elementary`}$|${anyOf`
    ref, tel, road, street, lane, ул`}|№|^(?:from|to):`;

const WORDS = {
  en: { event: 'Event', closed: 'No school' },
  ru: { event: 'Событие', closed: 'Нет занятий' },
};

function toTitle(words: string): string {
  const isShouted = words === words.toUpperCase() && words.length > 4;
  return capitalise(isShouted ? words.toLowerCase() : words).slice(0, LONGEST_TITLE);
}

/** "The concert is on…" takes its full name from "our spring concert" above it. */
function inFull(name: string, namesAbove: readonly (string | undefined)[]): string {
  if (name.includes(' ')) return name;
  return namesAbove.find((each) => each && fold(each).split(' ').includes(fold(name))) ?? name;
}

function nameOf(found: FoundDate, scan: Scan): string | undefined {
  const words = wordsOf(scan, found.clause);
  if (found.replaces) return eventNameIn(words) ?? nameOf(found.replaces, scan);

  const above = sentencesAbove(scan, found).map((sentence) => wordsOf(scan, sentence));
  const isProse = /[.!?]$/.test(found.sentence.text);
  const own = isProse
    ? (eventNameIn(words) ?? rowName(words))
    : (rowName(words) ?? eventNameIn(words));
  if (own) return inFull(own, above.map(eventNameIn));
  if (SCHOOL_CLOSED.test(fold(words))) return WORDS[languageOf(words)].closed;

  const below = sentencesBelow(scan, found).map((sentence) => wordsOf(scan, sentence));
  const headings = above.filter((line) => !/[.,]$/.test(line));
  const around = [wordsOf(scan, found.sentence), ...above];
  return (
    around.map(eventNameIn).find(Boolean) ??
    (headings[0] === above[0] ? rowName(above[0] ?? '') : undefined) ??
    eventNameIn(below.slice(0, 3).join(' ')) ??
    openingWords(words) ??
    openingWords(wordsOf(scan, found.sentence)) ??
    [...headings, ...below].map(rowName).find(Boolean)
  );
}

/** The event that a deadline is for: the one before it on its line, or the letter's only one. */
function eventBehind(deadline: FoundDate, scan: Scan): FoundDate | undefined {
  const events = scan.dates.filter((found) => found.role === 'event');
  if (events.length === 1) return events[0];
  return events.findLast(
    ({ start, sentence }) => start < deadline.start && sentence.line === deadline.sentence.line,
  );
}

function taskOf(deadline: FoundDate, scan: Scan): string | undefined {
  const words = wordsOf(scan, deadline.clause);
  const event = eventBehind(deadline, scan);
  const eventName = eventNameIn(words) ?? (event && eventNameIn(nameOf(event, scan) ?? ''));
  const [above] = sentencesAbove(scan, deadline).filter(
    ({ line }) => line === deadline.sentence.line,
  );
  return taskIn(words, eventName) ?? taskIn(above?.text ?? '', eventName) ?? openingWords(words);
}

export function titleOf(found: FoundDate, scan: Scan): string {
  const task = found.role === 'deadline' ? taskOf(found, scan) : undefined;
  return toTitle(task ?? nameOf(found, scan) ?? WORDS[languageOf(found.sentence.text)].event);
}

/** A subject line, or a short line above the greeting that is not the school's letterhead. */
export function headingOf(scan: Scan): string | undefined {
  const subject = /^(?:subject|тема): (?:(?:re|fwd?): )*(.+)/im.exec(scan.text)?.[1];
  if (subject) return toTitle(subject);
  if (scan.isChat) return undefined;

  const top = scan.sentences.slice(0, LINES_OF_A_HEAD + 1);
  const bodyStart = top.findIndex(
    ({ text, line }, index) =>
      /[.,?]$/.test(text) || GREETING.test(text) || (top[index + 1]?.line ?? line) === line,
  );
  const [heading] = top
    .slice(0, bodyStart)
    .filter(({ text }) => text.length <= LONGEST_TITLE && !LETTERHEAD.test(text))
    .flatMap((line) => cellsOf(wordsOf(scan, line)))
    .filter((cell) => cell.length >= SHORTEST_HEADING);
  return heading && toTitle(heading);
}
