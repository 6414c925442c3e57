import type { DayRange } from '@pencilled/core/fields';
import { isChild } from '@pencilled/core/members';
import { type ChatInput, type ChatReply, replyWith } from '@pencilled/server/chat/chat-model';
import type { Scan } from '@pencilled/server/reading/dates/find-dates';
import { type Finding, findingWith } from '@pencilled/server/reading/letter-model';
import { findNamed } from '@pencilled/server/reading/people/names';
import { anyOf, fold, matchesOf, pattern } from '@pencilled/server/reading/text/patterns';
import { type Span, spanOf, textOf } from '@pencilled/server/reading/text/spans';

import { type Entry, entriesAbout, isToCome } from './entries';
import { readQuestion } from './question';
import { afterVerb, toTitle, wordsBesideWhen } from './requests';

const ADD = anyOf`
  add, put, schedule, book, pencil in, create, добав…, запиш…, записать, внеси…, постав…, запланир…`;
const MOVE = anyOf`move, reschedule, postpone, shift, change, перенес…, передвин…, сдвин…`;
const CANCEL = anyOf`cancel, remove, delete, skip, call off, отмени…, удали…, убери…, убрать`;

const CALENDAR = anyOf`(?:to|in|into|on) (?:the |our |my )?(?:calendar|diary), в календарь`;
const WORD_WITH_ITS_LEAD = pattern`(?:${anyOf`for, and, для, у, и`} )?[a-zа-я]+(?:'s)?`;
const PLACE = pattern` (?:at|in) (?:the )?| (?=(?:в|во) )|, `;
const LEADS_TO_NEW_DAY = pattern`${anyOf`to, until, till, на`} (?:the )?$`;

function proposal(finding: Finding | undefined): ChatReply {
  return replyWith({ kind: 'proposal', findings: finding ? [finding] : [] });
}

function childNamesIn({ text, folded }: Scan, { members }: ChatInput): Span[] {
  const children = members.filter(isChild);
  return matchesOf(WORD_WITH_ITS_LEAD, folded)
    .map(spanOf)
    .filter((span) => findNamed(textOf(text, span), children).length > 0);
}

export function proposeEvent(scan: Scan, input: ChatInput): ChatReply | undefined {
  const part = afterVerb(scan, ADD);
  if (!part) return undefined;

  const leftOut = [...childNamesIn(scan, input), ...matchesOf(CALENDAR, scan.folded).map(spanOf)];
  const words = toTitle(wordsBesideWhen(scan, part, leftOut), anyOf`an?, the, event, на, событие`);
  const divider = PLACE.exec(fold(words));
  const [found] = scan.dates;
  if (!found || !words) return proposal(undefined);

  const { date, endDate, startTime, endTime, repeat } = found;
  const title = words.slice(0, divider?.index);
  const place = divider && words.slice(spanOf(divider).end);
  const quote = textOf(scan.text, part);
  return proposal(findingWith({ quote, title, place, date, endDate, startTime, endTime, repeat }));
}

/** The occurrence on the days that are named, or else the next one. */
function entryMeant(scan: Scan, input: ChatInput, days: DayRange | undefined): Entry | undefined {
  const entries = entriesAbout(readQuestion(scan, input));
  if (!days) return entries.find((entry) => isToCome(entry, input));
  return entries.find(({ date, lastDate }) => date <= days.to && days.from <= lastDate);
}

export function proposeMove(scan: Scan, input: ChatInput): ChatReply | undefined {
  const part = afterVerb(scan, MOVE);
  if (!part) return undefined;

  const newDay = scan.dates.find(({ start }) => LEADS_TO_NEW_DAY.test(scan.folded.slice(0, start)));
  const newTime = scan.times.at(-1);
  const oldDay = scan.dates.find((found) => found !== newDay);
  const entry = entryMeant(scan, input, oldDay && { from: oldDay.date, to: oldDay.date });
  if (!entry || oldDay?.endDate || !(newDay ?? newTime)) return proposal(undefined);

  return proposal(
    findingWith({
      action: 'move',
      quote: textOf(scan.text, part),
      title: entry.event.title,
      eventId: entry.event.id,
      previousDate: entry.date,
      date: newDay?.date ?? entry.date,
      startTime: newTime?.time ?? null,
      endTime: newTime?.endTime ?? null,
    }),
  );
}

export function proposeCancellation(scan: Scan, input: ChatInput): ChatReply | undefined {
  const part = afterVerb(scan, CANCEL);
  if (!part) return undefined;

  const [days] = input.askedDays;
  const entry = entryMeant(scan, input, days);
  return proposal(
    entry &&
      findingWith({
        action: 'cancel',
        quote: scan.text.slice(0, part.end),
        title: entry.event.title,
        eventId: entry.event.id,
        date: days?.from ?? entry.date,
        endDate: days?.to ?? null,
      }),
  );
}
