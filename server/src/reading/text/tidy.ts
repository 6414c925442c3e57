import type { Line } from './blocks';
import { findWraps } from './line-wraps';
import { fold, matchesOf } from './patterns';
import { type Span, spanOf, textBetween, textOf } from './spans';

/** A chat's *bold* and an e-mail's "> " are not words. */
const MARKUP = /\*(?=\S)|(?<=\S)\*|^[> ]*>/gm;
/** A line with words, or a run of empty lines. */
const LINE = /\s*\n|[^\n]+\n?/;
const OTHER_LINE_BREAK = /\r(?!\n)|[\f\u2028\u2029]/g;
const WORD = /\S+/;
const COLUMN_GAP = /\t| {3}/;

/** A text whose words are parted by one space, one tab, a line break or an empty line. */
export interface TidyText {
  readonly text: string;
  /** Where in the original each character came from. */
  readonly origins: readonly number[];
}

function wordsIn(line: RegExpExecArray): Span[] {
  return matchesOf(WORD, line[0])
    .map(spanOf)
    .map(({ start, end }) => ({ start: line.index + start, end: line.index + end }));
}

function tidyLine(original: string, folded: string, line: RegExpExecArray): TidyText & Line {
  const words = wordsIn(line);
  const origins: number[] = [];
  let text = '';
  words.forEach((word, index) => {
    const previous = words[index - 1];
    if (previous) {
      text += COLUMN_GAP.test(textBetween(folded, previous, word)) ? '\t' : ' ';
      origins.push(previous.end);
    }
    text += textOf(original, word);
    for (let position = word.start; position < word.end; position += 1) origins.push(position);
  });
  return { text, origins, width: line[0].trimEnd().length };
}

/** Undoes hard wraps, CRLF and odd spaces, so that no later rule has to know of them. */
export function tidy(original: string): TidyText {
  const folded = fold(original.replace(OTHER_LINE_BREAK, '\n')).replace(MARKUP, (marks) =>
    ' '.repeat(marks.length),
  );
  const lines = matchesOf(LINE, folded).map((line) => tidyLine(original, folded, line));
  const wraps = findWraps(lines.map(({ text, width }) => ({ text: fold(text), width })));

  const origins: number[] = [];
  let text = '';
  lines.forEach((line, index) => {
    if (!line.text) return;
    const lineBreak = lines[index - 1]?.text ? '\n' : '\n\n';
    if (text) text += wraps[index] ? ' ' : lineBreak;
    while (origins.length < text.length) origins.push(origins.at(-1) ?? 0);
    text += line.text;
    for (const origin of line.origins) origins.push(origin);
  });
  return { text, origins };
}

export function toOriginal({ origins }: TidyText, { start, end }: Span): Span {
  return { start: origins[start] ?? 0, end: (origins[end - 1] ?? 0) + 1 };
}
