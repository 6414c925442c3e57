import type { ItemKind } from '@pencilled/core/inbox';
import { MAX_LETTER_CHARACTERS } from '@pencilled/core/limits';

import { Refusal } from '../refusal';

export interface FileContent {
  readonly bytes: Buffer;
  readonly mediaType: string;
}

export interface Page {
  /** A JPEG with no metadata. */
  readonly picture: Buffer;
  /** What a PDF holds for the page. Empty for a photo or a scan. */
  readonly text: string;
  /** Whether a picture is on it, whose words `text` lacks. */
  readonly hasPicture: boolean;
}

/** What there is to read: some text, or pages, or a recording. */
export interface Material {
  readonly kind: ItemKind;
  readonly text: string;
  readonly pages: readonly Page[];
  /** The PDF or the recording itself. */
  readonly original: FileContent | null;
}

/** Material that has just arrived and passed its checks. */
export interface Upload extends Material {
  /** Equal for two uploads of the same thing. */
  readonly fingerprint: string;
}

/** Soft hyphens and control characters, such as PDFium's mark for a word broken across lines. */
const INVISIBLE = /[\u00ad\ufffe]|(?!\s)\p{Cc}/gu;

/** The text as it is stored, or a refusal if there is none or too much. */
export function checkText(given: string): string {
  const text = given.normalize().replace(INVISIBLE, '').replace(/\r\n?/g, '\n').trim();
  if (text.length > MAX_LETTER_CHARACTERS) throw new Refusal('textTooLong');
  if (!text) throw new Refusal('emptyLetter');
  return text;
}

export function textUpload(given: string): Upload {
  const text = checkText(given);
  const fingerprint = text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  return { kind: 'text', text, pages: [], original: null, fingerprint };
}
