import { daysBetween, wallClockAt } from '@pencilled/core/days';
import { SUBSCRIPTION_WARNING_DAYS } from '@pencilled/core/subscription';
import { addDays } from 'date-fns';
import { between } from 'drizzle-orm';

import { households } from '../../db/tables/households';
import { type Family, membersIn } from '../families';
import type { Draft } from '../records';
import { isPaidFor } from './briefing';
import type { Planner } from './planner';
import { dailyWindows, DAYTIME, type DueWindow, warningFor } from './span';

const WARNING_DAYS = [1, SUBSCRIPTION_WARNING_DAYS];

function writeWarning(family: Family, window: DueWindow): Draft | undefined {
  const { subscriptionExpiresAt, timeZone } = family.household;
  const lastDay = wallClockAt(subscriptionExpiresAt, timeZone).day;
  const warning = warningFor(daysBetween(window.day, lastDay), WARNING_DAYS);
  if (!warning) return undefined;
  return {
    ...window,
    key: `subscription:${subscriptionExpiresAt.toISOString()}:${warning}`,
    to: membersIn(family, [{ action: 'manageSubscription' }]),
    title: family.words.subscriptionEnds(lastDay),
    body: family.words.subscriptionHint,
    link: 'pencilled://settings/subscription',
  };
}

/** Parents hear a week and a day before the end, so that silence is not taken for a quiet day. */
export const subscriptionWarnings: Planner = {
  candidates(span) {
    if (dailyWindows(span, DAYTIME).length === 0) return undefined;
    const horizon = addDays(span.to, SUBSCRIPTION_WARNING_DAYS + 1);
    return between(households.subscriptionExpiresAt, span.from, horizon);
  },

  async plan(_context, families, span) {
    const windows = dailyWindows(span, DAYTIME);
    return families.flatMap((family) =>
      windows
        .filter((window) => isPaidFor(family, span, window))
        .flatMap((window) => writeWarning(family, window) ?? []),
    );
  },
};
