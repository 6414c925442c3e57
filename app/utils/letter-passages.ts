export interface Quoted {
  readonly sourcePhrase: string;
  readonly phraseStart: number | null;
}

/** A stretch of a letter, from `start` up to but not including `end`. */
export interface Stretch {
  readonly start: number;
  readonly end: number;
}

export interface Run extends Stretch {
  readonly text: string;
  readonly isQuoted: boolean;
}

export interface Passage extends Stretch {
  readonly runs: Run[];
}

/** A few whole lines; else one long line; else as many words, or letters, as a screen holds. */
const PASSAGE = /[^]{0,299}[^\n](?:\n|$)|\n*[^\n]{1,3000}(?:\n|$)|[^]{1,3000}\s|[^]{1,3000}/g;

export function holds({ start, end }: Stretch, position: number): boolean {
  return start <= position && position < end;
}

export function stretchesOf(quotes: readonly Quoted[]): Stretch[] {
  return quotes.flatMap(({ phraseStart: start, sourcePhrase }) =>
    start === null ? [] : { start, end: start + sourcePhrase.length },
  );
}

function runsOf(text: string, passage: Stretch, quotes: readonly Stretch[]): Run[] {
  const edges = quotes.flatMap(({ start, end }) => [start, end]).filter((at) => holds(passage, at));
  const starts = [...new Set([passage.start, ...edges])].sort((first, second) => first - second);
  return starts.map((start, index) => {
    const end = starts[index + 1] ?? passage.end;
    const isQuoted = quotes.some((quote) => holds(quote, start));
    return { start, end, isQuoted, text: text.slice(start, end) };
  });
}

/**
 * Cuts a letter into passages that are drawn one under another, and each passage at the edges of
 * its quotes. A phone cannot draw a long letter as one text, or say where in it a quote stands.
 */
export function passagesOf(text: string, quotes: readonly Stretch[]): Passage[] {
  return [...text.matchAll(PASSAGE)].map(({ 0: lines, index: start }) => {
    const passage = { start, end: start + lines.replace(/\n$/, '').length };
    return { ...passage, runs: runsOf(text, passage, quotes) };
  });
}
