import { matchesOf, pattern } from '../text/patterns';
import { type Span, textBetween } from '../text/spans';
import { LIST_WORD } from './calendar-words';
import type { FoundDate, Page } from './found-date';

const LIST = pattern`^\.?${LIST_WORD}$`;

/** Where a sentence is cut between two dates: at the last of the strongest kind that is there. */
const CLAUSE_BREAKS = [
  /; |\. (?!\d)/,
  /, (?:and|but|while|then|with|so|а|но|и|затем) /,
  / (?:and|but|then|и|а) /,
  /, /,
  / - | \(/,
];
const PREPOSITIONS_AT_END =
  /(?: (?:on|at|to|by|the|from|until|of|not|instead|starting|beginning|начиная|на|во?|с|до|по|вместо)){0,3} ?$/;

export function areListed(first: Span, second: Span, folded: string): boolean {
  return LIST.test(textBetween(folded, first, second));
}

function breakBetween(first: Span, second: Span, folded: string): Span {
  const gap = textBetween(folded, first, second);
  const mark = CLAUSE_BREAKS.map((kind) => matchesOf(kind, gap).at(-1)).find(Boolean);
  const start = first.end + (mark?.index ?? gap.search(PREPOSITIONS_AT_END));
  return { start, end: start + (mark?.[0].length ?? 0) };
}

/** Gives each date of one sentence its own part of it. Listed dates, "12 and 14 May", share one. */
export function splitIntoClauses(dates: readonly FoundDate[], { folded }: Page): FoundDate[] {
  const breaks = dates.flatMap((found, index) => {
    const next = dates[index + 1];
    return next && !areListed(found, next, folded) ? breakBetween(found, next, folded) : [];
  });
  return dates.map((found) => {
    const start = breaks.findLast(({ end }) => end <= found.start)?.end ?? found.sentence.start;
    const end = breaks.find((each) => each.start >= found.end)?.start ?? found.sentence.end;
    const clause = { start, end: Math.max(end, found.end) };
    return { ...found, clause, passage: clause };
  });
}
