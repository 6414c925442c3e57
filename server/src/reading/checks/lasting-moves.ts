import { weekdayOf } from '@pencilled/core/days';
import { repeatOf, toRrule } from '@pencilled/core/series';

import type { Scan } from '../dates/find-dates';
import type { Letter } from '../letter';
import { anyOf, pattern } from '../text/patterns';
import { surroundingsOf, textOf } from '../text/spans';
import type { Evidence } from './evidence';
import type { Checked } from './new-records';
import { endingWith, handOver, lessonsDuring } from './new-timetables';
import { guessedEnd } from './series';

const FOR_GOOD = anyOf`
  rest of (?:the |this )?(?:term|year|season), from now on, onwards, permanently,
  until (?:further notice|the end of (?:the )?(?:term|year|season)),
  до конца (?:четверти|(?:учебного )?года|сезона|триместра), впредь, отныне`;
const FROM_BEFORE = pattern`${anyOf`from, as of, со?`} $`;

function isForGood({ found, quote }: Evidence, { folded }: Scan): boolean {
  if (FOR_GOOD.test(textOf(folded, found?.sentence ?? quote))) return true;
  return Boolean(found && !found.endDate && FROM_BEFORE.test(surroundingsOf(folded, found).before));
}

/** "From 4 March chess starts at 4.15" names one lesson, but moves every later one too. */
export function checkLastingMove(
  checked: Checked,
  evidence: Evidence,
  letter: Letter,
  scan: Scan,
): Checked[] {
  const { change, flags } = checked;
  if (change.kind !== 'moveEvent' || !isForGood(evidence, scan)) return [checked];
  const { eventId, before, event } = change;
  const old = letter.events.find(({ id }) => id === eventId);
  if (!old?.rrule) return [checked];

  const repeat = { ...repeatOf(old.rrule), weekdays: [weekdayOf(event.date)] };
  const guessed = {
    ...event,
    rrule: toRrule({ ...repeat, until: guessedEnd(event.date, repeat) }),
  };
  const ended = endingWith(old, guessed);
  const series = ended ?? guessed;
  const dates = lessonsDuring(series, old, before.date).filter(
    (day) => day > before.date && weekdayOf(day) === weekdayOf(before.date),
  );
  const handover = { old, dates: [before.date, ...dates] };
  return handOver([handover], series, ended ? flags : [...flags, { kind: 'guessedSeriesEnd' }]);
}
