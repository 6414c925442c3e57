import { finished } from 'node:stream';

import { MAX_FILE_BYTES, MAX_UPLOAD_BYTES_AT_ONCE } from '@pencilled/core/limits';

import type { Server } from '../http/server';
import { Refusal } from '../refusal';

/** A file is in memory several times over while it is saved, so a process takes only so much. */
export function limitUploadsAtOnce(server: Server): void {
  let bytesInHand = 0;

  server.addHook('preHandler', async (request, reply) => {
    if (!request.isMultipart()) return;
    const declared = Number(request.headers['content-length'] ?? Infinity);
    // An upload's files are read one at a time.
    const bytes = Math.min(declared, MAX_FILE_BYTES);
    if (bytesInHand + bytes > MAX_UPLOAD_BYTES_AT_ONCE) throw new Refusal('tooManyRequests');

    bytesInHand += bytes;
    finished(reply.raw, () => {
      bytesInHand -= bytes;
    });
  });
}
