import { addDays, type Day, daysBetween, wallClockAt } from '@pencilled/core/days';
import { startDaysIn } from '@pencilled/core/occurrences';
import { type Snapshot, snapshotSchema } from '@pencilled/core/snapshot';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { services } from './device/services';
import { parseStored } from './storage';
import { removeUnder } from './storage-groups';

const cachedSchema = z.object({
  loginId: z.string(),
  /** Left out when the snapshot was cut to fit, so that the next sync fetches all of it. */
  tag: z.string().optional(),
  snapshot: snapshotSchema,
});
type Cached = z.infer<typeof cachedSchema>;

/** Each part starts with the stamp, so that parts of two saves are never read as one. */
const indexSchema = z.object({ stamp: z.string(), partKeys: z.array(z.string()) });

const PREFIX = 'snapshot.';
const INDEX_KEY = `${PREFIX}index`;
/** Android reads no value over 2 MB, and stores 6 MB in all. The outbox needs its share. */
const PART_CHARACTERS = 250_000;
const MAX_BYTES = 3_000_000;

/** Half as many days on either side of today. */
function narrow(snapshot: Snapshot, today: Day): Snapshot {
  const halfwayTo = (day: Day): Day => addDays(today, Math.trunc(daysBetween(today, day) / 2));
  const window = { from: halfwayTo(snapshot.window.from), to: halfwayTo(snapshot.window.to) };
  const events = snapshot.events.filter((event) => startDaysIn(event, window).length > 0);
  return { ...snapshot, window, events };
}

/** An unchanged event keeps its identity from sync to sync, so each is measured once. */
const measured = new WeakMap<object, number>();

function bytesOf(part: object): number {
  const bytes = measured.get(part) ?? new TextEncoder().encode(JSON.stringify(part)).length;
  measured.set(part, bytes);
  return bytes;
}

function fits({ events, ...rest }: Snapshot): boolean {
  return events.reduce((sum, event) => sum + bytesOf(event), bytesOf(rest)) <= MAX_BYTES;
}

function textThatFits(cached: Cached): string | undefined {
  const { loginId, snapshot } = cached;
  if (fits(snapshot)) return JSON.stringify(cached);

  const today = wallClockAt(services().phone.now(), snapshot.household.timeZone).day;
  const canNarrow = snapshot.window.from <= today && today < snapshot.window.to;
  return canNarrow ? textThatFits({ loginId, snapshot: narrow(snapshot, today) }) : undefined;
}

/** Cuts at commas, which never part the two halves of an emoji. */
function toParts(text: string): string[] {
  const cut = text.indexOf(',', PART_CHARACTERS);
  return cut < 0 ? [text] : [text.slice(0, cut), ...toParts(text.slice(cut))];
}

export function removeCachedSnapshot(): Promise<void> {
  return removeUnder(PREFIX);
}

export async function cacheSnapshot(cached: Cached): Promise<void> {
  const text = textThatFits(cached);
  if (!text) return removeCachedSnapshot();

  const stamp = services().phone.randomId();
  const parts = new Map(toParts(text).map((part, index) => [`${PREFIX}${index}`, stamp + part]));
  const partKeys = [...parts.keys()];
  await AsyncStorage.multiSet([...parts, [INDEX_KEY, JSON.stringify({ stamp, partKeys })]]);
  await removeUnder(PREFIX, [INDEX_KEY, ...partKeys]);
}

export async function loadCachedSnapshot(): Promise<Cached | undefined> {
  const index = parseStored(indexSchema, await AsyncStorage.getItem(INDEX_KEY));
  if (!index) return undefined;

  const { stamp, partKeys } = index;
  const parts = await Promise.all(partKeys.map((key) => AsyncStorage.getItem(key)));
  if (!parts.every((part) => part?.startsWith(stamp))) return undefined;
  return parseStored(cachedSchema, parts.map((part) => part?.slice(stamp.length)).join(''));
}
