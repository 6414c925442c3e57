import type { Notice } from '@pencilled/core/notices';
import { millisecondsInDay } from 'date-fns/constants';

/** When each notice that was handed to the system shows, or showed, by key. */
type ShowTimes = Record<string, number>;

interface Phone {
  readonly now: number;
  readonly scheduled: readonly Notice[];
  readonly showTimes: ShowTimes;
  /** Android drops a stopped app's alarms but still lists them, so all are handed over again. */
  readonly hasJustStarted: boolean;
}

interface NoticePlan {
  readonly cancel: readonly string[];
  readonly show: readonly Notice[];
  readonly schedule: readonly Notice[];
  /** The times that still hold once `cancel` is done, and before anything new is handed over. */
  readonly keptTimes: ShowTimes;
}

/** iOS keeps only this many, so the furthest wait for a later sync. */
const MOST_SCHEDULED = 64;
/** iOS refuses a time that has passed while it was being handed over. */
const AS_GOOD_AS_NOW_MS = 5_000;
/** Longer than the server goes on listing any notice. */
const REMEMBERED_MS = 30 * millisecondsInDay;

function isSame(first: Notice, second: Notice): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** What brings the phone in step with the server's notices, so that each key shows once. */
export function planNotices(notices: readonly Notice[], phone: Phone): NoticePlan {
  const { now, scheduled, showTimes, hasJustStarted } = phone;
  const present = now + AS_GOOD_AS_NOW_MS;
  const mayBeLost = (key: string): boolean =>
    hasJustStarted && scheduled.some((each) => each.key === key);
  const hasHadItsTime = (key: string): boolean =>
    !mayBeLost(key) && (showTimes[key] ?? Infinity) <= present;
  const isDue = ({ at }: Notice): boolean => Date.parse(at) <= present;

  const unshown = notices.filter(({ key }) => !hasHadItsTime(key));
  const coming = unshown
    .filter((notice) => !isDue(notice))
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .slice(0, MOST_SCHEDULED);
  const unchanged = coming.filter(
    (notice) => !hasJustStarted && scheduled.some((each) => isSame(each, notice)),
  );

  // One whose time has come is left alone: Android may be about to show it, a little late.
  const isKept = (key: string): boolean =>
    hasHadItsTime(key) || unchanged.some((notice) => notice.key === key);
  const keptTimes = Object.entries(showTimes).filter(
    ([key, time]) => isKept(key) && time > now - REMEMBERED_MS,
  );
  return {
    cancel: scheduled.map(({ key }) => key).filter((key) => !isKept(key)),
    show: unshown.filter(isDue),
    schedule: coming.filter((notice) => !unchanged.includes(notice)),
    keptTimes: Object.fromEntries(keptTimes),
  };
}
