import { nothingSchema } from '@pencilled/core/fields';
import { snapshotSchema } from '@pencilled/core/snapshot';

import type { Routes } from '../http/server';
import { loadSnapshot, snapshotTag } from './snapshot';

export const snapshotRoutes: Routes = (server, context) => {
  server.get('/snapshot', {
    config: { action: 'readSchedule' },
    schema: { response: { 200: snapshotSchema, 304: nothingSchema } },
    handler: async (request, reply) => {
      const tag = snapshotTag(context, request.member);
      reply.header('etag', tag);
      // A proxy that compresses the answer marks its tag as weak, with a prefix.
      if (request.headers['if-none-match']?.endsWith(tag)) return reply.status(304).send();
      return loadSnapshot(context, request.member);
    },
  });
};
