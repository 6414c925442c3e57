import AsyncStorage from '@react-native-async-storage/async-storage';

export async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Removes every value whose key starts with the prefix, but for those that are to be kept. */
export async function removeUnder(prefix: string, keptKeys: readonly string[] = []): Promise<void> {
  const keys = (await keysUnder(prefix)).filter((key) => !keptKeys.includes(key));
  // Android takes an empty list for a mistake.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
