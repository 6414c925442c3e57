import { keyWordsOf } from '@pencilled/core/same-event';
import type { Scan } from '@pencilled/server/reading/dates/find-dates';
import { type FoundDate, isCounted } from '@pencilled/server/reading/dates/found-date';
import { UNCHANGED } from '@pencilled/server/reading/dates/wording';
import { anyOf } from '@pencilled/server/reading/text/patterns';
import { textOf } from '@pencilled/server/reading/text/spans';

import { eventNameIn } from './event-names';
import { wordsOf } from './passages';

const OFFICE_HOURS = anyOf`
  office (?:is open|hours), opening hours, lines are open, (?:режим|часы) работы`;
const SMALL_PRINT = anyOf`
  valid (?:until|to|from), expires?, free cancellation, date of birth, dob, born,
  дата рождения, действител…, бесплатная отмена`;
const SMALL_TALK = anyOf`
  see you, (?:i|we)(?:'ll| will) (?:ask|check|send|let|tell|call|write|confirm|share|email|post),
  flyer, news…, bulletin,
  have a (?:good|great|lovely), happy, до(?= завтра| встречи), спрошу, узнаю, уточню, скину, пришлю,
  увидимся, напишу, сообщу, отвечу, позвоню, переведу, отдам, хорош(?:его|ей|их)`;
const CLOSED = anyOf`closed, no school, не учимся, закрыт…`;
const OWN_ABSENCE = anyOf`
  (?:we|i)(?:'re|'m| are| am) away, can't (?:do|make|come), мы уезжаем, нас не будет, не сможем`;
const BREAK_IS_OVER = anyOf`
  (?:we|i)(?:'re|'m| are| am|'ll be| will be) back(?= on| from), возобновляем(?= \d| со? )`;
const DOUBT = anyOf`knows? (?:if|whether), is it, isn't, am i right, разве, ли`;

/** Tells an announcement from a question, office hours or a "see you on Monday". */
export function isAnnounced(found: FoundDate, scan: Scan): boolean {
  const clause = textOf(scan.folded, found.clause);
  if (found.replaces) return true;
  if (SMALL_PRINT.test(clause) || (UNCHANGED.test(clause) && !found.startTime)) return false;
  if (BREAK_IS_OVER.test(clause) && !found.startTime) return false;
  if (scan.isChat && !found.startTime && OWN_ABSENCE.test(clause)) return false;
  if (scan.isChat && clause.endsWith('?') && DOUBT.test(clause)) return false;
  if (!isCounted(found)) return true;
  if (OFFICE_HOURS.test(clause)) return false;

  const isNamed = eventNameIn(wordsOf(scan, found.clause)) !== undefined;
  if (found.endDate || (found.repeat && !found.startTime)) return isNamed || scan.isTimetable;
  if (found.startTime) return true;
  if (SMALL_TALK.test(clause)) return false;
  if (found.role === 'deadline') return true;
  if (clause.endsWith('?')) return false;
  return isNamed || CLOSED.test(clause) || found.date > (found.writtenOn ?? scan.today);
}

/** A reply slip or a "see you on 14 May", after the event of that day was announced. */
export function onlyRepeats(found: FoundDate, earlier: readonly FoundDate[], scan: Scan): boolean {
  const twins = earlier.filter(
    ({ date, role, startTime }) =>
      date === found.date && role === found.role && startTime === (found.startTime ?? startTime),
  );
  if (twins.length === 0 || found.repeat || !/[.!]$/.test(found.sentence.text)) return false;

  const name = keyWordsOf(eventNameIn(wordsOf(scan, found.clause)) ?? '');
  const known = keyWordsOf(twins.map(({ sentence }) => sentence.text).join(' '));
  return name.length === 0 || name.some((word) => known.includes(word));
}
