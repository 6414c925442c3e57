import cors from '@fastify/cors';
import { buildServer } from '@pencilled/server/app';
import type { Dependencies } from '@pencilled/server/context';
import type { Server } from '@pencilled/server/http/server';

import { billingRoutes } from './billing-routes';

/** The real server, which a browser may also call, with the route that stands in for a store. */
export async function buildDevServer(dependencies: Dependencies): Promise<Server> {
  const server = await buildServer(dependencies);
  await server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['etag'],
    maxAge: 600,
  });
  billingRoutes(server, dependencies);
  return server;
}
