/** JavaScript's `\b` knows no Cyrillic, so a pattern marks a word's edges with `\<` and `\>`. */
const WORD_START = '(?<![a-zа-я0-9])';
const WORD_END = '(?![a-zа-я0-9])';

/**
 * Lower case, with one kind of space, dash and apostrophe, and ё as е. Every character keeps its
 * position, so a match in the folded text is a slice of the original.
 */
export function fold(text: string): string {
  return text
    .replaceAll('İ', 'i')
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/[^\S\n\t]|[\u200b-\u200f]/g, ' ')
    .replace(/[‐-―−]/g, '-')
    .replace(/[‘’]/g, "'");
}

/**
 * Builds a regular expression for folded text out of named parts. A line break in the template
 * is only layout, and a space stands for any white space.
 */
export function pattern(template: TemplateStringsArray, ...parts: (RegExp | string)[]): RegExp {
  const raw = template.raw.map((piece) =>
    piece
      .replace(/\n\s*/g, '')
      .replaceAll(' ', '\\s+')
      .replaceAll('\\<', WORD_START)
      .replaceAll('\\>', WORD_END),
  );
  const groups = parts.map((part) => `(?:${typeof part === 'string' ? part : part.source})`);
  return new RegExp(String.raw({ raw }, ...groups));
}

export function matchesOf(expression: RegExp, text: string): RegExpExecArray[] {
  return [...text.matchAll(new RegExp(expression, `g${expression.flags}`))];
}
