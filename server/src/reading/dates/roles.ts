import { addDays } from '@pencilled/core/days';

import { anyOf, pattern } from '../text/patterns';
import { spansIn, surroundingsOf, textOf } from '../text/spans';
import { type FoundDate, isCounted, type Page } from './found-date';
import { passedSinceWriting, passedWithin } from './resolve-day';
import { DEADLINE_BEFORE, FORMER_BEFORE, MOVED, PAST_TENSE, STILL_TO_COME } from './wording';

/** A letter may look back this far, in the past tense, at a day that it gives no year. */
const DAYS_OF_LOOKING_BACK = 200;
/** A day this shortly before the letter's own date is past, whatever the tense. */
const DAYS_BEFORE_WRITING = 45;
/** An undated letter may be this old, so what it announces can have passed. */
const DAYS_OF_DELAY = 14;

const LAST_YEAR = anyOf`last year, прошлом году`;
const SINCE_BEFORE = pattern`${anyOf`from, since, as of, со?`} $`;
const ISSUED_BEFORE = pattern`${anyOf`
  (?<!be )(?:issued|purchased|printed|dated|paid|booked on|made on),
  (?:booking|order|issue|invoice) date, (?:letter|e-?mail) of, date of (?:issue|booking), от,
  дата (?:заказа|покупки|оформления|выдачи|бронирования)`}:?\s(?:on )?$`;
const BALANCE_BEFORE = pattern`${anyOf`
  balance (?:as )?(?:at|on), (?:по состоянию|задолженность|долг|баланс|остаток) на`} $`;
const DEADLINE_AFTER = pattern`^[^.]{0,30}${anyOf`
  deadline, last day to, due(?! to), крайний срок, последний день (?:сдачи|оплаты|записи|приема)`}`;
const PLANNED_BEFORE = pattern`${anyOf`
  (?<!is |are |been )(?:planned|scheduled) for, (?:назначенн|запланированн)… на`} $`;
const TAKES_PLACE = anyOf`held, tak(?:es?|ing) place, пройд[еу]т, состо[ия]тся`;
const NEW_DAY_BEFORE = pattern`${anyOf`to, until, now, new date, на, теперь`}[^,;]{0,24}$`;

/** "I booked it for Friday" and «записали на пятницу в 10» look ahead in the past tense. */
function isAppointed(found: FoundDate, { folded, times }: Page): boolean {
  const { before } = surroundingsOf(folded, found);
  return / (?:for|by|на|до) $/.test(before) || spansIn(times, found.clause).length > 0;
}

/** Whether the day had gone by before the text was written, whatever its tense. */
function isBeforeWriting(found: FoundDate, page: Page): boolean {
  const { writtenOn, basis } = found;
  const lastDay = found.endDate ?? found.date;
  if (basis === 'dayAndMonth') {
    const passed = passedWithin(DAYS_BEFORE_WRITING, found, page.today);
    return Boolean(passed && writtenOn && passed < writtenOn);
  }
  const mayBeLate = basis === 'fullDate' && isAppointed(found, page);
  return lastDay < (writtenOn ?? addDays(page.today, mayBeLate ? -DAYS_OF_DELAY : 0));
}

/** A chat export may reach back for months, to events that are long over. */
function isOldNews(found: FoundDate, { isChat, today }: Page): boolean {
  const day = passedSinceWriting(found, today) ?? found.endDate ?? found.date;
  return isChat && day < addDays(today, -DAYS_OF_DELAY);
}

function isPast(found: FoundDate, page: Page): boolean {
  if (found.repeat) return false;
  const clause = textOf(page.folded, found.clause);
  if (isBeforeWriting(found, page) || isOldNews(found, page)) return true;
  const mayBePast =
    LAST_YEAR.test(clause) ||
    (found.basis === 'weekday' && !isAppointed(found, page)) ||
    (found.endDate ?? found.date) <= page.today ||
    passedWithin(DAYS_OF_LOOKING_BACK, found, page.today);
  if (!mayBePast) return false;

  const { before } = surroundingsOf(page.folded, found);
  if (BALANCE_BEFORE.test(before)) return true;
  if (!isCounted(found) && ISSUED_BEFORE.test(before)) return true;
  const isInForce = !found.endDate && !isCounted(found) && SINCE_BEFORE.test(before);
  return (isInForce || PAST_TENSE.test(clause)) && !STILL_TO_COME.test(clause);
}

function roleOf(found: FoundDate, page: Page): FoundDate['role'] {
  const before = page.folded.slice(Math.max(found.sentence.start, found.start - 60), found.start);
  if (FORMER_BEFORE.test(before)) return 'former';
  if (isPast(found, page)) return 'past';
  if (found.repeat || found.endDate) return 'event';
  const after = page.folded.slice(found.end, found.clause.end);
  return DEADLINE_BEFORE.test(before) || DEADLINE_AFTER.test(after) ? 'deadline' : 'event';
}

/** In "from 4 March it moves to Fridays, until 26 March", the dates only bound the series. */
function isBoundOf(series: FoundDate, found: FoundDate): boolean {
  return series.repeat !== null && !isCounted(found);
}

/**
 * In "moved from 23 June to 1 July" and "on Friday instead of Thursday", which day is the
 * old one.
 */
function formerOf(dates: readonly FoundDate[], page: Page): FoundDate | undefined {
  const { folded } = page;
  const marked = dates.find((found) => found.role === 'former');
  const [first, second] = dates;
  if (marked || !first || !second) return marked;
  if (isBoundOf(second, first) || isBoundOf(first, second)) return formerOf(dates.slice(1), page);
  const between = folded.slice(first.end, second.start);
  const wasPlanned = PLANNED_BEFORE.test(surroundingsOf(folded, first).before);
  if (wasPlanned && TAKES_PLACE.test(between) && !/ (?:and|и|а) /.test(between)) return first;
  if (!MOVED.test(first.sentence.text)) return undefined;

  const isSecondNew =
    NEW_DAY_BEFORE.test(between) || MOVED.test(folded.slice(first.end, second.clause.end));
  const isFirstNew =
    MOVED.test(textOf(folded, first.clause)) &&
    /(?:to|until|now \D*|на) $/.test(folded.slice(first.clause.start, first.start));
  return isSecondNew && !isFirstNew ? first : undefined;
}

/** Says of each date in one sentence whether it is an event, a deadline, past, or replaced. */
export function assignRoles(dates: readonly FoundDate[], page: Page): FoundDate[] {
  const withRoles = dates.map((found) => ({ ...found, role: roleOf(found, page) }));
  const former = formerOf(withRoles, page);
  if (!former) return withRoles;

  const others = withRoles.filter((found) => found !== former && found.role !== 'former');
  const successor = others.find((found) => found.repeat && isCounted(former)) ?? others[0];
  return withRoles.map((found) => {
    if (found === former) return { ...found, role: 'former' };
    if (found !== successor) return found;
    return { ...found, role: found.role === 'past' ? 'event' : found.role, replaces: former };
  });
}
