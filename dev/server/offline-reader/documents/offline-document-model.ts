import type { DocumentType } from '@pencilled/core/documents';
import type { Language } from '@pencilled/core/fields';
import { anyOf, fold, matchesOf, pattern } from '@pencilled/server/reading/text/patterns';
import type {
  DocumentAnswer,
  DocumentInput,
  DocumentModel,
} from '@pencilled/server/vault/document-model';
import { findPossibleExpiries } from '@pencilled/server/vault/expiry-dates';
import { readMachineZone } from '@pencilled/server/vault/machine-zone';

import { findCountry } from './countries';

interface Kind {
  readonly words: RegExp;
  readonly type: DocumentType;
  readonly title?: Record<Language, string>;
}

/** The first that fits wins: a policy and a visa both mention a passport. */
const KINDS: Kind[] = [
  {
    words: anyOf`travel insurance, страхован… путешеств…, страхован… выезжающ…`,
    type: 'insurance',
    title: { en: 'Travel insurance', ru: 'Страховка для поездок' },
  },
  { words: anyOf`insurance, insured, полис, страхов…, застрахов…`, type: 'insurance' },
  { words: anyOf`visa, виза, residence permit, вид на жительство`, type: 'visa' },
  {
    words: anyOf`driving licen[cs]e, driver's licen[cs]e, водительское удостоверение`,
    type: 'other',
    title: { en: 'Driving licence', ru: 'Водительское удостоверение' },
  },
  {
    words: anyOf`birth certificate, свидетельство о рождении`,
    type: 'other',
    title: { en: 'Birth certificate', ru: 'Свидетельство о рождении' },
  },
  { words: anyOf`passport, паспорт`, type: 'passport' },
];

const HEADING_CHARACTERS = 200;
const VALUE_REACH_CHARACTERS = 80;
const NUMBER_LABEL = pattern`\<(?:no\.|no:|number|номер)|(?:passport|policy|visa)\s+no\>|№`;
const NUMBER = /(?:\d\d )?(?:\p{Lu}+[/-]?)*\d[\p{Lu}\d/-]{4,}/u;
const HOLDER_LABEL = anyOf`
  given names?, names?, insured person, insured, policyholder, имя, застрахованн…(?: лицо)?`;
const HOLDER = pattern`(?:${HOLDER_LABEL}[\s:/]*)+.*`;

function findNumber(text: string): string {
  const numbers = matchesOf(NUMBER_LABEL, fold(text)).flatMap(
    ({ index }) => NUMBER.exec(text.slice(index, index + VALUE_REACH_CHARACTERS))?.[0] ?? [],
  );
  return numbers[0] ?? '';
}

function findHolder(text: string): string {
  return matchesOf(HOLDER, fold(text))
    .map((match) => text.slice(match.index, match.index + match[0].length))
    .join(', ');
}

/** The latest date that is labelled as an expiry. */
function findExpiry(input: DocumentInput): Pick<DocumentAnswer, 'expiresOn' | 'expiryQuote'> {
  const expiries = findPossibleExpiries(input.text, input.today).flatMap(({ label, days, end }) => {
    const expiresOn = days.at(input.isMonthFirst ? -1 : 0);
    if (!label || !expiresOn) return [];
    const lineStart = input.text.lastIndexOf('\n', label.start) + 1;
    return { expiresOn, expiryQuote: input.text.slice(lineStart, end) };
  });
  const [latest] = expiries.sort((a, b) => b.expiresOn.localeCompare(a.expiresOn));
  return latest ?? { expiresOn: '', expiryQuote: '' };
}

export function readDocumentOffline(input: DocumentInput): DocumentAnswer {
  const { text, today, language } = input;
  const kind = KINDS.find(({ words }) => words.test(fold(text)));
  const heading = text.slice(0, HEADING_CHARACTERS);
  const stateCode = readMachineZone(text, today)?.stateCode ?? '';

  return {
    type: kind?.type ?? 'other',
    title: kind?.title?.[language] ?? '',
    holder: findHolder(text),
    number: findNumber(text),
    country: kind?.type === 'insurance' ? '' : findCountry(heading, stateCode, language),
    ...findExpiry(input),
  };
}

export function createOfflineDocumentModel(): DocumentModel {
  return { findInDocument: async (input) => readDocumentOffline(input) };
}
