import { nothingSchema } from '@pencilled/core/fields';
import { unlockRequestSchema, unlockSchema } from '@pencilled/core/unlock';

import type { Routes } from '../http/server';
import { renewUnlock, unlock } from './unlock';

export const unlockRoutes: Routes = (server, context) => {
  server.post('/unlock', {
    config: { action: 'useOwnAccount' },
    schema: { body: unlockRequestSchema, response: { 200: unlockSchema } },
    handler: (request) => unlock(context, request.member, request.body.vaultKey),
  });

  server.post('/unlock/renewal', {
    config: { action: 'useOwnAccount', needsUnlock: true },
    schema: { response: { 200: nothingSchema } },
    handler: (request) => renewUnlock(context, request.member),
  });
};
