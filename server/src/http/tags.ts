import type { FastifyReply } from 'fastify';

/** Puts the tag on the answer, and says whether the caller already holds that version. */
export function markWithTag(reply: Pick<FastifyReply, 'header' | 'request'>, tag: string): boolean {
  reply.header('etag', tag);
  // A proxy that compresses the answer marks its tag as weak, with a prefix.
  return reply.request.headers['if-none-match']?.endsWith(tag) === true;
}
