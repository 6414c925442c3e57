import type { FastifyReply } from 'fastify';

import { sendFile } from './stored-files';
import type { FileContent } from './upload';

const PARTIAL_CONTENT = 206;

/** An iPhone plays a sound only from a server that gives it the part that it asks for. */
export function sendRange(reply: FastifyReply, file: FileContent): FastifyReply {
  const size = file.bytes.length;
  const [, from, to] = /^bytes=(\d+)-(\d*)$/.exec(reply.request.headers.range ?? '') ?? [];
  const first = Number(from);
  const last = Math.min(to ? Number(to) : size, size - 1);

  reply.header('accept-ranges', 'bytes');
  if (!from || first > last) return sendFile(reply, file);
  reply.status(PARTIAL_CONTENT).header('content-range', `bytes ${first}-${last}/${size}`);
  return sendFile(reply, { ...file, bytes: file.bytes.subarray(first, last + 1) });
}
