import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';

import type { Day } from './days';
import type { Language } from './fields';

const LOCALES = { en: enGB, ru };

/** Russian shortens a weekday to two letters. */
const PATTERNS = {
  /** Fri 14 May 2027 */
  full: { en: 'EEE d MMM yyyy', ru: 'EEEEEE, d MMMM yyyy' },
  /** Friday 14 May 2027 */
  long: { en: 'EEEE d MMMM yyyy', ru: 'EEEE, d MMMM yyyy' },
  /** Fri 14 May */
  short: { en: 'EEE d MMM', ru: 'EEEEEE, d MMM' },
  /** Friday 14 May */
  heading: { en: 'EEEE d MMMM', ru: 'EEEE, d MMMM' },
  /** 14 May 2027 */
  date: { en: 'd MMM yyyy', ru: 'd MMM yyyy' },
  dayAndMonth: { en: 'd MMMM', ru: 'd MMMM' },
  dayAndShortMonth: { en: 'd MMM', ru: 'd MMM' },
  figures: { en: 'd/MM', ru: 'd.MM' },
  monthAndYear: { en: 'LLLL yyyy', ru: 'LLLL yyyy' },
  weekday: { en: 'EEEE', ru: 'EEEE' },
  shortWeekday: { en: 'EEE', ru: 'EEEEEE' },
  number: { en: 'd', ru: 'd' },
};
export type DayStyle = keyof typeof PATTERNS;

export function formatDay(day: Day, style: DayStyle, language: Language): string {
  return format(parseISO(day), PATTERNS[style][language], { locale: LOCALES[language] });
}

/** Russian writes weekdays and months in lower case, except at the start of a line. */
export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
