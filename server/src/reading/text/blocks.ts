const NARROWEST_PAGE = 32;
const WIDEST_PAGE = 110;
/** Printed letters differ in width, so a full line may hold fewer of them than the longest. */
const FULL_SHARE = 0.88;

export const MESSAGE_STAMP =
  /^\[?\d{1,2}[./]\d{1,2}[./]\d{2,4},? \d{1,2}:\d\d|^(?:[^[]{1,40}, )?\[\d/;

export interface Line {
  /** Tidy and folded. */
  readonly text: string;
  /** The columns that it took up, with its indent and its gaps. */
  readonly width: number;
}

export interface MeasuredLine {
  /** Without its middle, if it is very long. */
  readonly text: string;
  /** Whether the first word of the next line would not have fitted on it. */
  readonly isFull: boolean;
}

function split(lines: readonly Line[]): Line[][] {
  const blocks: Line[][] = [];
  lines.forEach((line, index) => {
    if (!line.text || !lines[index - 1]?.text || MESSAGE_STAMP.test(line.text)) blocks.push([]);
    blocks.at(-1)?.push(line);
  });
  return blocks;
}

/** A link cannot be wrapped, so it may stick out of the page. */
function widthOf(lines: readonly Line[]): number {
  const wrappable = lines.filter(({ text }) => /\s/.test(text));
  return wrappable.reduce((widest, { width }) => Math.max(widest, width), 0);
}

/** Only its two ends tell how a line joins its neighbours, so no rule works on a long stretch. */
function endsOf(text: string): string {
  if (text.length <= 2 * WIDEST_PAGE) return text;
  return `${text.slice(0, WIDEST_PAGE)} ${text.slice(-WIDEST_PAGE)}`;
}

function measure(block: readonly Line[], pageWidth: number): MeasuredLine[] {
  const room = Math.max(pageWidth * FULL_SHARE, NARROWEST_PAGE);
  return block.map(({ text, width }, index) => {
    const nextWord = block[index + 1]?.text.split(' ', 1)[0];
    const overflows = nextWord !== undefined && width + 1 + nextWord.length > room;
    return { text: endsOf(text), isFull: overflows && pageWidth <= WIDEST_PAGE };
  });
}

/** A forwarded letter stays wrapped under a note that is not, and beside a wide header. */
function isWrappedByItself(block: readonly MeasuredLine[]): boolean {
  const fullLines = block.filter(({ isFull }) => isFull).length;
  return fullLines > 1 && fullLines === block.length - 1 && /[.!?]$/.test(block.at(-1)?.text ?? '');
}

/** Groups lines into paragraphs and chat messages. An empty line is a block of its own. */
export function toBlocks(lines: readonly Line[]): MeasuredLine[][] {
  const pageWidth = widthOf(lines);
  return split(lines).map((block) => {
    const byItself = measure(block, widthOf(block));
    return isWrappedByItself(byItself) ? byItself : measure(block, pageWidth);
  });
}
