import { MAX_FILE_BYTES, MAX_LETTER_PHOTOS } from '@pencilled/core/limits';

import { Failure } from '@/utils/failure';
import { isPicture, type LocalFile } from '@/utils/local-file';

import { services } from './device/services';

/** Never rejects: a passing copy that will not go now is swept at the next start. */
export async function removeFiles(files: readonly LocalFile[]): Promise<void> {
  await Promise.allSettled(files.map((file) => services().files.remove(file)));
}

/** A picture is not judged by its size, since compression brings any well under the limit. */
async function copyForSending(original: LocalFile): Promise<LocalFile> {
  const { files } = services();
  if (isPicture(original)) return files.copyAsJpeg(original);
  if ((await files.sizeOf(original)) > MAX_FILE_BYTES) throw new Failure('fileTooLarge');
  return files.copy(original);
}

/**
 * Turns what a camera, a picker or another app handed over into passing copies that are fit to
 * send, and deletes the app's originals. If one file is refused, all are.
 */
export async function prepareFiles(originals: readonly LocalFile[]): Promise<LocalFile[]> {
  const copies: LocalFile[] = [];
  try {
    if (originals.length > MAX_LETTER_PHOTOS) throw new Failure('tooManyPhotos');
    // One at a time, since a decoded photo takes tens of megabytes.
    for (const original of originals) copies.push(await copyForSending(original));
    return copies;
  } catch (error) {
    await removeFiles(copies);
    throw error instanceof Failure ? error : new Failure('fileUnreadable');
  } finally {
    await removeFiles(originals);
  }
}
