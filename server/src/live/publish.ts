import { actionSchema } from '@pencilled/core/actions';
import { type Frame, frameSchema } from '@pencilled/core/frames';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Audience } from '../access';
import type { Context } from '../context';

export const CHANNEL = 'pencilled_live';

const listenerSchema = z.object({
  action: actionSchema.optional(),
  memberId: z.string().optional(),
  loginId: z.string().optional(),
});

/** What one server process tells all the others. With no frame, the sockets are closed. */
export const broadcastSchema = z.object({
  householdId: z.string(),
  audience: z.array(listenerSchema).readonly(),
  frame: frameSchema.nullable(),
});
export type Broadcast = z.infer<typeof broadcastSchema>;

async function broadcast({ db }: Pick<Context, 'db'>, message: Broadcast): Promise<void> {
  await db.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify(message)})`);
}

/** Inside a transaction, the frame goes out only if that commits. */
export function publish(
  context: Pick<Context, 'db'>,
  householdId: string,
  audience: Audience,
  frame: Frame,
): Promise<void> {
  return broadcast(context, { householdId, audience, frame });
}

/** For a sign-out, a removal or a new role: a phone that connects again is judged afresh. */
export function closeSockets(
  context: Pick<Context, 'db'>,
  householdId: string,
  audience: Audience,
): Promise<void> {
  return broadcast(context, { householdId, audience, frame: null });
}
