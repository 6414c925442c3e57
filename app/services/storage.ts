import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

interface Stored<Value> {
  /** Undefined when nothing is stored, or when what is stored does not fit the schema. */
  load(): Promise<Value | undefined>;
  save(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function parseStored<Value>(
  schema: z.ZodType<Value>,
  text: string | null,
): Value | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** One value in the phone's plain storage, which must hold nothing that needs unlock. */
export function storedValue<Value>(key: string, schema: z.ZodType<Value>): Stored<Value> {
  return {
    load: async () => parseStored(schema, await AsyncStorage.getItem(key)),
    save: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}
