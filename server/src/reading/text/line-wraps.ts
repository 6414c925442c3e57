import { MONTH, WEEKDAY } from '../dates/calendar-words';
import { anyOf, pattern } from './patterns';

const NARROWEST_PAGE = 32;
const WIDEST_PAGE = 110;
const LINES_OF_A_SENTENCE = 6;
/** Printed letters differ in width, so a full line may hold fewer of them than the longest. */
const FULL_SHARE = 0.88;

export const BULLET = /^(?:[^\p{L}\p{N}\p{Sc}\s"'«“([№@&<-]|\d{1,2}[.)] )/u;
const ROW = /\t|\|/;
const MESSAGE_STAMP = /^\[?\d{1,2}[./]\d{1,2}[./]\d{2,4},? \d{1,2}:\d\d|^\[\d/;
const A_DAY = pattern`
  \d\d?(?:st|nd|rd|th)? ${MONTH}|${MONTH}\.? \d|\d[./]\d\d?[./]\d|\d/\d|${WEEKDAY}`;

/** Two lines that start in the same one of these ways are items of a list. */
const ITEM_STARTS = [
  /^- /,
  /^[^:.,]{2,36}: /,
  pattern`^(?:${A_DAY}|\d\d?[./]\d\d)`,
  /^(?:years?|grades?) \d/,
  /^\d\d?(?:[а-я] |[\d\s-]*(?:[ех] )?кл)/,
];

const UNFINISHED = pattern`(?:${anyOf`
  a, an, the, at, on, in, to, by, of, for, from, until, and, or, is, are, be, will, with, our, your,
  every, than, в, во, на, до, по, с, со, к, и, для, от, у, о, за, не`}(?<!\d ?[a-zа-я])|[@&])$`;
const BROKEN_DATE = pattern`
  \<\d\d?(?:st|nd|rd|th|-го)?\n${MONTH}(?!:?$|\.? \d\d?\>)|
  (?<!\d\w?)[a-z],? ${MONTH}\n\d\d?(?:st|nd|rd|th)?[.,]`;
const SENTENCE_MARK = /[.!?](?:$|\n| (?!\d))/;
const VERB = anyOf`will, is, are, be, будет, [а-я]+тся, пройд[еу]т`;

interface LineBreak {
  /** Where the run of wrapped lines that ends with `line` began, and the line above that. */
  readonly firstLine: string;
  readonly lineAbove: string;
  readonly line: string;
  readonly next: string;
  /** From `next` on. */
  readonly linesBelow: readonly string[];
}

/** A sentence under a list whose items have no full stops. */
function endsList({ lineAbove, firstLine, next }: LineBreak): boolean {
  return (
    startsItem(lineAbove, firstLine) && !/[.!?;:]$|^$/.test(lineAbove) && SENTENCE_MARK.test(next)
  );
}

function startsItem(firstLine: string, next: string): boolean {
  if (BULLET.test(next) || ROW.test(next) || MESSAGE_STAMP.test(next)) return true;
  return ITEM_STARTS.some((start) => start.test(firstLine) && start.test(next));
}

function areDiaryLines(line: string, next: string): boolean {
  return [line, next].every(
    (each) => A_DAY.test(each) && !SENTENCE_MARK.test(each) && !VERB.test(each),
  );
}

function isFull(line: string, next: string, pageWidth: number): boolean {
  if (pageWidth < NARROWEST_PAGE || pageWidth > WIDEST_PAGE) return false;
  const [nextWord = ''] = next.split(' ', 1);
  return `${line} ${nextWord}`.length > pageWidth * FULL_SHARE;
}

/** A sentence ends further down the paragraph, as none does on a ticket or a poster. */
function isProse({ linesBelow }: LineBreak): boolean {
  const [paragraph = ''] = linesBelow.join('\n').split('\n\n');
  return SENTENCE_MARK.test(paragraph);
}

function carriesOn(lineBreak: LineBreak, pageWidth: number): boolean {
  const { firstLine, line, next } = lineBreak;
  if (!line || !next || line.endsWith(':')) return false;
  if (UNFINISHED.test(line) && !MESSAGE_STAMP.test(next)) return true;
  if (BROKEN_DATE.test(`${line}\n${next}`)) return true;
  if (!isFull(line, next, pageWidth)) return false;
  if (startsItem(firstLine, next) || endsList(lineBreak)) return false;
  const mayRunOn = isProse(lineBreak) || startsItem(firstLine, firstLine);
  return mayRunOn && !areDiaryLines(line, next);
}

/**
 * For each folded line, whether it only carries on the line above, as in an e-mail, a PDF or a
 * photo. Capital letters are no evidence: a letter in upper case must read the same.
 */
export function findWraps(lines: readonly string[]): boolean[] {
  const pageWidth = lines.reduce((widest, line) => Math.max(widest, line.length), 0);
  let first = 0;
  return lines.map((next, index) => {
    const lineBreak = {
      lineAbove: lines[first - 1] ?? '',
      firstLine: lines[first] ?? '',
      line: lines[index - 1] ?? '',
      next,
      linesBelow: lines.slice(index, index + LINES_OF_A_SENTENCE),
    };
    const isWrap = carriesOn(lineBreak, pageWidth);
    if (!isWrap) first = index;
    return isWrap;
  });
}
