import { type Day, daysBetween } from '@pencilled/core/days';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import type { WashTone } from '@/constants/theme';

interface TimeLeft {
  readonly unit: 'expired' | 'lastDay' | 'days' | 'months' | 'years';
  readonly count: number;
  readonly tone: WashTone;
}

const URGENT_DAYS = 30;
const SOON_DAYS = 180;

/** Rounded down, so that a badge never promises more time than there is. */
export function timeLeft(expiresOn: Day, today: Day): TimeLeft {
  const days = daysBetween(today, expiresOn);
  if (days <= 0) return { unit: days < 0 ? 'expired' : 'lastDay', count: 0, tone: 'danger' };
  if (days <= SOON_DAYS) {
    return { unit: 'days', count: days, tone: days <= URGENT_DAYS ? 'danger' : 'warning' };
  }
  const months = differenceInMonths(parseISO(`${expiresOn}T12:00`), parseISO(`${today}T12:00`));
  if (months < 12) return { unit: 'months', count: months, tone: 'good' };
  return { unit: 'years', count: Math.floor(months / 12), tone: 'good' };
}

/** An expired document still counts for a month. After that it is kept on purpose. */
export function isExpiringSoon(expiresOn: Day, today: Day, daysAhead = SOON_DAYS): boolean {
  const days = daysBetween(today, expiresOn);
  return days >= -URGENT_DAYS && days <= daysAhead;
}
