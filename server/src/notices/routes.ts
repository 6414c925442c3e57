import { nothingSchema } from '@pencilled/core/fields';
import { briefChoicesSchema, noticesSchema, pushRegistrationSchema } from '@pencilled/core/notices';

import type { Routes } from '../http/server';
import { markWithTag } from '../http/tags';
import { chooseBriefs } from './brief-choices';
import { listNotices } from './list-notices';
import { noticesTag } from './notices-tag';
import { registerDevice } from './push';

export const noticeRoutes: Routes = (server, context) => {
  server.get('/notices', {
    config: { action: 'useOwnAccount' },
    schema: { response: { 200: noticesSchema, 304: nothingSchema } },
    handler: async (request, reply) => {
      const isUnchanged = markWithTag(reply, await noticesTag(context, request.member));
      return isUnchanged ? reply.status(304).send() : listNotices(context, request.member);
    },
  });

  server.put('/push-token', {
    config: { action: 'useOwnAccount' },
    schema: { body: pushRegistrationSchema, response: { 200: nothingSchema } },
    handler: (request) => registerDevice(context, request.member, request.body.token),
  });

  server.put('/briefs', {
    config: { action: 'useOwnAccount' },
    schema: { body: briefChoicesSchema, response: { 200: nothingSchema } },
    handler: (request) => chooseBriefs(context, request.member, request.body),
  });
};
