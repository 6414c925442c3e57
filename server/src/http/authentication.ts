import { UNLOCK_HEADER } from '@pencilled/core/unlock';
import type { FastifyRequest } from 'fastify';

import { requireAction, requireUnlock } from '../access';
import type { Context } from '../context';
import { prepareCallerLookup } from './callers';
import type { Server } from './server';

/** A socket's handshake cannot carry `Authorization`, so its token is its second protocol. */
export function sessionTokenOf({ headers }: FastifyRequest): string {
  const bearer = headers.authorization?.replace(/^Bearer /, '');
  return bearer ?? headers['sec-websocket-protocol']?.split(',')[1]?.trim() ?? '';
}

/** Makes every route name its action, and checks the caller against it before the body is read. */
export function requireSessions(server: Server, context: Context): void {
  const findCaller = prepareCallerLookup(context);
  server.decorateRequest('member');
  server.decorate('routeNames', []);

  server.addHook('onRoute', ({ method, url, config }) => {
    if (method === 'HEAD' || method === 'OPTIONS') return;
    if (!config?.action) throw new Error(`${method} ${url} names no action`);
    server.routeNames.push(`${method} ${url}`);
  });

  server.addHook('preParsing', async (request, reply) => {
    // The phone's own HTTP cache would otherwise keep private answers on its disk.
    reply.header('cache-control', 'no-store');
    const { action, needsUnlock } = request.routeOptions.config;
    if (!action || action === 'public') return;

    const unlockToken = String(request.headers[UNLOCK_HEADER] ?? '');
    request.member = await findCaller(sessionTokenOf(request), unlockToken);
    requireAction(request.member, action);
    if (needsUnlock) requireUnlock(request.member);
  });
}
