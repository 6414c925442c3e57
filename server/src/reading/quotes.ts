import { fold } from './text/patterns';
import type { Span } from './text/spans';

const LAYOUT = /[\s\p{Cf}*>]/gu;
const QUOTATION_MARKS = /[«»“”„]/g;

/** Our own slice of a text, and where it starts. */
export interface LocatedQuote {
  readonly sourcePhrase: string;
  readonly phraseStart: number;
}

/** What is left of a text once white space, case and Unicode form are set aside. */
interface Skeleton {
  readonly letters: string;
  /** Where in the text each of the letters came from. */
  readonly origins: readonly Span[];
}

function skeletonOf(text: string): Skeleton {
  const plainForms = new Map<string, string>();
  const origins: Span[] = [];
  let letters = '';
  let start = 0;
  for (const character of text) {
    const plain =
      plainForms.get(character) ??
      fold(character.normalize('NFKD')).replace(LAYOUT, '').replace(QUOTATION_MARKS, '"');
    plainForms.set(character, plain);
    const end = start + character.length;
    letters += plain;
    while (origins.length < letters.length) origins.push({ start, end });
    start = end;
  }
  return { letters, origins };
}

/** Prepares a text once for the search of many quotes. */
export function quoteFinderFor(text: string): (quote: string) => Span | undefined {
  const { letters, origins } = skeletonOf(text);
  return (quote) => {
    const wanted = skeletonOf(quote).letters;
    const index = wanted ? letters.indexOf(wanted) : -1;
    const first = origins[index];
    const last = origins[index + wanted.length - 1];
    return first && last && { start: first.start, end: last.end };
  };
}

export function quoteAt(text: string, { start, end }: Span): LocatedQuote {
  return { sourcePhrase: text.slice(start, end), phraseStart: start };
}

/** Undefined when the text does not hold the quote. */
export function locateQuote(text: string, quote: string): LocatedQuote | undefined {
  const span = quoteFinderFor(text)(quote);
  return span && quoteAt(text, span);
}
