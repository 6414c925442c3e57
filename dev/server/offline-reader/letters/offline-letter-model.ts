import { MAX_LETTER_CARDS } from '@pencilled/core/limits';
import { type Scan, scanText } from '@pencilled/server/reading/dates/find-dates';
import { type FoundDate, isLive } from '@pencilled/server/reading/dates/found-date';
import {
  type Finding,
  findingWith,
  type KnownEvent,
  type LetterAnswer,
  type LetterInput,
  type LetterModel,
} from '@pencilled/server/reading/letter-model';
import { findClasses } from '@pencilled/server/reading/people/classes';
import { anyOf, fold, pattern } from '@pencilled/server/reading/text/patterns';
import { textOf } from '@pencilled/server/reading/text/spans';

import { isAnnounced, onlyRepeats } from './announcements';
import { asChanges, findUndatedChanges } from './changes';
import { asJourney, type Reading } from './journeys';
import { placeOf } from './places';
import { headingOf, titleOf } from './titles';

/** Enough to show that a letter has too many, without working through thousands. */
const MOST_DATES = MAX_LETTER_CARDS * 2;

const LEAD_IN = pattern`
  ^[^a-zа-я\d«"(]+|^.*, so |^${anyOf`to, as, because, finally, unfortunately, however`}[^,\d]*, `;

function quoteOf(found: FoundDate, scan: Scan): string {
  const [leadIn = ''] = LEAD_IN.exec(scan.folded.slice(found.passage.start, found.start)) ?? [];
  const quote = textOf(scan.text, found.passage).slice(leadIn.length);
  return quote.replace(/[.,;]$/, '');
}

function toFinding(found: FoundDate, scan: Scan): Finding {
  const { date, endDate, startTime, endTime, repeat } = found;
  return findingWith({
    date,
    endDate,
    startTime,
    endTime,
    repeat,
    quote: quoteOf(found, scan),
    title: titleOf(found, scan),
    place: placeOf(found, scan),
  });
}

/** A timetable's rows for the same lesson at the same time are one series. */
function joinSeries(findings: readonly Finding[]): Finding[] {
  const lessons = findings.map(({ repeat, title, startTime, endTime, place, quote }) => {
    const lesson = [title, startTime, endTime, place, repeat?.every, repeat?.until];
    return repeat && JSON.stringify([...lesson, findClasses(fold(quote))]);
  });
  return findings.flatMap((finding, index) => {
    if (!finding.repeat) return finding;
    const rows = findings.filter((_, other) => lessons[other] === lessons[index]);
    if (rows[0] !== finding) return [];
    const weekdays = rows.flatMap((row) => row.repeat?.weekdays ?? []);
    return { ...finding, repeat: { ...finding.repeat, weekdays } };
  });
}

function readDates(scan: Scan, events: readonly KnownEvent[]): Reading[] {
  const dates = scan.dates.filter(isLive).slice(0, MOST_DATES);
  return dates.flatMap((found, index) => {
    const isNews = isAnnounced(found, scan) && !onlyRepeats(found, dates.slice(0, index), scan);
    return asChanges(toFinding(found, scan), found, scan, events)
      .filter(({ action }) => action !== 'add' || isNews)
      .map((finding) => ({ found, finding }));
  });
}

/** The server's date finder says when. The rules here add what and where, in the letter's words. */
export function readOffline(input: LetterInput): LetterAnswer {
  const scan = scanText(input.text, input);
  const dated = joinSeries(asJourney(readDates(scan, input.events), scan));
  const undated = findUndatedChanges(scan, input.events).filter(
    ({ eventId }) => !dated.some((finding) => finding.eventId === eventId),
  );
  const findings = [...dated, ...undated];

  if (scan.isTicket) return { title: findings[0]?.title ?? '', kind: 'booking', findings };
  return { title: headingOf(scan) ?? findings[0]?.title ?? '', kind: 'letter', findings };
}

export function createOfflineLetterModel(): LetterModel {
  return { findInLetter: async (input) => readOffline(input) };
}
