import { CALLED_OFF, MOVED } from '../dates/wording';
import { anyOf, fold, pattern } from './patterns';
import { blankOut, spanOf } from './spans';

const BECAUSE = anyOf`
  because, due to, owing to, during, (?<!well |same )as(?= the | our | year ),
  из-за, в связи со?, так как, потому что`;
const REASON = pattern`${BECAUSE}(?:(?! for | для )[^,;:])*`;

/** "No ballet because of half term" names the ballet. A reason that comes first has no clear end. */
export function withoutReason(text: string): string {
  const reason = REASON.exec(fold(text));
  if (!reason) return text;
  const news = blankOut(text, [spanOf(reason)], ' ');
  return CALLED_OFF.test(fold(news)) || MOVED.test(fold(news)) ? news : text;
}
