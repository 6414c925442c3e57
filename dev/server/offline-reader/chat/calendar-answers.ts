import { capitalise } from '@pencilled/core/day-words';
import type { Day } from '@pencilled/core/days';
import { PAST_TENSE } from '@pencilled/server/chat/briefing/asked-days';
import { type ChatReply, replyWith } from '@pencilled/server/chat/chat-model';
import { anyOf } from '@pencilled/server/reading/text/patterns';

import { entriesAbout, entriesOf, type Entry, isToCome } from './entries';
import { answerWith, dayInWords, type Line, PHRASES } from './phrases';
import { ASKS_WHO, type Question, touches } from './question';

const NEXT_FEW = 3;

const ASKS_FOR_END = anyOf`finish…, ends?, until, заканч…, законч…, конча…`;
const ASKS_WHAT_TO_BRING = anyOf`bring, need, взять, брать`;
const ASKS_WHAT_IS_NEXT = anyOf`
  what'?s on, what is on, next, coming up, plans?, schedule, agenda,
  дальше, ближайш…, план…, расписани…`;
const ASKS_WHAT_NO_CALENDAR_KNOWS = anyOf`how (?:are|is|much|many), как дела`;

function sentenceOf({ event, date, lastDate }: Entry, { input, folded }: Question): string {
  const phrases = PHRASES[input.language];
  const { startTime, endTime, place, takenBy, note } = event;
  const days = [...new Set([date, lastDate])].map((day) => dayInWords(day, input)).join(' – ');
  const hours =
    startTime &&
    (endTime && ASKS_FOR_END.test(folded)
      ? phrases.between(startTime, endTime)
      : phrases.at(startTime));

  const when = hours ? `${days} ${hours}` : days;
  const sentences = [place ? `${when}, ${phrases.atPlace(place)}.` : `${when}.`];
  if (ASKS_WHO.test(folded)) sentences.push(takenBy ? phrases.takenBy(takenBy) : phrases.noTaker);
  if (ASKS_WHAT_TO_BRING.test(folded) && note) sentences.push(note);
  return sentences.join(' ');
}

function titleOf({ event }: Entry, { people }: Question): string {
  const needsNames = event.children.length > 0 && people.length !== 1;
  return needsNames ? `${event.title} (${event.children.join(', ')})` : event.title;
}

/** Each matching event's next occurrence. If none is to come, or the past is asked, the last one. */
function nextOfEach(entries: readonly Entry[], { input, folded }: Question): Entry[] {
  const last = entries.filter((entry) => !isToCome(entry, input)).slice(-1);
  if (last.length > 0 && PAST_TENSE.test(folded)) return last;
  const coming = entries.filter((entry) => isToCome(entry, input));
  const firsts = coming.filter((entry) => coming.find((it) => it.event === entry.event) === entry);
  return firsts.length > 0 ? firsts : last;
}

function linesAboutEvent(entries: readonly Entry[], question: Question): Line[] {
  return entries.map((entry) => {
    const sentence = sentenceOf(entry, question);
    const text = entries.length > 1 ? `${titleOf(entry, question)}: ${sentence}` : sentence;
    return { ref: entry.ref, text: capitalise(text) };
  });
}

/** An event that began before the first day asked about is listed under that day. */
function linesByDay(entries: readonly Entry[], question: Question): Line[] {
  const { input, folded } = question;
  const phrases = PHRASES[input.language];
  const firstDay = input.askedDays[0]?.from ?? input.today;
  const dayOf = ({ date, lastDate }: Entry): Day =>
    date < firstDay && firstDay <= lastDate ? firstDay : date;

  return entries.map((entry, index) => {
    const { startTime, takenBy } = entry.event;
    const above = entries[index - 1];
    const opensDay = !above || dayOf(above) !== dayOf(entry);
    const heading = opensDay ? `${capitalise(dayInWords(dayOf(entry), input))}:\n` : '';
    const title = titleOf(entry, question);
    const line = startTime ? `${startTime} ${title}` : `${title}, ${phrases.allDay}`;
    const taker = takenBy && ASKS_WHO.test(folded) ? `. ${phrases.takenBy(takenBy)}` : '';
    return { ref: entry.ref, text: heading + line + taker };
  });
}

export function answerFromCalendar(question: Question): ChatReply | undefined {
  const { input, folded, subject } = question;
  if (ASKS_WHAT_NO_CALENDAR_KNOWS.test(folded)) return undefined;

  const hasSubject = subject.length > 0;
  const entries = hasSubject ? entriesAbout(question) : entriesOf(question, input.events);
  if (hasSubject && entries.length === 0) return undefined;

  const [freeDays] = input.askedDays;
  if (freeDays) {
    const found = entries.filter(({ date, lastDate }) => touches(question, date, lastDate));
    const lines = (hasSubject ? linesAboutEvent : linesByDay)(found, question);
    return answerWith(lines, input) ?? replyWith({ kind: 'nothingOn', freeDays });
  }
  if (hasSubject)
    return answerWith(linesAboutEvent(nextOfEach(entries, question), question), input);
  if (!ASKS_WHAT_IS_NEXT.test(folded)) return undefined;
  const coming = entries.filter((entry) => isToCome(entry, input));
  return answerWith(linesByDay(coming.slice(0, NEXT_FEW), question), input);
}
