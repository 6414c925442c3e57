import { addDays, type Day, mondayOf } from '@pencilled/core/days';
import { MAX_LETTER_CARDS } from '@pencilled/core/limits';
import { nextStartDay, startDaysIn } from '@pencilled/core/occurrences';
import { keyWordsOf, nameWordsOf, speaksOfDeadline } from '@pencilled/core/same-event';
import type { Scan } from '@pencilled/server/reading/dates/find-dates';
import type { FoundDate } from '@pencilled/server/reading/dates/found-date';
import { BACK_ON, CALLED_OFF, CANCELLED, MOVED } from '@pencilled/server/reading/dates/wording';
import { type Finding, findingWith, type KnownEvent } from '@pencilled/server/reading/letter-model';
import { languageOf } from '@pencilled/server/reading/text/language';
import { anyOf, fold, pattern } from '@pencilled/server/reading/text/patterns';
import { withoutReason } from '@pencilled/server/reading/text/reasons';
import type { Sentence } from '@pencilled/server/reading/text/sentences';
import { spansIn, textOf } from '@pencilled/server/reading/text/spans';

import { eventNameIn } from './event-names';
import { sentencesAbove, sentencesBelow, wordsOf } from './passages';
import { ENGLISH_EVENT } from './vocabulary';

const SUPPOSING = anyOf`if, unless, in case, should it, may be, might, если, в случае`;
const PUT_OFF = anyOf`postponed, откладыва…, отложен…, перен[ео]с…`;
const NONE_THIS_WEEK = /\bno .* week|недел.* нет/;
const IT = anyOf`it, он[аио]?, его, ее`;
const CLOSED = anyOf`closed, закрыт…, не работает`;
/** These are events of their own, though they are worded like cancellations. */
const DAY_OFF = anyOf`
  no (?:school|pupils|students|uniform|children), inset, training days?,
  (?:уроков|занятий|(?:первого|последнего) урока) (?:нет|не будет), не учимся,
  в (?:школу|сад) не идем, выходн…`;
const ANY_LESSON = anyOf`
  lessons?, class(?:es)?, sessions?, training, practice, match, game, appointment, kick[ -]off,
  прием, заняти…, урок…, трениров…, игр[аыу]`;
const APPOINTMENT = anyOf`appointment, dentist, doctor, прием, врач…, стоматолог…`;
const NONE_OF_IT = pattern`
  \<no (?:\S+ )?(?:${ENGLISH_EVENT}|${ANY_LESSON})|${ANY_LESSON} нет|except|кроме`;

function occursOn(event: KnownEvent, { date, endDate }: FoundDate): boolean {
  return (
    startDaysIn({ ...event, skippedDates: [] }, { from: date, to: endDate ?? date }).length > 0
  );
}

/** Those of the events whose titles have the most words in the text, if any has one. */
function namedIn(passage: string, events: readonly KnownEvent[]): KnownEvent[] {
  const text = withoutReason(passage);
  const words = new Set(keyWordsOf(text));
  const scores = events.map(({ title }) => keyWordsOf(title).filter((it) => words.has(it)).length);
  const best = scores.reduce((most, score) => Math.max(most, score), 1);
  const named = events.filter((_, index) => scores[index] === best);
  // "The trip" is as much in "Pay for the trip" as in "Trip".
  const alike = named.filter(({ title }) => speaksOfDeadline(title) === speaksOfDeadline(text));
  const likely = alike.length > 0 ? alike : named;
  // "Swimming" is as much in "Swimming gala" as in "Swimming".
  const inFull = likely.filter(({ title }) => nameWordsOf(title).every((word) => words.has(word)));
  return inFull.length > 0 ? inFull : likely;
}

/** "The lesson" may be any lesson, but not the dentist. "Football training" is only football. */
function mayMean(sentence: Sentence, ownName: string, { title }: KnownEvent): boolean {
  if (!ANY_LESSON.test(sentence.text)) return false;
  if (APPOINTMENT.test(fold(title))) return APPOINTMENT.test(sentence.text);
  const activity = eventNameIn(fold(ownName).replace(ANY_LESSON, ''));
  return !activity || languageOf(activity) !== languageOf(title);
}

/** The events on a date that its clause, its sentence or the words above it name. */
function eventsOn(found: FoundDate, scan: Scan, events: readonly KnownEvent[]): KnownEvent[] {
  const onDay = events.filter((event) => occursOn(event, found));
  if (onDay.length === 0) return [];
  const ownName = eventNameIn(wordsOf(scan, found.sentence)) ?? '';
  const isVague = !ownName || ANY_LESSON.test(found.sentence.text);
  const areas = [found.clause, found.sentence, ...(isVague ? sentencesAbove(scan, found) : [])];
  const named = areas
    .map((area) => namedIn(wordsOf(scan, area), onDay))
    .find((it) => it.length > 0);
  const atTime = (named ?? onDay).filter(
    ({ startTime }) => startTime && startTime === found.startTime,
  );
  if (atTime.length > 0) return atTime;
  if (named) return named;
  return onDay.length === 1 ? onDay.filter((event) => mayMean(found.sentence, ownName, event)) : [];
}

function isCalledOff(found: FoundDate, scan: Scan): boolean {
  const [next] = sentencesBelow(scan, found);
  const goesOn =
    next?.line === found.sentence.line && IT.test(next.text) && !/\bno /.test(next.text);
  const wording = textOf(scan.folded, found.clause) + (goesOn ? next.text : '');
  if (BACK_ON.test(wording)) return false;
  return CALLED_OFF.test(wording) && !SUPPOSING.test(found.sentence.text + wording);
}

function asMove(
  finding: Finding,
  found: FoundDate,
  scan: Scan,
  events: readonly KnownEvent[],
): Finding[] {
  const old = found.replaces;
  const above = sentencesAbove(scan, old ?? found).map((sentence) => sentence.text);
  const subject = eventNameIn(wordsOf(scan, found.sentence))
    ? finding.title
    : [finding.title, ...above].join(' ');
  const [onDay, ...others] = eventsOn(old ?? found, scan, events);
  const event = onDay ?? (old && old.basis !== 'weekday' ? undefined : namedIn(subject, events)[0]);
  if (!event) return [finding];

  const hasNoNewDay = onDay && !old && !found.startTime && PUT_OFF.test(found.sentence.text);
  if (hasNoNewDay) return [{ ...finding, action: 'cancel', eventId: event.id }];
  const isWholeDay = old && !old.startTime && !found.startTime;
  const moved = [event, ...others.filter(({ title }) => isWholeDay && title === event.title)];
  const previousDate = old?.date ?? null;
  return moved.map(({ id }) => ({ ...finding, action: 'move', eventId: id, previousDate }));
}

/** Turns an addition into a move or into cancellations, where its wording says so. */
export function asChanges(
  finding: Finding,
  found: FoundDate,
  scan: Scan,
  events: readonly KnownEvent[],
): Finding[] {
  if (found.repeat || (found.role === 'deadline' && !found.replaces)) return [finding];
  const wording = textOf(scan.folded, found.clause);
  if (found.replaces || (MOVED.test(wording) && !CALLED_OFF.test(wording))) {
    return asMove(finding, found, scan, events);
  }
  const isOff = isCalledOff(found, scan);
  if (!isOff && !CLOSED.test(wording)) return [finding];

  const cancelled = eventsOn(found, scan, events);
  if (cancelled.length > 0)
    return cancelled.map(({ id }) => ({ ...finding, action: 'cancel', eventId: id }));
  // A mere "no" may be that of "no parking", so it must stand before what is off.
  const isSurelyOff =
    CANCELLED.test(wording) || NONE_OF_IT.test(wording) || !CALLED_OFF.test(wording);
  return isOff && isSurelyOff && !DAY_OFF.test(wording)
    ? [{ ...finding, action: 'cancel' }]
    : [finding];
}

function nextDayOf(event: KnownEvent, sentence: Sentence, today: Day): Day | undefined {
  const from = /next week|следующей неделе/.test(sentence.text)
    ? addDays(mondayOf(today), 7)
    : today;
  return nextStartDay({ ...event, skippedDates: [] }, from);
}

function undatedChangeIn(
  sentence: Sentence,
  scan: Scan,
  events: readonly KnownEvent[],
): Finding | [] {
  const [event] = namedIn(eventNameIn(wordsOf(scan, sentence)) ?? '', events);
  const date = event && nextDayOf(event, sentence, scan.writtenOn ?? scan.today);
  if (!date) return [];

  const known = { quote: textOf(scan.text, sentence), title: event.title, date, eventId: event.id };
  const time = spansIn(scan.times, sentence).find(({ role }) => role === 'start');
  if (time && MOVED.test(sentence.text)) {
    const times = { startTime: time.time, endTime: time.endTime };
    return findingWith({ ...known, ...times, action: 'move', previousDate: date });
  }
  const isOff =
    CANCELLED.test(sentence.text) ||
    PUT_OFF.test(sentence.text) ||
    NONE_THIS_WEEK.test(sentence.text);
  return isOff ? findingWith({ ...known, action: 'cancel' }) : [];
}

/** "The disco is off" and "Sports day will now start at 10" name no day: they mean the next one. */
export function findUndatedChanges(scan: Scan, events: readonly KnownEvent[]): Finding[] {
  return scan.sentences
    .filter((sentence) => !scan.datedSentences.has(sentence))
    .filter(({ text }) => (CALLED_OFF.test(text) || MOVED.test(text)) && !SUPPOSING.test(text))
    .filter(({ text }) => !BACK_ON.test(text))
    .slice(0, MAX_LETTER_CARDS)
    .flatMap((sentence) => undatedChangeIn(sentence, scan, events));
}
