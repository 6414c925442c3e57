import { anyOf, fold, pattern } from '@pencilled/server/reading/text/patterns';

import { RUSSIAN_EVENTS } from './vocabulary';

interface Task {
  readonly words: RegExp;
  readonly title: string;
  /** Comes before the name of the event that it is for. */
  readonly lead?: string;
}

/** What a deadline may ask for. The first that fits is taken. */
const TASKS: readonly Task[] = [
  { words: anyOf`deposit`, title: 'Pay the deposit' },
  { words: anyOf`balance, remaining, remainder`, title: 'Pay the balance' },
  {
    words: pattern`[£$€]|${anyOf`pay…, paid, fees?, money, contributions?`}`,
    title: 'Payment due',
    lead: 'Pay for the',
  },
  { words: anyOf`consent, permission`, title: 'Return the consent form' },
  { words: anyOf`forms?, slips?`, title: 'Return the form' },
  { words: anyOf`order…`, title: 'Place the order' },
  {
    words: anyOf`sign[ -]up, regist…, book, booking, enrol…, apply, applications?, entries`,
    title: 'Sign up',
    lead: 'Sign up for the',
  },
  {
    words: anyOf`reply, rsvp, respond, confirm, let \S+ know`,
    title: 'Reply',
    lead: 'Reply about the',
  },
  { words: anyOf`предоплат…`, title: 'Внести предоплату' },
  { words: anyOf`(?:о|за)плат…, деньги, руб…, взнос…`, title: 'Внести оплату', lead: 'Оплатить' },
  { words: anyOf`согласи[ея]`, title: 'Сдать согласие' },
  { words: anyOf`заявлени[ея]`, title: 'Подать заявление' },
  { words: anyOf`документ…, копи[юи]`, title: 'Сдать документы' },
  { words: anyOf`справк…`, title: 'Принести справку' },
  { words: anyOf`учебник…`, title: 'Сдать учебники' },
  {
    words: anyOf`запис…, запиш…, заявк…, (?:за)?регистр…`,
    title: 'Записаться',
    lead: 'Записаться на',
  },
  { words: anyOf`ответ…, подтверд…, сообщи…, напиши…`, title: 'Дать ответ', lead: 'Ответить про' },
];

/** «Экскурсия в музей» gives «экскурсию», and "Museum trip" gives "trip". */
function objectOf(eventName: string, lead: string): string | undefined {
  const name = eventName.toLowerCase();
  if (/[a-z]/.test(lead)) return /\b(?:trip|party|club|camp)\b/.exec(name)?.[0] ?? name;
  const noun = RUSSIAN_EVENTS.find((each) => ` ${fold(name)} `.includes(` ${fold(each)} `));
  return noun
    ?.replace(/ая$/, 'ую')
    .replace(/(?<!н)ия$/, 'ию')
    .replace(/а$/, 'у');
}

/** A deadline's title says what to do: "Pay for the trip". */
export function taskIn(words: string, eventName: string | undefined): string | undefined {
  const task = TASKS.find((each) => each.words.test(fold(words)));
  const object = task?.lead && eventName && objectOf(eventName, task.lead);
  return object ? `${task.lead} ${object}` : task?.title;
}
