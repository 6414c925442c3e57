import { randomUUID } from 'node:crypto';

import { addDays, addMonths, type Day, mondayOf, type Weekday } from '@pencilled/core/days';
import { type EventFields, eventWith } from '@pencilled/core/events';
import { toRrule } from '@pencilled/core/series';

import type { Demo } from './demo';

type Words = Pick<EventFields, 'title'> & Partial<Pick<EventFields, 'place' | 'note'>>;

const ENGLISH = {
  swimming: {
    title: 'Swimming',
    place: 'Riverside pool',
    note: 'Goggles, a towel and a coin for the locker.',
  },
  piano: { title: 'Piano lesson', place: 'Music room' },
  choir: { title: 'Choir', place: 'School hall' },
  chess: { title: 'Chess club', place: 'Library' },
  ballet: { title: 'Ballet', place: 'St Anne’s hall' },
  judo: { title: 'Judo', place: 'Leisure centre' },
  theme: { title: 'Non-uniform day', place: 'Alderbrook Primary' },
  outing: { title: 'Forest school', place: 'Holt Wood', note: 'Wellies and a packed lunch.' },
  party: { title: 'Isla’s party', place: 'Jump Arena' },
  dentist: { title: 'Dentist', place: 'Mill Lane surgery' },
  guests: { title: 'Granny comes to stay' },
  holiday: { title: 'Half term' },
  birthday: { title: 'Grandad’s birthday' },
  sportsDay: { title: 'Sports day', place: 'School field' },
};

const RUSSIAN: Record<keyof typeof ENGLISH, Words> = {
  swimming: { title: 'Плавание', place: 'Бассейн «Волна»', note: 'Шапочка, очки и полотенце.' },
  piano: { title: 'Фортепиано', place: 'Кабинет 12' },
  choir: { title: 'Хор', place: 'Актовый зал' },
  chess: { title: 'Шахматы', place: 'Библиотека' },
  ballet: { title: 'Танцы', place: 'Дом творчества' },
  judo: { title: 'Дзюдо', place: 'Спортшкола' },
  theme: { title: 'День без формы', place: 'Школа № 57' },
  outing: { title: 'Поездка на ферму', place: 'Коновалово', note: 'Тёплые варежки и термос.' },
  party: { title: 'Праздник у Веры', place: 'Батутный центр' },
  dentist: { title: 'Стоматолог', place: 'Поликлиника № 4' },
  guests: { title: 'Бабушка в гостях' },
  holiday: { title: 'Каникулы' },
  birthday: { title: 'День рождения дедушки' },
  sportsDay: { title: 'День спорта', place: 'Школьный стадион' },
};

/** A Wednesday about five months ahead. A demo letter moves it. */
export function sportsDayOf(today: Day): Day {
  return addDays(mondayOf(today), 24 * 7 + 2);
}

function demoEvents({ language, today, person }: Demo): EventFields[] {
  const words = language === 'ru' ? RUSSIAN : ENGLISH;
  const day = (sinceMonday: number): Day => addDays(mondayOf(today), sinceMonday);
  const younger = { childIds: [person('child').id] };
  const elder = { childIds: [person('sibling').id] };
  const both = { childIds: [person('child').id, person('sibling').id] };
  const everyone = { wholeFamily: true };
  const byNanny = { takerId: person('nanny').id };
  const byDriver = { takerId: person('driver').id };
  const yearly = { rrule: toRrule({ every: 'year', weekdays: [], until: null }) };

  const at = (startTime: string, endTime: string): Partial<EventFields> => ({ startTime, endTime });
  const weekly = (...weekdays: Weekday[]): Pick<EventFields, 'date' | 'rrule'> => ({
    date: day(-21),
    rrule: toRrule({ every: 'week', weekdays, until: addMonths(day(6), 6) }),
  });

  return [
    { ...words.swimming, ...younger, ...weekly('TU', 'TH'), ...at('17:00', '18:00'), ...byDriver },
    { ...words.piano, ...elder, ...weekly('TH'), ...at('15:30', '16:15'), ...byNanny },
    { ...words.choir, ...elder, ...weekly('MO'), ...at('08:00', '08:45'), ...byDriver },
    { ...words.chess, ...elder, ...weekly('WE'), ...at('12:30', '13:15') },
    { ...words.ballet, ...younger, ...weekly('WE'), ...at('16:00', '17:00'), ...byNanny },
    { ...words.judo, ...elder, ...weekly('SA'), ...at('13:00', '14:30'), ...byDriver },
    { ...words.theme, ...everyone, date: today },
    { ...words.outing, ...younger, date: day(4), ...at('09:00', '14:30') },
    { ...words.party, ...younger, date: day(5), ...at('14:00', '16:30'), ...byDriver },
    { ...words.guests, ...everyone, date: day(4), endDate: day(6) },
    { ...words.dentist, ...both, date: day(7), ...at('15:45', '16:45'), ...byNanny },
    { ...words.birthday, ...everyone, date: day(13), ...yearly },
    { ...words.holiday, ...both, date: day(42), endDate: day(46) },
    { ...words.sportsDay, ...everyone, date: sportsDayOf(today), startTime: '13:15' },
  ].map(eventWith);
}

export async function seedCalendar(demo: Demo): Promise<void> {
  for (const event of demoEvents(demo)) {
    await demo.person('parent').call('PUT', `/events/${randomUUID()}`, event);
  }
}
