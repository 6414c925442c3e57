import { formatDay } from '@pencilled/core/day-words';
import { addDays, type Day, eachDay } from '@pencilled/core/days';
import type { Language } from '@pencilled/core/fields';

interface Room {
  readonly today: Day;
  readonly language: Language;
  readonly maxCharacters: number;
}

export function daysOfWeek(monday: Day): Day[] {
  return eachDay(monday, addDays(monday, 6));
}

/** "4–10 January", in the fullest form that fits. A week of another year names its year. */
export function weekTitle(monday: Day, { today, language, maxCharacters }: Room): string {
  const sunday = addDays(monday, 6);
  const isOneMonth = monday.slice(0, 7) === sunday.slice(0, 7);
  const isThisYear = [monday, sunday].some((day) => day.startsWith(today.slice(0, 4)));

  function range(style: 'dayAndMonth' | 'dayAndShortMonth' | 'figures'): string {
    const end = formatDay(sunday, style, language);
    if (isOneMonth) return `${formatDay(monday, 'number', language)}–${end}`;
    return [formatDay(monday, style, language), end].join(style === 'figures' ? '–' : ' – ');
  }

  const forms = [range('dayAndMonth'), range('dayAndShortMonth')];
  const withYear = isThisYear ? [] : forms.map((form) => `${form} ${sunday.slice(0, 4)}`);
  return [...withYear, ...forms].find((form) => form.length <= maxCharacters) ?? range('figures');
}
