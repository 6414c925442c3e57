import { daysBetween, weekdayOf } from '@pencilled/core/days';
import { keyWordsOf } from '@pencilled/core/same-event';
import { firstOfWeekdays } from '@pencilled/core/series';

import { anyOf, pattern } from '../text/patterns';
import type { Sentence } from '../text/sentences';
import { cover, spansIn, textOf } from '../text/spans';
import { MONTH, WEEKDAY } from './calendar-words';
import { type FoundDate, isCounted, isLive, type Page } from './found-date';
import { MOVED } from './wording';

/** How many sentences back a correction may reach. */
const REACH = 12;

const CORRECTION = anyOf`
  sorry, correction, oops, actually, i meant?, my (?:mistake|bad), typo, scratch that, make that, update,
  change of plan, ой, поправка, ошиб…, перепутал…, опечат…, точнее, вернее, уточнени…, исправл…, извините,
  простите, прошу прощения, стоп`;
/** A sentence that names nothing of its own speaks of the event before it. */
const REFERS_BACK = anyOf`
  it, this (?:will|has|is), they, new (?:date|time), instead, он[аио]?, его, ее, нов(?:ая дата|ое время),
  вместо (?:этого|него|нее), (?<=^|мы )перен[ео]с…`;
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

function isCorrection(sentence: Sentence, page: Page): boolean {
  if (MOVED.test(sentence.text)) return true;
  const previous = page.sentences[sentence.index - 1];
  const lead = previous?.line === sentence.line ? previous.text : '';
  return page.isChat && CORRECTION.test(`${lead} ${sentence.text}`);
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
  const refersBack = page.isChat
    ? !MOVED.test(sentence.text) || CORRECTION.test(sentence.text)
    : false;
  return (
    named ??
    (refersBack || REFERS_BACK.test(sentence.text)
      ? near.findLast((it) => it.role === (own?.role ?? 'event'))
      : undefined)
  );
}

/** A later "Sorry, I meant the 15th" or "It will now be on 1 July" wins over what came before. */
export function applyCorrections(dates: readonly FoundDate[], page: Page): FoundDate[] {
  const corrected: FoundDate[] = [];
  let next = 0;
  for (const sentence of page.sentences) {
    const own: FoundDate[] = [];
    for (let found = dates[next]; found?.sentence === sentence; found = dates[(next += 1)])
      own.push(found);

    const successor = own.find(isLive);
    const time = spansIn(page.times, sentence).find(({ role }) => role === 'start');
    const old =
      (successor ?? time) && correctedBy(sentence, successor, corrected.slice(-REACH), page);
    if (old && successor) {
      corrected[corrected.lastIndexOf(old)] = { ...old, role: 'former' };
      const { startTime, endTime } = successor.startTime ? successor : old;
      own[own.indexOf(successor)] = {
        ...successor,
        startTime,
        endTime,
        role: old.role,
        replaces: old,
      };
    } else if (old && time) {
      const passage = cover(old.passage, sentence);
      corrected[corrected.lastIndexOf(old)] = {
        ...old,
        startTime: time.time,
        endTime: time.endTime,
        passage,
      };
    }
    corrected.push(...own);
  }
  return corrected;
}

function isEchoOf(earlier: FoundDate, found: FoundDate, folded: string): boolean {
  if (earlier.role !== 'event' || earlier.repeat || isCounted(earlier)) return false;
  const day = firstOfWeekdays([weekdayOf(found.date)], earlier.date);
  if (daysBetween(day, earlier.endDate ?? earlier.date) < 0) return false;
  return !NAMED_WEEK.test(textOf(folded, found));
}

/** After "on Friday 14 May", a bare "on Friday" is that day again, not the coming Friday. */
export function dropEchoes(dates: readonly FoundDate[], { folded }: Page): FoundDate[] {
  return dates.filter((found, index) => {
    if (found.basis !== 'weekday' || found.repeat || found.role !== 'event') return true;
    const earlier = dates.slice(Math.max(0, index - 3), index);
    return found.replaces || !earlier.some((each) => isEchoOf(each, found, folded));
  });
}
