import { capitalise } from '@pencilled/core/day-words';
import type { Scan } from '@pencilled/server/reading/dates/find-dates';
import type { FoundDate } from '@pencilled/server/reading/dates/found-date';
import { findClasses } from '@pencilled/server/reading/people/classes';
import { languageOf } from '@pencilled/server/reading/text/language';
import { anyOf, fold, pattern } from '@pencilled/server/reading/text/patterns';

import { eventNameIn } from './event-names';
import { isSmallWord, sentencesAbove, sentencesBelow, wordsOf } from './passages';

const MOST_WORDS = 6;
const LONGEST_TITLE = 60;
const LINES_OF_A_HEAD = 4;

const CELL_BREAK = /[|\t,:;()@]| [-–—] |[.!?]+(?: |$)/;
const VERB = anyOf`
  is, are, will, be, has, have, we, you, i, it, please, can, [a-z]+'(?:ll|re),
  мы, вас, у, будет, будут, [а-я]+(?:тся|[аяеи]ем|ите|йте), пройд[еу]т, ждем, [еи]дем`;
const FIELD_NAME = pattern`^${anyOf`
  dates?, when, time, where, subject, reminder, note, attention, important, hi, hello, thanks, sorry,
  дата, когда, время, начало, где, тема, внимание, важно, объявление, напоминание, привет, здравствуйте`}$`;
const GREETING = pattern`^\W*${anyOf`dear, hi, hello, good, уважаем…, дорог…, добр(?:ый|ое), привет, здравствуйте`}`;
const LETTERHEAD = pattern`${anyOf`school, academy, primary, elementary, road, street, lane`}$|№|\<ref\>|^(?:from|to):`;

/** What a deadline asks for, and how to say it with and without the event that it is for. */
const TASKS = [
  { words: anyOf`deposit`, title: 'Pay the deposit' },
  {
    words: anyOf`pay…, paid, fees?, balance, money, contributions?`,
    title: 'Payment due',
    with: 'Pay for the',
  },
  { words: anyOf`consent, permission`, title: 'Return the consent form' },
  { words: anyOf`forms?, slips?`, title: 'Return the form' },
  { words: anyOf`orders?`, title: 'Order', with: 'Order for the' },
  {
    words: anyOf`sign[ -]up, regist…, book, booking, enrol…, apply, applications?, entries`,
    title: 'Sign up',
    with: 'Sign up for the',
  },
  {
    words: anyOf`reply, rsvp, respond, confirm, let \S+ know`,
    title: 'Reply',
    with: 'Reply about the',
  },
  { words: /[£$€]/, title: 'Payment due', with: 'Pay for the' },
  { words: anyOf`предоплат…`, title: 'Внести предоплату' },
  { words: anyOf`(?:о|за)плат…, деньги, руб…, взнос…`, title: 'Оплатить', with: 'Оплатить:' },
  { words: anyOf`согласи[ея]`, title: 'Сдать согласие' },
  { words: anyOf`заявлени[ея]`, title: 'Подать заявление' },
  { words: anyOf`справк…, документ…, копи[юи]`, title: 'Сдать документы' },
  { words: anyOf`учебник…, книг…`, title: 'Вернуть книги' },
  {
    words: anyOf`запис…, запиш…, заявк…, (?:за)?регистр…`,
    title: 'Записаться',
    with: 'Записаться:',
  },
  { words: anyOf`ответ…, подтверд…, сообщи…, напиши…`, title: 'Ответить', with: 'Ответить:' },
];

export function toTitle(words: string): string {
  const isShouted = words === words.toUpperCase();
  return capitalise(isShouted ? words.toLowerCase() : words).slice(0, LONGEST_TITLE);
}

function withoutSmallEnds(cell: string): string {
  const words = cell.split(' ').filter((word) => /[\p{L}\d]/u.test(word));
  const isTelling = (word: string): boolean => !isSmallWord(word);
  return words
    .slice(Math.max(0, words.findIndex(isTelling)), words.findLastIndex(isTelling) + 1)
    .join(' ');
}

function cellsOf(words: string): string[] {
  return words
    .split(CELL_BREAK)
    .map(withoutSmallEnds)
    .filter(
      (cell) =>
        /\p{L}{2}/u.test(cell) && !FIELD_NAME.test(fold(cell)) && !GREETING.test(fold(cell)),
    );
}

/** A row of a diary or a timetable has no verb, and its first cell is its name. */
function rowName(words: string): string | undefined {
  if (VERB.test(fold(words))) return undefined;
  const isClass = (cell: string): boolean =>
    cell.split(' ').length <= 2 &&
    /\d/.test(cell) &&
    findClasses(fold(cell)).length > 0 &&
    !eventNameIn(cell);
  const cells = cellsOf(words).filter((cell) => !isClass(cell));
  const cell = cells.find((each) => eventNameIn(each)) ?? cells[0];
  return cell && cell.split(' ').length <= MOST_WORDS ? cell : undefined;
}

function firstWords(words: string): string | undefined {
  const [longest] = cellsOf(words).sort((first, second) => second.length - first.length);
  return longest && withoutSmallEnds(longest.split(' ').slice(0, MOST_WORDS).join(' '));
}

/** The name that a date's own clause gives its event. */
export function ownNameOf(found: FoundDate, scan: Scan): string | undefined {
  const words = wordsOf(scan, found.clause);
  return found.replaces ? eventNameIn(words) : (rowName(words) ?? eventNameIn(words));
}

function nameOf(found: FoundDate, scan: Scan): string | undefined {
  const own = ownNameOf(found, scan) ?? (found.replaces && nameOf(found.replaces, scan));
  if (own) return own;
  const above = sentencesAbove(scan, found).map((sentence) => wordsOf(scan, sentence));
  const below = sentencesBelow(scan, found).map((sentence) => wordsOf(scan, sentence));
  return (
    [wordsOf(scan, found.sentence), ...above, ...below.slice(0, 1)]
      .map(eventNameIn)
      .find(Boolean) ??
    firstWords(wordsOf(scan, found.clause)) ??
    [...above, ...below].map(rowName).find(Boolean)
  );
}

function taskOf(found: FoundDate, scan: Scan): string | undefined {
  const words = wordsOf(scan, found.clause);
  const task = TASKS.find((each) => each.words.test(fold(words)));
  if (!task?.with) return task?.title ?? firstWords(words);

  const events = scan.dates.filter((each) => each.role === 'event');
  const event =
    events.findLast(
      (each) => each.start < found.start && each.sentence.line === found.sentence.line,
    ) ?? (events.length === 1 ? events[0] : undefined);
  const name = eventNameIn(words) ?? (event && eventNameIn(nameOf(event, scan) ?? ''));
  if (!name) return task.title;
  const shortName = /\b(?:trip|lunch|party|club|camp)$/i.exec(name)?.[0] ?? name;
  return `${task.with} ${/[a-z]/i.test(shortName) ? shortName.toLowerCase() : shortName.charAt(0).toLowerCase() + shortName.slice(1)}`;
}

export function titleOf(found: FoundDate, scan: Scan): string {
  const name = (found.role === 'deadline' && taskOf(found, scan)) || nameOf(found, scan);
  return toTitle(name ?? (languageOf(found.sentence.text) === 'ru' ? 'Событие' : 'Event'));
}

/** A subject line, or a short first line that is no greeting. */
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
    .flatMap((line) => cellsOf(wordsOf(scan, line)));
  return heading && toTitle(heading);
}
