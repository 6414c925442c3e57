/** JavaScript's `\b` knows no Cyrillic, so a pattern marks a word's edges with `\<` and `\>`. */
const WORD_START = '(?<![a-zа-я0-9])';
const WORD_END = '(?![a-zа-я0-9])';
const ANY_ENDING = '[a-zа-я]*';

const searches = new WeakMap<RegExp, RegExp>();

/**
 * Lower case, with one kind of space, dash and apostrophe, and ё as е. Every character keeps its
 * position, so a match in the folded text is a slice of the original.
 */
export function fold(text: string): string {
  return text
    .replaceAll('İ', 'i')
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/[^\S\n\t ]|[\u200b\u200e\u200f]/g, ' ')
    .replace(/[‐-―−]/g, '-')
    .replace(/[‘’]/g, "'");
}

function expand(source: string): string {
  return source
    .replaceAll('\\<', WORD_START)
    .replaceAll('\\>', WORD_END)
    .replaceAll('…', ANY_ENDING);
}

/**
 * Builds a regular expression for folded text out of named parts. A line break in the template
 * is only layout, and `…` stands for any ending of a word.
 */
export function pattern(template: TemplateStringsArray, ...parts: (RegExp | string)[]): RegExp {
  const raw = template.raw.map((piece) => expand(piece.replace(/\n\s*/g, '')));
  const groups = parts.map((part) => `(?:${typeof part === 'string' ? part : part.source})`);
  return new RegExp(String.raw({ raw }, ...groups));
}

/** Matches any of a list of whole words or phrases, written with commas between them. */
export function anyOf(template: TemplateStringsArray): RegExp {
  const phrases = template.raw.join('').trim().split(/,\s+/);
  return pattern`\<${expand(phrases.join('|'))}\>`;
}

/** The first `most` matches. Unlike `matchAll`, it does not copy the expression on every call. */
export function matchesOf(expression: RegExp, text: string, most = Infinity): RegExpExecArray[] {
  let search = searches.get(expression);
  if (!search) {
    search = new RegExp(expression, `g${expression.flags}`);
    searches.set(expression, search);
  }
  const matches: RegExpExecArray[] = [];
  search.lastIndex = 0;
  for (let match = search.exec(text); match && matches.length < most; match = search.exec(text)) {
    matches.push(match);
    if (!match[0]) search.lastIndex += 1;
  }
  return matches;
}
