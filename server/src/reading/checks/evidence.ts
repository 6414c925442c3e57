import { type Day, type Time, weekdayOf } from '@pencilled/core/days';
import { MAX_QUOTE_CHARACTERS } from '@pencilled/core/limits';

import type { Scan } from '../dates/find-dates';
import { type FoundDate, isLive } from '../dates/found-date';
import type { Finding } from '../letter-model';
import { type LocatedQuote, quoteAt, quoteFinderFor } from '../quotes';
import { overlap, type Span } from '../text/spans';
import { toOriginal } from '../text/tidy';

/** A model's finding beside what the letter itself says there. */
export interface Evidence {
  readonly finding: Finding;
  readonly quote: Span;
  /** The date finder's reading of the quote. */
  readonly found: FoundDate | undefined;
}

export function isSameDayOfYear(first: Day, second: Day | null): boolean {
  return first.slice(5) === second?.slice(5);
}

/** Whether one of a letter's dates, single or weekly, holds for that day at that time. */
export function stillStates(dates: readonly FoundDate[], day: Day, time: Time | null): boolean {
  return dates
    .filter((found) => isLive(found) && found.startTime === time)
    .some(({ date, repeat }) => date === day || repeat?.weekdays.includes(weekdayOf(day)));
}

function likeness(found: FoundDate, finding: Finding, quote: Span): number {
  const isSameDay = finding.repeat
    ? finding.repeat.weekdays.some((weekday) => found.repeat?.weekdays.includes(weekday))
    : isSameDayOfYear(finding.date, found.date) || isSameDayOfYear(finding.date, found.endDate);
  const holds = found.role !== 'former' || finding.action === 'cancel';
  const signs = [holds, isSameDay, found.startTime === finding.startTime, overlap(found, quote)];
  // Each sign outweighs all those after it.
  return signs.reduce((score, sign) => score * 2 + Number(sign), 0);
}

function evidenceAt(finding: Finding, quote: Span, scan: Scan): Evidence {
  const [found] = scan.dates
    .filter(
      (each) => overlap(each.passage, quote) || (each.replaces && overlap(each.replaces, quote)),
    )
    .sort((first, second) => likeness(second, finding, quote) - likeness(first, finding, quote));
  return { finding, quote, found };
}

/**
 * Leaves out a finding whose quote is not in the text. Of a quote's several places it takes the one
 * that best bears the finding out, and then one that no earlier finding took.
 */
export function gatherEvidence(findings: readonly Finding[], scan: Scan): Evidence[] {
  const findQuote = quoteFinderFor(scan.text);
  const gathered: Evidence[] = [];

  function worth({ found, finding, quote }: Evidence): number {
    if (!found) return 0;
    const isFree = gathered.every((earlier) => earlier.found !== found);
    return likeness(found, finding, quote) * 2 + Number(isFree);
  }

  for (const finding of findings) {
    const [best] = findQuote(finding.quote)
      .map((quote) => evidenceAt(finding, quote, scan))
      .sort((first, second) => worth(second) - worth(first));
    if (best) gathered.push(best);
  }
  return gathered;
}

/** The letter's own slice for a passage. One too long is cut to whole words round `focus`. */
export function sourcePhraseOf(text: string, scan: Scan, passage: Span, focus: Span): LocatedQuote {
  const whole = toOriginal(scan, passage);
  if (whole.end - whole.start <= MAX_QUOTE_CHARACTERS) return quoteAt(text, whole);

  const centred = toOriginal(scan, focus).start - MAX_QUOTE_CHARACTERS / 2;
  const start = Math.max(whole.start, Math.min(centred, whole.end - MAX_QUOTE_CHARACTERS));
  const end = start + MAX_QUOTE_CHARACTERS;
  const cut = text.slice(start, end);
  const brokenStart = start > whole.start ? /^\S{0,30}\s+/.exec(cut)?.[0] : '';
  const brokenEnd = end < whole.end ? /(?<=\S)\s+\S{0,30}$/.exec(cut)?.[0] : '';
  const words = { start: start + (brokenStart?.length ?? 0), end: end - (brokenEnd?.length ?? 0) };
  return quoteAt(text, words.start < words.end ? words : { start, end });
}
