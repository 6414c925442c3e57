import { fold } from './text/patterns';
import type { Span } from './text/spans';

const LAYOUT = /[\s\p{Cf}*>|]/gu;
const QUOTATION_MARKS = /[«»“”„]/g;
const FIRST_TO_LAST_WORD = /[\p{L}\p{N}].*[\p{L}\p{N}]/su;
const MOST_PLACES = 20;

/** Our own slice of a text, and where it starts. */
export interface LocatedQuote {
  readonly sourcePhrase: string;
  readonly phraseStart: number;
}

/** What is left of a text once white space, case and Unicode form are set aside. */
interface Skeleton {
  readonly letters: string;
  /** Where in the text each of the letters came from. */
  readonly starts: readonly number[];
  readonly ends: readonly number[];
}

/** `plainForms` remembers each character's part of a skeleton. */
function skeletonOf(text: string, plainForms: Map<string, string>): Skeleton {
  const starts: number[] = [];
  const ends: number[] = [];
  let letters = '';
  let start = 0;
  for (const character of text) {
    const plain =
      plainForms.get(character) ??
      fold(character.normalize('NFKD')).replace(LAYOUT, '').replace(QUOTATION_MARKS, '"');
    plainForms.set(character, plain);
    const end = start + character.length;
    letters += plain;
    while (starts.length < letters.length) {
      starts.push(start);
      ends.push(end);
    }
    start = end;
  }
  return { letters, starts, ends };
}

/** "4 May" is not a quote of "14 May". */
function cutsNumber(text: string, { start, end }: Span): boolean {
  return [start, end].some((edge) => /^\d\d$/.test(text.slice(edge - 1, edge + 1)));
}

/** Prepares a text once for the search of many quotes, each of which may be in several places. */
export function quoteFinderFor(text: string): (quote: string) => Span[] {
  const plainForms = new Map<string, string>();
  const { letters, starts, ends } = skeletonOf(text, plainForms);

  function placesOf(quote: string): Span[] {
    const wanted = skeletonOf(quote, plainForms).letters;
    const places: Span[] = [];
    let index = wanted ? letters.indexOf(wanted) : -1;
    while (index !== -1 && places.length < MOST_PLACES) {
      places.push({ start: starts[index] ?? 0, end: ends[index + wanted.length - 1] ?? 0 });
      index = letters.indexOf(wanted, index + wanted.length);
    }
    return places.filter((place) => !cutsNumber(text, place));
  }

  return (quote) => {
    const places = placesOf(quote);
    // A model may put its quote in quotation marks, or round it off with a full stop.
    return places.length > 0 ? places : placesOf(FIRST_TO_LAST_WORD.exec(quote)?.[0] ?? '');
  };
}

export function quoteAt(text: string, { start, end }: Span): LocatedQuote {
  return { sourcePhrase: text.slice(start, end), phraseStart: start };
}

/** Undefined when the text does not hold the quote. */
export function locateQuote(text: string, quote: string): LocatedQuote | undefined {
  const [span] = quoteFinderFor(text)(quote);
  return span && quoteAt(text, span);
}
