import { formatDay } from '@pencilled/core/day-words';
import { addDays, type Day, mondayOf } from '@pencilled/core/days';
import type { Language } from '@pencilled/core/fields';

import { sportsDayOf } from './calendar';

interface LetterTexts {
  readonly newsletter: string;
  readonly timetable: string;
  readonly note: string;
  readonly poster: string;
  readonly booking: string;
}

/** The demo's letters, with their dates moved to suit the day on which it is seeded. */
export function letterTexts(language: Language, today: Day): LetterTexts {
  const inWeek = (week: number, weekday: number): Day =>
    addDays(mondayOf(today), week * 7 + weekday);
  const spell = (day: Day): string => formatDay(day, 'dayAndMonth', language);
  const yesterday = addDays(today, -1);
  const written = `${spell(yesterday)} ${yesterday.slice(0, 4)}`;
  const trip = spell(inWeek(18, 4));
  const payment = spell(inWeek(17, 4));
  const sports = spell(addDays(sportsDayOf(today), 8));
  const picnic = spell(inWeek(19, 4));
  const firstLesson = spell(inWeek(1, 4));
  const lastLesson = spell(inWeek(10, 4));
  const fair = spell(inWeek(6, 5));
  const outward = spell(inWeek(8, 5));
  const homeward = spell(inWeek(8, 6));

  const en = {
    newsletter: `Spring newsletter
${written}

Dear Parents and Carers,

Welcome back. We are rounding off our history topic. Year 3 are going on a museum trip to Harwick Castle on Friday ${trip}, 9.00am to 3.15pm. Please pay for the trip by Friday ${payment}.

The field is being reseeded. Sports Day will now be held on Thursday ${sports} at 1.15pm.

Reception’s teddy bear picnic is on ${picnic}.

With best wishes,
Mrs Okafor, Headteacher`,
    timetable: `Football timetable

Football for Year 6 is every Friday 16:00–17:00 from ${firstLesson} until ${lastLesson}. Please bring boots and shin pads.`,
    note: `Lost property

The lost property box is full again. Please put a name in every coat and jumper.`,
    poster: `Book fair
Saturday ${fair}, 11:00–14:00
School library
Everyone is welcome`,
    booking: `Your booking is confirmed: train to York

Outward: Saturday ${outward}
09:03 London → 10:55 York

Return: Sunday ${homeward}
17:02 York → 18:58 London`,
  };

  const ru = {
    newsletter: `Школьные новости
${written}

Уважаемые родители!

Поздравляем с началом четверти. В пятницу, ${trip}, с 9:00 до 15:15 у 2А класса экскурсия в Исторический музей. Просим оплатить экскурсию до ${payment}.

На стадионе меняют покрытие. День спорта переносится на четверг, ${sports}, в 13:15.

Праздник букваря у первых классов пройдёт ${picnic}.

С уважением,
Ирина Павловна, завуч`,
    timetable: `Расписание футбола

Футбол для 5Б — по пятницам с 16:00 до 17:00, с ${firstLesson} по ${lastLesson}. Нужны бутсы и щитки.`,
    note: `Потерянные вещи

В гардеробе скопилось много забытых вещей. Пожалуйста, подпишите куртки и сменную обувь.`,
    poster: `Книжная ярмарка
Суббота, ${fair}, 11:00–14:00
Школьная библиотека
Приходите всей семьёй`,
    booking: `Электронный билет: поезд Москва — Ярославль

Туда: ${outward}
07:35 Москва → 10:55 Ярославль

Обратно: ${homeward}
18:15 Ярославль → 21:37 Москва`,
  };

  return { en, ru }[language];
}
