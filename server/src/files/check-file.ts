import { isUtf8 } from 'node:buffer';
import { subtle } from 'node:crypto';

import { fileTypeFromBuffer } from 'file-type';

import { Refusal } from '../refusal';
import { readPdf } from './pdf';
import { stripPhoto } from './pictures';
import { textUpload, type Upload } from './upload';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** How a recording may sniff, and the type that it is then kept as. */
const RECORDING_TYPES: Record<string, string> = {
  'audio/x-m4a': 'audio/mp4',
  'audio/mp4': 'audio/mp4',
  // Android's recorder marks its sound files as plain MP4.
  'video/mp4': 'audio/mp4',
  'audio/mpeg': 'audio/mpeg',
  'audio/ogg': 'audio/ogg',
  'audio/ogg; codecs=opus': 'audio/ogg',
  'audio/wav': 'audio/wav',
  'audio/flac': 'audio/flac',
};

/** Hashed off the main thread, since a file may be large. */
async function fingerprintOf(bytes: Buffer): Promise<string> {
  return Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
}

/** Judges a file by its bytes. Only for text, which has no mark, does its declared type count. */
export async function checkFile(bytes: Buffer, declaredType: string): Promise<Upload> {
  const sniffed = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const mediaType = sniffed?.mime ?? '';
  const known = { text: '', pages: [], original: null, fingerprint: await fingerprintOf(bytes) };

  if (PHOTO_TYPES.includes(mediaType)) {
    const page = { picture: await stripPhoto(bytes), text: '', hasPicture: true };
    return { ...known, kind: 'photo', pages: [page] };
  }
  if (mediaType === 'application/pdf') {
    return { ...known, kind: 'pdf', pages: await readPdf(bytes), original: { bytes, mediaType } };
  }
  if (declaredType === 'text/plain' && isUtf8(bytes)) return textUpload(bytes.toString());

  const recordingType = RECORDING_TYPES[mediaType];
  if (!recordingType || declaredType === 'text/plain') throw new Refusal('unknownFileType');
  return { ...known, kind: 'voice', original: { bytes, mediaType: recordingType } };
}
