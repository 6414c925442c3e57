const en = {
  noAnswer: 'Your family’s data has no answer to that.',
  greeting:
    'I’m here to help. Ask me about the calendar or a contact, or say “Remind me to call the school tomorrow at 9”.',
  unclear:
    'I could not make a card from that. Say what and when in one message, such as “Add football, Saturday at 10”.',
  remindersOnly:
    'In this chat I can only pencil in reminders, such as “Remind me to pack my bag tomorrow at 8”.',
  pencilledIn: 'I have pencilled that in for a parent to decide.',
  beyondRole: 'This answer drew on records that your role no longer reads.',
  nothingOn: (days: string) => `Nothing is in the calendar for ${days}.`,
  nothingLikeThat: (days: string) => `The calendar has nothing like that for ${days}.`,
};

/** Children and adults read the same words, so these say neither «ты» nor «вы». */
const ru: typeof en = {
  noAnswer: 'В данных семьи нет ответа на этот вопрос.',
  greeting:
    'Я на связи. Могу подсказать, что в календаре, найти телефон или предложить напоминание, например: «Напомни позвонить в школу завтра в 9».',
  unclear:
    'Карточка не получилась. Нужно написать одним сообщением, что и когда, например: «Добавь футбол в субботу в 10».',
  remindersOnly:
    'В этом чате я предлагаю только напоминания, например: «Напомни собрать рюкзак завтра в 8».',
  pencilledIn: 'Записано карандашом, решение за родителями.',
  beyondRole: 'В этом ответе были записи, недоступные в новой роли.',
  nothingOn: (days) => `В календаре ничего нет: ${days}.`,
  nothingLikeThat: (days) => `В календаре нет ничего такого: ${days}.`,
};

/** What the assistant says in the server's own words, in the household's language. */
export const REPLIES = { en, ru };
