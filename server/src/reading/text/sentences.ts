import { SHORT_MONTH, SHORT_WEEKDAY } from '../dates/calendar-words';
import { anyOf, matchesOf, pattern } from './patterns';
import { type Span, spanOf, surroundingsOf } from './spans';

/** Text with no punctuation is cut too, so that no rule ever works on a long stretch. */
const LONGEST_SENTENCE = 600;

const BREAK = /\s*\n\s*|(?<=[.!?]) |$/;
/** «Музей им. А. С. Пушкина». */
const INITIALS = pattern`\<(?:им\.|имени) ?(?:[а-я]\. ?)?[а-я]`;
const ABBREVIATION = pattern`(?:${anyOf`
  mrs?, ms, dr, st, rd, no, rm, approx, dep, arr, e\.g, i\.e, vs, ул, пр, пер, просп, каб, ауд, кл,
  стр, упр, им, исх, тел, ст, корп, гр, нач, отпр, приб, руб, (?<!\d{4} ?|\.\d\d ?)г,
  (?<![\d.'-] ?)[a-zа-я]`}|${INITIALS}|(?:^|\n)\d\d?)\.$`;
/** These may end a sentence, but not when a number or a small word comes next. */
const DATE_ABBREVIATION = pattern`
  (?:${SHORT_MONTH}|${SHORT_WEEKDAY}|[ap]\.m|\d ?(?:г|ч|час|мин)|\d\.\d\d)\.$`;
const CARRIES_ON = pattern`^(?:[\d(-]|(?:в|с|до|по) \d|${anyOf`to, until, at, in, on, and, и`})`;
const TIME_ABBREVIATION = /\d ?(?:ч|час|мин)\.$/;

export interface Sentence extends Span {
  /** Folded. */
  readonly text: string;
  readonly index: number;
  readonly line: number;
  readonly paragraph: number;
}

function endsSentence(folded: string, gap: Span): boolean {
  const { before, after } = surroundingsOf(folded, gap);
  if (!before.endsWith('.')) return true;
  if (ABBREVIATION.test(before)) return false;
  if (TIME_ABBREVIATION.test(before) && /^(?:в|на) /.test(after)) return false;
  const isAfterNumber = /\d\.$/.test(before);
  if (isAfterNumber && /^[\da-z]/.test(after)) return true;
  return !(DATE_ABBREVIATION.test(before) && CARRIES_ON.test(after));
}

/** Cuts tidy, folded text at full stops and line breaks. */
export function findSentences(folded: string): Sentence[] {
  const sentences: Sentence[] = [];
  let start = 0;
  let line = 0;
  let paragraph = 0;
  for (const gap of matchesOf(BREAK, folded)) {
    if (gap[0] === ' ' && !endsSentence(folded, spanOf(gap))) continue;
    while (start < gap.index) {
      const end = Math.min(gap.index, start + LONGEST_SENTENCE);
      const text = folded.slice(start, end);
      sentences.push({ start, end, text, index: sentences.length, line, paragraph });
      start = end;
    }
    start = spanOf(gap).end;
    if (gap[0].includes('\n')) line += 1;
    if (gap[0].includes('\n\n')) paragraph += 1;
  }
  return sentences;
}
