import type { Time } from '@pencilled/core/days';
import { minutesInHour } from 'date-fns/constants';

/** Minutes since midnight. */
export function minutesOf(time: Time): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

export function timeAt(minutes: number): Time {
  const parts = [Math.floor(minutes / minutesInHour), minutes % minutesInHour];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
