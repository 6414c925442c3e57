import multipart from '@fastify/multipart';
import { MAX_FILE_BYTES, MAX_LETTER_PHOTOS } from '@pencilled/core/limits';
import type { FastifyRequest } from 'fastify';

import type { Server } from '../http/server';
import { Refusal } from '../refusal';
import { checkFile } from './check-file';
import type { FileContent, Upload } from './upload';
import { limitUploadsAtOnce } from './upload-room';

const MAX_DETAILS_BYTES = 4_096;

export async function acceptUploads(server: Server): Promise<void> {
  await server.register(multipart, {
    limits: {
      fileSize: MAX_FILE_BYTES,
      // One file past the limit is let in, so that it can be refused by name.
      files: MAX_LETTER_PHOTOS + 1,
      fields: 1,
      fieldSize: MAX_DETAILS_BYTES,
    },
    throwFileSizeLimit: false,
  });
  limitUploadsAtOnce(server);
}

/** One at a time, so that a request holds a single unchecked file in memory. */
async function* receiveParts(request: FastifyRequest): AsyncGenerator<FileContent | string> {
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') {
        yield String(part.value);
        continue;
      }
      const bytes = await part.toBuffer();
      if (part.file.truncated) throw new Refusal('fileTooLarge');
      yield { bytes, mediaType: part.mimetype };
    }
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalidInput');
  }
}

function joinPhotos(first: Upload, next: Upload): Upload {
  if (first.kind !== 'photo' || next.kind !== 'photo') throw new Refusal('invalidInput');
  const pages = [...first.pages, ...next.pages];
  if (pages.length > MAX_LETTER_PHOTOS) throw new Refusal('tooManyPhotos');
  return { ...first, pages, fingerprint: first.fingerprint + next.fingerprint };
}

/**
 * Reads a multipart body that holds one file, or several photos as the pages of one thing.
 * `details` is the one text field that may come with them.
 */
export async function readUpload(request: FastifyRequest): Promise<Upload & { details: string }> {
  let upload: Upload | undefined;
  let details = '';
  for await (const part of receiveParts(request)) {
    if (typeof part === 'string') {
      details = part;
      continue;
    }
    const file = await checkFile(part.bytes, part.mediaType);
    upload = upload ? joinPhotos(upload, file) : file;
  }
  if (!upload) throw new Refusal('invalidInput');
  return { ...upload, details };
}
