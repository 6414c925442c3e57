import type { Day } from '@pencilled/core/days';

import { anyOf, fold, matchesOf, pattern } from '../reading/text/patterns';
import { findPrintedDates, type PrintedDate } from './printed-dates';

/** Insurers name the minute: "to 23:59 on 1 May 2027", «по 24 ч. 00 мин. 01.05.2027». */
const TIME = pattern`(?:\s+\d\d?(?:[:.]|\s?ч[а-я.]*\s?)\d\d(?:\s?(?:мин[а-я.]*|hrs|hours))?(?:\s+on)?)?`;

/** Short words count only right before their date, as in "from 1 May 2026 to 1 May 2027". */
const FROM = pattern`${anyOf`from, с, от`}${TIME}[\s:«"]*$`;
const TO = pattern`(?:${anyOf`to, through, до, по`}|^[\sг.]*-)${TIME}[\s:«"]*$`;

const LABEL_WORDS = {
  birth: anyOf`birth, born, dob, рождения, родил…`,
  issue: anyOf`issued?(?! by| to| in), выдачи, выдан[ао]?, оформления, заключения`,
  start: pattern`${anyOf`starts?, effective, valid from, начал[ао]`}|${FROM}`,
  expiry: pattern`${anyOf`expir…, until, till, thru, ends?, renewal date, окончани…, истекает`}|${TO}`,
};

const LABEL_REACH_CHARACTERS = 160;
const ROW_GAP_CHARACTERS = 24;

interface Label {
  readonly meaning: string;
  readonly start: number;
}

/** Some labels, and the dates that follow them. Documents often print a row of each. */
interface Row {
  readonly labels: readonly Label[];
  readonly dates: PrintedDate[];
}

interface PossibleExpiry extends PrintedDate {
  readonly label?: Label;
}

/** A label that is repeated in a second language counts once. */
function labelsBetween(folded: string, from: number, to: number): Label[] {
  const start = Math.max(from, to - LABEL_REACH_CHARACTERS);
  const between = folded.slice(start, to);
  return Object.entries(LABEL_WORDS)
    .flatMap(([meaning, words]) =>
      matchesOf(words, between).map(({ index }) => ({ meaning, start: start + index })),
    )
    .sort((first, second) => first.start - second.start)
    .filter((label, index, all) => label.meaning !== all[index - 1]?.meaning);
}

function findRows(text: string, today: Day): Row[] {
  const folded = fold(text);
  const rows: Row[] = [];
  let previousEnd = 0;
  for (const date of findPrintedDates(text, today)) {
    const labels = labelsBetween(folded, previousEnd, date.start);
    const row = rows.at(-1);
    const continuesRow = labels.length === 0 && date.start - previousEnd <= ROW_GAP_CHARACTERS;
    if (row && continuesRow) row.dates.push(date);
    else rows.push({ labels, dates: [date] });
    previousEnd = date.end;
  }
  return rows;
}

/**
 * The dates in a document that may be its expiry. A date of birth or of issue is always past, so
 * a past date counts only where labels and dates pair off exactly and its own label says expiry.
 */
export function findPossibleExpiries(text: string, today: Day): PossibleExpiry[] {
  return findRows(text, today).flatMap(({ labels, dates }) => {
    const nearestLabels = labels.slice(-dates.length);
    return dates
      .map((date, index) => ({ ...date, label: nearestLabels[index] }))
      .filter(({ label }) => !label || label.meaning === 'expiry')
      .filter(({ days }) => labels.length === dates.length || days.every((day) => day > today));
  });
}
