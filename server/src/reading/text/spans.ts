/** A stretch of a text. `end` is the position just after it. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

/** The words on either side of a span. */
export interface Surroundings {
  readonly before: string;
  readonly after: string;
}

const NEARBY_CHARACTERS = 48;

export function spanOf(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

export function textOf(text: string, { start, end }: Span): string {
  return text.slice(start, end);
}

export function textBetween(text: string, first: Span, second: Span): string {
  return text.slice(first.end, second.start);
}

export function surroundingsOf(text: string, { start, end }: Span): Surroundings {
  return {
    before: text.slice(Math.max(0, start - NEARBY_CHARACTERS), start),
    after: text.slice(end, end + NEARBY_CHARACTERS),
  };
}

export function overlap(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

export function cover(first: Span, second: Span): Span {
  return { start: Math.min(first.start, second.start), end: Math.max(first.end, second.end) };
}

/** Those of the spans that touch `area`. They must be in order and apart. */
export function spansIn<Item extends Span>(spans: readonly Item[], area: Span): Item[] {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((spans[middle]?.end ?? 0) <= area.start) low = middle + 1;
    else high = middle;
  }
  while ((spans[high]?.start ?? Infinity) < area.end) high += 1;
  return spans.slice(low, high);
}

/** Writes `filler` over the spans, which must be in order and apart. No position changes. */
export function blankOut(text: string, spans: readonly Span[], filler: string): string {
  let blanked = '';
  for (const { start, end } of spans) {
    blanked += text.slice(blanked.length, start) + filler.repeat(end - start);
  }
  return blanked + text.slice(blanked.length);
}

/** Offers each item to the one before it. Where `join` answers, the answer replaces both. */
export function joinNeighbours<Item>(
  items: readonly Item[],
  join: (first: Item, second: Item) => Item | undefined,
): Item[] {
  const joined: Item[] = [];
  for (const item of items) {
    const previous = joined.at(-1);
    const both = previous && join(previous, item);
    if (both) joined.pop();
    joined.push(both ?? item);
  }
  return joined;
}
