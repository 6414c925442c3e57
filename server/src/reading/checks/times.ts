import type { Time } from '@pencilled/core/days';
import type { Flag } from '@pencilled/core/remarks';

import type { Scan } from '../dates/find-dates';
import { cover, spansIn } from '../text/spans';
import type { Evidence } from './evidence';

/**
 * Flags a time that the letter does not have near the quote, and a quoted time that was
 * left out.
 */
export function checkTimes({ finding, quote, found }: Evidence, scan: Scan): Flag[] {
  const nearby = spansIn(scan.times, cover(quote, found?.passage ?? quote)).filter(
    (time) => time.role !== 'former',
  );
  const isWritten = (time: Time): boolean =>
    [found?.startTime, found?.endTime].includes(time) ||
    nearby.some((each) => each.time === time || each.endTime === time);

  const foundTime = found?.startTime ?? null;
  const isStartWrong = finding.startTime ? !isWritten(finding.startTime) : foundTime !== null;
  if (isStartWrong) return [{ kind: 'timeDisagrees', foundTime }];
  if (finding.endTime && found?.endTime && !isWritten(finding.endTime)) {
    return [{ kind: 'timeDisagrees', foundTime: found.endTime }];
  }
  return [];
}
