import type { IncomingMessage, Server as HttpServer, ServerResponse } from 'node:http';

import type { Action } from '@pencilled/core/actions';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Caller } from '../access';
import type { Context } from '../context';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** What the caller must be allowed to do, or `public` when no session is needed. */
    action?: Action | 'public';
    needsUnlock?: boolean;
  }

  interface FastifyRequest {
    member: Caller;
  }

  interface FastifyInstance {
    /** Every route, as `GET /events/:id`. */
    routeNames: string[];
  }
}

export type Server = FastifyInstance<
  HttpServer,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (server: Server, context: Context) => void;
