import { randomUUID } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import { addEvent } from '../calendar/steps';
import { controls, createFamily } from '../support/server';
import { addSharedReminder, familyChat } from './steps';

const WORDS = {
  en: {
    swimming: { title: 'Swimming', place: 'Riverside pool' },
    piano: { title: 'Piano lesson' },
    school: { name: 'Alderbrook', relation: 'School office', phone: '020 7946 0321' },
    teacher: { name: 'Mrs Hughes', relation: 'Piano teacher', phone: '07700 900752' },
    note: 'Allergic to peanuts',
  },
  ru: {
    swimming: { title: 'Плавание', place: 'Волна' },
    piano: { title: 'Фортепиано' },
    school: { name: 'Школа', relation: '', phone: '555-01-08' },
    teacher: { name: 'Ирина Павловна', relation: 'Педиатр', phone: '555-01-17' },
    note: 'Аллергия на арахис',
  },
};
const families = {};

/** The younger child swims on Tuesdays and Thursdays. The elder has piano tomorrow. */
beforeAll(async () => {
  for (const [cast, words] of Object.entries(WORDS)) {
    families[cast] = await createFamily({ cast });
    const { parent, child, sibling, nanny } = families[cast];
    const weekly = { rrule: 'FREQ=WEEKLY;BYDAY=TU,TH', startTime: '17:00', endTime: '18:00' };
    const tomorrow = { date: '2027-01-08', startTime: '15:30', takerId: nanny.id };
    await addEvent(parent, {
      ...words.swimming,
      ...weekly,
      date: '2027-01-05',
      childIds: [child.id],
    });
    await addEvent(parent, { ...words.piano, ...tomorrow, childIds: [sibling.id] });
    await parent.put(`/contacts/${randomUUID()}`, words.school);
    await parent.put(`/contacts/${randomUUID()}`, words.teacher);
    await parent.put(`/notes/${randomUUID()}`, {
      text: words.note,
      childId: child.id,
      remembered: true,
    });
    await addSharedReminder(parent);
  }
});

function ask(cast, text, part = 'parent') {
  return familyChat(controls, families[cast][part]).ask(text);
}

async function changesFor(text) {
  const { cards } = await ask(/[а-я]/.test(text) ? 'ru' : 'en', text);
  return cards.map((card) => card.change);
}

test.each([
  ['en', 'When is Masha’s swimming?', 'Today at 17:00, at Riverside pool.'],
  ['en', 'whens mashas swim', 'Today at 17:00, at Riverside pool.'],
  ['en', 'WHERE IS THE SWIMMING LESSON', 'Today at 17:00, at Riverside pool.'],
  ['en', 'Когда у Маши бассейн?', 'Today at 17:00, at Riverside pool.'],
  ['en', 'what time does swimming finish', 'Today from 17:00 to 18:00, at Riverside pool.'],
  ['en', 'Who takes Leo to piano?', 'Tomorrow at 15:30. Anna takes them.'],
  ['en', 'whats on tmrw', 'Tomorrow:\n15:30 Piano lesson (Leo)'],
  ['en', 'Anything for Masha on 2/3?', 'Tuesday 2 March:\n17:00 Swimming'],
  ['en', 'Is there swimming tomorrow?', 'The calendar has nothing like that for Fri 8 Jan 2027.'],
  [
    'en',
    'any plans this weekend',
    'Nothing is in the calendar for Sat 9 Jan 2027 – Sun 10 Jan 2027.',
  ],
  ['en', 'What’s the school’s number?', 'Alderbrook (School office): 020 7946 0321'],
  ['en', 'Who is the piano teacher?', 'Mrs Hughes (Piano teacher): 07700 900752'],
  ['en', 'does masha have any allergies', 'Masha: Allergic to peanuts'],
  ['en', 'what do the kids have on friday', 'Tomorrow:\n15:30 Piano lesson (Leo)'],
  ['en', 'when did Masha last swim?', 'Tuesday 5 January at 17:00, at Riverside pool.'],
  ['en', 'What class is Leo in?', 'Leo: Year 6'],
  ['en', 'any reminders today?', 'Take goggles: today at 16:15'],
  ['ru', 'когда у сони плавание', 'Сегодня в 17:00, Волна.'],
  ['ru', 'When is swimming?', 'Сегодня в 17:00, Волна.'],
  ['ru', 'Что у Артема завтра?', 'Завтра:\n15:30 Фортепиано'],
  ['ru', 'какие планы на воскресенье', 'В календаре ничего нет: вс, 10 января 2027.'],
  ['ru', 'Напомни, во сколько фортепиано?', 'Завтра в 15:30.'],
  ['ru', 'подскажи телефон врача', 'Ирина Павловна (Педиатр): 555-01-17'],
  ['ru', 'номер школы', 'Школа: 555-01-08'],
  ['ru', 'На что у Сони аллергия?', 'Соня: Аллергия на арахис'],
])('the %s family’s %j is answered', async (cast, question, answer) => {
  expect((await ask(cast, question)).answer.text).toBe(answer);
});

test.each([
  'Who is Leo’s dentist?',
  'When is Leo’s swimming?',
  'Is Leo allergic to anything?',
  'How much does swimming cost?',
  'What is the weather tomorrow?',
  'What is the capital of France?',
  'What is the number of the pool?',
])('%j has no answer', async (question) => {
  expect((await ask('en', question)).answer.text).toBe('Your family’s data has no answer to that.');
});

test('"I" is the child who asks', async () => {
  const { answer } = await ask('en', 'what do i have this week', 'sibling');

  expect(answer.text).toBe('Tomorrow:\n15:30 Piano lesson');
});

test('a follow-up is about the message before it', async () => {
  await ask('en', 'When is piano?');

  const { answer } = await ask('en', 'and who takes him?');

  expect(answer.text).toBe('Tomorrow at 15:30. Anna takes them.');
});

test.each([
  ['Remind me to call the school tomorrow at 9', 'Call the school', '2027-01-08', '09:00'],
  ['can you remind me tomorrow evening to buy milk pls', 'Buy milk', '2027-01-08', '19:00'],
  ['remind me in 20 mins to check the oven', 'Check the oven', '2027-01-07', '09:20'],
  ['Remember to pay for lunches by Monday.', 'Pay for lunches', '2027-01-11', '09:00'],
  ['set a reminder: bins at 8pm', 'Bins', '2027-01-07', '20:00'],
  ['Напомни мне, пожалуйста, завтра в 6 вечера купить хлеб', 'Купить хлеб', '2027-01-08', '18:00'],
  ['напомни через полчаса выключить духовку', 'Выключить духовку', '2027-01-07', '12:30'],
])('%j proposes a reminder', async (message, text, date, time) => {
  expect(await changesFor(message)).toEqual([
    { kind: 'addReminder', reminder: { text, date, time } },
  ]);
});

test.each([
  [
    'Add football for Leo, Saturday at 10',
    { title: 'Football', date: '2027-01-09', startTime: '10:00' },
  ],
  [
    'please put Masha’s dentist in the calendar on 14 may 10-11am',
    { title: 'Dentist', endTime: '11:00' },
  ],
  ['add a party at Jump Arena on sunday', { title: 'Party', place: 'Jump Arena' }],
  [
    'add tennis every monday 5pm until 29 march',
    { title: 'Tennis', rrule: 'FREQ=WEEKLY;BYDAY=MO;UNTIL=20270329' },
  ],
  ['Trip on 14 May, 9:00, museum', { date: '2027-05-14', startTime: '09:00' }],
  [
    'Добавь футбол Артёму в субботу в 10',
    { title: 'Футбол', date: '2027-01-09', startTime: '10:00' },
  ],
])('%j proposes an event', async (message, event) => {
  expect(await changesFor(message)).toMatchObject([{ kind: 'addEvent', event }]);
});

test.each([
  ['move swimming to friday at 6', '2027-01-07', '2027-01-08', '18:00'],
  ['Move Tuesday’s swimming to 6pm', '2027-01-12', '2027-01-12', '18:00'],
  ['move swimming from tuesday to wednesday', '2027-01-12', '2027-01-13', '17:00'],
  ['перенеси плавание со вторника на среду', '2027-01-12', '2027-01-13', '17:00'],
])('%j proposes a move', async (message, oldDate, date, startTime) => {
  expect(await changesFor(message)).toMatchObject([
    { kind: 'moveEvent', before: { date: oldDate }, event: { date, startTime } },
  ]);
});

test.each([
  ['cancel piano', ['2027-01-08']],
  ['Cancel swimming on Tuesday', ['2027-01-12']],
  ['cancel swimming next week', ['2027-01-12', '2027-01-14']],
  ['отмени плавание 14 января', ['2027-01-14']],
])('%j proposes a cancellation', async (message, dates) => {
  expect(await changesFor(message)).toMatchObject([{ kind: 'cancelEvent', dates }]);
});

test.each(['We fly to Lisbon 2-9 April', 'Летим в Стамбул со 2 по 9 апреля'])(
  '%j proposes a trip',
  async (message) => {
    const trip = expect.objectContaining({ startDate: '2027-04-02', endDate: '2027-04-09' });

    expect(await changesFor(message)).toContainEqual({ kind: 'addTrip', trip });
  },
);

test('an event with no day is asked for again', async () => {
  expect((await ask('en', 'Add football')).answer.text).toMatch(/^I could not make a card/);
});
