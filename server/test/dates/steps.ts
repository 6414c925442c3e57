import { findDates } from '../../src/reading/dates/find-dates';

/** A Thursday. */
const TODAY = '2027-01-07';

export function datesIn(text, settings = {}) {
  return findDates(text, { today: TODAY, isMonthFirst: false, ...settings });
}

/** Each date that still holds, as `2027-05-14`, `2027-05-14 09:00-15:15` or `2027-05-14..2027-05-16`. */
export function whensIn(text, settings = {}) {
  return datesIn(text, settings)
    .filter(({ role }) => role === 'event' || role === 'deadline')
    .map(({ date, endDate, startTime, endTime }) => {
      const days = [date, endDate].filter(Boolean).join('..');
      const times = [startTime, endTime].filter(Boolean).join('-');
      return `${days} ${times}`.trim();
    });
}
