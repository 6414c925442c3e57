import { type Day, weekdayOf } from '@pencilled/core/days';
import { weekAfter, WEEKLY_REVIEW_TIME } from '@pencilled/core/notices';
import type { Occurrence } from '@pencilled/core/occurrences';
import { and, count, eq, or } from 'drizzle-orm';

import { can, visibleFamilyProposals } from '../../access';
import type { Context } from '../../context';
import { proposals } from '../../db/tables/proposals';
import { type Family, membersIn } from '../families';
import type { Draft } from '../records';
import { clashLines, weekLines } from '../schedule-lines';
import { awaitingBrief, isPaidFor, loadOccurrences } from './briefing';
import type { Planner } from './planner';
import { dailyWindows, type DueTime, type DueWindow, type Span } from './span';

const UNTIL_MIDNIGHT: DueTime = { time: WEEKLY_REVIEW_TIME, hours: 5 };

function keyOf(sunday: Day): string {
  return `review:${sunday}`;
}

function sundayEvenings(span: Span): DueWindow[] {
  return dailyWindows(span, UNTIL_MIDNIGHT).filter(({ day }) => weekdayOf(day) === 'SU');
}

/** All parents see the same cards, so each household's are counted as its owner sees them. */
async function countWaitingCards(
  { db }: Context,
  families: readonly Family[],
): Promise<Map<string, number>> {
  const owners = families.flatMap((family) => membersIn(family, [{ action: 'ownHousehold' }]));
  const rows = await db
    .select({ householdId: proposals.householdId, cards: count() })
    .from(proposals)
    .where(and(eq(proposals.status, 'pending'), or(...owners.map(visibleFamilyProposals))))
    .groupBy(proposals.householdId);
  return new Map(rows.map(({ householdId, cards }) => [householdId, cards]));
}

function writeReviews(
  family: Family,
  window: DueWindow,
  occurrences: Occurrence[],
  cards = 0,
): Draft[] {
  if (occurrences.length === 0) return [];
  const clashes = clashLines(family, occurrences);
  const waiting = cards > 0 ? [family.words.waitingCards(cards)] : [];
  const days = weekLines(family, occurrences, weekAfter(window.day));

  const readers = family.members.filter((member) => member.wantsWeeklyReview);
  const parents = readers.filter((member) => can(member, 'decideProposals'));
  const others = readers.filter((member) => !parents.includes(member));
  const review = {
    ...window,
    key: keyOf(window.day),
    title: family.words.review(occurrences.length),
    link: 'pencilled://today/brief:week',
  };
  return [
    { ...review, to: parents, body: [...clashes, ...waiting, ...days].join('\n') },
    { ...review, to: others, body: [...clashes, ...days].join('\n') },
  ];
}

export const weeklyReviews: Planner = {
  candidates(span) {
    const [window] = sundayEvenings(span);
    return window && awaitingBrief(span, keyOf(window.day), weekAfter(window.day));
  },

  async plan(context, families, span) {
    const cards = await countWaitingCards(context, families);
    const reviews = sundayEvenings(span).map(async (window) => {
      const paying = families.filter((family) => isPaidFor(family, span, window));
      const occurrencesOf = await loadOccurrences(context, paying, weekAfter(window.day));
      return paying.flatMap((family) =>
        writeReviews(family, window, occurrencesOf(family), cards.get(family.household.id)),
      );
    });
    return (await Promise.all(reviews)).flat();
  },
};
