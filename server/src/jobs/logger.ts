import type { FastifyBaseLogger } from 'fastify';
import { Logger } from 'graphile-worker';

/** Passes on the queue's own errors, and leaves out its line for every job. */
export function queueLogger(log: FastifyBaseLogger): Logger {
  return new Logger(() => (level, message) => {
    if (level === 'error') log.error(message);
  });
}
