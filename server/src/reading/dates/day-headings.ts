import { hasBullet } from '../text/line-shapes';
import type { Sentence } from '../text/sentences';
import { cover } from '../text/spans';
import { TIME_LABEL, timesIn, withTimes } from './attach-times';
import { type FoundDate, type Page, sentencesOf, untilDated } from './found-date';

const MOST_ROWS = 12;
const A_WORD = /[a-zа-я]{3}|[a-z]\d:/;

function isHeading({ sentence, start, end, role }: FoundDate, { folded }: Page): boolean {
  const rest = folded.slice(sentence.start, start) + folded.slice(end, sentence.end);
  return role === 'event' && !/[a-zа-я\d]/.test(rest);
}

function isTimedRow(row: Sentence, page: Page): boolean {
  const [time] = timesIn(page, row);
  return time?.role === 'start' && A_WORD.test(row.text) && !TIME_LABEL.test(row.text);
}

/**
 * Under a day that stands as a heading, each row is an event of that day. A poster has only one
 * such day, and what it lists there are one event's attractions, unless several have times.
 */
export function expandDayHeadings(dates: readonly FoundDate[], page: Page): FoundDate[] {
  const dated = sentencesOf(dates);
  const headings = new Set(dates.filter((found) => isHeading(found, page)));
  const isDiary = headings.size > 1;

  return dates.flatMap((found) => {
    if (!headings.has(found)) return found;
    const next = found.sentence.index + 1;
    const below = untilDated(page.sentences.slice(next, next + MOST_ROWS), dated);
    const rows = below
      .filter((row) => row.paragraph === below[0]?.paragraph)
      .filter((row) => isTimedRow(row, page) || (isDiary && hasBullet(row.text)));
    if (rows.length < (isDiary ? 1 : 2) || page.isTicket) return found;

    return rows.map((row) => {
      const ofRow = { ...found, sentence: row, clause: row, passage: cover(found, row) };
      return withTimes(ofRow, timesIn(page, row), page);
    });
  });
}
