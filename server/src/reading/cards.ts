import { addDays } from '@pencilled/core/days';
import { eventWith } from '@pencilled/core/events';
import { isChild } from '@pencilled/core/members';
import type { Card } from '@pencilled/core/proposals';
import { NO_REMARKS } from '@pencilled/core/remarks';
import { toRrule } from '@pencilled/core/series';

import type { Letter } from './letter';
import type { Finding } from './letter-model';
import { findNamed } from './people/names';
import { locateQuote } from './quotes';

export function toCards(letter: Letter, findings: readonly Finding[]): Card[] {
  return findings.flatMap(({ quote, title, date, endDate, startTime, endTime, place, repeat }) => {
    const located = locateQuote(letter.text, quote);
    if (!located) return [];
    const childIds = findNamed(quote, letter.members.filter(isChild)).map(({ id }) => id);
    const rrule = repeat && toRrule({ ...repeat, until: repeat.until ?? addDays(date, 83) });
    const known = { title, date, endDate, startTime, endTime, place: place ?? '', childIds, rrule };
    return {
      ...located,
      change: { kind: 'addEvent', event: eventWith(known) },
      remarks: NO_REMARKS,
    };
  });
}
