import type { Day } from '@pencilled/core/days';
import { MORNING_BRIEF_TIME } from '@pencilled/core/notices';
import { type Occurrence, touchesDay } from '@pencilled/core/occurrences';

import type { Family } from '../families';
import type { Draft } from '../records';
import { dayLines } from '../schedule-lines';
import { awaitingBrief, isPaidFor, loadOccurrences } from './briefing';
import type { Planner } from './planner';
import { dailyWindows, type DueTime, type DueWindow } from './span';

const UNTIL_TEN: DueTime = { time: MORNING_BRIEF_TIME, hours: 2.5 };

function keyOf(day: Day): string {
  return `brief:${day}`;
}

function writeBrief(family: Family, window: DueWindow, all: Occurrence[]): Draft | undefined {
  const occurrences = all.filter((occurrence) => touchesDay(occurrence, window.day));
  if (occurrences.length === 0) return undefined;
  return {
    ...window,
    key: keyOf(window.day),
    to: family.members.filter((member) => member.wantsMorningBrief),
    title: family.words.brief(occurrences.length),
    body: dayLines(family, occurrences, window.day).join('\n'),
    link: 'pencilled://today/brief:morning',
  };
}

export const morningBriefs: Planner = {
  candidates(span) {
    const [window] = dailyWindows(span, UNTIL_TEN);
    return window && awaitingBrief(span, keyOf(window.day), span.days);
  },

  async plan(context, families, span) {
    const windows = dailyWindows(span, UNTIL_TEN);
    const occurrencesOf = await loadOccurrences(context, families, span.days);
    return families.flatMap((family) => {
      const occurrences = occurrencesOf(family);
      return windows
        .filter((window) => isPaidFor(family, span, window))
        .flatMap((window) => writeBrief(family, window, occurrences) ?? []);
    });
  },
};
