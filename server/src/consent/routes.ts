import { aiPermissionSchema, consentSchema } from '@pencilled/core/consent';
import { idParams, nothingSchema } from '@pencilled/core/fields';

import type { Routes } from '../http/server';
import { setAiPermission, setConsent } from './consent';

export const consentRoutes: Routes = (server, context) => {
  server.put('/consent', {
    config: { action: 'useOwnAccount' },
    schema: { body: consentSchema, response: { 200: nothingSchema } },
    handler: (request) => setConsent(context, request.member, request.body.agreed),
  });

  server.put('/members/:id/ai-permission', {
    config: { action: 'manageFamily' },
    schema: { params: idParams, body: aiPermissionSchema, response: { 200: nothingSchema } },
    handler: (request) =>
      setAiPermission(context, request.member, request.params.id, request.body.allowed),
  });
};
