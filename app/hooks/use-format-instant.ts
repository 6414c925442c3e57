import type { DayStyle } from '@pencilled/core/day-words';
import { wallClockAt } from '@pencilled/core/days';

import { useFormatDay } from './use-days';
import { useSnapshot } from './use-snapshot';

/** Names the day on which an instant falls in the household's zone. */
export function useFormatInstant(): (instant: string, style: DayStyle) => string {
  const timeZone = useSnapshot(({ household }) => household.timeZone);
  const formatDay = useFormatDay();
  return (instant, style) => formatDay(wallClockAt(new Date(instant), timeZone).day, style);
}
