import multipart from '@fastify/multipart';
import { MAX_FILE_BYTES, MAX_LETTER_PHOTOS } from '@pencilled/core/limits';
import type { FastifyRequest } from 'fastify';

import type { Server } from '../http/server';
import { Refusal } from '../refusal';
import { checkFile } from './check-file';
import type { FileContent, Upload } from './upload';

export async function acceptUploads(server: Server): Promise<void> {
  await server.register(multipart, {
    // One file past the limit is let in, so that it can be refused by name.
    limits: { fileSize: MAX_FILE_BYTES, files: MAX_LETTER_PHOTOS + 1, fields: 0 },
    throwFileSizeLimit: false,
  });
}

/** One at a time, so that a request holds a single unchecked file in memory. */
async function* receiveFiles(request: FastifyRequest): AsyncGenerator<FileContent> {
  try {
    for await (const part of request.files()) {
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

/** Reads a multipart body that holds one file, or several photos as the pages of one thing. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  let upload: Upload | undefined;
  for await (const { bytes, mediaType } of receiveFiles(request)) {
    const file = await checkFile(bytes, mediaType);
    upload = upload ? joinPhotos(upload, file) : file;
  }
  if (!upload) throw new Refusal('invalidInput');
  return upload;
}
