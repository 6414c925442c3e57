import { nothingSchema } from '@pencilled/core/fields';
import { snapshotSchema } from '@pencilled/core/snapshot';

import type { Routes } from '../http/server';
import { markWithTag } from '../http/tags';
import { loadSnapshot, snapshotTag } from './snapshot';

export const snapshotRoutes: Routes = (server, context) => {
  server.get('/snapshot', {
    config: { action: 'readSchedule' },
    schema: { response: { 200: snapshotSchema, 304: nothingSchema } },
    handler: async (request, reply) => {
      const isKnown = markWithTag(reply, snapshotTag(context, request.member));
      if (isKnown) return reply.status(304).send();
      return loadSnapshot(context, request.member);
    },
  });
};
