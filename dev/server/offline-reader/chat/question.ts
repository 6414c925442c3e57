import type { ChatInput, ChatMember } from '@pencilled/server/chat/chat-model';
import { MONTH } from '@pencilled/server/reading/dates/calendar-words';
import { type Scan, scanText } from '@pencilled/server/reading/dates/find-dates';
import { findNamed } from '@pencilled/server/reading/people/names';
import { anyOf, fold, pattern } from '@pencilled/server/reading/text/patterns';

import { wordsBesideWhen } from './requests';
import { termsOf, wordsIn } from './terms';

/** Words that shape a question or a request and say nothing of its subject. */
const FRAME = pattern`^(?:${MONTH}|${anyOf`
  wh(?:at|en|ere|o|ich|ose)s?, how, are, was, were, does, did, has, have, got, will, can, could, would,
  should, any…, there, that, this, about, from, they, she, her, his, him, them, their, you, your, its, tell, show,
  list, give, get, know, remind, remember, please, pls, hello, hey, thanks?, help, good, time, next,
  week, weekend, month, morning, afternoon, evening, start…, finish…, ends?, begin…, happen…, doing,
  going, coming, plans?, planned, schedule, agenda, calendar, events?, free, busy, number, phone,
  call, ring, contact, tak(?:es?|ing), driv(?:es|ing), pick…, expir…, valid, runs?, out, until, bring,
  need, move, reschedule, postpone, shift, change, cancel, remove, delete, skip, off, kept, again,
  last, kids, children, everyone, family, дет(?:и|ей|ям|ьми), семь[яие], всех?, прошл…,
  что, чего, чем, когда, где, куда, кто, кого, как(?:ой|ая|ое|ие|ом|ого)?, с?колько, есть, был[аои]?,
  буд[еу]т, нас, нам, меня, мне, мо[йяие], наш[аие]?, его, нее, него, он[аои], там, это…, эту, еще,
  про, нибудь, (?:под|рас)?скажи…, покажи…, дай…, знаешь, помнишь, напомни, пожалуйста, привет,
  спасибо, здравствуй…, добр…, помоги, помощь, умеешь, можешь, врем…, числа, следующ…, будущ…,
  ближайш…, дальше, недел…, выходны[хе], месяц…, утро…, вечер(?:ом)?, нач[аи]л?…, начн…, заканч…,
  законч…, план(?:ы|ах|ам|у)?, запланир…, расписани…, календар…, событи…, дела…, свобод…, занят[аы]?,
  номер…, телефон…, позвонить, связаться, (?:от|по)?в[ео][дз](?:ет|ит), заб[еи]р…, ид[еу]т, идти,
  лежит, наход…, проход…, истека…, конча…, срок…, действ…, взять, брать, нужно, надо, перенес…,
  передвин…, сдвин…, отмени…, удали…, убери…, убрать`})$`;
export const ASKS_WHO = anyOf`who'?s?, кто`;
const KIND_OF_EVENT = termsOf(
  'lesson practice appointment session занятие тренировка секция приём',
);
const ONESELF = anyOf`i, my, я, у меня, мо[йяие]`;
const FOLLOWS_ON = anyOf`where, when, who, what time, где, когда, кто, во сколько`;

export interface Question {
  readonly input: ChatInput;
  readonly folded: string;
  /** The terms of what it is about, leaving out days and people. */
  readonly subject: readonly string[];
  readonly people: readonly ChatMember[];
}

/** People leave the apostrophe out of "Leo's". */
function namedBy(word: string, { members }: ChatInput): ChatMember[] {
  return findNamed(`${word}, ${word.replace(/s$/, '')}`, members);
}

function readAlone(scan: Scan, input: ChatInput): Question {
  const words = wordsIn(wordsBesideWhen(scan, { start: 0, end: scan.text.length }));
  const telling = words.filter((word) => !FRAME.test(fold(word)));
  const people = telling.flatMap((word) => namedBy(word, input));
  const terms = termsOf(telling.filter((word) => namedBy(word, input).length === 0).join(' '));
  const ownTerms = terms.filter((term) => !KIND_OF_EVENT.includes(term));
  const subject = ownTerms.length > 0 ? ownTerms : terms;

  const author = input.members.find(({ displayName }) => displayName === input.author);
  if (author && author.role !== 'parent' && ONESELF.test(scan.folded)) people.push(author);
  return { input, folded: scan.folded, subject, people };
}

/** "And where is it?" takes its subject from the message before. */
export function readQuestion(scan: Scan, input: ChatInput): Question {
  const question = readAlone(scan, input);
  const previous = input.history.at(-1);
  const saysNothingNew =
    question.subject.length + question.people.length + input.askedDays.length === 0;
  if (!previous || !saysNothingNew || !FOLLOWS_ON.test(scan.folded)) return question;
  return { ...readAlone(scanText(previous.text, input), input), folded: scan.folded };
}

/** True when the question names nobody, or one of these people. */
export function concerns({ people }: Question, names: readonly (string | null)[]): boolean {
  return people.length === 0 || people.some(({ displayName }) => names.includes(displayName));
}

/** True when the question names no day, or one between these two. */
export function touches({ input }: Question, first: string, last = first): boolean {
  const { askedDays } = input;
  return askedDays.length === 0 || askedDays.some(({ from, to }) => first <= to && from <= last);
}
