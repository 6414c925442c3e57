import type { Language } from '@pencilled/core/fields';
import zoneGroups from '@vvo/tzdb/raw-time-zones.json';
import zoneNames from '@vvo/tzdb/time-zones-names.json';

import russianPlaces from '@/constants/russian-places.json';

export interface City {
  readonly name: string;
  readonly country: string;
  readonly timeZone: string;
  /** The best-known city among those that keep its time. */
  readonly isChief: boolean;
}

/** The zones of one country whose clocks agree, with their former names. */
type ZoneGroup = (typeof zoneGroups)[number];

const PRESENT_ZONES = new Set(zoneNames);
const RUSSIAN_CITIES: Partial<Record<string, string[]>> = russianPlaces.cities;
const RUSSIAN_COUNTRIES: Partial<Record<string, string>> = russianPlaces.countries;

/** The city after which the zone is named comes first. */
function cityNamesIn(timeZone: string, language: Language): string[] {
  const namesake = timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
  return (language === 'ru' && RUSSIAN_CITIES[timeZone]) || [namesake];
}

function citiesOf(zones: ZoneGroup, language: Language): City[] {
  const country = (language === 'ru' && RUSSIAN_COUNTRIES[zones.countryCode]) || zones.countryName;
  const [chief] = cityNamesIn(zones.name, language);
  const toCity = (name: string, timeZone: string): City => ({
    name,
    country,
    timeZone,
    isChief: name === chief,
  });
  const cities = zones.group
    .filter((timeZone) => PRESENT_ZONES.has(timeZone))
    .flatMap((timeZone) => cityNamesIn(timeZone, language).map((name) => toCity(name, timeZone)));
  if (language === 'ru') return cities;

  const others = zones.mainCities.filter((main) =>
    cities.every(({ name }) => !searchable(main).startsWith(searchable(name))),
  );
  return [...cities, ...others.map((name) => toCity(name, zones.name))];
}

/** With a space before each word, and without case, accents or punctuation. */
function searchable(text: string): string {
  const plain = text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
  return ` ${plain.replace(/\P{L}+/gu, ' ').trim()}`;
}

/** Finds by the start of any word of a city or its country, in the alphabet that was typed. */
export function searchCities(typed: string, interfaceLanguage: Language): City[] {
  const wanted = searchable(typed);
  const typedLanguage = /[а-я]/.test(wanted) ? 'ru' : 'en';
  const language = wanted.trim() ? typedLanguage : interfaceLanguage;

  const cities = zoneGroups.flatMap((zones) => citiesOf(zones, language));
  const byAnyWord = cities
    .filter(({ name }) => searchable(name).includes(wanted))
    .sort((one, other) => (one.name < other.name ? -1 : 1));
  const byFirstWord = byAnyWord.filter(({ name }) => searchable(name).startsWith(wanted));
  const chiefs = wanted.trim() ? byFirstWord.filter(({ isChief }) => isChief) : [];
  const byCountry = cities.filter(({ country }) => searchable(country).includes(wanted));
  return [...new Set([...chiefs, ...byFirstWord, ...byAnyWord, ...byCountry])];
}

/** A phone may give a zone's former name, such as Europe/Kiev. */
export function cityOfZone(timeZone: string, language: Language): string {
  const renamed = PRESENT_ZONES.has(timeZone)
    ? undefined
    : zoneGroups.find(({ group }) => group.includes(timeZone));
  const [namesake = timeZone] = cityNamesIn(renamed?.name ?? timeZone, language);
  return namesake;
}
