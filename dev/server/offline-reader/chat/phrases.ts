import { formatDay } from '@pencilled/core/day-words';
import { addDays, type Day } from '@pencilled/core/days';
import { type ChatInput, type ChatReply, replyWith } from '@pencilled/server/chat/chat-model';

const MAX_LINES = 15;

const en = {
  today: 'today',
  tomorrow: 'tomorrow',
  allDay: 'all day',
  at: (time: string) => `at ${time}`,
  between: (start: string, end: string) => `from ${start} to ${end}`,
  atPlace: (place: string) => `at ${place}`,
  takenBy: (name: string) => `${name} takes them.`,
  noTaker: 'The calendar does not say who takes them.',
  andMore: 'There is more than fits here.',
  expires: 'expires on',
  passport: 'Passport',
  visa: 'Visa',
  insurance: 'Insurance',
  other: 'Document',
};

const ru: typeof en = {
  today: 'сегодня',
  tomorrow: 'завтра',
  allDay: 'весь день',
  at: (time) => `в ${time}`,
  between: (start, end) => `с ${start} до ${end}`,
  atPlace: (place) => place,
  takenBy: (name) => `Отвозит ${name}.`,
  noTaker: 'Кто отвозит, в календаре не указано.',
  andMore: 'Здесь поместилось не всё.',
  expires: 'действует до',
  passport: 'Паспорт',
  visa: 'Виза',
  insurance: 'Страховка',
  other: 'Документ',
};

export const PHRASES = { en, ru };

export interface Line {
  readonly ref: string;
  readonly text: string;
}

export function dayInWords(day: Day, { today, language }: ChatInput): string {
  if (day === today) return PHRASES[language].today;
  if (day === addDays(today, 1)) return PHRASES[language].tomorrow;
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'heading' : 'full', language);
}

/** One line a record, or undefined when there is none. */
export function answerWith(lines: readonly Line[], { language }: ChatInput): ChatReply | undefined {
  if (lines.length === 0) return undefined;
  const shown = lines.slice(0, MAX_LINES);
  const ending = lines.length > MAX_LINES ? [PHRASES[language].andMore] : [];
  const text = [...shown.map((line) => line.text), ...ending].join('\n');
  return replyWith({ kind: 'answer', text, refs: shown.map(({ ref }) => ref) });
}
