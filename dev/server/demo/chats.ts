import { randomUUID } from 'node:crypto';

import { addDays } from '@pencilled/core/days';

import type { DemoPart } from '../../demo-logins';
import type { Demo } from './demo';

const ENGLISH = {
  askSaturday: 'What does Leo have on Saturday?',
  askSwimming: 'When is Masha’s swimming?',
  askUnknown: 'What is Leo’s shoe size?',
  addFootball: 'Add football for Leo, Saturday at 10',
  askOwnDay: 'What do I have tomorrow?',
  askReminder: 'Remind me to wrap Isla’s present tomorrow at 6 pm',
  signSlip: 'Sign the forest school slip',
  buyPresent: 'Buy a present for Isla',
  goggles: 'Take goggles to the pool',
  library: 'Return the library book',
  greetingCard: 'Make a card for Granny',
  cake: 'Order a cake for Grandad’s birthday',
};

const RUSSIAN: typeof ENGLISH = {
  askSaturday: 'Что у Артёма в субботу?',
  askSwimming: 'Когда у Сони плавание?',
  askUnknown: 'Какой у Артёма размер обуви?',
  addFootball: 'Добавь футбол Артёму в субботу в 10',
  askOwnDay: 'Что у меня завтра?',
  askReminder: 'Напомни упаковать подарок Вере завтра в 6 вечера',
  signSlip: 'Подписать согласие на поездку',
  buyPresent: 'Купить подарок Вере',
  goggles: 'Взять очки для бассейна',
  library: 'Сдать книгу в библиотеку',
  greetingCard: 'Открытка для бабушки',
  cake: 'Заказать торт ко дню рождения дедушки',
};

/** The start of a path: the family's chat and reminders, or a member's own. */
type Space = '' | '/private';

export async function seedChats(demo: Demo): Promise<void> {
  const words = demo.language === 'ru' ? RUSSIAN : ENGLISH;
  const inDays = (count: number): string => addDays(demo.today, count);

  const reminders: [DemoPart, Space, object][] = [
    ['parent', '', { text: words.signSlip, date: inDays(0), time: '19:00' }],
    ['parent', '', { text: words.buyPresent, date: inDays(1), time: '12:00' }],
    ['parent', '/private', { text: words.cake, date: inDays(4), time: '10:00' }],
    ['child', '/private', { text: words.library, date: inDays(0), time: '08:00', done: true }],
    ['child', '/private', { text: words.goggles, date: inDays(0), time: '16:15' }],
    ['child', '/private', { text: words.greetingCard, date: inDays(2), time: '11:00' }],
  ];
  for (const [part, space, reminder] of reminders) {
    const path = `${space}/reminders/${randomUUID()}`;
    await demo.person(part).call('PUT', path, { done: false, ...reminder });
  }

  async function say(part: DemoPart, space: Space, text: string): Promise<void> {
    await demo.person(part).call('PUT', `${space}/messages/${randomUUID()}`, { text });
    await demo.runQueuedJobs();
  }

  demo.turnClockBack(24);
  await say('nanny', '', words.askSaturday);
  demo.turnClockBack(0);
  await say('parent', '', words.askSwimming);
  await say('parent', '', words.askUnknown);
  await say('parent', '', words.addFootball);
  await say('child', '/private', words.askOwnDay);
  await say('child', '/private', words.askReminder);
}
