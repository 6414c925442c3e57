import { hasReachedAge } from '@pencilled/core/days';
import type { Language } from '@pencilled/core/fields';
import { isChild, type Member } from '@pencilled/core/members';
import type { BuiltItemKind, TripFields } from '@pencilled/core/trips';

export type Traveller = Pick<Member, 'id' | 'role' | 'birthDate'>;

const AGE_TO_TRAVEL_ALONE = 18;

export const BUILT_ITEM_WORDS: Record<BuiltItemKind, Record<Language, string>> = {
  passport: { en: 'Passport', ru: 'Загранпаспорт' },
  visa: { en: 'Check whether a visa is needed', ru: 'Узнать, нужна ли виза' },
  insurance: { en: 'Travel insurance', ru: 'Страховка на время поездки' },
  consentLetter: { en: 'Parental consent letter', ru: 'Согласие родителей на выезд' },
  birthCertificate: { en: 'Birth certificate', ru: 'Свидетельство о рождении' },
};

function isMinorWithoutBothParents(
  traveller: Traveller,
  trip: TripFields,
  party: readonly Traveller[],
): boolean {
  const { birthDate } = traveller;
  if (!isChild(traveller)) return false;
  if (birthDate && hasReachedAge(birthDate, AGE_TO_TRAVEL_ALONE, trip.startDate)) return false;
  return party.filter(({ role }) => role === 'parent').length < 2;
}

/** Each traveller has a row of every kind. Which of them show follows the dates and the party. */
export function isNeeded(
  kind: BuiltItemKind,
  traveller: Traveller,
  trip: TripFields,
  party: readonly Traveller[],
): boolean {
  const isForMinors = kind === 'consentLetter' || kind === 'birthCertificate';
  return !isForMinors || isMinorWithoutBothParents(traveller, trip, party);
}
