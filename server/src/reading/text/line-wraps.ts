import { type Line, type MeasuredLine, MESSAGE_STAMP, toBlocks } from './blocks';
import {
  areOfOneList,
  cellBreaksIn,
  DAY_FIRST,
  hasBullet,
  isDiaryEntry,
  isSentence,
  LABEL,
  looksLikeItem,
  saysWhen,
  SENTENCE_MARK,
  startAlike,
} from './line-shapes';
import { areLinked, isCutShort } from './loose-ends';
import { anyOf, pattern } from './patterns';

const LINES_OF_A_SENTENCE = 8;

const STAMP_AT_END = /\d:\d\d\]$/;
const STAMP_AND_AUTHOR = /^.*?(?:\D: |$)/;
const GREETING = pattern`^${anyOf`dear, hello, hi, уважаем…, дорогие`}`;
const WHOLE_GREETING = pattern`${GREETING}[^,.!?]*,$`;
const ONE_WORD = /^[a-zа-я]+$/;
const MARK_AT_END = /(?<![ap]\.m)[.!?;:]$/;

/** An item is a line as its writer typed it: a paragraph, a row, a heading or a message. */
interface LineBreak {
  /** Its first few lines, and then `line`. */
  readonly item: string;
  readonly itemAbove: string;
  readonly line: MeasuredLine;
  /** Whether `line` took the overflow of a full line. */
  readonly isOverflow: boolean;
  readonly next: string;
  /** From `next` on. */
  readonly below: readonly MeasuredLine[];
  /** The block's first line. */
  readonly opening: string;
  readonly isLetterhead: boolean;
}

function joined(lines: readonly MeasuredLine[]): string {
  return lines.map(({ text }) => text).join(' ');
}

/** The next line with those that may be wrapped from it, and the item that surely starts after. */
function lookAhead({ item, below }: LineBreak): { onward: string; itemBelow: string } {
  const end = below.findIndex(
    ({ text }, index) => index > 0 && (!below[index - 1]?.isFull || startAlike(item, text)),
  );
  if (end === -1) return { onward: joined(below), itemBelow: '' };
  return { onward: joined(below.slice(0, end)), itemBelow: below[end]?.text ?? '' };
}

function hasLikeBelow({ next, below }: LineBreak): boolean {
  return below.slice(1).some(({ text }) => startAlike(next, text));
}

/** A sentence ends further down the paragraph, as none does on a ticket or a poster. */
function isProse({ below }: LineBreak): boolean {
  return SENTENCE_MARK.test(joined(below));
}

function isInList(lineBreak: LineBreak): boolean {
  const { itemAbove, item } = lineBreak;
  if (hasBullet(item) || DAY_FIRST.test(item) || cellBreaksIn(item) > 1) return true;
  return areOfOneList(itemAbove, item) || areOfOneList(item, lookAhead(lineBreak).itemBelow);
}

function opensList(lineBreak: LineBreak): boolean {
  const { next } = lineBreak;
  if (areOfOneList(next, lookAhead(lineBreak).itemBelow)) return true;
  return hasLikeBelow(lineBreak) && !isProse(lineBreak);
}

/** "April", between the rows of a list that "March" opened. */
function headsNextSection(lineBreak: LineBreak): boolean {
  const { opening, item, next } = lineBreak;
  return startAlike(opening, next) && startAlike(item, lookAhead(lineBreak).itemBelow);
}

function startsItem(lineBreak: LineBreak): boolean {
  const { item, next } = lineBreak;
  if (startAlike(item, next) || GREETING.test(next)) return true;
  if (hasBullet(next)) return hasLikeBelow(lineBreak);
  return looksLikeItem(item) ? headsNextSection(lineBreak) : opensList(lineBreak);
}

/** A sentence under a list whose items have no full stops. */
function endsList(lineBreak: LineBreak): boolean {
  const { itemAbove, item } = lineBreak;
  if (!areOfOneList(itemAbove, item) || MARK_AT_END.test(itemAbove)) return false;
  return MARK_AT_END.test(lookAhead(lineBreak).onward);
}

/** A colon leads either to its own one day or to a list under it. */
function isDayOfLabel(lineBreak: LineBreak): boolean {
  const { item, line, next } = lineBreak;
  const { itemBelow } = lookAhead(lineBreak);
  if (saysWhen(item) || !saysWhen(next) || hasLikeBelow(lineBreak)) return false;
  if (itemBelow && !startAlike(item, itemBelow)) return false;
  return DAY_FIRST.test(next) || areLinked(line.text, next);
}

/** Between two bullets of one list, plain words after a colon belong to the first. */
function isRestOfBullet(lineBreak: LineBreak): boolean {
  const { item, next } = lineBreak;
  return (
    hasBullet(item) && !looksLikeItem(next) && startAlike(item, lookAhead(lineBreak).itemBelow)
  );
}

/** A table's row goes on until it has as many cells as the rows round it. */
function fitsInRow({ itemAbove, item, next, below }: LineBreak): boolean {
  const rows = [itemAbove, ...below.map(({ text }) => text)];
  return cellBreaksIn(item) > 0 && cellBreaksIn(item + next) <= Math.max(...rows.map(cellBreaksIn));
}

/** A reply wraps a wrapped letter again, which leaves every other line short in mid-sentence. */
function isWrappedTwice(lineBreak: LineBreak): boolean {
  const { item, line, isOverflow, next } = lineBreak;
  if (!isOverflow || looksLikeItem(item) || MARK_AT_END.test(line.text)) return false;
  return isProse(lineBreak) && (isSentence(item) || areLinked(line.text, next));
}

/** With no full stop to go by, a paragraph is one item if every line of it is full. */
function isOneNote(lineBreak: LineBreak): boolean {
  const { itemAbove, item, next, isLetterhead } = lineBreak;
  if (isLetterhead || itemAbove || lookAhead(lineBreak).itemBelow) return false;
  return SENTENCE_MARK.test(item) || DAY_FIRST.test(next) || ![item, next].every(saysWhen);
}

function isLastWordOfTitle({ itemAbove, item, next }: LineBreak): boolean {
  return !itemAbove && !saysWhen(item) && ONE_WORD.test(next) && !looksLikeItem(next);
}

function carriesOn(lineBreak: LineBreak): boolean {
  const { item, line, next, below, opening } = lineBreak;
  if (isCutShort(item, next, below[1]?.text ?? '')) return true;
  if (!line.isFull && !isWrappedTwice(lineBreak)) return false;
  if (STAMP_AT_END.test(line.text) || WHOLE_GREETING.test(item)) return false;
  if (startsItem(lineBreak)) return false;
  if (line.text.endsWith(':')) return isDayOfLabel(lineBreak) || isRestOfBullet(lineBreak);
  if (areLinked(line.text, next)) return true;
  if (cellBreaksIn(next) > 0) return fitsInRow(lineBreak);
  if (endsList(lineBreak) || [item, next].every(isDiaryEntry)) return false;
  if (MESSAGE_STAMP.test(opening) || isProse(lineBreak)) return true;
  if (LABEL.test(next)) return false;
  return isInList(lineBreak) || isOneNote(lineBreak) || isLastWordOfTitle(lineBreak);
}

function findWrapsIn(block: readonly MeasuredLine[], isLetterhead: boolean): boolean[] {
  const opening = block[0]?.text ?? '';
  let first = 0;
  let itemAbove = '';
  return block.map(({ text: next }, index) => {
    const line = block[index - 1];
    if (!line) return false;
    const start = block.slice(first, Math.min(index - 1, first + LINES_OF_A_SENTENCE));
    const typed = joined([...start, line]);
    const item = MESSAGE_STAMP.test(typed) ? typed.replace(STAMP_AND_AUTHOR, '') : typed;
    const below = block.slice(index, index + LINES_OF_A_SENTENCE);
    const isOverflow = index - first > 1 && (block[index - 2]?.isFull ?? false);
    const lineBreak = { item, itemAbove, line, isOverflow, next, below, opening, isLetterhead };
    if (carriesOn(lineBreak)) return true;
    first = index;
    itemAbove = item;
    return false;
  });
}

/**
 * For each line, whether it only carries on the line above, as in an e-mail, a PDF or a photo.
 * Capital letters are no evidence: a letter in upper case must read the same.
 */
export function findWraps(lines: readonly Line[]): boolean[] {
  const blocks = toBlocks(lines);
  return blocks.flatMap((block, index) => findWrapsIn(block, index === 0 && blocks.length > 2));
}
