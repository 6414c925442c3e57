import { addDays, type Day } from '@pencilled/core/days';

import { anyOf, matchesOf, pattern } from '../text/patterns';
import { type Span, spanOf, spansIn, type Surroundings } from '../text/spans';
import { dayFrom, nextOccurrence } from './calendar-days';
import type { WrittenDay } from './parsers';

const LINES_OF_A_TITLE = 3;
const LINES_OF_A_HEAD = 8;
const LINES_OF_A_SIGNATURE = 2;
const LONGEST_LEAD = 120;
/** A day with no year is the letter's own only if it is this recent. */
const DAYS_IN_THE_POST = 31;

const LINE = /[^\n]+/;
const CLOCK = /\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?/;
const AUTHOR = /[^:\n]{1,40}:(?: |$)/;
const BEFORE_STAMP = pattern`^(?:[^[]{0,40}\[(?:${CLOCK}, )?)?$`;
const AFTER_STAMP = pattern`^(?:(?:,? ${CLOCK})?\] ?${AUTHOR}?|,? ${CLOCK}(?: -|:) ${AUTHOR})`;

const MAIL_HEADER = /^(?:sent|отправлено): $/;
const WROTE = anyOf`wrote:?, пишет, написал…`;
const OWN_DATE_LEAD = pattern`
  ^$|\t$|^(?:date|dated|дата):? $|^г\. [а-я-]+, $|(?:№|исх).* от $|
  ${anyOf`newsletter, bulletin, news, issue, week ending, ref, выпуск, новости, вестник`}.{0,30}$`;
const TIME_ZONE = /(?:gmt|utc)?[+-][\d:]{1,5}|gmt|utc|[a-z]{1,2}[sde]t|msk|мск/;
const OWN_DATE_TAIL = pattern`
  ^(?:\.?,? (?:at |в )?${CLOCK}(?: ${TIME_ZONE})?)?[.)]?(?:$|\s(?:[-|] )?(?:№|issue))`;
const PROSE = /\.$/m;
const EVENT_DETAIL = /^(?:time|where|venue|время|начало|место):/m;

/** Says when the text after it was written: a letter's own date, or a chat message's timestamp. */
export interface Dateline extends Span {
  readonly day: Day;
  readonly isMessage: boolean;
  /** The same for all of one person's messages. */
  readonly author?: string;
}

/** A line's first date, with the rest of the line on either side of it. */
interface DatedLine extends Surroundings {
  readonly written: WrittenDay;
  readonly line: Span;
  readonly index: number;
}

function dayOfWriting({ year, month, day }: WrittenDay, today: Day): Day | undefined {
  if (!month || !day) return undefined;
  const date = year
    ? dayFrom(year, month, day)
    : nextOccurrence({ month, day }, addDays(today, -DAYS_IN_THE_POST));
  return date && date <= today ? date : undefined;
}

/**
 * A phone may write its stamps in another order than the household's, and none is in the
 * future.
 */
function dayOfStamp(written: WrittenDay, today: Day): Day | undefined {
  const swapped = { ...written, month: written.day, day: written.month };
  return dayOfWriting(written, today) ?? dayOfWriting(swapped, today);
}

function asStamp({ written, line, before, after }: DatedLine, today: Day): Dateline | undefined {
  const rest = BEFORE_STAMP.test(before) && AFTER_STAMP.exec(after);
  const isInBrackets = before.includes('[');
  if (!rest || !(written.year || isInBrackets)) return undefined;
  const day = isInBrackets ? dayOfStamp(written, today) : dayOfWriting(written, today);
  const end = written.end + rest[0].length;
  const author = (before + rest[0]).replace(CLOCK, '').trim();
  return day ? { start: line.start, end, day, isMessage: true, author } : undefined;
}

/** A short notice's only date is its event's, even when that is today or just past. */
function isNotice(folded: string, days: readonly WrittenDay[], lineCount: number): boolean {
  if (days.length > 1) return false;
  return !days[0]?.year || lineCount <= 2 || EVENT_DETAIL.test(folded) || !PROSE.test(folded);
}

function isMailHeader({ before, after }: DatedLine): boolean {
  return MAIL_HEADER.test(before) || (after.endsWith(':') && WROTE.test(after));
}

function standsAsOwnDate({ written, index, before, after }: DatedLine, lineCount: number): boolean {
  if (index < LINES_OF_A_TITLE && written.year && !after) return true;
  const isAtEdge = index < LINES_OF_A_HEAD || index >= lineCount - LINES_OF_A_SIGNATURE;
  return isAtEdge && OWN_DATE_LEAD.test(before) && OWN_DATE_TAIL.test(after);
}

export function findDatelines(folded: string, days: readonly WrittenDay[], today: Day): Dateline[] {
  const lines = matchesOf(LINE, folded).map(spanOf);
  const mayHaveOwnDate = !isNotice(folded, days, lines.length);

  return lines.flatMap((line, index): Dateline | [] => {
    const written = spansIn(days, line).find(({ day }) => day);
    if (!written || written.start - line.start > LONGEST_LEAD) return [];
    const before = folded.slice(line.start, written.start);
    const dated = { written, line, index, before, after: folded.slice(written.end, line.end) };
    const stamp = asStamp(dated, today);
    if (stamp) return stamp;

    const isOwnDate =
      isMailHeader(dated) || (mayHaveOwnDate && standsAsOwnDate(dated, lines.length));
    const day = isOwnDate && dayOfWriting(written, today);
    return day ? { start: written.start, end: line.end, day, isMessage: false } : [];
  });
}
