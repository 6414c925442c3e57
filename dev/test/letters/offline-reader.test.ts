import fc from 'fast-check';
import { expect, test } from 'vitest';

import { changesFrom, readWithOfflineReader, SPORTS_DAY } from '../../../server/test/reading/steps';
import { FLIGHTS, RUSSIAN_NEWSLETTER, SPRING_NEWSLETTER } from './samples';

test.each([
  ['Trip on 14 May, 9:00, museum', 'Trip', 'Museum'],
  ['Our spring concert is on 14 May in the main hall.', 'Spring concert', 'Main hall'],
  ['• 14 May – Cake sale (playground)', 'Cake sale', 'Playground'],
  ['QUIZ NIGHT\n14 May\nWhere: The Old Barn', 'Quiz night', 'The Old Barn'],
  ['The audition is on 14 May at my studio.', 'Audition', 'Studio'],
  ['School will be closed on 14 May.', 'No school', ''],
  ['Родительское собрание пройдёт 14 мая в каб. 12.', 'Родительское собрание', 'Каб. 12'],
  ['Приглашаем на олимпиаду по физике 14 мая.', 'Олимпиада по физике', ''],
  ['Просим оплатить экскурсию до 14 мая.', 'Оплатить экскурсию', ''],
])('%j is "%s" at "%s"', async (text, title, place) => {
  expect(await changesFrom(text)).toMatchObject([{ event: { title, place } }]);
});

test.each([
  'Is it PE tomorrow?',
  'See you on Monday!',
  'The office is open Monday to Friday, 8.30am to 4pm.',
  'Leo read beautifully today.',
  'В четверг занимаемся как обычно.',
  "[05/01/2027, 18:05] Raj: We're away until the 14th",
  '[05.01.2027 18:05] Игорь: Мы уезжаем 25-го',
])('"%s" announces nothing', async (text) => {
  expect(await changesFrom(text)).toEqual([]);
});

test('an English newsletter gives each of its events', async () => {
  expect(await changesFrom(SPRING_NEWSLETTER, { events: [SPORTS_DAY] })).toMatchObject([
    {
      event: {
        title: 'Museum trip',
        date: '2027-05-14',
        startTime: '09:00',
        endTime: '15:15',
        place: 'Harwick Castle Museum',
        childIds: ['Masha'],
      },
    },
    { event: { title: 'Pay for the trip', date: '2027-05-07', childIds: ['Masha'] } },
    { kind: 'moveEvent', event: { date: '2027-07-01', startTime: '13:15', place: 'School field' } },
    { event: { title: 'Practice papers', date: '2027-02-02', childIds: ['Leo'] } },
    { event: { title: 'Practice papers', date: '2027-02-03', childIds: ['Leo'] } },
    { event: { title: 'Teddy bear picnic', date: '2027-06-11', childIds: [] } },
  ]);
});

test('a Russian newsletter gives each of its events', async () => {
  const changes = await changesFrom(RUSSIAN_NEWSLETTER);

  expect(changes.map((change) => change.event)).toMatchObject([
    { title: 'Экскурсия в планетарий', startTime: '08:40', endTime: '13:00', childIds: ['Masha'] },
    { title: 'Оплатить экскурсию', date: '2027-02-04', childIds: ['Masha'] },
    { title: 'Родительское собрание', place: 'В актовом зале', childIds: ['Leo'] },
    { title: 'Весенние каникулы', date: '2027-03-27', endDate: '2027-04-04', childIds: [] },
  ]);
});

test('a newsletter is known by its heading and its date', async () => {
  expect(await readWithOfflineReader(SPRING_NEWSLETTER)).toMatchObject({
    title: 'Spring newsletter',
    writtenOn: '2027-01-06',
  });
});

test("a booking gives its legs and its passengers' trip", async () => {
  expect(await changesFrom(FLIGHTS)).toMatchObject([
    {
      event: { title: 'Flight to Lisbon', startTime: '06:50', endTime: '09:25', place: 'Bristol' },
    },
    { event: { title: 'Flight home', date: '2027-08-07', place: 'Lisbon' } },
    {
      trip: {
        destination: 'Lisbon',
        startDate: '2027-07-24',
        endDate: '2027-08-07',
        travellerIds: ['Anna', 'Masha'],
      },
    },
  ]);
});

test.each([
  ['We fly to Portugal 24 July to 7 August, all four of us', 'Portugal'],
  ['Летим в Португалию с 24 июля по 7 августа всей семьёй', 'Португалия'],
])('"%s" is a trip for the parents and the children', async (text, destination) => {
  const travellerIds = ['Anna', 'Viktor', 'Masha', 'Leo'];

  expect(await changesFrom(text)).toContainEqual({
    kind: 'addTrip',
    trip: { destination, startDate: '2027-07-24', endDate: '2027-08-07', travellerIds },
  });
});

test("any jumble of a letter's words gives only phrases that are slices of it", async () => {
  const words = [SPRING_NEWSLETTER, RUSSIAN_NEWSLETTER, FLIGHTS, 'every Tuesday no is off']
    .join(' ')
    .split(' ');
  const jumbles = fc.array(fc.constantFrom(...words), { maxLength: 120, size: 'max' });

  await fc.assert(
    fc.asyncProperty(jumbles, async (jumble) => {
      const text = jumble.join(' ');
      const { cards, mentions } = await readWithOfflineReader(text, { events: [SPORTS_DAY] });
      for (const { sourcePhrase, phraseStart } of [...cards, ...mentions]) {
        expect(text.slice(phraseStart, phraseStart + 300)).toSatisfy(
          (rest) => sourcePhrase !== '' && rest.startsWith(sourcePhrase),
        );
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([' ', '\n', '1.', 'я', '9:00 '])(
  'a date is found after 99,000 characters of %j',
  async (filler) => {
    const text = `${''.padEnd(99_000, filler)}\n\nTrip on 14 May`;

    expect(await changesFrom(text)).toMatchObject([{ event: { date: '2027-05-14' } }]);
  },
);
