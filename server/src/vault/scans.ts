import { type DocumentSave, documentSaveSchema } from '@pencilled/core/documents';
import type { FastifyRequest } from 'fastify';

import type { Material } from '../files/upload';
import { readUpload } from '../files/uploads';
import { Refusal } from '../refusal';

/** Photos or a PDF of one document. */
export interface Scan extends Material {
  readonly details: string;
}

export async function receiveScan(request: FastifyRequest): Promise<Scan> {
  const upload = await readUpload(request);
  if (upload.pages.length === 0) throw new Refusal('unknownFileType');
  return upload;
}

/** The fields travel as JSON beside the files, which keeps a number out of every URL. */
export function fieldsSentWith(scan: Scan): DocumentSave {
  try {
    return documentSaveSchema.parse(JSON.parse(scan.details));
  } catch {
    throw new Refusal('invalidInput');
  }
}
