import { randomUUID } from 'node:crypto';

import { idSchema } from '@pencilled/core/fields';
import { z } from 'zod';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { phoneWrites } from '../db/tables/phone-writes';
import { changeHousehold } from './changes';

/** A request that names no write is a new one. */
export const writeQuery = z.object({ writeId: idSchema.default(() => randomUUID()) });

/** Does a phone's write unless it was done before, whatever has become of its record since. */
export function writeOnce(
  outer: Context,
  { householdId }: Viewer,
  writeId: string,
  write: (context: Context) => Promise<void>,
): Promise<void> {
  return changeHousehold(outer, householdId, async (context) => {
    const noted = await context.db
      .insert(phoneWrites)
      .values({ householdId, writeId })
      .onConflictDoNothing()
      .returning();
    if (noted.length > 0) await write(context);
  });
}
