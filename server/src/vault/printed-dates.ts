import type { Day } from '@pencilled/core/days';
import { daySchema } from '@pencilled/core/fields';

import { MONTH, monthNumberOf } from '../reading/dates/calendar-words';
import { fold, matchesOf, pattern } from '../reading/text/patterns';
import { type Span, spanOf } from '../reading/text/spans';

/** A date as documents print it: always with its year, and often in two languages. */
export interface PrintedDate extends Span {
  /** The days that it may mean. 04/05/2027 has two, and the day-first one comes first. */
  readonly days: readonly Day[];
}

/** No document is issued for longer, so a two-digit year beyond this is of the last century. */
const MAX_YEARS_AHEAD = 30;

const GAP = pattern`[\s./-]{0,3}`;
const DAY = pattern`(?<day>\d\d?)(?:st|nd|rd|th|»|")?`;
const OTHER_LANGUAGE = pattern`[a-zа-яà-ü]{3,9}`;
const NAMED_MONTH = pattern`
  (?:${OTHER_LANGUAGE}\s?/\s?)?(?<month>${MONTH})(?:\s?/\s?${OTHER_LANGUAGE})?`;
const YEAR = pattern`(?<year>\d{4}|\d\d)`;

const FORMS = [
  pattern`\<${DAY}${GAP}(?:of\s+)?${NAMED_MONTH},?${GAP}${YEAR}(?![\d:])`,
  pattern`\<${NAMED_MONTH}\.?\s+${DAY},?\s+(?<year>\d{4})(?!\d)`,
  pattern`\<(?<year>\d{4})[./-](?<month>\d\d)[./-](?<day>\d\d)(?!\d)`,
  pattern`\<(?<day>\d\d?)\.\s?(?<month>\d\d?)\.\s?${YEAR}(?!\d)`,
  pattern`\<(?<day>\d\d)\s+(?<month>\d\d)\s+(?<year>\d{4})(?!\d)`,
  pattern`\<(?<day>\d\d?)[/-](?<month>\d\d?)[/-]${YEAR}(?!\d)`,
  pattern`\<(?<month>\d\d?)[/-](?<day>\d\d?)[/-]${YEAR}(?!\d)`,
];

function fullYearOf(year: string, today: Day): number {
  if (year.length > 2) return Number(year);
  const inThisCentury = 2000 + Number(year);
  const isTooFar = inThisCentury > Number(today.slice(0, 4)) + MAX_YEARS_AHEAD;
  return isTooFar ? inThisCentury - 100 : inThisCentury;
}

/** The month is a number or a name. Null for a day that no calendar has. */
export function dayOf(year: string, month: string, day: string, today: Day): Day | null {
  const monthNumber = Number(month) || monthNumberOf(month);
  const parts = [fullYearOf(year, today), monthNumber, day];
  const written = parts.map((part) => String(part).padStart(2, '0')).join('-');
  return daySchema.safeParse(written).data ?? null;
}

export function findPrintedDates(text: string, today: Day): PrintedDate[] {
  const folded = fold(text);
  const byStart = new Map<number, PrintedDate>();
  for (const match of FORMS.flatMap((form) => matchesOf(form, folded))) {
    const { year = '', month = '', day = '' } = match.groups ?? {};
    const meant = dayOf(year, month, day, today);
    const others = byStart.get(match.index)?.days ?? [];
    if (meant) byStart.set(match.index, { ...spanOf(match), days: [...others, meant] });
  }
  return [...byStart.values()].sort((first, second) => first.start - second.start);
}
