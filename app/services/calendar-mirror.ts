import type { Snapshot } from '@pencilled/core/snapshot';

import { planMirror } from '@/utils/calendar-entries';

import { services } from './device/services';

/**
 * Brings the device calendar in step with a snapshot, and tells whether it finished. A first run
 * may write thousands of entries, so it gives way as soon as it is not wanted. The next run carries
 * on from what it finds.
 */
export async function mirrorSnapshot(
  calendarId: string,
  snapshot: Snapshot,
  isWanted: () => boolean,
): Promise<boolean> {
  const { calendar } = services();
  const found = await calendar.list(calendarId, snapshot.window);
  const { toRemove, toAdd } = planMirror(snapshot, found);
  const steps = [
    ...toRemove.map((entry) => () => calendar.remove(entry.id)),
    ...toAdd.map((entry) => () => calendar.add(calendarId, entry)),
  ];
  for (const step of steps) {
    if (!isWanted()) return false;
    await step();
  }
  return true;
}
