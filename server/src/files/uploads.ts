import multipart from '@fastify/multipart';
import { MAX_FILE_BYTES, MAX_LETTER_PHOTOS } from '@pencilled/core/limits';

import type { Server } from '../http/server';

export async function acceptUploads(server: Server): Promise<void> {
  await server.register(multipart, {
    limits: { fileSize: MAX_FILE_BYTES, files: MAX_LETTER_PHOTOS },
  });
}
