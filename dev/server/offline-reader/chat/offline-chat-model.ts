import {
  type ChatInput,
  type ChatModel,
  type ChatReply,
  replyWith,
} from '@pencilled/server/chat/chat-model';
import { type Scan, scanText } from '@pencilled/server/reading/dates/find-dates';
import { anyOf, pattern } from '@pencilled/server/reading/text/patterns';

import { readOffline } from '../letters/offline-letter-model';
import { answerFromCalendar } from './calendar-answers';
import { proposeCancellation, proposeEvent, proposeMove } from './calendar-requests';
import { readQuestion } from './question';
import { answerFromNotes, answerFromRecords } from './record-answers';
import { proposeNote, proposeReminder } from './reminder-requests';

const REQUESTS = [proposeReminder, proposeNote, proposeEvent, proposeMove, proposeCancellation];

const GREETING = anyOf`
  hi, hello, hey, good (?:morning|afternoon|evening), thanks?, thank you, help, what can you do,
  привет, здравствуй…, добр… (?:утро|день|вечер), спасибо, помоги, помощь, что ты (?:умеешь|можешь)`;
const ASKS = pattern`\?|^${anyOf`
  wh(?:at|en|ere|o|ich)'?s?, how, is, are, do, does, any…,
  что, когда, где, кто, как…, во сколько, сколько, есть ли`}`;

function proposeRequested(scan: Scan, input: ChatInput): ChatReply | undefined {
  return REQUESTS.map((propose) => propose(scan, input)).find(Boolean);
}

/** "We fly to Lisbon on 2 April" is read as a letter would be. */
function proposeAnnounced(scan: Scan, input: ChatInput): ChatReply | undefined {
  if (ASKS.test(scan.folded)) return undefined;
  const { findings } = readOffline({ ...input, children: input.members });
  return findings.length > 0 ? replyWith({ kind: 'proposal', findings }) : undefined;
}

function replyOffline(input: ChatInput): ChatReply {
  const scan = scanText(input.text, input);
  const question = readQuestion(scan, input);
  const isGreeting = GREETING.test(scan.folded) && question.subject.length === 0;
  return (
    proposeRequested(scan, input) ??
    proposeAnnounced(scan, input) ??
    answerFromRecords(question) ??
    answerFromCalendar(question) ??
    answerFromNotes(question) ??
    replyWith({ kind: isGreeting ? 'greeting' : 'noAnswer' })
  );
}

/** Looks words up in what it is given. Whatever its rules do not cover has no answer. */
export function createOfflineChatModel(): ChatModel {
  return { replyInChat: async (input) => replyOffline(input) };
}
