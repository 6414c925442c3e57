import { MAX_LINE_CHARACTERS, MAX_NOTE_CHARACTERS } from '@pencilled/core/limits';
import { isChild } from '@pencilled/core/members';
import type { Card } from '@pencilled/core/proposals';
import { type Flag, NO_REMARKS } from '@pencilled/core/remarks';
import { dueFrom, type ReminderFields } from '@pencilled/core/reminders';

import { can, type Viewer } from '../access';
import type { Context } from '../context';
import { toCards } from '../reading/cards';
import { findDates } from '../reading/dates/find-dates';
import { type Letter, loadLetter } from '../reading/letter';
import { findNamed } from '../reading/people/names';
import { locateQuote } from '../reading/quotes';
import type { ChatInput, ChatReply } from './chat-model';

const MAX_CARDS = 20;

function flagsOf(input: ChatInput, phrase: string, { date, time }: ReminderFields): Flag[] {
  const written = findDates(phrase, input).map((found) => found.date);
  const [foundDate] = written;
  if (foundDate && !written.includes(date)) return [{ kind: 'dateDisagrees', foundDate }];
  return date + time < input.today + input.time ? [{ kind: 'inThePast' }] : [];
}

function reminderCards(input: ChatInput, reply: ChatReply): Card[] {
  const now = { day: input.today, time: input.time };
  return reply.reminders.flatMap(({ quote, date, time, ...found }): Card[] => {
    const located = locateQuote(input.text, quote);
    const text = found.text.trim().slice(0, MAX_LINE_CHARACTERS);
    if (!located || !text) return [];

    const reminder = {
      text,
      ...dueFrom({ date: date ?? undefined, time: time ?? undefined }, now),
    };
    const remarks = { ...NO_REMARKS, flags: flagsOf(input, located.sourcePhrase, reminder) };
    return [{ ...located, change: { kind: 'addReminder', reminder }, remarks }];
  });
}

/** A note that names one child goes on that child's page, if its author may write there. */
function noteCards(author: Viewer, letter: Letter, reply: ChatReply): Card[] {
  const children = can(author, 'readChildNotes') ? letter.members.filter(isChild) : [];
  return reply.notes.flatMap((found): Card[] => {
    const located = locateQuote(letter.text, found.quote);
    const text = found.text.trim().slice(0, MAX_NOTE_CHARACTERS);
    if (!located || !text) return [];

    const [child, another] = findNamed(located.sourcePhrase, children);
    const note = { text, childId: child && !another ? child.id : null, remembered: true };
    return [{ ...located, change: { kind: 'addNote', note }, remarks: NO_REMARKS }];
  });
}

/** No quote, no card. A private chat makes reminders and nothing else. */
export async function checkCards(
  context: Context,
  author: Viewer,
  input: ChatInput,
  reply: ChatReply,
): Promise<Card[]> {
  const cards = reminderCards(input, reply);
  if (!input.isPrivate && reply.findings.length + reply.notes.length > 0) {
    const letter = { ...(await loadLetter(context, author, input.text)), writtenOn: input.today };
    cards.push(...toCards(letter, reply.findings), ...noteCards(author, letter, reply));
  }
  return cards.slice(0, MAX_CARDS);
}
