import { nothingSchema } from '@pencilled/core/fields';
import { briefChoicesSchema, noticesSchema, pushRegistrationSchema } from '@pencilled/core/notices';

import type { Routes } from '../http/server';
import { chooseBriefs } from './brief-choices';
import { listNotices } from './list-notices';
import { registerDevice } from './push';

export const noticeRoutes: Routes = (server, context) => {
  server.get('/notices', {
    config: { action: 'useOwnAccount' },
    schema: { response: { 200: noticesSchema } },
    handler: (request) => listNotices(context, request.member),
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
