import { type DayStyle, formatDay } from '@pencilled/core/day-words';
import type { Day, WallClock } from '@pencilled/core/days';
import type { Language } from '@pencilled/core/fields';
import { useTranslation } from 'react-i18next';

import { useClock } from '@/stores/clock-store';

import { useSnapshot } from './use-snapshot';

/** The language of this phone's interface. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ru' ? 'ru' : 'en';
}

export function useFormatDay(): (day: Day, style: DayStyle) => string {
  const language = useLanguage();
  return (day, style) => formatDay(day, style, language);
}

/** The day and time in the household's zone, wherever the phone is. */
export function useWallClock(): WallClock {
  const timeZone = useSnapshot(({ household }) => household.timeZone);
  return useClock((clock) => clock.wallClockIn(timeZone));
}

/** Unlike the wall clock, this does not draw its component again each minute. */
export function useToday(): Day {
  const timeZone = useSnapshot(({ household }) => household.timeZone);
  return useClock((clock) => clock.wallClockIn(timeZone).day);
}
