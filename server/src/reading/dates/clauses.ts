import { matchesOf, pattern } from '../text/patterns';
import { type Span, spanOf, textBetween } from '../text/spans';
import { LIST_WORD } from './calendar-words';
import type { FoundDate, Page } from './found-date';

const LIST = pattern`^\.?${LIST_WORD}$`;

/** Where a sentence is cut between two dates: at the last of the strongest kind that is there. */
const CLAUSE_BREAKS = [
  /[.;] /,
  /, (?:and|but|while|then|with|so|а|но|и|затем) /,
  / (?:and|but|then|и|а) /,
  /, | - | \(/,
];

export function areListed(first: Span, second: Span, folded: string): boolean {
  return LIST.test(textBetween(folded, first, second));
}

function breakBetween(first: Span, second: Span, folded: string): Span {
  const gap = textBetween(folded, first, second);
  const found = CLAUSE_BREAKS.map((kind) => matchesOf(kind, gap).at(-1)).find(Boolean);
  const lastWords = /(?: (?:on|at|to|by|the|from|until|of|instead|на|в|во|с|до|по|вместо))* ?$/;
  const { start, end } = found
    ? spanOf(found)
    : { start: gap.search(lastWords), end: gap.search(lastWords) };
  return { start: first.end + start, end: first.end + end };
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
