import type { Day } from '@pencilled/core/days';

import { fold } from '../text/patterns';
import { findSentences } from '../text/sentences';
import { blankOut, spansIn } from '../text/spans';
import { tidy, type TidyText, toOriginal } from '../text/tidy';
import { attachOwnTimes, borrowTimes } from './attach-times';
import { splitIntoClauses } from './clauses';
import { applyCorrections, dropEchoes, markNewTimes } from './corrections';
import { type Dateline, findDatelines } from './datelines';
import { expandDayHeadings } from './day-headings';
import { joinEnds, joinRanges, timeSpans } from './day-spans';
import { type DatedSentences, type FoundDate, type Page, sentencesOf } from './found-date';
import type { WrittenDay } from './parsers';
import { resolveDay } from './resolve-day';
import { assignRoles } from './roles';
import { boundSeries } from './series-bounds';
import { isTicket } from './tickets';
import { findTimes } from './times';
import { isTimetable, joinWeekly } from './weekly';
import { completeDays, findWrittenDays } from './written-days';

type Refiner = (dates: readonly FoundDate[], page: Page) => FoundDate[];

const SENTENCE_REFINERS = [joinRanges, joinWeekly, splitIntoClauses, assignRoles, attachOwnTimes];
const PAGE_REFINERS = [
  dropEchoes,
  boundSeries,
  expandDayHeadings,
  borrowTimes,
  joinEnds,
  timeSpans,
  applyCorrections,
  markNewTimes,
];

export interface DateSettings {
  readonly today: Day;
  readonly isMonthFirst: boolean;
}

/** A text as the date finder read it. Every position in it is one in the tidy text. */
export interface Scan extends Page, TidyText, DatedSentences {
  /** The letter's own date, or that of a chat's last message. */
  readonly writtenOn: Day | null;
  /** Every phrase that names a day. */
  readonly days: readonly WrittenDay[];
  readonly dates: readonly FoundDate[];
}

/** A dateline dates the text up to the next one. The first also dates what is above it. */
function reachOf(datelines: readonly Dateline[]): Dateline[] {
  return datelines.map((dateline, index) => ({
    ...dateline,
    start: index === 0 ? 0 : dateline.start,
    end: datelines[index + 1]?.start ?? Infinity,
  }));
}

function refine(dates: FoundDate[], refiners: readonly Refiner[], page: Page): FoundDate[] {
  if (dates.length === 0) return dates;
  return refiners.reduce((refined, refiner) => refiner(refined, page), dates);
}

export function scanText(original: string, { today, isMonthFirst }: DateSettings): Scan {
  const tidied = tidy(original);
  const allFolded = fold(tidied.text);
  const allDays = findWrittenDays(allFolded, isMonthFirst);
  const datelines = findDatelines(allFolded, allDays, today);
  const datedParts = reachOf(datelines);

  const folded = blankOut(allFolded, datelines, '\n');
  const daysOfBody = allDays.filter((day) => spansIn(datelines, day).length === 0);
  const days = completeDays(daysOfBody, folded);
  const sentences = findSentences(folded);
  const times = findTimes(folded, days);
  const isChat = datelines.some((dateline) => dateline.isMessage);
  const page: Page = {
    folded,
    sentences,
    today,
    datedParts,
    times,
    isChat,
    isTicket: isTicket(folded),
    isTimetable: !isChat && isTimetable(sentences, days, times),
  };

  const bySentence = sentences.flatMap((sentence) => {
    const writtenOn = spansIn(datedParts, sentence)[0]?.day ?? null;
    const resolved = spansIn(days, sentence)
      .filter((day) => day.start >= sentence.start)
      .flatMap((day) => resolveDay(day, sentence, writtenOn, page) ?? []);
    return refine(resolved, SENTENCE_REFINERS, page);
  });

  const dates = refine(bySentence, PAGE_REFINERS, page);
  const writtenOn = (page.isChat ? datelines.at(-1) : datelines[0])?.day ?? null;
  return { ...tidied, ...page, writtenOn, days, dates, ...sentencesOf(dates) };
}

/** The dates of a text. `start` and `end` are those of the day's words in the text as given. */
export function findDates(
  text: string,
  settings: DateSettings,
): Omit<FoundDate, 'sentence' | 'clause' | 'passage' | 'replaces'>[] {
  const scan = scanText(text, settings);
  return scan.dates.map(({ sentence, clause, passage, replaces, ...found }) => ({
    ...found,
    ...toOriginal(scan, found),
  }));
}
