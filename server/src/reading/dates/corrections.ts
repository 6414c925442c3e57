import { daysBetween, type Time, weekdayOf } from '@pencilled/core/days';
import { keyWordsOf } from '@pencilled/core/same-event';
import { firstOfWeekdays } from '@pencilled/core/series';

import { anyOf, pattern } from '../text/patterns';
import type { Sentence } from '../text/sentences';
import { cover, spansIn, textOf } from '../text/spans';
import { MONTH, WEEKDAY } from './calendar-words';
import { type FoundDate, isCounted, isLive, type Page } from './found-date';
import type { FoundTime } from './times';
import { MOVED } from './wording';

/** How many sentences back a correction may reach. */
const REACH = 12;

const OWN_SLIP = anyOf`
  oops, i meant?, my (?:mistake|bad), typo, scratch that, make that,
  ой, ошиб(?:ся|лась), перепутала?, опечат…, точнее, вернее`;
const CORRECTION = pattern`${OWN_SLIP}|${anyOf`
  correction, actually, update, change of plan, wrong (?:date|day|time),
  поправка, ошиб…, перепутали, уточнени…, исправл…, стоп`}`;
const APOLOGY = anyOf`sorry, apologies, извин…, простите, прошу прощения`;
const EXCUSE = anyOf`
  (?:i|we)(?:'ll|'re| can| can't| won't| will| have| are), не (?:смо[гж]|усп)…, опозда…, мы буд…`;
/** A sentence that names nothing of its own speaks of the event before it. */
const REFERS_BACK = anyOf`
  it, this (?:will|has|is), they, new (?:date|time), instead, он[аио]?, его, ее,
  нов(?:ая дата|ое время), (?<=^|[,:-] )(?:moved|changed|now), время, вместо (?:этого|него|нее),
  (?<=^|мы |[,:-] )перен[ео]с…`;
const CALENDAR_WORD = new RegExp(
  pattern`${MONTH}|${WEEKDAY}|${MOVED}|\<(?:will|held|будет)\>`,
  'g',
);
const NAMED_WEEK = /this|next|эт|следующ|ближайш/;

function shareSubject(first: Sentence, second: Sentence): boolean {
  const [firstWords = [], secondWords = []] = [first, second].map(({ text }) =>
    keyWordsOf(text.replace(CALENDAR_WORD, '')),
  );
  return firstWords.some((word) => secondWords.includes(word));
}

/** "Sorry!" may stand as a sentence of its own before the correction. */
function withLead(sentence: Sentence, page: Page): string {
  const previous = page.sentences[sentence.index - 1];
  return `${previous?.paragraph === sentence.paragraph ? previous.text : ''} ${sentence.text}`;
}

export function isCorrection(sentence: Sentence, page: Page): boolean {
  if (MOVED.test(sentence.text)) return true;
  const message = withLead(sentence, page);
  return (
    page.isChat && (CORRECTION.test(message) || (APOLOGY.test(message) && !EXCUSE.test(message)))
  );
}

/** Whoever says "sorry" takes back a date of their own, not one from the replies since. */
function ownIfApology(sentence: Sentence, dates: FoundDate[], page: Page): FoundDate[] {
  const message = withLead(sentence, page);
  if (!APOLOGY.test(message) && !OWN_SLIP.test(message)) return dates;
  const authorOf = (each: Sentence): string | undefined =>
    spansIn(page.datedParts, each)[0]?.author;
  const own = dates.filter((found) => authorOf(found.sentence) === authorOf(sentence));
  return own.length > 0 ? own : dates;
}

/** The earlier date that a sentence takes back. */
function correctedBy(
  sentence: Sentence,
  own: FoundDate | undefined,
  earlier: readonly FoundDate[],
  page: Page,
): FoundDate | undefined {
  const near = earlier.filter((it) => isLive(it) && sentence.index - it.sentence.index <= REACH);
  if (own?.replaces) return near.findLast((found) => found.date === own.replaces?.date);
  if (!isCorrection(sentence, page)) return undefined;

  const named = near.findLast((found) => !found.replaces && shareSubject(found.sentence, sentence));
  if (named) return named;
  const isAboutAnother = MOVED.test(sentence.text) && !REFERS_BACK.test(sentence.text);
  if (isAboutAnother) return undefined;
  const alike = near.filter(({ role }) => role === (own?.role ?? 'event'));
  return ownIfApology(sentence, alike, page).at(-1);
}

/** After "at 8pm", "make that 7.30" is in the evening too. */
function inSameHalfOfDay(time: Time, old: Time | null): Time {
  const hour = parseInt(time);
  return old && hour < 12 && parseInt(old) - hour > 6 ? `${hour + 12}${time.slice(2)}` : time;
}

function retimed(old: FoundDate, time: FoundTime, sentence: Sentence): FoundDate {
  const startTime = time.endTime ? time.time : inSameHalfOfDay(time.time, old.startTime);
  return { ...old, startTime, endTime: time.endTime, passage: cover(old.passage, sentence) };
}

function succeeding(old: FoundDate, successor: FoundDate): FoundDate {
  const { startTime, endTime } = successor.startTime ? successor : old;
  return { ...successor, startTime, endTime, role: old.role, replaces: old };
}

/** A later "Sorry, I meant the 15th" or "It will now be on 1 July" wins over what came before. */
export function applyCorrections(dates: readonly FoundDate[], page: Page): FoundDate[] {
  const corrected = [...dates];
  let passed = 0;
  for (const sentence of page.sentences) {
    const firstOwn = passed;
    while (corrected[passed]?.sentence === sentence) passed += 1;
    const successor = corrected.slice(firstOwn, passed).find(isLive);
    const time = spansIn(page.times, sentence).find(({ role }) => role === 'start');
    if (!successor && !time) continue;

    const earlier = corrected.slice(Math.max(0, firstOwn - REACH), firstOwn);
    const old = correctedBy(sentence, successor, earlier, page);
    if (!old) continue;
    const place = (found: FoundDate): number => corrected.lastIndexOf(found, passed);
    if (successor) {
      corrected[place(old)] = { ...old, role: 'former' };
      corrected[place(successor)] = succeeding(old, successor);
    } else if (time) {
      corrected[place(old)] = retimed(old, time, sentence);
    }
  }
  return corrected;
}

/** «Завтра не в 17:00, а в 18:15» moves an event within its day, with no word for moving. */
export function markNewTimes(dates: readonly FoundDate[], page: Page): FoundDate[] {
  return dates.map((found) => {
    const isOneEvent = found.role === 'event' && found.startTime && !found.repeat;
    if (!isOneEvent || found.replaces || MOVED.test(found.sentence.text)) return found;
    const old = spansIn(page.times, found.clause).find(({ role }) => role === 'former');
    return old ? { ...found, replaces: { ...found, startTime: old.time, role: 'former' } } : found;
  });
}

function isEchoOf(earlier: FoundDate, found: FoundDate, folded: string): boolean {
  if (earlier.role !== 'event' || earlier.repeat || isCounted(earlier)) return false;
  const day = firstOfWeekdays([weekdayOf(found.date)], earlier.date);
  const lastDay = earlier.endDate ?? earlier.date;
  if (day > lastDay || daysBetween(earlier.date, lastDay) > 7) return false;
  return !NAMED_WEEK.test(textOf(folded, found));
}

/** After "on Friday 14 May", a bare "on Friday" is that day again, not the coming Friday. */
export function dropEchoes(dates: readonly FoundDate[], { folded }: Page): FoundDate[] {
  return dates.filter((found, index) => {
    if (found.basis !== 'weekday' || found.role !== 'event') return true;
    if (found.repeat || found.endDate || found.replaces) return true;
    const earlier = dates.slice(Math.max(0, index - 3), index);
    return !earlier.some((each) => isEchoOf(each, found, folded));
  });
}
