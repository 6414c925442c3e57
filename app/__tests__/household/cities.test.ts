import { timeZoneSchema } from '@pencilled/core/fields';

import { cityOfZone, searchCities } from '@/utils/cities';

test.each([
  ['manch', 'Europe/London'],
  ['  NEW york', 'America/New_York'],
  ['New', 'America/New_York'],
  ['zurich', 'Europe/Zurich'],
  ['koln', 'Europe/Berlin'],
  ['nepal', 'Asia/Kathmandu'],
  ['моск', 'Europe/Moscow'],
  ['санкт петербург', 'Europe/Moscow'],
  ['кельн', 'Europe/Berlin'],
  ['Красноярск', 'Asia/Krasnoyarsk'],
  ['грузия', 'Asia/Tbilisi'],
])('"%s" finds %s first', (typed, timeZone) => {
  expect(searchCities(typed, 'en')[0].timeZone).toBe(timeZone);
});

test('a place that is not listed finds nothing', () => {
  expect(searchCities('Narnia', 'en')).toEqual([]);
});

test('every zone has a Russian name', () => {
  expect(
    searchCities('', 'ru').filter(({ name, country }) => /[a-z]/i.test(name + country)),
  ).toEqual([]);
});

test('every listed zone is one that the server accepts', () => {
  const zones = new Set(searchCities('', 'en').map(({ timeZone }) => timeZone));

  expect([...zones].filter((zone) => !timeZoneSchema.safeParse(zone).success)).toEqual([]);
});

test.each([
  ['America/Argentina/Buenos_Aires', 'en', 'Buenos Aires'],
  ['Europe/Kiev', 'en', 'Kyiv'],
  ['Asia/Katmandu', 'ru', 'Катманду'],
  ['UTC', 'ru', 'UTC'],
])('%s is named in %s as %s', (timeZone, language, name) => {
  expect(cityOfZone(timeZone, language)).toBe(name);
});
