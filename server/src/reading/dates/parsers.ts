import type { Day, Weekday } from '@pencilled/core/days';

import { matchesOf } from '../text/patterns';
import {
  joinNeighbours,
  overlap,
  type Span,
  spanOf,
  type Surroundings,
  surroundingsOf,
} from '../text/spans';

/** Of one kind. The longest chat export has fewer, and a text of nothing else cannot stall us. */
const MOST_PHRASES = 3_000;

export interface Phrase extends Surroundings {
  readonly text: string;
  /** The pattern's named groups. */
  readonly parts: Readonly<Record<string, string | undefined>>;
}

/** One way of writing a day or a time. `read` answers undefined when it is something else. */
export interface Parser<Value> {
  readonly pattern: RegExp;
  read(phrase: Phrase): Value | undefined;
}

/** As much of a day as its words give. */
export interface DayParts {
  readonly year?: number;
  readonly month?: number;
  readonly day?: number;
  readonly weekday?: Weekday;
  readonly week?: 'last' | 'this' | 'next';
  /** The first day of the week that a weekday is listed under. */
  readonly weekOf?: DayParts;
  readonly every?: 'week' | 'otherWeek';
  /** «10.05» may yet turn out to be five past ten. */
  readonly mayBeTime?: boolean;
  /** For "tomorrow" and its like: works the day out from the day of writing. */
  readonly countFrom?: (writtenOn: Day) => Day | undefined;
}

export type WrittenDay = DayParts & Span;

/** Where readings overlap, the one that starts first wins, and then the longer one. */
export function runParsers<Value>(
  parsers: readonly Parser<Value>[],
  folded: string,
): (Value & Span)[] {
  const readings = parsers.flatMap((parser) =>
    matchesOf(parser.pattern, folded, MOST_PHRASES).flatMap((match) => {
      const span = spanOf(match);
      const { before, after } = surroundingsOf(folded, span);
      const value = parser.read({ text: match[0], parts: match.groups ?? {}, before, after });
      return value ? [Object.assign(span, value)] : [];
    }),
  );
  readings.sort((first, second) => first.start - second.start || second.end - first.end);
  return joinNeighbours(readings, (first, second) => (overlap(first, second) ? first : undefined));
}
