import { errorBodySchema } from '@pencilled/core/errors';
import { idSchema, instantSchema } from '@pencilled/core/fields';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { parseStored } from './storage';
import { keysUnder, removeUnder } from './storage-groups';
import { writeSchema } from './writes';

const entrySchema = z.object({
  /** Its place in the queue, which also names its key in storage. */
  position: z.int(),
  loginId: idSchema,
  queuedAt: instantSchema,
  write: writeSchema,
  /** What the person would call the record, which a deletion does not say by itself. */
  title: z.string(),
  /** `sent` lasts until a snapshot shows the write. `refused` is kept only to say why. */
  state: z.enum(['waiting', 'sent', 'setAside', 'refused']),
  serverFaults: z.int(),
  reason: errorBodySchema.nullable(),
});
export type OutboxEntry = z.infer<typeof entrySchema>;

interface StoredOutbox {
  readonly entries: OutboxEntry[];
  readonly lastPosition: number;
}

const PREFIX = 'outbox.';

function keyOf({ position }: OutboxEntry): string {
  return `${PREFIX}${position}`;
}

/** Each entry has its own key, so one that cannot be read stays where it is and harms no other. */
export async function loadEntries(): Promise<StoredOutbox> {
  const keys = await keysUnder(PREFIX);
  const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  const entries = texts.flatMap((text) => parseStored(entrySchema, text) ?? []);
  return {
    entries: entries.sort((first, second) => first.position - second.position),
    lastPosition: Math.max(0, ...keys.map((key) => Number(key.slice(PREFIX.length)))),
  };
}

export async function saveEntries(entries: readonly OutboxEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await AsyncStorage.multiSet(entries.map((entry) => [keyOf(entry), JSON.stringify(entry)]));
}

export async function removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
  if (entries.length > 0) await AsyncStorage.multiRemove(entries.map(keyOf));
}

export function removeAllEntries(): Promise<void> {
  return removeUnder(PREFIX);
}
