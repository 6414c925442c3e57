import cors from '@fastify/cors';
import { buildServer } from '@pencilled/server/app';
import type { Dependencies } from '@pencilled/server/context';
import type { Server } from '@pencilled/server/http/server';

import { billingRoutes } from './billing-routes';

/** The real server, which a browser may also call, with stand-ins for a store and for no signal. */
export async function buildDevServer(dependencies: Dependencies): Promise<Server> {
  const server = await buildServer(dependencies);
  server.addHook('onRequest', async (request, reply) => {
    if (!request.url.startsWith('/no-signal/')) return;
    reply.hijack();
    request.socket.destroy();
  });
  await server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['etag'],
    maxAge: 600,
  });
  billingRoutes(server, dependencies);
  return server;
}
