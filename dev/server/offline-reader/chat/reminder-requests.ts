import { type Time, type WallClock, wallClockAt } from '@pencilled/core/days';
import { type ChatInput, type ChatReply, replyWith } from '@pencilled/server/chat/chat-model';
import { NUMBER_WORD, numberOf } from '@pencilled/server/reading/dates/calendar-words';
import type { Scan } from '@pencilled/server/reading/dates/find-dates';
import { anyOf, pattern } from '@pencilled/server/reading/text/patterns';
import { spanOf, textOf } from '@pencilled/server/reading/text/spans';
import { addMinutes } from 'date-fns';

import { afterVerb, toTitle, wordsBesideWhen } from './requests';

const REMIND = anyOf`
  remind (?:me|us|everyone), remind, (?:(?:set|add|make|create) (?:me )?(?:a )?)?reminder,
  remember to, don'?t (?:let me )?forget,
  напомни(?:те|ть)?(?: мне| нам| всем)?, (?:(?:постав|добав|созда|сдела)… )?напоминание, не забыть`;
const REMEMBER = anyOf`remember, note(?: down)?, make a note, keep in mind, запомни(?:те)?, учти`;
const LINKING_WORD = anyOf`to, that, about, of, мне, нам, что, чтобы, надо, нужно`;
const ASKS_TO_BE_TOLD = pattern`^${anyOf`when, where, what, who, когда, где, кто, во сколько, какой`}`;

const DELAY = pattern`
  \<(?:in|через) (?:(?<half>half an |пол)|an? |(?<count>\d{1,3}|${NUMBER_WORD}) ?)?
  (?:(?<hours>hours?|hrs?|час…)|min…|мин…)\>`;
const PARTS_OF_DAY: [RegExp, Time][] = [
  [anyOf`(?:in the )?morning, утром`, '08:00'],
  [anyOf`(?:in the )?afternoon, днем`, '14:00'],
  [anyOf`(?:in the )?evening, tonight, вечером`, '19:00'],
];

function afterDelay({ groups = {} }: RegExpExecArray, { today, time }: ChatInput): WallClock {
  const whole = groups.count ? numberOf(groups.count) : 1;
  const minutes = (groups.half ? 0.5 : whole) * (groups.hours ? 60 : 1);
  return wallClockAt(addMinutes(`${today}T${time}Z`, minutes), 'UTC');
}

export function proposeReminder(scan: Scan, input: ChatInput): ChatReply | undefined {
  const part = afterVerb(scan, REMIND);
  if (!part || ASKS_TO_BE_TOLD.test(textOf(scan.folded, part))) return undefined;

  const delay = DELAY.exec(scan.folded);
  const delayed = delay && afterDelay(delay, input);
  const [partOfDay, usualTime] = PARTS_OF_DAY.find(([words]) => words.test(scan.folded)) ?? [];
  const vagueTimes = [delay, partOfDay?.exec(scan.folded)].flatMap((it) => (it ? spanOf(it) : []));
  const reminder = {
    quote: textOf(scan.text, part).replace(/^to /i, ''),
    text: toTitle(wordsBesideWhen(scan, part, vagueTimes), LINKING_WORD),
    date: delayed?.day ?? scan.dates[0]?.date ?? null,
    time: delayed?.time ?? scan.times[0]?.time ?? usualTime ?? null,
  };
  return replyWith({ kind: 'proposal', reminders: [reminder] });
}

export function proposeNote(scan: Scan): ChatReply | undefined {
  const part = afterVerb(scan, REMEMBER);
  if (!part || ASKS_TO_BE_TOLD.test(textOf(scan.folded, part))) return undefined;
  const text = toTitle(textOf(scan.text, part), anyOf`that, что`);
  return replyWith({ kind: 'proposal', notes: [{ quote: text, text }] });
}
