import type { Notice } from '@pencilled/core/notices';
import { z } from 'zod';

import { planNotices } from '@/utils/notice-plan';

import { services } from './device/services';
import { storedValue } from './storage';

/** The system forgets a notice once it is swiped away, so its key is remembered here. */
const storedTimes = storedValue('noticeTimes', z.record(z.string(), z.number()));

/** Shows the notices that are due, and schedules the rest so that they arrive with the app closed. */
export async function handOverNotices(
  notices: readonly Notice[],
  hasJustStarted: boolean,
): Promise<void> {
  const { notifications, phone } = services();
  const [scheduled, showTimes = {}] = await Promise.all([
    notifications.scheduled(),
    storedTimes.load(),
  ]);
  const now = phone.now().getTime();
  const plan = planNotices(notices, { now, scheduled, showTimes, hasJustStarted });
  for (const key of plan.cancel) await notifications.cancel(key);

  const times = { ...plan.keptTimes };
  try {
    for (const notice of plan.show) {
      await notifications.show(notice);
      times[notice.key] = now;
    }
    for (const notice of plan.schedule) {
      await notifications.schedule(notice);
      times[notice.key] = Date.parse(notice.at);
    }
  } finally {
    await storedTimes.save(times);
  }
}

export async function eraseNotices(): Promise<void> {
  await services().notifications.clear();
  await storedTimes.remove();
}
