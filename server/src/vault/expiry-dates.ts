import type { Day } from '@pencilled/core/days';

import { fold, matchesOf, pattern } from '../reading/text/patterns';
import { findPrintedDates, type PrintedDate } from './printed-dates';

interface Label {
  readonly start: number;
  readonly isExpiry: boolean;
}

export interface LabelledDate extends PrintedDate {
  readonly label?: Label;
}

const LABEL_REACH_CHARACTERS = 160;

const EXPIRY_WORDS = pattern`
  \<(?:(?:date of )?expir[a-z]*|(?:valid )?(?:until|till|thru|through)|valid (?:up )?to|end date|ends
  |(?:дата )?окончани[а-я]*|истекает|(?:действител[а-я]*|действует|годен) (?:до|по))\>`;
const EARLIER_WORDS = pattern`
  \<(?:date of (?:birth|issue)|(?:birth|issue|start|effective) date|born|dob|issued(?! (?:by|to|in))
  |starts|valid from|дата (?:рождения|выдачи|начала|оформления|заключения)|родил[а-я]*|выдан[ао]?)\>`;
/** Short words count only right before their date, as in "from 1 May 2026 to 1 May 2027". */
const TO_WORD = pattern`(?:\<(?:to|до|по)|^\s*(?:г\.?\s*)?-)[\s:«"]*$`;
const FROM_WORD = pattern`\<(?:from|с|от)[\s:«"]*$`;
const LABEL = pattern`(?<expiry>${EXPIRY_WORDS}|${TO_WORD})|${EARLIER_WORDS}|${FROM_WORD}`;

/** A label that is repeated in a second language counts once. */
function labelsBetween(folded: string, from: number, to: number): Label[] {
  const start = Math.max(from, to - LABEL_REACH_CHARACTERS);
  return matchesOf(LABEL, folded.slice(start, to))
    .map((match) => ({ start: start + match.index, isExpiry: Boolean(match.groups?.expiry) }))
    .filter((label, index, all) => label.isExpiry !== all[index - 1]?.isExpiry);
}

/** Labels often stand in a row above their dates, so each date takes the first that is not taken. */
function labelDates(text: string, today: Day): LabelledDate[] {
  const folded = fold(text);
  let waiting: Label[] = [];
  return findPrintedDates(text, today).map((date, index, dates) => {
    const labels = labelsBetween(folded, dates[index - 1]?.end ?? 0, date.start);
    if (labels.length > 0) waiting = labels;
    return { ...date, label: waiting.shift() };
  });
}

/**
 * The dates in a document that may be its expiry. Each is labelled as one, or else has no label
 * and is still to come, which a date of birth or of issue cannot be.
 */
export function findPossibleExpiries(text: string, today: Day): LabelledDate[] {
  const dates = labelDates(text, today);

  return dates.filter((date, index) => {
    if (!date.label) return date.days.every((day) => day > today);
    return date.label.isExpiry && !isFollowedInItsRow(text, date, dates[index + 1]);
  });
}

/** A row with more dates than known labels was matched up wrongly: its expiry is further on. */
function isFollowedInItsRow(text: string, date: LabelledDate, next?: LabelledDate): boolean {
  return next !== undefined && !next.label && /^[ \t|]*$/.test(text.slice(date.end, next.start));
}
