import { z } from 'zod';

import { lineSchema } from './fields';

export const UNLOCK_HEADER = 'x-unlock-token';
export const UNLOCK_TOKEN_MINUTES = 5;

export const unlockRequestSchema = z.object({ vaultKey: lineSchema });
export const unlockSchema = z.object({ unlockToken: z.string() });
export type Unlock = z.infer<typeof unlockSchema>;
