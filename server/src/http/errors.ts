import { ERROR_STATUS, type ErrorCode } from '@pencilled/core/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { describeFailure } from '../failures';
import { Refusal } from '../refusal';
import type { Server } from './server';

function codeFor(status = 500): ErrorCode {
  if (status === ERROR_STATUS.requestTooLarge) return 'requestTooLarge';
  if (status === ERROR_STATUS.tooManyRequests) return 'tooManyRequests';
  return status < 500 ? 'invalidInput' : 'serverFault';
}

/** Every error leaves as `{ code, details }`. Its message stays here: it may hold family text. */
export function answerWithCode(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { code, details } =
    error instanceof Refusal ? error : new Refusal(codeFor(error.statusCode));
  if (code === 'serverFault') request.log.error(describeFailure(error), 'request failed');
  return reply.status(ERROR_STATUS[code]).type('application/json').send({ code, details });
}

export function answerErrorsWithCodes(server: Server): void {
  server.setErrorHandler(answerWithCode);
  server.setNotFoundHandler(() => {
    throw new Refusal('notFound');
  });
}
