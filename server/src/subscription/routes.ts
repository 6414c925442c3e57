import { subscriptionSchema } from '@pencilled/core/subscription';

import type { Routes } from '../http/server';
import { subscriptionOf } from './subscription';

export const subscriptionRoutes: Routes = (server, context) => {
  server.get('/subscription', {
    config: { action: 'useOwnAccount' },
    schema: { response: { 200: subscriptionSchema } },
    handler: async (request) => subscriptionOf(context, request.member),
  });
};
