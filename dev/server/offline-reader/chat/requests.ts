import { capitalise } from '@pencilled/core/day-words';
import type { Scan } from '@pencilled/server/reading/dates/find-dates';
import { anyOf, fold, pattern } from '@pencilled/server/reading/text/patterns';
import { type Span, textOf } from '@pencilled/server/reading/text/spans';

const COURTESY = anyOf`
  hi, hello, hey, ok, and, also, please, pls, plz, (?:can|could|would|will) (?:you|u), let'?s,
  привет, пожалуйста, пж, плиз, а, и, еще, можешь, надо, нужно`;
const THANKS_AT_END = pattern`[\s,.!?]*${anyOf`please, pls, plz, thanks?(?: you)?, пожалуйста, спасибо`}?[\s.!?]*$`;
const LEADS_TO_A_DAY = pattern`(?:${anyOf`
  on, at, by, for, from, until, till, the, this, around, starting,
  во?, к, на, со?, до, по, около`} |@ ?)*$`;

/** What follows the verb that opens a request, or undefined if the message opens otherwise. */
export function afterVerb({ folded }: Scan, verb: RegExp): Span | undefined {
  const opening = pattern`^(?:${COURTESY}[\s,!]+)*${verb}[\s,:-]*(?:${anyOf`please, пожалуйста`}[\s,:]*)?`;
  const start = opening.exec(folded)?.[0].length;
  if (start === undefined) return undefined;
  return { start, end: Math.max(start, folded.search(THANKS_AT_END)) };
}

/** The words of a part of the message, without its days and times and their prepositions. */
export function wordsBesideWhen(scan: Scan, part: Span, alsoLeftOut: readonly Span[] = []): string {
  const characters = scan.text.split('');
  for (const { start, end } of [...scan.days, ...scan.dates, ...scan.times, ...alsoLeftOut]) {
    characters.fill(' ', scan.folded.slice(0, start).search(LEADS_TO_A_DAY), end);
  }
  return textOf(characters.join(''), part).replace(/\s+/g, ' ').trim();
}

/** Loose words as a title: no punctuation at either end, no opening filler, and a capital. */
export function toTitle(words: string, filler: RegExp): string {
  const opening = pattern`^(?:[\s,:-]|${filler})*`.exec(fold(words))?.[0] ?? '';
  const title = words.slice(opening.length).replaceAll(' ,', ',');
  return capitalise(title.replace(/[\s,:-]+$/, ''));
}
