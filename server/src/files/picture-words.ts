function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Each word with the next. A line of one word has only that. */
function pairsOf(line: string): string[] {
  const words = wordsOf(line);
  if (words.length < 2) return words;
  return words.slice(1).map((word, index) => `${words[index]} ${word}`);
}

/**
 * A page's typed text, then the lines that only its pictures hold. `seen` is the whole page as a
 * model read it, slips included, so a line counts as typed when most of its pairs of words are.
 */
export function withPictureWords(typed: string, seen: string): string {
  const typedWords = ` ${wordsOf(typed).join(' ')} `;

  function isTyped(line: string): boolean {
    const pairs = pairsOf(line);
    return pairs.filter((pair) => typedWords.includes(` ${pair} `)).length > pairs.length / 2;
  }

  const pictureLines = seen.split('\n').filter((line) => !isTyped(line));
  return `${typed.trim()}\n\n${pictureLines.join('\n').trim()}`;
}
