import { formatDay } from '@pencilled/core/day-words';
import { type ChatReply, replyWith } from '@pencilled/server/chat/chat-model';
import { anyOf } from '@pencilled/server/reading/text/patterns';

import { answerWith, dayInWords, type Line, PHRASES } from './phrases';
import { ASKS_WHO, concerns, type Question, touches } from './question';
import { bestMatches } from './terms';

const ASKS_FOR_NUMBER = anyOf`number, phone, call, ring, contact, номер…, телефон…, позвонить, связаться`;
const ASKS_WHO_TAKES = anyOf`tak(?:es?|ing), driv(?:es|ing), pick…, (?:от|по)?в[ео][дз](?:ет|ит), заб[еи]р…`;
const ASKS_FOR_REMINDERS = anyOf`reminders?, to-?do, need to do, напоминани…, (?:надо|нужно) сделать`;
const ASKS_FOR_CLASS = anyOf`(?:what|which) (?:class|year|grade) is, каком классе`;
const ASKS_FOR_NOTES = anyOf`you (?:know|remember), знаешь, помнишь`;

function contactLines({ input, subject }: Question): Line[] {
  return bestMatches(subject, input.contacts, ({ name, relation }) => `${name} ${relation}`).map(
    ({ ref, name, relation, phone }) => ({
      ref,
      text: `${name}${relation && ` (${relation})`}: ${phone}`,
    }),
  );
}

function reminderLines(question: Question): Line[] {
  const { input, folded } = question;
  if (!ASKS_FOR_REMINDERS.test(folded)) return [];
  return input.reminders
    .filter(({ done, date }) => !done && touches(question, date))
    .sort((first, second) => (first.date + first.time).localeCompare(second.date + second.time))
    .map(({ ref, text, date, time }) => ({
      ref,
      text: `${text}: ${dayInWords(date, input)} ${PHRASES[input.language].at(time)}`,
    }));
}

function classLines({ folded, people }: Question): Line[] {
  if (!ASKS_FOR_CLASS.test(folded)) return [];
  return people
    .filter(({ classes }) => classes.length > 0)
    .map(({ ref, displayName, classes }) => ({
      ref,
      text: `${displayName}: ${classes.join(', ')}`,
    }));
}

function documentLines(question: Question): Line[] {
  const { documents, language } = question.input;
  const phrases = PHRASES[language];
  const owned = documents.filter(({ owner }) => concerns(question, [owner]));
  return bestMatches(question.subject, owned, ({ type }) => `${type} documents`).map(
    ({ ref, type, owner, expiresOn }) => ({
      ref,
      text: `${phrases[type]} (${owner}) ${phrases.expires} ${formatDay(expiresOn, 'date', language)}`,
    }),
  );
}

function tripLines({ input, subject }: Question): Line[] {
  const coming = input.trips.filter(({ endDate }) => endDate >= input.today);
  return bestMatches(subject, coming, ({ destination }) => `trip ${destination}`).map(
    ({ ref, destination, startDate, endDate }) => ({
      ref,
      text: `${destination}: ${dayInWords(startDate, input)} – ${dayInWords(endDate, input)}`,
    }),
  );
}

export function answerFromNotes(question: Question): ChatReply | undefined {
  const { input, folded, subject } = question;
  const wantsAll = subject.length === 0 && ASKS_FOR_NOTES.test(folded);
  const fitting = input.notes.filter(
    ({ about }) => concerns(question, [about]) || (!about && !wantsAll),
  );
  const notes = wantsAll ? fitting : bestMatches(subject, fitting, ({ text }) => text);
  const lines = notes.map(({ ref, text, about }) => ({
    ref,
    text: about ? `${about}: ${text}` : text,
  }));
  return answerWith(lines, input);
}

/** Everything but the calendar. A person or a number that no contact or note holds has no answer. */
export function answerFromRecords(question: Question): ChatReply | undefined {
  const { input, folded } = question;
  const asksWhoItIs = ASKS_WHO.test(folded) && !ASKS_WHO_TAKES.test(folded);
  if (asksWhoItIs || ASKS_FOR_NUMBER.test(folded)) {
    const contacts = answerWith(contactLines(question), input);
    return contacts ?? answerFromNotes(question) ?? replyWith({ kind: 'noAnswer' });
  }
  const lookUps = [reminderLines, classLines, documentLines, tripLines];
  return answerWith(
    lookUps.flatMap((linesFor) => linesFor(question)),
    input,
  );
}
