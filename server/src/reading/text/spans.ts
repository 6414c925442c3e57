/** A stretch of a text. `end` is the position just after it. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

export function spanOf(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

export function textOf(text: string, { start, end }: Span): string {
  return text.slice(start, end);
}

export function overlap(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}
