import { normaliseCode } from '@pencilled/core/codes';
import type { Day } from '@pencilled/core/days';
import type { DocumentType } from '@pencilled/core/documents';
import { MAX_PDF_PAGES } from '@pencilled/core/limits';
import { type FieldRecords, parse } from 'mrz';

import type { Span } from '../reading/text/spans';
import { dayOf } from './printed-dates';

/** What the lines at the foot of a passport, a visa or an identity card say. */
export interface MachineZone {
  readonly type?: DocumentType;
  /** Such as GBR. */
  readonly stateCode: string;
  readonly givenNames: string;
  /** These three are null unless their check digit agrees. */
  readonly number: string | null;
  readonly birthDate: Day | null;
  readonly expiresOn: Day | null;
  /** The line that holds the expiry. */
  readonly datesLine: Span;
}

interface ParsedZone {
  readonly firstLine: string;
  readonly fields: FieldRecords;
  readonly datesLine: Span;
}

/** Letters and digits that look alike pass here, and `mrz` puts them right by their place. */
const DATES = '[\\dBGOISZ<]{6}[\\dBGOISZ][A-Z<][\\dBGOISZ<]{7}';
/** Passports and both sizes of visa share these columns. */
const BOOKLET_DATES_LINE = new RegExp(`^[A-Z\\d<]{13}${DATES}`);
const CARD_DATES_LINE = new RegExp(`^${DATES}[A-Z<]{3}`);
const BOOKLET_WIDTH = 44;
const CARD_WIDTH = 30;

const TYPE_LETTERS: Record<string, DocumentType> = { P: 'passport', V: 'visa' };

/** On a Russian page a reader takes Latin letters for the Cyrillic ones that look like them. */
function tidy(line: string): string {
  const latin = line.toUpperCase().replaceAll('О', 'O').replace(/[А-Я]/g, normaliseCode);
  return latin.replace(/\s/g, '').replaceAll('«', '<<').replaceAll('‹', '<');
}

/** A reader seldom counts a long run of fillers right, and `mrz` throws on a wrong length. */
function parseAtWidth(lines: readonly string[], width: number): FieldRecords {
  const fitted = lines.map((line) => line.padEnd(width, '<').slice(0, width));
  return parse(fitted, { autocorrect: true }).fields;
}

/** A bank account's digits pass a check digit one time in ten, but come with no fillers. */
function mayBeDatesLine(before: string, line: string): boolean {
  const hasTheShape = CARD_DATES_LINE.test(line) || BOOKLET_DATES_LINE.test(line);
  return hasTheShape && (before + line).includes('<');
}

function fieldsAround(before: string, line: string, after: string): FieldRecords {
  return CARD_DATES_LINE.test(line)
    ? parseAtWidth([before, line, after], CARD_WIDTH)
    : parseAtWidth([before, line], BOOKLET_WIDTH);
}

function checked(value?: string | null, checkDigit?: string | null): string | null {
  return value && checkDigit ? value : null;
}

function withoutFillers({ index, 0: line }: RegExpExecArray): Span {
  return { start: index, end: index + line.replace(/<{1,30}\d{0,2}$/, '').length };
}

function parseZone(text: string): ParsedZone | undefined {
  const matches = [...text.matchAll(/\S(?:.*\S)?/g)];
  const lines = matches.map(([line]) => tidy(line));
  const lineAt = (index: number): string => lines[index] ?? '';
  // Parsing is slow, and no page has more than one zone.
  const candidates = [...matches.entries()]
    .filter(([index]) => mayBeDatesLine(lineAt(index - 1), lineAt(index)))
    .slice(0, MAX_PDF_PAGES);

  for (const [index, match] of candidates) {
    const firstLine = lineAt(index - 1);
    const fields = fieldsAround(firstLine, lineAt(index), lineAt(index + 1));
    const soundDate =
      checked(fields.expirationDate, fields.expirationDateCheckDigit) ??
      checked(fields.birthDate, fields.birthDateCheckDigit);
    if (soundDate) return { firstLine, fields, datesLine: withoutFillers(match) };
  }
  return undefined;
}

export function hasMachineReadableZone(text: string): boolean {
  return parseZone(text) !== undefined;
}

export function readMachineZone(text: string, today: Day): MachineZone | undefined {
  const zone = parseZone(text);
  if (!zone) return undefined;
  const { firstLine, fields, datesLine } = zone;
  const heading = firstLine.includes('<') ? firstLine : '';
  const toDay = (digits: string | null): Day | null =>
    digits && dayOf(digits.slice(0, 2), digits.slice(2, 4), digits.slice(4), today);

  return {
    datesLine,
    type: TYPE_LETTERS[heading.charAt(0)],
    stateCode: heading.slice(2, 5),
    givenNames: fields.firstName ?? '',
    number: checked(fields.documentNumber, fields.documentNumberCheckDigit),
    birthDate: toDay(checked(fields.birthDate, fields.birthDateCheckDigit)),
    expiresOn: toDay(checked(fields.expirationDate, fields.expirationDateCheckDigit)),
  };
}
