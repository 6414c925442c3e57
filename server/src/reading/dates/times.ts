import type { Time } from '@pencilled/core/days';

import { anyOf, pattern } from '../text/patterns';
import { cover, type Span, spansIn, surroundingsOf, textBetween } from '../text/spans';
import { RANGE_WORD } from './calendar-words';
import { type ClockParts, findWrittenTimes, type WrittenTime } from './clock-phrases';
import { FORMER_BEFORE } from './wording';

/** With nothing else to go by, 1 to 6 o'clock is after lunch. */
const LAST_AFTERNOON_HOUR = 6;

const RANGE = pattern`^${RANGE_WORD}$`;
const LATE_WORD = anyOf`afternoon, evenings?, tonight, night, disco, вечер…`;
const EARLY_WORD = anyOf`mornings?, breakfast, утр…`;
const MOVED_FROM = pattern`${anyOf`
  mov…, chang…, switch…, back, forward`} (?:(?!to )\S+ ){0,4}from $`;
const MOVED_TO_AFTER = /^ на \d\d?[:.-]\d\d/;
const END_WORD_BEFORE = pattern`${anyOf`
  back, return…, finish…, ends?, ending, over, until, till, collect…, pick(?:ed)?[ -]?up,
  pick \S+ up, home, arrives, arrival, arriving, arr, lands?,
  до, оконч…, законч…, заканч…, заверш…, конец, верн[еу]…, возвращ…, обратно, заб[еи]?р…, прибыт…,
  прибыва…, приб, прилет…`}[^\d\n.]*$|(?:→|->)[^\d\n]*$`;

/** A time, or a range of times, on the 24-hour clock. */
export interface FoundTime extends Span {
  readonly time: Time;
  readonly endTime: Time | null;
  /** "Back by 3.15pm" ends an event, and "instead of 4pm" no longer holds. */
  readonly role: 'start' | 'end' | 'former';
}

function toTime({ hour, minute }: ClockParts, half: ClockParts['half']): Time {
  const onFullClock = hour > 12 || !half ? hour : (hour % 12) + (half === 'pm' ? 12 : 0);
  return `${String(onFullClock).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

function likelyHalf(written: WrittenTime, folded: string): ClockParts['half'] {
  if (written.half || written.hour >= 12) return written.half;
  const { before, after } = surroundingsOf(folded, written);
  const nearby = `${before.split(/[.\n]/).at(-1)} ${after.split(/[.,\n]/)[0]}`;
  const isOnFullClock =
    /[а-я]/.test(nearby) && /\d\D\d\d/.test(folded.slice(written.start, written.end));
  if (isOnFullClock || EARLY_WORD.test(nearby)) return 'am';
  return LATE_WORD.test(nearby) || written.hour <= LAST_AFTERNOON_HOUR ? 'pm' : 'am';
}

function roleOf(span: Span, folded: string): FoundTime['role'] {
  const { before, after } = surroundingsOf(folded, span);
  if (MOVED_TO_AFTER.test(after) && before.endsWith(' с ')) return 'former';
  if (FORMER_BEFORE.test(before) || MOVED_FROM.test(before)) return 'former';
  return END_WORD_BEFORE.test(before) ? 'end' : 'start';
}

function toSingle(written: WrittenTime, folded: string): FoundTime {
  const { start, end } = written;
  const time = toTime(written, likelyHalf(written, folded));
  return { start, end, time, endTime: null, role: roleOf(written, folded) };
}

/** In "4–5pm" both are after noon, and in "11–1pm" only the end is. */
function toRange(first: WrittenTime, second: WrittenTime, folded: string): FoundTime {
  const shared = toTime(first, first.half ?? second.half);
  const sharesHalf = second.half && shared < toTime(second, second.half);
  const time = sharesHalf ? shared : toSingle(first, folded).time;
  const asWritten = toTime(second, second.half);
  const endTime = asWritten > time ? asWritten : toTime(second, second.half ?? 'pm');
  return { ...cover(first, second), time, endTime, role: 'start' };
}

function areRange(first: WrittenTime, second: WrittenTime, folded: string): boolean {
  const gap = textBetween(folded, first, second);
  if (gap === ' and ') return surroundingsOf(folded, first).before.endsWith('between ');
  return RANGE.test(gap) && roleOf(first, folded) !== 'former';
}

/** The times in tidy, folded text, other than numbers that were already read as days. */
export function findTimes(folded: string, days: readonly Span[]): FoundTime[] {
  const written = findWrittenTimes(folded).filter((time) => spansIn(days, time).length === 0);
  const times: FoundTime[] = [];
  written.forEach((time, index) => {
    if (time.start < (times.at(-1)?.end ?? 0)) return;
    const next = written[index + 1];
    const isRange = next && areRange(time, next, folded);
    times.push(isRange ? toRange(time, next, folded) : toSingle(time, folded));
  });
  return times;
}
