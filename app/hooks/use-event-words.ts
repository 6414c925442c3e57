import { addDays, type Day, type Weekday } from '@pencilled/core/days';
import type { EventFields } from '@pencilled/core/events';
import { extraDaysOf, nextStartDay } from '@pencilled/core/occurrences';
import { repeatOf } from '@pencilled/core/series';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/utils/names';

import { useFormatDay } from './use-days';

type Series = Pick<EventFields, 'date' | 'rrule'>;

interface EventWords {
  /** "09:00–15:15", "09:00" or "all day". */
  hours(event: Pick<EventFields, 'startTime' | 'endTime'>): string;
  /** "Fri 14 May 2027 · 09:00–15:15". For a series, that is its first occurrence. */
  when(event: EventFields): string;
  /** "Every Tuesday and Thursday". */
  rhythm(event: Series): string;
  /** "until 23 Mar 2027", or nothing for an endless series. */
  end(event: Series): string;
  /** The rhythm with its end, or nothing for a single event. */
  repeat(event: Series): string;
}

export function useEventWords(): EventWords {
  const { t } = useTranslation();
  const formatDay = useFormatDay();

  const hours: EventWords['hours'] = ({ startTime, endTime }) => {
    if (!startTime) return t('calendar.allDay');
    return endTime ? `${startTime}–${endTime}` : startTime;
  };

  function dayAndTime(day: Day, time: string | null): string {
    return time ? `${formatDay(day, 'full')}, ${time}` : formatDay(day, 'full');
  }

  const when: EventWords['when'] = (event) => {
    const date = nextStartDay(event, event.date) ?? event.date;
    const lastDate = addDays(date, extraDaysOf(event));
    if (lastDate === date) return joinDetails(formatDay(date, 'full'), hours(event));
    return `${dayAndTime(date, event.startTime)} – ${dayAndTime(lastDate, event.endTime)}`;
  };

  function listWeekdays(weekdays: readonly Weekday[]): string {
    const names = weekdays.map((weekday) => t(`calendar.onWeekday.${weekday}`));
    if (names.length < 2) return names.join();
    return t('calendar.repeats.and', { others: names.slice(0, -1).join(', '), last: names.at(-1) });
  }

  const rhythm: EventWords['rhythm'] = ({ date, rrule }) => {
    if (!rrule) return '';
    const { every, weekdays } = repeatOf(rrule);
    return t(`calendar.repeats.${every}`, {
      weekdays: listWeekdays(weekdays),
      day: formatDay(date, 'dayAndMonth'),
    });
  };

  const end: EventWords['end'] = ({ rrule }) => {
    const until = rrule && repeatOf(rrule).until;
    return until ? t('calendar.repeats.until', { day: formatDay(until, 'date') }) : '';
  };

  return { hours, when, rhythm, end, repeat: (event) => joinDetails(rhythm(event), end(event)) };
}
