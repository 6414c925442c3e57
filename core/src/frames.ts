import { z } from 'zod';

import { idSchema } from './fields';

/** The socket's handshake offers this protocol, followed by the session token. */
export const SOCKET_PROTOCOL = 'pencilled';

/** A frame only says what changed. The phone fetches the record itself. */
export const frameSchema = z.object({
  type: z.enum(['message.created', 'proposal.created', 'item.status', 'household.changed']),
  id: idSchema,
});
export type Frame = z.infer<typeof frameSchema>;
