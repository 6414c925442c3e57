import type { Scan } from '../dates/find-dates';
import { UNCHANGED } from '../dates/wording';
import { anyOf, pattern } from '../text/patterns';
import { surroundingsOf, textOf } from '../text/spans';
import type { Evidence } from './evidence';

const FOR_GOOD = anyOf`
  rest of (?:the |this )?(?:term|year|season), from now on, onwards, permanently,
  until (?:further notice|the end of (?:the )?(?:term|year|season)),
  до конца (?:четверти|(?:учебного )?года|сезона|триместра), впредь, отныне`;
const FROM_BEFORE = pattern`${anyOf`from, as of, со?`} $`;

/** Whether news of one lesson holds for every later one too. */
export function isForGood({ found, quote }: Evidence, { folded }: Scan): boolean {
  const sentence = textOf(folded, found?.sentence ?? quote);
  if (found?.endDate || UNCHANGED.test(sentence)) return false;
  if (FOR_GOOD.test(sentence)) return true;
  return found?.role === 'event' && FROM_BEFORE.test(surroundingsOf(folded, found).before);
}
