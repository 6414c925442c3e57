import { formatDay } from '@pencilled/core/day-words';
import type { Day } from '@pencilled/core/days';
import type { Expiry } from '@pencilled/core/documents';
import type { Language } from '@pencilled/core/fields';

const RUSSIAN_PLURALS = new Intl.PluralRules('ru');

function english(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function russian(count: number, one: string, few: string, many: string): string {
  const forms: Partial<Record<Intl.LDMLPluralRule, string>> = { one, few };
  return `${count} ${forms[RUSSIAN_PLURALS.select(count)] ?? many}`;
}

const DOCUMENTS = {
  passport: { en: 'passport', ru: 'паспорт' },
  visa: { en: 'visa', ru: 'виза' },
  insurance: { en: 'insurance', ru: 'страховка' },
  other: { en: 'document', ru: 'документ' },
};

const en = {
  today: 'today',
  tomorrow: 'tomorrow',
  more: (count: number) => `and ${count} more`,
  takenBy: (name: string) => `${name} takes`,
  brief: (count: number) => `Today: ${english(count, 'event')}`,
  review: (count: number) => `The week ahead: ${english(count, 'event')}`,
  clash: (day: Day, first: string, second: string) =>
    `Clash on ${formatDay(day, 'weekday', 'en')}: ${first} and ${second}`,
  waitingCards: (count: number) => `${english(count, 'card')} waiting for you`,
  expiry: (name: string, type: Expiry['type'], daysLeft: number) =>
    `${name}’s ${DOCUMENTS[type].en} expires ${daysLeft ? `in ${english(daysLeft, 'day')}` : 'today'}`,
  validUntil: (day: Day) => `Valid until ${formatDay(day, 'date', 'en')}`,
  reminder: 'Reminder',
  privateReminder: 'Private reminder',
  privateReminderHint: 'Unlock your private space to read it.',
  subscriptionEnds: (day: Day) => `The subscription ends on ${formatDay(day, 'dayAndMonth', 'en')}`,
  subscriptionHint: 'Briefs, the chat and the reading of letters will stop unless it is renewed.',
  newCards: (count: number) => `${english(count, 'new card')} to review`,
  sentBy: (name: string) => `From a letter that ${name} sent`,
  eventAdded: (when: string) => `New for ${when}`,
  eventChanged: (when: string) => `Changed for ${when}`,
  eventGone: (when: string) => `No longer on ${when}`,
  signIn: 'New sign-in',
  signInHint: 'Someone has signed in as you on another device.',
};

export type Wording = typeof en;

/** Names stay in the nominative, and no verb has a gender: neither can be guessed. */
const ru: Wording = {
  today: 'сегодня',
  tomorrow: 'завтра',
  more: (count) => `и ещё ${count}`,
  takenBy: (name) => `отвозит ${name}`,
  brief: (count) => `Сегодня ${russian(count, 'событие', 'события', 'событий')}`,
  review: (count) => `На следующей неделе ${russian(count, 'событие', 'события', 'событий')}`,
  clash: (day, first, second) =>
    `Накладка, ${formatDay(day, 'weekday', 'ru')}: «${first}» и «${second}»`,
  waitingCards: (count) =>
    `${russian(count, 'карточка ждёт', 'карточки ждут', 'карточек ждут')} решения`,
  expiry: (name, type, daysLeft) =>
    `${name}: ${DOCUMENTS[type].ru} истекает ${daysLeft ? `через ${russian(daysLeft, 'день', 'дня', 'дней')}` : 'сегодня'}`,
  validUntil: (day) => `Действует до ${formatDay(day, 'date', 'ru')}`,
  reminder: 'Напоминание',
  privateReminder: 'Личное напоминание',
  privateReminderHint: 'Текст — в разделе «Личное».',
  subscriptionEnds: (day) => `Подписка закончится ${formatDay(day, 'dayAndMonth', 'ru')}`,
  subscriptionHint: 'Без продления сводки, чат и разбор писем перестанут работать.',
  newCards: (count) => russian(count, 'новая карточка', 'новые карточки', 'новых карточек'),
  sentBy: (name) => `Письмо разобрано. Отправитель: ${name}`,
  eventAdded: (when) => `Новое на ${when}`,
  eventChanged: (when) => `Изменение на ${when}`,
  eventGone: (when) => `Не состоится ${when}`,
  signIn: 'Новый вход',
  signInHint: 'В этот профиль вошли с другого устройства.',
};

export const WORDING: Record<Language, Wording> = { en, ru };
