import { anyOf, pattern } from '../text/patterns';
import type { Span } from '../text/spans';
import { NUMBER_WORD, numberOf } from './calendar-words';
import { isOtherNumber } from './other-numbers';
import { type Parser, type Phrase, runParsers } from './parsers';

export interface ClockParts {
  readonly hour: number;
  readonly minute: number;
  /** Undefined where the words leave it open, as "at 4.30" does. */
  readonly half?: 'am' | 'pm';
}

export type WrittenTime = ClockParts & Span;

const MINUTE_WORDS: Readonly<Record<string, number>> = {
  five: 5,
  ten: 10,
  quarter: 15,
  fifteen: 15,
  twenty: 20,
  half: 30,
  thirty: 30,
  'forty-five': 45,
};

const DIGITS = /2[0-3]|[01]?\d/;
const HOUR_IN_DIGITS = pattern`(?<![a-su-zа-я\d]|\d[:./])(?<hour>${DIGITS})`;
const HOUR = pattern`
  \<(?<!\d[:./])(?<hour>${DIGITS}|${NUMBER_WORD})`;
const HALF = pattern`\x20?(?<half>[ap]\.m\.?|(?:[ap]m|(?<=\d)[ap]|noon|утра|дня|вечера|ночи)\>)`;
const RUSSIAN_HOURS = pattern`\x20?(?:час(?:а|ов|ам)?|ч)\>`;

const AT_BEFORE = pattern`(?:\<(?:at|around|from|в|к)|@) ?$`;
const RUSSIAN_CUE_BEFORE = pattern`
  (?:\<(?:в|к|с|до|около|начало)|\d{4}|\d\d ?-|, на|перенос… на) ?$`;
const DAY_AFTER = pattern`^ ${anyOf`tonight, tomorrow, this (?:morning|afternoon|evening)`}`;
const PAUSE_AFTER = pattern`^(?:$|[\n,;!?)]|\.(?!\d)| ?- ?\d| ${anyOf`
  on, in, at, sharp, and, to, until, till, for, instead, в, на, у, возле, около, вместо`})`;
const RANGE_END_AFTER = pattern`
  ^(?: ?- ?| (?:to|until|till|and|до) )${DIGITS}(?:(?:[:.]\d\d)? ?(?:[ap]\.?m|noon)\>|:\d\d)`;
const RANGE_START_BEFORE = pattern`(?:\<from \d\d?|\d[:.]\d\d|\d ?[ap]m)(?:-| (?:to|until|till) )$`;

function halfOf({ half, hour = '' }: Phrase['parts']): ClockParts['half'] {
  if (half === 'ночи') return numberOf(hour) > 8 && numberOf(hour) < 12 ? 'pm' : 'am';
  if (half) return /^(?:a|утра)/.test(half) ? 'am' : 'pm';
  return hour.startsWith('0') ? 'am' : undefined;
}

function toClock({ parts }: Phrase): ClockParts {
  const minute = MINUTE_WORDS[parts.minute ?? ''] ?? Number(parts.minute ?? 0);
  return { hour: numberOf(parts.hour), minute, half: halfOf(parts) };
}

function minutesBefore(phrase: Phrase, minutes: number): ClockParts {
  const clock = toClock(phrase);
  return { ...clock, hour: clock.hour - 1 || 12, minute: 60 - minutes };
}

/** 9:00, 3.15pm, 19h30, «10.15 утра». */
const hourAndMinute: Parser<ClockParts> = {
  pattern: pattern`
    ${HOUR_IN_DIGITS}(?<mark>[:.h])(?<minute>[0-5]\d)
    (?::\d\d)?(?!\.?\d)(?:${HALF}|${RUSSIAN_HOURS})?`,
  read: (phrase) =>
    phrase.parts.mark === '.' && !phrase.parts.half && isOtherNumber(phrase)
      ? undefined
      : toClock(phrase),
};

/** 9am, six pm, «в 5 вечера». «3 дня» is also three days, and 20p is a coin. */
const hourOfHalf: Parser<ClockParts> = {
  pattern: pattern`${HOUR}${RUSSIAN_HOURS}?${HALF}`,
  read(phrase) {
    const { text, parts, before } = phrase;
    if (parts.half?.length === 1 && !AT_BEFORE.test(before)) return undefined;
    const mayBeCount = /дня|ночи/.test(text) && !text.includes('час');
    return mayBeCount && (before.endsWith('на ') || !RUSSIAN_CUE_BEFORE.test(before))
      ? undefined
      : toClock(phrase);
  },
};

const oClock: Parser<ClockParts> = { pattern: pattern`${HOUR} o'? ?clock`, read: toClock };

/** «В 18 часов», «в 18 ч. 30 мин.», «в 17-10». */
const russianClock: Parser<ClockParts> = {
  pattern: pattern`
    ${HOUR}(?:(?:-(?=\d[05])|${RUSSIAN_HOURS}\.? )(?<minute>[0-5]\d)\>(?: мин…)?|${RUSSIAN_HOURS})`,
  read: (phrase) =>
    (RUSSIAN_CUE_BEFORE.test(phrase.before) || phrase.parts.minute === '00') &&
    !isOtherNumber(phrase)
      ? toClock(phrase)
      : undefined,
};

/** "At 9", "at five-thirty", "8 tonight", «в девять», and either end of "4–5pm" or "9.30–11". */
const bareHour: Parser<ClockParts> = {
  pattern: pattern`${HOUR}(?:[ -](?<minute>fifteen|thirty|forty-five))?\>(?![:./]\d)`,
  read(phrase) {
    const { before, after } = phrase;
    const hasCue = AT_BEFORE.test(before) || RANGE_START_BEFORE.test(before);
    const isTime =
      (hasCue && PAUSE_AFTER.test(after)) ||
      RANGE_END_AFTER.test(after) ||
      (DAY_AFTER.test(after) && (hasCue || !before));
    return isTime && !isOtherNumber(phrase) ? toClock(phrase) : undefined;
  },
};

/** Either end of "11 till 1" or «с 10 до 12». */
const hourOfBareRange: Parser<ClockParts> = {
  pattern: pattern`
    (?=\d)(?:(?<=\<с )(?=\d\d? до \d)|(?<=\<с [\d:.]{1,5} до )|(?=\d\d? till \d)|(?<=\d till ))
    ${HOUR_IN_DIGITS}\>(?![:.-]\d)`,
  read: (phrase) =>
    isOtherNumber({ ...phrase, after: phrase.after.replace(/^ (?:до|till) \d+/, '') })
      ? undefined
      : toClock(phrase),
};

/** "Half past four", "half four", "quarter to five". */
const spokenTime: Parser<ClockParts> = {
  pattern: pattern`
    \<(?<minute>half|quarter|(?<=at )(?:five|ten|twenty)) (?:past |(?<to>to )|(?<=half ))
    ${HOUR}(?:${HALF}|\>)`,
  read: (phrase) =>
    phrase.parts.to ? minutesBefore(phrase, toClock(phrase).minute) : toClock(phrase),
};

/** «В половине пятого» and «полпятого» are 4:30. */
const russianHalfHour: Parser<ClockParts> = {
  pattern: pattern`\<пол(?:овин[аеыу] |[ -])?(?<hour>[а-я]+[ое]го)${HALF}?`,
  read: (phrase) => (numberOf(phrase.parts.hour) ? minutesBefore(phrase, 30) : undefined),
};

const noon: Parser<ClockParts> = {
  pattern: anyOf`noon, midday, полдень, полудня`,
  read: () => ({ hour: 12, minute: 0, half: 'pm' }),
};

const CLOCK_PARSERS = [
  hourAndMinute,
  hourOfHalf,
  oClock,
  russianClock,
  bareHour,
  hourOfBareRange,
  spokenTime,
  russianHalfHour,
  noon,
];

export function findWrittenTimes(folded: string): WrittenTime[] {
  return runParsers(CLOCK_PARSERS, folded);
}
