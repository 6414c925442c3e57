import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Routes } from './server';

export const healthRoutes: Routes = (server, { db }) => {
  server.get('/health', {
    config: { action: 'public' },
    schema: { response: { 200: z.object({ ok: z.boolean() }) } },
    handler: async () => {
      await db.execute(sql`select 1`);
      return { ok: true };
    },
  });
};
