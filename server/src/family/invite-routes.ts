import { idParams, nothingSchema } from '@pencilled/core/fields';
import { issuedCodeSchema, newCodeSchema, newInviteSchema } from '@pencilled/core/invites';

import type { Routes } from '../http/server';
import { listCodes, makeChildCode, makeInvite, revokeCode } from './invites';

export const inviteRoutes: Routes = (server, context) => {
  server.post('/invites', {
    config: { action: 'manageFamily', needsUnlock: true },
    schema: { body: newInviteSchema, response: { 200: newCodeSchema } },
    handler: (request) => makeInvite(context, request.member, request.body),
  });

  server.post('/children/:id/code', {
    config: { action: 'manageFamily', needsUnlock: true },
    schema: { params: idParams, response: { 200: newCodeSchema } },
    handler: (request) => makeChildCode(context, request.member, request.params.id),
  });

  server.get('/codes', {
    config: { action: 'manageFamily' },
    schema: { response: { 200: issuedCodeSchema.array() } },
    handler: (request) => listCodes(context, request.member),
  });

  server.delete('/codes/:id', {
    config: { action: 'manageFamily' },
    schema: { params: idParams, response: { 200: nothingSchema } },
    handler: (request) => revokeCode(context, request.member, request.params.id),
  });
};
