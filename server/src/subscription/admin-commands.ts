import { inspect } from 'node:util';

import { idSchema } from '@pencilled/core/fields';
import type { Household } from '@pencilled/core/households';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../context';
import { households } from '../db/tables/households';
import { loadHousehold, toHousehold } from '../household/households';
import { SetupError } from '../settings';
import { extendSubscription } from './subscription';

const MOST_DAYS = 3_660;
const USAGE = `Usage:
  npm run admin -- find <part of a household's number or name>
  npm run admin -- extend <household number> <days, 1 to ${MOST_DAYS}>`;

const extensionSchema = z.tuple([
  idSchema.toLowerCase(),
  z.coerce.number().int().min(1).max(MOST_DAYS),
]);

/** The name is quoted and escaped, since a user wrote it and a terminal will show it. */
function describe({ id, name, subscriptionActive, subscriptionExpiresAt }: Household): string {
  const state = subscriptionActive ? 'active until' : 'ended on';
  return `${id}  ${state} ${subscriptionExpiresAt.slice(0, 10)}  ${inspect(name)}`;
}

/** Names are sealed, so the search opens each one. */
async function find(context: Context, words: string): Promise<string> {
  const rows = await context.db.select().from(households).orderBy(households.createdAt);
  const found = rows
    .map((row) => toHousehold(context, row))
    .filter(({ id, name }) => `${id} ${name}`.toLowerCase().includes(words.toLowerCase()));
  if (found.length === 0) throw new SetupError('No household has that number or name');
  return found.map(describe).join('\n');
}

async function extend(context: Context, id: string, days: number): Promise<string> {
  if ((await context.db.$count(households, eq(households.id, id))) === 0) {
    throw new SetupError('No household has that number');
  }
  await extendSubscription(context, id, days);
  return describe(toHousehold(context, await loadHousehold(context, id)));
}

/** Does what the operator typed, and returns what to print. */
export async function runAdminCommand(
  context: Context,
  [command, ...values]: readonly string[],
): Promise<string> {
  if (command === 'find' && values.length > 0) return find(context, values.join(' '));
  const extension = extensionSchema.safeParse(values).data;
  if (command === 'extend' && extension) return extend(context, ...extension);
  throw new SetupError(USAGE);
}
