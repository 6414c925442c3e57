import { expect, test } from 'vitest';

import { datesIn, whensIn } from '../dates/steps';

test.each([
  ['Friday', '2027-01-08'],
  ['tomorrow', '2027-01-08'],
])('a message that ends with "%s" does not run into the next one\'s stamp', (day, date) => {
  const chat = `07/01/2027, 08:02 - Kate: The quiz is ${day}\n07/01/2027, 08:09 - Raj: Thanks`;

  expect(whensIn(chat)).toEqual([date]);
});

test.each([
  ['Sorry, make that 7pm', '2027-05-14 19:00'],
  ['Sorry, it starts at 7pm', '2027-05-14 19:00'],
  ['Oops, I meant 15 May', '2027-05-15 18:00'],
])('"%s" corrects its writer\'s own date, not a reply\'s', (correction, when) => {
  const chat = [
    '[05/01/2027, 18:02] Kate: Quiz on 14 May at 6pm',
    '[05/01/2027, 18:05] Raj: We fly out on 20 May',
    `[05/01/2027, 18:09] Kate: ${correction}`,
  ].join('\n');

  expect(whensIn(chat).sort()).toEqual([when, '2027-05-20']);
});

test("a newsletter's number starts no span", () => {
  const text = 'Flyer No. 22 – 5 January 2027\n\nThe quiz is on 14 May.';

  expect(whensIn(text)).toEqual(['2027-05-14']);
});

test("a day after a list's number is no time", () => {
  expect(whensIn('1) 12.03 — медосмотр')).toEqual(['2027-03-12']);
});

test('"11 till 1" is a time with its end', () => {
  expect(whensIn('Party on 14 May, 11 till 1')).toEqual(['2027-05-14 11:00-13:00']);
});

test.each([
  ['Drop off is 6pm on 2 July and pick up is 10am on 3 July.', '18:00-10:00'],
  ['Заезд 02.07.2027 с 9:00 до 12:00\nВыезд 03.07.2027 до 14:00', '09:00-14:00'],
])('%j is one stay', (text, times) => {
  expect(whensIn(text)).toEqual([`2027-07-02..2027-07-03 ${times}`]);
});

test.each(['bumped to', 'delayed until'])(
  'a concert that is %s a day has only that day',
  (verb) => {
    expect(whensIn(`The concert on 11 March has been ${verb} 16 March.`)).toEqual(['2027-03-16']);
  },
);

test.each(['Маша болела 8 декабря.', 'Лев отсутствовал 14 и 15 декабря.'])(
  '"%s" is past',
  (text) => {
    expect(whensIn(text)).toEqual([]);
  },
);

test.each(['Тренировки пн, ср в 17:00.', 'Rehearsals Monday and Wednesday at 5pm.'])(
  '"%s" comes round every week',
  (text) => {
    expect(datesIn(text)).toMatchObject([{ repeat: { weekdays: ['MO', 'WE'] } }]);
  },
);

test.each(['Остаток на 06.01.2027 составляет 300 руб.', 'Your balance as at 6 January is £4.'])(
  'the day of the balance in "%s" is no event',
  (text) => {
    expect(whensIn(text)).toEqual([]);
  },
);

test.each([
  ['Субботняя игра отменяется.', ['2027-01-09']],
  ['Пятничного занятия не будет.', ['2027-01-08']],
  ['Субботняя игра 23 января отменяется.', ['2027-01-23']],
  ['Субботние занятия отменяются.', []],
  ['Воскресная школа теперь в другом здании.', []],
  ['Желаем приятного субботнего вечера!', []],
])('with a weekday as an adjective, "%s" names %j', (text, days) => {
  expect(whensIn(text)).toEqual(days);
});

test.each(['GMT', 'PST', 'CEST', 'GMT+3', '+0300'])(
  'a forwarded mail\'s date in the zone %s dates its "tomorrow"',
  (zone) => {
    const mail = `From: Kate\nDate: 6 January 2027 at 15:31:07 ${zone}\n\nThe quiz is tomorrow.`;

    expect(whensIn(mail)).toEqual(['2027-01-07']);
  },
);

test.each(['We received your form on 7 January.', 'Во вторник кто-то оставил в классе шапку.'])(
  'the report "%s" announces nothing',
  (text) => {
    expect(whensIn(text)).toEqual([]);
  },
);
