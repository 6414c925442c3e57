import type { Scan } from '../dates/find-dates';
import { MOVED, UNCHANGED } from '../dates/wording';
import { anyOf, pattern } from '../text/patterns';
import { surroundingsOf, textOf } from '../text/spans';
import type { Evidence } from './evidence';

const FOR_GOOD = anyOf`
  rest of (?:the |this )?(?:term|year|season), from now on, onwards, permanently,
  until (?:further notice|the end of (?:the )?(?:term|year|season)),
  до конца (?:четверти|(?:учебного )?года|сезона|триместра), впредь, отныне`;
const FROM_BEFORE = pattern`${anyOf`from, as of, со?`} $`;
const AWAY_FROM_BEFORE = pattern`(?:${MOVED}|apart) ${FROM_BEFORE}`;

/** "From 4 March" begins something, but "moved from 4 March" speaks of that day alone. */
export function namesFirstDay({ found }: Evidence, { folded }: Scan): boolean {
  if (found?.role !== 'event' || found.endDate) return false;
  const { before } = surroundingsOf(folded, found);
  return FROM_BEFORE.test(before) && !AWAY_FROM_BEFORE.test(before);
}

/** Whether news holds for every later lesson. News of a lesson "on 4 March" never does. */
export function isForGood(evidence: Evidence, scan: Scan): boolean {
  const { found, quote } = evidence;
  if (found && !namesFirstDay(evidence, scan)) return false;
  const sentence = textOf(scan.folded, found?.sentence ?? quote);
  return FOR_GOOD.test(sentence) && !UNCHANGED.test(sentence);
}
