import { z } from 'zod';

import { services } from './device/services';
import { storedValue } from './storage';

const KEY = 'installed';
const plainMark = storedValue(KEY, z.boolean());

/** Deleting the app erases its plain storage, but iOS keeps its secure store. */
export async function wasReinstalled(): Promise<boolean> {
  return !(await plainMark.load()) && (await services().secureStore.read(KEY)) !== null;
}

export async function markInstalled(): Promise<void> {
  await plainMark.save(true);
  await services().secureStore.write(KEY, 'true');
}
