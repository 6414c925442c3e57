import { addDays, type Day, daysBetween } from '@pencilled/core/days';
import type { Doubt, Flag } from '@pencilled/core/remarks';

import { nextOccurrence, partsOf } from '../dates/calendar-days';
import { type FoundDate, isCounted } from '../dates/found-date';
import { passedSinceWriting, passedWithin } from '../dates/resolve-day';
import type { Letter } from '../letter';
import { type Evidence, isSameDayOfYear } from './evidence';

/** A day that passed longer ago than this is taken to be next year's without remark. */
export const DAYS_JUST_PAST = 90;

interface CheckedDays {
  readonly date: Day;
  readonly endDate: Day | null;
  readonly flags: Flag[];
}

/** A model may count "tomorrow" from today. Any further off, it read some other words. */
function isMiscounted(claimed: Day, found: FoundDate, today: Day): boolean {
  const delay = daysBetween(found.writtenOn ?? today, today);
  return found.basis === 'relative' && Math.abs(daysBetween(found.date, claimed)) <= delay + 1;
}

/** The date finder's day, where it reads the same words as the model did. */
function confirmedDay({ finding, found }: Evidence, today: Day): Day | undefined {
  if (!found) return undefined;
  if (isSameDayOfYear(finding.date, found.date)) return found.date;
  if (isMiscounted(finding.date, found, today)) return found.date;
  return found.endDate && isSameDayOfYear(finding.date, found.endDate) ? found.endDate : undefined;
}

function doubtsAbout(found: FoundDate, letter: Letter): Flag[] {
  const daysBack = found.role === 'past' ? Infinity : DAYS_JUST_PAST;
  const passedDate =
    passedWithin(daysBack, found, letter.today) ?? passedSinceWriting(found, letter.today);
  if (passedDate) return [{ kind: 'rolledToNextYear', passedDate }];

  const flags: Flag[] = [];
  if (found.wrongWeekday) flags.push({ kind: 'wrongWeekday', writtenWeekday: found.wrongWeekday });
  if (isCounted(found) && !found.repeat && !found.writtenOn && !letter.writtenOn) {
    flags.push({ kind: 'assumedWrittenOn', date: letter.today });
  }
  return flags;
}

/** Keeps a card that rests on a guess out of "Approve all". One flag is enough for that. */
export function withDoubt(flags: Flag[], date: Day, doubt: Doubt): Flag[] {
  return flags.length > 0 ? flags : [{ kind: 'dateDisagrees', foundDate: date, doubt }];
}

/** Under "Ski trip 2028", the model may be right that "13 February" is not the next one. */
function mayBeInLaterYear({ finding: { date }, found }: Evidence, letter: Letter): boolean {
  if (found?.basis !== 'dayAndMonth' || !isSameDayOfYear(date, found.date)) return false;
  return date > found.date && letter.text.includes(String(partsOf(date).year));
}

/** Code, not the model, settles the year and counts "tomorrow". Any other difference is flagged. */
export function checkDays(evidence: Evidence, letter: Letter): CheckedDays {
  const { finding, found } = evidence;
  const confirmed = confirmedDay(evidence, letter.today);
  const date = confirmed ?? nextOccurrence(partsOf(finding.date), letter.today) ?? finding.date;

  const extraDays = finding.endDate ? daysBetween(finding.date, finding.endDate) : 0;
  const lastDay = isSameDayOfYear(date, finding.date)
    ? nextOccurrence(partsOf(finding.endDate ?? date), date)
    : addDays(date, extraDays);
  const endDate = lastDay && lastDay > date ? lastDay : null;

  const flags: Flag[] =
    found && confirmed
      ? doubtsAbout(found, letter)
      : [{ kind: 'dateDisagrees', foundDate: found?.date ?? null }];
  const endsElsewhere =
    found?.date === date && found.endDate !== endDate && finding.action !== 'trip';
  if (endsElsewhere) flags.push({ kind: 'dateDisagrees', foundDate: found.endDate ?? date });
  else if (mayBeInLaterYear(evidence, letter)) {
    flags.push({ kind: 'dateDisagrees', foundDate: finding.date });
  }
  if ((endDate ?? date) < letter.today) flags.push({ kind: 'inThePast' });
  return { date, endDate, flags };
}
