const ZERO_WIDTH_SPACE = '\u200b';
/** A line this long on paper has most likely run into the margin. */
const FULL_LINE = 65;

function isWrapped(line: string, next: string): boolean {
  const words = line.trimEnd();
  if (!words || !next.trim() || /[.!?:;]$/.test(words)) return false;
  return words.length >= FULL_LINE || /^\p{Ll}/u.test(next);
}

/**
 * Joins the lines that a page's margin broke, which would look ragged on a narrower screen. Every
 * character keeps its position, so quotes are still found by theirs.
 */
export function reflow(text: string): string {
  const lines = text.split('\n');
  const ended = lines.map((line, index) => {
    const next = lines[index + 1];
    if (next === undefined) return line;
    if (!isWrapped(line, next)) return `${line}\n`;
    return line + (line.endsWith(' ') ? ZERO_WIDTH_SPACE : ' ');
  });
  return ended.join('');
}
