import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { accountRoutes } from './accounts/routes';
import { calendarRoutes } from './calendar/routes';
import { chatRoutes } from './chat/routes';
import { consentRoutes } from './consent/routes';
import type { Dependencies } from './context';
import { familyRoutes } from './family/routes';
import { acceptUploads } from './files/uploads';
import { householdRoutes } from './household/routes';
import { requireSessions } from './http/authentication';
import { answerErrorsWithCodes, answerWithCode } from './http/errors';
import { healthRoutes } from './http/health';
import { logRequests } from './http/logging';
import type { Routes, Server } from './http/server';
import { inboxRoutes } from './inbox/routes';
import { acceptSockets } from './live/sockets';
import { noticeRoutes } from './notices/routes';
import { proposalRoutes } from './proposals/routes';
import { reminderRoutes } from './reminders/routes';
import { snapshotRoutes } from './snapshot/routes';
import { subscriptionRoutes } from './subscription/routes';
import { tripRoutes } from './trips/routes';
import { unlockRoutes } from './unlock/routes';
import { vaultRoutes } from './vault/routes';

const ROUTES: Routes[] = [
  healthRoutes,
  accountRoutes,
  unlockRoutes,
  snapshotRoutes,
  householdRoutes,
  familyRoutes,
  consentRoutes,
  subscriptionRoutes,
  calendarRoutes,
  inboxRoutes,
  proposalRoutes,
  chatRoutes,
  reminderRoutes,
  vaultRoutes,
  tripRoutes,
  noticeRoutes,
];

/** Time for a large upload on a poor connection. With none, an abandoned one stays in memory. */
const RECEIVING_TIMEOUT_MS = 600_000;

export async function buildServer(dependencies: Dependencies): Promise<Server> {
  const server = Fastify({
    loggerInstance: dependencies.log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: dependencies.trustedProxies,
    requestTimeout: RECEIVING_TIMEOUT_MS,
    frameworkErrors: answerWithCode,
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);

  answerErrorsWithCodes(server);
  logRequests(server);
  await server.register(helmet);
  await server.register(rateLimit, {
    global: false,
    max: dependencies.requestsPerMinute,
    // A family shares an address at home, so a running count would show when one of them chats.
    addHeadersOnExceeding: { 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
  });
  server.addHook('onRequest', server.rateLimit());
  requireSessions(server, dependencies);
  await acceptUploads(server);
  await acceptSockets(server, dependencies);

  for (const addRoutes of ROUTES) addRoutes(server, dependencies);
  return server;
}
