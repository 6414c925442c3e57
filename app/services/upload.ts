import { millisecondsInMinute } from 'date-fns/constants';
import type { z } from 'zod';

import { Failure } from '@/utils/failure';
import type { LocalFile } from '@/utils/local-file';

import type { Api } from './api';
import { services } from './device/services';

interface Upload {
  readonly method: 'POST' | 'PUT';
  readonly url: string;
  readonly files: readonly LocalFile[];
  /** Sent as JSON, ahead of the files. */
  readonly details?: object;
  /** Hears the share that has been sent, from 0 to 1. */
  readonly onProgress?: (share: number) => void;
}

/** Time for the largest file on a poor connection. */
const UPLOAD_TIMEOUT_MS = 10 * millisecondsInMinute;

/** A phone reports a missing file as a network error, which would be retried for ever. */
async function requireFiles(files: readonly LocalFile[]): Promise<void> {
  try {
    await Promise.all(files.map((file) => services().files.sizeOf(file)));
  } catch {
    throw new Failure('fileUnreadable');
  }
}

/** Sends the files as one multipart form, in their order. */
export async function upload<Answer>(
  client: Api,
  answer: z.ZodType<Answer>,
  { files, details, onProgress, ...request }: Upload,
): Promise<Answer> {
  await requireFiles(files);
  const form = new FormData();
  if (details) form.append('details', JSON.stringify(details));
  for (const file of files) services().files.appendTo(form, 'file', file);

  const { data } = await client.send({
    ...request,
    data: form,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return answer.parse(data || undefined);
}
