import type { Answer } from '@pencilled/core/chat';
import { formatDay } from '@pencilled/core/day-words';
import type { DayRange } from '@pencilled/core/fields';
import { MAX_MESSAGE_CHARACTERS } from '@pencilled/core/limits';

import type { Briefing } from './briefing/briefing';
import type { ChatReply } from './chat-model';
import { REPLIES } from './replies';

/** The model's own words stand only if they cite something, and nothing that it was not given. */
function citedAnswer({ citations }: Briefing, reply: ChatReply): Answer | undefined {
  const text = reply.text.trim().slice(0, MAX_MESSAGE_CHARACTERS);
  const refs = [...new Set(reply.refs)];
  const cited = refs.flatMap((ref) => citations.get(ref) ?? []);
  const isGrounded = cited.length > 0 && cited.length === refs.length;
  return reply.kind === 'answer' && text && isGrounded ? { text, citations: cited } : undefined;
}

/** A model can know that days are free only if it was given all of their events. */
function freeDaysInWords({ input, covers }: Briefing, { from, to }: DayRange): string {
  const replies = REPLIES[input.language];
  if (from > to || !covers({ from, to })) return replies.noAnswer;

  const days = [...new Set([from, to])].map((day) => formatDay(day, 'full', input.language));
  const hasOtherEvents = input.events.some(({ occurrences }) =>
    occurrences.some(({ date, lastDate }) => date <= to && lastDate >= from),
  );
  return (hasOtherEvents ? replies.nothingLikeThat : replies.nothingOn)(days.join(' – '));
}

function ownWordsFor(briefing: Briefing, { kind, freeDays }: ChatReply): string {
  const { language, isPrivate } = briefing.input;
  const replies = REPLIES[language];
  if (kind === 'greeting') return replies.greeting;
  if (kind === 'proposal') return isPrivate ? replies.remindersOnly : replies.unclear;
  if (kind === 'nothingOn' && freeDays) return freeDaysInWords(briefing, freeDays);
  return replies.noAnswer;
}

/** What people are shown of a model's reply. Cards speak for themselves. */
export function checkAnswer(briefing: Briefing, reply: ChatReply, hasCards: boolean): Answer {
  const cited = citedAnswer(briefing, reply);
  return cited ?? { text: hasCards ? '' : ownWordsFor(briefing, reply), citations: [] };
}
